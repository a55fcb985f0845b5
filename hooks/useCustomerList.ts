import { useCallback, useMemo } from 'react';

import type { Customer } from '@/services/api/types';
import { getSubtreeIds } from '@/utils/scope';
import { compareByName } from '@/utils/sorting';

import { useRecordList, type RecordListResult } from './useRecordList';
import { useAllRecords } from './useRecords';

/** The territory filter's value for customers that have none. */
export const NO_TERRITORY = 'none';

export interface CustomerFilters {
  lifecycle: Customer['lifecycle'] | null;
  ownerId: string | null;
  /** Includes the territory's descendants. */
  territoryId: string | null;
}

const compareCustomers = compareByName('customers');

export function useCustomerList(
  query: string,
  { lifecycle, ownerId, territoryId }: CustomerFilters,
): RecordListResult<Customer> {
  const territories = useAllRecords('territories');
  const territoryIds = useMemo(
    () => (territoryId ? getSubtreeIds(territories, [territoryId]) : null),
    [territories, territoryId],
  );
  const filter = useCallback(
    (customer: Customer) =>
      (!lifecycle || customer.lifecycle === lifecycle) &&
      (!ownerId || customer.ownerId === ownerId) &&
      (!territoryIds || territoryIds.has(customer.territoryId ?? NO_TERRITORY)),
    [lifecycle, ownerId, territoryIds],
  );
  const territoryParams =
    territoryId === NO_TERRITORY
      ? { hasTerritory: false }
      : { territoryId: territoryIds && [...territoryIds] };
  const serverParams = { sort: 'name', lifecycle: lifecycle && [lifecycle], ownerId, ...territoryParams };
  return useRecordList('customers', { query, filter, compare: compareCustomers, serverParams });
}
