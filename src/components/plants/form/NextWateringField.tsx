import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../hooks/settings/useSettings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import {
  previewNextWateringDate,
  previewRestEndDate,
} from '../../../utils/domain/plants/wateringPreview';
import { DateInput } from '../../ui/form/DateInput';

/** Shows the date that saving would store. Picking a date overrides the calculated one. */
export function NextWateringField({ plant }: { plant: Plant | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const settings = useSettings();
  const { control, formState, setValue } = useFormContext<PlantFormValues>();
  const values = useWatch({ control }) as PlantFormValues;
  const restEndDate = previewRestEndDate(values, today, settings);

  function setManualDate(pickedDate: CalendarDate): void {
    setValue('nextWateringDate', pickedDate, { shouldDirty: true });
    setValue('nextWateringSource', 'manual', { shouldDirty: true });
  }

  function clearManualDate(): void {
    // The `auto` source ignores the date. Restoring it leaves the form unchanged.
    const initialDate = formState.defaultValues?.nextWateringDate ?? null;
    setValue('nextWateringDate', initialDate, { shouldDirty: true });
    setValue('nextWateringSource', 'auto', { shouldDirty: true });
  }

  return (
    <DateInput
      label={t('fields.nextWatering')}
      date={previewNextWateringDate(values, plant, today, settings)}
      placeholder={
        restEndDate ? t('watering.restingUntil', { date: formatDate(restEndDate) }) : undefined
      }
      isDisabled={!isActiveStatus(values.status)}
      clearLabel={t('plantForm.useCalculatedDate')}
      onChange={setManualDate}
      onClear={values.nextWateringSource === 'manual' ? clearManualDate : undefined}
    />
  );
}
