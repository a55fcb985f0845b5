import { ApiError } from '@/services/api/ApiError';
import type { Activity, EntityName, RecordOf, StageChange } from '@/services/api/types';

import { createForbiddenError, type FakeRequest } from './FakeRequest';

type Rules = { [E in EntityName]?: (record: RecordOf<E>, request: FakeRequest) => boolean };

/** The fake stores a notification's recipient, which the API does not return. */
export type StoredNotification = RecordOf<'notifications'> & { userId: string };

function canReadId(request: FakeRequest, entity: EntityName, id: string | null): boolean {
  const record = request.draft.get(entity, id);
  return record !== undefined && canRead(request, entity, record);
}

function canReadOpportunityChild(record: Activity | StageChange, request: FakeRequest): boolean {
  return (
    request.scope.teamIds.has(record.ownerId) ||
    canReadId(request, 'customers', record.customerId) ||
    canReadId(request, 'opportunities', record.opportunityId)
  );
}

function canReadNotification(notification: RecordOf<'notifications'>, request: FakeRequest): boolean {
  const { userId, kind, entity, recordId } = notification as StoredNotification;
  if (userId !== request.user.id) return false;
  return !recordId || kind === 'lead_routed_away' || canReadId(request, entity as EntityName, recordId);
}

const READ_RULES: Rules = {
  customers: ({ ownerId, territoryId }, { scope }) =>
    scope.teamIds.has(ownerId) || scope.territoryIds.has(territoryId ?? ''),
  contacts: ({ customerId }, request) => canReadId(request, 'customers', customerId),
  documents: ({ customerId }, request) => canReadId(request, 'customers', customerId),
  leads: ({ ownerId }, { scope }) => scope.teamIds.has(ownerId),
  opportunities: ({ ownerId, customerId }, request) =>
    request.scope.teamIds.has(ownerId) || canReadId(request, 'customers', customerId),
  stageChanges: canReadOpportunityChild,
  activities: (activity, request) =>
    canReadOpportunityChild(activity, request) || canReadId(request, 'leads', activity.leadId),
  comments: ({ activityId }, request) => canReadId(request, 'activities', activityId),
  notifications: canReadNotification,
  targets: ({ ownerUserId, territoryId }, { user, scope }) =>
    ownerUserId === user.id ||
    (scope.territoryIds.has(territoryId) && (user.role !== 'rep' || ownerUserId === null)),
};

const WRITE_RULES: Rules = {
  users: (_record, { user }) => user.role === 'admin',
  territories: (_record, { user }) => user.role === 'admin',
  stages: (_record, { user }) => user.role === 'admin',
  products: (_record, { user }) => user.role !== 'rep',
  targets: ({ territoryId }, { user, scope }) => user.role !== 'rep' && scope.territoryIds.has(territoryId),
  opportunities: ({ ownerId }, { user }) => user.role !== 'rep' || ownerId === user.id,
  activities: ({ ownerId }, { user }) => user.role !== 'rep' || ownerId === user.id,
  comments: ({ authorId }, { user }) => authorId === user.id,
};

export function canRead<E extends EntityName>(request: FakeRequest, entity: E, record: RecordOf<E>): boolean {
  return READ_RULES[entity]?.(record, request) ?? true;
}

export function canWrite<E extends EntityName>(
  request: FakeRequest,
  entity: E,
  record: RecordOf<E>,
): boolean {
  return canRead(request, entity, record) && (WRITE_RULES[entity]?.(record, request) ?? true);
}

export function listReadable<E extends EntityName>(request: FakeRequest, entity: E): RecordOf<E>[] {
  return request.draft.list(entity).filter((record) => canRead(request, entity, record));
}

function getPermitted<E extends EntityName>(
  request: FakeRequest,
  entity: E,
  id: string,
  isPermitted: typeof canRead,
): RecordOf<E> {
  const record = request.draft.get(entity, id);
  if (!record) throw new ApiError(404, { code: 'not_found', detail: `${entity} ${id} does not exist` });
  if (!isPermitted(request, entity, record))
    throw createForbiddenError(`${entity} ${id} is outside the caller's scope`);
  return record;
}

export function getReadable<E extends EntityName>(request: FakeRequest, entity: E, id: string): RecordOf<E> {
  return getPermitted(request, entity, id, canRead);
}

export function getWritable<E extends EntityName>(request: FakeRequest, entity: E, id: string): RecordOf<E> {
  return getPermitted(request, entity, id, canWrite);
}
