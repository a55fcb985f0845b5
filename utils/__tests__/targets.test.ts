import type { Target } from '@/services/api/types';

import { addPeriods, countPeriodDays, findPeriod, parsePeriod } from '../periods';
import { chooseDefaultPeriodType, splitEvenly } from '../targets';

const TODAY = '2027-02-02';

function buildTarget(periodType: Target['periodType'], periodStart: string, amount = '100'): Target {
  return { periodType, periodStart, amount } as Target;
}

test.each([
  ['100000', 'USD', 3, ['33334', '33333', '33333']],
  ['100.01', 'USD', 2, ['50.01', '50']],
  ['1.001', 'KWD', 2, ['0.501', '0.5']],
  ['1', 'JPY', 3, ['1', '0', '0']],
])(
  'splitEvenly divides %s %s into %i shares without a remainder',
  (amount, currency, shareCount, expected) => {
    expect(splitEvenly(amount, currency, shareCount)).toEqual(expected);
  },
);

test('the default period is the shortest current one with an amount', () => {
  const targets = [
    buildTarget('month', '2027-01-01'),
    buildTarget('month', '2027-02-01', '0'),
    buildTarget('year', '2027-01-01'),
  ];

  expect(chooseDefaultPeriodType([targets], TODAY)).toBe('year');
});

test('a preferred group wins over a shorter period of a later group', () => {
  const groups = [[buildTarget('year', '2027-01-01')], [buildTarget('month', '2027-02-01')]];

  expect(chooseDefaultPeriodType(groups, TODAY)).toBe('year');
});

test('addPeriods crosses a year boundary', () => {
  expect(addPeriods(findPeriod('quarter', TODAY), -1).periodStart).toBe('2026-10-01');
});

test('today counts as an elapsed day', () => {
  expect(countPeriodDays(findPeriod('quarter', TODAY), TODAY)).toEqual({ elapsedDays: 33, dayCount: 90 });
});

test.each([
  ['week', '2027-01-01'],
  ['month', '2027-13-01'],
  ['month', undefined],
])('parsePeriod rejects %s of %s', (periodType, day) => {
  expect(parsePeriod(periodType, day)).toBeNull();
});
