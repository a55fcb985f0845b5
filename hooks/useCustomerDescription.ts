import type { Customer } from '@/services/api/types';
import { joinParts } from '@/utils/text';

import { useTable } from './useRecords';

/** Returns a formatter of the details that distinguish customers with the same name. */
export function useCustomerDescription(): (customer: Customer) => string {
  const users = useTable('users');
  return ({ ownerId, phone, address }) => joinParts(users.get(ownerId)?.displayName, phone || address);
}
