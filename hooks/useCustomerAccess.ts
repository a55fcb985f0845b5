import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Opportunity } from '@/services/api/types';
import { canReadCustomer } from '@/utils/reassignment';

import { useAllRecords, useCachedRecord } from './useRecords';

/** Whether a user can read the opportunity's customer. It asks the server when the cache lacks the customer. */
export function useCustomerAccess(
  opportunity: Opportunity,
  userId: string,
): 'readable' | 'hidden' | 'unknown' {
  const { api } = useWorkspace();
  const user = useCachedRecord('users', userId);
  const customer = useCachedRecord('customers', opportunity.customerId);
  const territories = useAllRecords('territories');
  const { data: preview } = useQuery({
    queryKey: ['customerAccess', opportunity.id, userId],
    queryFn: () =>
      api.previewReassignment({ entity: 'opportunities', recordIds: [opportunity.id], ownerId: userId }),
    enabled: !customer && userId !== opportunity.ownerId,
  });
  if (user && customer) return canReadCustomer(user, customer, territories) ? 'readable' : 'hidden';
  if (!preview?.changedCount) return 'unknown';
  return preview.hiddenCustomerCount > 0 ? 'hidden' : 'readable';
}
