import Big from 'big.js';

import type { Schemas, Target } from '@/services/api/types';
import { buildRecordBase } from '@/services/sync/rules/EntityRules';
import { findTerritoryIds, getSubtreeIds } from '@/utils/scope';
import { findChildren, findTarget, getAssigneeId } from '@/utils/targets';

import {
  checkCoversChildren,
  checkNotSplit,
  checkSplitTotal,
  checkUniqueInPeriod,
} from './checks/targetChecks';
import { createRuleError, type FakeRequest } from './FakeRequest';
import { getWritable } from './visibility';
import { checkVersion } from './writes';

type SplitChild = Schemas['SplitChild'];

function findChildTerritoryId({ draft }: FakeRequest, parent: Target, row: SplitChild): string {
  const territories = draft.list('territories');
  const subtreeIds = getSubtreeIds(territories, [parent.territoryId]);
  const candidateIds = row.ownerUserId ? findTerritoryIds(territories, row.ownerUserId) : [row.territoryId];
  const territoryId = [...subtreeIds].find((id) => candidateIds.includes(id));
  if (!territoryId) throw createRuleError('outside_territory');
  return territoryId;
}

function saveChild(request: FakeRequest, parent: Target, row: SplitChild, index: number): Target {
  const path = `children.${index}`;
  const existingTarget = findTarget(
    request.draft.list('targets'),
    row.ownerUserId ?? row.territoryId ?? '',
    parent,
  );
  if ((existingTarget?.parentTargetId ?? parent.id) !== parent.id) {
    throw createRuleError('target_managed_elsewhere', { [path]: 'target_managed_elsewhere' });
  }
  const base = existingTarget ?? {
    ...parent,
    ...buildRecordBase(request.createId(), request),
    version: 0,
    territoryId: findChildTerritoryId(request, parent, row),
    ownerUserId: row.ownerUserId ?? null,
  };
  checkCoversChildren(request, base.id, row.amount, `${path}.amount`);
  const child = { ...base, parentTargetId: parent.id, amount: row.amount, version: base.version + 1 };
  request.draft.put('targets', child);
  return child;
}

export function replaceChildren(
  request: FakeRequest,
  id: string,
  body: Schemas['SplitUpdate'],
): Schemas['SplitRead'] {
  const { draft } = request;
  const parent = getWritable(request, 'targets', id);
  checkVersion(parent, body.version, request);
  checkSplitTotal(
    parent,
    body.children.reduce((total, row) => total.plus(row.amount), Big(0)),
    'children',
  );
  const assigneeIds = body.children.map((row) => row.ownerUserId ?? row.territoryId);
  for (const child of findChildren(draft.list('targets'), id)) {
    if (assigneeIds.includes(getAssigneeId(child))) continue;
    checkNotSplit(request, child.id);
    draft.remove('targets', child.id);
  }
  const children = body.children.map((row, index) => saveChild(request, parent, row, index));
  const savedParent = { ...parent, version: parent.version + 1, updatedById: request.user.id };
  draft.put('targets', savedParent);
  return { ...savedParent, children };
}

export function copyTarget(request: FakeRequest, id: string, periodStart: string): Schemas['SplitRead'] {
  const { draft } = request;
  const source = getWritable(request, 'targets', id);
  const period = { periodType: source.periodType, periodStart };
  checkUniqueInPeriod(request, getAssigneeId(source), period);
  const targets = draft.list('targets');
  const isCopied = (child: Target) =>
    draft.get('users', child.ownerUserId)?.active !== false &&
    !findTarget(targets, getAssigneeId(child), period);

  function copyWithDescendants(original: Target, parentTargetId: string | null): Target {
    const copy = {
      ...original,
      ...buildRecordBase(request.createId(), request),
      periodStart,
      parentTargetId,
    };
    draft.put('targets', copy);
    findChildren(targets, original.id)
      .filter(isCopied)
      .forEach((child) => copyWithDescendants(child, copy.id));
    return copy;
  }

  const root = copyWithDescendants(source, null);
  return { ...root, children: findChildren(draft.list('targets'), root.id) };
}
