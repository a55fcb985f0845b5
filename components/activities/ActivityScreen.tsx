import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommentThread } from '@/components/comments/CommentThread';
import { useCommentScroll } from '@/components/comments/useCommentScroll';
import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Hero } from '@/components/common/Hero';
import { HeroPill, Pill } from '@/components/common/Pill';
import { Screen, ScreenFooter, ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { HeroFact, HeroFacts } from '@/components/detail/HeroDetails';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';
import { RunningVisit } from '@/components/visits/RunningVisit';
import { VisitLocation } from '@/components/visits/VisitLocation';
import { VisitPhotos } from '@/components/visits/VisitPhotos';
import { VisitProgress } from '@/components/visits/VisitProgress';
import { useTodayBounds } from '@/hooks/useAgenda';
import { useFormat } from '@/hooks/useFormat';
import { useMarkActivityRead } from '@/hooks/useNotifications';
import { useCurrentUser } from '@/hooks/useRecords';
import { useVisitPhotos } from '@/hooks/useVisitPhotos';
import type { Activity } from '@/services/api/types';
import { canEditActivity, getParentName, isRunningVisit } from '@/utils/activities';
import { getAgendaSection } from '@/utils/agenda';
import { joinParts } from '@/utils/text';

import { ActivityDetailsCard } from './ActivityDetailsCard';
import { ActivityMenu } from './ActivityMenu';
import { useActivityActions } from './useActivityActions';

const STATUS_BY_SECTION = {
  overdue: { tone: 'red', labelKey: 'activities.overdue' },
  today: { tone: 'blue', labelKey: 'activities.planned' },
  upcoming: { tone: 'blue', labelKey: 'activities.planned' },
  done: { tone: 'green', labelKey: 'activities.completed' },
} as const;

function ActivityStatus({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { tone, labelKey } = STATUS_BY_SECTION[getAgendaSection(activity, useTodayBounds())];
  const instant = activity.completedAt ?? activity.dueAt;
  return (
    <HeroFacts>
      <HeroPill tone={tone} label={t(labelKey)} />
      <HeroFact icon="time-outline" text={instant ? formatDateTime(instant) : t('activities.noDate')} />
      {activity.type === 'visit' && <HeroFact icon="location-outline" text={t('visits.noCheckIn')} />}
    </HeroFacts>
  );
}

function ResultCard({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { type, done, outcome, result } = activity;
  const hasPhotoSection =
    useVisitPhotos(activity).length > 0 || (type === 'visit' && done && Boolean(result));
  if (!result && !outcome && !hasPhotoSection) return null;
  const outcomePill = outcome && (
    <View className="shrink">
      <Pill tone={outcome === 'connected' ? 'green' : 'amber'} label={t(`labels.callOutcome.${outcome}`)} />
    </View>
  );
  return (
    <Card title={result || outcome ? t('fields.result') : undefined} action={outcomePill}>
      {Boolean(result) && <Text selectable>{result}</Text>}
      {hasPhotoSection && <VisitPhotos visit={activity} />}
    </Card>
  );
}

function ActivityFooter({ activity, isOwn }: { activity: Activity; isOwn: boolean }) {
  const { t } = useTranslation();
  const { startAction, sheet } = useActivityActions();
  const isCheckIn = activity.type === 'visit' && isOwn;
  return (
    <ScreenFooter>
      {isCheckIn && (
        <Text variant="meta" color="muted" className="text-center">
          {t('visits.checkInHint')}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('activities.reschedule')}
          onPress={() => startAction('reschedule', activity)}
          className="flex-1"
        />
        <Button
          icon={isCheckIn ? 'enter-outline' : 'checkmark'}
          label={t(isCheckIn ? 'visits.checkIn' : 'activities.complete')}
          onPress={() => startAction(isCheckIn ? 'checkIn' : 'complete', activity)}
          className="flex-1"
        />
      </ButtonRow>
      {sheet}
    </ScreenFooter>
  );
}

function ActivityDetail({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { attachScrollView, commentScroll } = useCommentScroll(activity.id);
  useMarkActivityRead(activity.id);
  const { id, type, done, checkInAt } = activity;
  const isOwn = activity.ownerId === user.id;
  const canEdit = canEditActivity(user, activity);
  const hasProgress = type === 'visit' && (!done || checkInAt !== null);
  const commentThread = <CommentThread activity={activity} scroll={commentScroll} />;
  return (
    <Screen>
      <Hero
        title={activity.subject}
        subtitle={joinParts(t(`labels.activityType.${type}`), getParentName(activity))}
        actions={canEdit && <ActivityMenu activity={activity} />}
      >
        {hasProgress ? <VisitProgress visit={activity} /> : <ActivityStatus activity={activity} />}
      </Hero>
      {isOwn && isRunningVisit(activity) ? (
        <RunningVisit ref={attachScrollView} visit={activity}>
          <ActivityDetailsCard activity={activity} />
          {commentThread}
        </RunningVisit>
      ) : (
        <ScrollContent ref={attachScrollView}>
          <RecordSyncBanner recordId={id} />
          <ResultCard activity={activity} />
          {checkInAt !== null && <VisitLocation visit={activity} />}
          {done && commentThread}
          <ActivityDetailsCard activity={activity} />
          {!done && commentThread}
        </ScrollContent>
      )}
      {canEdit && !done && !checkInAt && <ActivityFooter activity={activity} isOwn={isOwn} />}
    </Screen>
  );
}

export function ActivityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="activities" id={id}>
      {(activity) => <ActivityDetail key={activity.id} activity={activity} />}
    </RecordLoader>
  );
}
