import { useTranslation } from 'react-i18next';

import type { Activity } from '@/services/api/types';
import type { FollowUpTarget } from '@/services/dialedCalls';
import { buildCreateRequest, buildUpdateRequest } from '@/services/sync/changeRequests';
import type { ChangeRequest } from '@/services/sync/pendingChange';
import { isOpenLead } from '@/utils/leads';

import { useServices } from './useApp';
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

  function buildNextFollowUp(dueAt: string | null | undefined): ChangeRequest[] {
    if (dueAt === undefined) return [];
    if (lead && isOpenLead(lead))
      return dueAt === lead.dueAt ? [] : [buildUpdateRequest('leads', lead, { dueAt })];
    if (dueAt === null) return [];
    const subject = t('leads.followUp.plannedSubject', { name });
    return [buildCreateRequest('activities', createId(), { ...parentIds, type: 'call', subject, dueAt })];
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
      ...buildNextFollowUp(followUpAt),
    ]);
}
