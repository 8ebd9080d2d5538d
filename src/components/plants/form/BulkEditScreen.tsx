import { createIntervalEdit } from '../../../utils/domain/plants/plantEdit';
import type { Season } from '../../../utils/domain/care/seasons';
import { BulkIntervalFields } from '../../care/BulkIntervalFields';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditPlants } from '../../../hooks/plants/usePlantCommands';
import { useFormSubmission } from '../../../hooks/ui/useFormSubmission';
import { useChangeFeedback } from '../../../hooks/useUndo';
import {
  partialPlantFormSchema,
  type PlantFormValues,
} from '../../../utils/domain/plants/plantForm';
import type { BulkEditKind, RootScreenProps } from '../../navigation/routes';
import { FormScreen } from '../../ui/form/FormScreen';
import { Text } from '../../ui/Text';
import { LocationField } from './LocationField';
import { StatusFields } from './StatusFields';

const DEFAULT_VALUES: Record<BulkEditKind, Partial<PlantFormValues>> = {
  location: { location: '' },
  status: { status: 'growing', statusChangedDate: null, statusReason: '' },
  intervals: { intervalSpring: '', intervalSummer: '', intervalAutumn: '', intervalWinter: '' },
};

/** Sets one group of the plant form's fields on all selected plants. */
export function BulkEditScreen({ navigation, route }: RootScreenProps<'BulkEdit'>): ReactElement {
  const { plantIds, kind } = route.params;
  const { t } = useTranslation();
  const showFeedback = useChangeFeedback('edit');
  const editPlants = useEditPlants();
  const form = useForm({
    defaultValues: DEFAULT_VALUES[kind],
    resolver: zodResolver(partialPlantFormSchema),
    mode: 'onChange',
  });
  const { isSaving, submitForm } = useFormSubmission(form);
  const [restingSeasons, setRestingSeasons] = useState<Season[]>([]);

  // Saving the empty initial values would clear the field of every selected plant.
  const isEmpty = kind !== 'status' && !form.formState.isDirty && restingSeasons.length === 0;

  function saveEdit(): void {
    submitForm(
      (edit) => editPlants.mutateAsync(kind === 'intervals' ? { plantIds, edit: createIntervalEdit(edit, restingSeasons), skipsInactive: true } : { plantIds, edit }),
      (result) => {
        navigation.goBack();
        showFeedback(result);
      },
    );
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(`bulk.${kind}`)}
        subtitle={t('plants.count', { count: plantIds.length })}
        isSaveDisabled={isSaving || isEmpty}
        onSave={saveEdit}
      >
        {kind === 'location' && <LocationField />}
        {kind === 'status' && <StatusFields />}
        {kind === 'intervals' && <BulkIntervalFields restingSeasons={restingSeasons} onRestingSeasonsChange={setRestingSeasons} />}
        <Text variant="caption" color="textSecondary">
          {kind === 'intervals' ? t('bulk.intervalsHint') : t('bulk.replacesValues')}
        </Text>
      </FormScreen>
    </FormProvider>
  );
}
