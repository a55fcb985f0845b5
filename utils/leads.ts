import type { Lead } from '@/services/api/types';

import { compareBy, type Comparator } from './sorting';

export type LeadStatus = Lead['status'];

export const OPEN_LEAD_STATUSES: LeadStatus[] = ['new', 'contacted', 'qualified'];
export const LEAD_STATUSES: LeadStatus[] = [...OPEN_LEAD_STATUSES, 'converted', 'disqualified'];
export const LEAD_SOURCES: Lead['source'][] = ['manual', 'contacts', 'import', 'web', 'workflow'];

/** `leads/transitions.py` on the server has the same table. */
const NEXT_STATUSES: Record<LeadStatus, LeadStatus[]> = {
  new: ['contacted', 'disqualified'],
  contacted: ['qualified', 'disqualified'],
  qualified: ['converted', 'disqualified'],
  disqualified: ['new'],
  converted: [],
};

export function canChangeStatus(currentStatus: LeadStatus, nextStatus: LeadStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function isOpenLead(lead: Pick<Lead, 'status'>): boolean {
  return OPEN_LEAD_STATUSES.includes(lead.status);
}

export function countLeadsByStatus(leads: Lead[]): Record<LeadStatus, number> {
  const counts = { new: 0, contacted: 0, qualified: 0, disqualified: 0, converted: 0 };
  for (const { status } of leads) counts[status] += 1;
  return counts;
}

// Sorts after every instant.
const UNDATED_SORT_KEY = '~';
const compareDueTimes = compareBy<Lead>((lead) => lead.dueAt ?? UNDATED_SORT_KEY);

/** The server's `sort=dueAt`: leads with a due time, earliest first, then the others, newest first. */
export const compareByDueTime: Comparator<Lead> = (first, second) => {
  if (first.dueAt || second.dueAt || first.createdAt === second.createdAt)
    return compareDueTimes(first, second);
  return first.createdAt > second.createdAt ? -1 : 1;
};
