import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openNewActivity } from '@/components/activities/openActivity';
import { CommentSheet } from '@/components/comments/CommentSheet';
import { Chip, HeroChips } from '@/components/common/Chip';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { PickerSheet } from '@/components/form/PickerSheet';
import { PinnedItems } from '@/components/integrations/PinnedItems';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { useFeed, type FeedRow } from '@/hooks/useFeed';
import { useAllRecords, useCompany, useCurrentUser, useScope, useUserName } from '@/hooks/useRecords';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import type { FeedFilter } from '@/services/api/feedApi';
import type { Activity } from '@/services/api/types';
import type { FeedSelection } from '@/utils/feed';
import { getTerritoryUserIds } from '@/utils/scope';
import { compareByName } from '@/utils/sorting';

import { ActivityEntryCard } from './ActivityEntryCard';
import { StageEntryCard } from './StageEntryCard';

const FILTERS: FeedFilter[] = ['all', 'visits', 'stages', 'mentions'];
const DEFAULT_SELECTION: FeedSelection = { filter: 'all', ownerId: null };
const EVERYONE = 'everyone';

/** The company for an admin, and otherwise the user's own territories. */
function useScopeName(): string {
  const user = useCurrentUser();
  const company = useCompany();
  const territoryNames = useAllRecords('territories')
    .filter((territory) => getTerritoryUserIds(territory).includes(user.id))
    .sort(compareByName('territories'))
    .map(({ name }) => name);
  return user.role === 'admin' ? company.name : territoryNames.join(', ');
}

interface PersonSheetProps {
  ownerId: string | null;
  onChange: (ownerId: string | null) => void;
  onClose: () => void;
}

function PersonSheet({ ownerId, onChange, onClose }: PersonSheetProps) {
  const { t } = useTranslation();
  const { teamIds, territoryIds } = useScope();
  const people = useAllRecords('users')
    .filter(
      (user) => user.active && (teamIds.has(user.id) || user.territoryIds.some((id) => territoryIds.has(id))),
    )
    .sort(compareByName('users'))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  return (
    <PickerSheet
      title={t('feed.filterByPerson')}
      options={[{ value: EVERYONE, label: t('feed.everyone') }, ...people]}
      selectedValues={[ownerId ?? EVERYONE]}
      onSelect={(value) => {
        onClose();
        onChange(value === EVERYONE ? null : value);
      }}
      onClose={onClose}
    />
  );
}

export function FeedScreen() {
  const { t } = useTranslation();
  const { filters, changeFilters, clearFilters } = useRouteFilters(DEFAULT_SELECTION);
  const filter = FILTERS.includes(filters.filter) ? filters.filter : 'all';
  const { ownerId } = filters;
  const feed = useFeed({ filter, ownerId });
  const ownerName = useUserName(ownerId);
  const scopeName = useScopeName();
  const [isPersonSheetOpen, setIsPersonSheetOpen] = useState(false);
  const [commentedActivity, setCommentedActivity] = useState<Activity | null>(null);

  const emptyActions: Record<FeedFilter, EmptyStateProps['action']> = {
    all: { label: t('feed.newActivity'), icon: 'add', onPress: () => openNewActivity() },
    visits: {
      label: t('feed.planVisit'),
      icon: 'add',
      onPress: () => openNewActivity({}, 'visit'),
    },
    stages: { label: t('feed.openPipeline'), onPress: () => router.navigate('/pipeline') },
    mentions: { label: t('feed.showAll'), variant: 'secondary', onPress: clearFilters },
  };

  function renderRow({ activity, stageChange, occurredAt, opportunity, commentCount }: FeedRow) {
    if (stageChange) return <StageEntryCard stageChange={stageChange} />;
    if (!activity) throw new Error('a feed entry has neither activity nor stageChange');
    return (
      <ActivityEntryCard
        {...{ activity, occurredAt, opportunity, commentCount }}
        onComment={setCommentedActivity}
      />
    );
  }

  return (
    <Screen>
      <Hero
        title={t('feed.title')}
        subtitle={ownerName || scopeName}
        actions={
          <IconButton
            variant={ownerId ? 'primary' : 'hero'}
            icon={ownerId ? 'person' : 'person-outline'}
            label={t('feed.filterByPerson')}
            onPress={() => setIsPersonSheetOpen(true)}
          />
        }
      >
        <HeroChips>
          {FILTERS.map((name) => (
            <Chip
              key={name}
              isOnHero
              label={t(`feed.filters.${name}`)}
              isSelected={name === filter}
              onPress={() => changeFilters({ filter: name })}
            />
          ))}
        </HeroChips>
      </Hero>
      <RecordList
        // A new selection starts at the top.
        key={`${filter}:${ownerId}`}
        list={feed}
        header={
          <>
            {feed.fetchedAt !== null && <LastUpdatedBanner figure={feed} />}
            {filter === 'all' && !ownerId && <PinnedItems />}
          </>
        }
        renderItem={renderRow}
        getItemType={(row) => (row.stageChange ? 'stageChange' : 'activity')}
        onClearFilters={ownerId ? clearFilters : undefined}
        emptyState={{
          icon: 'chatbubbles',
          title: t(`feed.empty.${filter}.title`),
          prompt: t(`feed.empty.${filter}.prompt`),
          action: emptyActions[filter],
        }}
      />
      {isPersonSheetOpen && (
        <PersonSheet
          ownerId={ownerId}
          onChange={(nextOwnerId) => changeFilters({ ownerId: nextOwnerId })}
          onClose={() => setIsPersonSheetOpen(false)}
        />
      )}
      {commentedActivity && (
        <CommentSheet activity={commentedActivity} onClose={() => setCommentedActivity(null)} />
      )}
    </Screen>
  );
}
