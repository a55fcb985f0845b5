import type { EntityRules } from './EntityRules';

export const userRules = {
  buildFields: (payload, { company }) => ({
    companyId: company.id,
    displayName: payload.displayName,
    email: payload.email.toLowerCase(),
    role: payload.role ?? 'rep',
    territoryIds: payload.territoryIds ?? [],
    active: true,
    firstSignedInAt: null,
  }),
} satisfies EntityRules<'users'>;
