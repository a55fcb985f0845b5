import type { Activity, Lead } from '@/services/api/types';

import { MAX_REMINDER_COUNT, selectDueRecords } from '../reminders';

const NOW = Date.parse('2025-03-03T09:00:00Z');
const MINUTE_MS = 60_000;

const getInstant = (minutes: number) => new Date(NOW + minutes * MINUTE_MS).toISOString();

function buildActivity(id: string, minutes: number, values: Partial<Activity> = {}) {
  const defaults = { type: 'call', ownerId: 'maya', done: false, checkInAt: null };
  return { id, dueAt: getInstant(minutes), ...defaults, ...values } as Activity;
}

function buildLead(id: string, minutes: number, values: Partial<Lead> = {}) {
  return { id, dueAt: getInstant(minutes), ownerId: 'maya', status: 'new', ...values } as Lead;
}

function listReminders(activities: Activity[], leads: Lead[] = []) {
  return selectDueRecords(activities, leads, 'maya', NOW).map(({ id, timestamp }) => [
    id,
    (timestamp - NOW) / MINUTE_MS,
  ]);
}

test('a visit is announced 15 minutes early, and a call and a lead at their due time', () => {
  const activities = [buildActivity('call', 60), buildActivity('visit', 60, { type: 'visit' })];

  expect(listReminders(activities, [buildLead('lead', 50)])).toEqual([
    ['visit', 45],
    ['lead', 50],
    ['call', 60],
  ]);
});

test.each<[string, Partial<Activity>]>([
  ['done', { done: true }],
  ['checked in', { checkInAt: getInstant(-1) }],
  ['a colleague’s', { ownerId: 'tom' }],
  ['without a due time', { dueAt: null }],
  ['overdue', { dueAt: getInstant(-1) }],
])('an activity that is %s has no reminder', (_description, values) => {
  expect(listReminders([buildActivity('call', 60, values)])).toEqual([]);
});

test.each<Partial<Lead>>([{ status: 'converted' }, { status: 'disqualified' }, { ownerId: 'tom' }])(
  'a lead with %j has no reminder',
  (values) => {
    expect(listReminders([], [buildLead('lead', 60, values)])).toEqual([]);
  },
);

test('only the nearest 50 reminders are kept', () => {
  const activities = Array.from({ length: 60 }, (_, index) => buildActivity(`call-${index}`, 60 - index));

  const reminders = listReminders(activities);

  expect([reminders.length, reminders.at(-1)?.[1]]).toEqual([MAX_REMINDER_COUNT, 50]);
});
