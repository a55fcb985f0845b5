import type { HistoryEntry } from '@/services/api/customersApi';

import { listEntryCurrencies } from '../history';

function buildEntry(field: string, oldValue: string, newValue: string): HistoryEntry {
  return {
    id: field,
    actorId: null,
    createdAt: '2027-01-01T00:00:00Z',
    changes: [{ field, oldValue, newValue }],
  };
}

test('an entry from before a change of currency keeps the earlier currency', () => {
  const entries = [
    buildEntry('amount', '200.00', '300.00'),
    buildEntry('currency', 'USD', 'EUR'),
    buildEntry('amount', '100.00', '200.00'),
  ];

  expect(listEntryCurrencies(entries, 'EUR')).toEqual([
    { oldCurrency: 'EUR', newCurrency: 'EUR' },
    { oldCurrency: 'USD', newCurrency: 'EUR' },
    { oldCurrency: 'USD', newCurrency: 'USD' },
  ]);
});
