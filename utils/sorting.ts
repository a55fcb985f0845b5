import type { EntityName, RecordOf } from '@/services/api/types';

import { getSearchText } from './search';

export type Comparator<Item> = (first: Item, second: Item) => number;

/** Orders by a key, then by id, as the server does. Instants in UTC order correctly as text. */
export function compareBy<Item extends { id: string }>(
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Comparator<Item> {
  const sign = direction === 'ascending' ? 1 : -1;
  return (first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey !== secondKey) return firstKey < secondKey ? -sign : sign;
    if (first.id === second.id) return 0;
    return first.id < second.id ? -sign : sign;
  };
}

export const compareNewestFirst = compareBy<{ id: string; createdAt: string }>(
  (record) => record.createdAt,
  'descending',
);

export function compareByName<E extends EntityName>(entity: E): Comparator<RecordOf<E>> {
  return compareBy((record) => getSearchText(entity, record));
}

function mergeSorted<Item>(firstItems: Item[], secondItems: Item[], compare: Comparator<Item>): Item[] {
  const mergedItems: Item[] = [];
  let index = 0;
  for (const item of firstItems) {
    while (index < secondItems.length && compare(secondItems[index], item) < 0)
      mergedItems.push(secondItems[index++]);
    mergedItems.push(item);
  }
  return mergedItems.concat(secondItems.slice(index));
}

/**
 * Returns a sort function for immutable, distinct items. It sorts only those that its previous call lacked,
 * and returns the previous array when nothing changed.
 */
export function createIncrementalSorter<Item>(): (items: Item[], compare: Comparator<Item>) => Item[] {
  let sortedItems: Item[] = [];
  let previousCompare: Comparator<Item> | undefined;
  return (items, compare) => {
    const newItems = new Set(items);
    const keptItems = compare === previousCompare ? sortedItems.filter((item) => newItems.delete(item)) : [];
    previousCompare = compare;
    if (newItems.size > 0 || keptItems.length < sortedItems.length)
      sortedItems = mergeSorted(keptItems, [...newItems].sort(compare), compare);
    return sortedItems;
  };
}
