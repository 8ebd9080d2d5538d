import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPlantReminder, type Reminder } from '../domain/care/reminder';
import type { ReminderPermission, Reminders, ReminderTap } from '../services/Reminders';

const CHANNEL_ID = 'watering';
/** iOS rejects a trigger whose time passes before the request reaches the system. */
const MIN_LEAD_TIME_MS = 5000;

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function isChannelMuted(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function toPermission(
  status: Notifications.NotificationPermissionsStatus,
): Promise<ReminderPermission> {
  if (status.granted) return (await isChannelMuted()) ? 'denied' : 'granted';
  // A fresh install on Android 13 reports `denied` with `canAskAgain`.
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<ReminderPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function scheduleReminder({
  id,
  plantId,
  title,
  body,
  fireAt,
}: Reminder): Promise<string | null> {
  if ((await getPermission()) !== 'granted' || fireAt.getTime() - Date.now() < MIN_LEAD_TIME_MS) {
    return null;
  }
  // iOS converts the trigger to an interval, so `data` keeps the instant. It stores `data` as a
  // property list, which cannot hold null.
  const data = { fireAt: fireAt.toISOString(), ...(plantId !== null && { plantId }) };
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder {
  const { plantId, fireAt } = content.data ?? {};
  return {
    id: identifier,
    plantId: typeof plantId === 'string' ? plantId : null,
    title: content.title ?? '',
    body: content.body ?? '',
    fireAt: new Date(String(fireAt)),
  };
}

function toTap({ notification }: Notifications.NotificationResponse): ReminderTap {
  const { id, plantId, fireAt } = toReminder(notification.request);
  return { deliveryId: `${id}@${fireAt.getTime()}`, plantId };
}

export const nativeReminders: Reminders = {
  async configureChannel(name) {
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    }
  },
  permission: getPermission,
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  schedule: (plantId, title, fireAt) =>
    scheduleReminder(createPlantReminder(plantId, title, fireAt)),
  scheduleSummary: (id, title, body, fireAt) =>
    scheduleReminder({ id, plantId: null, title, body, fireAt }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  listScheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(toReminder),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(toTap(response));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
