import { memo } from 'react';

import { openActivity } from '@/components/activities/openActivity';
import { CommentPreview } from '@/components/comments/CommentPreview';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import type { Activity } from '@/services/api/types';
import { joinParts } from '@/utils/text';

/** A visit's result, which a manager can comment on without leaving the list. */
export const CoachingVisitCard = memo(function CoachingVisitCard({ visit }: { visit: Activity }) {
  const { formatDay } = useFormat();
  const ownerName = useUserName(visit.ownerId);
  return (
    <Card>
      <Row
        hasChevron
        leading={<Avatar isRound name={ownerName} />}
        title={ownerName}
        subtitle={joinParts(
          visit.completedAt && formatDay(visit.completedAt),
          visit.customerName ?? visit.leadName,
        )}
        onPress={() => openActivity(visit.id)}
      />
      <Text numberOfLines={4}>{visit.result || visit.subject}</Text>
      <CommentPreview activity={visit} />
    </Card>
  );
});
