import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { createEmptyFakeCompany, createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { createDeal, createTarget, getCompanyToday } from '@/dev/testing/targets';
import { POLL_INTERVAL_MS } from '@/hooks/useDashboard';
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
  await createDeal(team, team.rep, 'Discovery', { amount: '40000' });
  await renderApp(team.server, team.rep);
  expectRing('0.0%');

  await markWonFromHome();

  expectRing('40.0%');
});

test('a win made offline waits under the ring, then counts', async () => {
  await createRepTarget();
  await createDeal(team, team.rep, 'Discovery', { amount: '40000' });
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
  await createDeal(team, team.colleague, 'Won', { amount: '125000' });

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText(/^North-A, won in/)).toBeOnTheScreen();
  expectRing('125.0%');
});

test('Home opens on the shortest period with a target, and a period without one says so', async () => {
  await createRepTarget();
  await createTarget(team, team.northAId, {
    ownerUserId: team.rep.id,
    amount: '20000',
    ...findPeriod('month', getCompanyToday()),
  });
  await createDeal(team, team.rep, 'Won', { amount: '10000' });
  await renderApp(team.server, team.rep);
  expectRing('50.0%');

  await press('Year', 'radio');

  expect(screen.getByText('No target')).toBeOnTheScreen();
});

test('after a restart offline, the manager sees the stored figures with their time', async () => {
  await createTarget(team, team.northId);
  await createDeal(team, team.rep, 'Won', { amount: '40000' });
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
  await createDeal(team, team.rep, 'Won', { amount: '40000' });
  team.server.requestCount = 0;

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();

  expectRing('40.0%');
  expect(team.server.requestCount).toBeLessThanOrEqual(4);
});

test('the territory selector narrows the figures, and a stage opens its list beyond the cache', async () => {
  await createDeal(team, team.rep, 'Proposal', { title: 'North deal', amount: '8000' });
  await createDeal(team, team.southRep, 'Proposal', { title: 'South deal', amount: '3000' });
  team.server.workingSetLimits.opportunities = 1;
  await renderApp(team.server, team.admin);

  await press('Territory: Whole company');
  await press('South', 'radio');
  await press('Proposal: $3,000, 1 deal');

  expect(screen.getByText('South deal')).toBeOnTheScreen();
  expect(screen.queryByText('North deal')).toBeNull();
});

test('the Home of a new company starts with the setup checklist', async () => {
  const { server, admin } = createEmptyFakeCompany();
  await admin.api.createRecord('territories', { name: 'North' });

  await renderApp(server, admin);

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});
