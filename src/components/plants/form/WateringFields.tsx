import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReminderPermission } from '../../../hooks/care/useReminderPermission';
import { useToday } from '../../../hooks/useToday';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { ReminderPermissionNotice } from '../../care/ReminderPermissionNotice';
import { DateField } from '../../ui/form/DateField';
import { SwitchRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/Section';
import { IntervalFields } from './IntervalFields';
import { NextWateringRow } from './NextWateringRow';

/** `plant` is `undefined` for a new plant. */
export function WateringFields({ plant }: { plant: Plant | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { requestPermission } = useReminderPermission();
  const { control, setValue } = useFormContext<PlantFormValues>();
  const [status, reminderEnabled] = useWatch({ control, name: ['status', 'reminderEnabled'] });
  const isActive = isActiveStatus(status);

  function changeReminder(isEnabled: boolean): void {
    setValue('reminderEnabled', isEnabled, { shouldDirty: true });
    if (isEnabled) requestPermission();
  }

  return (
    <>
      <View>
        <SectionHeader title={t('plantForm.wateringTitle')} />
        <IntervalFields>
          {isActive && <NextWateringRow plant={plant} />}
          {isActive && (
            <SwitchRow
              label={t('plantForm.remindMe')}
              isOn={reminderEnabled}
              onChange={changeReminder}
            />
          )}
        </IntervalFields>
      </View>
      {isActive && reminderEnabled && <ReminderPermissionNotice />}
      {!plant && (
        <DateField name="lastWateringDate" label={t('fields.lastWatered')} maximumDate={today} />
      )}
    </>
  );
}
