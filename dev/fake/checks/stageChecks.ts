import { normalizeText } from '@/utils/search';
import { getOpenStages } from '@/utils/stageRules';

import { createRuleError, type FakeRequest } from '../FakeRequest';
import type { EntityChecks } from './EntityChecks';

function checkNameIsUnused(name: string, stageId: string | undefined, { draft }: FakeRequest): void {
  if (
    draft
      .list('stages')
      .some((stage) => stage.id !== stageId && normalizeText(stage.name) === normalizeText(name))
  ) {
    throw createRuleError('duplicate_stage_name', { name: 'duplicate_stage_name' });
  }
}

export const stageChecks: EntityChecks<'stages'> = {
  checkCreate: ({ id, name }, request) => checkNameIsUnused(name, id, request),
  checkUpdate(stage, { name = stage.name, order = stage.order }, request) {
    checkNameIsUnused(name, stage.id, request);
    if (stage.kind !== 'open' && order !== stage.order) {
      throw createRuleError('closed_stage_fixed', { order: 'closed_stage_fixed' });
    }
  },
  checkDelete(stage, { draft }) {
    if (stage.kind !== 'open') throw createRuleError('closed_stage_fixed');
    if (getOpenStages(draft.list('stages')).length === 1) throw createRuleError('last_open_stage');
    if (draft.list('opportunities').some(({ stageId }) => stageId === stage.id)) {
      throw createRuleError('stage_in_use', { destinationStageId: 'required' });
    }
  },
};
