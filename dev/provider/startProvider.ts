import { generateKeyPairSync, randomBytes } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import OidcProvider, { type ClientMetadata } from 'oidc-provider';

import { startHttpServer } from '../stack/network';
import { createMemoryAdapter } from './createMemoryAdapter';
import { renderErrorPage, renderLoginPage } from './loginPage';
import { isTestEmail } from './testLogins';

const CLIENT_ID = 'quotaline';
const LIFETIME_SECONDS = 900;

interface ProviderOptions {
  host: string;
  port: number;
  callbackUrl: string;
}

export interface LocalProvider {
  issuer: string;
  clientId: string;
  clientSecret: string;
  stop: () => Promise<void>;
}

function createProvider(issuer: string, client: ClientMetadata): OidcProvider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new OidcProvider(issuer, {
    adapter: createMemoryAdapter,
    clients: [client],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomBytes(32).toString('hex')], long: { sameSite: 'lax' } },
    claims: { email: ['email', 'email_verified'] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
    renderError(context, { error, error_description: description }) {
      console.error(`[provider] ${error}: ${description}`);
      context.type = 'html';
      context.body = renderErrorPage();
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  });
}

function sendPage(response: ServerResponse, statusCode: number, html: string): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/html; charset=utf-8' }).end(html);
}

async function handleLogin(provider: OidcProvider, request: IncomingMessage, response: ServerResponse) {
  if (request.method !== 'POST') return sendPage(response, 200, renderLoginPage(false));
  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) return provider.interactionFinished(request, response, { error: 'access_denied' });
  const email = form.get('email')?.trim().toLowerCase() ?? '';
  if (!isTestEmail(email)) return sendPage(response, 422, renderLoginPage(true));

  const grant = new provider.Grant({ accountId: email, clientId: CLIENT_ID });
  grant.addOIDCScope('openid email');
  const result = { login: { accountId: email }, consent: { grantId: await grant.save() } };
  await provider.interactionFinished(request, response, result);
}

/** Starts an OpenID provider that signs in any example.com address without a password. */
export async function startProvider({ host, port, callbackUrl }: ProviderOptions): Promise<LocalProvider> {
  const issuer = `http://${host}:${port}`;
  const clientSecret = randomBytes(32).toString('hex');
  const provider = createProvider(issuer, {
    client_id: CLIENT_ID,
    client_secret: clientSecret,
    redirect_uris: [callbackUrl],
  });
  const handleProtocolRequest = provider.callback();

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    if (request.url?.startsWith('/interaction/')) {
      handleLogin(provider, request, response).catch(() => sendPage(response, 400, renderErrorPage()));
    } else {
      void handleProtocolRequest(request, response);
    }
  }

  const { stop } = await startHttpServer(handleRequest, port, host);
  return { issuer, clientId: CLIENT_ID, clientSecret, stop };
}
