import { createHttpClient, sendRequest, type HttpConnection } from './httpClient';
import type { Profile, Schemas } from './types';

export interface AuthorizationRequest {
  company: string;
  redirectUri: string;
  codeChallenge: string;
  state: string;
}

export interface SessionApi {
  /** Without `slug`, rejects with `company_required` when the server holds several companies. */
  findCompany(slug?: string): Promise<{ name: string; slug: string }>;
  buildAuthorizationUrl(request: AuthorizationRequest): string;
  createSession(code: string, codeVerifier: string): Promise<{ token: string }>;
  deleteSession(): Promise<void>;
  getProfile(): Promise<Profile>;
  updateProfile(body: Schemas['ProfileUpdate']): Promise<Profile>;
}

export function createSessionApi(connection: HttpConnection): SessionApi {
  const client = createHttpClient(connection);
  return {
    findCompany: (company) =>
      sendRequest(connection, (signal) =>
        client.GET('/auth/company', { params: { query: { company } }, signal }),
      ),
    buildAuthorizationUrl: (request) =>
      `${connection.baseUrl}/auth/authorize?${new URLSearchParams({ ...request })}`,
    createSession: (code, codeVerifier) =>
      sendRequest(connection, (signal) =>
        client.POST('/auth/session', { body: { code, codeVerifier }, signal }),
      ),
    deleteSession: () => sendRequest(connection, (signal) => client.DELETE('/auth/session', { signal })),
    getProfile: () => sendRequest(connection, (signal) => client.GET('/me', { signal })),
    updateProfile: (body) => sendRequest(connection, (signal) => client.PATCH('/me', { body, signal })),
  };
}
