import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/common/IconSquare';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useIsOnline } from '@/hooks/useApp';
import { useBlockedCount, usePendingCount } from '@/hooks/useSync';

/** The queue's status and pending count, as a row that opens the Sync screen. */
export function SyncRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pendingCount = usePendingCount();
  const blockedCount = useBlockedCount();
  const label = t('sync.pendingCount', { count: pendingCount });
  const idleSubtitle = isOnline ? undefined : t('sync.offline');
  return (
    <Row
      title={t('sync.title')}
      subtitle={blockedCount > 0 ? t('sync.blockedCount', { count: blockedCount }) : idleSubtitle}
      leading={<IconSquare icon="sync" tone="slate" />}
      trailing={
        pendingCount > 0 ? (
          <Pill tone={blockedCount > 0 ? 'red' : 'amber'} label={label} />
        ) : (
          <Text variant="meta" color="muted">
            {label}
          </Text>
        )
      }
      hasChevron
      onPress={() => router.push('/sync')}
    />
  );
}
