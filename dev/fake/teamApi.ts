import type { HandoverCounts, OwnedEntity, Reassignment, TeamApi } from '@/services/api/teamApi';
import type { Opportunity } from '@/services/api/types';
import { canReadCustomer, OWNED_ENTITIES, type OwnedRecord } from '@/utils/reassignment';
import { pickChangedFields } from '@/utils/records';

import {
  createForbiddenError,
  createRuleError,
  requireAdmin,
  requireManager,
  type FakeRequest,
  type HandleRequest,
} from './FakeRequest';
import { getReadable, getWritable, listReadable } from './visibility';
import { checkVersion, performWrite } from './writes';

/** Converted leads and closed opportunities keep their owner in a bulk reassignment. */
function keepsOwner(record: OwnedRecord): boolean {
  return 'closedAt' in record
    ? record.closedAt !== null
    : 'status' in record && record.status === 'converted';
}

type Changes = Pick<Reassignment, 'ownerId' | 'territoryId'>;

function editRecords(
  request: FakeRequest,
  entity: OwnedEntity,
  records: OwnedRecord[],
  changes: Changes,
): void {
  for (const { id, version } of records) {
    performWrite({ entity, op: 'update', recordId: id, body: { ...changes, version } }, request);
  }
}

function countHiddenCustomers(request: FakeRequest, ownerId: string, opportunities: Opportunity[]): number {
  const owner = getReadable(request, 'users', ownerId);
  return opportunities.filter(({ customerId }) => {
    const customer = request.draft.get('customers', customerId);
    return customer && !canReadCustomer(owner, customer, request.draft.list('territories'));
  }).length;
}

function planReassignment(request: FakeRequest, { entity, recordIds, ownerId, territoryId }: Reassignment) {
  requireManager(request);
  const changes = { ...(ownerId ? { ownerId } : {}), ...(territoryId ? { territoryId } : {}) };
  const selectedRecords = recordIds.map((id) => getWritable(request, entity, id));
  const records = selectedRecords.filter(
    (record) => !keepsOwner(record) && Object.keys(pickChangedFields(record, changes)).length > 0,
  );
  const opportunities = records.filter((record) => 'stageId' in record);
  const result = {
    changedCount: records.length,
    closedCount: selectedRecords.filter(keepsOwner).length,
    hiddenCustomerCount: ownerId ? countHiddenCustomers(request, ownerId, opportunities) : 0,
  };
  return { records, changes, result };
}

function listOpenRecords(request: FakeRequest, userId: string) {
  requireManager(request);
  if (!request.scope.teamIds.has(userId))
    throw createForbiddenError(`${userId} is outside the caller's team`);
  const listOwned = <E extends OwnedEntity>(entity: E) =>
    request.draft.list(entity).filter(({ ownerId }) => ownerId === userId);
  return {
    customers: listOwned('customers'),
    leads: listOwned('leads').filter(({ status }) => status !== 'converted' && status !== 'disqualified'),
    opportunities: listOwned('opportunities').filter(({ closedAt }) => closedAt === null),
    activities: listOwned('activities').filter(({ done }) => !done),
  };
}

function countRecords(records: Record<OwnedEntity, unknown[]>, entities: readonly OwnedEntity[]) {
  const entries = OWNED_ENTITIES.map((entity) => [
    entity,
    entities.includes(entity) ? records[entity].length : 0,
  ]);
  return Object.fromEntries(entries) as HandoverCounts;
}

export function createFakeTeamApi(handle: HandleRequest): TeamApi {
  return {
    updateCompany: ({ version, ...changes }) =>
      handle((request) => {
        requireAdmin(request);
        checkVersion(request.company, version, request);
        const company = {
          ...request.company,
          ...changes,
          version: version + 1,
          updatedAt: request.occurredAt,
        };
        request.draft.put('companies', company);
        return company;
      }),
    getCompanyOptions: () =>
      handle(() => ({
        currencies: { EUR: 'Euro', USD: 'US Dollar' },
        phoneRegions: { ES: 'Spain', US: 'United States' },
      })),
    // Like a server without SMTP_URL.
    resendInvitation: (userId) =>
      handle((request) => {
        getWritable(request, 'users', userId);
        throw createRuleError('mail_not_configured');
      }),
    countTerritoryCustomers: () =>
      handle((request) => {
        const counts = { byTerritoryId: {} as Record<string, number>, withoutTerritory: 0 };
        for (const { territoryId } of listReadable(request, 'customers')) {
          if (territoryId) counts.byTerritoryId[territoryId] = (counts.byTerritoryId[territoryId] ?? 0) + 1;
          else counts.withoutTerritory += 1;
        }
        return counts;
      }),
    moveTerritoryCustomers: (sourceId, destinationId) =>
      handle((request) => {
        requireAdmin(request);
        const customers = request.draft
          .list('customers')
          .filter(({ territoryId }) => territoryId === sourceId);
        editRecords(request, 'customers', customers, { territoryId: destinationId });
        return { movedCount: customers.length };
      }),
    previewReassignment: (body) => handle((request) => planReassignment(request, body).result),
    reassignRecords: (body) =>
      handle((request) => {
        const { records, changes, result } = planReassignment(request, body);
        editRecords(request, body.entity, records, changes);
        return result;
      }),
    previewHandover: (userId, { ownerId, includesCustomers = true } = {}) =>
      handle((request) => {
        const records = listOpenRecords(request, userId);
        const movedIds = includesCustomers ? records.customers.map(({ id }) => id) : [];
        const opportunities = records.opportunities.filter(
          ({ customerId }) => !movedIds.includes(customerId),
        );
        return {
          counts: countRecords(records, OWNED_ENTITIES),
          hiddenCustomerCount: ownerId ? countHiddenCustomers(request, ownerId, opportunities) : 0,
        };
      }),
    handOverRecords: (userId, { ownerId, entities = [...OWNED_ENTITIES] }) =>
      handle((request) => {
        const records = listOpenRecords(request, userId);
        entities.forEach((entity) => editRecords(request, entity, records[entity], { ownerId }));
        return countRecords(records, entities);
      }),
  };
}
