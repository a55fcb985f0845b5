import { createHash, randomBytes } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/services/api/schema';

export const APP_REDIRECT_URI = 'quotaline://auth';
const MAX_REQUEST_COUNT = 10;

export type Schemas = components['schemas'];

export interface CompanyAddress {
  apiUrl: string;
  slug: string;
}

export interface SignedInUser {
  id: string;
  displayName: string;
  email: string;
  token: string;
  api: Client<paths>;
}

/** Returns the body of a successful API call, and throws the error body of a refused one. */
export async function getData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  return data as Data;
}

/**
 * Sign-in starts are limited per client address. Uvicorn takes that address from a proxy on loopback, so
 * each simulated phone gets its own, from the range that is reserved for documentation.
 */
function createClientAddress(): string {
  return `2001:db8::${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}`;
}

/** Does a browser's part: follows the redirects, submits the login form, and returns the app's URL. */
async function followSignInRedirects(startUrl: URL, email: string): Promise<URL> {
  const cookies = new Map<string, string>();
  const clientAddress = createClientAddress();
  let url = startUrl;
  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount++) {
    if (url.href.startsWith(APP_REDIRECT_URI)) return url;
    const isLoginPage = url.pathname.startsWith('/interaction/');
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { Cookie: [...cookies.values()].join('; '), 'X-Forwarded-For': clientAddress },
      ...(isLoginPage && { method: 'POST', body: new URLSearchParams({ email }) }),
    });
    const body = await response.text();
    const location = response.headers.get('Location');
    if (!location)
      throw new Error(`sign-in of ${email}: ${url.pathname} answered ${response.status}: ${body}`);
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split('=')[0], header.split(';')[0]);
    }
    url = new URL(location, url);
  }
  throw new Error(`sign-in of ${email} did not end within ${MAX_REQUEST_COUNT} requests`);
}

/** Signs in through the local OpenID provider, as the app does. Each call starts a new session. */
export async function signIn({ apiUrl, slug }: CompanyAddress, email: string): Promise<SignedInUser> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    company: slug,
    redirectUri: APP_REDIRECT_URI,
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    state: randomBytes(8).toString('hex'),
  });
  const appUrl = await followSignInRedirects(new URL(`${apiUrl}/auth/authorize?${query}`), email);
  const code = appUrl.searchParams.get('code');
  if (!code) throw new Error(`sign-in of ${email} failed with ${appUrl.searchParams.get('error')}`);

  const anonymousApi = createClient<paths>({ baseUrl: apiUrl });
  const { token } = await getData(anonymousApi.POST('/auth/session', { body: { code, codeVerifier } }));
  const api = createClient<paths>({ baseUrl: apiUrl, headers: { Authorization: `Bearer ${token}` } });
  const { id, displayName } = await getData(api.GET('/me'));
  return { id, displayName, email, token, api };
}
