import { createHttpClient, sendRequest, type HttpConnection } from './httpClient';
import type { paths } from './schema';
import type { Customer, Lead, ListParams, Schemas } from './types';

export type CustomerDuplicateParams = NonNullable<
  paths['/duplicates/customers']['get']['parameters']['query']
>;
export type LeadDuplicateParams = NonNullable<paths['/duplicates/leads']['get']['parameters']['query']>;

/** Counts and duplicate checks, which need the records that a cache may lack. */
export interface LeadsApi {
  countLeads(params: ListParams<'leads'>): Promise<Schemas['LeadCountsRead']>;
  /** The duplicate check of a conversion, without the conversion. */
  findMatchingCustomers(leadId: string): Promise<Schemas['CustomerMatches']>;
  listDuplicateCustomers(params: CustomerDuplicateParams): Promise<Customer[]>;
  listDuplicateLeads(params: LeadDuplicateParams): Promise<Lead[]>;
}

export function createLeadsApi(connection: HttpConnection): LeadsApi {
  const client = createHttpClient(connection);
  return {
    countLeads: (query) =>
      sendRequest(connection, (signal) => client.GET('/leads/counts', { params: { query }, signal })),
    findMatchingCustomers: (id) =>
      sendRequest(connection, (signal) =>
        client.GET('/leads/{id}/matching-customers', { params: { path: { id } }, signal }),
      ),
    listDuplicateCustomers: (query) =>
      sendRequest(connection, (signal) => client.GET('/duplicates/customers', { params: { query }, signal })),
    listDuplicateLeads: (query) =>
      sendRequest(connection, (signal) => client.GET('/duplicates/leads', { params: { query }, signal })),
  };
}
