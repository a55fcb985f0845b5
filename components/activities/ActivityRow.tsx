import { memo } from 'react';

import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useActivityText } from '@/hooks/useActivityText';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import type { Activity } from '@/services/api/types';
import { joinParts } from '@/utils/text';

import { ActivityIcon } from './ActivityIcon';
import { openActivity } from './openActivity';

/** One activity inside a card. */
export const ActivityRow = memo(function ActivityRow({ activity }: { activity: Activity }) {
  const { describeTime, describeResult } = useActivityText();
  const { formatDay } = useFormat();
  const ownerName = useUserName(activity.ownerId);
  const { text, color = 'muted' } = describeTime(activity);
  const { completedAt } = activity;
  return (
    <Row
      title={activity.subject}
      subtitle={
        <Text variant="meta" color={color}>
          {completedAt ? joinParts(formatDay(completedAt), describeResult(activity) || ownerName) : text}
        </Text>
      }
      leading={<ActivityIcon type={activity.type} />}
      trailing={<SyncBadge recordId={activity.id} />}
      hasChevron={!activity.done}
      onPress={() => openActivity(activity.id)}
    />
  );
});
