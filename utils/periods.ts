/** Months, quarters and years as half-open intervals of days. */
import type { Target } from '@/services/api/types';

import { countDaysBetween, DAY_FORMAT } from './dates';
import { moment } from './moment';

export type PeriodType = Target['periodType'];
export type Period = Pick<Target, 'periodType' | 'periodStart'>;

/** Shortest first. */
export const PERIOD_TYPES: PeriodType[] = ['month', 'quarter', 'year'];

/** The period that contains `day`. */
export function findPeriod(periodType: PeriodType, day: string): Period {
  return { periodType, periodStart: moment.utc(day).startOf(periodType).format(DAY_FORMAT) };
}

export function addPeriods({ periodType, periodStart }: Period, periodCount: number): Period {
  return { periodType, periodStart: moment.utc(periodStart).add(periodCount, periodType).format(DAY_FORMAT) };
}

/** The first day after `period`. */
export function getPeriodEnd(period: Period): string {
  return addPeriods(period, 1).periodStart;
}

export function isSamePeriod(first: Period, second: Period): boolean {
  return first.periodType === second.periodType && first.periodStart === second.periodStart;
}

/** The elapsed days, of which `today` is one, and all the days of `period`. */
export function countPeriodDays(period: Period, today: string): { elapsedDays: number; dayCount: number } {
  const dayCount = countDaysBetween(period.periodStart, getPeriodEnd(period));
  const elapsedDays = Math.min(Math.max(countDaysBetween(period.periodStart, today) + 1, 0), dayCount);
  return { elapsedDays, dayCount };
}

/** Read a period from route params. Returns null unless both are valid. */
export function parsePeriod(periodType: string | undefined, day: string | undefined): Period | null {
  const knownType = PERIOD_TYPES.find((type) => type === periodType);
  return knownType && day && moment.utc(day, DAY_FORMAT, true).isValid() ? findPeriod(knownType, day) : null;
}
