import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import { useIsOnline } from '@/hooks/useApp';
import { useRecordChange } from '@/hooks/useSync';

// A change that syncs at once should not flash a badge.
const ONLINE_BADGE_DELAY_MS = 1000;

/** "Pending" or "Needs attention" while the record has a queued change, otherwise `children`. */
export function SyncBadge({ recordId, children = null }: { recordId: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const change = useRecordChange(recordId);
  const isOnline = useIsOnline();
  const [delayedChangeId, setDelayedChangeId] = useState<string | null>(null);
  const { id: changeId, createdAt } = change ?? {};

  useEffect(() => {
    if (!changeId || !createdAt) return;
    const remainingMs = ONLINE_BADGE_DELAY_MS - Math.max(0, Date.now() - Date.parse(createdAt));
    const timer = setTimeout(() => setDelayedChangeId(changeId), Math.max(0, remainingMs));
    return () => clearTimeout(timer);
  }, [changeId, createdAt]);

  if (change?.status === 'blocked')
    return <Pill tone="red" icon="alert-circle-outline" label={t('sync.needsAttention')} />;
  if (!change || (isOnline && delayedChangeId !== change.id)) return children;
  return <Pill tone="amber" icon="cloud-upload-outline" label={t('sync.pending')} />;
}
