/** The list behind each dashboard figure: from the cache, completed by the server where that is truncated. */
import { useMemo } from 'react';

import type { DashboardOpportunityParams, DashboardParams } from '@/services/api/targetsApi';
import type { Activity, Customer, Opportunity } from '@/services/api/types';
import {
  createAtRiskFilter,
  createOpportunityFilter,
  createUncommentedVisitFilter,
} from '@/utils/dashboardFilters';

import { buildDashboardKey, useDashboardScope } from './useDashboard';
import { useRecordList, type RecordListResult } from './useRecordList';
import { useAllRecords, useCurrentUser } from './useRecords';

export function useFigureOpportunities(params: DashboardOpportunityParams): RecordListResult<Opportunity> {
  const { figure, currency, stageId, lostReason } = params;
  const scope = useDashboardScope(params);
  const stages = useAllRecords('stages');
  const filter = useMemo(
    () => createOpportunityFilter(scope, stages, { figure, currency, stageId, lostReason }),
    [scope, stages, figure, currency, stageId, lostReason],
  );
  return useRecordList('opportunities', {
    filter,
    source: {
      key: JSON.stringify(params),
      fetchPage: (api, page) => api.listDashboardOpportunities({ ...params, ...page }),
    },
  });
}

export function useUncommentedVisits(params: DashboardParams): RecordListResult<Activity> {
  const scope = useDashboardScope(params);
  const viewerId = useCurrentUser().id;
  const users = useAllRecords('users');
  const comments = useAllRecords('comments');
  const filter = useMemo(
    () => createUncommentedVisitFilter(scope, viewerId, users, comments),
    [scope, viewerId, users, comments],
  );
  return useRecordList('activities', {
    filter,
    source: {
      key: buildDashboardKey(params),
      fetchPage: (api, page) => api.listUncommentedVisits({ ...params, ...page }),
    },
  });
}

export function useAtRiskCustomers(params: DashboardParams): RecordListResult<Customer> {
  const scope = useDashboardScope(params);
  const filter = useMemo(() => createAtRiskFilter(scope), [scope]);
  return useRecordList('customers', {
    filter,
    source: {
      key: buildDashboardKey(params),
      fetchPage: (api, page) => api.listAtRiskCustomers({ ...params, ...page }),
    },
  });
}
