import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeader } from '@/components/common/Card';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { RecordList } from '@/components/common/RecordList';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useActivityText } from '@/hooks/useActivityText';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import { useTimeline } from '@/hooks/useTimeline';
import type { Activity } from '@/services/api/types';
import type { ActivityParent } from '@/utils/activities';
import { joinParts } from '@/utils/text';
import { addHeadings } from '@/utils/timeline';

import { ActivityIcon } from './ActivityIcon';
import { openActivity, openNewActivity } from './openActivity';
import { StageChangeRow } from './StageChangeRow';

/** An activity with its owner and its result. It has no press target of its own. */
export function ActivitySummary({ activity }: { activity: Activity }) {
  const { describeTime, describeResult } = useActivityText();
  const ownerName = useUserName(activity.ownerId);
  const { text, color = 'muted' } = describeTime(activity);
  const body = describeResult(activity) || activity.notes;
  return (
    <>
      <Row
        title={activity.subject}
        subtitle={
          <Text variant="meta" color={color}>
            {joinParts(text, ownerName)}
          </Text>
        }
        subtitleLines={2}
        leading={<ActivityIcon type={activity.type} />}
        trailing={<SyncBadge recordId={activity.id} />}
      />
      {body !== '' && <Text numberOfLines={4}>{body}</Text>}
    </>
  );
}

const ActivityEntry = memo(function ActivityEntry({ activity }: { activity: Activity }) {
  return (
    <Card onPress={() => openActivity(activity.id)}>
      <ActivitySummary activity={activity} />
    </Card>
  );
});

interface TimelineProps {
  parent: ActivityParent;
  header?: ReactNode;
  /** Keeps the list to activities of this type. */
  type?: Activity['type'];
  renderActivity?: (activity: Activity) => ReactElement;
  emptyState?: EmptyStateProps;
}

/** A record's whole timeline, as the scrolling content of a tab: planned first, then month by month. */
export function Timeline({ parent, header, type, renderActivity, emptyState }: TimelineProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { planned, history, ...listState } = useTimeline(parent, type);
  const records = useMemo(
    () => addHeadings({ planned, history }, t('activities.plannedHeading'), language),
    [planned, history, t, language],
  );
  return (
    <RecordList
      list={{ ...listState, records }}
      header={header}
      getItemType={(item) => ('heading' in item ? 'heading' : (item.activity?.type ?? 'stageChange'))}
      renderItem={(item) => {
        if ('heading' in item) return <SectionHeader title={item.heading} className="px-1 pt-1" />;
        if (item.activity)
          return renderActivity?.(item.activity) ?? <ActivityEntry activity={item.activity} />;
        return (
          <Card>
            <StageChangeRow stageChange={item.stageChange} isOnOpportunity={Boolean(parent.opportunityId)} />
          </Card>
        );
      }}
      emptyState={
        emptyState ?? {
          icon: 'calendar',
          tone: 'violet',
          title: t('activities.emptyTimelineTitle'),
          prompt: t('activities.emptyTimeline'),
          action: { label: t('activities.new'), icon: 'add', onPress: () => openNewActivity(parent) },
        }
      }
    />
  );
}
