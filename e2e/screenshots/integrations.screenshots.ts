import type { Page } from '@playwright/test';

import { getRelativeDate, getRelativeInstant } from '@/dev/seed/dates';
import { startStubServer, type StubServer } from '@/dev/stack/startStubServer';

import { buildDirectoryListing, enableIntegration } from '../support/outsideSystems';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

let stub: StubServer;

test.beforeEach(async () => {
  stub = await startStubServer();
});

test.afterEach(() => stub.stop());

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

function buildMailboxConfig(): Record<string, string> {
  const { hostname, port } = new URL(stub.url);
  return {
    mailboxAddress: 'crm-log@example.com',
    imapHost: hostname,
    imapPort: port,
    imapPassword: 'secret',
  };
}

test('integration settings', async ({ company, openApp }) => {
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

  await enableIntegration(company, 'office', buildMailboxConfig());
  await company.admin.api.POST('/integrations/{kind}/test', { params: { path: { kind: 'office' } } });
  await enableIntegration(company, 'analytics', {
    provider: 'metabase',
    url: stub.url,
    dashboardId: '7',
    secret: 'ab'.repeat(32),
  });
  const secondPage = await openApp(company.admin, '/admin/integrations');
  await captureWith(secondPage, 'Inbound leads', 'integrations');
  for (const kind of ['office', 'analytics', 'oa']) {
    await secondPage.goto(`/admin/integrations/${kind}`);
    await captureWith(secondPage, 'Use this integration', `integrations-${kind}`);
  }
  await secondPage.context().setOffline(true);
  await captureWith(secondPage, /needs a connection/, 'integrations-offline');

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

test('document browser', async ({ company, openApp }) => {
  const customer = await getData(
    company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }),
  );
  const body = { customerId: customer.id, title: 'Price list', url: `${stub.url}/Price%20list%202027.xlsx` };
  await getData(company.rep.api.POST('/documents', { body }));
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
  await captureWith(page, /^Linked$/, 'documents-browser');
  await press(page, /Contracts/);
  await captureWith(page, 'This folder is empty', 'documents-browser-empty');
});

test('routing pending', async ({ company, openApp }) => {
  await enableIntegration(company, 'workflow', { url: stub.url, secret: 'shared' });
  const lead = await getData(
    company.rep.api.POST('/leads', { body: { name: 'Sara Lindqvist', company: 'Norrland Timber' } }),
  );
  await captureWith(await openApp(company.manager, `/leads/${lead.id}`), /Next try/, 'lead-routing-pending');
  const narrowPage = await openApp(company.manager, `/leads/${lead.id}`, NARROW_SPANISH);
  await captureWith(narrowPage, /Próximo intento/, 'lead-routing-pending', ['es-320']);
});

test('send email', async ({ company, openApp }) => {
  const { api } = company.rep;
  const { id: customerId } = await getData(api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  await getData(
    api.POST('/contacts', { body: { customerId, name: 'Ines Duarte', email: 'ines@example.com' } }),
  );
  const { id } = await getData(
    api.POST('/opportunities', { body: { customerId, title: 'Fleet tracking rollout' } }),
  );
  await enableIntegration(company, 'office', buildMailboxConfig());
  const page = await openApp(company.rep, `/opportunities/${id}`);
  await press(page, 'Send email');
  await captureWith(page, /blind copy/, 'send-email');
  await page.context().setOffline(true);
  await captureWith(page, /won’t be logged/, 'send-email-offline');
});

test('analytics not set up', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await press(page, 'Open in analytics');
  await captureWith(page, /Ask Alex Silva/, 'analytics-not-set-up');
});

test('pinned items', async ({ company, openApp }) => {
  const modified = getRelativeInstant(0);
  const approval = {
    name: 'HR-1',
    modified,
    leave_approver: company.manager.email,
    expense_approver: company.manager.email,
  };
  const rowsByDoctype = {
    Leave: [
      {
        ...approval,
        employee_name: 'Tom Okafor',
        leave_type: 'Annual leave',
        from_date: getRelativeDate(20),
        to_date: getRelativeDate(24),
      },
    ],
    Expense: [{ ...approval, employee_name: 'Ravi Nair', total_claimed_amount: 214.6 }],
    Note: ['Office closed on Friday', 'Updated travel policy'].map((title) => ({
      name: title,
      title,
      modified,
      content:
        '<p>The building’s power is off for maintenance.</p><p>Please work from home or visit customers.</p>',
    })),
  };
  stub.reply = ({ url = '' }) => ({
    body: {
      data: Object.entries(rowsByDoctype).flatMap<object>(([doctype, rows]) =>
        url.includes(`/${doctype}`) ? rows : [],
      ),
    },
  });
  await enableIntegration(company, 'oa', { url: stub.url, apiKey: 'key', apiSecret: 'secret' });
  await expect
    .poll(async () => (await getData(company.manager.api.GET('/pinned-items'))).items)
    .toHaveLength(4);

  const page = await openApp(company.manager, '/feed');
  await captureWith(page, 'Expense claim to approve', 'feed-pinned');
  await press(page, /Office closed/);
  await captureWith(page, 'Close', 'feed-pinned-notice');
});
