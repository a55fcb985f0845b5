import type { EntityRules } from './EntityRules';

export const targetRules = {
  buildFields: (payload, { draft, company }) => ({
    territoryId: payload.territoryId,
    ownerUserId: payload.ownerUserId ?? null,
    parentTargetId: payload.parentTargetId ?? null,
    periodType: payload.periodType,
    periodStart: payload.periodStart,
    amount: payload.amount,
    currency: payload.currency ?? (draft.get('targets', payload.parentTargetId) ?? company).currency,
  }),
} satisfies EntityRules<'targets'>;
