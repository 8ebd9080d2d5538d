import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativeReminders } from './nativeReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const fireAt = new Date('2099-07-11T06:00:00Z');
const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

function getScheduledRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
});

it('sends a date trigger on the watering channel, identified by the plant', async () => {
  await nativeReminders.schedule('42', 'Water Agave', fireAt);

  expect(getScheduledRequest()).toMatchObject({
    identifier: 'plant-42',
    content: { title: 'Water Agave' },
    trigger: { type: 'date', date: fireAt, channelId: 'watering' },
  });
});

it('lists a summary as it was scheduled', async () => {
  await nativeReminders.scheduleSummary('summary-1', 'Water 2 plants', 'Agave, Aloe', fireAt);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([getScheduledRequest()]);

  expect(await nativeReminders.listScheduled()).toEqual([
    { id: 'summary-1', plantId: null, title: 'Water 2 plants', body: 'Agave, Aloe', fireAt },
  ]);
});

it('sends no request for a time that has passed', async () => {
  await nativeReminders.schedule('42', 'Water Agave', new Date());

  expect(getScheduledRequest()).toBeUndefined();
});

it('sends no request without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await nativeReminders.schedule('42', 'Water Agave', fireAt);

  expect(getScheduledRequest()).toBeUndefined();
});

it.each([
  [{ status: 'granted', granted: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps %j to %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativeReminders.permission()).toBe(expectedPermission);
});

it('treats a muted channel as denied on Android only', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await nativeReminders.permission()).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
});

it('creates the named channel on Android only', async () => {
  await nativeReminders.configureChannel('Gießen');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['watering', { name: 'Gießen', importance: 5 }]] : [],
  );
});

it('reports the tap that launched the app', async () => {
  await nativeReminders.schedule('42', 'Water Agave', fireAt);
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: getScheduledRequest() },
  });
  const listener = jest.fn();

  nativeReminders.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({
    deliveryId: `plant-42@${fireAt.getTime()}`,
    plantId: '42',
  });
});

it('shows notifications while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
