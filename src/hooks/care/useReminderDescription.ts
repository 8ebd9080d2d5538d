import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { getReminderStatus } from '../../utils/domain/care/reminderSchedule';
import type { Plant } from '../../utils/domain/plants/plant';
import { useSettings } from '../settings/useSettings';
import { useForegroundEffect } from '../useForegroundEffect';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';
import { useReminderPermission } from './useReminderPermission';

export interface ReminderDescription {
  /** True when the plant's own reminder or the daily summary is switched on. */
  isEnabled: boolean;
  isScheduled: boolean;
  /** `undefined` without permission, which `ReminderPermissionNotice` explains. */
  text: string | undefined;
}

/** Describes the next notification for `plant`, or the reason that there is none. */
export function useReminderDescription(plant: Plant): ReminderDescription {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const settings = useSettings();
  const { permission } = useReminderPermission();
  // The reminder time can pass while the app is in the background.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useForegroundEffect(forceRender);

  const status = getReminderStatus(plant, {
    settings,
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
  });
  const isEnabled = status.kind !== 'disabled';
  if (isEnabled && permission !== 'granted')
    return { isEnabled, isScheduled: false, text: undefined };
  if (!('date' in status))
    return { isEnabled, isScheduled: false, text: t(`reminders.status.${status.kind}`) };
  const date = formatDate(status.date, 'dayMonth');
  const time = formatTime({ hour: settings.reminderHour, minute: settings.reminderMinute });
  return {
    isEnabled,
    isScheduled: true,
    text: t(`reminders.status.${status.kind}`, { date, time }),
  };
}
