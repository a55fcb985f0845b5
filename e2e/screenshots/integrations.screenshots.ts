import { getRelativeDate, getRelativeInstant } from '@/dev/seed/dates';
import { startStubServer, type StubServer } from '@/dev/stack/startStubServer';

import { captureWhenVisible } from '../support/captureWhenVisible';
import { press } from '../support/controls';
import { buildDirectoryListing, enableIntegration } from '../support/outsideSystems';
import { expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

let stub: StubServer;

test.beforeEach(async () => {
  stub = await startStubServer();
});

test.afterEach(() => stub.stop());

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
  await captureWhenVisible(page, 'Not set up', 'integrations-empty');

  await press(page, /Workflow engine/);
  await press(page, 'Test connection');
  await captureWhenVisible(page, 'This is required.', 'integrations-workflow-incomplete');
  await page.getByLabel('Webhook address').fill('engine.example.com');
  await press(page, 'Save');
  await captureWhenVisible(page, /Enter a full address/, 'integrations-workflow-invalid');
  await page.getByLabel('Webhook address').fill(`${stub.url}/quotaline/leads`);
  await press(page, 'Generate a secret');
  await captureWhenVisible(page, /^whsec_/, 'integrations-workflow-secret');
  await press(page, 'Done');
  await page.getByLabel('Use this integration').click();
  await press(page, 'Test connection');
  await captureWhenVisible(page, 'Settings saved', 'integrations-test-failed');
  await press(page, 'Done');
  stub.reply = () => ({ body: { ok: true } });
  await press(page, 'Test connection');
  await press(page, 'Done');
  await captureWhenVisible(page, 'Connection works', 'integrations-workflow');

  await enableIntegration(company, 'office', buildMailboxConfig());
  await company.admin.api.POST('/integrations/{kind}/test', { params: { path: { kind: 'office' } } });
  await enableIntegration(company, 'analytics', {
    provider: 'metabase',
    url: stub.url,
    dashboardId: '7',
    secret: 'ab'.repeat(32),
  });
  const secondPage = await openApp(company.admin, '/admin/integrations');
  await captureWhenVisible(secondPage, 'Inbound leads', 'integrations');
  for (const kind of ['office', 'analytics', 'oa']) {
    await secondPage.goto(`/admin/integrations/${kind}`);
    await captureWhenVisible(secondPage, 'Use this integration', `integrations-${kind}`);
  }
  await secondPage.context().setOffline(true);
  await captureWhenVisible(secondPage, /need a connection/, 'integrations-offline');

  const narrowPage = await openApp(company.admin, '/admin/integrations', NARROW_SPANISH);
  await captureWhenVisible(narrowPage, 'Leads entrantes', 'integrations', ['es-320']);
  await press(narrowPage, /Motor de flujos/);
  await captureWhenVisible(narrowPage, 'Usar esta integración', 'integrations-workflow', ['es-320']);
  await narrowPage.goto('/admin/integrations/office');
  await press(narrowPage, 'Probar conexión');
  await captureWhenVisible(narrowPage, 'Ajustes guardados', 'integrations-test-failed', ['es-320']);
});

test('integrations while loading and after a failure', async ({ company, openApp }) => {
  const page = await openApp(company.admin, '/more');
  let failRequest = () => {};
  await page.route('**/integrations', (route) => void (failRequest = () => void route.abort()));
  await press(page, /^Integrations/);
  await captureWhenVisible(page, 'Connect the systems you already use', 'integrations-loading');
  failRequest();
  await captureWhenVisible(page, 'Retry', 'integrations-error');
});

test('inbound leads', async ({ company, openApp }) => {
  const page = await openApp(company.admin, '/admin/integrations/inbound');
  await captureWhenVisible(page, 'Create token', 'integrations-inbound-empty');
  await press(page, 'Create token');
  await captureWhenVisible(page, /^qlin_/, 'integrations-inbound-token');
  await press(page, 'Done');
  await captureWhenVisible(page, 'Token is active', 'integrations-inbound');
  await press(page, 'Revoke');
  await captureWhenVisible(page, 'Revoke the token?', 'integrations-inbound-revoke');
  const narrowPage = await openApp(company.admin, '/admin/integrations/inbound', NARROW_SPANISH);
  await captureWhenVisible(narrowPage, 'El token está activo', 'integrations-inbound', ['es-320']);
});

test('document browser', async ({ company, openApp }) => {
  const customer = await getData(
    company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }),
  );
  const body = { customerId: customer.id, title: 'Price list', url: `${stub.url}/Price%20list%202027.xlsx` };
  await getData(company.rep.api.POST('/documents', { body }));
  const page = await openApp(company.rep, `/documents/browse?customerId=${customer.id}`);
  await captureWhenVisible(page, 'No shared folder', 'documents-browser-off');

  await enableIntegration(company, 'office', { webdavUrl: stub.url });
  await page.reload();
  await captureWhenVisible(page, /connected system/, 'documents-browser-error');

  const names = ['Contracts/', 'Proposals/', 'Price list 2027.xlsx', 'Fleet tracking overview.pdf'];
  stub.reply = ({ url = '/' }) => ({
    status: 207,
    body: buildDirectoryListing(url, url === '/' ? names : []),
  });
  await press(page, 'Retry');
  await captureWhenVisible(page, /^Linked$/, 'documents-browser');
  await press(page, /Contracts/);
  await captureWhenVisible(page, 'This folder is empty', 'documents-browser-empty');
});

test('routing pending', async ({ company, openApp }) => {
  await enableIntegration(company, 'workflow', { url: stub.url, secret: 'shared' });
  const lead = await getData(
    company.rep.api.POST('/leads', { body: { name: 'Sara Lindqvist', company: 'Norrland Timber' } }),
  );
  await captureWhenVisible(
    await openApp(company.manager, `/leads/${lead.id}`),
    /Next try/,
    'lead-routing-pending',
  );
  const narrowPage = await openApp(company.manager, `/leads/${lead.id}`, NARROW_SPANISH);
  await captureWhenVisible(narrowPage, /Próximo intento/, 'lead-routing-pending', ['es-320']);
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
  await captureWhenVisible(page, /blind copy/, 'send-email');
  await page.context().setOffline(true);
  await captureWhenVisible(page, /won’t be logged/, 'send-email-offline');
});

test('analytics not set up', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await press(page, 'Open in analytics');
  await captureWhenVisible(page, /Ask Alex Silva/, 'analytics-not-set-up');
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
    Expense: [{ ...approval, employee_name: 'Ravi Nair', total_claimed_amount: 214.6, currency: 'USD' }],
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
  await captureWhenVisible(page, 'Expense claim to approve', 'feed-pinned');
  await press(page, /Office closed/);
  await captureWhenVisible(page, 'Close', 'feed-pinned-notice');
});
