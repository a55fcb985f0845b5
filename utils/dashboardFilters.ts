/** The records behind each dashboard figure, as the server selects them. */
import type { DashboardOpportunityParams, DashboardParams } from '@/services/api/targetsApi';
import type {
  Activity,
  Comment,
  Company,
  Customer,
  Opportunity,
  Stage,
  Territory,
  User,
} from '@/services/api/types';

import { getStartOfDay, getToday } from './dates';
import { createOpportunityMatcher } from './opportunityFilters';
import { findPeriod, getPeriodEnd, type Period } from './periods';
import { getSubtreeIds, hasManagerRights, type Scope } from './scope';
import { getSubtreeUserIds } from './targets';

export const RECENT_VISIT_DAYS = 14;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Whose records a dashboard counts, and in which period. */
export interface DashboardScope extends Scope {
  period: Period;
  company: Company;
}

interface ScopeInput {
  user: User;
  company: Company;
  userScope: Scope;
  territories: Territory[];
}

export function resolveDashboardScope(params: DashboardParams, input: ScopeInput): DashboardScope {
  const { user, company, userScope, territories } = input;
  const period = findPeriod(params.periodType ?? 'quarter', params.periodStart ?? getToday(company.timeZone));
  if (params.territoryId && !params.ownerId) {
    const territoryIds = getSubtreeIds(territories, [params.territoryId]);
    return { period, company, territoryIds, teamIds: getSubtreeUserIds(territories, params.territoryId) };
  }
  if (!params.ownerId && hasManagerRights(user)) return { period, company, ...userScope };
  return { period, company, territoryIds: new Set(), teamIds: new Set([params.ownerId ?? user.id]) };
}

export function getLostReasonKey(lostReason: string | null): string {
  return (lostReason ?? '').trim().toLowerCase();
}

export function createOpportunityFilter(
  { period, company, teamIds }: DashboardScope,
  stages: Stage[],
  params: Pick<DashboardOpportunityParams, 'figure' | 'currency' | 'stageId' | 'lostReason'>,
): (opportunity: Opportunity) => boolean {
  const stagesById = new Map(stages.map((stage) => [stage.id, stage]));
  const [firstDay, endDay, today] = [period.periodStart, getPeriodEnd(period), getToday(company.timeZone)];
  const [startMs, endMs] = [firstDay, endDay].map((day) => Date.parse(getStartOfDay(day, company.timeZone)));

  const isClosedAs = (kind: Stage['kind'], { stageId, closedAt }: Opportunity) =>
    stagesById.get(stageId)?.kind === kind &&
    Date.parse(closedAt ?? '') >= startMs &&
    Date.parse(closedAt ?? '') < endMs;
  const isDue = ({ closedAt, expectedClose }: Opportunity) =>
    closedAt === null && expectedClose !== null && expectedClose >= firstDay && expectedClose < endDay;
  const isOverdue = ({ expectedClose }: Opportunity) => expectedClose !== null && expectedClose < today;
  const hasCurrency = ({ currency }: Opportunity) => currency === (params.currency ?? company.currency);
  const isStale = createOpportunityMatcher({ isStale: true }, stages, company.timeZone);

  const filtersByFigure: Record<typeof params.figure, (opportunity: Opportunity) => boolean> = {
    won: (opportunity) => isClosedAs('won', opportunity) && hasCurrency(opportunity),
    allWon: (opportunity) => isClosedAs('won', opportunity),
    lost: (opportunity) => isClosedAs('lost', opportunity),
    forecast: (opportunity) => isDue(opportunity) && !isOverdue(opportunity) && hasCurrency(opportunity),
    overdue: (opportunity) => isDue(opportunity) && isOverdue(opportunity) && hasCurrency(opportunity),
    excluded: (opportunity) =>
      (isClosedAs('won', opportunity) || isDue(opportunity)) && !hasCurrency(opportunity),
    open: (opportunity) => opportunity.closedAt === null,
    stale: isStale,
  };
  return (opportunity) =>
    teamIds.has(opportunity.ownerId) &&
    (!params.stageId || opportunity.stageId === params.stageId) &&
    (!params.lostReason ||
      getLostReasonKey(opportunity.lostReason) === getLostReasonKey(params.lostReason)) &&
    filtersByFigure[params.figure](opportunity);
}

/** Matches recent visits, other than the viewer's own, that no manager or admin has commented on. */
export function createUncommentedVisitFilter(
  { teamIds }: DashboardScope,
  viewerId: string,
  users: User[],
  comments: Comment[],
): (activity: Activity) => boolean {
  const managerIds = new Set(users.filter(hasManagerRights).map(({ id }) => id));
  const commentedIds = new Set(
    comments.filter(({ authorId }) => managerIds.has(authorId)).map(({ activityId }) => activityId),
  );
  return ({ id, type, ownerId, completedAt }) =>
    type === 'visit' &&
    Date.now() - Date.parse(completedAt ?? '') <= RECENT_VISIT_DAYS * DAY_MS &&
    ownerId !== viewerId &&
    teamIds.has(ownerId) &&
    !commentedIds.has(id);
}

export function createAtRiskFilter({
  teamIds,
  territoryIds,
}: DashboardScope): (customer: Customer) => boolean {
  return ({ lifecycle, ownerId, territoryId }) =>
    lifecycle === 'at_risk' && (teamIds.has(ownerId) || territoryIds.has(territoryId ?? ''));
}
