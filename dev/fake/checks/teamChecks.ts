import type { Territory, User } from '@/services/api/types';
import { getSubtreeIds } from '@/utils/scope';
import { normalizeText } from '@/utils/search';
import { toggleValue } from '@/utils/sets';
import { listValidParentIds } from '@/utils/territoryTree';

import { createRuleError, type FakeRequest } from '../FakeRequest';
import { getReadable } from '../visibility';
import type { EntityChecks } from './EntityChecks';

function refuseField(fieldName: string, code: string): never {
  throw createRuleError(code, { [fieldName]: code });
}

function listToggledIds(ids: string[], previousIds: string[] = []): string[] {
  return previousIds.reduce(toggleValue, ids);
}

function checkPosition(
  id: string | null,
  name: string,
  parentId: string | null,
  { draft }: FakeRequest,
): void {
  const territories = draft.list('territories');
  if (parentId && !listValidParentIds(territories, id).has(parentId)) {
    const isCycle = id !== null && getSubtreeIds(territories, [id]).has(parentId);
    refuseField('parentId', isCycle ? 'territory_cycle' : 'territory_too_deep');
  }
  const siblings = territories.filter((territory) => territory.parentId === parentId && territory.id !== id);
  if (siblings.some((sibling) => normalizeText(sibling.name) === normalizeText(name)))
    refuseField('name', 'territory_name_taken');
}

function checkManager(managerId: Territory['managerId'] | undefined, request: FakeRequest): void {
  if (managerId && getReadable(request, 'users', managerId).role === 'rep')
    refuseField('managerId', 'manager_role_required');
}

export const territoryChecks: EntityChecks<'territories'> = {
  checkCreate({ name, parentId = null, managerId }, request) {
    checkPosition(null, name, parentId, request);
    checkManager(managerId, request);
  },
  checkUpdate(territory, { name = territory.name, parentId = territory.parentId, managerId }, request) {
    checkPosition(territory.id, name, parentId, request);
    checkManager(managerId, request);
  },
  checkDelete({ id }, { draft }) {
    if (draft.list('territories').some(({ parentId }) => parentId === id))
      throw createRuleError('territory_has_children');
    if (draft.list('customers').some(({ territoryId }) => territoryId === id))
      throw createRuleError('territory_has_customers');
  },
  afterWrite(territory, previousTerritory, request) {
    for (const userId of listToggledIds(territory.memberIds, previousTerritory?.memberIds)) {
      const { territoryIds, version } = getReadable(request, 'users', userId);
      request.draft.patch('users', userId, {
        territoryIds: toggleValue(territoryIds, territory.id),
        version: version + 1,
      });
    }
  },
};

function checkEmail(email: string | undefined, otherUsers: User[]): void {
  const otherUser = otherUsers.find((user) => user.email === email?.toLowerCase());
  if (otherUser) refuseField('email', otherUser.active ? 'email_taken' : 'email_taken_by_inactive_user');
}

export const userChecks: EntityChecks<'users'> = {
  checkCreate: ({ email }, { draft }) => checkEmail(email, draft.list('users')),
  checkUpdate(user, { email, active = user.active, role = user.role }, { draft }) {
    const otherUsers = draft.list('users').filter(({ id }) => id !== user.id);
    checkEmail(email, otherUsers);
    if (![{ active, role }, ...otherUsers].some((other) => other.active && other.role === 'admin'))
      refuseField(active ? 'role' : 'active', 'last_admin');
  },
  afterWrite(user, previousUser, { draft }) {
    const toggledIds = listToggledIds(user.territoryIds, previousUser?.territoryIds);
    for (const { id, memberIds, managerId, version } of draft.list('territories')) {
      if (toggledIds.includes(id))
        draft.patch('territories', id, { memberIds: toggleValue(memberIds, user.id), version: version + 1 });
      if (user.role === 'rep' && managerId === user.id)
        draft.patch('territories', id, { managerId: null, version: version + 1 });
    }
  },
};
