import type Big from 'big.js';

import type { Target } from '@/services/api/types';
import type { Period } from '@/utils/periods';
import { findChildren, findTarget, sumChildren } from '@/utils/targets';

import { createRuleError, requireManager, type FakeRequest } from '../FakeRequest';
import { getWritable } from '../visibility';
import type { EntityChecks } from './EntityChecks';

export function checkSplitTotal(parent: Target, childTotal: Big, fieldName: string): void {
  if (childTotal.gt(parent.amount))
    throw createRuleError('split_exceeds_parent', { [fieldName]: 'split_exceeds_parent' });
}

export function checkCoversChildren(
  { draft }: FakeRequest,
  id: string,
  amount: string,
  fieldName: string,
): void {
  if (sumChildren(draft.list('targets'), id).gt(amount)) {
    throw createRuleError('amount_below_split', { [fieldName]: 'amount_below_split' });
  }
}

export function checkNotSplit({ draft }: FakeRequest, id: string): void {
  if (findChildren(draft.list('targets'), id).length > 0) throw createRuleError('target_is_split');
}

export function checkUniqueInPeriod({ draft }: FakeRequest, assigneeId: string, period: Period): void {
  if (findTarget(draft.list('targets'), assigneeId, period)) {
    throw createRuleError('target_exists', { periodStart: 'target_exists' });
  }
}

export const targetChecks: EntityChecks<'targets'> = {
  checkCreate(payload, request) {
    requireManager(request);
    checkUniqueInPeriod(request, payload.ownerUserId ?? payload.territoryId, payload);
  },
  checkUpdate: ({ id }, { amount }, request) => amount && checkCoversChildren(request, id, amount, 'amount'),
  checkDelete({ id, parentTargetId }, request) {
    if (parentTargetId) getWritable(request, 'targets', parentTargetId);
    checkNotSplit(request, id);
  },
  afterWrite({ parentTargetId }, _previousTarget, request) {
    if (!parentTargetId) return;
    const parent = getWritable(request, 'targets', parentTargetId);
    checkSplitTotal(parent, sumChildren(request.draft.list('targets'), parent.id), 'amount');
  },
};
