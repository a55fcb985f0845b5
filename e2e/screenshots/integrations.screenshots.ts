import type { Page } from '@playwright/test';

import type { StubServer } from '@/dev/stack/startStubServer';

import { buildDirectoryListing, enableIntegration, stubFixture } from '../support/outsideSystems';
import { capture, expect, getData, NARROW_SPANISH, test as base } from '../support/screenshots';

const test = base.extend<{ stub: StubServer }>(stubFixture);

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

async function captureWith(
  page: Page,
  text: string | RegExp,
  name: string,
  variants?: ['es-320'],
): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await capture(page, name, variants);
}

test('integration settings', async ({ company, openApp, stub }) => {
  const page = await openApp(company.admin, '/admin/integrations');
  await captureWith(page, 'Not set up', 'integrations-empty');

  await press(page, /Workflow engine/);
  await page.getByLabel('Webhook address').fill('engine.example.com');
  await press(page, 'Save');
  await captureWith(page, /Enter a full address/, 'integrations-workflow-invalid');
  await page.getByLabel('Webhook address').fill(`${stub.url}/quotaline/leads`);
  await press(page, 'Generate a secret');
  await captureWith(page, /^whsec_/, 'integrations-workflow-secret');
  await press(page, 'Done');
  await page.getByLabel('Use this integration').click();
  await press(page, 'Test connection');
  await captureWith(page, 'Settings saved', 'integrations-test-failed');
  await press(page, 'Done');
  stub.reply = () => ({ body: { ok: true } });
  await press(page, 'Test connection');
  await press(page, 'Done');
  await captureWith(page, 'Connection works', 'integrations-workflow');

  await enableIntegration(company, 'office', {
    mailboxAddress: 'crm-log@example.com',
    imapHost: '127.0.0.1',
    imapPort: new URL(stub.url).port,
    imapPassword: 'secret',
  });
  await company.admin.api.POST('/integrations/{kind}/test', { params: { path: { kind: 'office' } } });
  await enableIntegration(company, 'analytics', {
    provider: 'metabase',
    url: stub.url,
    dashboardId: '7',
    secret: 'ab'.repeat(32),
  });
  await page.goto('/admin/integrations');
  await page.reload();
  await captureWith(page, 'Inbound leads', 'integrations');
  for (const kind of ['office', 'analytics', 'oa']) {
    await page.goto(`/admin/integrations/${kind}`);
    await captureWith(page, 'Use this integration', `integrations-${kind}`);
  }

  const narrowPage = await openApp(company.admin, '/admin/integrations', NARROW_SPANISH);
  await captureWith(narrowPage, 'Leads entrantes', 'integrations', ['es-320']);
  await press(narrowPage, /Motor de flujos/);
  await captureWith(narrowPage, 'Usar esta integración', 'integrations-workflow', ['es-320']);
});

test('inbound leads', async ({ company, openApp }) => {
  const page = await openApp(company.admin, '/admin/integrations/inbound');
  await captureWith(page, 'Create token', 'integrations-inbound-empty');
  await press(page, 'Create token');
  await captureWith(page, /^qlin_/, 'integrations-inbound-token');
  await press(page, 'Done');
  await captureWith(page, 'Token is active', 'integrations-inbound');
});

test('document browser', async ({ company, openApp, stub }) => {
  const customer = await getData(
    company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }),
  );
  const page = await openApp(company.rep, `/documents/browse?customerId=${customer.id}`);
  await captureWith(page, 'No shared folder', 'documents-browser-off');

  await enableIntegration(company, 'office', { webdavUrl: stub.url });
  await page.reload();
  await captureWith(page, /connected system/, 'documents-browser-error');

  const names = ['Contracts/', 'Proposals/', 'Price list 2027.xlsx', 'Fleet tracking overview.pdf'];
  stub.reply = ({ url = '/' }) => ({
    status: 207,
    body: buildDirectoryListing(url, url === '/' ? names : []),
  });
  await press(page, 'Retry');
  await press(page, /Price list/);
  await captureWith(page, /^Linked$/, 'documents-browser');
  await press(page, /Contracts/);
  await captureWith(page, 'This folder is empty', 'documents-browser-empty');
});
