import { ApiError } from '@/services/api/ApiError';
import type { Lead, Schemas } from '@/services/api/types';
import { findMatchingCustomers } from '@/utils/duplicates';
import { canChangeStatus } from '@/utils/leads';

import { createRuleError, type FakeRequest } from '../FakeRequest';
import { routeNewLead } from '../routing';
import { canRead, getReadable } from '../visibility';
import type { EntityChecks } from './EntityChecks';

export function findLeadMatches(
  request: FakeRequest,
  lead: Lead,
  customerName = '',
): Schemas['CustomerMatches'] {
  const details = { names: [lead.name, lead.company, customerName], phone: lead.phone };
  const matches = findMatchingCustomers(
    request.draft.list('customers'),
    details,
    request.company.phoneRegion,
  );
  const matchingCustomers = matches.filter((customer) => canRead(request, 'customers', customer));
  return { matchingCustomers, hasHiddenMatch: matches.length > matchingCustomers.length };
}

function checkNotConverted(lead: Lead): void {
  if (lead.status === 'converted') throw createRuleError('lead_converted');
}

function createTransitionError(): ApiError {
  return createRuleError('invalid_lead_transition', { status: 'invalid_lead_transition' });
}

export const leadChecks: EntityChecks<'leads'> = {
  checkCreate(payload) {
    if (payload.name.trim() === '') throw createRuleError('validation_failed', { name: 'required' });
  },
  checkUpdate(lead, { status = lead.status, disqualifyReason = lead.disqualifyReason }) {
    checkNotConverted(lead);
    if (status === 'converted' || (status !== lead.status && !canChangeStatus(lead.status, status)))
      throw createTransitionError();
    if (status === 'disqualified' && !disqualifyReason?.trim())
      throw createRuleError('disqualify_reason_required', { disqualifyReason: 'required' });
  },
  checkDelete: checkNotConverted,
  checkConversion(lead, { linkCustomerId, customer, allowDuplicate }, request) {
    if (linkCustomerId) getReadable(request, 'customers', linkCustomerId);
    checkNotConverted(lead);
    if (!canChangeStatus(lead.status, 'converted')) throw createTransitionError();
    if (linkCustomerId || allowDuplicate) return;
    const matches = findLeadMatches(request, lead, customer?.name ?? '');
    if (matches.hasHiddenMatch || matches.matchingCustomers.length > 0) {
      const detail = 'a customer has the same name or phone';
      throw new ApiError(409, { code: 'duplicate_customer', detail, ...matches });
    }
  },
  afterWrite(lead, previousLead, request) {
    if (!previousLead) routeNewLead(request, lead);
  },
  matchesParams: ({ dueAt }, { dueBefore }) =>
    !dueBefore || (dueAt !== null && Date.parse(dueAt) < Date.parse(dueBefore)),
};
