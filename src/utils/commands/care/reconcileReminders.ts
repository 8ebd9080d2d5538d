import type { TFunction } from 'i18next';
import type { Reminder } from '../../domain/care/reminder';
import { calculateReminderSchedule, isFollowUpReminder } from '../../domain/care/reminderSchedule';
import type { FollowUp } from '../../domain/followUps/followUp';
import type { Plant } from '../../domain/plants/plant';
import type { Settings } from '../../domain/settings/settings';
import { createReminderTexts } from '../../localization/reminderTexts';
import type { CommandContext } from '../CommandContext';

interface ReconcileRemindersInput {
  plants: Plant[];
  /** `null` when they cannot be read. Their pending notifications then remain. */
  followUps: FollowUp[] | null;
  settings: Settings;
  t: TFunction;
  /** Schedules every reminder again: after a force-stop, Android lists requests with no alarm. */
  isColdStart: boolean;
}

function getContentKey({ id, title, body, fireAt }: Reminder): string {
  return JSON.stringify([id, title, body, fireAt]);
}

/** Makes the pending notifications equal to the expected schedule. */
export async function reconcileReminders(
  { reminders, clock }: CommandContext,
  { plants, followUps, settings, t, isColdStart }: ReconcileRemindersInput,
): Promise<void> {
  const isGranted = (await reminders.permission()) === 'granted';
  const pendingReminders = await reminders.listScheduled();
  const scheduleInput = {
    plants,
    followUps: followUps ?? [],
    settings,
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    texts: createReminderTexts(t),
  };
  const retainedReminders = followUps ? undefined : pendingReminders.filter(isFollowUpReminder);
  const expectedReminders = isGranted
    ? calculateReminderSchedule(scheduleInput, retainedReminders)
    : [];

  // Cancelling first keeps the pending count below the limit of iOS.
  const expectedIds = new Set(expectedReminders.map(({ id }) => id));
  for (const { id } of pendingReminders) {
    if (!expectedIds.has(id)) await reminders.cancel(id);
  }

  const pendingKeys = new Set(isColdStart ? [] : pendingReminders.map(getContentKey));
  const missingReminders = expectedReminders.filter(
    (reminder) => !pendingKeys.has(getContentKey(reminder)),
  );
  if (missingReminders.length > 0) {
    await reminders.configureChannel(t('reminders.channel'));
  }
  for (const { id, plantId, title, body, fireAt } of missingReminders) {
    if (plantId === null) await reminders.scheduleSummary(id, title, body, fireAt);
    else await reminders.schedule(plantId, title, fireAt);
  }
}
