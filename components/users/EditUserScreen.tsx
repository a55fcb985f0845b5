import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { useDirectUpdate } from '@/components/sync/useDirectUpdate';
import { usePrompt } from '@/hooks/usePrompt';
import { useAllRecords, useCurrentUser } from '@/hooks/useRecords';
import type { User } from '@/services/api/types';
import { pickChangedFields } from '@/utils/records';
import { computeUserChangeEffects, joinTerritoryNames } from '@/utils/userChanges';

import { UserForm, type UserValues } from './UserForm';

function EditUserForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const { updateDirectly, conflictSheet } = useDirectUpdate();
  const { prompt, askUser } = usePrompt<string, boolean>();
  const territories = useAllRecords('territories');
  const isCurrentUser = useCurrentUser().id === user.id;

  async function confirmEffects(values: UserValues): Promise<boolean> {
    const effects = computeUserChangeEffects(territories, user.id, values);
    const name = values.displayName;
    const from = joinTerritoryNames(effects.leftTerritories);
    const to = joinTerritoryNames(effects.joinedTerritories);
    const unmanagedNames = joinTerritoryNames(effects.unmanagedTerritories);
    const paragraphs = [
      from && t(to ? 'users.actualsMove' : 'users.actualsLeave', { name, from, to }),
      unmanagedNames && t('users.stopsManaging', { name, territories: unmanagedNames }),
      isCurrentUser && values.role !== 'admin' && t('users.losesAdmin'),
    ].filter(Boolean);
    return paragraphs.length === 0 || askUser(paragraphs.join('\n\n'));
  }

  /** Resolves with true when the user has left a territory. */
  async function saveUser(values: UserValues): Promise<boolean> {
    const changes = pickChangedFields(user, values);
    if (Object.keys(changes).length === 0) return false;
    const isSaved = await updateDirectly(user.version, (api, version) =>
      api.updateRecord('users', user.id, { ...changes, version }),
    );
    return isSaved && user.territoryIds.some((territoryId) => !values.territoryIds.includes(territoryId));
  }

  function openUser(isMoved: boolean): void {
    router.dismissTo(`/admin/users/${user.id}${isMoved ? '?offersHandover=true' : ''}`);
  }

  return (
    <>
      <UserForm user={user} confirmSave={confirmEffects} onSave={saveUser} onSaved={openUser} />
      {prompt && (
        <ConfirmSheet
          isDestructive={false}
          title={t('users.confirmTitle')}
          message={prompt.question}
          confirmLabel={t('common.save')}
          onConfirm={() => prompt.answer(true)}
          onClose={() => prompt.answer(false)}
        />
      )}
      {conflictSheet}
    </>
  );
}

export function EditUserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="users" id={id} isSnapshot>
      {(user) => <EditUserForm user={user} />}
    </RecordLoader>
  );
}
