import type { Activity, StageChange } from '@/services/api/types';

import { computeDayBounds, getAgendaSection } from '../agenda';
import { computeUploadSize } from '../photos';
import { addHeadings, buildTimeline } from '../timeline';

// Clocks in New York go forward on this day, so it has 23 hours.
const today = computeDayBounds('2027-03-14', 'America/New_York');

test.each([
  ['2027-03-14T04:59:59Z', 'overdue'],
  ['2027-03-14T05:00:00Z', 'today'],
  ['2027-03-15T03:59:59Z', 'today'],
  ['2027-03-15T04:00:00Z', 'upcoming'],
  [null, 'upcoming'],
])('an open activity due at %s is in the section %s', (dueAt, expectedSection) => {
  expect(getAgendaSection({ done: false, dueAt } as Activity, today)).toBe(expectedSection);
});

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

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
  [
    { width: 16000, height: 2 },
    { width: 1600, height: 1 },
  ],
])('a photo of %j is uploaded at %j', (size, expectedSize) => {
  expect(computeUploadSize(size)).toEqual(expectedSize);
});
