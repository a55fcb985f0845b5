import type { Territory, User } from '@/services/api/types';

import { findTerritoryIds } from './scope';

export interface UserChangeEffects {
  /** Territories that the user is in now, and whose actuals will no longer include them. */
  leftTerritories: Territory[];
  /** Territories that the user joins, and whose actuals did not include them. */
  joinedTerritories: Territory[];
  /** A rep manages no territory. */
  unmanagedTerritories: Territory[];
}

/** A user's won deals count for their territories and for every ancestor of those. */
function listCountingIds(territories: Territory[], territoryIds: string[]): Set<string> {
  const countingIds = new Set(territoryIds);
  // A Set's iterator also visits the ids that are added during the loop.
  for (const territoryId of countingIds) {
    const parentId = territories.find(({ id }) => id === territoryId)?.parentId;
    if (parentId) countingIds.add(parentId);
  }
  return countingIds;
}

/** What a new role and new memberships do to the actuals and managers of territories. */
export function computeUserChangeEffects(
  territories: Territory[],
  userId: string,
  { role, territoryIds }: Pick<User, 'role' | 'territoryIds'>,
): UserChangeEffects {
  const managedTerritories = territories.filter(({ managerId }) => managerId === userId);
  const previousIds = findTerritoryIds(territories, userId);
  const nextIds =
    role === 'rep' ? territoryIds : [...territoryIds, ...managedTerritories.map(({ id }) => id)];
  const listUncounted = (ids: string[], otherIds: string[]) => {
    const countingIds = listCountingIds(territories, otherIds);
    return territories.filter(({ id }) => ids.includes(id) && !countingIds.has(id));
  };
  return {
    leftTerritories: listUncounted(previousIds, nextIds),
    joinedTerritories: listUncounted(nextIds, previousIds),
    unmanagedTerritories: role === 'rep' ? managedTerritories : [],
  };
}

export function joinTerritoryNames(territories: Territory[]): string {
  return territories
    .map(({ name }) => name)
    .sort()
    .join(', ');
}

export type UserStatus = 'active' | 'invited' | 'deactivated';

export function getUserStatus({ active, firstSignedInAt }: User): UserStatus {
  if (!active) return 'deactivated';
  return firstSignedInAt === null ? 'invited' : 'active';
}
