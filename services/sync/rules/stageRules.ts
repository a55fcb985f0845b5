import { DEFAULT_STALE_DAYS, getOpenStages, sortStages } from '@/utils/stageRules';

import type { Stage } from '../../api/types';
import type { EntityRules, RuleContext } from './EntityRules';

function renumberStages(stages: Stage[], { draft }: RuleContext): void {
  stages.forEach((stage, order) => {
    if (stage.order !== order) draft.patch('stages', stage.id, { order });
  });
}

export const stageRules = {
  buildFields: (payload, { draft, company }) => ({
    companyId: company.id,
    name: payload.name,
    kind: payload.kind ?? 'open',
    order: payload.order ?? draft.list('stages').length,
    defaultProbability: payload.defaultProbability,
    requiredFields: payload.requiredFields ?? [],
    staleDays: payload.staleDays ?? DEFAULT_STALE_DAYS,
  }),
  applySideEffects(stage, previousStage, context) {
    if (stage.order === previousStage?.order) return;
    const stages = sortStages(context.draft.list('stages')).filter(({ id }) => id !== stage.id);
    stages.splice(Math.min(stage.order, getOpenStages(stages).length), 0, stage);
    renumberStages(stages, context);
  },
  applyDeletion: (_stage, context) => renumberStages(sortStages(context.draft.list('stages')), context),
} satisfies EntityRules<'stages'>;
