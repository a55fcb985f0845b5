import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useErrorText } from '@/hooks/useErrorText';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useCachedRecord, useUserName } from '@/hooks/useRecords';
import { hasStatus } from '@/services/api/ApiError';
import type { HistoryEntry, TrackedEntity } from '@/services/api/customersApi';
import { listEntryCurrencies, type EntryCurrencies } from '@/utils/history';
import { getRecordLabel } from '@/utils/records';
import { joinParts } from '@/utils/text';

const ENTRY_CLASS_NAME = 'gap-1 border-t border-border pt-3';

function FieldChange({
  change,
  oldCurrency,
  newCurrency,
}: { change: HistoryEntry['changes'][number] } & EntryCurrencies) {
  const { t } = useTranslation();
  const { getFieldLabel, formatFieldValue } = useFieldText();
  if (change.field === 'mergedCustomer')
    return <Text variant="label">{t('history.merged', { name: change.newValue })}</Text>;
  const field = getFieldLabel(change.field);
  const oldValue = formatFieldValue(change.field, change.oldValue, oldCurrency);
  const newValue = formatFieldValue(change.field, change.newValue, newCurrency);
  return (
    <Text aria-label={t('history.change', { field, oldValue, newValue })} selectable>
      <Text variant="label">{`${field}: `}</Text>
      <Text color="muted">{`${oldValue} → `}</Text>
      {newValue}
    </Text>
  );
}

function Entry({ entry, ...currencies }: { entry: HistoryEntry } & EntryCurrencies) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const actorName = useUserName(entry.actorId) || t('history.automatic');
  return (
    <View className={ENTRY_CLASS_NAME}>
      <Text variant="meta" color="muted">
        {joinParts(actorName, formatDateTime(entry.createdAt))}
      </Text>
      {entry.changes.map((change) => (
        <FieldChange key={change.field} change={change} {...currencies} />
      ))}
    </View>
  );
}

interface HistorySheetProps {
  entity: TrackedEntity;
  recordId: string;
  onClose: () => void;
}

/** Who changed which field, from what to what, newest first. */
export function HistorySheet({ entity, recordId, onClose }: HistorySheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { describeError } = useErrorText();
  const record = useCachedRecord(entity, recordId);
  const {
    data: entries = [],
    error,
    isPending,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useHistory(entity, recordId);
  const currencies = listEntryCurrencies(
    entries,
    record && 'currency' in record ? record.currency : undefined,
  );
  // A record that has not reached the server yet has no history.
  const hasFailed = error !== null && !hasStatus(error, 404);

  return (
    <Sheet
      title={t('history.title')}
      subtitle={record && getRecordLabel(record)}
      icon="time"
      tone="slate"
      onClose={onClose}
    >
      {isPending && <CardsSkeleton cardCount={2} />}
      {entries.map((entry, index) => (
        <Entry key={entry.id} entry={entry} {...currencies[index]} />
      ))}
      {hasFailed && (
        <Banner
          tone="amber"
          icon="cloud-offline-outline"
          text={describeError(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {hasNextPage && (
        <Button
          variant="secondary"
          label={t('history.showOlder')}
          isLoading={isFetchingNextPage}
          onPress={() => void fetchNextPage()}
        />
      )}
      {record && !isPending && !hasFailed && !hasNextPage && (
        <View className={ENTRY_CLASS_NAME}>
          <Text variant="meta" color="muted">
            {formatDateTime(record.createdAt)}
          </Text>
          <Text variant="label">{t('history.created')}</Text>
        </View>
      )}
    </Sheet>
  );
}
