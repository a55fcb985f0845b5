import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconSquare } from '@/components/common/IconSquare';
import { Text } from '@/components/common/Text';
import { useMarkRead } from '@/hooks/useNotifications';
import { useCurrentUser, useUserName } from '@/hooks/useRecords';
import { useTimeAgo } from '@/hooks/useTimeAgo';
import type { Notification } from '@/services/api/types';
import type { Tone } from '@/theme/tokens';
import { getNotificationPath, getNotificationTitle } from '@/utils/notifications';
import { joinParts, truncateName } from '@/utils/text';

type Appearance = { icon: IconName; tone: Tone };

const DEFAULT_APPEARANCE: Appearance = { icon: 'notifications', tone: 'slate' };
const APPEARANCES: Partial<Record<Notification['kind'], Appearance>> = {
  mention: { icon: 'at', tone: 'blue' },
  comment: { icon: 'chatbubble', tone: 'violet' },
  reassignment: { icon: 'person-add', tone: 'green' },
  lead_routed_in: { icon: 'person-add', tone: 'green' },
  lead_routed_away: { icon: 'git-branch', tone: 'slate' },
  customer_at_risk: { icon: 'warning', tone: 'amber' },
  target_reached: { icon: 'trophy', tone: 'green' },
};

export const NotificationCard = memo(function NotificationCard({
  notification,
}: {
  notification: Notification;
}) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const actorName = useUserName(notification.actorId);
  const timeAgo = useTimeAgo(notification.createdAt);
  const markRead = useMarkRead();
  const isUnread = notification.readAt === null;
  const detail =
    notification.kind === 'customer_at_risk' ? t('notifications.noContact') : notification.excerpt;

  function openRecord(): void {
    if (isUnread) markRead([notification]);
    router.navigate(getNotificationPath(notification, userId));
  }

  return (
    <Card onPress={openRecord}>
      <View className="flex-row gap-2.5">
        <IconSquare {...(APPEARANCES[notification.kind] ?? DEFAULT_APPEARANCE)} />
        <View className="flex-1">
          <Text variant={isUnread ? 'cardTitle' : 'body'} numberOfLines={2}>
            {getNotificationTitle(notification, actorName, t)}
          </Text>
          <Text variant="meta" color="muted">
            {joinParts(truncateName(notification.subject), timeAgo)}
          </Text>
          {detail !== '' && (
            <Text color={isUnread ? 'text' : 'muted'} numberOfLines={3} className="mt-1.5">
              {detail}
            </Text>
          )}
        </View>
        {isUnread && (
          <View
            role="img"
            aria-label={t('notifications.unread')}
            className="mt-1.5 h-2.5 w-2.5 rounded-full bg-primary"
          />
        )}
      </View>
    </Card>
  );
});
