import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { openActivity, openNewActivity } from '@/components/activities/openActivity';
import { ActivitySummary, Timeline } from '@/components/activities/Timeline';
import { CommentPreview } from '@/components/comments/CommentPreview';
import { Card, CardFooter } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { useActivityText } from '@/hooks/useActivityText';
import type { Activity } from '@/services/api/types';
import { joinParts } from '@/utils/text';

import { PhotoStrip } from './PhotoStrip';

const VisitEntry = memo(function VisitEntry({ visit }: { visit: Activity }) {
  const { t } = useTranslation();
  const { formatVisitDuration } = useActivityText();
  const { checkInAt, checkOutAt, checkInLat } = visit;
  return (
    <Card>
      <Touchable feedback="surface" className="gap-2.5" onPress={() => openActivity(visit.id)}>
        <ActivitySummary activity={visit} />
        {visit.done && checkInAt === null && (
          <CardFooter icon="location-outline" text={t('visits.noCheckIn')} />
        )}
        {checkInAt !== null && (
          <CardFooter
            icon="location-outline"
            text={joinParts(
              t(checkInLat === null ? 'visits.locationNotCaptured' : 'visits.locationCaptured'),
              checkOutAt && formatVisitDuration(checkInAt, Date.parse(checkOutAt)),
            )}
          />
        )}
      </Touchable>
      <PhotoStrip visit={visit} isPreview />
      {(visit.done || checkInAt !== null) && <CommentPreview activity={visit} />}
    </Card>
  );
});

/** A customer's visits with their results, photos and comments, as the scrolling content of a tab. */
export function VisitsTab({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  return (
    <Timeline
      parent={{ customerId }}
      type="visit"
      renderActivity={(visit) => <VisitEntry visit={visit} />}
      emptyState={{
        icon: 'location',
        tone: 'green',
        title: t('visits.emptyTitle'),
        prompt: t('visits.emptyPrompt'),
        action: {
          label: t('visits.plan'),
          icon: 'add',
          onPress: () => openNewActivity({ customerId }, 'visit'),
        },
      }}
    />
  );
}
