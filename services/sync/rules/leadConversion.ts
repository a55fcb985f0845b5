/**
 * Predicts a conversion. The app names the id of each record that it creates. Where a request to the fake
 * server names none, the lead's id stands in, which is unique in the other tables too.
 */
import { hasSameContact } from '@/utils/duplicates';

import type { Lead, Schemas } from '../../api/types';
import { activityRules } from './activityRules';
import { contactRules } from './contactRules';
import { customerRules } from './customerRules';
import { buildRecordBase, type RuleContext } from './EntityRules';
import { opportunityRules } from './opportunityRules';

export type ConversionPayload = Omit<Schemas['LeadConvert'], 'version'>;

function addCustomer(
  lead: Lead,
  { customer }: ConversionPayload,
  ownerId: string,
  context: RuleContext,
): string {
  const { id = lead.id, name, phone, ...values } = customer ?? {};
  const payload = {
    ...values,
    ownerId,
    name: name ?? (lead.company || lead.name),
    phone: phone ?? lead.phone,
  };
  if (!context.draft.get('customers', id)) {
    const fields = customerRules.buildFields(payload, context);
    context.draft.put('customers', { ...fields, ...buildRecordBase(id, context) });
  }
  return id;
}

function addContact(
  lead: Lead,
  { contactId }: ConversionPayload,
  customerId: string,
  context: RuleContext,
): void {
  const { draft, company } = context;
  const isPresent = contactId
    ? draft.get('contacts', contactId)
    : hasSameContact(draft.list('contacts'), customerId, lead, company.phoneRegion);
  if (isPresent) return;
  const fields = contactRules.buildFields({
    customerId,
    name: lead.name,
    phone: lead.phone,
    email: lead.email,
  });
  draft.put('contacts', { ...fields, ...buildRecordBase(contactId ?? lead.id, context) });
}

function attachFollowUps(lead: Lead, customerId: string, context: RuleContext): void {
  const { draft } = context;
  const customerName = draft.get('customers', customerId)?.name ?? null;
  for (const activity of draft.list('activities')) {
    if (activity.leadId !== lead.id || activity.customerId !== null) continue;
    const attachedActivity = { ...activity, customerId, customerName };
    draft.put('activities', attachedActivity);
    activityRules.applySideEffects(attachedActivity, activity, context);
  }
}

export function applyLeadConversion(lead: Lead, payload: ConversionPayload, context: RuleContext): void {
  const { draft, user, occurredAt } = context;
  const ownerId = draft.get('users', lead.ownerId)?.active ? lead.ownerId : user.id;
  const customerId = payload.linkCustomerId ?? addCustomer(lead, payload, ownerId, context);
  addContact(lead, payload, customerId, context);
  attachFollowUps(lead, customerId, context);

  const opportunityId = payload.opportunity ? (payload.opportunity.id ?? lead.id) : null;
  if (payload.opportunity && opportunityId && !draft.get('opportunities', opportunityId)) {
    const fields = opportunityRules.buildFields({ ...payload.opportunity, customerId, ownerId }, context);
    draft.put('opportunities', { ...fields, ...buildRecordBase(opportunityId, context) });
  }
  draft.patch('leads', lead.id, {
    status: 'converted',
    convertedCustomerId: customerId,
    convertedOpportunityId: opportunityId,
    routingStatus: lead.routingStatus === 'pending' ? null : lead.routingStatus,
    updatedAt: occurredAt,
    updatedById: user.id,
  });
}
