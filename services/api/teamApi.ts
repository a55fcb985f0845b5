import type { Language } from '@/locales';

import { createHttpClient, sendRequest, type HttpConnection } from './httpClient';
import type { Company, Schemas } from './types';

// A bulk write takes time in proportion to its record count.
const BULK_WRITE_TIMEOUT_MS = 120_000;

export type OwnedEntity = Schemas['OwnedEntity'];
export type Reassignment = Schemas['ReassignmentCreate'];
export type HandoverCounts = Schemas['HandoverCounts'];

/** Administration and reassignment, beyond the CRUD of users and territories. */
export interface TeamApi {
  updateCompany(body: Schemas['CompanyUpdate']): Promise<Company>;
  getCompanyOptions(language: Language): Promise<Schemas['CompanyOptions']>;
  resendInvitation(userId: string): Promise<void>;
  countTerritoryCustomers(): Promise<Schemas['TerritoryCustomerCounts']>;
  moveTerritoryCustomers(territoryId: string, destinationId: string): Promise<Schemas['CustomerMoveRead']>;
  previewReassignment(body: Reassignment): Promise<Schemas['ReassignmentRead']>;
  reassignRecords(body: Reassignment): Promise<Schemas['ReassignmentRead']>;
  previewHandover(
    userId: string,
    params?: { ownerId?: string; includesCustomers?: boolean },
  ): Promise<Schemas['HandoverPreview']>;
  handOverRecords(userId: string, body: Schemas['HandoverCreate']): Promise<HandoverCounts>;
}

export function createTeamApi(connection: HttpConnection): TeamApi {
  const client = createHttpClient(connection);
  return {
    updateCompany: (body) => sendRequest(connection, (signal) => client.PATCH('/company', { body, signal })),
    getCompanyOptions: (language) =>
      sendRequest(connection, (signal) =>
        client.GET('/company/options', { params: { query: { language } }, signal }),
      ),
    resendInvitation: (id) =>
      sendRequest(connection, (signal) =>
        client.POST('/users/{id}/invitation', { params: { path: { id } }, signal }),
      ),
    countTerritoryCustomers: () =>
      sendRequest(connection, (signal) => client.GET('/territories/customer-counts', { signal })),
    moveTerritoryCustomers(id, destinationId) {
      const request = { params: { path: { id } }, body: { destinationId } };
      return sendRequest(
        connection,
        (signal) => client.POST('/territories/{id}/move-customers', { ...request, signal }),
        BULK_WRITE_TIMEOUT_MS,
      );
    },
    previewReassignment: (body) =>
      sendRequest(connection, (signal) => client.POST('/reassignments/preview', { body, signal })),
    reassignRecords: (body) =>
      sendRequest(
        connection,
        (signal) => client.POST('/reassignments', { body, signal }),
        BULK_WRITE_TIMEOUT_MS,
      ),
    previewHandover: (id, query) =>
      sendRequest(connection, (signal) =>
        client.GET('/users/{id}/handover', { params: { path: { id }, query }, signal }),
      ),
    handOverRecords: (id, body) =>
      sendRequest(
        connection,
        (signal) => client.POST('/users/{id}/handover', { params: { path: { id } }, body, signal }),
        BULK_WRITE_TIMEOUT_MS,
      ),
  };
}
