import fc from 'fast-check';

import { compareBy, createIncrementalSorter } from '../sorting';

const ITEMS = Array.from({ length: 40 }, (_, index) => ({ id: String(index), rank: (index * 7) % 10 }));
type Item = (typeof ITEMS)[number];
const ASCENDING = compareBy<Item>((item) => item.rank);
const DESCENDING = compareBy<Item>((item) => item.rank, 'descending');

describe('an incremental sorter', () => {
  test('agrees with a full sort over any sequence of calls', () => {
    const call = fc.tuple(fc.shuffledSubarray(ITEMS), fc.constantFrom(ASCENDING, DESCENDING));
    fc.assert(
      fc.property(fc.array(call), (calls) => {
        const sortItems = createIncrementalSorter<Item>();
        for (const [items, compare] of calls)
          expect(sortItems(items, compare)).toEqual([...items].sort(compare));
      }),
    );
  });

  test('returns the previous array for the same items', () => {
    const sortItems = createIncrementalSorter<Item>();

    expect(sortItems(ITEMS, ASCENDING)).toBe(sortItems([...ITEMS], ASCENDING));
  });

  test('compares each item at most once when one is added', () => {
    const sortItems = createIncrementalSorter<Item>();
    const compare = jest.fn(ASCENDING);
    sortItems(ITEMS.slice(1), compare);
    compare.mockClear();

    sortItems(ITEMS, compare);

    expect(compare.mock.calls.length).toBeLessThanOrEqual(ITEMS.length);
  });
});
