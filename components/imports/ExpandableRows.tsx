import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';

const EXPANSION_ROW_COUNT = 25;

interface ExpandableRowsProps<Item> {
  items: Item[];
  initialCount: number;
  hasDividers?: boolean;
  renderItem: (item: Item) => ReactNode;
}

export function ExpandableRows<Item>({
  items,
  initialCount,
  hasDividers,
  renderItem,
}: ExpandableRowsProps<Item>) {
  const { t } = useTranslation();
  const [addedCount, setAddedCount] = useState(0);
  const visibleItems = items.slice(0, initialCount + addedCount);
  const nextCount = Math.min(items.length - visibleItems.length, EXPANSION_ROW_COUNT);
  return (
    <View className="gap-1.5">
      {visibleItems.map((item, index) => (
        <Fragment key={index}>
          {hasDividers && index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {nextCount > 0 && (
        <View className="items-start pb-1 pt-3">
          <LinkButton
            label={t('imports.showMore', { count: nextCount })}
            onPress={() => setAddedCount(addedCount + nextCount)}
          />
        </View>
      )}
    </View>
  );
}
