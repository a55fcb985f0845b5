import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { buildCreateRequest, buildUpdateRequest } from '@/services/sync/changeRequests';
import type { ChangeRequest } from '@/services/sync/pendingChange';
import type { ActivityParent } from '@/utils/activities';
import { isOpenLead } from '@/utils/leads';

import { useServices } from './useApp';
import { useTeamOptions } from './useOptions';

type BuildNextFollowUp = (
  parent: ActivityParent & { ownerId?: string },
  name: string,
  dueAt: string | null,
) => ChangeRequest[];

/** The next follow-up is an open lead's due time, and a planned call on any other record. */
export function useNextFollowUp(): BuildNextFollowUp {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { records } = useWorkspace();
  const teamOptions = useTeamOptions();

  /** Drops the id of a record that is known to be out of the user's reach, which the server would refuse. */
  function keepReachableId(entity: 'customers' | 'leads' | 'opportunities', id: string | null | undefined) {
    const { tables, truncatedEntities } = records.getState();
    return id && (tables[entity].has(id) || truncatedEntities.includes(entity)) ? id : null;
  }

  return ({ customerId, leadId, opportunityId, ownerId }, name, dueAt) => {
    if (dueAt === null) return [];
    const lead = records.getState().tables.leads.get(leadId ?? '');
    if (lead && isOpenLead(lead)) return [buildUpdateRequest('leads', lead, { dueAt })];
    const subject = name ? t('activities.followUpWith', { name }) : t('activities.followUp');
    // A converted lead may belong to someone else, and its customer has taken its place.
    const parent = customerId
      ? {
          customerId: keepReachableId('customers', customerId),
          opportunityId: keepReachableId('opportunities', opportunityId),
        }
      : { leadId: keepReachableId('leads', leadId) };
    // The call goes to `ownerId` where the user may assign it, and otherwise to the user.
    const assignee = teamOptions.find(({ value }) => value === ownerId);
    return [
      buildCreateRequest('activities', createId(), {
        ...parent,
        ownerId: assignee?.value,
        type: 'call',
        subject,
        dueAt,
      }),
    ];
  };
}
