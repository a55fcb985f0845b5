import { router, useLocalSearchParams } from 'expo-router';

import type { DashboardOpportunityParams, DashboardParams } from '@/services/api/targetsApi';
import { parsePeriod, type Period } from '@/utils/periods';

/** A dashboard's scope and period. */
export type DashboardView = Period & { territoryId?: string; ownerId?: string };

export type FigureParams = Pick<DashboardOpportunityParams, 'figure' | 'currency' | 'stageId' | 'lostReason'>;

function openRoute(pathname: string, params: object): void {
  router.push({ pathname, params: Object.fromEntries(Object.entries(params).filter(([, value]) => value)) });
}

export function openFigureList(view: DashboardView, params: FigureParams): void {
  openRoute('/dashboard/opportunities', { ...view, ...params });
}

export function openDashboardList(name: 'team' | 'visits' | 'customers', view: DashboardView): void {
  openRoute(`/dashboard/${name}`, view);
}

export function openPerson(userId: string, { periodType, periodStart }: Period): void {
  openRoute(`/dashboard/people/${userId}`, { periodType, periodStart });
}

export function openTargets(territoryId: string | undefined, { periodType, periodStart }: Period): void {
  openRoute('/targets', { territoryId, periodType, periodStart });
}

/** The scope and period in the route's params. */
export function useDashboardParams(): DashboardParams {
  const { territoryId, ownerId, periodType, periodStart } = useLocalSearchParams<Record<string, string>>();
  return { territoryId, ownerId, ...parsePeriod(periodType, periodStart) };
}
