import type { RecordsApi } from '@/services/api/recordsApi';
import type { EditableEntity, RecordOf } from '@/services/api/types';
import type { Payload } from '@/services/sync/pendingChange';

import { createRuleError, type FakeRequest, type HandleRequest } from './FakeRequest';
import { listPage } from './lists';
import { pullPage, type PullState } from './pull';
import { getReadable } from './visibility';
import { performWrite, type FakeWrite } from './writes';

export interface RecordsState extends PullState {
  storedResponses: Map<string, { requestJson: string; response: unknown }>;
}

export function createFakeRecordsApi(handle: HandleRequest, state: RecordsState): RecordsApi {
  function writeOnce<E extends EditableEntity>(
    request: FakeRequest,
    write: FakeWrite<E>,
    key?: string,
  ): RecordOf<E> {
    const storageKey = `${request.user.id}:${key ?? request.createId()}`;
    const requestJson = JSON.stringify([
      write.entity,
      write.op,
      write.op !== 'create' && write.recordId,
      write.body,
    ]);
    const stored = state.storedResponses.get(storageKey) ?? {
      requestJson,
      response: performWrite(write, request),
    };
    if (stored.requestJson !== requestJson) throw createRuleError('idempotency_key_reused');
    state.storedResponses.set(storageKey, stored);
    return stored.response as RecordOf<E>;
  }

  return {
    pullChanges: (cursor, mode) => handle((request) => pullPage(request, state, cursor, mode)),
    listRecords: (entity, params) => handle((request) => listPage(request, entity, params ?? {})),
    getRecord: (entity, id) => handle((request) => getReadable(request, entity, id)),
    createRecord: (entity, fields, key) =>
      handle((request) => {
        const body = fields as Payload;
        return writeOnce(
          request,
          { entity, op: 'create', recordId: String(body.id ?? request.createId()), body },
          key,
        );
      }),
    updateRecord: (entity, recordId, body, key) =>
      handle((request) => writeOnce(request, { entity, op: 'update', recordId, body }, key)),
    deleteRecord: (entity, recordId, version, key) =>
      handle(
        (request) => void writeOnce(request, { entity, op: 'delete', recordId, body: { version } }, key),
      ),
    convertLead: (recordId, body, key) =>
      handle((request) => writeOnce(request, { entity: 'leads', op: 'convert', recordId, body }, key)),
  };
}
