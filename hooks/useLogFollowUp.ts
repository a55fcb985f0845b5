import { useTranslation } from 'react-i18next';

import type { Activity } from '@/services/api/types';
import type { FollowUpTarget } from '@/services/dialedCalls';
import { buildCreateRequest, buildUpdateRequest } from '@/services/sync/changeRequests';
import type { ChangeRequest } from '@/services/sync/pendingChange';
import { isOpenLead } from '@/utils/leads';

import { useServices } from './useApp';
import { useCachedRecord } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

export const FOLLOW_UP_TYPES = ['call', 'meeting', 'email'] as const;

/** The next follow-up's value until the user chooses. Null is the choice "None". */
export const UNCHANGED_DUE_TIME = '';

export interface FollowUpValues {
  type: (typeof FOLLOW_UP_TYPES)[number];
  outcome: Activity['outcome'];
  note: string;
  nextDueAt: string | null;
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

  function buildNextFollowUp(dueAt: string | null): ChangeRequest[] {
    if (dueAt === UNCHANGED_DUE_TIME) return [];
    if (lead && isOpenLead(lead))
      return dueAt === lead.dueAt ? [] : [buildUpdateRequest('leads', lead, { dueAt })];
    if (dueAt === null) return [];
    const subject = t('leads.followUp.plannedSubject', { name });
    return [buildCreateRequest('activities', createId(), { ...parentIds, type: 'call', subject, dueAt })];
  }

  return ({ type, outcome, note, nextDueAt }) =>
    enqueueChanges([
      buildCreateRequest('activities', createId(), {
        ...parentIds,
        type,
        subject: t(`leads.followUp.subject.${type}`, { name }),
        done: true,
        outcome: type === 'call' ? outcome : null,
        result: note || null,
        occurredAt: occurredAt ?? new Date().toISOString(),
      }),
      ...buildNextFollowUp(nextDueAt),
    ]);
}
