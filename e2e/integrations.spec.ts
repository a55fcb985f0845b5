import { startStubServer, type StubServer } from '@/dev/stack/startStubServer';

import { expect, getData, test } from './support/fixtures';
import { buildDirectoryListing, enableIntegration } from './support/outsideSystems';

let stub: StubServer;

test.beforeEach(async () => {
  stub = await startStubServer();
});

test.afterEach(() => stub.stop());

test('acceptance check 10: with the engine unreachable, a new lead is routing pending and stays with its creator', async ({
  company,
  openApp,
}) => {
  await enableIntegration(company, 'workflow', { url: stub.url, secret: 'shared' });
  const page = await openApp(company.rep, '/leads/new');

  await page.getByLabel('Name', { exact: true }).fill('Omar Haddad');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Routing pending').last()).toBeVisible();
  const getWorkflow = () =>
    getData(company.admin.api.GET('/integrations/{kind}', { params: { path: { kind: 'workflow' } } }));
  await expect.poll(getWorkflow).toMatchObject({ lastStatus: expect.stringContaining('Could not reach') });
  const leads = await getData(company.admin.api.GET('/leads'));
  expect(leads.items).toMatchObject([{ routingStatus: 'pending', ownerId: company.rep.id }]);
});

test('an admin connects the engine, and the worker routes the next lead', async ({ company, openApp }) => {
  stub.reply = () => ({ body: { ok: true, ownerEmail: company.southRep.email } });
  const page = await openApp(company.admin, '/admin/integrations/workflow');

  await page.getByLabel('Use this integration').click();
  await page.getByLabel('Webhook address').fill(stub.url);
  await page.getByRole('button', { name: 'Test connection' }).click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await page.getByLabel('Signing secret').fill('shared');
  await page.getByRole('button', { name: 'Test connection' }).click();
  await expect(page.getByRole('dialog', { name: 'Connection works' })).toBeVisible();
  await getData(company.rep.api.POST('/leads', { body: { name: 'Omar Haddad' } }));

  await expect
    .poll(async () => (await getData(company.southRep.api.GET('/leads'))).items)
    .toMatchObject([{ name: 'Omar Haddad', routingStatus: 'routed' }]);
});

test('a rep links a file from the shared folder', async ({ company, openApp }) => {
  stub.reply = ({ url = '/' }) => ({
    status: 207,
    body: buildDirectoryListing(url, url === '/' ? ['Q1 offers/'] : ['Ibérica.pdf']),
  });
  await enableIntegration(company, 'office', { webdavUrl: stub.url });
  const customer = await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis' } }));
  const page = await openApp(company.rep, `/customers/${customer.id}?tab=documents`);

  for (const name of ['Add a document', 'Browse the shared folder', 'Q1 offers', 'Ibérica.pdf']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page).toHaveURL(new RegExp(`/customers/${customer.id}`));
  await expect
    .poll(async () => (await getData(company.rep.api.GET('/documents'))).items)
    .toMatchObject([{ title: 'Ibérica.pdf', url: `${stub.url}/Q1%20offers/Ib%C3%A9rica.pdf` }]);
});
