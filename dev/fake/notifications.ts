import { randomUUID } from 'node:crypto';

import type { Notification } from '@/services/api/types';
import type { TablesDraft } from '@/services/sync/tables';

import type { StoredNotification } from './visibility';

export function addNotification(
  draft: TablesDraft,
  userId: string,
  values: Pick<Notification, 'kind'> & Partial<Notification>,
): Notification {
  const now = new Date().toISOString();
  const notification: StoredNotification = {
    id: randomUUID(),
    createdAt: now,
    updatedAt: now,
    version: 1,
    updatedById: null,
    userId,
    actorId: null,
    entity: null,
    recordId: null,
    recordCount: 1,
    subject: '',
    excerpt: '',
    commentId: null,
    readAt: null,
    ...values,
  };
  draft.put('notifications', notification);
  return notification;
}
