/** Text search. `core/search.py` on the server applies the same normalization. */
import type { EntityName, RecordOf } from '@/services/api/types';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII = /[^ -~]/;
const PHONE_QUERY = /^[0-9+()./ -]*[0-9][0-9+()./ -]*$/;
// The digits that stay the same whether a number is written with its country code or its trunk prefix.
const SIGNIFICANT_DIGIT_COUNT = 9;
// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

function foldLetters(value: string): string {
  // Most text is ASCII, and the first search or sort by name folds a whole table.
  if (!NON_ASCII.test(value)) return value.toLowerCase();
  return value
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
}

export function normalizeText(value: string): string {
  return foldLetters(value).replace(/\s+/g, ' ').trim();
}

export function extractDigits(value: string): string {
  return foldLetters(value).replace(/[^0-9]/g, '');
}

/** Joins fields with a newline, which no normalized query holds, so no match spans two fields. */
export function joinSearchText(values: (string | null)[], phone = ''): string {
  return [...values.map((value) => normalizeText(value ?? '')), extractDigits(phone)].join('\n');
}

function extractQueryDigits(normalizedQuery: string): string {
  const digits = extractDigits(normalizedQuery);
  return /^[+0]/.test(normalizedQuery) ? digits.slice(-SIGNIFICANT_DIGIT_COUNT) : digits;
}

/** Returns a predicate over text from `joinSearchText` or `normalizeText`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const normalizedQuery = normalizeText(query);
  const digits = PHONE_QUERY.test(normalizedQuery) ? extractQueryDigits(normalizedQuery) : null;
  return (searchText) =>
    searchText.includes(normalizedQuery) || (digits !== null && searchText.includes(digits));
}

const SEARCH_TEXT_BUILDERS: { [E in EntityName]?: (record: RecordOf<E>) => string } = {
  activities: ({ subject, customerName, leadName }) => joinSearchText([subject, customerName, leadName]),
  contacts: ({ name, title, email, phone }) => joinSearchText([name, title, email], phone),
  customers: ({ name, industry, address, phone }) => joinSearchText([name, industry, address], phone),
  documents: ({ title }) => joinSearchText([title]),
  leads: ({ name, company, email, phone }) => joinSearchText([name, company, email], phone),
  opportunities: ({ title, customerName }) => joinSearchText([title, customerName]),
  products: ({ name, code, description }) => joinSearchText([name, code, description]),
  territories: ({ name }) => joinSearchText([name]),
  users: ({ displayName, email }) => joinSearchText([displayName, email]),
};

// Records are immutable, so each is normalized once.
const searchTextByRecord = new WeakMap<object, string>();

/** Begins with the record's normalized name, so it is also the key that sorts by name. */
export function getSearchText<E extends EntityName>(entity: E, record: RecordOf<E>): string {
  let searchText = searchTextByRecord.get(record);
  if (searchText === undefined) {
    searchText = SEARCH_TEXT_BUILDERS[entity]?.(record) ?? '';
    searchTextByRecord.set(record, searchText);
  }
  return searchText;
}

export function searchRecords<E extends EntityName>(
  entity: E,
  records: RecordOf<E>[],
  query: string,
): RecordOf<E>[] {
  if (query.trim() === '') return records;
  const isMatch = createSearchMatcher(query);
  return records.filter((record) => isMatch(getSearchText(entity, record)));
}

/** 0 when the name begins with the query, 1 when a word of any field does, and otherwise 2. */
function computeMatchRank(searchText: string, normalizedQuery: string): number {
  if (searchText.startsWith(normalizedQuery)) return 0;
  return searchText.replaceAll('\n', ' ').includes(` ${normalizedQuery}`) ? 1 : 2;
}

/** Sorts the best matches first. Records of equal rank keep their order. */
export function sortByRelevance<E extends EntityName>(
  entity: E,
  records: RecordOf<E>[],
  query: string,
): RecordOf<E>[] {
  const normalizedQuery = normalizeText(query);
  const recordsByRank: RecordOf<E>[][] = [[], [], []];
  for (const record of records) {
    recordsByRank[computeMatchRank(getSearchText(entity, record), normalizedQuery)].push(record);
  }
  return recordsByRank.flat();
}

/** The detail that explains a match outside the name. Otherwise, the first detail with a value. */
export function pickResultDetail(
  query: string,
  { name, phone }: { name: string; phone: string },
  details: string[],
): string {
  const isMatch = createSearchMatcher(query);
  const defaultDetail = details.find(Boolean) ?? phone;
  if (isMatch(normalizeText(name))) return defaultDetail;
  const matchingDetail = details.find((detail) => isMatch(normalizeText(detail)));
  return matchingDetail ?? (isMatch(extractDigits(phone)) ? phone : defaultDetail);
}
