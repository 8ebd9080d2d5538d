import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReminderPermission } from '../../../hooks/care/useReminderPermission';
import { INTERVAL_FIELD_NAMES, useIntervalFields } from '../../../hooks/plants/useIntervalFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { hasIntervals } from '../../../utils/domain/care/watering';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { describeIntervals } from '../../../utils/localization/intervalTexts';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { ReminderPermissionNotice } from '../../care/ReminderPermissionNotice';
import { CollapsibleFields } from '../../ui/form/CollapsibleFields';
import { DateField } from '../../ui/form/DateField';
import { SwitchRow } from '../../ui/layout/ListRow';
import { IntervalFields } from './IntervalFields';
import { NextWateringField } from './NextWateringField';

const FIELD_NAMES = [...INTERVAL_FIELD_NAMES, 'lastWateringDate', 'nextWateringDate'];

function useWateringSummary(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { intervals } = useIntervalFields();
  const { control } = useFormContext<PlantFormValues>();
  const [status, source, date] = useWatch({
    control,
    name: ['status', 'nextWateringSource', 'nextWateringDate'],
  });
  if (!intervals) return t('validation.invalidInterval');
  if (!isActiveStatus(status)) return t('plantForm.noSchedule');
  const manualDate = source === 'manual' ? date : null;
  const schedule = joinDetails([
    hasIntervals(intervals) ? describeIntervals(intervals, t) : null,
    manualDate && t('watering.nextOn', { date: formatDate(manualDate, 'dayMonth') }),
  ]);
  return schedule || t('plantForm.noSchedule');
}

/** `plant` is `undefined` for a new plant. */
export function WateringFields({ plant }: { plant: Plant | undefined }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const summary = useWateringSummary();
  const { requestPermission } = useReminderPermission();
  const { control, setValue } = useFormContext<PlantFormValues>();
  const [status, reminderEnabled] = useWatch({ control, name: ['status', 'reminderEnabled'] });
  const isActive = isActiveStatus(status);

  function changeReminder(isEnabled: boolean): void {
    setValue('reminderEnabled', isEnabled, { shouldDirty: true });
    if (isEnabled) requestPermission();
  }

  // Removing the controls of a former plant would move the status chips below this section.
  return (
    <CollapsibleFields
      title={t('plantForm.wateringTitle')}
      summary={summary}
      icon="water-outline"
      fieldNames={FIELD_NAMES}
    >
      <IntervalFields />
      {!plant && (
        <DateField name="lastWateringDate" label={t('fields.lastWatered')} maximumDate={today} />
      )}
      <NextWateringField plant={plant} />
      <View style={styles.switchRow}>
        <SwitchRow
          label={t('plantForm.remindMe')}
          isOn={isActive && reminderEnabled}
          isDisabled={!isActive}
          onChange={changeReminder}
        />
      </View>
      {isActive && reminderEnabled && <ReminderPermissionNotice />}
    </CollapsibleFields>
  );
}

// Cancels the row's own padding.
const styles = StyleSheet.create({ switchRow: { marginHorizontal: -12, marginVertical: -6 } });
