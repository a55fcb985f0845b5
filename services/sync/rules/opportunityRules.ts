import { computeLineTotal, type LineItem } from '@/utils/lineItems';
import { sortStages } from '@/utils/stageRules';

import type { Opportunity, Schemas, Stage } from '../../api/types';
import type { EntityRules, RuleContext } from './EntityRules';

function buildLineItems(
  inputs: Schemas['LineItemInput'][],
  storedLines: LineItem[],
  { draft }: RuleContext,
): LineItem[] {
  return inputs.map(({ productId, name, quantity, unitPrice }) => {
    const defaults =
      storedLines.find((line) => line.productId === productId) ?? draft.get('products', productId);
    return {
      productId,
      quantity,
      name: name ?? defaults?.name ?? '',
      unitPrice: unitPrice ?? defaults?.unitPrice ?? '0',
    };
  });
}

function deriveAmount(lineItems: LineItem[], currency: string): { amount?: string } {
  return lineItems.length > 0 ? { amount: computeLineTotal(lineItems, currency) } : {};
}

function buildStageFields(
  stage: Stage | undefined,
  payload: { probability?: number | null; lostReason?: string | null },
  { occurredAt }: RuleContext,
) {
  const isClosed = stage !== undefined && stage.kind !== 'open';
  return {
    stageEnteredAt: occurredAt,
    probability: payload.probability ?? stage?.defaultProbability ?? 0,
    closedAt: isClosed ? occurredAt : null,
    lostReason: stage?.kind === 'lost' ? (payload.lostReason ?? null) : null,
  };
}

function recordStageChange(opportunity: Opportunity, sourceId: string, context: RuleContext): void {
  const { draft, user, occurredAt } = context;
  const source = draft.get('stages', sourceId);
  const destination = draft.get('stages', opportunity.stageId);
  if (!source || !destination) return;
  draft.put('stageChanges', {
    // The server assigns the real id. This one is the same on every pass over the queue.
    id: [opportunity.id, destination.id, occurredAt].join(':'),
    createdAt: occurredAt,
    updatedAt: occurredAt,
    occurredAt,
    opportunityId: opportunity.id,
    opportunityTitle: opportunity.title,
    customerId: opportunity.customerId,
    customerName: opportunity.customerName,
    ownerId: user.id,
    fromStageId: source.id,
    fromStageName: source.name,
    toStageId: destination.id,
    toStageName: destination.name,
    toStageKind: destination.kind,
    amount: opportunity.amount,
    currency: opportunity.currency,
  });
}

export const opportunityRules = {
  buildFields(payload, context) {
    const { draft, user, company, occurredAt } = context;
    const stage = draft.get('stages', payload.stageId) ?? sortStages(draft.list('stages')).at(0);
    const currency = payload.currency ?? company.currency;
    const lineItems = buildLineItems(payload.lineItems ?? [], [], context);
    return {
      customerId: payload.customerId,
      customerName: draft.get('customers', payload.customerId)?.name ?? '',
      title: payload.title,
      amount: payload.amount ?? null,
      currency,
      lineItems,
      stageId: stage?.id ?? '',
      lastOpenStageId: null,
      expectedClose: payload.expectedClose ?? null,
      ownerId: payload.ownerId ?? user.id,
      lastActivityAt: occurredAt,
      ...deriveAmount(lineItems, currency),
      ...buildStageFields(stage, payload, context),
    };
  },
  deriveChanges(opportunity, payload, context) {
    const lineItems = buildLineItems(
      payload.lineItems ?? opportunity.lineItems,
      opportunity.lineItems,
      context,
    );
    const changes = { lineItems, ...deriveAmount(lineItems, payload.currency ?? opportunity.currency) };
    if (!payload.stageId || payload.stageId === opportunity.stageId) return changes;

    const stageFields = buildStageFields(context.draft.get('stages', payload.stageId), payload, context);
    const lastOpenStageId = opportunity.closedAt ? opportunity.lastOpenStageId : opportunity.stageId;
    const isLatestActivity = Date.parse(context.occurredAt) > Date.parse(opportunity.lastActivityAt);
    return {
      ...changes,
      ...stageFields,
      lastOpenStageId: stageFields.closedAt ? lastOpenStageId : null,
      lastActivityAt: isLatestActivity ? context.occurredAt : opportunity.lastActivityAt,
    };
  },
  applySideEffects(opportunity, previousOpportunity, context) {
    if (opportunity.stageId === previousOpportunity?.stageId) return;
    if (previousOpportunity) recordStageChange(opportunity, previousOpportunity.stageId, context);
    if (context.draft.get('stages', opportunity.stageId)?.kind === 'won') {
      context.draft.patch('customers', opportunity.customerId, { lifecycle: 'active' });
    }
  },
  applyDeletion({ id }, { draft }) {
    for (const entity of ['activities', 'documents'] as const) {
      for (const child of draft.list(entity)) {
        if (child.opportunityId === id) draft.patch(entity, child.id, { opportunityId: null });
      }
    }
    for (const change of draft.list('stageChanges')) {
      if (change.opportunityId === id) draft.remove('stageChanges', change.id);
    }
    for (const lead of draft.list('leads')) {
      if (lead.convertedOpportunityId === id) draft.patch('leads', lead.id, { convertedOpportunityId: null });
    }
  },
} satisfies EntityRules<'opportunities'>;
