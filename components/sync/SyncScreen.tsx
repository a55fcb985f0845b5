import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { IconSquare } from '@/components/common/IconSquare';
import { Pill } from '@/components/common/Pill';
import { RecordList } from '@/components/common/RecordList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { QueuedPhotoCard } from '@/components/visits/QueuedPhotoCard';
import { useIsOnline } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import { useRecordsState } from '@/hooks/useRecords';
import { useBlockedCount, usePendingCount, useRefresh, useSyncStatus } from '@/hooks/useSync';
import { useQueuedPhotos } from '@/hooks/useVisitPhotos';
import { getConflictingRecord, getRefusalError, type PendingChange } from '@/services/sync/pendingChange';
import { joinParts } from '@/utils/text';

import { ChangeSheet } from './ChangeSheet';
import { LastUpdatedBanner } from './SyncBanners';
import { useChangeText } from './useChangeText';

function ChangeCard({ change, onPress }: { change: PendingChange; onPress: () => void }) {
  const { t } = useTranslation();
  const { title, summary } = useChangeText(change);
  const { describeError } = useErrorText();
  const isBlocked = change.status === 'blocked';
  const blockedIcon = getConflictingRecord(change) ? 'git-compare' : 'alert';
  return (
    <Card onPress={onPress}>
      <Row
        title={title}
        subtitle={isBlocked ? describeError(getRefusalError(change)) : summary}
        subtitleLines={3}
        leading={
          <IconSquare icon={isBlocked ? blockedIcon : 'cloud-upload'} tone={isBlocked ? 'red' : 'amber'} />
        }
        trailing={!isBlocked && <Pill tone="amber" label={t('sync.pending')} />}
        hasChevron={isBlocked}
      />
    </Card>
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const changes = useRecordsState((state) => state.changes);
  const photos = useQueuedPhotos();
  const pulledAt = useRecordsState((state) => state.pulledAt);
  const pendingCount = usePendingCount();
  const blockedCount = useBlockedCount();
  const hasFailed = useSyncStatus((status) => status.failureCount > 0);
  const isStale = !useIsOnline() || hasFailed;
  const { isRefreshing, refresh } = useRefresh();
  const [openChangeId, setOpenChangeId] = useState<string | null>(null);
  const openChange = changes.find((change) => change.id === openChangeId);
  const counts = joinParts(
    t('sync.pendingCount', { count: pendingCount }),
    blockedCount > 0 && t('sync.blockedCount', { count: blockedCount }),
  );
  const blockedFirst = useMemo(
    () =>
      ['blocked', 'pending'].flatMap((status) =>
        [...changes, ...photos].filter((item) => item.status === status),
      ),
    [changes, photos],
  );

  return (
    <Screen>
      <Hero
        title={t('sync.title')}
        subtitle={isRefreshing ? t('sync.syncing') : counts}
        actions={<IconButton variant="hero" icon="sync" label={t('sync.syncNow')} onPress={refresh} />}
      />
      <RecordList
        list={{ records: blockedFirst }}
        header={
          isStale && (
            <LastUpdatedBanner figure={{ isStale, fetchedAt: pulledAt ? Date.parse(pulledAt) : null }} />
          )
        }
        renderItem={(item) =>
          'visitId' in item ? (
            <QueuedPhotoCard photo={item} />
          ) : (
            <ChangeCard change={item} onPress={() => setOpenChangeId(item.id)} />
          )
        }
        emptyState={{
          icon: 'cloud-done',
          tone: 'green',
          title: t('sync.emptyTitle'),
          prompt: t('sync.emptyPrompt'),
        }}
      />
      {openChange && <ChangeSheet change={openChange} onClose={() => setOpenChangeId(null)} />}
    </Screen>
  );
}
