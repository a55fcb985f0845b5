import Big from 'big.js';

import type { Target, Territory, User } from '@/services/api/types';

import { getMinorUnitDigits } from './money';
import { findPeriod, isSamePeriod, PERIOD_TYPES, type Period, type PeriodType } from './periods';
import { getSubtreeIds, getTerritoryUserIds } from './scope';

const DEFAULT_PERIOD_TYPE: PeriodType = 'quarter';

/** The rep or the territory that a target is for. It is unique within a period. */
export function getAssigneeId(target: Pick<Target, 'ownerUserId' | 'territoryId'>): string {
  return target.ownerUserId ?? target.territoryId;
}

export function findTarget(targets: Target[], assigneeId: string, period: Period): Target | undefined {
  return targets.find((target) => getAssigneeId(target) === assigneeId && isSamePeriod(target, period));
}

export function findChildren(targets: Target[], parentId: string): Target[] {
  return targets.filter((target) => target.parentTargetId === parentId);
}

export function sumChildren(targets: Target[], parentId: string): Big {
  return findChildren(targets, parentId).reduce((total, child) => total.plus(child.amount), Big(0));
}

/** The members and managers of a territory's subtree, whose opportunities count toward its target. */
export function getSubtreeUserIds(territories: Territory[], territoryId: string): Set<string> {
  const subtreeIds = getSubtreeIds(territories, [territoryId]);
  return new Set(territories.filter(({ id }) => subtreeIds.has(id)).flatMap(getTerritoryUserIds));
}

/** The shortest current period in which one of `targets` has an amount. */
export function findShortestPeriodType(targets: Target[], today: string): PeriodType | undefined {
  return PERIOD_TYPES.find((periodType) => {
    const period = findPeriod(periodType, today);
    return targets.some((target) => isSamePeriod(target, period) && Big(target.amount).gt(0));
  });
}

/** The period that a screen opens on. `targetGroups` are in order of preference. */
export function chooseDefaultPeriodType(targetGroups: Target[][], today: string): PeriodType {
  return (
    targetGroups.map((targets) => findShortestPeriodType(targets, today)).find(Boolean) ?? DEFAULT_PERIOD_TYPE
  );
}

/** A rep's own target, or else that of a territory they belong to. */
export function findRepTarget(targets: Target[], rep: User, period: Period): Target | undefined {
  return [rep.id, ...rep.territoryIds]
    .map((assigneeId) => findTarget(targets, assigneeId, period))
    .find(Boolean);
}

/** Shares that add up to `amount` exactly. A whole amount gives whole shares. */
export function splitEvenly(amount: string, currency: string, shareCount: number): string[] {
  const total = Big(amount);
  const unit = total.mod(1).eq(0) ? Big(1) : Big(10).pow(-getMinorUnitDigits(currency));
  const share = total.div(unit).div(shareCount).round(0, Big.roundDown).times(unit);
  const remainingUnits = total.minus(share.times(shareCount)).div(unit).toNumber();
  return Array.from({ length: shareCount }, (_, index) =>
    (index < remainingUnits ? share.plus(unit) : share).toFixed(),
  );
}
