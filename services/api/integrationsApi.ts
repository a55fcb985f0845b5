import { createHttpClient, sendRequest, type HttpConnection, type SendRequest } from './httpClient';
import type { Schemas } from './types';

export type IntegrationKind = Schemas['IntegrationKind'];
export type Integration = Schemas['IntegrationRead'];
export type IntegrationFeatures = Schemas['IntegrationFeaturesRead'];
export type ConnectionTest = Schemas['ConnectionTestRead'];
export type InboundToken = Schemas['InboundTokenRead'];
export type RoutingProgress = Schemas['RoutingProgressRead'];
export type DirectoryEntry = Schemas['DirectoryEntryRead'];
export type PinnedItem = Schemas['PinnedItemRead'];

/** The server makes every call to an outside system. */
export interface IntegrationsApi {
  listIntegrations(): Promise<Integration[]>;
  saveIntegration(kind: IntegrationKind, body: Schemas['IntegrationUpdate']): Promise<Integration>;
  testIntegration(kind: IntegrationKind): Promise<ConnectionTest>;
  getIntegrationFeatures(): Promise<IntegrationFeatures>;
  getInboundToken(): Promise<InboundToken>;
  issueInboundToken(ownerId: string): Promise<Schemas['IssuedInboundTokenRead']>;
  changeInboundOwner(ownerId: string): Promise<InboundToken>;
  revokeInboundToken(): Promise<void>;
  getRoutingProgress(leadId: string): Promise<RoutingProgress>;
  retryRouting(leadId: string): Promise<Schemas['RoutingResultRead']>;
  createComposeLink(opportunityId: string, to: string): Promise<Schemas['ComposeLinkRead']>;
  listOfficeFiles(path: string): Promise<DirectoryEntry[]>;
  getAnalyticsLink(): Promise<Schemas['AnalyticsLinkRead']>;
  listPinnedItems(): Promise<PinnedItem[]>;
}

const TOKEN_PATH = '/integrations/workflow/inbound-token';

export function createIntegrationsApi(connection: HttpConnection): IntegrationsApi {
  const client = createHttpClient(connection);
  const send = <Data>(request: SendRequest<Data>) => sendRequest(connection, request);
  return {
    listIntegrations: async () => (await send((signal) => client.GET('/integrations', { signal }))).items,
    saveIntegration: (kind, body) =>
      send((signal) => client.PUT('/integrations/{kind}', { params: { path: { kind } }, body, signal })),
    testIntegration: (kind) =>
      send((signal) => client.POST('/integrations/{kind}/test', { params: { path: { kind } }, signal })),
    getIntegrationFeatures: () => send((signal) => client.GET('/integrations/features', { signal })),
    getInboundToken: () => send((signal) => client.GET(TOKEN_PATH, { signal })),
    issueInboundToken: (ownerId) => send((signal) => client.POST(TOKEN_PATH, { body: { ownerId }, signal })),
    changeInboundOwner: (ownerId) =>
      send((signal) => client.PATCH(TOKEN_PATH, { body: { ownerId }, signal })),
    revokeInboundToken: () => send((signal) => client.DELETE(TOKEN_PATH, { signal })),
    getRoutingProgress: (id) =>
      send((signal) => client.GET('/leads/{id}/routing', { params: { path: { id } }, signal })),
    retryRouting: (id) =>
      send((signal) => client.POST('/leads/{id}/routing', { params: { path: { id } }, signal })),
    createComposeLink: (id, to) => {
      const request = { params: { path: { id } }, body: { to } };
      return send((signal) => client.POST('/opportunities/{id}/compose-link', { ...request, signal }));
    },
    listOfficeFiles: async (path) => {
      const params = { query: { path } };
      return (await send((signal) => client.GET('/integrations/office/files', { params, signal }))).entries;
    },
    getAnalyticsLink: () => send((signal) => client.GET('/integrations/analytics/link', { signal })),
    listPinnedItems: async () => (await send((signal) => client.GET('/pinned-items', { signal }))).items,
  };
}
