import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { createEmptyFakeCompany, createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { createDueOpportunity, createTarget, getCompanyToday } from '@/dev/testing/targets';
import { POLL_INTERVAL_MS } from '@/hooks/useDashboard';
import { moment } from '@/utils/moment';
import { findPeriod } from '@/utils/periods';

let team: ReturnType<typeof createFakeCompany>;

function createRepTarget() {
  return createTarget(team, team.northAId, { ownerUserId: team.rep.id });
}

function expectRing(percent: string) {
  expect(screen.getByLabelText(`${percent} of the target`)).toBeOnTheScreen();
}

async function markWonFromHome() {
  await press(/^Fleet tracking/);
  await press('Mark won');
  await press('Mark won');
  await press('Back');
}

beforeEach(() => {
  team = createFakeCompany();
});

test('acceptance check 6: winning 40,000 of a 100,000 target shows 40.0% on the ring', async () => {
  await createRepTarget();
  await createDueOpportunity(team, team.rep, 'Discovery', { amount: '40000' });
  await renderApp(team.server, team.rep);
  expectRing('0.0%');

  await markWonFromHome();

  expectRing('40.0%');
});

test('a win made offline waits under the ring, then counts', async () => {
  await createRepTarget();
  await createDueOpportunity(team, team.rep, 'Discovery', { amount: '40000' });
  const phone = await renderApp(team.server, team.rep);
  await setOnline(phone, false);

  await markWonFromHome();
  expect(screen.getByText('$40,000 won, waiting to sync')).toBeOnTheScreen();
  expectRing('0.0%');

  await setOnline(phone, true);
  expect(screen.queryByText(/waiting to sync/)).toBeNull();
  expectRing('40.0%');
});

test('a rep without a target sees the ring of their territory, polled', async () => {
  await createTarget(team, team.northAId);
  await renderApp(team.server, team.rep);
  await createDueOpportunity(team, team.colleague, 'Won', { amount: '125000' });

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText(/^North-A, won in/)).toBeOnTheScreen();
  expectRing('125.0%');
});

test('Home opens on the shortest period with a target', async () => {
  await createRepTarget();
  await createTarget(team, team.northAId, {
    ownerUserId: team.rep.id,
    amount: '20000',
    ...findPeriod('month', getCompanyToday()),
  });
  await createDueOpportunity(team, team.rep, 'Won', { amount: '10000' });

  await renderApp(team.server, team.rep);

  expectRing('50.0%');
});

test('a period without a target says so', async () => {
  await createRepTarget();
  await renderApp(team.server, team.rep);

  await press('Year', 'radio');

  expect(screen.getByText('No target')).toBeOnTheScreen();
});

test('after a restart offline, the manager sees the stored figures with their time', async () => {
  await createTarget(team, team.northId);
  await createDueOpportunity(team, team.rep, 'Won', { amount: '40000' });
  const phone = await renderApp(team.server, team.manager);
  await setOnline(phone, false);

  await launchApp(phone);

  expectRing('40.0%');
  expect(screen.getByRole('button', { name: /^Maya Chen: \$40,000/ })).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

test('pull to refresh on the manager Home makes at most four requests', async () => {
  await createTarget(team, team.northId);
  await renderApp(team.server, team.manager);
  await createDueOpportunity(team, team.rep, 'Won', { amount: '40000' });
  team.server.requestCount = 0;

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();

  expectRing('40.0%');
  expect(team.server.requestCount).toBeLessThanOrEqual(4);
});

test('the territory selector narrows the figures', async () => {
  await createDueOpportunity(team, team.rep, 'Proposal', { amount: '8000' });
  await createDueOpportunity(team, team.southRep, 'Proposal', { amount: '3000' });
  await renderApp(team.server, team.admin);

  await press('Territory: Whole company');
  await press('South', 'radio');

  expect(screen.getByRole('button', { name: 'Proposal: $3,000, 1 deal' })).toBeOnTheScreen();
});

test('a stage of the chart lists its opportunities beyond the cache', async () => {
  await createDueOpportunity(team, team.rep, 'Discovery', { title: 'North deal', amount: '8000' });
  await createDueOpportunity(team, team.southRep, 'Proposal', { title: 'South deal', amount: '3000' });
  team.server.workingSetLimits.opportunities = 1;
  await renderApp(team.server, team.admin);

  await press('Proposal: $3,000, 1 deal');

  expect(screen.getByText('South deal')).toBeOnTheScreen();
  expect(screen.queryByText('North deal')).toBeNull();
});

test('Closing this month opens its opportunities as one list', async () => {
  await createDueOpportunity(team, team.rep, 'Discovery', { amount: '1000' });
  await createDueOpportunity(team, team.rep, 'Negotiation', { amount: '2000' });
  await createDueOpportunity(team, team.rep, 'Discovery', { amount: '4000', expectedClose: '2040-03-05' });
  await renderApp(team.server, team.rep);

  await press('Closing this month: All 2');

  expect(screen.getByRole('tab', { name: /^Open, 2 · \$3/ })).toBeSelected();
});

test('without targets, the row of a rep shows only the won amount', async () => {
  await createDueOpportunity(team, team.rep, 'Won', { amount: '40000' });

  await renderApp(team.server, team.manager);

  expect(screen.getByRole('button', { name: 'Maya Chen: $40,000' })).toBeOnTheScreen();
});

test('the greeting follows the clock while Home stays open', async () => {
  await renderApp(team.server, team.rep);
  const tomorrow = moment().add(1, 'day').hour(8);

  jest.setSystemTime(tomorrow.toDate());
  await advanceTime(60_000);

  expect(screen.getByText(tomorrow.format('dddd, MMMM D'))).toBeOnTheScreen();
  expect(screen.getByText('Good morning, Maya')).toBeOnTheScreen();
});

test('the Home of a new company starts with the setup checklist', async () => {
  const { server, admin } = createEmptyFakeCompany();
  await admin.api.createRecord('territories', { name: 'North' });

  await renderApp(server, admin);

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});
