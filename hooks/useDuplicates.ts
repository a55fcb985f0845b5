/** Duplicate warnings for forms: from the cache at once, and from the server where the cache is truncated. */
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { CrmApi } from '@/services/api/CrmApi';
import type { Customer, Lead, RecordOf } from '@/services/api/types';
import { createLeadIndex, findMatchingCustomers, type LeadDetails, type LeadIndex } from '@/utils/duplicates';
import { isEmailAddress } from '@/utils/validation';

import { useIsOnline } from './useApp';
import { useDebouncedValue } from './useDebouncedValue';
import { useHeldRecords } from './useHeldRecords';
import { useAllRecords, useCompany, useIsTruncated } from './useRecords';

const SERVER_CHECK_DELAY_MS = 400;

/** Adds the server's matches to the visible tables, where the cache check finds them. */
function useServerMatches<E extends 'customers' | 'leads', Params extends Record<string, string>>(
  entity: E,
  params: Params,
  fetchMatches: (api: CrmApi, params: Params) => Promise<RecordOf<E>[]>,
): void {
  const { api } = useWorkspace();
  const isTruncated = useIsTruncated(entity);
  const debouncedJson = useDebouncedValue(JSON.stringify(params), SERVER_CHECK_DELAY_MS);
  const debouncedParams = JSON.parse(debouncedJson) as Params;
  const { data } = useQuery({
    queryKey: ['duplicates', entity, debouncedJson],
    queryFn: () => fetchMatches(api, debouncedParams),
    enabled: useIsOnline() && isTruncated && Object.values(debouncedParams).some(Boolean),
    placeholderData: (previousMatches) => previousMatches,
  });
  useHeldRecords(entity, data);
}

/** The readable customers with this name or phone. `excludedId` is the customer being edited. */
export function useCustomerDuplicates(details: {
  name: string;
  phone: string;
  excludedId?: string;
}): Customer[] {
  const { name, phone, excludedId } = details;
  const customers = useAllRecords('customers');
  const { phoneRegion } = useCompany();
  useServerMatches('customers', { name, phone }, (api, params) => api.listDuplicateCustomers(params));
  return useMemo(
    () =>
      findMatchingCustomers(customers, { names: [name], phone }, phoneRegion).filter(
        ({ id }) => id !== excludedId,
      ),
    [customers, name, phone, phoneRegion, excludedId],
  );
}

export function useLeadIndex(): LeadIndex<Lead> {
  const leads = useAllRecords('leads');
  const { phoneRegion } = useCompany();
  return useMemo(() => createLeadIndex(leads, phoneRegion), [leads, phoneRegion]);
}

/** The readable leads that may be the same person. `excludedId` is the lead being edited. */
export function useLeadDuplicates(details: LeadDetails, excludedId?: string): Lead[] {
  const email = isEmailAddress(details.email.trim()) ? details.email : '';
  useServerMatches('leads', { ...details, email }, (api, params) => api.listDuplicateLeads(params));
  return useLeadIndex()
    .findMatches(details)
    .filter(({ id }) => id !== excludedId);
}
