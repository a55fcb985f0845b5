import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { PRIMARY_COLOR } from '@/theme/tokens';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a press opens. */
  path: string;
  /** An update shows the server's notification with the same id. Android's settings list `name`. */
  channel: { id: 'updates' | 'reminders'; name: string };
}

export interface Reminder extends LocalNotification {
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export interface NotificationPress {
  path: string;
  /** The server's notification, when the press was on an update. */
  notificationId: string | null;
}

export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Removes the displayed updates that are not in `unreadIds`, and sets the iOS badge. */
  retainUpdates(unreadIds: string[]): Promise<void>;
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes everything that is displayed or scheduled. */
  cancelAll(): Promise<void>;
  /** Also delivers the press that started the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (press: NotificationPress) => void): () => void;
}

// Installed by `app.config.ts`.
const ANDROID_ICON_NAME = 'notification_icon';
// Notifee throws for a trigger that is no longer in the future.
const MIN_TRIGGER_LEAD_MS = 1000;

async function buildNotification({
  id,
  title,
  body,
  path,
  channel,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  return {
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { path, channelId: channel.id },
    android: {
      channelId: channel.id,
      smallIcon: ANDROID_ICON_NAME,
      color: PRIMARY_COLOR,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: channel.id },
  };
}

/** Notifee renders a title and a body as HTML on Android. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function retainUpdates(unreadIds: string[]): Promise<void> {
  const readIds = (await notifee.getDisplayedNotifications())
    .map(({ notification }) => notification)
    .filter(({ data }) => data?.channelId === 'updates')
    .flatMap(({ id }) => (id && !unreadIds.includes(id) ? [id] : []));
  if (readIds.length > 0) await notifee.cancelDisplayedNotifications(readIds);
  await notifee.setBadgeCount(unreadIds.length);
}

/** Only the differences are written: a scheduled reminder is recognized by the signature in its data. */
async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const scheduled = (await notifee.getTriggerNotifications()).map(({ notification }) => notification);
  const outdatedIds = scheduled.flatMap(({ id }) =>
    id && !reminders.some((reminder) => reminder.id === id) ? [id] : [],
  );
  // Cancelled first, because Android allows 50 triggers.
  if (outdatedIds.length > 0) await notifee.cancelTriggerNotifications(outdatedIds);

  const scheduledSignatures = new Set(scheduled.map(({ data }) => data?.signature));
  for (const reminder of reminders) {
    const signature = JSON.stringify(reminder);
    if (scheduledSignatures.has(signature)) continue;
    const notification = await buildNotification(reminder);
    await notifee.createTriggerNotification(
      { ...notification, data: { ...notification.data, signature } },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(reminder.timestamp, Date.now() + MIN_TRIGGER_LEAD_MS),
        // Fires in Doze too, and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

function createPressSubscriber(): Notifier['subscribeToPresses'] {
  let listener: ((press: NotificationPress) => void) | null = null;
  let undeliveredPress: NotificationPress | null = null;

  function reportPress({ id, data }: Notification = {}): void {
    if (typeof data?.path !== 'string') return;
    const press = { path: data.path, notificationId: data.channelId === 'updates' && id ? id : null };
    if (listener) listener(press);
    else undeliveredPress = press;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (nextListener) => {
    const press = undeliveredPress;
    undeliveredPress = null;
    listener = nextListener;
    if (press) listener(press);
    // iOS reports a cold start as an event. Android may report it both ways, and reading consumes it.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => !press && reportPress(initial?.notification));
    }
    return () => void (listener = null);
  };
}

/** Call once, at module scope: a press can arrive before any component is mounted. */
export function createNativeNotifier(): Notifier {
  // Writes run in order, so that a late reminder cannot follow a sign-out's `cancelAll`.
  let lastWrite: Promise<unknown> = Promise.resolve();
  function enqueueWrite(write: () => Promise<unknown>): Promise<void> {
    const result = lastWrite.then(write).then(() => undefined);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  return {
    hasPermission: async () =>
      (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    requestPermission: async () => void (await notifee.requestPermission()),
    show: (notification) =>
      enqueueWrite(async () => notifee.displayNotification(await buildNotification(notification))),
    retainUpdates: (unreadIds) => enqueueWrite(() => retainUpdates(unreadIds)),
    replaceReminders: (reminders) => enqueueWrite(() => replaceReminders(reminders)),
    cancelAll: () =>
      enqueueWrite(() => notifee.cancelAllNotifications().then(() => notifee.setBadgeCount(0))),
    subscribeToPresses: createPressSubscriber(),
  };
}
