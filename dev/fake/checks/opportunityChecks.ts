import type { Opportunity } from '@/services/api/types';
import { opportunityRules } from '@/services/sync/rules/opportunityRules';
import { createOpportunityMatcher } from '@/utils/opportunityFilters';
import { hasManagerRights } from '@/utils/scope';
import {
  findMissingFields,
  isFieldFilled,
  isRefusedSkip,
  isResultLocked,
  sortStages,
  type ChecklistField,
} from '@/utils/stageRules';

import { createRuleError, type FakeRequest } from '../FakeRequest';
import { getReadable } from '../visibility';
import type { EntityChecks } from './EntityChecks';

function checkStageEntry(missingFields: ChecklistField[], isSkip: boolean): void {
  const fieldErrors = Object.fromEntries(missingFields.map((field) => [field, 'required']));
  if (isSkip) throw createRuleError('stage_skipped', { stageId: 'stage_skipped', ...fieldErrors });
  if (missingFields.join() === 'lostReason') throw createRuleError('lost_reason_required', fieldErrors);
  if (missingFields.length > 0) throw createRuleError('required_fields_missing', fieldErrors);
}

function checkResultIsUnlocked(opportunity: Opportunity, { user, company }: FakeRequest): void {
  if (isResultLocked(user, opportunity, company.timeZone)) throw createRuleError('closing_month_ended');
}

export const opportunityChecks: EntityChecks<'opportunities'> = {
  checkCreate(payload, request) {
    const fields = opportunityRules.buildFields(payload, request);
    const stage = getReadable(request, 'stages', payload.stageId ?? fields.stageId);
    checkStageEntry(findMissingFields(fields, [stage]), stage.order > 0 && !hasManagerRights(request.user));
  },
  checkUpdate(opportunity, payload, request) {
    const edited = {
      ...opportunity,
      ...payload,
      ...opportunityRules.deriveChanges(opportunity, payload, request),
    };
    const stage = getReadable(request, 'stages', edited.stageId);
    const isMove = stage.id !== opportunity.stageId;
    const isRevalued =
      Number(edited.amount) !== Number(opportunity.amount) || edited.currency !== opportunity.currency;
    if (isMove || isRevalued) checkResultIsUnlocked(opportunity, request);

    const stages = sortStages(request.draft.list('stages'));
    checkStageEntry(
      findMissingFields(edited, [stage]).filter((field) => isMove || isFieldFilled(opportunity, field)),
      isMove && isRefusedSkip(request.user, stages, opportunity, stage),
    );
  },
  checkDelete: checkResultIsUnlocked,
  matchesParams(opportunity, params, { draft, company }) {
    const territoryId = draft.get('customers', opportunity.customerId)?.territoryId;
    return (
      (params.territoryId?.includes(territoryId ?? '') ?? true) &&
      createOpportunityMatcher(params, draft.list('stages'), company.timeZone)(opportunity)
    );
  },
};
