import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import type { DirectoryEntry, IntegrationKind, PinnedItem } from '@/services/api/integrationsApi';

function createConnectedCompany(kind: IntegrationKind, config: Record<string, string>) {
  const company = createFakeCompany();
  Object.assign(company.server.integrations.byKind[kind], { enabled: true, config });
  return company;
}

describe('routing', () => {
  function createCompanyWithFailingEngine() {
    const company = createConnectedCompany('workflow', { url: 'https://engine.example.com' });
    company.server.switches.isWorkflowEngineFailing = true;
    return company;
  }

  test('acceptance check 10: with the engine unreachable, a new lead is routing pending and stays with its creator', async () => {
    const { server, rep } = createCompanyWithFailingEngine();
    await renderApp(server, rep, '/leads/new');

    await fillField('Name', 'Omar Haddad');
    await press('Save');

    expect(await screen.findByText('Routing pending')).toBeOnTheScreen();
    expect([...server.tables.leads.values()]).toMatchObject([{ routingStatus: 'pending', ownerId: rep.id }]);
  });

  test('a rep sees the next attempt but no retry', async () => {
    const { server, rep } = createCompanyWithFailingEngine();
    const lead = await rep.api.createRecord('leads', { name: 'Omar Haddad' });

    await renderApp(server, rep, `/leads/${lead.id}`);

    expect(await screen.findByText(/Next try/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry routing' })).toBeNull();
  });

  test('a manager’s retry names the new owner and removes the flag', async () => {
    const { server, rep, colleague, manager } = createCompanyWithFailingEngine();
    const lead = await rep.api.createRecord('leads', { name: 'Omar Haddad' });
    await renderApp(server, manager, `/leads/${lead.id}`);
    server.switches.isWorkflowEngineFailing = false;
    server.integrations.routedOwnerId = colleague.id;

    await press('Retry routing');

    expect(screen.getByText('Routed to Tom Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Routing pending')).toBeNull();
  });
});

describe('Send email', () => {
  const COMPOSER_URL = 'https://mail.example.com/compose';
  const MAILTO_URL = 'mailto:ines@example.com?subject=Fleet%20tracking';

  async function openEmailSheet(
    { server, rep } = createConnectedCompany('office', { mailboxAddress: 'log@example.com' }),
  ) {
    server.integrations.composeLink = { url: COMPOSER_URL, isLogged: true };
    const { id: customerId } = await rep.api.createRecord('customers', { name: 'Borealis' });
    await rep.api.createRecord('contacts', { customerId, name: 'Ines Duarte', email: 'ines@example.com' });
    const { id } = await rep.api.createRecord('opportunities', { customerId, title: 'Fleet tracking' });
    const phone = await renderApp(server, rep, `/opportunities/${id}`);
    await press('Send email');
    return { server, phone };
  }

  test('opens the office suite’s composer', async () => {
    const { phone } = await openEmailSheet();

    await press(/ines@example.com/);

    expect(phone.openedUrls).toEqual([COMPOSER_URL]);
  });

  test('opens the phone’s mail app while the integration is off', async () => {
    const { phone } = await openEmailSheet(createFakeCompany());

    await press(/ines@example.com/);

    expect(phone.openedUrls).toEqual([MAILTO_URL]);
  });

  test('offline, warns that nothing is logged and opens the mail app', async () => {
    const { phone } = await openEmailSheet();
    await setOnline(phone, false);
    expect(screen.getByText(/won’t be logged/)).toBeOnTheScreen();

    await press(/ines@example.com/);

    expect(phone.openedUrls).toEqual([MAILTO_URL]);
  });

  test('a failed request opens nothing until the user chooses again', async () => {
    const { server, phone } = await openEmailSheet();
    server.switches.isOffline = true;

    await press(/ines@example.com/);
    expect(phone.openedUrls).toEqual([]);
    await press(/ines@example.com/);

    expect(phone.openedUrls).toEqual([MAILTO_URL]);
  });
});

test('a file in a subdirectory is linked, and the customer shows again', async () => {
  const buildEntry = (path: string, isDirectory: boolean): DirectoryEntry => ({
    name: path.replace(/.*\//, ''),
    url: `https://files.example.com/${path}`,
    ...{ path, isDirectory, sizeBytes: null, modifiedAt: null },
  });
  const { server, rep } = createConnectedCompany('office', { webdavUrl: 'https://files.example.com' });
  server.integrations.entriesByDirectory = {
    '': [buildEntry('Proposals', true)],
    Proposals: [buildEntry('Proposals/Offer.pdf', false)],
  };
  const { id: customerId } = await rep.api.createRecord('customers', { name: 'Borealis' });
  await renderApp(server, rep, `/customers/${customerId}?tab=documents`);

  await press('Add a document');
  await press(/Browse the shared folder/);
  await press(/Proposals/);
  await press(/Offer.pdf/);

  expect(screen.getByRole('button', { name: 'Add a document' })).toBeOnTheScreen();
  expect([...server.tables.documents.values()]).toMatchObject([
    { customerId, title: 'Offer.pdf', url: 'https://files.example.com/Proposals/Offer.pdf' },
  ]);
});

describe('Open in analytics', () => {
  test('opens the dashboard', async () => {
    const { server, manager } = createConnectedCompany('analytics', { url: 'https://bi.example.com' });
    const phone = await renderApp(server, manager);

    await press('Open in analytics');

    expect(phone.openedUrls).toEqual(['https://bi.example.com']);
  });

  test('names who can set it up', async () => {
    const { server, manager } = createFakeCompany();
    await renderApp(server, manager);

    await press('Open in analytics');

    expect(screen.getByText(/Ask Alex Silva/)).toBeOnTheScreen();
  });
});

test('a pinned approval opens in its source system', async () => {
  const { server, manager } = createConnectedCompany('oa', { url: 'https://hr.example.com' });
  const claim: PinnedItem = {
    id: 'claim',
    kind: 'expense_approval',
    title: 'Ravi Nair',
    summary: '',
    url: 'https://hr.example.com/app/expense-claim/1',
    amount: '214.60',
    currency: 'EUR',
    startDate: null,
    endDate: null,
    publishedAt: null,
  };
  server.integrations.pinnedItems = [claim];
  const phone = await renderApp(server, manager, '/feed');

  await press(/Pinned · Ravi Nair · €214.60/);

  expect(phone.openedUrls).toEqual([claim.url]);
});
