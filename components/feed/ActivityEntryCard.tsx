import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openActivity } from '@/components/activities/openActivity';
import { CommentPreview } from '@/components/comments/CommentPreview';
import { Avatar } from '@/components/common/Avatar';
import { Card, CardFooter } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { PhotoStrip } from '@/components/visits/PhotoStrip';
import { useActivityText } from '@/hooks/useActivityText';
import type { FeedRow } from '@/hooks/useFeed';
import { useFormat } from '@/hooks/useFormat';
import { useCachedRecord, useUserName } from '@/hooks/useRecords';
import { useTimeAgo } from '@/hooks/useTimeAgo';
import type { Activity } from '@/services/api/types';
import { ACTIVITY_TONES } from '@/theme/tones';
import { getParentName } from '@/utils/activities';
import { joinParts, truncateName } from '@/utils/text';

const RESULT_LINE_COUNT = 5;

interface ActivityEntryCardProps extends Pick<FeedRow, 'occurredAt' | 'opportunity' | 'commentCount'> {
  activity: Activity;
  onComment: (activity: Activity) => void;
}

export const ActivityEntryCard = memo(function ActivityEntryCard(props: ActivityEntryCardProps) {
  const { activity, occurredAt, commentCount, onComment } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const ownerName = useUserName(activity.ownerId);
  const timeAgo = useTimeAgo(occurredAt);
  const opportunity = useCachedRecord('opportunities', activity.opportunityId) ?? props.opportunity;
  const result = useActivityText().describeResult(activity) || activity.notes;

  return (
    <Card>
      <Touchable feedback="surface" onPress={() => openActivity(activity.id)} className="gap-2.5">
        <Row
          title={ownerName}
          subtitle={joinParts(truncateName(getParentName(activity)), timeAgo)}
          subtitleLines={4}
          leading={<Avatar name={ownerName} isRound />}
          trailing={
            <SyncBadge recordId={activity.id}>
              <Pill tone={ACTIVITY_TONES[activity.type]} label={t(`labels.activityType.${activity.type}`)} />
            </SyncBadge>
          }
        />
        <View className="gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {activity.subject}
          </Text>
          {result !== '' && <Text numberOfLines={RESULT_LINE_COUNT}>{result}</Text>}
        </View>
        {opportunity && (
          <CardFooter
            icon="wallet-outline"
            text={opportunity.title}
            trailing={
              opportunity.amount !== null && (
                <Text variant="metaStrong" color="muted">
                  {formatMoney(opportunity.amount, opportunity.currency)}
                </Text>
              )
            }
          />
        )}
      </Touchable>
      <PhotoStrip visit={activity} isPreview />
      <CommentPreview activity={activity} serverCommentCount={commentCount} onComment={onComment} />
    </Card>
  );
});
