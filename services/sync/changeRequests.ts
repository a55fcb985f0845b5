/** Builders of queued changes. Each stamps the time of the user's action. */
import { getRecordLabel } from '@/utils/records';

import type { CreatePayload, EditableEntity, RecordOf, UpdatePayload } from '../api/types';
import { FIRST_VERSION, type ChangeRequest, type Payload } from './pendingChange';

export function buildCreateRequest<E extends EditableEntity>(
  entity: E,
  id: string,
  fields: CreatePayload<E>,
): ChangeRequest {
  const payload: Payload = { occurredAt: new Date().toISOString(), ...(fields as Payload), id };
  return {
    entity,
    op: 'create',
    recordId: id,
    payload,
    baseVersion: FIRST_VERSION,
    label: getRecordLabel(payload),
  };
}

export function buildUpdateRequest<E extends EditableEntity>(
  entity: E,
  record: RecordOf<E>,
  changes: UpdatePayload<E>,
): ChangeRequest {
  const payload: Payload = { occurredAt: new Date().toISOString(), ...changes };
  return {
    entity,
    op: 'update',
    recordId: record.id,
    payload,
    baseVersion: record.version,
    label: getRecordLabel(record),
  };
}

export function buildDeleteRequest<E extends EditableEntity>(entity: E, record: RecordOf<E>): ChangeRequest {
  return {
    entity,
    op: 'delete',
    recordId: record.id,
    payload: {},
    baseVersion: record.version,
    label: getRecordLabel(record),
  };
}
