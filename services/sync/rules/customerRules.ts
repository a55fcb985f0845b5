import { findTerritoryIds } from '@/utils/scope';

import type { EntityRules, RuleContext } from './EntityRules';

function findDefaultTerritoryId(ownerId: string, { draft }: RuleContext): string | null {
  const territoryIds = findTerritoryIds(draft.list('territories'), ownerId);
  return territoryIds.length === 1 ? territoryIds[0] : null;
}

export const customerRules = {
  buildFields(payload, context) {
    const ownerId = payload.ownerId ?? context.user.id;
    return {
      companyId: context.company.id,
      name: payload.name,
      lifecycle: payload.lifecycle ?? 'prospect',
      ownerId,
      territoryId:
        payload.territoryId === undefined ? findDefaultTerritoryId(ownerId, context) : payload.territoryId,
      industry: payload.industry ?? '',
      phone: payload.phone ?? '',
      address: payload.address ?? '',
      lastContactAt: null,
    };
  },
  applySideEffects(customer, previousCustomer, { draft }) {
    if (!previousCustomer || previousCustomer.name === customer.name) return;
    for (const entity of ['opportunities', 'activities', 'stageChanges'] as const) {
      for (const child of draft.list(entity)) {
        if (child.customerId === customer.id) draft.patch(entity, child.id, { customerName: customer.name });
      }
    }
  },
  applyDeletion(customer, { draft }) {
    for (const entity of ['contacts', 'documents'] as const) {
      for (const child of draft.list(entity)) {
        if (child.customerId === customer.id) draft.remove(entity, child.id);
      }
    }
  },
} satisfies EntityRules<'customers'>;
