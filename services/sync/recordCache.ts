import { replaceEqualDeep } from '@tanstack/react-query';

import type { AnyRecord, EntityName, SyncPage } from '../api/types';
import type { KeyValueStorage, StorageEntry } from '../device/storage';
import { readAllEntries } from '../scopedStorage';
import { createTablesDraft, EMPTY_TABLES, ENTITY_NAMES, type Tables } from './tables';

/** A cache in another format is read as empty, and the next pull replaces it. */
const CACHE_FORMAT_VERSION = 1;
const CHUNK_PREFIX = `v${CACHE_FORMAT_VERSION}/`;
const CURSOR_KEY = `cursor-v${CACHE_FORMAT_VERSION}`;
const METADATA_KEY = `metadata-v${CACHE_FORMAT_VERSION}`;
// Android's CursorWindow limits a row to 2 MB, and a character takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 250_000;

export interface CacheSnapshot {
  tables: Tables;
  truncatedEntities: readonly string[];
  /** The truncated entities of which even some of the user's own records are missing. */
  truncatedOwnEntities: readonly string[];
  /** Null until the first pull. */
  pulledAt: string | null;
}

type CacheMetadata = Omit<CacheSnapshot, 'tables'>;

const EMPTY_METADATA: CacheMetadata = { truncatedEntities: [], truncatedOwnEntities: [], pulledAt: null };

export interface RecordCache {
  getSnapshot(): CacheSnapshot;
  getCursor(): string | null;
  /** Apply the pages of one complete pull to memory. */
  applyPages(pages: SyncPage[]): void;
  /** Write what differs from storage. After a failure, the next call writes it again. */
  storeChanges(): Promise<void>;
}

/** Records are grouped by the first character of their id, so that an edit rewrites a sixteenth of a table. */
function getBucketName(entity: EntityName, recordId: string): string {
  return `${CHUNK_PREFIX}${entity}/${recordId[0]}/`;
}

function splitIntoChunks(records: AnyRecord[]): string[] {
  const chunks: string[][] = [];
  let chunkLength = Infinity;
  for (const json of records.map((record) => JSON.stringify(record))) {
    if (chunkLength + json.length > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks[chunks.length - 1].push(json);
    chunkLength += json.length;
  }
  return chunks.map((chunk) => `[${chunk.join(',')}]`);
}

function serializeBuckets(tables: Tables, shouldInclude: (bucketName: string) => boolean): StorageEntry[] {
  const recordsByBucket = new Map<string, AnyRecord[]>();
  for (const entity of ENTITY_NAMES) {
    for (const record of tables[entity].values()) {
      const bucketName = getBucketName(entity, record.id);
      if (!shouldInclude(bucketName)) continue;
      if (!recordsByBucket.has(bucketName)) recordsByBucket.set(bucketName, []);
      recordsByBucket.get(bucketName)?.push(record);
    }
  }
  return [...recordsByBucket].flatMap(([bucketName, records]) =>
    splitIntoChunks(records).map((chunk, index): StorageEntry => [bucketName + index, chunk]),
  );
}

function parseTables(entries: Map<string, string>): Tables {
  const draft = createTablesDraft(EMPTY_TABLES);
  for (const [key, chunk] of entries) {
    if (!key.startsWith(CHUNK_PREFIX)) continue;
    const entity = key.split('/')[1] as EntityName;
    for (const record of JSON.parse(chunk) as AnyRecord[]) draft.put(entity, record);
  }
  return draft.getTables();
}

export async function openRecordCache(storage: KeyValueStorage): Promise<RecordCache> {
  const entries = new Map(await readAllEntries(storage));
  const metadata: Partial<CacheMetadata> = JSON.parse(entries.get(METADATA_KEY) ?? '{}');
  let snapshot: CacheSnapshot = { ...EMPTY_METADATA, ...metadata, tables: parseTables(entries) };
  let cursor = entries.get(CURSOR_KEY) ?? null;
  let needsFullRewrite = false;
  const changedBuckets = new Set<string>();

  function applyPage(tables: Tables, page: SyncPage): Tables {
    needsFullRewrite ||= page.isReset;
    const draft = createTablesDraft(page.isReset ? EMPTY_TABLES : tables);
    for (const entity of ENTITY_NAMES) {
      for (const record of page.changedRecords[entity]) {
        draft.put(entity, record);
        changedBuckets.add(getBucketName(entity, record.id));
      }
      for (const recordId of page.removedIds[entity]) {
        draft.remove(entity, recordId);
        changedBuckets.add(getBucketName(entity, recordId));
      }
    }
    return draft.getTables();
  }

  async function rewriteChunks(): Promise<void> {
    const isChanged = (bucketName: string) => needsFullRewrite || changedBuckets.has(bucketName);
    const chunks = serializeBuckets(snapshot.tables, isChanged);
    const keptKeys = new Set([METADATA_KEY, ...chunks.map(([key]) => key)]);
    // Without a cursor, a crash before the last write causes a reset.
    await storage.removeKeys([CURSOR_KEY]);
    await storage.setEntries(chunks);
    const storedKeys = await storage.getAllKeys();
    await storage.removeKeys(
      storedKeys.filter((key) => !keptKeys.has(key) && isChanged(key.replace(/\d+$/, ''))),
    );
  }

  return {
    getSnapshot: () => snapshot,
    getCursor: () => cursor,
    applyPages(pages) {
      const finalPage = pages[pages.length - 1];
      cursor = finalPage.cursor;
      snapshot = {
        tables: pages.reduce(applyPage, snapshot.tables),
        truncatedEntities: replaceEqualDeep(snapshot.truncatedEntities, finalPage.truncatedEntities),
        truncatedOwnEntities: replaceEqualDeep(snapshot.truncatedOwnEntities, finalPage.truncatedOwnEntities),
        pulledAt: new Date().toISOString(),
      };
    },
    async storeChanges() {
      if (cursor === null) return;
      if (needsFullRewrite || changedBuckets.size > 0) await rewriteChunks();
      const { truncatedEntities, truncatedOwnEntities, pulledAt } = snapshot;
      await storage.setEntries([
        [METADATA_KEY, JSON.stringify({ truncatedEntities, truncatedOwnEntities, pulledAt })],
        [CURSOR_KEY, cursor],
      ]);
      needsFullRewrite = false;
      changedBuckets.clear();
    },
  };
}
