import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { Text } from '@/components/common/Text';
import type { RecordListResult } from '@/hooks/useRecordList';

const MAX_ROW_COUNT = 3;

interface PreviewCardProps<Item> {
  title: string;
  emptyText: string;
  /** Replaces the link to all rows while there are none. */
  emptyAction?: { label: string; onPress: () => void };
  list: RecordListResult<Item>;
  renderRow: (item: Item) => ReactNode;
  onOpenAll: () => void;
}

/** The first rows of a list, with a link to all of them. */
export function PreviewCard<Item extends { id: string }>({
  title,
  emptyText,
  emptyAction,
  list,
  renderRow,
  onOpenAll,
}: PreviewCardProps<Item>) {
  const { t } = useTranslation();
  const { records, isPartial } = list;
  const label = isPartial ? t('common.all') : t('common.allCount', { count: records.length });
  const action = <LinkButton label={label} accessibilityLabel={`${title}: ${label}`} onPress={onOpenAll} />;
  return (
    <Card title={title} action={records.length > 0 ? action : emptyAction && <LinkButton {...emptyAction} />}>
      {records.slice(0, MAX_ROW_COUNT).map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {records.length === 0 && <Text color="muted">{emptyText}</Text>}
    </Card>
  );
}
