import { createHttpClient, sendRequest, type HttpConnection, type SendRequest } from './httpClient';
import type {
  CreatePayload,
  EditableEntity,
  EntityName,
  ListableEntity,
  ListParams,
  Page,
  PullMode,
  RecordOf,
  Schemas,
  SyncPage,
  UpdatePayload,
} from './types';

/** The calls that every collection shares, and those that the sync loop makes. */
export interface RecordsApi {
  pullChanges(cursor: string | null, mode?: PullMode): Promise<SyncPage>;
  listRecords<E extends ListableEntity>(entity: E, params?: ListParams<E>): Promise<Page<RecordOf<E>>>;
  getRecord<E extends EditableEntity>(entity: E, id: string): Promise<RecordOf<E>>;
  createRecord<E extends EditableEntity>(
    entity: E,
    body: CreatePayload<E>,
    key?: string,
  ): Promise<RecordOf<E>>;
  updateRecord<E extends EditableEntity>(
    entity: E,
    id: string,
    body: UpdatePayload<E> & { version: number },
    key?: string,
  ): Promise<RecordOf<E>>;
  deleteRecord(entity: EditableEntity, id: string, version: number, key?: string): Promise<void>;
  convertLead(id: string, body: Schemas['LeadConvert'], key?: string): Promise<RecordOf<'leads'>>;
}

interface Operation<PathParams> {
  parameters: { path: PathParams; query?: unknown };
  requestBody?: { content: { 'application/json': unknown } };
  responses: { 200: { content: { 'application/json': object } } };
}

/** The paths of any one collection. RecordsApi takes the body types from the generated schema. */
interface CollectionPaths {
  '/{collection}': Record<'get' | 'post', Operation<{ collection: string }>>;
  '/{collection}/{id}': Record<'get' | 'patch' | 'delete', Operation<{ collection: string; id: string }>>;
}

function getCollectionName(entity: EntityName): string {
  return entity === 'stageChanges' ? 'stage-changes' : entity;
}

export function createRecordsApi(connection: HttpConnection): RecordsApi {
  const client = createHttpClient(connection);
  const collections = createHttpClient<CollectionPaths>(connection);
  const send = <Data>(request: SendRequest<object>) => sendRequest(connection, request) as Promise<Data>;

  return {
    pullChanges: (since, mode) =>
      sendRequest(connection, (signal) =>
        client.GET('/sync', { params: { query: { since, mode } }, signal }),
      ),
    listRecords: (entity, query) => {
      const params = { path: { collection: getCollectionName(entity) }, query };
      return send((signal) => collections.GET('/{collection}', { params, signal }));
    },
    getRecord: (collection, id) => {
      const params = { path: { collection, id } };
      return send((signal) => collections.GET('/{collection}/{id}', { params, signal }));
    },
    createRecord: (collection, body, key) => {
      const request = { params: { path: { collection } }, body, headers: { 'Idempotency-Key': key } };
      return send((signal) => collections.POST('/{collection}', { ...request, signal }));
    },
    updateRecord: (collection, id, body, key) => {
      const request = { params: { path: { collection, id } }, body, headers: { 'Idempotency-Key': key } };
      return send((signal) => collections.PATCH('/{collection}/{id}', { ...request, signal }));
    },
    deleteRecord: async (collection, id, version, key) => {
      const request = {
        params: { path: { collection, id }, query: { version } },
        headers: { 'Idempotency-Key': key },
      };
      await send((signal) => collections.DELETE('/{collection}/{id}', { ...request, signal }));
    },
    convertLead: (id, body, key) => {
      const request = { params: { path: { id } }, body, headers: { 'Idempotency-Key': key } };
      return sendRequest(connection, (signal) => client.POST('/leads/{id}/convert', { ...request, signal }));
    },
  };
}
