import type { PipelineApi } from '@/services/api/pipelineApi';
import { computeStageTotals } from '@/utils/opportunityFilters';
import { sortStages } from '@/utils/stageRules';

import { createRuleError, type FakeRequest, type HandleRequest } from './FakeRequest';
import { selectRecords } from './lists';
import { getReadable, getWritable } from './visibility';
import { performWrite } from './writes';

function moveOpportunities(request: FakeRequest, sourceId: string, destinationId: string): void {
  const { draft, user } = request;
  const destination = getReadable(request, 'stages', destinationId);
  if (destinationId === sourceId || destination.kind !== 'open') {
    throw createRuleError('invalid', { destinationStageId: 'invalid' });
  }
  for (const { id, stageId, lastOpenStageId, version } of draft.list('opportunities')) {
    if (lastOpenStageId === sourceId) draft.patch('opportunities', id, { lastOpenStageId: destinationId });
    if (stageId !== sourceId) continue;
    draft.patch('opportunities', id, {
      stageId: destinationId,
      probability: destination.defaultProbability,
      version: version + 1,
      updatedById: user.id,
    });
  }
}

export function createFakePipelineApi(handle: HandleRequest): PipelineApi {
  return {
    getStageTotals: (params) =>
      handle((request) => {
        const { currency } = request.company;
        const opportunities = selectRecords(request, 'opportunities', { ...params });
        const stages = sortStages(request.draft.list('stages'));
        return { currency, stages: computeStageTotals(opportunities, stages, currency) };
      }),
    deleteStage: (id, version, destinationStageId) =>
      handle((request) => {
        getWritable(request, 'stages', id);
        if (destinationStageId) moveOpportunities(request, id, destinationStageId);
        performWrite({ entity: 'stages', op: 'delete', recordId: id, body: { version } }, request);
      }),
  };
}
