import Big from 'big.js';

import type {
  Dashboard,
  DashboardOpportunityParams,
  DashboardParams,
  Figures,
} from '@/services/api/targetsApi';
import type { Opportunity, Schemas, Target } from '@/services/api/types';
import {
  createAtRiskFilter,
  createOpportunityFilter,
  createUncommentedVisitFilter,
  getLostReasonKey,
  resolveDashboardScope,
  type DashboardScope,
} from '@/utils/dashboardFilters';
import { getToday } from '@/utils/dates';
import { getMinorUnitDigits, sumAmounts } from '@/utils/money';
import { countPeriodDays, isSamePeriod } from '@/utils/periods';
import { getSubtreeIds } from '@/utils/scope';
import { compareBy } from '@/utils/sorting';
import { findTarget } from '@/utils/targets';

import { createForbiddenError, type FakeRequest } from './FakeRequest';
import { listReadable } from './visibility';

const TOP_LOST_REASON_COUNT = 3;

type Figure = DashboardOpportunityParams['figure'];

function buildScope({ draft, user, company, scope }: FakeRequest, params: DashboardParams): DashboardScope {
  return resolveDashboardScope(params, {
    user,
    company,
    userScope: scope,
    territories: draft.list('territories'),
  });
}

export function getPermittedScope(request: FakeRequest, params: DashboardParams): DashboardScope {
  const { teamIds, territoryIds } = request.scope;
  if (
    (params.ownerId && !teamIds.has(params.ownerId)) ||
    (params.territoryId && !territoryIds.has(params.territoryId))
  ) {
    throw createForbiddenError("ownerId or territoryId is outside the caller's scope");
  }
  return buildScope(request, params);
}

function selectFigure(
  { draft }: FakeRequest,
  scope: DashboardScope,
  figure: Figure,
  currency?: string,
): Opportunity[] {
  return draft
    .list('opportunities')
    .filter(createOpportunityFilter(scope, draft.list('stages'), { figure, currency }));
}

function computePercent(part: Big.BigSource, whole: Big.BigSource): number | null {
  return Big(whole).eq(0) ? null : Big(part).times(100).div(whole).round(1).toNumber();
}

function computeFigures(
  request: FakeRequest,
  scope: DashboardScope,
  amount: string,
  currency: string,
): Figures {
  const select = (figure: Figure) => selectFigure(request, scope, figure, currency);
  const formatAmount = (value: Big.BigSource) => Big(value).round(getMinorUnitDigits(currency)).toFixed(2);
  const actual = sumAmounts(select('won'), currency).amount;
  const forecast = select('forecast').reduce(
    (total, opportunity) =>
      total.plus(
        Big(opportunity.amount ?? 0)
          .times(opportunity.probability)
          .div(100),
      ),
    Big(actual),
  );
  const { elapsedDays, dayCount } = countPeriodDays(scope.period, getToday(scope.company.timeZone));
  return {
    ...scope.period,
    currency,
    amount: formatAmount(amount),
    actual: formatAmount(actual),
    percent: computePercent(actual, amount),
    pace: formatAmount(Big(amount).times(elapsedDays).div(dayCount)),
    daysLeft: dayCount - elapsedDays,
    forecast: formatAmount(forecast),
    wonCount: select('won').length,
    overdueCount: select('overdue').length,
    overdueAmount: formatAmount(sumAmounts(select('overdue'), currency).amount),
    excludedCount: select('excluded').length,
  };
}

export function computeTargetFigures(request: FakeRequest, target: Target): Schemas['TargetFigures'] {
  const { id: targetId, territoryId, ownerUserId, periodType, periodStart, amount, currency } = target;
  const scope = buildScope(request, { territoryId, ownerId: ownerUserId, periodType, periodStart });
  return { ...computeFigures(request, scope, amount, currency), targetId, territoryId, ownerUserId };
}

