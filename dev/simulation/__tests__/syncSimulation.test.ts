import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import type { CrmApi } from '@/services/api/CrmApi';
import type { AnyRecord } from '@/services/api/types';
import { ENTITY_NAMES } from '@/services/sync/tables';

import { createContractTeam } from '../../contract/createContractTeam';
import { FakeServer } from '../../fakeApi';
import { startStubServer, type StubServer } from '../../stack/startStubServer';
import type { TestTeam } from '../../testing/fakeCompany';
import { runStep, scenarioArbitrary, type Step } from '../scenario';
import { SimulatedPhone } from '../SimulatedPhone';
import { WriteLog } from '../WriteLog';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 30_000;

let engine: StubServer;

beforeAll(async () => {
  engine = await startStubServer();
  engine.reply = (request) => ({ body: { ownerId: request.url?.slice(1) } });
});
afterAll(() => engine.stop());

/** The engine routes every new lead to the colleague. */
async function createTeam(): Promise<TestTeam> {
  const team = await createContractTeam();
  const url = `${engine.url}/${team.colleague.id}`;
  await team.admin.api.saveIntegration('workflow', { enabled: true, config: { url, secret: 'secret' } });
  if ('server' in team && team.server instanceof FakeServer) {
    team.server.integrations.routedOwnerId = team.colleague.id;
    team.server.pageSize = 5;
  }
  return team;
}

async function drainQueue(phone: SimulatedPhone): Promise<void> {
  await phone.restart();
  do {
    await phone.resolveBlockedChange(true);
    await phone.workspace.sync.syncNow();
  } while (phone.workspace.records.getState().changes.length > 0);
}

async function waitUntilRouted(api: CrmApi): Promise<void> {
  const { items } = await api.listRecords('leads', { limit: 200 });
  if (items.some((lead) => lead.routingStatus === 'pending'))
    await sleep(100).then(() => waitUntilRouted(api));
}

async function fetchWorkingSet(api: CrmApi, cursor: string | null = null): Promise<AnyRecord[]> {
  const page = await api.pullChanges(cursor);
  const records = ENTITY_NAMES.flatMap<AnyRecord>((entity) => page.changedRecords[entity]);
  return page.hasMore ? [...records, ...(await fetchWorkingSet(api, page.cursor))] : records;
}

function indexById(records: AnyRecord[]): Record<string, AnyRecord> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

async function expectCacheToEqualWorkingSet(phone: SimulatedPhone): Promise<void> {
  await phone.workspace.sync.syncNow();
  await phone.restart();
  const { tables } = phone.workspace.records.getState();
  const storedRecords = ENTITY_NAMES.flatMap<AnyRecord>((entity) => [...tables[entity].values()]);
  expect(indexById(storedRecords)).toEqual(indexById(await fetchWorkingSet(phone.user.api)));
}

async function runScenario(steps: Step[]): Promise<WriteLog> {
  const team = await createTeam();
  const log = new WriteLog();
  const phones = [team.rep, team.colleague, team.manager].map((user) => new SimulatedPhone(user, log));
  try {
    for (const phone of phones) await phone.restart();
    await phones[0].create('customers', 'first');
    for (const phone of phones) await phone.workspace.sync.syncNow();
    for (const [index, step] of steps.entries()) await runStep(step, `step ${index}`, phones, team);
    for (const phone of phones) await drainQueue(phone);

    const violations = Object.entries(await log.findViolations()).filter(([, cases]) => cases.length > 0);
    expect(violations).toEqual([]);
    await waitUntilRouted(team.admin.api);
    for (const phone of phones) await expectCacheToEqualWorkingSet(phone);
    return log;
  } finally {
    await Promise.all(phones.map((phone) => phone.workspace.close()));
  }
}

test(
  'three phones lose, repeat and overwrite nothing under faults, and end equal to the server',
  async () => {
    let conflictCount = 0;
    const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
      conflictCount += (await runScenario(steps)).conflicts.length;
    });

    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true });

    // Scenarios without conflicts would prove little.
    expect(conflictCount).toBeGreaterThan(RUN_COUNT / 2);
  },
  TIMEOUT_MS,
);
