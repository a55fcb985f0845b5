import type { HandoverCounts, OwnedEntity } from '@/services/api/teamApi';
import type { Customer, RecordOf, Territory, User } from '@/services/api/types';

import { computeScope } from './scope';

export type OwnedRecord = RecordOf<OwnedEntity>;

export const OWNED_ENTITIES = ['customers', 'leads', 'opportunities', 'activities'] as const;

export function canReadCustomer(user: User, customer: Customer, territories: Territory[]): boolean {
  if (user.role === 'admin') return true;
  const { teamIds, territoryIds } = computeScope(user, territories, []);
  return teamIds.has(customer.ownerId) || territoryIds.has(customer.territoryId ?? '');
}

export function sumCounts(counts: HandoverCounts, entities: readonly OwnedEntity[] = OWNED_ENTITIES): number {
  return entities.reduce((sum, entity) => sum + counts[entity], 0);
}
