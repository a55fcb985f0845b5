/** The rows of a split while it is being edited. */
import Big from 'big.js';

import type { Schemas, Target, Territory, User } from '@/services/api/types';

import { parseAmount } from './money';
import { getSubtreeIds } from './scope';
import { compareByName } from './sorting';
import { findTarget, getSubtreeUserIds, sumChildren } from './targets';
import { findAmountError } from './validation';

export interface Assignee {
  id: string;
  isRep: boolean;
  /** A sub-territory one level down, or a member of the territory itself. */
  isDirect: boolean;
}

export interface SplitRow {
  assignee: Assignee;
  /** The amount as typed. A row without one has no share. */
  text: string;
}

/** Everyone whom `parent` can name in its split: sub-territories, then people, each by name. */
export function listAssignees(parent: Target, territories: Territory[], users: User[]): Assignee[] {
  const subtreeIds = getSubtreeIds(territories, [parent.territoryId]);
  const userIds = getSubtreeUserIds(territories, parent.territoryId);
  const subTerritories = territories.filter(({ id }) => subtreeIds.has(id) && id !== parent.territoryId);
  const people = users.filter(({ id, active }) => active && userIds.has(id));
  return [
    ...subTerritories
      .sort(compareByName('territories'))
      .map(({ id, parentId }) => ({ id, isRep: false, isDirect: parentId === parent.territoryId })),
    ...people.sort(compareByName('users')).map(({ id, role, territoryIds }) => ({
      id,
      isRep: true,
      isDirect: role === 'rep' && territoryIds.includes(parent.territoryId),
    })),
  ];
}

/** Returns an error code, or null. */
export function findRowError(
  { assignee, text }: SplitRow,
  parent: Target,
  targets: Target[],
  locale: string,
): string | null {
  const existingTarget = findTarget(targets, assignee.id, parent);
  const splitTotal = existingTarget ? sumChildren(targets, existingTarget.id) : Big(0);
  if (text.trim() === '')
    return existingTarget?.parentTargetId === parent.id && splitTotal.gt(0) ? 'target_is_split' : null;
  return (
    findAmountError(text, parent.currency, locale) ??
    (splitTotal.gt(parseAmount(text, locale) ?? 0) ? 'amount_below_split' : null)
  );
}

export function buildSplitChildren(rows: SplitRow[], locale: string): Schemas['SplitChild'][] {
  return rows.flatMap(({ assignee, text }) => {
    const amount = parseAmount(text, locale);
    if (amount === null) return [];
    return assignee.isRep ? { ownerUserId: assignee.id, amount } : { territoryId: assignee.id, amount };
  });
}
