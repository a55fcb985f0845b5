import type { RecordOf } from '@/services/api/types';

import { useRecordList, type RecordListResult } from './useRecordList';

export const SEARCHED_ENTITIES = ['customers', 'leads', 'contacts', 'opportunities', 'products'] as const;

export type SearchedEntity = (typeof SEARCHED_ENTITIES)[number];

/** Instant from the cache, and completed from the server where the cache is truncated. */
export function useGlobalSearch(query: string): { [E in SearchedEntity]: RecordListResult<RecordOf<E>> } {
  const options = { query, isServerEnabled: query.trim() !== '' };
  return {
    customers: useRecordList('customers', options),
    leads: useRecordList('leads', options),
    contacts: useRecordList('contacts', options),
    opportunities: useRecordList('opportunities', options),
    products: useRecordList('products', options),
  };
}
