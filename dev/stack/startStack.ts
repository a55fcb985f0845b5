import { existsSync } from 'node:fs';
import path from 'node:path';

import { APP_REDIRECT_URI } from '../client/signIn';
import { startProvider } from '../provider/startProvider';
import { findFreePort, isListening, LOOPBACK_ADDRESS } from './network';
import { DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { type ManagedProcess, startProcess } from './processes';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

export interface StackOptions {
  databaseUrl: string;
  /** Drops the database when the stack stops. */
  isTemporary: boolean;
  secretKey: string;
  /** Holds uploaded media and beat's schedule. */
  dataDirectory: string;
  previewOrigins: string[];
  /** The address that the API and the provider listen on. */
  host?: string;
  preferredPorts?: { api: number; provider: number };
  apiArguments?: string[];
}

export interface Stack {
  apiUrl: string;
  providerUrl: string;
  provisionerUrl: string;
  /** The server's settings, for running another server command against this stack. */
  serverEnv: NodeJS.ProcessEnv;
  /** Resolves with the name of the first process that exits. */
  exited: Promise<string>;
  stop: () => Promise<void>;
}

/** Returns DATABASE_URL, or the local server's address, with `getName(its database name)` as database. */
export function buildDatabaseUrl(getName: (configuredName: string) => string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
  url.pathname = `/${getName(url.pathname.slice(1))}`;
  return url.href;
}

function buildServerEnv(options: StackOptions, apiUrl: string): NodeJS.ProcessEnv {
  const callbackUris = options.previewOrigins.map((origin) => `${origin}/auth-callback.html`);
  return {
    INTEGRATION_ALLOWED_NETWORKS: '127.0.0.0/8,::1/128',
    LOG_LEVEL: 'WARNING',
    ...process.env,
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: process.env.REDIS_URL || 'redis://localhost:6379',
    SECRET_KEY: options.secretKey,
    PUBLIC_URL: apiUrl,
    MEDIA_DIRECTORY: path.join(options.dataDirectory, 'media'),
    APP_REDIRECT_URIS: [APP_REDIRECT_URI, ...callbackUris].join(','),
    CORS_ORIGINS: options.previewOrigins.join(','),
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
  };
}

/** Starts the OpenID provider, the API, the Celery worker and beat on a migrated database. */
export async function startStack(options: StackOptions): Promise<Stack> {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) {
    throw new Error(`The server's packages are missing. With Python 3.11 or later, run: ${INSTALL_COMMAND}`);
  }
  const { host = LOOPBACK_ADDRESS, preferredPorts, apiArguments = [] } = options;
  const apiPort = await findFreePort(preferredPorts?.api, host);
  const apiUrl = `http://${host}:${apiPort}`;
  const provider = await startProvider({
    host,
    port: await findFreePort(preferredPorts?.provider, host),
    callbackUrl: `${apiUrl}/auth/callback`,
  });
  const provisionerPort = await findFreePort();
  const serverEnv = buildServerEnv(options, apiUrl);
  const processes: ManagedProcess[] = [];

  function startPython(name: string, args: string[], env = serverEnv): ManagedProcess {
    const child = startProcess({ name, command: PYTHON_PATH, args, cwd: SERVER_DIRECTORY, env });
    processes.push(child);
    return child;
  }

  async function stop(): Promise<void> {
    // The provisioner stops last, because it drops the database.
    const [provisioner, ...servers] = processes;
    await Promise.all([provider.stop(), ...servers.map((server) => server.stop())]);
    await provisioner.stop();
  }

  try {
    const provisionerArguments = [String(provisionerPort), ...(options.isTemporary ? ['--temporary'] : [])];
    await startPython(
      'database',
      [path.join(DEV_DIRECTORY, 'stack/provisioner.py'), ...provisionerArguments],
      {
        ...serverEnv,
        OIDC_ISSUER: provider.issuer,
        OIDC_CLIENT_ID: provider.clientId,
        OIDC_CLIENT_SECRET: provider.clientSecret,
      },
    ).waitUntil(() => isListening(provisionerPort));

    const schedulePath = path.join(options.dataDirectory, 'celerybeat-schedule');
    startPython('worker', ['-m', 'quotaline', 'worker', '--pool=threads', '--concurrency=4']);
    startPython('beat', ['-m', 'quotaline', 'beat', `--schedule=${schedulePath}`]);
    const uvicornArguments = [`--host=${host}`, `--port=${apiPort}`, '--timeout-graceful-shutdown=2'];
    await startPython('api', [
      ...['-m', 'uvicorn', 'quotaline.main:app', '--log-level=warning'],
      ...uvicornArguments,
      ...apiArguments,
    ]).waitUntil(() => isHealthy(apiUrl));
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    apiUrl,
    providerUrl: provider.issuer,
    provisionerUrl: `http://${LOOPBACK_ADDRESS}:${provisionerPort}`,
    serverEnv,
    exited: Promise.race(processes.map((child) => child.exited)),
    stop,
  };
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`, { signal: AbortSignal.timeout(2000) }).then(
    (response) => response.ok,
    () => false,
  );
}
