import { useTranslation } from 'react-i18next';

import { ActivityIcon } from '@/components/activities/ActivityIcon';
import { openActivity, openNewActivity } from '@/components/activities/openActivity';
import { Button } from '@/components/common/Button';
import { Card, CardFooter } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { openList } from '@/components/navigation/openList';
import { useActivityText } from '@/hooks/useActivityText';
import { useOwnOpenActivities, useTodayBounds } from '@/hooks/useAgenda';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import type { Activity } from '@/services/api/types';
import { getParentName, isRunningVisit } from '@/utils/activities';
import { getAgendaSection } from '@/utils/agenda';
import { joinParts } from '@/utils/text';

const MAX_UPCOMING_VISIT_COUNT = 3;

function RunningVisitSummary({ visit }: { visit: Activity }) {
  const { t } = useTranslation();
  const { describeTime, formatVisitDuration } = useActivityText();
  const nowMs = useCurrentMinute();
  return (
    <Card isSelected onPress={() => openActivity(visit.id)}>
      <Row
        title={getParentName(visit) || visit.subject}
        subtitle={joinParts(t('visits.inProgress'), getParentName(visit) && visit.subject)}
        leading={<ActivityIcon type="visit" />}
        hasChevron
      />
      <CardFooter
        icon="time-outline"
        color="green"
        text={joinParts(
          describeTime(visit).text,
          visit.checkInAt && formatVisitDuration(visit.checkInAt, nowMs),
        )}
      />
    </Card>
  );
}

/** A card for each visit that the user has not checked out of. */
export function RunningVisitCard() {
  return useOwnOpenActivities()
    .filter(isRunningVisit)
    .map((visit) => <RunningVisitSummary key={visit.id} visit={visit} />);
}

/** The user's planned visits from today on. Today's can be started with one tap. */
export function UpcomingVisitsCard() {
  const { t } = useTranslation();
  const { describeTime } = useActivityText();
  const { checkInToVisit } = useCheckIn();
  const today = useTodayBounds();
  const visits = useOwnOpenActivities().filter(
    (activity) =>
      activity.type === 'visit' && !activity.checkInAt && getAgendaSection(activity, today) !== 'overdue',
  );
  const action =
    visits.length > 0 ? (
      <LinkButton
        label={t('common.allCount', { count: visits.length })}
        accessibilityLabel={joinParts(t('visits.upcoming'), t('common.allCount', { count: visits.length }))}
        onPress={() =>
          openList('/activities', { type: 'visit', section: getAgendaSection(visits[0], today) })
        }
      />
    ) : (
      <LinkButton label={t('visits.plan')} onPress={() => openNewActivity({}, 'visit')} />
    );
  return (
    <Card title={t('visits.upcoming')} action={action}>
      {visits.slice(0, MAX_UPCOMING_VISIT_COUNT).map((visit) => (
        <Row
          key={visit.id}
          title={getParentName(visit) || visit.subject}
          subtitle={joinParts(describeTime(visit).text, getParentName(visit) && visit.subject)}
          leading={<ActivityIcon type="visit" />}
          onPress={() => openActivity(visit.id)}
          action={
            getAgendaSection(visit, today) === 'today' && (
              <Button isCompact label={t('visits.checkIn')} onPress={() => checkInToVisit(visit)} />
            )
          }
        />
      ))}
      {visits.length === 0 && <Text color="muted">{t('visits.noUpcoming')}</Text>}
    </Card>
  );
}
