import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip, HeroChips } from '@/components/common/Chip';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { IconSquare } from '@/components/common/IconSquare';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { RecordList } from '@/components/common/RecordList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { useAction } from '@/hooks/useAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useMarkAllRead, useUnreadNotifications } from '@/hooks/useNotifications';
import { useRecordList } from '@/hooks/useRecordList';
import type { Notification } from '@/services/api/types';

import { NotificationCard } from './NotificationCard';

const isUnread = (notification: Notification) => notification.readAt === null;

function PermissionCard({ onRequest }: { onRequest: () => Promise<void> }) {
  const { t } = useTranslation();
  const request = useAction(onRequest);
  return (
    <Card>
      <Row
        title={t('notifications.permissionTitle')}
        subtitle={t('notifications.permissionPrompt')}
        subtitleLines={4}
        leading={<IconSquare icon="notifications" tone="blue" />}
      />
      <Button isCompact label={t('notifications.permissionAction')} onPress={request.run} />
    </Card>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const list = useRecordList(
    'notifications',
    isUnreadOnly ? { filter: isUnread, serverParams: { isRead: false } } : {},
  );
  const count = useUnreadNotifications().length;
  const markAllRead = useAction(useMarkAllRead());
  const { status, requestPermission } = useNotificationPermission();

  const permissionHint =
    status === 'denied' ? (
      <PermissionBanner icon="notifications-off-outline" text={t('notifications.permissionDenied')} />
    ) : (
      status === 'undetermined' && <PermissionCard onRequest={requestPermission} />
    );
  const emptyState: EmptyStateProps = isUnreadOnly
    ? {
        icon: 'checkmark-done',
        tone: 'green',
        title: t('notifications.allReadTitle'),
        prompt: t('notifications.allReadPrompt'),
        action: {
          label: t('notifications.showAll'),
          variant: 'secondary',
          onPress: () => setIsUnreadOnly(false),
        },
      }
    : {
        icon: 'notifications',
        title: t('notifications.emptyTitle'),
        prompt: t('notifications.emptyPrompt'),
        action: {
          label: t('notifications.openFeed'),
          variant: 'secondary',
          onPress: () => router.push('/feed'),
        },
      };

  return (
    <Screen>
      <Hero
        title={t('notifications.title')}
        subtitle={count > 0 ? t('notifications.unreadCount', { count }) : undefined}
        actions={
          count > 0 && (
            <IconButton
              variant="hero"
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              onPress={markAllRead.run}
            />
          )
        }
      >
        <HeroChips>
          <Chip
            isOnHero
            label={t('common.all')}
            isSelected={!isUnreadOnly}
            onPress={() => setIsUnreadOnly(false)}
          />
          <Chip
            isOnHero
            label={t('notifications.unread')}
            isSelected={isUnreadOnly}
            onPress={() => setIsUnreadOnly(true)}
          />
        </HeroChips>
      </Hero>
      <RecordList
        list={list}
        header={permissionHint}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
