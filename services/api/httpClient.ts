import createClient, { type Client } from 'openapi-fetch';

import { ApiError, createConnectionError, type ErrorBody } from './ApiError';
import type { ApiCredentials } from './CrmApi';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient<Paths extends object = paths> = Client<Paths>;

export interface HttpConnection extends ApiCredentials {
  baseUrl: string;
  /** The server refuses a version below its minimum. */
  appVersion?: string;
}

export function createHttpClient<Paths extends object = paths>(
  connection: HttpConnection,
): HttpClient<Paths> {
  const { baseUrl, token, appVersion } = connection;
  const headers = { Authorization: token ? `Bearer ${token}` : undefined, 'X-App-Version': appVersion };
  return createClient<Paths>({ baseUrl, headers });
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

export type SendRequest<Data> = (
  signal: AbortSignal,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

/** Run one request under a timeout that covers the response body, and throw ApiError on any failure. */
export async function sendRequest<Data>(
  connection: HttpConnection,
  send: SendRequest<Data>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const { data, error, response } = await send(controller.signal)
    .catch(() => {
      // expo/fetch rejects with a plain Error, so only the signal identifies a timeout.
      throw createConnectionError(controller.signal.aborted ? 'timeout' : 'network_error');
    })
    .finally(() => clearTimeout(timer));
  if (response.ok) return data as Data;

  // A proxy or a captive portal answers without the API's error body.
  if (!isErrorBody(error)) {
    throw new ApiError(response.status, { code: 'unexpected_response', detail: `HTTP ${response.status}` });
  }
  const apiError = new ApiError(response.status, error);
  if (response.status === 401) connection.onUnauthorized?.(apiError);
  throw apiError;
}
