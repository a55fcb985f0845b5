import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { PickerSheet } from '@/components/form/PickerSheet';
import { HandoverOfferSheet } from '@/components/reassignment/HandoverOfferSheet';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useAction } from '@/hooks/useAction';
import { usePeopleOptions } from '@/hooks/usePeopleOptions';
import { usePrompt } from '@/hooks/usePrompt';
import { useAllRecords } from '@/hooks/useRecords';
import type { User } from '@/services/api/types';
import { toggleValue } from '@/utils/sets';
import { computeUserChangeEffects } from '@/utils/userChanges';

import { useTerritoryUpdate, type TerritorySheetProps } from './useTerritoryUpdate';

export function MembersSheet({ territory, onClose }: TerritorySheetProps) {
  const { t } = useTranslation();
  const { updateTerritory, conflictSheet } = useTerritoryUpdate(territory);
  const { prompt, askUser } = usePrompt<User[], boolean>();
  const territories = useAllRecords('territories');
  const peopleOptions = usePeopleOptions();
  const [memberIds, setMemberIds] = useState(territory.memberIds);
  const [offeredUserIds, setOfferedUserIds] = useState<string[]>([]);
  const currentOptions = peopleOptions.filter(({ value }) => territory.memberIds.includes(value));
  const otherOptions = peopleOptions.filter(
    ({ user }) => user.active && !territory.memberIds.includes(user.id),
  );
  const { name } = territory;
  const isEdited =
    memberIds.length !== territory.memberIds.length ||
    memberIds.some((id) => !territory.memberIds.includes(id));

  function showOffers(userIds: string[]): void {
    setOfferedUserIds(userIds);
    if (userIds.length === 0) onClose();
  }

  function takesActualsAway({ id, role, territoryIds }: User): boolean {
    const nextIds = territoryIds.filter((territoryId) => territoryId !== territory.id);
    return (
      computeUserChangeEffects(territories, id, { role, territoryIds: nextIds }).leftTerritories.length > 0
    );
  }

  const submission = useAction(async () => {
    const leavingUsers = currentOptions
      .map(({ user }) => user)
      .filter((user) => !memberIds.includes(user.id) && takesActualsAway(user));
    if (leavingUsers.length > 0 && !(await askUser(leavingUsers))) return;
    const isSaved = await updateTerritory({ memberIds });
    showOffers(isSaved ? leavingUsers.map(({ id }) => id) : []);
  });

  if (offeredUserIds.length > 0) {
    const [userId, ...remainingIds] = offeredUserIds;
    return <HandoverOfferSheet key={userId} userId={userId} onClose={() => showOffers(remainingIds)} />;
  }
  return (
    <>
      <PickerSheet
        isMultiple
        title={t('territories.membersOf', { name })}
        options={[...currentOptions, ...otherOptions]}
        selectedValues={memberIds}
        hasUnsavedInput={isEdited}
        onSelect={(userId) => setMemberIds(toggleValue(memberIds, userId))}
        onClose={onClose}
      >
        <ConnectionBanner />
        <Text variant="meta" color="muted">
          {t('territories.membersHint')}
        </Text>
        <SheetActions
          label={t('common.save')}
          isLoading={submission.isRunning}
          onPress={submission.run}
          onCancel={onClose}
        />
      </PickerSheet>
      {prompt && (
        <ConfirmSheet
          title={t('territories.removeTitle', { name, count: prompt.question.length })}
          message={t('territories.removeMessage', {
            name,
            people: prompt.question.map(({ displayName }) => displayName).join(', '),
          })}
          confirmLabel={t('territories.remove')}
          onConfirm={() => prompt.answer(true)}
          onClose={() => prompt.answer(false)}
        />
      )}
      {conflictSheet}
    </>
  );
}
