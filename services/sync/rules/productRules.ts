import type { EntityRules } from './EntityRules';

export const productRules = {
  buildFields: (payload, { company }) => ({
    code: payload.code,
    name: payload.name,
    unitPrice: payload.unitPrice,
    currency: payload.currency ?? company.currency,
    description: payload.description ?? '',
    active: payload.active ?? true,
  }),
} satisfies EntityRules<'products'>;
