import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useIsOnline } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import type { RecordListResult } from '@/hooks/useRecordList';
import { useHasCache } from '@/hooks/useRecords';
import { useRefresh, useSyncStatus } from '@/hooks/useSync';
import { PAGE_GUTTER } from '@/theme/tokens';

import { Banner } from './Banner';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { useBottomPadding, useRefreshControl } from './Screen';
import { CardsSkeleton } from './Skeleton';

// FlashList's default on a phone. In a browser it would render twice as far beyond the viewport.
const DRAW_DISTANCE = 250;

interface RecordListProps<Item> {
  /** The result of `useRecordList`, or just `{ records }`. */
  list: Pick<RecordListResult<Item>, 'records'> & Partial<RecordListResult<Item>>;
  /** Return a memoized component, so that one changed record renders one row. A stable function skips more. */
  renderItem: (item: Item) => ReactElement;
  getItemType?: (item: Item) => string;
  emptyState: EmptyStateProps;
  /** Set while a search or a filter is active: an empty list then offers to clear them. */
  onClearFilters?: () => void;
  header?: ReactNode;
  horizontalPadding?: number;
}

// One element, so that a recycled row does not render its gap again.
const ITEM_GAP = <View className="h-2.5" />;

function ItemGap() {
  return ITEM_GAP;
}

/** The last, empty View gives a gap below `children` only when they render something. */
function ListHeader({ children }: { children: ReactNode }) {
  return (
    <View className="gap-2.5">
      {children}
      <View />
    </View>
  );
}

function EmptyContent<Item>({ list, emptyState, onClearFilters }: RecordListProps<Item>) {
  const { t } = useTranslation();
  const hasCache = useHasCache();
  const syncError = useSyncStatus((status) => status.error);
  const { refresh } = useRefresh();
  const error = hasCache ? list.error : syncError;
  if (error) return <ErrorState error={error} onRetry={refresh} />;
  if (!hasCache || list.isFetching) return <CardsSkeleton />;
  if (!onClearFilters) return <EmptyState {...emptyState} />;
  const action = { label: t('common.clearFilters'), variant: 'secondary' as const, onPress: onClearFilters };
  return (
    <EmptyState
      icon="search"
      tone="slate"
      title={t('common.noResults')}
      prompt={t('common.noResultsPrompt')}
      action={action}
    />
  );
}

function FooterContent<Item>({ list }: Pick<RecordListProps<Item>, 'list'>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const { records, isPartial, isFetching, error, loadMore } = list;
  if (isPartial && !isOnline)
    return <Banner tone="amber" icon="cloud-offline-outline" text={t('common.partialList')} />;
  if (records.length === 0) return null;
  if (isFetching) return <ActivityIndicator aria-label={t('common.loading')} />;
  if (!error || !loadMore) return null;
  return (
    <Banner
      tone="amber"
      icon="warning-outline"
      text={describeError(error)}
      action={{ label: t('common.retry'), onPress: loadMore }}
    />
  );
}

/** The one long list. It owns the loading, empty, no-results, error and refresh states. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { list, renderItem, getItemType, header, horizontalPadding = PAGE_GUTTER } = props;
  const renderRow = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]);
  return (
    <FlashList
      data={list.records}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      getItemType={getItemType}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={header ? <ListHeader>{header}</ListHeader> : null}
      ListEmptyComponent={<EmptyContent {...props} />}
      ListFooterComponent={
        <View className="pt-2.5">
          <FooterContent list={list} />
        </View>
      }
      drawDistance={DRAW_DISTANCE}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      // Otherwise a record added at the top would appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: PAGE_GUTTER,
        paddingHorizontal: horizontalPadding,
        paddingBottom: useBottomPadding(),
      }}
    />
  );
}
