import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import type { Notification } from '@/services/api/types';
import { FIRST_VERSION, type ChangeRequest } from '@/services/sync/pendingChange';

import { useIsOnline } from './useApp';
import { useDirectWrite } from './useDirectWrite';
import { useAllRecords } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

type NotificationReference = Pick<Notification, 'id' | 'subject'>;

export function useUnreadNotifications(): Notification[] {
  const notifications = useAllRecords('notifications');
  return useMemo(() => notifications.filter(({ readAt }) => readAt === null), [notifications]);
}

/** The server ignores a notification's version, so this works for one that the cache does not have yet. */
function buildReadRequest({ id, subject }: NotificationReference): ChangeRequest {
  return {
    entity: 'notifications',
    op: 'update',
    recordId: id,
    payload: { readAt: new Date().toISOString() },
    baseVersion: FIRST_VERSION,
    label: subject,
  };
}

/** Queues the change. A storage failure leaves the notifications unread, which needs no message. */
export function useMarkRead(): (notifications: NotificationReference[]) => void {
  const { enqueueChanges } = useRecordWriter();
  return useCallback(
    (notifications) => void enqueueChanges(notifications.map(buildReadRequest)).catch(() => undefined),
    [enqueueChanges],
  );
}

/** Online, this is one request, so that hundreds of receipts do not delay the queue. */
export function useMarkAllRead(): () => Promise<void> {
  const unreadNotifications = useUnreadNotifications();
  const isOnline = useIsOnline();
  const markRead = useMarkRead();
  const writeDirectly = useDirectWrite();
  return async () => {
    if (!isOnline) return markRead(unreadNotifications);
    await writeDirectly((api) => api.markNotificationsRead(unreadNotifications.map(({ id }) => id)));
  };
}

/** Opening an activity reads its notifications. One that arrives later stays unread, as its comment may be out of view. */
export function useMarkActivityRead(activityId: string): void {
  const unreadNotifications = useUnreadNotifications();
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const markActivityRead = useEffectEvent(() => {
    const notifications = unreadNotifications.filter(({ recordId }) => recordId === activityId);
    if (notifications.length > 0) markRead(notifications);
  });
  useEffect(() => {
    if (isFocused) markActivityRead();
  }, [activityId, isFocused]);
}
