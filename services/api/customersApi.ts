import { createHttpClient, sendRequest, type HttpConnection } from './httpClient';
import type { Customer, Page, Schemas } from './types';

export type CustomerOverview = Schemas['CustomerOverviewRead'];
export type CustomerSummary = Schemas['CustomerSummaryRead'];
export type CustomerMerge = Schemas['CustomerMerge'];
export type HistoryEntry = Schemas['HistoryEntryRead'];
export type TrackedEntity = 'leads' | 'customers' | 'opportunities' | 'targets';

export interface CustomersApi {
  getCustomerOverview(id: string): Promise<CustomerOverview>;
  getCustomerSummary(id: string): Promise<CustomerSummary>;
  mergeCustomers(survivorId: string, body: CustomerMerge): Promise<Customer>;
  listHistory(query: {
    entity: TrackedEntity;
    recordId: string;
    cursor?: string;
  }): Promise<Page<HistoryEntry>>;
}

export function createCustomersApi(connection: HttpConnection): CustomersApi {
  const client = createHttpClient(connection);
  return {
    getCustomerOverview: (id) =>
      sendRequest(connection, (signal) =>
        client.GET('/customers/{id}/overview', { params: { path: { id } }, signal }),
      ),
    getCustomerSummary: (id) =>
      sendRequest(connection, (signal) =>
        client.GET('/customers/{id}/summary', { params: { path: { id } }, signal }),
      ),
    mergeCustomers: (id, body) =>
      sendRequest(connection, (signal) =>
        client.POST('/customers/{id}/merge', { params: { path: { id } }, body, signal }),
      ),
    listHistory: (query) =>
      sendRequest(connection, (signal) => client.GET('/history', { params: { query }, signal })),
  };
}
