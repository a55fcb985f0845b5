import type { Territory } from '@/services/api/types';

import { flattenTree, listValidParentIds, MAX_TERRITORY_DEPTH, sumOverSubtrees } from '../territoryTree';
import { computeUserChangeEffects, joinTerritoryNames } from '../userChanges';

function buildTerritory(name: string, parentId: string | null = null, people: Partial<Territory> = {}) {
  return { id: name, name, parentId, managerId: null, memberIds: [], ...people } as Territory;
}

const TERRITORIES = [
  buildTerritory('South'),
  buildTerritory('North-B', 'North'),
  buildTerritory('North-A', 'North', { memberIds: ['maya'] }),
  buildTerritory('North', null, { managerId: 'dana' }),
];

const CHAIN = Array.from({ length: MAX_TERRITORY_DEPTH }, (_, index) =>
  buildTerritory(`Level ${index + 1}`, index === 0 ? null : `Level ${index}`),
);

test('flattenTree lists children after their parent, siblings by name', () => {
  expect(flattenTree(TERRITORIES).map(({ territory, depth }) => [territory.name, depth])).toEqual([
    ['North', 1],
    ['North-A', 2],
    ['North-B', 2],
    ['South', 1],
  ]);
});

test('sumOverSubtrees adds descendants to their ancestors', () => {
  const totals = sumOverSubtrees(TERRITORIES, { North: 1, 'North-A': 128, 'North-B': 84 });

  expect(Object.fromEntries(totals)).toEqual({ North: 213, 'North-A': 128, 'North-B': 84, South: 0 });
});

describe('listValidParentIds', () => {
  test('leaves out the territory and its descendants', () => {
    expect([...listValidParentIds(TERRITORIES, 'North')]).toEqual(['South']);
  });

  test('leaves out the deepest level for a new territory', () => {
    expect([...listValidParentIds(CHAIN, null)].at(-1)).toBe('Level 11');
  });

  test('leaves room for the descendants of a moved territory', () => {
    const parentIds = listValidParentIds([...CHAIN, ...TERRITORIES], 'North');

    expect([parentIds.has('Level 10'), parentIds.has('Level 11')]).toEqual([true, false]);
  });
});

describe('computeUserChangeEffects', () => {
  test.each([
    ['a move to a sibling', 'maya', 'rep', ['North-B'], ['North-A', 'North-B', '']],
    ['a second territory', 'maya', 'rep', ['North-A', 'South'], ['', 'South', '']],
    ['a move up, where the deals already count', 'maya', 'rep', ['North'], ['North-A', '', '']],
    ['a promotion', 'dana', 'admin', [], ['', '', '']],
    ['a demotion', 'dana', 'rep', [], ['North', '', 'North']],
    ['a demotion into a descendant', 'dana', 'rep', ['North-A'], ['', 'North-A', 'North']],
  ] as const)(
    'names the left, joined and unmanaged territories of %s',
    (_name, userId, role, ids, expected) => {
      const effects = computeUserChangeEffects(TERRITORIES, userId, { role, territoryIds: [...ids] });

      expect(Object.values(effects).map(joinTerritoryNames)).toEqual(expected);
    },
  );
});
