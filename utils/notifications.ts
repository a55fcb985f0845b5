/** The server sends a notification's values. The app composes its text in the reader's language. */
import type { TFunction } from 'i18next';

import type { Notification } from '@/services/api/types';

const LIST_PATHS = {
  activities: '/activities',
  customers: '/customers',
  leads: '/leads',
  opportunities: '/pipeline',
};

function findListEntity({ entity }: Notification): keyof typeof LIST_PATHS | undefined {
  return entity !== null && entity in LIST_PATHS ? (entity as keyof typeof LIST_PATHS) : undefined;
}

export function getNotificationTitle(notification: Notification, actorName: string, t: TFunction): string {
  const { kind, recordCount: count } = notification;
  const actor = actorName || t('notifications.colleague');
  switch (kind) {
    case 'mention':
    case 'comment':
      return t(`notifications.${kind}`, { actor });
    case 'reassignment': {
      const records = t(`notifications.records.${findListEntity(notification) ?? 'mixed'}`, { count });
      return t('notifications.reassignment', { actor, records });
    }
    case 'lead_routed_in':
      return t('notifications.leadRoutedIn', { count });
    case 'lead_routed_away':
      return t('notifications.leadRoutedAway', { count });
    case 'customer_at_risk':
      return t('notifications.customerAtRisk', { count });
    case 'target_reached':
      return t('notifications.targetReached');
    default:
      // A newer server may send a kind that this build does not know.
      return t('labels.entity.notifications');
  }
}

/** The comment, the record's screen, or for a batch the list of the user's own records. */
export function getNotificationPath(notification: Notification, userId: string): string {
  const { id, kind, entity, recordId, commentId } = notification;
  if (commentId) return `/activities/${recordId}?commentId=${commentId}`;
  if (entity && recordId && kind !== 'lead_routed_away') return `/${entity}/${recordId}`;
  // The agenda lists the user's own activities by default.
  if (entity === 'activities') return LIST_PATHS.activities;
  const lifecycleFilter = kind === 'customer_at_risk' ? '&lifecycle=at_risk' : '';
  // `openedAt` makes a tab that is already mounted apply the filters again.
  return `${LIST_PATHS[findListEntity(notification) ?? 'customers']}?ownerId=${userId}${lifecycleFilter}&openedAt=${id}`;
}
