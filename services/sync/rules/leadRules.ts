import type { EntityRules } from './EntityRules';
import { applyLeadConversion } from './leadConversion';

export const leadRules = {
  buildFields: (payload, { user }) => ({
    name: payload.name,
    company: payload.company ?? '',
    phone: payload.phone ?? '',
    email: payload.email ?? '',
    notes: payload.notes ?? '',
    source: payload.source ?? 'manual',
    status: 'new',
    ownerId: payload.ownerId ?? user.id,
    disqualifyReason: null,
    convertedCustomerId: null,
    convertedOpportunityId: null,
    dueAt: payload.dueAt ?? null,
    routingStatus: null,
  }),
  deriveChanges(lead, { status = lead.status, ownerId }) {
    const endsRouting = lead.routingStatus === 'pending' && (Boolean(ownerId) || status === 'disqualified');
    return {
      ...(status !== 'disqualified' && { disqualifyReason: null }),
      ...(endsRouting && { routingStatus: null }),
    };
  },
  applySideEffects(lead, previousLead, { draft }) {
    if (!previousLead || previousLead.name === lead.name) return;
    for (const activity of draft.list('activities')) {
      if (activity.leadId === lead.id) draft.patch('activities', activity.id, { leadName: lead.name });
    }
  },
  applyDeletion(lead, { draft }) {
    for (const activity of draft.list('activities')) {
      if (activity.leadId === lead.id) draft.patch('activities', activity.id, { leadId: null });
    }
  },
  applyConversion: applyLeadConversion,
} satisfies EntityRules<'leads'>;
