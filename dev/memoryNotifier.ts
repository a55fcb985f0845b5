import type { LocalNotification, NotificationPress, Notifier, Reminder } from '@/services/device/notifier';

export interface MemoryNotifier extends Notifier {
  isPermitted: boolean;
  /** The user's answer to the permission prompt. */
  willPermit: boolean;
  promptCount: number;
  /** Every call of `show`, also those whose notification has been removed since. */
  shown: LocalNotification[];
  displayed: LocalNotification[];
  reminders: Reminder[];
  /** Without a running app, the press is delivered at the next launch. */
  press(notification: LocalNotification): void;
}

/** Stands in for Notifee in tests and in the browser preview. */
export function createMemoryNotifier(onShow?: (notification: LocalNotification) => void): MemoryNotifier {
  let listener: ((press: NotificationPress) => void) | null = null;
  let undeliveredPress: NotificationPress | null = null;

  const notifier: MemoryNotifier = {
    isPermitted: false,
    willPermit: true,
    promptCount: 0,
    shown: [],
    displayed: [],
    reminders: [],
    press({ id, path, channel }) {
      const press = { path, notificationId: channel.id === 'updates' ? id : null };
      if (listener) listener(press);
      else undeliveredPress = press;
    },
    hasPermission: async () => notifier.isPermitted,
    async requestPermission() {
      notifier.promptCount += 1;
      notifier.isPermitted = notifier.willPermit;
    },
    async show(notification) {
      notifier.shown.push(notification);
      notifier.displayed.push(notification);
      onShow?.(notification);
    },
    async retainUpdates(unreadIds) {
      notifier.displayed = notifier.displayed.filter(({ id }) => unreadIds.includes(id));
    },
    replaceReminders: async (reminders) => void (notifier.reminders = reminders),
    async cancelAll() {
      notifier.displayed = [];
      notifier.reminders = [];
    },
    subscribeToPresses(nextListener) {
      listener = nextListener;
      if (undeliveredPress) listener(undeliveredPress);
      undeliveredPress = null;
      return () => void (listener = null);
    },
  };
  return notifier;
}
