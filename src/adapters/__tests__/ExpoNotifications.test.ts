import * as NativeNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ExpoNotifications } from '../ExpoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const nativeModule = jest.mocked(NativeNotifications);
const REVIEW_TAP = { notification: { request: { content: { data: { route: '/review' } } } } };

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getLastNotificationResponse.mockReturnValue(null);
  nativeModule.clearLastNotificationResponse.mockImplementation(() =>
    nativeModule.getLastNotificationResponse.mockReturnValue(null),
  );
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the status %j to %s', async (status, expectedPermission) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(status);

  expect(await new ExpoNotifications().getPermission()).toBe(expectedPermission);
});

it.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s creates %i channels for the permission prompt', async (platform, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await new ExpoNotifications().requestPermission();

  expect(nativeModule.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

it('schedules a notification at its date, with a sound and its route', async () => {
  const date = new Date('2027-01-09T19:30:00Z');

  await new ExpoNotifications().scheduleNotification({
    id: 'day-1',
    title: 'Title',
    body: 'Body',
    date,
    route: '/review',
  });

  expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'day-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { route: '/review' } },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  new ExpoNotifications().addTapListener(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.calls[0][0](REVIEW_TAP);

  expect(listener.mock.calls).toEqual([['/review']]);
});

it('reports the tap that launched the app only once', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(REVIEW_TAP);
  const notifications = new ExpoNotifications();
  const listener = jest.fn();

  notifications.addTapListener(listener);
  notifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([['/review']]);
});
