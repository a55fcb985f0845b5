import { createHttpClient, sendRequest, type HttpConnection, type SendRequest } from './httpClient';
import type { Schemas } from './types';

/** A large file can take minutes on a mobile connection. */
const FILE_TIMEOUT_MS = 15 * 60_000;

export type ImportEntity = Schemas['ImportEntity'];
export type ImportLayout = Pick<ImportReport, 'columns' | 'fields' | 'missingFields'>;
export type ImportReport = Schemas['ImportRead'];
export type ImportField = ImportReport['fields'][number];
export type UnmatchedGroup = Schemas['UnmatchedGroupRead'];
export type ReferenceKind = UnmatchedGroup['kind'];
export type BulkAction = UnmatchedGroup['actions'][number];
export type ValueFormat = Schemas['FormatChoiceRead']['format'];
export type ExportEntity = 'leads' | 'customers' | 'contacts' | 'opportunities' | 'activities';

export interface ValueResolution {
  kind: ReferenceKind;
  value: string;
  action: BulkAction | 'map';
  /** For `map`, a record's id. For `create`, a name other than `value`. */
  target?: string;
}

/** The server's `ImportOptions`. It travels as a JSON string, so the generated schema lacks it. */
export interface ImportOptions {
  ownerId?: string | null;
  territoryId?: string | null;
  formats?: Record<string, ValueFormat>;
  resolutions?: ValueResolution[];
  bulkActions?: Partial<Record<ReferenceKind, BulkAction>>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The form fields beside the part named `file`. */
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** A file sends itself, because `fetch` reports no upload progress. */
export interface UploadableFile {
  name: string;
  byteCount: number;
  /** Resolves with any HTTP response, and rejects when there is none. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export interface ImportRequest {
  entity: ImportEntity;
  file: UploadableFile;
  mapping: Record<string, ImportField | null>;
  options: ImportOptions;
  isDryRun: boolean;
  idempotencyKey?: string;
  signal?: AbortSignal;
  onProgress(fraction: number): void;
}

export interface FilesApi {
  importFile(request: ImportRequest): Promise<ImportReport>;
  /** `params` are those of the entity's list. For contacts, they are those of the customer list. */
  exportRecords(entity: ExportEntity, params: object): Promise<Uint8Array<ArrayBuffer>>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createUpload(connection: HttpConnection, request: ImportRequest): SendRequest<ImportReport> {
  const { entity, file, mapping, options, isDryRun, idempotencyKey, onProgress } = request;
  const fields = {
    mapping: JSON.stringify(mapping),
    options: JSON.stringify(options),
    dryRun: String(isDryRun),
  };
  const headers = {
    Authorization: `Bearer ${connection.token}`,
    ...(idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {}),
  };
  return async (timeoutSignal) => {
    const controller = new AbortController();
    for (const signal of [timeoutSignal, request.signal]) {
      signal?.addEventListener('abort', () => controller.abort());
    }
    const url = `${connection.baseUrl}/imports/${entity}`;
    const { status, body } = await file.upload({
      url,
      headers,
      fields,
      onProgress,
      signal: controller.signal,
    });
    const response = new Response(null, { status });
    return response.ok ? { data: JSON.parse(body), response } : { error: parseJson(body), response };
  };
}

export function createFilesApi(connection: HttpConnection): FilesApi {
  const client = createHttpClient(connection);
  return {
    importFile: (request) => sendRequest(connection, createUpload(connection, request), FILE_TIMEOUT_MS),
    async exportRecords(entity, query) {
      const content = await sendRequest(
        connection,
        (signal) => client.GET(`/exports/${entity}`, { params: { query }, parseAs: 'arrayBuffer', signal }),
        FILE_TIMEOUT_MS,
      );
      return new Uint8Array(content);
    },
  };
}
