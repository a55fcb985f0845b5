/** CrmApi in memory, for tests. `dev/contract` keeps it equal to the real server. */
import { randomUUID } from 'node:crypto';

import type { Language } from '@/locales';
import { ApiError, createConnectionError } from '@/services/api/ApiError';
import type { ApiCredentials, CrmApi } from '@/services/api/CrmApi';
import type { HistoryEntry } from '@/services/api/customersApi';
import { REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';
import { createTablesDraft, EMPTY_TABLES, type Tables, type TablesDraft } from '@/services/sync/tables';
import { computeScope } from '@/utils/scope';

import { createFakeCustomersApi } from './fake/customersApi';
import { createFakeEventsApi } from './fake/eventsApi';
import { FakeIntegrations } from './fake/FakeIntegrations';
import type { FakeRequest, FakeSwitches, HandleRequest } from './fake/FakeRequest';
import { createFakeFeedApi } from './fake/feedApi';
import { createFakeFilesApi, FakeFiles } from './fake/filesApi';
import { createFakeIntegrationsApi } from './fake/integrationsApi';
import { createFakeLeadsApi } from './fake/leadsApi';
import { createFakePhotosApi } from './fake/photosApi';
import { createFakePipelineApi } from './fake/pipelineApi';
import { createFakeRecordsApi, type RecordsState } from './fake/recordsApi';
import { createFakeSessionApi } from './fake/sessionApi';
import { createFakeTargetsApi } from './fake/targetsApi';
import { createFakeTeamApi } from './fake/teamApi';

export class FakeServer implements RecordsState {
  tables: Tables = EMPTY_TABLES;
  switches: FakeSwitches = {
    latencyMs: 0,
    isOffline: false,
    isForbidding: false,
    isConflicting: false,
    isWorkflowEngineFailing: false,
    isSignalling: false,
  };
  files = new FakeFiles();
  integrations = new FakeIntegrations();
  manifests: RecordsState['manifests'] = new Map();
  storedResponses: RecordsState['storedResponses'] = new Map();
  workingSetLimits: RecordsState['workingSetLimits'] = {};
  pageSize = 4000;
  userIdByToken = new Map<string, string>();
  languageByUserId = new Map<string, Language>();
  historyByRecordId = new Map<string, HistoryEntry[]>();
  requestCount = 0;

  createToken(userId: string): string {
    const token = randomUUID();
    this.userIdByToken.set(token, userId);
    return token;
  }

  /** Change records without a request, to arrange a test. */
  editTables<Result>(edit: (draft: TablesDraft) => Result): Result {
    const draft = createTablesDraft(this.tables);
    const result = edit(draft);
    this.tables = draft.getTables();
    return result;
  }

  async simulateNetwork(): Promise<void> {
    const { isOffline, latencyMs } = this.switches;
    this.requestCount += 1;
    if (isOffline) throw createConnectionError('network_error');
    if (latencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, Math.min(latencyMs, REQUEST_TIMEOUT_MS)));
    if (latencyMs >= REQUEST_TIMEOUT_MS) throw createConnectionError('timeout');
  }

  createApi(credentials: ApiCredentials): CrmApi {
    const handle: HandleRequest = async (handler) => {
      await this.simulateNetwork();
      const result = this.editTables((draft) => handler(this.authenticate(credentials, draft)));
      // A response shares no object with the server's state.
      return result === undefined ? result : JSON.parse(JSON.stringify(result));
    };
    return {
      ...createFakeCustomersApi(handle, this.historyByRecordId),
      ...createFakeEventsApi(this, credentials.token),
      ...createFakeFeedApi(handle),
      ...createFakeFilesApi(handle, this.files),
      ...createFakeIntegrationsApi(handle),
      ...createFakeLeadsApi(handle),
      ...createFakePipelineApi(handle),
      ...createFakePhotosApi(handle),
      ...createFakeRecordsApi(handle, this),
      ...createFakeSessionApi(handle, this, credentials.token),
      ...createFakeTargetsApi(handle),
      ...createFakeTeamApi(handle),
    };
  }

  private authenticate({ token, onUnauthorized }: ApiCredentials, draft: TablesDraft): FakeRequest {
    const user = draft.get('users', this.userIdByToken.get(token ?? ''));
    if (!user?.active) {
      const error = new ApiError(401, {
        code: user ? 'user_deactivated' : 'unauthenticated',
        detail: 'no valid session',
      });
      onUnauthorized?.(error);
      throw error;
    }
    return {
      draft,
      user,
      company: draft.list('companies')[0],
      occurredAt: new Date().toISOString(),
      scope: computeScope(user, draft.list('territories'), draft.list('users')),
      switches: this.switches,
      integrations: this.integrations,
      createId: randomUUID,
    };
  }
}
