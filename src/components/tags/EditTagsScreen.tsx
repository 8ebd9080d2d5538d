import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { useChangePlantTags } from '../../hooks/tags/useTagCommands';
import { useHasTags } from '../../hooks/tags/useTags';
import { useFormSubmission } from '../../hooks/ui/useFormSubmission';
import { useChangeFeedback } from '../../hooks/useUndo';
import { createTagFormSchema, createTagFormValues } from '../../utils/domain/tags/tagForm';
import type { RootScreenProps } from '../navigation/routes';
import { PlantNameOrCount } from '../shared/PlantNameOrCount';
import { FormScreen } from '../ui/form/FormScreen';
import { Text } from '../ui/Text';
import { TagField } from './TagField';

const INITIAL_CHIP_COUNT = 20;

/** Adds and removes tags on one plant or many. */
export function EditTagsScreen({ navigation, route }: RootScreenProps<'EditTags'>): ReactElement {
  const { plantIds } = route.params;
  const { t } = useTranslation();
  const plants = usePlantsWithIds(plantIds);
  const hasTags = useHasTags();
  const changePlantTags = useChangePlantTags();
  const showFeedback = useChangeFeedback('edit');
  const [defaultValues] = useState(() => createTagFormValues(plants));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createTagFormSchema(defaultValues)),
    mode: 'onChange',
  });
  const { isSaving, submitForm } = useFormSubmission(form);

  function saveTags(): void {
    submitForm(
      (change) => changePlantTags.mutateAsync({ plantIds, ...change }),
      (result) => {
        navigation.goBack();
        showFeedback(result);
      },
    );
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('fields.tags')}
        subtitle={<PlantNameOrCount plants={plants} />}
        isSaveDisabled={isSaving || !form.formState.isDirty}
        onSave={saveTags}
      >
        <TagField autoFocus={!hasTags} initialChipCount={INITIAL_CHIP_COUNT} />
        <Text variant="caption" color="textSecondary">
          {t(defaultValues.partialTags.length > 0 ? 'tags.partialHint' : 'tags.hint')}
        </Text>
      </FormScreen>
    </FormProvider>
  );
}
