import { useHasOpenLayer } from '@/components/common/ModalLayer';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import {
  useNotificationPresses,
  usePermissionPrompt,
  useReminders,
  useUnreadAlerts,
} from '@/hooks/useLocalNotifications';

/** Runs while a user is signed in: the socket, and everything that the phone shows outside the app. */
export function NotificationEffects() {
  useLiveUpdates();
  useUnreadAlerts();
  useReminders();
  usePermissionPrompt();
  useNotificationPresses(useHasOpenLayer());
  return null;
}
