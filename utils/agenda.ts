import type { Activity, ListParams } from '@/services/api/types';

import { getDueMs } from './activities';
import { addDays, getStartOfDay } from './dates';

export const AGENDA_SECTIONS = ['overdue', 'today', 'upcoming', 'done'] as const;

export type AgendaSection = (typeof AGENDA_SECTIONS)[number];

/** The half-open interval of one day, in milliseconds since the epoch. */
export interface DayBounds {
  startMs: number;
  endMs: number;
}

export function computeDayBounds(day: string, timeZone: string): DayBounds {
  return {
    startMs: Date.parse(getStartOfDay(day, timeZone)),
    endMs: Date.parse(getStartOfDay(addDays(day, 1), timeZone)),
  };
}

/** An undated activity is upcoming. */
export function getAgendaSection(activity: Activity, today: DayBounds): AgendaSection {
  if (activity.done) return 'done';
  const dueMs = getDueMs(activity);
  if (dueMs < today.startMs) return 'overdue';
  return dueMs < today.endMs ? 'today' : 'upcoming';
}

/** The same sections in the server's terms. */
export function buildSectionParams(section: AgendaSection, today: DayBounds): ListParams<'activities'> {
  const start = new Date(today.startMs).toISOString();
  const end = new Date(today.endMs).toISOString();
  return {
    overdue: { done: false, sort: 'dueAt', dueBefore: start },
    today: { done: false, sort: 'dueAt', dueFrom: start, dueBefore: end },
    upcoming: { done: false, sort: 'dueAt', dueFrom: end },
    done: { done: true, sort: '-completedAt' },
  }[section];
}
