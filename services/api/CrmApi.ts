import type { ApiError } from './ApiError';
import type { CustomersApi } from './customersApi';
import type { EventsApi } from './eventsApi';
import type { FeedApi } from './feedApi';
import type { FilesApi } from './filesApi';
import type { IntegrationsApi } from './integrationsApi';
import type { LeadsApi } from './leadsApi';
import type { PhotosApi } from './photosApi';
import type { PipelineApi } from './pipelineApi';
import type { RecordsApi } from './recordsApi';
import type { SessionApi } from './sessionApi';
import type { TargetsApi } from './targetsApi';
import type { TeamApi } from './teamApi';

/** Everything that the app asks of the server. Every call rejects with ApiError. */
export type CrmApi = CustomersApi &
  EventsApi &
  FeedApi &
  FilesApi &
  IntegrationsApi &
  LeadsApi &
  PhotosApi &
  PipelineApi &
  RecordsApi &
  SessionApi &
  TargetsApi &
  TeamApi;

/** An API is bound to one token, so one user's queue can never be sent as another user. */
export interface ApiCredentials {
  token: string | null;
  onUnauthorized?: (error: ApiError) => void;
}
