import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEFAULT_COMPANY_SETTINGS, provisionCompany } from '../client/companies';
import { getData, signIn } from '../client/signIn';
import { describeRole, TEST_LOGINS } from '../provider/testLogins';
import { findFreePort, isListening, LOOPBACK_ADDRESS } from '../stack/network';
import { DATA_DIRECTORY, DEV_DIRECTORY, DEVELOPMENT_ADDRESS_PATH, ROOT_DIRECTORY } from '../stack/paths';
import { type ManagedProcess, startProcess } from '../stack/processes';
import { buildDatabaseUrl, type Stack, startStack } from '../stack/startStack';
import { runScript } from './runScript';

const PORTS = { api: 8000, provider: 8001, metro: 8081, preview: 8082 };
/** This computer's address on the local network, for a phone that is not on a USB cable. */
const networkHost = process.env.DEV_HOST;

function loadSecretKey(): string {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath)) writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(keyPath, 'utf8');
}

async function prepareCompany({ apiUrl, provisionerUrl }: Stack): Promise<void> {
  const isNew = await provisionCompany(provisionerUrl, DEFAULT_COMPANY_SETTINGS);
  if (!isNew) return;
  const admin = await signIn({ apiUrl, slug: DEFAULT_COMPANY_SETTINGS.slug }, TEST_LOGINS.admin.email);
  for (const body of [TEST_LOGINS.manager, TEST_LOGINS.rep])
    await getData(admin.api.POST('/users', { body }));
}

function startExpo(name: string, cwd: string, args: string[], apiUrl: string): ManagedProcess {
  return startProcess({
    name,
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), 'start', ...args],
    cwd,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
      ...process.env,
      API_BASE_URL: apiUrl,
    },
  });
}

function printSummary(stack: Stack, previewPort: number, metroPort: number): void {
  const logins = Object.values(TEST_LOGINS).map(
    (login) => `  ${describeRole(login).padEnd(13)}${login.displayName.padEnd(12)}${login.email}`,
  );
  const phoneHint = networkHost ? '' : '  (for a phone on Wi-Fi: DEV_HOST=<this computer’s IP> npm run dev)';
  console.log(`
Quotaline is running. Ctrl-C stops everything.

  Browser preview    http://localhost:${previewPort}
  Development build  http://${networkHost ?? 'localhost'}:${metroPort}${phoneHint}
  API                ${stack.apiUrl}
  OpenID provider    ${stack.providerUrl}

Test logins, chosen on the provider's page:
${logins.join('\n')}

For demo data, run \`npm run dev:seed\` in another terminal.
`);
}

runScript(async () => {
  // During start-up there is nothing to wait for: exiting signals the child processes.
  let handleStopSignal: () => void = () => process.exit(0);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => handleStopSignal());
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const previewPort = await findFreePort(PORTS.preview);
  const metroPort = await findFreePort(PORTS.metro);
  const stack = await startStack({
    databaseUrl: buildDatabaseUrl((configuredName) => configuredName || 'quotaline_dev'),
    isTemporary: false,
    secretKey: loadSecretKey(),
    dataDirectory: DATA_DIRECTORY,
    previewOrigins: ['localhost', LOOPBACK_ADDRESS].map((host) => `http://${host}:${previewPort}`),
    host: networkHost,
    preferredPorts: PORTS,
    apiArguments: ['--reload', '--reload-dir=quotaline'],
  });
  await prepareCompany(stack);
  writeFileSync(DEVELOPMENT_ADDRESS_PATH, stack.apiUrl);
  writeFileSync(
    path.join(DEV_DIRECTORY, 'public/preview-config.json'),
    JSON.stringify({ apiBaseUrl: stack.apiUrl }),
  );

  const metroArguments = ['--dev-client', `--port=${metroPort}`, networkHost ? '--lan' : '--localhost'];
  const metro = startExpo('phone', ROOT_DIRECTORY, metroArguments, stack.apiUrl);
  const previewArguments = ['--web', `--port=${previewPort}`, '--localhost'];
  const preview = startExpo('preview', DEV_DIRECTORY, previewArguments, stack.apiUrl);
  try {
    await metro.waitUntil(() => isListening(metroPort, 'localhost'));
    await preview.waitUntil(() => isListening(previewPort, 'localhost'));
    printSummary(stack, previewPort, metroPort);
    const interrupted = new Promise<void>((resolve) => {
      handleStopSignal = resolve;
    });
    const exitedName = await Promise.race([interrupted, stack.exited, metro.exited, preview.exited]);
    if (exitedName) throw new Error(`The ${exitedName} process exited, so the others were stopped.`);
  } finally {
    rmSync(DEVELOPMENT_ADDRESS_PATH, { force: true });
    await Promise.all([metro.stop(), preview.stop(), stack.stop()]);
  }
});
