/** Target progress and dashboards. The server computes both; the phone keeps the last of each. */
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Dashboard, DashboardParams, TargetProgress } from '@/services/api/targetsApi';
import type { Opportunity } from '@/services/api/types';
import type { RecordsState } from '@/stores/workspace';
import {
  createOpportunityFilter,
  resolveDashboardScope,
  type DashboardScope,
} from '@/utils/dashboardFilters';

import { useFigure, type Figure } from './useFigure';
import { useAllRecords, useCompany, useCurrentUser, useRecordsState, useScope } from './useRecords';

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

function selectMovedOpportunities({ changes, tables }: RecordsState): Opportunity[] {
  const moves = changes.filter((change) => change.entity === 'opportunities' && 'stageId' in change.payload);
  return [...new Set(moves.map((move) => move.recordId))].flatMap((id) => tables.opportunities.get(id) ?? []);
}

/** Wins that will count toward this scope's figures once the queue has sent them. */
export function useQueuedWins(params: DashboardParams, currency: string): Opportunity[] {
  const scope = useDashboardScope(params);
  const stages = useAllRecords('stages');
  const movedOpportunities = useRecordsState(useShallow(selectMovedOpportunities));
  return useMemo(
    () => movedOpportunities.filter(createOpportunityFilter(scope, stages, { figure: 'won', currency })),
    [movedOpportunities, scope, stages, currency],
  );
}
