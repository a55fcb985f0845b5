import type { CrmApi } from './CrmApi';
import { createCustomersApi } from './customersApi';
import { createEventsApi } from './eventsApi';
import { createFeedApi } from './feedApi';
import { createFilesApi } from './filesApi';
import type { HttpConnection } from './httpClient';
import { createIntegrationsApi } from './integrationsApi';
import { createLeadsApi } from './leadsApi';
import { createPhotosApi } from './photosApi';
import { createPipelineApi } from './pipelineApi';
import { createRecordsApi } from './recordsApi';
import { createSessionApi } from './sessionApi';
import { createTargetsApi } from './targetsApi';
import { createTeamApi } from './teamApi';

export function createHttpApi(connection: HttpConnection): CrmApi {
  return {
    ...createCustomersApi(connection),
    ...createEventsApi(connection),
    ...createFeedApi(connection),
    ...createFilesApi(connection),
    ...createIntegrationsApi(connection),
    ...createLeadsApi(connection),
    ...createPipelineApi(connection),
    ...createPhotosApi(connection),
    ...createRecordsApi(connection),
    ...createSessionApi(connection),
    ...createTargetsApi(connection),
    ...createTeamApi(connection),
  };
}
