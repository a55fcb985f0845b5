import { useTranslation } from 'react-i18next';

import type { Activity } from '@/services/api/types';
import type { FollowUpTarget } from '@/services/dialedCalls';
import { buildCreateRequest, buildUpdateRequest } from '@/services/sync/changeRequests';
import type { ChangeRequest } from '@/services/sync/pendingChange';
import { isOpenLead } from '@/utils/leads';

import { useServices } from './useApp';
import { useNextFollowUp } from './useNextFollowUp';
import { useCachedRecord } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

interface FollowUpValues extends Pick<Activity, 'type' | 'outcome' | 'result'> {
  /** Null clears a lead's due time. Undefined leaves it. */
  followUpAt?: string | null;
}

/** Queues a completed activity and the next follow-up: an open lead's due time, or else a planned call. */
export function useLogFollowUp(
  target: FollowUpTarget,
  occurredAt?: string,
): (values: FollowUpValues) => Promise<void> {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { enqueueChanges } = useRecordWriter();
  const { name, leadId, customerId, opportunityId } = target;
  const parentIds = { leadId, customerId, opportunityId };
  const lead = useCachedRecord('leads', leadId);
  const buildNextFollowUp = useNextFollowUp();

  function buildDueChanges(dueAt: string | null | undefined): ChangeRequest[] {
    if (dueAt) return buildNextFollowUp(parentIds, name, dueAt);
    const clearsDueTime = dueAt === null && lead?.dueAt && isOpenLead(lead);
    return clearsDueTime ? [buildUpdateRequest('leads', lead, { dueAt })] : [];
  }

  return ({ type, outcome, result, followUpAt }) =>
    enqueueChanges([
      buildCreateRequest('activities', createId(), {
        ...parentIds,
        type,
        subject: t(`leads.followUp.subject.${type}`, { name }),
        done: true,
        outcome,
        result,
        occurredAt: occurredAt ?? new Date().toISOString(),
      }),
      ...buildDueChanges(followUpAt),
    ]);
}
