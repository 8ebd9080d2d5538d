import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRenameLocation } from '../../hooks/locations/useLocationCommands';
import { usePlants } from '../../hooks/plants/usePlants';
import { useConfirmation } from '../../hooks/ui/useConfirmation';
import { useFormSubmission } from '../../hooks/ui/useFormSubmission';
import { useUndoOffer } from '../../hooks/useUndo';
import { listPlantsInLocation } from '../../utils/domain/locations/location';
import { findMergeTarget } from '../../utils/domain/locations/locationChange';
import { locationNameSchema } from '../../utils/domain/validation';
import type { RootScreenProps } from '../navigation/routes';
import { LocationField } from '../plants/form/LocationField';
import { FormScreen } from '../ui/form/FormScreen';
import { Text } from '../ui/Text';

const formSchema = z.object({ location: locationNameSchema });

export function RenameLocationScreen({
  navigation,
  route,
}: RootScreenProps<'RenameLocation'>): ReactElement {
  const { location } = route.params;
  const { t } = useTranslation();
  const plants = usePlants();
  const renameLocation = useRenameLocation();
  const requestConfirmation = useConfirmation();
  const offerUndo = useUndoOffer();
  const form = useForm({ defaultValues: { location }, resolver: zodResolver(formSchema) });
  const { isSaving, submitForm } = useFormSubmission(form);

  function confirmMerge(mergeTarget: string): Promise<boolean> {
    const count = listPlantsInLocation(plants, location).length;
    return requestConfirmation({
      title: t('locations.mergeTitle', { location: mergeTarget }),
      message: t('locations.mergeMessage', { location: mergeTarget, source: location, count }),
      confirmLabel: t('locations.merge'),
      isDestructive: false,
    });
  }

  async function saveName(): Promise<void> {
    const newName = form.getValues('location').trim();
    const mergeTarget = findMergeTarget(plants, location, newName);
    if (mergeTarget !== null && !(await confirmMerge(mergeTarget))) return;
    const message =
      mergeTarget === null
        ? t('locations.renamed', { location: newName })
        : t('locations.merged', { location: mergeTarget });
    submitForm(
      () => renameLocation.mutateAsync({ location, newName }),
      (record) => {
        navigation.popTo('Locations');
        offerUndo(message, record);
      },
    );
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('locations.rename')}
        subtitle={location}
        isSaveDisabled={isSaving || !form.formState.isDirty}
        onSave={() => void saveName()}
      >
        <LocationField />
        <Text variant="caption" color="textSecondary">
          {t('locations.renameHint')}
        </Text>
      </FormScreen>
    </FormProvider>
  );
}
