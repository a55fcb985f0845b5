import type { CreatePayload, Lead } from '@/services/api/types';
import type { LeadStatus } from '@/utils/leads';

import type { TestUser } from './fakeCompany';

const STEPS_BY_STATUS: Record<LeadStatus, LeadStatus[]> = {
  new: [],
  contacted: ['contacted'],
  qualified: ['contacted', 'qualified'],
  converted: ['contacted', 'qualified', 'converted'],
  disqualified: ['disqualified'],
};

export function changeLeadStatus(
  { api }: TestUser,
  { id, version }: Lead,
  status: LeadStatus,
): Promise<Lead> {
  if (status === 'converted') return api.convertLead(id, { version });
  return api.updateRecord('leads', id, {
    version,
    status,
    ...(status === 'disqualified' && { disqualifyReason: 'No budget' }),
  });
}

/** Create Omar Haddad of Cobalt Foods, and move him to `status` through the API. */
export async function createLead(
  owner: TestUser,
  status: LeadStatus = 'new',
  values: Partial<CreatePayload<'leads'>> = {},
): Promise<Lead> {
  const defaults = { name: 'Omar Haddad', company: 'Cobalt Foods', phone: '(202) 555-0101' };
  let lead = await owner.api.createRecord('leads', { ...defaults, ...values });
  for (const step of STEPS_BY_STATUS[status]) lead = await changeLeadStatus(owner, lead, step);
  return lead;
}
