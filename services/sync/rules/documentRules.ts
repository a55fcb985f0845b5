import type { EntityRules } from './EntityRules';

export const documentRules = {
  buildFields: ({ customerId, opportunityId, title, url }, { draft, user }) => ({
    customerId: draft.get('opportunities', opportunityId)?.customerId ?? customerId ?? '',
    opportunityId: opportunityId ?? null,
    title,
    url,
    createdById: user.id,
  }),
} satisfies EntityRules<'documents'>;
