import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { buildCreateRequest, buildUpdateRequest } from '@/services/sync/changeRequests';
import type { ChangeRequest } from '@/services/sync/pendingChange';
import type { ActivityParent } from '@/utils/activities';
import { isOpenLead } from '@/utils/leads';

import { useServices } from './useApp';

type BuildNextFollowUp = (parent: ActivityParent, name: string, dueAt: string | null) => ChangeRequest[];

/** The next follow-up is an open lead's due time, and a planned call on any other record. */
export function useNextFollowUp(): BuildNextFollowUp {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { records } = useWorkspace();
  return ({ customerId, leadId, opportunityId }, name, dueAt) => {
    if (dueAt === null) return [];
    const lead = records.getState().tables.leads.get(leadId ?? '');
    if (lead && isOpenLead(lead)) return [buildUpdateRequest('leads', lead, { dueAt })];
    const subject = name ? t('activities.followUpWith', { name }) : t('activities.followUp');
    // A converted lead may belong to someone else, and its customer has taken its place.
    const parent = customerId ? { customerId, opportunityId } : { leadId };
    return [buildCreateRequest('activities', createId(), { ...parent, type: 'call', subject, dueAt })];
  };
}
