import type { EntityRules } from './EntityRules';

export const territoryRules = {
  buildFields: (payload, { company }) => ({
    companyId: company.id,
    name: payload.name,
    parentId: payload.parentId ?? null,
    managerId: payload.managerId ?? null,
    memberIds: payload.memberIds ?? [],
  }),
  applyDeletion({ id }, { draft }) {
    for (const target of draft.list('targets')) {
      if (target.territoryId === id) draft.remove('targets', target.id);
    }
    for (const user of draft.list('users').filter(({ territoryIds }) => territoryIds.includes(id))) {
      const territoryIds = user.territoryIds.filter((territoryId) => territoryId !== id);
      draft.patch('users', user.id, { territoryIds, version: user.version + 1 });
    }
  },
} satisfies EntityRules<'territories'>;
