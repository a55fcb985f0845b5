import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { PendingChange } from '@/services/sync/pendingChange';
import { joinParts } from '@/utils/text';

/** "Borealis", and "Customer · Edited · 12 min ago". */
export function useChangeText(change: PendingChange): { title: string; summary: string } {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const entityLabel = t(`labels.entity.${change.entity}`);
  return {
    title: change.label || entityLabel,
    summary: joinParts(entityLabel, t(`sync.operation.${change.op}`), formatTimeAgo(change.createdAt)),
  };
}
