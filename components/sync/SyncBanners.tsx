import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useIsOnline } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import type { Figure } from '@/hooks/useFigure';
import { useFormat } from '@/hooks/useFormat';
import { useBlockedCount, useIsChangeHeld, usePendingCount, useRecordChange } from '@/hooks/useSync';
import { getConflictingRecord, getRefusalError } from '@/services/sync/pendingChange';
import { countDaysFromToday } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { ChangeSheet } from './ChangeSheet';

const NO_BREAK_SPACE = '\u00A0';

/** For Home: counts every blocked change, and opens the Sync screen. */
export function BlockedChangesBanner() {
  const { t } = useTranslation();
  const count = useBlockedCount();
  if (count === 0) return null;
  const action = { label: t('sync.review'), onPress: () => router.push('/sync') };
  return (
    <Banner tone="red" icon="git-compare-outline" text={t('sync.blockedBanner', { count })} action={action} />
  );
}

/** For a record's screen: its blocked change, or that it waits for a connection. */
export function RecordSyncBanner({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const change = useRecordChange(recordId);
  const isHeld = useIsChangeHeld(change);
  const isOnline = useIsOnline();
  const [openChangeId, setOpenChangeId] = useState<string | null>(null);
  if (!change) return null;
  if (isHeld) {
    const action = { label: t('sync.review'), onPress: () => router.push('/sync') };
    return <Banner tone="amber" icon="cloud-upload-outline" text={t('sync.held')} action={action} />;
  }
  if (change.status !== 'blocked') {
    if (isOnline && change.attempts === 0) return null;
    return (
      <Banner
        tone="amber"
        icon="cloud-upload-outline"
        lead={`${t('sync.pending')}.`}
        text={t('sync.waiting')}
      />
    );
  }
  const action = { label: t('sync.review'), onPress: () => setOpenChangeId(change.id) };
  return (
    <>
      <Banner
        tone="red"
        icon={getConflictingRecord(change) ? 'git-compare-outline' : 'alert-circle-outline'}
        text={describeError(getRefusalError(change))}
        action={action}
      />
      {openChangeId === change.id && <ChangeSheet change={change} onClose={() => setOpenChangeId(null)} />}
    </>
  );
}

/** "Offline. Last updated 8:52 AM · 2 pending", above figures that may be out of date. */
export function LastUpdatedBanner({ figure }: { figure: Pick<Figure<unknown>, 'isStale' | 'fetchedAt'> }) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const count = usePendingCount();
  if (!figure.isStale) return null;
  const instant = figure.fetchedAt === null ? null : new Date(figure.fetchedAt).toISOString();
  const time = instant && (countDaysFromToday(instant) === 0 ? formatTime(instant) : formatDateTime(instant));
  const text = joinParts(
    time && t('sync.lastUpdated', { time }),
    count > 0 && t('sync.pendingCount', { count }).replace(' ', NO_BREAK_SPACE),
  );
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      lead={t(isOnline ? 'sync.unreachable' : 'sync.offline')}
      text={text}
    />
  );
}
