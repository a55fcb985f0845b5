import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Lead, Schemas, User } from '@/services/api/types';
import {
  allowDuplicateCustomer,
  buildConvertRequest,
  linkExistingCustomer,
} from '@/services/sync/conversions';
import type { PendingChange } from '@/services/sync/pendingChange';
import { findMatchingCustomers, hasSameContact } from '@/utils/duplicates';
import { findTerritoryIds } from '@/utils/scope';

import { useIsOnline, useServices } from './useApp';
import { useHeldRecords } from './useHeldRecords';
import { useTerritoryOptions, type Option } from './useOptions';
import { useAllRecords, useCachedRecord, useCompany, useCurrentUser } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

/** The customers that a conversion would duplicate: from the cache at once, and from the server when online. */
export function useConversionMatches(lead: Lead, customerName: string): Schemas['CustomerMatches'] {
  const { api } = useWorkspace();
  const { phoneRegion } = useCompany();
  const { data: serverMatches } = useQuery({
    queryKey: ['matchingCustomers', lead.id],
    queryFn: () => api.findMatchingCustomers(lead.id),
    enabled: useIsOnline(),
  });
  useHeldRecords('customers', serverMatches?.matchingCustomers);
  const customers = useAllRecords('customers');
  const matchingCustomers = useMemo(() => {
    const details = { names: [lead.name, lead.company, customerName], phone: lead.phone };
    return findMatchingCustomers(customers, details, phoneRegion);
  }, [customers, lead, customerName, phoneRegion]);
  return { matchingCustomers, hasHiddenMatch: serverMatches?.hasHiddenMatch ?? false };
}

/** Who will own what a conversion creates, and which of their territories the user can choose. */
export function useConversionOwner(lead: Lead): { owner: User; territoryOptions: Option[] } {
  const user = useCurrentUser();
  const leadOwner = useCachedRecord('users', lead.ownerId);
  const owner = leadOwner?.active ? leadOwner : user;
  const territoryIds = findTerritoryIds(useAllRecords('territories'), owner.id);
  return {
    owner,
    territoryOptions: useTerritoryOptions().filter(({ value }) => territoryIds.includes(value)),
  };
}

export interface Conversion {
  /** Null creates `customer`. */
  linkCustomerId: string | null;
  customer: Schemas['ConversionCustomer'] | null;
  opportunity: Schemas['ConversionOpportunity'] | null;
  allowDuplicate: boolean;
}

/** Queues a conversion, and resolves with the customer's id. */
export function useConvertLead(lead: Lead): (conversion: Conversion) => Promise<string> {
  const { createId } = useServices();
  const { enqueueChanges } = useRecordWriter();
  const { phoneRegion } = useCompany();
  const contacts = useAllRecords('contacts');

  return async ({ linkCustomerId, customer, opportunity, allowDuplicate }) => {
    const customerId = linkCustomerId ?? createId();
    const payload = {
      ...(linkCustomerId
        ? { linkCustomerId }
        : { customer: { ...customer, id: customerId }, allowDuplicate }),
      ...(!hasSameContact(contacts, customerId, lead, phoneRegion) && { contactId: createId() }),
      ...(opportunity && { opportunity: { ...opportunity, id: createId() } }),
    };
    await enqueueChanges([buildConvertRequest(lead, payload)]);
    return customerId;
  };
}

/** Resends a conversion that met a duplicate: linked to `customerId`, or with a new customer when it is null. */
export function useResolveDuplicate(conversion: PendingChange): (customerId: string | null) => Promise<void> {
  const { queue, sync } = useWorkspace();
  return async (customerId) => {
    await queue.reviseChanges((changes) =>
      customerId
        ? linkExistingCustomer(changes, conversion.id, customerId)
        : allowDuplicateCustomer(changes, conversion.id),
    );
    void sync.syncNow();
  };
}
