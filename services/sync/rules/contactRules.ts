import type { EntityRules } from './EntityRules';

export const contactRules = {
  buildFields: (payload) => ({
    customerId: payload.customerId,
    name: payload.name,
    title: payload.title ?? '',
    phone: payload.phone ?? '',
    email: payload.email ?? '',
  }),
} satisfies EntityRules<'contacts'>;
