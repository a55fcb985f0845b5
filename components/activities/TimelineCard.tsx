import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { Text } from '@/components/common/Text';
import { useIsOnline } from '@/hooks/useApp';
import { useTimeline } from '@/hooks/useTimeline';
import type { ActivityParent } from '@/utils/activities';

import { ActivityRow } from './ActivityRow';
import { openNewActivity } from './openActivity';
import { StageChangeRow } from './StageChangeRow';

const PAGE_SIZE = 10;
const MAX_NEXT_STEP_COUNT = 3;

interface TimelineCardProps {
  parent: ActivityParent;
  title: string;
  /** Shows only this many past entries. Without it, the card has planned activities too, and can grow. */
  limit?: number;
  action?: ReactNode;
}

/** A record's activities and stage changes, for a screen that scrolls as a whole. */
export function TimelineCard({ parent, title, limit, action }: TimelineCardProps) {
  const { t } = useTranslation();
  const { planned, history, isPartial, isFetching, error, loadMore } = useTimeline(parent);
  const isOnline = useIsOnline();
  const [visibleCount, setVisibleCount] = useState(limit ?? PAGE_SIZE);
  const entries = limit ? history : [...planned, ...history];
  const isIncomplete = isPartial && (!isOnline || Boolean(error));
  const emptyText = t(isFetching ? 'common.loading' : 'activities.emptyTimeline');

  function showMore(): void {
    setVisibleCount(visibleCount + PAGE_SIZE);
    if (visibleCount + PAGE_SIZE >= entries.length) loadMore();
  }

  return (
    <Card title={title} action={action}>
      {entries
        .slice(0, visibleCount)
        .map(({ id, activity, stageChange }) =>
          activity ? (
            <ActivityRow key={id} activity={activity} />
          ) : (
            <StageChangeRow
              key={id}
              stageChange={stageChange}
              isOnOpportunity={Boolean(parent.opportunityId)}
            />
          ),
        )}
      {entries.length === 0 && (
        <Text color="muted">{isIncomplete ? t('common.partialList') : emptyText}</Text>
      )}
      {!limit && entries.length > visibleCount && (
        <Button variant="secondary" isCompact label={t('activities.showMore')} onPress={showMore} />
      )}
    </Card>
  );
}

/** The record's soonest open activities, or a prompt to plan one. */
export function NextStepCard({ parent }: { parent: ActivityParent }) {
  const { t } = useTranslation();
  const { planned } = useTimeline(parent);
  const action = <LinkButton label={t('activities.planNextStep')} onPress={() => openNewActivity(parent)} />;
  return (
    <Card title={t('activities.nextStep')} action={action}>
      {planned
        .slice(0, MAX_NEXT_STEP_COUNT)
        .map(({ id, activity }) => activity && <ActivityRow key={id} activity={activity} />)}
      {planned.length === 0 && <Text color="muted">{t('activities.noNextStep')}</Text>}
    </Card>
  );
}
