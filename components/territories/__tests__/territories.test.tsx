import { screen } from 'expo-router/testing-library';

import { createEmptyFakeCompany, createFakeCompany } from '@/dev/testing/fakeCompany';
import { fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';

const ROUTE = '/admin/territories';

async function chooseAction(territoryName: string, action: string | RegExp) {
  await press(`Actions for ${territoryName}`);
  await press(action);
}

test('acceptance check 1: the tree shows a new child under its parent', async () => {
  const { server, admin } = createEmptyFakeCompany();
  await renderApp(server, admin, ROUTE);

  await press('New territory');
  await fillField('Name', 'North');
  await press('Create');
  await chooseAction('North', 'Add a sub-territory');
  await fillField('Name', 'North-A');
  await press('Create');

  expect(screen.getByRole('button', { name: /^North-A, under North\./ })).toBeOnTheScreen();
});

test('collapsing a territory hides its children', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, ROUTE);

  await press('Collapse North');

  expect(screen.queryByText('North-A')).toBeNull();
});

test('a name that a sibling has is refused under the field', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, ROUTE);

  await chooseAction('South', 'Rename');
  await fillField('Name', 'north');
  await press('Save');

  expect(screen.getByText('A territory at that level already has this name.')).toBeOnTheScreen();
});

test('Keep mine saves a rename over a concurrent edit', async () => {
  const { server, admin, manager, southId } = createFakeCompany();
  await renderApp(server, admin, ROUTE);
  await chooseAction('South', 'Rename');
  await fillField('Name', 'Southeast');
  await admin.api.updateRecord('territories', southId, { version: 1, managerId: manager.id });

  await press('Save');
  await press('Keep mine');

  expect(server.tables.territories.get(southId)).toMatchObject({ name: 'Southeast', managerId: manager.id });
});

test('an offline write says so and keeps the typed name', async () => {
  const { server, admin } = createFakeCompany();
  const phone = await renderApp(server, admin, ROUTE);
  await setOnline(phone, false);

  await press('New territory');
  await fillField('Name', 'West');
  await press('Create');

  expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('West')).toBeOnTheScreen();
});

test('a territory moves under the chosen parent', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, ROUTE);

  await chooseAction('North-A', 'Move');
  await press(/^Parent territory/);
  await press('South', 'radio');
  await press('Save');

  expect(screen.getByRole('button', { name: /^North-A, under South\./ })).toBeOnTheScreen();
});

test('removing a member asks first and then offers a handover', async () => {
  const { server, admin, rep } = createFakeCompany();
  await rep.api.createRecord('customers', { name: 'Borealis Logistics' });
  await renderApp(server, admin, ROUTE);

  await chooseAction('North-A', /^Members/);
  await press(/^Maya Chen/, 'checkbox');
  await press('Save');
  expect(server.tables.users.get(rep.id)?.territoryIds).toHaveLength(1);
  await press('Remove');

  expect(await screen.findByText('Maya Chen still owns 1 customer.')).toBeOnTheScreen();
  expect(server.tables.users.get(rep.id)?.territoryIds).toEqual([]);
});

test('dismissing the members sheet after a change asks first', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, ROUTE);
  await chooseAction('North-A', /^Members/);
  await press(/^Maya Chen/, 'checkbox');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting a territory with customers offers to move them first', async () => {
  const { server, admin, rep, northAId, southId } = createFakeCompany();
  const customer = await rep.api.createRecord('customers', { name: 'Cobalt Foods' });
  await renderApp(server, admin, ROUTE);

  await chooseAction('North-A', 'Delete');
  expect(screen.getByText('North-A still has 1 customer')).toBeOnTheScreen();
  await press(/^Move to/);
  await press('South', 'radio');
  await press('Reassign');
  await press('Delete');

  expect(server.tables.customers.get(customer.id)?.territoryId).toBe(southId);
  expect(server.tables.territories.has(northAId)).toBe(false);
});

test('the confirmation of a deletion names the targets that go with it', async () => {
  const { server, admin, southId: territoryId } = createFakeCompany();
  await admin.api.createRecord('targets', {
    territoryId,
    periodType: 'year',
    periodStart: '2027-01-01',
    amount: '1',
  });
  await renderApp(server, admin, ROUTE);

  await chooseAction('South', 'Delete');

  expect(screen.getByText(/Its target is deleted too\./)).toBeOnTheScreen();
});
