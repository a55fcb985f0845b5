import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardFooter } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { SwipeActions, type SwipeAction } from '@/components/common/SwipeActions';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useActivityText } from '@/hooks/useActivityText';
import { useCurrentUser, useUserName } from '@/hooks/useRecords';
import { useStartSelection } from '@/hooks/useSelection';
import type { Activity } from '@/services/api/types';
import { canEditActivity, getParentName, isRunningVisit } from '@/utils/activities';

import { ActivityIcon } from './ActivityIcon';
import { openActivity } from './openActivity';
import type { StartActivityAction } from './useActivityActions';

interface AgendaCardProps {
  activity: Activity;
  startAction: StartActivityAction;
}

export const AgendaCard = memo(function AgendaCard({ activity, startAction }: AgendaCardProps) {
  const { t } = useTranslation();
  const { describeTime, describeResult } = useActivityText();
  const user = useCurrentUser();
  const ownerName = useUserName(activity.ownerId);
  const { id, subject, type, done } = activity;
  const result = done ? describeResult(activity) : '';
  const isOwn = activity.ownerId === user.id;
  const isActionable = !done && !isRunningVisit(activity) && canEditActivity(user, activity);
  const isCheckIn = type === 'visit' && isOwn;

  const mainAction: SwipeAction = {
    label: t(isCheckIn ? 'visits.checkIn' : 'activities.complete'),
    icon: isCheckIn ? 'enter-outline' : 'checkmark-circle-outline',
    tone: 'green',
    onSwipe: () => startAction(isCheckIn ? 'checkIn' : 'complete', activity),
  };
  const rescheduleAction: SwipeAction = {
    label: t('activities.reschedule'),
    icon: 'time-outline',
    tone: 'amber',
    onSwipe: () => startAction('reschedule', activity),
  };

  return (
    <SwipeActions
      recordId={id}
      leftAction={isActionable ? mainAction : undefined}
      rightAction={isActionable ? rescheduleAction : undefined}
    >
      <Card onPress={() => openActivity(id)} onLongPress={useStartSelection(id)}>
        <Row
          title={subject}
          subtitle={getParentName(activity)}
          leading={<ActivityIcon type={type} />}
          trailing={isRunningVisit(activity) && <Pill tone="green" label={t('visits.onSite')} />}
          action={isActionable && <View className="w-8" />}
        />
        {result !== '' && <Text numberOfLines={2}>{result}</Text>}
        <CardFooter
          icon={done ? 'checkmark-done-outline' : 'time-outline'}
          {...describeTime(activity)}
          trailing={
            <SyncBadge recordId={id}>
              <Text variant="meta" color="muted" numberOfLines={1} className="max-w-[40%]">
                {isOwn ? t(`labels.activityType.${type}`) : ownerName}
              </Text>
            </SyncBadge>
          }
        />
      </Card>
      {isActionable && (
        // A sibling over the card, because one pressable must not hold another.
        <View className="absolute right-2 top-[15px]">
          <IconButton
            icon={isCheckIn ? mainAction.icon : 'ellipse-outline'}
            color="blue"
            label={`${mainAction.label}: ${subject}`}
            onPress={mainAction.onSwipe}
          />
        </View>
      )}
    </SwipeActions>
  );
});
