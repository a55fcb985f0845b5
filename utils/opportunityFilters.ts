/** The list filters and stage totals of the API, over records on the phone. */
import Big from 'big.js';

import type { ListParams, Opportunity, Schemas, Stage } from '@/services/api/types';

import { addDays, countDaysBetween, getDayOfInstant, getStartOfDay, getToday } from './dates';
import { sumAmounts } from './money';

export type OpportunityParams = NonNullable<ListParams<'opportunities'>>;
export type StageTotal = Schemas['StageTotalRead'];

type Predicate = (opportunity: Opportunity) => boolean;
type DayBound = string | null | undefined;

/** The days since the last activity, or null while the stage allows that many. */
export function countStaleDays(
  opportunity: Opportunity,
  stage: Stage | undefined,
  timeZone: string,
): number | null {
  if (stage?.kind !== 'open') return null;
  const dayCount = countDaysBetween(
    getDayOfInstant(opportunity.lastActivityAt, timeZone),
    getToday(timeZone),
  );
  return dayCount > stage.staleDays ? dayCount : null;
}

export function isCloseDatePassed({ closedAt, expectedClose }: Opportunity, timeZone: string): boolean {
  return !closedAt && expectedClose !== null && expectedClose < getToday(timeZone);
}

function createStaleMatcher(stages: Stage[], timeZone: string): Predicate {
  const today = getToday(timeZone);
  const cutoffByStageId = new Map(
    stages.map(({ id, staleDays }) => [id, Date.parse(getStartOfDay(addDays(today, -staleDays), timeZone))]),
  );
  return ({ closedAt, stageId, lastActivityAt }) =>
    !closedAt && Date.parse(lastActivityAt) < (cutoffByStageId.get(stageId) ?? 0);
}

function createExpectedCloseMatcher(firstDay: DayBound, lastDay: DayBound): Predicate {
  if (!firstDay && !lastDay) return () => true;
  return ({ expectedClose: day }) => day !== null && day >= (firstDay ?? day) && day <= (lastDay ?? day);
}

function createClosedAtMatcher(firstDay: DayBound, lastDay: DayBound, timeZone: string): Predicate {
  if (!firstDay && !lastDay) return () => true;
  const startMs = firstDay ? Date.parse(getStartOfDay(firstDay, timeZone)) : -Infinity;
  const endMs = lastDay ? Date.parse(getStartOfDay(addDays(lastDay, 1), timeZone)) : Infinity;
  return ({ closedAt }) =>
    closedAt !== null && Date.parse(closedAt) >= startMs && Date.parse(closedAt) < endMs;
}

/** Applies every filter in `params` except `query` and `territoryId`, which needs the customer. */
export function createOpportunityMatcher(
  params: OpportunityParams,
  stages: Stage[],
  timeZone: string,
): Predicate {
  const { ownerId, customerId, stageId, isOpen, isStale, closeDateFrom, closeDateTo } = params;
  const matchesStale = createStaleMatcher(stages, timeZone);
  const matchesOpenDate = createExpectedCloseMatcher(closeDateFrom, closeDateTo);
  const matchesClosedDate = createClosedAtMatcher(closeDateFrom, closeDateTo, timeZone);
  const predicates: Predicate[] = [
    (opportunity) => stageId?.includes(opportunity.stageId) ?? true,
    (opportunity) => ownerId?.includes(opportunity.ownerId) ?? true,
    (opportunity) => !customerId || opportunity.customerId === customerId,
    (opportunity) => typeof isOpen !== 'boolean' || isOpen === !opportunity.closedAt,
    (opportunity) => typeof isStale !== 'boolean' || isStale === matchesStale(opportunity),
    (opportunity) => (opportunity.closedAt ? matchesClosedDate : matchesOpenDate)(opportunity),
    createExpectedCloseMatcher(params.expectedCloseFrom, params.expectedCloseTo),
    createClosedAtMatcher(params.closedFrom, params.closedTo, timeZone),
  ];
  return (opportunity) => predicates.every((matches) => matches(opportunity));
}

export function computeStageTotals(
  opportunities: Opportunity[],
  stages: Stage[],
  currency: string,
): StageTotal[] {
  return stages.map(({ id: stageId }) => {
    const members = opportunities.filter((opportunity) => opportunity.stageId === stageId);
    const total = sumAmounts(
      members.filter(({ amount }) => amount !== null),
      currency,
    );
    return { stageId, count: members.length, amount: total.amount, otherCurrencyCount: total.excludedCount };
  });
}

export function sumOpenStages(
  stageTotals: StageTotal[],
  stages: Stage[],
): Pick<StageTotal, 'count' | 'amount'> {
  const openTotals = stageTotals.filter(({ stageId }) =>
    stages.some(({ id, kind }) => id === stageId && kind === 'open'),
  );
  return {
    count: openTotals.reduce((sum, { count }) => sum + count, 0),
    amount: openTotals.reduce((sum, { amount }) => sum.plus(amount), Big(0)).toFixed(),
  };
}
