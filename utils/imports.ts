import type {
  ImportEntity,
  ImportField,
  ImportLayout,
  ImportOptions,
  ReferenceKind,
  ValueResolution,
} from '@/services/api/filesApi';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
/** Each refers only to records of the ones before it. */
export const IMPORT_ORDER: ImportEntity[] = [
  'users',
  'products',
  'customers',
  'contacts',
  'opportunities',
  'leads',
];

export interface NamedResolution extends ValueResolution {
  /** The name of the record that `target` identifies. */
  targetName?: string;
}

/** What the user has decided about a file. */
export interface ImportChoices extends ImportOptions {
  mapping: Record<string, ImportField | null>;
  resolutions: NamedResolution[];
}

export const NO_CHOICES: ImportChoices = { mapping: {}, resolutions: [] };

export function isImportEntity(name: string): name is ImportEntity {
  return IMPORT_ORDER.some((entity) => entity === name);
}

export function buildImportOptions(choices: ImportChoices): ImportOptions {
  const { ownerId, territoryId, formats, bulkActions } = choices;
  const resolutions = choices.resolutions.map(({ kind, value, action, target }) => ({
    kind,
    value,
    action,
    target,
  }));
  return { ownerId, territoryId, formats, bulkActions, resolutions };
}

/** The columns as the user last set them, ahead of the server's next preview. */
export function applyMapping(layout: ImportLayout, { mapping }: ImportChoices): ImportLayout['columns'] {
  const fieldByHeader = new Map(Object.entries(mapping));
  return layout.columns.map((column) =>
    fieldByHeader.has(column.header)
      ? { ...column, field: fieldByHeader.get(column.header) ?? null }
      : column,
  );
}

/** Name every column, because the server takes a field from the columns that a mapping leaves out. */
export function remapColumn(
  columns: ImportLayout['columns'],
  header: string,
  field: ImportField | null,
): ImportChoices['mapping'] {
  return { ...Object.fromEntries(columns.map((column) => [column.header, column.field])), [header]: field };
}

export function findResolution(
  resolutions: NamedResolution[],
  kind: ReferenceKind,
  value: string,
): NamedResolution | undefined {
  return resolutions.find((resolution) => resolution.kind === kind && resolution.value === value);
}

export function mergeResolutions(current: NamedResolution[], added: NamedResolution[]): NamedResolution[] {
  return [...current.filter(({ kind, value }) => !findResolution(added, kind, value)), ...added];
}
