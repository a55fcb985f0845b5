import { ApiError } from '@/services/api/ApiError';
import type { CreatePayload, EditableEntity, RecordOf, UpdatePayload } from '@/services/api/types';
import { applyPendingChange } from '@/services/sync/applyPendingChange';
import type { ChangeRequest, Payload } from '@/services/sync/pendingChange';

import { CHECKS_BY_ENTITY } from './checks';
import type { EntityChecks } from './checks/EntityChecks';
import { createForbiddenError, createRuleError, requireManager, type FakeRequest } from './FakeRequest';
import { canWrite, getReadable, getWritable } from './visibility';

export interface FakeWrite<E extends EditableEntity> {
  entity: E;
  op: ChangeRequest['op'];
  recordId: string;
  body: Payload;
}

const ENTITY_BY_PARENT_FIELD = {
  customerId: 'customers',
  leadId: 'leads',
  opportunityId: 'opportunities',
  activityId: 'activities',
} as const;

/** The owner and the parents that a body names must be within the caller's scope. */
function checkIdsInBody(body: Payload, currentValues: Payload, request: FakeRequest): void {
  const getChangedId = (name: string) =>
    body[name] === currentValues[name] ? null : (body[name] as string | null);
  for (const [fieldName, entity] of Object.entries(ENTITY_BY_PARENT_FIELD)) {
    const parentId = getChangedId(fieldName);
    if (parentId) getReadable(request, entity, parentId);
  }
  const ownerId = getChangedId('ownerId');
  if (!ownerId) return;
  requireManager(request);
  if (!request.scope.teamIds.has(ownerId))
    throw createForbiddenError(`ownerId ${ownerId} is outside the caller's team`);
  if (!getReadable(request, 'users', ownerId).active)
    throw createRuleError('user_inactive', { ownerId: 'user_inactive' });
}

export function checkVersion(record: { version: number }, version: unknown, { switches }: FakeRequest): void {
  if (record.version === version && !switches.isConflicting) return;
  const detail = `version ${String(version)} is stale; current version is ${record.version}`;
  throw new ApiError(409, { code: 'version_conflict', detail, currentRecord: record });
}

function checkWrite<E extends EditableEntity>(
  { entity, op, recordId, body }: FakeWrite<E>,
  request: FakeRequest,
): void {
  const checks: EntityChecks<E> = CHECKS_BY_ENTITY[entity] ?? {};
  if (request.switches.isForbidding) throw createForbiddenError('the isForbidding switch is on');
  if (op === 'create') {
    checkIdsInBody(body, { ownerId: request.user.id }, request);
    checks.checkCreate?.(body as CreatePayload<E>, request);
    if (request.draft.get(entity, recordId))
      throw new ApiError(409, { code: 'duplicate_id', detail: `${recordId} exists` });
    return;
  }
  const record = getWritable(request, entity, recordId);
  checkIdsInBody(body, record, request);
  if (entity !== 'notifications') checkVersion(record, body.version, request);
  if (op === 'update') checks.checkUpdate?.(record, body as UpdatePayload<E>, request);
  if (op === 'delete') checks.checkDelete?.(record, request);
  if (op === 'convert') checks.checkConversion?.(record, { ...body, version: record.version }, request);
}

/** Check a write, apply it with the app's own rules, and count the version. Returns nothing after a delete. */
export function performWrite<E extends EditableEntity>(
  write: FakeWrite<E>,
  request: FakeRequest,
): RecordOf<E> | undefined {
  const { entity, op, recordId, body } = write;
  const { draft } = request;
  checkWrite(write, request);
  const previousRecord = draft.get(entity, recordId);
  const occurredAt = typeof body.occurredAt === 'string' ? body.occurredAt : request.occurredAt;
  applyPendingChange({ entity, op, recordId, payload: body }, { ...request, occurredAt });
  const record = draft.get(entity, recordId);
  if (!record) return undefined;
  if (op === 'create' && !canWrite(request, entity, record))
    throw createForbiddenError(`the caller may not create ${entity}`);

  const version = (previousRecord?.version ?? 0) + 1;
  const savedRecord = { ...record, version, updatedAt: request.occurredAt, updatedById: request.user.id };
  draft.put(entity, savedRecord);
  const checks: EntityChecks<E> = CHECKS_BY_ENTITY[entity] ?? {};
  checks.afterWrite?.(savedRecord, previousRecord, request);
  return draft.get(entity, recordId);
}
