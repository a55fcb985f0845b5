import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useUnreadNotifications } from '@/hooks/useNotifications';

export function NotificationBell() {
  const { t } = useTranslation();
  const count = useUnreadNotifications().length;
  return (
    <IconButton
      variant="hero"
      icon="notifications-outline"
      label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
