import type { HistoryEntry } from '@/services/api/customersApi';

/** The record's currency before and after an entry. Both are undefined for a record without amounts. */
export interface EntryCurrencies {
  oldCurrency?: string;
  newCurrency?: string;
}

/** `entries` are newest first, so each change of currency is undone on the way back from `currentCurrency`. */
export function listEntryCurrencies(entries: HistoryEntry[], currentCurrency?: string): EntryCurrencies[] {
  let oldCurrency = currentCurrency;
  return entries.map(({ changes }) => {
    const change = changes.find(({ field }) => field === 'currency');
    const newCurrency = change ? String(change.newValue) : oldCurrency;
    oldCurrency = change ? String(change.oldValue) : newCurrency;
    return { oldCurrency, newCurrency };
  });
}
