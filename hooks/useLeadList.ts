import { useCallback, useMemo } from 'react';

import type { Lead } from '@/services/api/types';
import { addDays, getStartOfDay, getToday } from '@/utils/dates';
import {
  compareByDueTime,
  countLeadsByStatus,
  isOpenLead,
  OPEN_LEAD_STATUSES,
  type LeadStatus,
} from '@/utils/leads';
import { searchRecords } from '@/utils/search';
import { compareByName, compareNewestFirst } from '@/utils/sorting';

import { useDebouncedValue } from './useDebouncedValue';
import { useFigure } from './useFigure';
import { useRecordList, type RecordListResult } from './useRecordList';
import { useAllRecords, useCompany, useIsTruncated } from './useRecords';

const SERVER_COUNT_DELAY_MS = 250;
const COMPARATORS = {
  dueAt: compareByDueTime,
  '-createdAt': compareNewestFirst,
  name: compareByName('leads'),
};

export type LeadSort = keyof typeof COMPARATORS;
export type StatusFilter = LeadStatus | 'open';

export interface LeadFilters {
  status: StatusFilter;
  ownerId: string | null;
  /** `today` means due today or overdue. */
  due: 'today' | null;
  source: Lead['source'] | null;
  sort: LeadSort;
}

/** Every filter but the status, as a predicate and as the server's parameters. */
function useSharedFilters({ ownerId, due, source }: LeadFilters) {
  const { timeZone } = useCompany();
  const dueBefore = due && getStartOfDay(addDays(getToday(timeZone), 1), timeZone);
  const isMatch = useCallback(
    (lead: Lead) =>
      (!ownerId || lead.ownerId === ownerId) &&
      (!source || lead.source === source) &&
      (!dueBefore || (lead.dueAt !== null && Date.parse(lead.dueAt) < Date.parse(dueBefore))),
    [ownerId, source, dueBefore],
  );
  return { isMatch, params: { ownerId, source: source && [source], dueBefore } };
}

export function useLeadList(query: string, filters: LeadFilters): RecordListResult<Lead> {
  const { status } = filters;
  const { isMatch, params } = useSharedFilters(filters);
  const filter = useCallback(
    (lead: Lead) => (status === 'open' ? isOpenLead(lead) : lead.status === status) && isMatch(lead),
    [status, isMatch],
  );
  // A closed lead is no longer due.
  const isClosedStatus = status !== 'open' && !isOpenLead({ status });
  const sort = isClosedStatus && filters.sort === 'dueAt' ? '-createdAt' : filters.sort;
  const serverParams = { ...params, sort, status: status === 'open' ? OPEN_LEAD_STATUSES : [status] };
  return useRecordList('leads', { query, filter, compare: COMPARATORS[sort], serverParams });
}

/** The number of matching leads in each status. Undefined until the server has counted a truncated cache. */
export function useLeadCounts(query: string, filters: LeadFilters): Record<StatusFilter, number> | undefined {
  const { isMatch, params } = useSharedFilters(filters);
  const isTruncated = useIsTruncated('leads');
  const leads = useAllRecords('leads');
  const cachedCounts = useMemo(
    () =>
      isTruncated ? undefined : countLeadsByStatus(searchRecords('leads', leads.filter(isMatch), query)),
    [isTruncated, leads, isMatch, query],
  );
  const serverParams = {
    ...params,
    query: useDebouncedValue(isTruncated ? query.trim() : '', SERVER_COUNT_DELAY_MS),
  };
  const { data: serverCounts } = useFigure(
    `lead-counts:${JSON.stringify(serverParams)}`,
    (api) => api.countLeads(serverParams),
    { isEnabled: isTruncated, isStored: !Object.values(serverParams).some(Boolean) },
  );
  const counts = cachedCounts ?? serverCounts;
  return (
    counts && { ...counts, open: OPEN_LEAD_STATUSES.reduce((total, status) => total + counts[status], 0) }
  );
}
