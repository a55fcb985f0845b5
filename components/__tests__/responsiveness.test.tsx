/** Guards the app's speed by counting renders and requests. */
import { fireEvent, screen } from 'expo-router/testing-library';

import * as avatarModule from '@/components/common/Avatar';
import * as heroModule from '@/components/common/Hero';
import * as touchableModule from '@/components/common/Touchable';
import * as progressCardModule from '@/components/dashboard/ProgressCard';
import * as footerModule from '@/components/opportunities/OpportunityFooter';
import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { createLead } from '@/dev/testing/leads';
import { createTestOpportunity } from '@/dev/testing/opportunities';
import { advanceTime, fillField, launchApp, press, renderApp } from '@/dev/testing/renderApp';
import { POLL_INTERVAL_MS } from '@/hooks/useDashboard';
import { REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';
import { moment } from '@/utils/moment';

const NAMES = ['Atlas', 'Borealis', 'Cobalt'];

afterEach(() => jest.restoreAllMocks());

/** Each name becomes a customer, a lead and an opportunity of the rep. */
async function createCompanyWithRecords() {
  const team = createFakeCompany();
  for (const name of NAMES) {
    const customer = await team.rep.api.createRecord('customers', { name });
    await createLead(team.rep, 'new', { name });
    await createTestOpportunity(team, 'Discovery', { title: name, customerId: customer.id });
  }
  return team;
}

/** Returns a function that lists the records whose cards have rendered since this call. */
function trackCardRenders() {
  const avatarSpy = jest.spyOn(avatarModule, 'Avatar');
  const footerSpy = jest.spyOn(footerModule, 'OpportunityFooter');
  return () => [
    ...new Set([
      ...avatarSpy.mock.calls.map(([{ name }]) => name),
      ...footerSpy.mock.calls.map(([{ opportunity }]) => opportunity.title),
    ]),
  ];
}

describe.each([
  ['customers', '/customers', { industry: 'Transport' }],
  ['leads', '/leads', { company: 'Transport' }],
  ['opportunities', '/pipeline', { amount: '500' }],
] as const)('the list of %s', (entity, path, changes) => {
  test('renders only the row of a record that changed', async () => {
    const { server, rep } = await createCompanyWithRecords();
    server.switches.isSignalling = true;
    await renderApp(server, rep, path);
    const { items } = await rep.api.listRecords(entity, { query: 'Borealis' });
    const getRenderedNames = trackCardRenders();

    await rep.api.updateRecord(entity, items[0].id, { ...changes, version: items[0].version });
    await advanceTime(2000);

    expect(getRenderedNames()).toEqual(['Borealis']);
  });

  test('renders no row for a keystroke that keeps every match', async () => {
    const { server, rep } = await createCompanyWithRecords();
    await renderApp(server, rep, path);
    const getRenderedNames = trackCardRenders();

    fireEvent.changeText(screen.getByRole('searchbox'), 'a');
    await advanceTime(1000);

    expect(getRenderedNames()).toEqual([]);
  });
});

describe('a tab change', () => {
  async function visitLeadsAndCustomers() {
    const { server, rep } = await createCompanyWithRecords();
    await renderApp(server, rep);
    await press('Leads', 'tab');
    await press('Customers', 'tab');
    return server;
  }

  test('renders neither the screen that it leaves nor the one that it shows again', async () => {
    await visitLeadsAndCustomers();
    const heroSpy = jest.spyOn(heroModule, 'Hero');

    await press('Leads', 'tab');

    expect(heroSpy).not.toHaveBeenCalled();
  });

  test('sends no request while the figures are fresh', async () => {
    const server = await visitLeadsAndCustomers();
    server.requestCount = 0;

    await press('Home', 'tab');

    expect(server.requestCount).toBe(0);
  });

  test('stops the polling of the screen that it leaves', async () => {
    const server = await visitLeadsAndCustomers();
    server.requestCount = 0;

    await advanceTime(POLL_INTERVAL_MS);

    expect(server.requestCount).toBe(0);
  });

  test('fetches the figures again once they are stale', async () => {
    const server = await visitLeadsAndCustomers();
    await advanceTime(POLL_INTERVAL_MS);
    server.requestCount = 0;

    await press('Home', 'tab');

    expect(server.requestCount).toBeGreaterThan(0);
  });
});

test('a keystroke renders no control that it leaves unchanged', async () => {
  const { server, rep } = await createCompanyWithRecords();
  await renderApp(server, rep, '/leads');
  fireEvent.changeText(screen.getByRole('searchbox'), 'b');
  const touchableSpy = jest.spyOn(touchableModule, 'Touchable');

  fireEvent.changeText(screen.getByRole('searchbox'), 'b ');

  expect(touchableSpy).not.toHaveBeenCalled();
});

test('a fetched row that still matches stays while the next search is on its way', async () => {
  const { server, rep } = await createCompanyWithRecords();
  server.workingSetLimits = { customers: 1 };
  await renderApp(server, rep, '/customers');
  server.switches.latencyMs = 5000;

  fireEvent.changeText(screen.getByRole('searchbox'), 'a');
  await advanceTime(1000);

  expect(screen.getAllByText(/^(Atlas|Borealis|Cobalt)$/)).toHaveLength(NAMES.length);
});

test('a saved customer does not render the progress card of Home', async () => {
  const { server, rep } = await createCompanyWithRecords();
  await renderApp(server, rep);
  await press('Customers', 'tab');
  await press(/Atlas/);
  await press('More actions');
  await press('Edit');
  await fillField('Industry', 'Transport');
  const cardSpy = jest.spyOn(progressCardModule, 'ProgressCard');

  await press('Save');

  expect(cardSpy).not.toHaveBeenCalled();
});

test('a poll that returns the same figures does not render them', async () => {
  const { server, rep } = await createCompanyWithRecords();
  await renderApp(server, rep);
  const cardSpy = jest.spyOn(progressCardModule, 'ProgressCard');

  await advanceTime(POLL_INTERVAL_MS);

  expect(cardSpy).not.toHaveBeenCalled();
});

test('an unchanged row says "Yesterday" after midnight', async () => {
  const { server, rep } = createFakeCompany();
  const customer = await rep.api.createRecord('customers', { name: 'Atlas' });
  await rep.api.createRecord('activities', {
    type: 'meeting',
    subject: 'Demo',
    customerId: customer.id,
    done: true,
  });
  await renderApp(server, rep, '/customers');

  jest.setSystemTime(moment().add(1, 'day').toDate());
  await advanceTime(60_000);

  expect(screen.getByText(/yesterday/i)).toBeVisible();
});

test('a restart refreshes Home with at most four requests', async () => {
  const { server, rep } = await createCompanyWithRecords();
  const phone = await renderApp(server, rep);
  // The stored figures become stale.
  await advanceTime(60_000);
  server.requestCount = 0;

  await launchApp(phone);
  await advanceTime(2000);

  expect(server.requestCount).toBeLessThanOrEqual(4);
});

describe('while the server answers no request', () => {
  async function restartWithStalledServer(path: string) {
    const { server, rep } = await createCompanyWithRecords();
    server.workingSetLimits = { customers: 2 };
    const phone = await renderApp(server, rep);
    server.switches.latencyMs = REQUEST_TIMEOUT_MS;
    await launchApp(phone, path);
  }

  test('Home shows its stored figures', async () => {
    await restartWithStalledServer('/');

    expect(screen.getAllByText(/^\$/).length).toBeGreaterThan(0);
  });

  test('a truncated list shows its cached records', async () => {
    await restartWithStalledServer('/customers');

    expect(screen.getAllByText(/^(Atlas|Borealis|Cobalt)$/)).toHaveLength(2);
  });

  test('a search shows its cached matches', async () => {
    await restartWithStalledServer('/leads');

    fireEvent.changeText(screen.getByRole('searchbox'), 'bore');

    expect(screen.getByText('Borealis')).toBeVisible();
    expect(screen.queryByText('Atlas')).toBeNull();
  });

  test('a detail screen opens and shows a save', async () => {
    await restartWithStalledServer('/customers');
    await press(/Atlas|Borealis|Cobalt/);
    await press('More actions');
    await press('Edit');

    await fillField('Industry', 'Transport');
    await press('Save');

    expect(screen.getAllByText(/Transport/).length).toBeGreaterThan(0);
    expect(screen.getByRole('tab', { name: 'Summary' })).toBeVisible();
  });
});
