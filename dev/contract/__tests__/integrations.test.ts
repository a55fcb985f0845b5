import { startStubServer, type StubServer } from '../../stack/startStubServer';
import { createContractTeam } from '../createContractTeam';
import type { TestTeam } from '../../testing/fakeCompany';

let team: TestTeam;
let engine: StubServer;

const enableRouting = () =>
  team.admin.api.saveIntegration('workflow', {
    enabled: true,
    config: { url: engine.url, secret: 'shared' },
  });

beforeEach(async () => {
  [team, engine] = await Promise.all([createContractTeam(), startStubServer()]);
});

afterEach(() => engine.stop());

test('a new company has four integrations, all off', async () => {
  const blank = { enabled: false, config: {}, storedSecrets: [], lastStatus: null, version: 0 };

  await expect(team.admin.api.listIntegrations()).resolves.toMatchObject(
    ['workflow', 'office', 'analytics', 'oa'].map((kind) => ({ kind, ...blank })),
  );
});

test('a manager may not list integrations', async () => {
  await expect(team.manager.api.listIntegrations()).rejects.toMatchObject({ status: 403 });
});

test('a secret is kept and never returned', async () => {
  await enableRouting();

  const { config, storedSecrets } = await team.admin.api.saveIntegration('workflow', { enabled: false });

  expect([config, storedSecrets]).toEqual([{ url: engine.url }, ['secret']]);
});

test('a stale version is refused with the current record', async () => {
  const currentRecord = await enableRouting();

  await expect(
    team.admin.api.saveIntegration('workflow', { enabled: false, version: 0 }),
  ).rejects.toMatchObject({
    status: 409,
    body: { currentRecord },
  });
});

test('a rep learns which features are on', async () => {
  await team.admin.api.saveIntegration('office', { enabled: true, config: { webdavUrl: engine.url } });

  await expect(team.rep.api.getIntegrationFeatures()).resolves.toEqual({
    enabledKinds: ['office'],
    canLogEmail: false,
    canBrowseDocuments: true,
  });
});

test('the analytics link is refused until it is set up', async () => {
  await expect(team.manager.api.getAnalyticsLink()).rejects.toMatchObject({ code: 'integration_disabled' });
});

test('a revoked inbound token has no owner', async () => {
  await team.admin.api.issueInboundToken(team.rep.id);

  await team.admin.api.revokeInboundToken();

  await expect(team.admin.api.getInboundToken()).resolves.toMatchObject({ ownerId: null, createdAt: null });
});

test('a lead that is not pending cannot be retried', async () => {
  const lead = await team.rep.api.createRecord('leads', { name: 'Omar Haddad' });
  await enableRouting();

  await expect(team.manager.api.retryRouting(lead.id)).rejects.toMatchObject({ code: 'routing_not_pending' });
});

test('the compose link is a plain mailto while the office suite is off', async () => {
  const { id: customerId } = await team.rep.api.createRecord('customers', { name: 'Borealis' });
  const opportunity = await team.rep.api.createRecord('opportunities', { customerId, title: 'Q1 & Q2' });

  await expect(team.rep.api.createComposeLink(opportunity.id, 'ines@example.com')).resolves.toEqual({
    url: 'mailto:ines@example.com?subject=Q1%20%26%20Q2',
    isLogged: false,
  });
});
