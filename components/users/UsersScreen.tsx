import { router } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { Card, CardFooter } from '@/components/common/Card';
import { Chip, HeroChips } from '@/components/common/Chip';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RecordList } from '@/components/common/RecordList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { useDescribeUser } from '@/hooks/usePeopleOptions';
import { useRecordList } from '@/hooks/useRecordList';
import { useAllRecords } from '@/hooks/useRecords';
import type { User } from '@/services/api/types';
import { getSearchText } from '@/utils/search';
import { compareBy } from '@/utils/sorting';
import { getUserStatus, type UserStatus } from '@/utils/userChanges';

import { UserStatusPill } from './UserStatusPill';

const FILTER_STATUSES = [null, 'invited', 'deactivated'] as const;

const compareActiveFirst = compareBy<User>((user) => `${user.active ? 0 : 1}${getSearchText('users', user)}`);

const UserCard = memo(function UserCard({ user }: { user: User }) {
  const describeUser = useDescribeUser();
  return (
    <Card onPress={() => router.push(`/admin/users/${user.id}`)}>
      <Row
        title={user.displayName}
        subtitle={user.email}
        leading={<Avatar isRound name={user.displayName} />}
        trailing={getUserStatus(user) !== 'active' && <UserStatusPill user={user} />}
      />
      <CardFooter icon="briefcase-outline" text={describeUser(user)} />
    </Card>
  );
});

export function UsersScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<UserStatus | null>(null);
  const users = useAllRecords('users');
  const filter = useCallback((user: User) => status === null || getUserStatus(user) === status, [status]);
  const list = useRecordList('users', { query, filter, compare: compareActiveFirst });
  const inviteAction = {
    label: t('users.invite'),
    icon: 'add' as const,
    onPress: () => router.push('/admin/users/new'),
  };

  function getChipLabel(chipStatus: UserStatus | null): string {
    if (chipStatus === null) return t('common.all');
    const count = users.filter((user) => getUserStatus(user) === chipStatus).length;
    return `${t(`users.status.${chipStatus}`)} ${count}`;
  }

  function clearSearch(): void {
    setQuery('');
    setStatus(null);
  }

  return (
    <Screen>
      <Hero
        title={t('users.title')}
        subtitle={t('users.count', { count: users.filter(({ active }) => active).length })}
        actions={<IconButton variant="primary" {...inviteAction} />}
      >
        <SearchBar query={query} onChangeQuery={setQuery} placeholder={t('users.search')} />
        <HeroChips>
          {FILTER_STATUSES.map((chipStatus) => (
            <Chip
              key={String(chipStatus)}
              isOnHero
              label={getChipLabel(chipStatus)}
              isSelected={chipStatus === status}
              onPress={() => setStatus(chipStatus)}
            />
          ))}
        </HeroChips>
      </Hero>
      <RecordList
        list={list}
        header={
          users.length === 1 && (
            <Banner
              tone="blue"
              icon="person-add-outline"
              text={t('users.emptyPrompt')}
              action={{ label: t('users.submitInvitation'), onPress: inviteAction.onPress }}
            />
          )
        }
        renderItem={(user) => <UserCard user={user} />}
        onClearFilters={query !== '' || status !== null ? clearSearch : undefined}
        emptyState={{
          icon: 'people',
          title: t('users.emptyTitle'),
          prompt: t('users.emptyPrompt'),
          action: inviteAction,
        }}
      />
    </Screen>
  );
}
