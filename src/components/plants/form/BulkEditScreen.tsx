import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditPlants } from '../../../hooks/plants/usePlantCommands';
import { usePlantsWithIds } from '../../../hooks/plants/usePlants';
import { useDefaultCurrency } from '../../../hooks/settings/useSettings';
import { useFormSubmission } from '../../../hooks/ui/useFormSubmission';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useChangeFeedback } from '../../../hooks/useUndo';
import type { Season } from '../../../utils/domain/care/seasons';
import { hasIntervals } from '../../../utils/domain/care/watering';
import { isActiveStatus } from '../../../utils/domain/plants/plant';
import { createIntervalEdit } from '../../../utils/domain/plants/plantEdit';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { createBulkEditSchema } from '../../../utils/domain/plants/plantFormSchema';
import { BulkIntervalFields } from '../../care/BulkIntervalFields';
import type { BulkEditKind, RootScreenProps } from '../../navigation/routes';
import { PlantNameOrCount } from '../../shared/PlantNameOrCount';
import { FormScreen } from '../../ui/form/FormScreen';
import { Text } from '../../ui/Text';
import { LocationField } from './LocationField';
import { StatusFields } from './StatusFields';

/** Sets one group of the plant form's fields on one plant or many. */
export function BulkEditScreen({ navigation, route }: RootScreenProps<'BulkEdit'>): ReactElement {
  const { plantIds, kind, status = 'growing' } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const initialCurrency = useDefaultCurrency();
  const { formatPrice } = useFormatters();
  const plants = usePlantsWithIds(plantIds);
  const showFeedback = useChangeFeedback('edit');
  const editPlants = useEditPlants();
  const defaultValuesByKind: Record<BulkEditKind, Partial<PlantFormValues>> = {
    location: { location: '' },
    status: {
      status,
      statusChangedDate: isActiveStatus(status) ? null : today,
      statusReason: '',
      salePriceAmount: '',
      saleCurrency: initialCurrency,
    },
    intervals: { intervalSpring: '', intervalSummer: '', intervalAutumn: '', intervalWinter: '' },
  };
  const form = useForm({
    defaultValues: defaultValuesByKind[kind],
    resolver: zodResolver(createBulkEditSchema(plants, { today, initialCurrency, formatPrice })),
    mode: 'onChange',
  });
  const [restingSeasons, setRestingSeasons] = useState<Season[]>([]);
  const hasRestingSeasons = restingSeasons.length > 0;
  const { isSaving, submitForm } = useFormSubmission(form, {
    hasChanges: hasRestingSeasons,
    onDiscard: () => setRestingSeasons([]),
  });
  const hasStoredIntervals = plants.some(hasIntervals);

  // Saving the empty initial values would clear the field of every selected plant.
  const isEmpty = kind !== 'status' && !form.formState.isDirty && !hasRestingSeasons;

  function saveEdit(): void {
    submitForm(
      (edit) =>
        editPlants.mutateAsync(
          kind === 'intervals'
            ? { plantIds, edit: createIntervalEdit(edit, restingSeasons), skipsInactive: true }
            : { plantIds, edit },
        ),
      (result) => {
        navigation.goBack();
        showFeedback(result);
      },
    );
  }

  function getHint(): string | null {
    if (kind !== 'intervals') return plants.length > 1 ? t('bulk.replacesValues') : null;
    return hasStoredIntervals ? t('bulk.intervalsHint') : t('plantForm.intervalHint');
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(`bulk.${kind}`)}
        subtitle={<PlantNameOrCount plants={plants} />}
        isSaveDisabled={isSaving || isEmpty}
        onSave={saveEdit}
      >
        {kind === 'location' && <LocationField />}
        {kind === 'status' && <StatusFields plantCount={plants.length} />}
        {kind === 'intervals' && (
          <BulkIntervalFields
            hasStoredIntervals={hasStoredIntervals}
            restingSeasons={restingSeasons}
            onRestingSeasonsChange={setRestingSeasons}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {getHint()}
        </Text>
      </FormScreen>
    </FormProvider>
  );
}
