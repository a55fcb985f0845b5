/** The opportunities and totals of the Pipeline tab: from the cache, or from the server where it falls short. */
import { useCallback, useMemo } from 'react';

import type { Opportunity } from '@/services/api/types';
import type { RecordsState } from '@/stores/workspace';
import { getToday } from '@/utils/dates';
import {
  computeStageTotals,
  createOpportunityMatcher,
  type OpportunityParams,
  type StageTotal,
} from '@/utils/opportunityFilters';
import {
  buildOpportunityParams,
  OPPORTUNITY_ORDERS,
  type PipelineFilters,
  type SortName,
} from '@/utils/pipelineFilters';
import { searchRecords } from '@/utils/search';

import { useDebouncedValue } from './useDebouncedValue';
import { useFigure, type Figure } from './useFigure';
import { useRecordList, type RecordListResult } from './useRecordList';
import { useAllRecords, useCompany, useCurrentUser, useRecordsState } from './useRecords';
import { useStages } from './useStages';

const SERVER_SEARCH_DELAY_MS = 250;

export interface PipelineQuery {
  searchText: string;
  sortName: SortName;
  params: OpportunityParams;
  matches(opportunity: Opportunity, isServerMatch: boolean): boolean;
  isCacheIncomplete: boolean;
}

function mayLackMatches(
  params: OpportunityParams,
  { truncatedEntities, truncatedOwnEntities, user }: RecordsState,
): boolean {
  if (params.territoryId && truncatedEntities.includes('customers')) return true;
  const isOwnPipeline = params.ownerId?.[0] === user.id;
  return (isOwnPipeline ? truncatedOwnEntities : truncatedEntities).includes('opportunities');
}

export function usePipelineQuery(
  searchText: string,
  filters: PipelineFilters,
  sortName: SortName,
): PipelineQuery {
  const { ownerId, territoryId, closePeriod, stale } = filters;
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const stages = useStages();
  const territories = useAllRecords('territories');
  const customers = useRecordsState((state) => (territoryId ? state.tables.customers : null));
  const today = getToday(timeZone);

  const params = useMemo(
    () => buildOpportunityParams({ ownerId, territoryId, closePeriod, stale }, user, territories, today),
    [ownerId, territoryId, closePeriod, stale, user, territories, today],
  );
  const matches = useMemo<PipelineQuery['matches']>(() => {
    const matchesOwnFields = createOpportunityMatcher(params, stages, timeZone);
    return (opportunity, isServerMatch) => {
      if (!matchesOwnFields(opportunity)) return false;
      if (!params.territoryId) return true;
      const customer = customers?.get(opportunity.customerId);
      return customer ? params.territoryId.includes(customer.territoryId ?? '') : isServerMatch;
    };
  }, [params, stages, timeZone, customers]);
  const isCacheIncomplete = useRecordsState((state) => mayLackMatches(params, state));

  return useMemo(
    () => ({ searchText, sortName, params, matches, isCacheIncomplete }),
    [searchText, sortName, params, matches, isCacheIncomplete],
  );
}

/** One stage's opportunities, or all open ones when `stageId` is null. */
export function usePipelineList(
  { searchText, sortName, params, matches, isCacheIncomplete }: PipelineQuery,
  stageId: string | null,
  isServerEnabled = true,
): RecordListResult<Opportunity> {
  const { sort, compare } = OPPORTUNITY_ORDERS[sortName];
  const filter = useCallback(
    (opportunity: Opportunity, isServerMatch: boolean) =>
      (stageId ? opportunity.stageId === stageId : !opportunity.closedAt) &&
      matches(opportunity, isServerMatch),
    [stageId, matches],
  );
  const serverParams = { ...params, sort, ...(stageId ? { stageId: [stageId] } : { isOpen: true }) };
  return useRecordList('opportunities', {
    query: searchText,
    filter,
    compare,
    serverParams,
    isCacheIncomplete,
    isServerEnabled,
  });
}

export interface PipelineTotals {
  /** Undefined while only the server knows them and has not answered. */
  stageTotals: StageTotal[] | undefined;
  /** Set when the totals come from the server. */
  figure: Figure<unknown> | null;
}

export function usePipelineTotals({
  searchText,
  params,
  matches,
  isCacheIncomplete,
}: PipelineQuery): PipelineTotals {
  const { currency } = useCompany();
  const stages = useStages();
  const opportunities = useAllRecords('opportunities');
  const query = useDebouncedValue(isCacheIncomplete ? searchText.trim() : '', SERVER_SEARCH_DELAY_MS);
  const figure = useFigure(
    `stage-totals:${JSON.stringify([params, query])}`,
    (api) => api.getStageTotals({ ...params, query }),
    { isEnabled: isCacheIncomplete, isStored: query === '' },
  );
  const cachedTotals = useMemo(() => {
    if (isCacheIncomplete) return undefined;
    const filtered = opportunities.filter((opportunity) => matches(opportunity, false));
    return computeStageTotals(searchRecords('opportunities', filtered, searchText), stages, currency);
  }, [isCacheIncomplete, opportunities, matches, searchText, stages, currency]);
  return isCacheIncomplete
    ? { stageTotals: figure.data?.stages, figure }
    : { stageTotals: cachedTotals, figure: null };
}
