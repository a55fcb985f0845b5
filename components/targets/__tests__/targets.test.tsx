import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { createDueOpportunity, createTarget } from '@/dev/testing/targets';
import { POLL_INTERVAL_MS } from '@/hooks/useDashboard';
import { findChildren } from '@/utils/targets';

let team: ReturnType<typeof createFakeCompany>;

function listShares(parentId: string): string[] {
  return findChildren([...team.server.tables.targets.values()], parentId).map(({ amount }) => amount);
}

function openNorthA() {
  return renderApp(team.server, team.manager, `/targets?territoryId=${team.northAId}`);
}

beforeEach(() => {
  team = createFakeCompany();
});

test('acceptance check 2: children of 60,000 and 50,000 disable Save and leave −10,000', async () => {
  await team.admin.api.createRecord('territories', { name: 'North-B', parentId: team.northId });
  await createTarget(team, team.northId);
  await renderApp(team.server, team.manager, '/targets');

  await fillField('Share of North-A', '60,000');
  await fillField('Share of North-B', '50,000');

  expect(screen.getByText('−10,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a manager sets a target, splits it, drills into the share and splits that evenly', async () => {
  await renderApp(team.server, team.manager, '/targets');
  await press('Set a target');
  await fillField('Target amount', '100,000');
  await press('Save');
  await fillField('Share of North-A', '60,001');
  await press('Save');

  await press(/^North-A/);
  await press('Split evenly');
  await press('Save');

  const [, northATarget] = team.server.tables.targets.values();
  expect(listShares(northATarget.id)).toEqual(['30001', '30000']);
});

test('the next period copies the previous one with its split', async () => {
  const { id } = await createTarget(team, team.northAId);
  await team.manager.api.replaceTargetChildren(id, {
    version: 1,
    children: [{ ownerUserId: team.rep.id, amount: '70000' }],
  });
  await openNorthA();

  await press('Next period');
  await press(/^Copy /);

  expect(screen.getByLabelText('Share of Maya Chen')).toHaveDisplayValue('70,000');
});

test('a share that is split further stays in the split', async () => {
  const { id } = await createTarget(team, team.northId);
  const share = await createTarget(team, team.northAId, { parentTargetId: id });
  await createTarget(team, team.northAId, { parentTargetId: share.id, ownerUserId: team.rep.id });
  await renderApp(team.server, team.manager, '/targets');

  await press('Remove North-A from the split');

  expect(screen.getByText(/This share is split further/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Share of North-A')).toHaveDisplayValue('100,000');
});

test('the date picker opens the period of the picked day', async () => {
  await openNorthA();

  await press(/^Period:/);
  await fillField('Date picker', '2040-08-15');

  expect(screen.getByText('No target for Q3 2040')).toBeOnTheScreen();
});

test('the actual follows a win within one poll and keeps the typed share', async () => {
  await createTarget(team, team.northAId);
  await openNorthA();
  await fillField('Share of Maya Chen', '123');
  await createDueOpportunity(team, team.rep, 'Won', { amount: '40000' });

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('40.0% won')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share of Maya Chen')).toHaveDisplayValue('123');
});

test('a split that someone else changed is saved only after Keep mine', async () => {
  const { id } = await createTarget(team, team.northAId);
  await openNorthA();
  await fillField('Share of Maya Chen', '500');
  await team.admin.api.replaceTargetChildren(id, {
    version: 1,
    children: [{ ownerUserId: team.rep.id, amount: '9' }],
  });

  await press('Save');
  expect(listShares(id)).toEqual(['9']);

  await press('Keep mine');
  expect(listShares(id)).toEqual(['500']);
});

test('saving a split offline says so and keeps the typed share', async () => {
  await createTarget(team, team.northAId);
  await setOnline(await openNorthA(), false);
  await fillField('Share of Maya Chen', '500');

  await press('Save');

  expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share of Maya Chen')).toHaveDisplayValue('500');
});

test('changing the period with an unsaved split asks first', async () => {
  await createTarget(team, team.northAId);
  await openNorthA();
  await fillField('Share of Maya Chen', '500');

  await press('Next period');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
