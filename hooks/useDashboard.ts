/** Target progress and dashboards. The server computes both; the phone keeps the last of each. */
import { useMemo } from 'react';

import type { Dashboard, DashboardParams, TargetProgress } from '@/services/api/targetsApi';
import type { Opportunity } from '@/services/api/types';
import {
  createOpportunityFilter,
  resolveDashboardScope,
  type DashboardScope,
} from '@/utils/dashboardFilters';

import { useFigure, type Figure } from './useFigure';
import { useAllRecords, useCompany, useCurrentUser, useRecordsState, useScope, useTable } from './useRecords';

export const POLL_INTERVAL_MS = 30_000;

export function buildDashboardKey({
  territoryId,
  ownerId,
  periodType,
  periodStart,
}: DashboardParams): string {
  return ['dashboard', territoryId, ownerId, periodType, periodStart].join(':');
}

export function useTargetProgress(targetId: string | undefined): Figure<TargetProgress> {
  return useFigure(`progress:${targetId}`, (api) => api.getTargetProgress(targetId ?? ''), {
    isEnabled: targetId !== undefined,
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}

export function useDashboard(params: DashboardParams, isEnabled = true): Figure<Dashboard> {
  return useFigure(buildDashboardKey(params), (api) => api.getDashboard(params), {
    isEnabled,
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}

export function useDashboardScope({
  territoryId,
  ownerId,
  periodType,
  periodStart,
}: DashboardParams): DashboardScope {
  const user = useCurrentUser();
  const company = useCompany();
  const userScope = useScope();
  const territories = useAllRecords('territories');
  return useMemo(
    () =>
      resolveDashboardScope(
        { territoryId, ownerId, periodType, periodStart },
        { user, company, userScope, territories },
      ),
    [territoryId, ownerId, periodType, periodStart, user, company, userScope, territories],
  );
}

/** Wins that will count toward this scope's figures once the queue has sent them. */
export function useQueuedWins(params: DashboardParams, currency: string): Opportunity[] {
  const scope = useDashboardScope(params);
  const stages = useAllRecords('stages');
  const opportunities = useTable('opportunities');
  const changes = useRecordsState((state) => state.changes);
  return useMemo(() => {
    const moves = changes.filter(
      (change) => change.entity === 'opportunities' && 'stageId' in change.payload,
    );
    const isWon = createOpportunityFilter(scope, stages, { figure: 'won', currency });
    return [...new Set(moves.map((move) => move.recordId))]
      .flatMap((id) => opportunities.get(id) ?? [])
      .filter(isWon);
  }, [changes, scope, stages, currency, opportunities]);
}
