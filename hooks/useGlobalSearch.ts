import { useMemo } from 'react';

import type { RecordOf } from '@/services/api/types';
import { sortByRelevance } from '@/utils/search';

import { useRecordList, type RecordListResult } from './useRecordList';

export const SEARCHED_ENTITIES = ['customers', 'leads', 'contacts', 'opportunities', 'products'] as const;

export type SearchedEntity = (typeof SEARCHED_ENTITIES)[number];

function useSearchResults<E extends SearchedEntity>(entity: E, query: string): RecordListResult<RecordOf<E>> {
  const hasQuery = query.trim() !== '';
  const list = useRecordList(entity, { query, isServerEnabled: hasQuery });
  const records = useMemo(
    () => (hasQuery ? sortByRelevance(entity, list.records, query) : []),
    [entity, hasQuery, list.records, query],
  );
  return { ...list, records };
}

/** Instant from the cache, and completed from the server where the cache is truncated. */
export function useGlobalSearch(query: string): { [E in SearchedEntity]: RecordListResult<RecordOf<E>> } {
  return {
    customers: useSearchResults('customers', query),
    leads: useSearchResults('leads', query),
    contacts: useSearchResults('contacts', query),
    opportunities: useSearchResults('opportunities', query),
    products: useSearchResults('products', query),
  };
}
