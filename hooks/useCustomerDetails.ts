import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { isRefusal } from '@/services/api/ApiError';
import type { CustomerSummary } from '@/services/api/customersApi';
import type { Contact, Customer, Opportunity } from '@/services/api/types';
import { computeCustomerSummary } from '@/utils/customerSummary';
import { compareByName } from '@/utils/sorting';

import { useFigure, type Figure } from './useFigure';
import { useHeldRecords } from './useHeldRecords';
import { useRecordList, type RecordListResult } from './useRecordList';
import { useAllRecords, useCompany, useIsTruncated, useTable } from './useRecords';

const compareContacts = compareByName('contacts');

function useCustomerFilter(customerId: string): (record: { customerId: string }) => boolean {
  return useCallback((record) => record.customerId === customerId, [customerId]);
}

/** Fetch the related records that a truncated cache may lack, so that their tabs open without waiting. */
export function usePrefetchedCustomerRecords(customerId: string): void {
  const { api } = useWorkspace();
  const areContactsTruncated = useIsTruncated('contacts');
  const areOpportunitiesTruncated = useIsTruncated('opportunities');
  const { data, error } = useQuery({
    queryKey: ['customerOverview', customerId],
    queryFn: () => api.getCustomerOverview(customerId),
    enabled: areContactsTruncated || areOpportunitiesTruncated,
  });
  const overview = isRefusal(error) ? undefined : data;
  useHeldRecords('contacts', overview?.contacts.items);
  useHeldRecords('opportunities', overview?.opportunities.items);
}

export function useCustomerContacts(customerId: string): RecordListResult<Contact> {
  const filter = useCustomerFilter(customerId);
  return useRecordList('contacts', {
    filter,
    compare: compareContacts,
    serverParams: { customerId, sort: 'name' },
  });
}

export function useCustomerOpportunities(customerId: string): RecordListResult<Opportunity> {
  return useRecordList('opportunities', {
    filter: useCustomerFilter(customerId),
    serverParams: { customerId },
  });
}

/** From the cache when it holds every opportunity. Otherwise `figure` is the server's, with its age. */
export function useCustomerSummary(customer: Customer): {
  summary?: CustomerSummary;
  figure?: Figure<CustomerSummary>;
} {
  const isTruncated = useIsTruncated('opportunities');
  const opportunities = useAllRecords('opportunities');
  const stages = useTable('stages');
  const { currency } = useCompany();
  const figure = useFigure(`customerSummary:${customer.id}`, (api) => api.getCustomerSummary(customer.id), {
    isEnabled: isTruncated,
  });
  const cachedSummary = useMemo(
    () => computeCustomerSummary(customer, opportunities, stages, currency),
    [customer, opportunities, stages, currency],
  );
  return isTruncated ? { summary: figure.data, figure } : { summary: cachedSummary };
}
