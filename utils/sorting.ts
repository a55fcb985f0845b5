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
