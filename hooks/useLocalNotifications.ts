/** What the phone shows outside the app. These effects are best effort: the inbox and the agenda hold everything. */
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { NotificationPress, Reminder } from '@/services/device/notifier';
import { showNotifications } from '@/services/showNotifications';
import type { PendingChange } from '@/services/sync/pendingChange';
import { getParentName } from '@/utils/activities';
import { selectDueRecords, type DueRecord } from '@/utils/reminders';
import { joinParts } from '@/utils/text';

import { useServices } from './useApp';
import { useFormat } from './useFormat';
import { useIsForeground } from './useIsForeground';
import { useNotificationPermission } from './useNotificationPermission';
import { useMarkRead, useUnreadNotifications } from './useNotifications';
import { useCurrentUser, useHasCache, useTable } from './useRecords';

// Keeps the scheduling out of the frames that show a save.
const REMINDER_DEBOUNCE_MS = 300;

function reportFailure(error: unknown): void {
  console.warn('a local notification call failed', error);
}

export function useUnreadAlerts(): void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { storage: userStorage, records } = useWorkspace();
  const userId = useCurrentUser().id;
  const hasCache = useHasCache();
  const unreadNotifications = useUnreadNotifications();
  useEffect(() => {
    if (!hasCache) return;
    const getUserName = async (id: string) => records.getState().tables.users.get(id)?.displayName ?? '';
    showNotifications(unreadNotifications, { notifier, userStorage, userId, t, getUserName }).catch(
      reportFailure,
    );
  }, [unreadNotifications, hasCache, notifier, userStorage, records, userId, t]);
}

export function useReminders(): void {
  const { t } = useTranslation();
  const { formatTime, language } = useFormat();
  const { notifier } = useServices();
  const userId = useCurrentUser().id;
  const activities = useTable('activities');
  const leads = useTable('leads');
  const hasCache = useHasCache();
  const isGranted = useNotificationPermission().status === 'granted';
  // Reminders that have fired make room for later ones, also when no record changes.
  const isForeground = useIsForeground();

  function describeRecord(record: DueRecord): Pick<Reminder, 'title' | 'body' | 'path'> {
    if ('lead' in record) {
      const { id, name, company } = record.lead;
      return { title: t('notifications.leadReminder', { name }), body: company, path: `/leads/${id}` };
    }
    const { id, type, subject } = record.activity;
    const values = { type: t(`labels.activityType.${type}`), time: formatTime(record.dueAt) };
    const body = joinParts(t('notifications.activityReminder', values), getParentName(record.activity));
    return { title: subject, body, path: `/activities/${id}` };
  }

  const scheduleReminders = useEffectEvent(() => {
    const channel = { id: 'reminders' as const, name: t('notifications.channels.reminders') };
    const reminders = selectDueRecords([...activities.values()], [...leads.values()], userId, Date.now()).map(
      (record) => ({ id: record.id, timestamp: record.timestamp, channel, ...describeRecord(record) }),
    );
    notifier.replaceReminders(reminders).catch(reportFailure);
  });

  useEffect(() => {
    if (!hasCache || !isGranted) return;
    // Timers do not run in the background.
    if (!isForeground) return scheduleReminders();
    const timer = setTimeout(() => scheduleReminders(), REMINDER_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [activities, leads, language, hasCache, isGranted, isForeground]);
}

function canCauseNotification({ entity, payload }: PendingChange): boolean {
  return (
    entity === 'comments' || (typeof payload.dueAt === 'string' && Date.parse(payload.dueAt) > Date.now())
  );
}

/** Asks once, when the user first plans something or writes a comment, so that the prompt's purpose is clear. */
export function usePermissionPrompt(): void {
  const { records } = useWorkspace();
  const { status, requestPermission } = useNotificationPermission();
  const hasPromptedRef = useRef(false);
  useEffect(() => {
    if (status !== 'undetermined') return;
    return records.subscribe(({ changes }) => {
      if (hasPromptedRef.current || !changes.some(canCauseNotification)) return;
      hasPromptedRef.current = true;
      requestPermission().catch(reportFailure);
    });
  }, [records, status, requestPermission]);
}

/** A sheet would cover the opened screen, and may hold typed text, so a press waits while `hasOpenSheet`. */
export function useNotificationPresses(hasOpenSheet: boolean): void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const markRead = useMarkRead();
  const deferredPressRef = useRef<NotificationPress | null>(null);
  const handlePress = useEffectEvent((press: NotificationPress) => {
    deferredPressRef.current = hasOpenSheet ? press : null;
    if (hasOpenSheet) return;
    const { path, notificationId } = press;
    if (notificationId) markRead([{ id: notificationId, subject: t('labels.entity.notifications') }]);
    router.navigate(path);
  });
  useEffect(() => notifier.subscribeToPresses((press) => handlePress(press)), [notifier]);
  useEffect(() => {
    if (deferredPressRef.current) handlePress(deferredPressRef.current);
  }, [hasOpenSheet]);
}
