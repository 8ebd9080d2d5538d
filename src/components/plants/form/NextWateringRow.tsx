import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../hooks/settings/useSettings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import type { Plant } from '../../../utils/domain/plants/plant';
import {
  type PlantFormValues,
  previewNextWateringDate,
} from '../../../utils/domain/plants/plantForm';
import { DatePicker } from '../../ui/form/DateTimePicker';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/layout/ListRow';

/** Shows the date that saving would store. Picking a date overrides the calculated one. */
export function NextWateringRow({ plant }: { plant: Plant | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const settings = useSettings();
  const { control, formState, setValue } = useFormContext<PlantFormValues>();
  const values = useWatch({ control }) as PlantFormValues;
  const date = previewNextWateringDate(values, plant, today, settings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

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
    <View style={styles.line}>
      <View style={styles.row}>
        <ListRow
          label={t('fields.nextWatering')}
          value={date === null ? t('common.notSet') : formatDate(date)}
          accessory={null}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {values.nextWateringSource === 'manual' && (
        <IconButton
          variant="subtle"
          icon="close-circle"
          label={t('plantForm.useCalculatedDate')}
          onPress={clearManualDate}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title={t('fields.nextWatering')}
          value={date ?? today}
          onChange={setManualDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
