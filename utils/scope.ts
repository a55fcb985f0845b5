import type { Territory, User } from '@/services/api/types';

/** The territories and people within a user's reach. */
export interface Scope {
  territoryIds: ReadonlySet<string>;
  teamIds: ReadonlySet<string>;
}

export function hasManagerRights(user: User): boolean {
  return user.role !== 'rep';
}

/** The members and the manager of one territory. */
export function getTerritoryUserIds(territory: Territory): string[] {
  return territory.managerId ? [...territory.memberIds, territory.managerId] : territory.memberIds;
}

/** The territories that the user manages or belongs to. */
export function findTerritoryIds(territories: Territory[], userId: string): string[] {
  return territories
    .filter((territory) => getTerritoryUserIds(territory).includes(userId))
    .map(({ id }) => id);
}

/** `rootIds` with all their descendants. */
export function getSubtreeIds(territories: Territory[], rootIds: string[]): Set<string> {
  const subtreeIds = new Set(rootIds);
  // A Set's iterator also visits the ids that are added during the loop.
  for (const parentId of subtreeIds) {
    territories
      .filter((territory) => territory.parentId === parentId)
      .forEach(({ id }) => subtreeIds.add(id));
  }
  return subtreeIds;
}

export function computeScope(user: User, territories: Territory[], users: User[]): Scope {
  if (user.role === 'admin') {
    return {
      territoryIds: new Set(territories.map(({ id }) => id)),
      teamIds: new Set(users.map(({ id }) => id)),
    };
  }
  if (user.role === 'rep') return { territoryIds: new Set(user.territoryIds), teamIds: new Set([user.id]) };
  const territoryIds = getSubtreeIds(territories, findTerritoryIds(territories, user.id));
  const teamIds = territories.filter(({ id }) => territoryIds.has(id)).flatMap(getTerritoryUserIds);
  return { territoryIds, teamIds: new Set([user.id, ...teamIds]) };
}
