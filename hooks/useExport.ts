import { useWorkspace } from '@/context/WorkspaceContext';
import { createConnectionError } from '@/services/api/ApiError';
import type { ExportEntity } from '@/services/api/filesApi';
import { getToday } from '@/utils/dates';
import { formatNumber } from '@/utils/money';

import { useAction, type Action } from './useAction';
import { useIsOnline, useServices } from './useApp';
import { useCompany } from './useRecords';

/** Download a CSV export and hand it to the share sheet. */
export function useExport(onShared: () => void): Action<[ExportEntity, object]> {
  const { api, sync } = useWorkspace();
  const { documents, getLanguageTag } = useServices();
  const { timeZone } = useCompany();
  const isOnline = useIsOnline();
  return useAction(async (entity, params) => {
    if (!isOnline) throw createConnectionError('offline');
    // The server writes the file, so queued changes go first.
    await sync.syncNow();
    const decimalMark = formatNumber(0.5, getLanguageTag(), 1).includes(',') ? 'comma' : 'point';
    const content = await api.exportRecords(entity, { ...params, decimalMark });
    await documents.shareCsv(`${entity}-${getToday(timeZone)}.csv`, content);
    onShared();
  });
}
