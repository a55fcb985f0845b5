import type { CrmApi } from './CrmApi';
import type { HttpConnection } from './httpClient';
import { createRecordsApi } from './recordsApi';
import { createSessionApi } from './sessionApi';

export function createHttpApi(connection: HttpConnection): CrmApi {
  return {
    ...createRecordsApi(connection),
    ...createSessionApi(connection),
  };
}
