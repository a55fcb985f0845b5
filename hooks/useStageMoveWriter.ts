import type { Opportunity, Stage, UpdatePayload } from '@/services/api/types';
import { buildUpdateRequest } from '@/services/sync/changeRequests';

import { useRecordWriter } from './useRecordWriter';

/** `steps` are the stages to enter, in order. */
export type QueueStageMove = (
  opportunity: Opportunity,
  steps: Stage[],
  changes?: UpdatePayload<'opportunities'>,
) => Promise<void>;

/** Queues one change per stage, in one storage write. The first also carries the edited fields. */
export function useStageMoveWriter(): QueueStageMove {
  const { enqueueChanges } = useRecordWriter();
  return (opportunity, steps, changes = {}) => {
    // Timelines and the feed order moves by time, so the steps are a millisecond apart.
    const firstStepMs = Date.now() - (steps.length - 1);
    const requests = steps.map((stage, index) =>
      buildUpdateRequest('opportunities', opportunity, {
        occurredAt: new Date(firstStepMs + index).toISOString(),
        ...(index === 0 && changes),
        stageId: stage.id,
      }),
    );
    return enqueueChanges(requests);
  };
}
