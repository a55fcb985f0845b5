import { createForbiddenError, createRuleError, requireManager, type FakeRequest } from '../FakeRequest';
import type { EntityChecks } from './EntityChecks';

function checkTerritory(territoryId: string | null | undefined, { scope }: FakeRequest): void {
  if (territoryId && !scope.territoryIds.has(territoryId)) {
    throw createForbiddenError(`territoryId ${territoryId} is outside the caller's scope`);
  }
}

export const customerChecks: EntityChecks<'customers'> = {
  checkCreate(payload, request) {
    if (payload.name.trim() === '') throw createRuleError('validation_failed', { name: 'required' });
    checkTerritory(payload.territoryId, request);
  },
  checkUpdate(customer, { territoryId }, request) {
    if (territoryId === undefined || territoryId === customer.territoryId) return;
    requireManager(request);
    checkTerritory(territoryId, request);
  },
  checkDelete(customer, request) {
    requireManager(request);
    if (request.draft.list('opportunities').some(({ customerId }) => customerId === customer.id)) {
      throw createRuleError('customer_has_opportunities');
    }
  },
  matchesParams: ({ territoryId }, { hasTerritory }) =>
    (hasTerritory ?? territoryId !== null) === (territoryId !== null),
};
