import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { DetailRow } from '@/components/detail/DetailRow';
import { HeroFact, HeroFacts } from '@/components/detail/HeroDetails';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { HandoverOfferSheet } from '@/components/reassignment/HandoverOfferSheet';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords, useCurrentUser } from '@/hooks/useRecords';
import type { User } from '@/services/api/types';
import { getUserStatus, joinTerritoryNames } from '@/utils/userChanges';

import { OpenWorkCard } from './OpenWorkCard';
import { UserStatusPill } from './UserStatusPill';

function UserFacts({ user }: { user: User }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const territories = useAllRecords('territories');
  const memberships = territories.filter(({ id }) => user.territoryIds.includes(id));
  const managedTerritories = territories.filter(({ managerId }) => managerId === user.id);
  const noTerritoryText = managedTerritories.length === 0 ? t('users.noTerritory') : null;
  return (
    <Card>
      <DetailRow icon="mail-outline" label={t('fields.email')} value={user.email} />
      <DetailRow
        icon="map-outline"
        label={t('users.territories')}
        value={joinTerritoryNames(memberships) || noTerritoryText}
      />
      <DetailRow
        icon="ribbon-outline"
        label={t('users.manages')}
        value={joinTerritoryNames(managedTerritories)}
      />
      <DetailRow
        icon="log-in-outline"
        label={t('users.firstSignIn')}
        value={user.firstSignedInAt && formatDate(user.firstSignedInAt)}
      />
    </Card>
  );
}

function UserDetails({ user }: { user: User }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const writeDirectly = useDirectWrite();
  const { offersHandover } = useLocalSearchParams<{ offersHandover?: string }>();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCurrentUser = useCurrentUser().id === user.id;
  const { id, version, email, displayName: name } = user;
  const status = getUserStatus(user);

  const setActive = (active: boolean) =>
    writeDirectly((api) => api.updateRecord('users', id, { version, active }));
  const reactivation = useAction(() => setActive(true).then(() => showMessage(t('users.invited', { name }))));
  const invitation = useAction(async () => {
    await writeDirectly((api) => api.resendInvitation(id));
    showMessage(t('users.resent', { email }));
  });

  async function deactivateUser(): Promise<void> {
    await setActive(false);
    if (!isCurrentUser) router.setParams({ offersHandover: 'true' });
  }

  return (
    <Screen>
      <Hero
        title={name}
        actions={
          <IconButton
            variant="hero"
            icon="pencil"
            label={t('common.edit')}
            onPress={() => router.push(`/admin/users/${id}/edit`)}
          />
        }
      >
        <HeroFacts>
          <UserStatusPill isOnHero user={user} />
          <HeroFact icon="briefcase-outline" text={t(`labels.role.${user.role}`)} />
        </HeroFacts>
      </Hero>
      <ScrollContent>
        <ConnectionBanner />
        {status === 'invited' && (
          <Banner tone="blue" icon="mail-unread-outline" text={t('users.notSignedInBanner', { email })} />
        )}
        {status === 'deactivated' && (
          <Banner tone="slate" icon="lock-closed-outline" text={t('users.deactivatedBanner')} />
        )}
        <UserFacts user={user} />
        <OpenWorkCard userId={id} />
        {status === 'invited' && (
          <Button
            variant="secondary"
            icon="mail-outline"
            label={t('users.resend')}
            isLoading={invitation.isRunning}
            onPress={invitation.run}
          />
        )}
        {user.active ? (
          <Button
            variant="dangerOutline"
            label={t('users.deactivate')}
            onPress={() => setIsConfirming(true)}
          />
        ) : (
          <Button
            label={t('users.reactivate')}
            isLoading={reactivation.isRunning}
            onPress={reactivation.run}
          />
        )}
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          icon="person-remove"
          title={t('users.deactivateTitle', { name })}
          message={t(isCurrentUser ? 'users.deactivateSelfMessage' : 'users.deactivateMessage')}
          confirmLabel={t('users.deactivate')}
          onConfirm={deactivateUser}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {offersHandover === 'true' && (
        <HandoverOfferSheet userId={id} onClose={() => router.setParams({ offersHandover: undefined })} />
      )}
    </Screen>
  );
}

export function UserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="users" id={id}>
      {(user) => <UserDetails user={user} />}
    </RecordLoader>
  );
}
