import { createI18n } from '@/locales';
import type { Notification } from '@/services/api/types';

import { getNotificationPath, getNotificationTitle } from '../notifications';

function buildNotification(values: Partial<Notification>) {
  return { id: 'n1', entity: null, recordId: null, recordCount: 1, ...values } as Notification;
}

test.each<[Partial<Notification>, string, string]>([
  [
    { kind: 'mention', entity: 'activities', recordId: 'a1', commentId: 'c1' },
    'Dana mentioned you',
    '/activities/a1?commentId=c1',
  ],
  [{ kind: 'reassignment', entity: 'leads', recordId: 'l1' }, 'Dana assigned you a lead', '/leads/l1'],
  [
    { kind: 'reassignment', entity: 'opportunities', recordCount: 3 },
    'Dana assigned you 3 opportunities',
    '/pipeline?ownerId=maya&openedAt=n1',
  ],
  [
    { kind: 'reassignment', recordCount: 9 },
    'Dana assigned you 9 records',
    '/customers?ownerId=maya&openedAt=n1',
  ],
  [
    { kind: 'lead_routed_away', entity: 'leads', recordId: 'l1' },
    'Your lead was routed to a colleague',
    '/leads?ownerId=maya&openedAt=n1',
  ],
  [
    { kind: 'customer_at_risk', entity: 'customers', recordCount: 2 },
    '2 customers are at risk',
    '/customers?ownerId=maya&lifecycle=at_risk&openedAt=n1',
  ],
  [
    { kind: 'reassignment', entity: 'activities', recordCount: 2 },
    'Dana assigned you 2 activities',
    '/activities',
  ],
  [{ kind: 'target_reached', entity: 'targets', recordId: 't1' }, 'Target reached', '/targets/t1'],
])('%j has the title %j and opens %s', (values, expectedTitle, expectedPath) => {
  const notification = buildNotification(values);

  expect(getNotificationTitle(notification, 'Dana', createI18n('en').t)).toBe(expectedTitle);
  expect(getNotificationPath(notification, 'maya')).toBe(expectedPath);
});
