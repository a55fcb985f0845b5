import { useRecordsState } from './useRecords';

/** False when the cache is complete and lacks the customer, which means that it is out of the user's reach. */
export function useMayReadCustomer(customerId: string): boolean {
  return useRecordsState(
    (state) => state.tables.customers.has(customerId) || state.truncatedEntities.includes('customers'),
  );
}
