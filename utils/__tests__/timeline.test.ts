import type { Activity, StageChange } from '@/services/api/types';

import { addHeadings, buildTimeline } from '../timeline';

test('a timeline has planned activities by due time, then the history by month', () => {
  const activities = [
    { id: 'undated', done: false, dueAt: null },
    { id: 'planned', done: false, dueAt: '2027-04-10T12:00:00Z' },
    { id: 'call', done: true, completedAt: '2027-03-10T12:00:00Z' },
    { id: 'visit', done: true, completedAt: '2027-02-10T12:00:00Z' },
  ] as Partial<Activity>[] as Activity[];
  const stageChanges = [{ id: 'move', occurredAt: '2027-03-12T12:00:00Z' }] as StageChange[];

  const items = addHeadings(buildTimeline(activities, stageChanges), 'Planned', 'en');

  expect(items.map(({ id }) => id)).toEqual([
    'Planned',
    'planned',
    'undated',
    'March 2027',
    'move',
    'call',
    'February 2027',
    'visit',
  ]);
});
