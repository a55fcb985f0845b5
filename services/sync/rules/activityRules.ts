import { isContact } from '@/utils/activities';

import type { Activity } from '../../api/types';
import type { EntityRules, OwnFields, RuleContext } from './EntityRules';

type ActivityFields = OwnFields<'activities'>;

const NO_POSITION = { checkInLat: null, checkInLng: null, checkInAccuracy: null };

function deriveParents(
  { customerId: requestedCustomerId, leadId, opportunityId }: ActivityFields,
  { draft }: RuleContext,
  previous?: Activity,
): Pick<Activity, 'customerId' | 'customerName' | 'leadName'> {
  const opportunity = draft.get('opportunities', opportunityId);
  const lead = draft.get('leads', leadId);
  const customerId = opportunity?.customerId ?? lead?.convertedCustomerId ?? requestedCustomerId;
  const previousCustomerName = customerId === previous?.customerId ? previous.customerName : null;
  const previousLeadName = leadId === previous?.leadId ? previous.leadName : null;
  return {
    customerId,
    customerName:
      opportunity?.customerName ?? draft.get('customers', customerId)?.name ?? previousCustomerName,
    leadName: lead?.name ?? previousLeadName,
  };
}

function deriveFields(fields: ActivityFields, context: RuleContext, previous?: Activity) {
  const done = fields.done || fields.checkOutAt !== null;
  return {
    ...deriveParents(fields, context, previous),
    ...(fields.checkInAt === null && NO_POSITION),
    done,
    completedAt: done ? (fields.checkOutAt ?? fields.completedAt ?? context.occurredAt) : null,
    outcome: fields.type === 'call' ? fields.outcome : null,
  };
}

function isLater(instant: string, otherInstant: string | null): boolean {
  return otherInstant === null || Date.parse(instant) > Date.parse(otherInstant);
}

export const activityRules = {
  buildFields(payload, context) {
    const fields: ActivityFields = {
      type: payload.type,
      subject: payload.subject,
      notes: payload.notes ?? '',
      dueAt: payload.dueAt ?? null,
      done: payload.done ?? false,
      completedAt: null,
      outcome: payload.outcome ?? null,
      result: payload.result ?? null,
      ownerId: payload.ownerId ?? context.user.id,
      customerId: payload.customerId ?? null,
      customerName: null,
      leadId: payload.leadId ?? null,
      leadName: null,
      opportunityId: payload.opportunityId ?? null,
      checkInAt: payload.checkInAt ?? null,
      checkInLat: payload.checkInLat ?? null,
      checkInLng: payload.checkInLng ?? null,
      checkInAccuracy: payload.checkInAccuracy ?? null,
      checkOutAt: payload.checkOutAt ?? null,
      photoUrls: [],
      externalRef: payload.externalRef ?? null,
    };
    return { ...fields, ...deriveFields(fields, context) };
  },
  deriveChanges: (activity, payload, context) => deriveFields({ ...activity, ...payload }, context, activity),
  // Undoing a completion moves the parents' dates back too, which only the server can compute.
  applySideEffects(activity, previousActivity, { draft }) {
    const { completedAt } = activity;
    if (completedAt === null) return;
    const lead = draft.get('leads', activity.leadId);
    if (lead?.status === 'new' && !previousActivity?.done)
      draft.patch('leads', lead.id, { status: 'contacted' });

    const opportunity = draft.get('opportunities', activity.opportunityId);
    if (opportunity && isLater(completedAt, opportunity.lastActivityAt)) {
      draft.patch('opportunities', opportunity.id, { lastActivityAt: completedAt });
    }
    const customer = draft.get('customers', activity.customerId);
    if (customer && isContact(activity) && isLater(completedAt, customer.lastContactAt)) {
      const lifecycle = customer.lifecycle === 'at_risk' ? 'active' : customer.lifecycle;
      draft.patch('customers', customer.id, { lastContactAt: completedAt, lifecycle });
    }
  },
  applyDeletion(activity, { draft }) {
    for (const comment of draft.list('comments')) {
      if (comment.activityId === activity.id) draft.remove('comments', comment.id);
    }
  },
} satisfies EntityRules<'activities'>;
