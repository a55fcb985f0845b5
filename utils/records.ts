import type { AnyRecord } from '@/services/api/types';

const LABEL_FIELDS = ['name', 'displayName', 'title', 'subject', 'text'];

/** The text that names a record to a user. */
export function getRecordLabel(record: AnyRecord | Record<string, unknown>): string {
  const values: Record<string, unknown> = record;
  return String(LABEL_FIELDS.map((fieldName) => values[fieldName]).find(Boolean) ?? '');
}

/** The entries of `values` that differ from `original`: the body of a PATCH. */
export function pickChangedFields<Values extends object>(
  original: { [Name in keyof Values]?: unknown },
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
