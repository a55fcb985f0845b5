import type { TFunction } from 'i18next';

import { getNotificationPath, getNotificationTitle } from '@/utils/notifications';
import { compareNewestFirst } from '@/utils/sorting';

import type { Notification } from './api/types';
import type { Notifier } from './device/notifier';
import type { KeyValueStorage } from './device/storage';
import { readJson, writeJson } from './scopedStorage';

const SHOWN_IDS_KEY = 'shownNotificationIds';
const MAX_SHOWN_ID_COUNT = 500;
// A sign-in, or a week offline, must not cause a burst. The inbox has the rest.
const MAX_BURST_COUNT = 5;
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

interface ShowOptions {
  notifier: Notifier;
  userStorage: KeyValueStorage;
  userId: string;
  t: TFunction;
  getUserName(userId: string): Promise<string>;
}

// Two overlapping calls would both find the same notification unshown.
const lastCallByNotifier = new WeakMap<Notifier, Promise<unknown>>();

async function showUnshown(unreadNotifications: Notification[], options: ShowOptions): Promise<void> {
  const { notifier, userStorage, userId, t, getUserName } = options;
  await notifier.retainUpdates(unreadNotifications.map(({ id }) => id));
  const shownIds = (await readJson<string[]>(userStorage, SHOWN_IDS_KEY)) ?? [];
  const newNotifications = unreadNotifications
    .filter(({ id, createdAt }) => !shownIds.includes(id) && Date.now() - Date.parse(createdAt) < MAX_AGE_MS)
    .sort(compareNewestFirst);
  if (newNotifications.length === 0) return;

  const burst = (await notifier.hasPermission()) ? newNotifications.slice(0, MAX_BURST_COUNT) : [];
  for (const notification of burst.reverse()) {
    const { id, actorId, subject, excerpt } = notification;
    await notifier.show({
      id,
      title: getNotificationTitle(notification, actorId ? await getUserName(actorId) : '', t),
      body: [subject, excerpt].filter(Boolean).join(': '),
      path: getNotificationPath(notification, userId),
      channel: { id: 'updates', name: t('notifications.channels.updates') },
    });
  }
  const nextShownIds = [...newNotifications.map(({ id }) => id), ...shownIds];
  await writeJson(userStorage, SHOWN_IDS_KEY, nextShownIds.slice(0, MAX_SHOWN_ID_COUNT));
}

/** Show each unread notification on the phone once, and remove those that are no longer unread. */
export function showNotifications(unreadNotifications: Notification[], options: ShowOptions): Promise<void> {
  const lastCall = lastCallByNotifier.get(options.notifier) ?? Promise.resolve();
  const result = lastCall.then(() => showUnshown(unreadNotifications, options));
  lastCallByNotifier.set(
    options.notifier,
    result.catch(() => undefined),
  );
  return result;
}
