import type { Territory } from '@/services/api/types';

import { getSubtreeIds } from './scope';
import { compareByName } from './sorting';

export const MAX_TERRITORY_DEPTH = 12;
export const MAX_TERRITORY_NAME_LENGTH = 60;

export interface TerritoryNode {
  territory: Territory;
  /** 1 for a top-level territory. */
  depth: number;
  hasChildren: boolean;
}

/** Each territory followed by its descendants, siblings by name. Children of `collapsedIds` are left out. */
export function flattenTree(territories: Territory[], collapsedIds?: ReadonlySet<string>): TerritoryNode[] {
  const childrenByParentId = new Map<string | null, Territory[]>();
  for (const territory of [...territories].sort(compareByName('territories'))) {
    childrenByParentId.set(territory.parentId, [
      ...(childrenByParentId.get(territory.parentId) ?? []),
      territory,
    ]);
  }
  const listNodes = (parentId: string | null, depth: number): TerritoryNode[] =>
    (childrenByParentId.get(parentId) ?? []).flatMap((territory) => [
      { territory, depth, hasChildren: childrenByParentId.has(territory.id) },
      ...(collapsedIds?.has(territory.id) ? [] : listNodes(territory.id, depth + 1)),
    ]);
  return listNodes(null, 1);
}

/** The territories that can be the parent of `territoryId`, or of a new territory when it is null. */
export function listValidParentIds(territories: Territory[], territoryId: string | null): Set<string> {
  const nodes = flattenTree(territories);
  const movedIds = getSubtreeIds(territories, territoryId ? [territoryId] : []);
  const movedDepths = new Set(
    nodes.filter((node) => movedIds.has(node.territory.id)).map(({ depth }) => depth),
  );
  const movedHeight = Math.max(movedDepths.size, 1);
  const parents = nodes.filter(
    ({ territory, depth }) => !movedIds.has(territory.id) && depth + movedHeight <= MAX_TERRITORY_DEPTH,
  );
  return new Set(parents.map(({ territory }) => territory.id));
}

/** Adds each territory's count to those of its ancestors. */
export function sumOverSubtrees(
  territories: Territory[],
  counts: Record<string, number>,
): Map<string, number> {
  const totals = new Map<string, number>();
  // In reverse, every child comes before its parent.
  for (const { territory } of flattenTree(territories).reverse()) {
    const total = (totals.get(territory.id) ?? 0) + (counts[territory.id] ?? 0);
    totals.set(territory.id, total);
    if (territory.parentId) totals.set(territory.parentId, (totals.get(territory.parentId) ?? 0) + total);
  }
  return totals;
}

/** Splits the result of `flattenTree` into one group per top-level territory. */
export function groupByRoot(nodes: TerritoryNode[]): { id: string; nodes: TerritoryNode[] }[] {
  const groups: { id: string; nodes: TerritoryNode[] }[] = [];
  for (const node of nodes) {
    if (node.depth === 1) groups.push({ id: node.territory.id, nodes: [] });
    groups[groups.length - 1].nodes.push(node);
  }
  return groups;
}