function computeTotals(request: FakeRequest, scope: DashboardScope, targets: Target[]): Figures {
  const territories = request.draft.list('territories');
  const isCovered = (target: Target) =>
    targets.some(
      (other) =>
        other !== target &&
        !other.ownerUserId &&
        getSubtreeIds(territories, [other.territoryId]).has(target.territoryId),
    );
  const topmostTargets = targets.filter((target) => !isCovered(target));
  const currencies = new Set(topmostTargets.map(({ currency }) => currency));
  const [currency] = currencies.size === 1 ? currencies : [request.company.currency];
  return computeFigures(request, scope, sumAmounts(topmostTargets, currency).amount, currency);
}

function computeReps(request: FakeRequest, scope: DashboardScope, targets: Target[]): Dashboard['reps'] {
  const users = request.draft.list('users').filter(({ id }) => scope.teamIds.has(id));
  return users
    .sort(compareBy((user) => user.displayName))
    .flatMap(({ id: userId, role, active }) => {
      const target = findTarget(targets, userId, scope.period);
      const repScope = { ...scope, teamIds: new Set([userId]) };
      const figures = computeFigures(
        request,
        repScope,
        target?.amount ?? '0',
        (target ?? request.company).currency,
      );
      const { currency, amount, actual, percent, wonCount } = figures;
      return (active && role === 'rep') || target || wonCount > 0
        ? [{ userId, currency, amount, actual, percent }]
        : [];
    })
    .sort(
      (first, second) =>
        (second.percent ?? -1) - (first.percent ?? -1) || Big(second.actual).cmp(first.actual),
    );
}

function computePipeline(request: FakeRequest, scope: DashboardScope): Dashboard['pipeline'] {
  const stages = request.draft.list('stages').filter(({ kind }) => kind === 'open');
  return stages.sort(compareBy((stage) => stage.order)).map(({ id: stageId }) => {
    const select = (figure: Figure) =>
      selectFigure(request, scope, figure).filter((row) => row.stageId === stageId);
    const { amount, excludedCount } = sumAmounts(select('open'), request.company.currency);
    const counts = {
      opportunityCount: select('open').length,
      staleCount: select('stale').length,
      excludedCount,
    };
    return { stageId, amount: Big(amount).toFixed(2), ...counts };
  });
}

function computeWinRate(request: FakeRequest, scope: DashboardScope): Dashboard['winRate'] {
  const wonCount = selectFigure(request, scope, 'allWon').length;
  const reasons = selectFigure(request, scope, 'lost')
    .map(({ lostReason }) => lostReason ?? '')
    .sort();
  const topLostReasons = [...new Set(reasons.map(getLostReasonKey))]
    .map((key) => reasons.filter((reason) => getLostReasonKey(reason) === key))
    .map((matches) => ({ reason: matches[0], opportunityCount: matches.length }))
    .sort((first, second) => second.opportunityCount - first.opportunityCount)
    .slice(0, TOP_LOST_REASON_COUNT);
  const percent = computePercent(wonCount, wonCount + reasons.length);
  return { wonCount, lostCount: reasons.length, percent, topLostReasons };
}

export function selectUncommentedVisits(request: FakeRequest, scope: DashboardScope) {
  const { draft, user } = request;
  const isUncommented = createUncommentedVisitFilter(
    scope,
    user.id,
    draft.list('users'),
    draft.list('comments'),
  );
  return listReadable(request, 'activities').filter(isUncommented);
}

export function computeDashboard(request: FakeRequest, params: DashboardParams): Dashboard {
  const scope = getPermittedScope(request, params);
  if (scope.territoryIds.size > 0 && request.user.role === 'rep') {
    throw createForbiddenError("only a manager or an admin may read a territory's dashboard");
  }
  const targets = listReadable(request, 'targets').filter(
    (target) =>
      isSamePeriod(target, scope.period) &&
      (target.ownerUserId
        ? scope.teamIds.has(target.ownerUserId)
        : scope.territoryIds.has(target.territoryId)),
  );
  return {
    totals: computeTotals(request, scope, targets),
    reps: computeReps(request, scope, targets),
    pipeline: computePipeline(request, scope),
    winRate: computeWinRate(request, scope),
    coaching: {
      uncommentedVisitCount: selectUncommentedVisits(request, scope).length,
      staleOpportunityCount: selectFigure(request, scope, 'stale').length,
      atRiskCustomerCount: request.draft.list('customers').filter(createAtRiskFilter(scope)).length,
    },
  };
}
