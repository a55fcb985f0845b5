import { ApiError } from './api/ApiError';
import type { Services } from './Services';

/** Run the company's sign-in page. Resolves with the session token, or null when the user cancelled. */
export async function requestSessionToken(services: Services, companySlug: string): Promise<string | null> {
  const { authBrowser, createId } = services;
  const api = services.createApi({ token: null });
  const codeVerifier = createId() + createId();
  const state = createId();
  const redirectUrl = await authBrowser.openSignInPage(
    api.buildAuthorizationUrl({
      company: companySlug,
      redirectUri: authBrowser.redirectUri,
      codeChallenge: await authBrowser.createCodeChallenge(codeVerifier),
      state,
    }),
  );
  if (redirectUrl === null) return null;

  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  if (searchParams.get('state') !== state || code === null) {
    const detail = searchParams.get('error') ?? 'the redirect has an unexpected state';
    throw new ApiError(403, { code: detail === 'provider_unavailable' ? detail : 'sign_in_failed', detail });
  }
  return (await api.createSession(code, codeVerifier)).token;
}
