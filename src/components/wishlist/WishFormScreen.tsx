import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmission } from '../../hooks/ui/useFormSubmission';
import { useRemoveWish, useSaveWish } from '../../hooks/wishlist/useWishCommands';
import { useWishes } from '../../hooks/wishlist/useWishes';
import { createWishFormSchema } from '../../utils/domain/wishlist/wishForm';
import type { RootScreenProps } from '../navigation/routes';
import { ActiveFieldSuggestions } from '../plants/form/ActiveFieldSuggestions';
import { NameField } from '../shared/PlantTextFields';
import { DeleteButton } from '../ui/form/DeleteButton';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';

export function WishFormScreen({ navigation, route }: RootScreenProps<'WishForm'>): ReactElement {
  const { wish, name = '' } = route.params;
  const { t } = useTranslation();
  const wishes = useWishes();
  const saveWish = useSaveWish();
  const removeWish = useRemoveWish();
  const resolver = useMemo(() => zodResolver(createWishFormSchema(wishes, wish)), [wishes, wish]);
  const form = useForm({ defaultValues: wish ?? { name, variety: null, note: null }, resolver });
  const { isSaving, submitForm, disableGuard } = useFormSubmission(form);

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={wish ? t('wishlist.edit') : t('wishlist.title')}
        isSaveDisabled={isSaving}
        onSave={() =>
          submitForm((fields) => saveWish.mutateAsync({ wishId: wish?.id, fields }), closeForm)
        }
        accessory={<ActiveFieldSuggestions />}
      >
        <NameField nextFieldName="variety" />
        <TextField
          name="variety"
          nextFieldName="note"
          label={t('fields.variety')}
          placeholder={t('plantForm.varietyPlaceholder')}
          autoCorrect={false}
        />
        <TextField
          multiline
          name="note"
          label={t('common.note')}
          placeholder={t('wishlist.notePlaceholder')}
        />
        {wish && (
          <DeleteButton
            label={t('wishlist.remove')}
            isBusy={removeWish.isPending}
            onPress={() => removeWish.mutate(wish.id, { onSuccess: closeForm })}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
