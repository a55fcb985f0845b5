import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { createNativeNotifier, type LocalNotification } from '../notifier';

// Only the native side is replaced, so Notifee's own validation checks every call.
jest.mock('@notifee/react-native', () => {
  const methodNames = `addListener removeListeners createChannel displayNotification createTriggerNotification
    getTriggerNotifications getDisplayedNotifications getInitialNotification setBadgeCount cancelAllNotifications
    cancelAllNotificationsWithIds cancelDisplayedNotificationsWithIds cancelTriggerNotificationsWithIds
    getNotificationSettings`;
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    ...Object.fromEntries(methodNames.split(/\s+/).map((name) => [name, jest.fn(async () => [])])),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const UPDATE: LocalNotification = {
  id: 'n1',
  title: 'Dana mentioned you',
  body: 'Is a <b & c?',
  path: '/activities/a1',
  channel: { id: 'updates', name: 'Updates' },
};
const PRESSED_NOTIFICATION = { id: 'n1', data: { path: UPDATE.path, channelId: 'updates' } };
const EXPECTED_PRESS = { path: UPDATE.path, notificationId: 'n1' };
const DUE_TIMESTAMP = Date.now() + 3_600_000;

const buildReminder = (id: string, timestamp = DUE_TIMESTAMP) => ({ ...UPDATE, id, timestamp });
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getInitialNotification.mockResolvedValue(null);
});

test('a body stays text on Android, where Notifee renders HTML', async () => {
  await createNativeNotifier().show(UPDATE);

  const expectedBody = Platform.OS === 'android' ? 'Is a &lt;b &amp; c?' : UPDATE.body;
  expect(nativeModule.displayNotification.mock.calls[0][0]).toMatchObject({ id: 'n1', body: expectedBody });
});

test('replacing reminders writes only the differences', async () => {
  const notifier = createNativeNotifier();
  const cancelTriggers = jest.spyOn(notifee, 'cancelTriggerNotifications');
  await notifier.replaceReminders(['kept', 'moved', 'removed'].map((id) => buildReminder(id)));
  const { calls } = nativeModule.createTriggerNotification.mock;
  nativeModule.getTriggerNotifications.mockResolvedValueOnce(
    calls.map(([notification]: unknown[]) => ({ notification })),
  );

  await notifier.replaceReminders([buildReminder('kept'), buildReminder('moved', DUE_TIMESTAMP + 1000)]);

  expect(cancelTriggers.mock.calls).toEqual([[['removed']]]);
  expect(calls.slice(3)).toMatchObject([[{ id: 'moved' }, { timestamp: DUE_TIMESTAMP + 1000 }]]);
});

test('a reminder whose time has just passed is still scheduled', async () => {
  await createNativeNotifier().replaceReminders([buildReminder('late', Date.now() - 5)]);

  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test('a read update is removed, and a displayed reminder stays', async () => {
  const cancelDisplayed = jest.spyOn(notifee, 'cancelDisplayedNotifications');
  nativeModule.getDisplayedNotifications.mockResolvedValueOnce([
    { notification: { id: 'read', data: { channelId: 'updates' } } },
    { notification: { id: 'unread', data: { channelId: 'updates' } } },
    { notification: { id: 'reminder', data: { channelId: 'reminders' } } },
  ]);

  await createNativeNotifier().retainUpdates(['unread']);

  expect(cancelDisplayed.mock.calls).toEqual([[['read']]]);
});

test('a press before the app is mounted is delivered once', async () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const listener = jest.fn();
  const notifier = createNativeNotifier();
  nativeModule.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
  await onBackgroundEvent.mock.calls[0][0]({
    type: EventType.PRESS,
    detail: { notification: PRESSED_NOTIFICATION },
  });

  notifier.subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
});

test('the initial notification is a press on Android only', async () => {
  const listener = jest.fn();
  nativeModule.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });

  createNativeNotifier().subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual(Platform.OS === 'android' ? [[EXPECTED_PRESS]] : []);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('the authorization status %s allows notifications: %j', async (statusName, isAllowed) => {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  await expect(createNativeNotifier().hasPermission()).resolves.toBe(isAllowed);
});
