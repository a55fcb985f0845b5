/** The Pipeline tab's filters, which are also its route params. */
import type { Opportunity, Territory, User } from '@/services/api/types';

import { addDays } from './dates';
import type { OpportunityParams } from './opportunityFilters';
import { findPeriod, getPeriodEnd } from './periods';
import { getSubtreeIds, hasManagerRights } from './scope';
import { compareBy, type Comparator } from './sorting';

export const CLOSE_PERIODS = ['month', 'quarter', 'overdue'] as const;
export const SORT_NAMES = ['recent', 'closeDate', 'amount'] as const;

export type SortName = (typeof SORT_NAMES)[number];

export interface PipelineFilters {
  ownerId: string | null;
  /** The customer's territory, with its descendants. */
  territoryId: string | null;
  closePeriod: (typeof CLOSE_PERIODS)[number] | null;
  stale: 'true' | null;
}

export const NO_PIPELINE_FILTERS: PipelineFilters = {
  ownerId: null,
  territoryId: null,
  closePeriod: null,
  stale: null,
};

/** Each order in the server's terms and in the phone's. */
export const OPPORTUNITY_ORDERS: Record<SortName, { sort: string; compare: Comparator<Opportunity> }> = {
  recent: {
    sort: '-stageEnteredAt',
    compare: compareBy(({ stageEnteredAt }) => stageEnteredAt, 'descending'),
  },
  closeDate: {
    sort: 'expectedClose',
    compare: compareBy(({ expectedClose }) => expectedClose ?? '9999-12-31'),
  },
  amount: { sort: '-amount', compare: compareBy(({ amount }) => Number(amount), 'descending') },
};

function buildClosePeriodParams(
  closePeriod: PipelineFilters['closePeriod'],
  today: string,
): OpportunityParams {
  if (closePeriod === 'overdue') return { isOpen: true, expectedCloseTo: addDays(today, -1) };
  if (closePeriod !== 'month' && closePeriod !== 'quarter') return {};
  const period = findPeriod(closePeriod, today);
  return { closeDateFrom: period.periodStart, closeDateTo: addDays(getPeriodEnd(period), -1) };
}

/** A rep's pipeline holds only their own opportunities. */
export function buildOpportunityParams(
  filters: PipelineFilters,
  user: User,
  territories: Territory[],
  today: string,
): OpportunityParams {
  const ownerId = hasManagerRights(user) ? filters.ownerId : user.id;
  return {
    ownerId: ownerId ? [ownerId] : undefined,
    territoryId: filters.territoryId ? [...getSubtreeIds(territories, [filters.territoryId])] : undefined,
    isStale: filters.stale === 'true' || undefined,
    ...buildClosePeriodParams(filters.closePeriod, today),
  };
}
