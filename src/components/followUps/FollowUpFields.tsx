import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FOLLOW_UP_DAY_COUNTS } from '../../constants/followUps';
import { useReminderPermission } from '../../hooks/care/useReminderPermission';
import { useFormatters } from '../../hooks/useFormatters';
import { addCalendarDays, countDaysBetween } from '../../utils/domain/calendar/calendarDate';
import { type CareLogFormValues, getFollowUpRequest } from '../../utils/domain/care/careLogForm';
import { isFollowUpDateValid } from '../../utils/domain/followUps/followUp';
import { ReminderPermissionNotice } from '../care/ReminderPermissionNotice';
import { ChipGroup } from '../ui/form/ChipGroup';
import { DateField } from '../ui/form/DateField';
import { RowCard } from '../ui/layout/Card';
import { ListRow, SwitchRow } from '../ui/layout/ListRow';
import type { Option } from '../ui/Option';

type FollowUpDelay = CareLogFormValues['followUpDelay'];

/** The "Again in" part of the log form. */
export function FollowUpFields(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { requestPermission } = useReminderPermission();
  const { field: delayField } = useController<CareLogFormValues, 'followUpDelay'>({
    name: 'followUpDelay',
  });
  const { field: repeatField } = useController<CareLogFormValues, 'isRepeating'>({
    name: 'isRepeating',
  });
  const logDate = useWatch<CareLogFormValues, 'date'>({ name: 'date' });
  const dueDate = useWatch({
    compute: (values: CareLogFormValues) => getFollowUpRequest(values)?.dueDate ?? null,
  });

  const options: Option<FollowUpDelay>[] = [
    { value: 'none', label: t('followUps.none') },
    ...FOLLOW_UP_DAY_COUNTS.map((count) => ({ value: count, label: t('common.days', { count }) })),
    { value: 'date', label: t('followUps.onDate'), icon: 'calendar-blank-outline' },
  ];

  function changeDelay(delay: FollowUpDelay): void {
    if (delayField.value === 'none' && delay !== 'none') requestPermission();
    delayField.onChange(delay);
  }

  return (
    <>
      <ChipGroup
        label={t('followUps.againIn')}
        options={options}
        value={delayField.value}
        onChange={changeDelay}
      />
      {delayField.value === 'date' && (
        <DateField
          isRequired
          name="followUpDate"
          label={t('followUps.date')}
          minimumDate={addCalendarDays(logDate, 1)}
        />
      )}
      {dueDate !== null && isFollowUpDateValid(dueDate, logDate) && (
        <RowCard>
          {delayField.value !== 'date' && (
            <ListRow
              icon="calendar-check-outline"
              label={t('followUps.dueOn', { date: formatDate(dueDate, 'shortWeekdayDayMonth') })}
            />
          )}
          <SwitchRow
            icon="repeat"
            label={t('followUps.repeat', { count: countDaysBetween(logDate, dueDate) })}
            isOn={repeatField.value}
            onChange={repeatField.onChange}
          />
        </RowCard>
      )}
      {dueDate !== null && <ReminderPermissionNotice />}
    </>
  );
}
