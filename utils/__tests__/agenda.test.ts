import type { Activity } from '@/services/api/types';

import { computeDayBounds, getAgendaSection } from '../agenda';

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
