import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeCompany, type TestUser } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';

async function createLeads(owner: TestUser, ...names: string[]) {
  return Promise.all(names.map((name) => owner.api.createRecord('leads', { name })));
}

async function createOpportunity(owner: TestUser) {
  const customer = await owner.api.createRecord('customers', { name: 'Borealis Logistics' });
  return owner.api.createRecord('opportunities', { customerId: customer.id, title: 'Fleet tracking' });
}

async function chooseNewOwner(name: RegExp) {
  await press('More actions');
  await press('Reassign');
  await press(name, 'radio');
}

async function reassignSelection(name: RegExp) {
  await press('Reassign');
  await press(/^New owner:/);
  await press(name, 'radio');
  await press('Reassign');
}

test('one record reassigned offline reaches the server after reconnecting', async () => {
  const { server, manager, rep, colleague } = createFakeCompany();
  const [lead] = await createLeads(rep, 'Omar Haddad');
  const phone = await renderApp(server, manager, `/leads/${lead.id}`);
  await setOnline(phone, false);

  await chooseNewOwner(/^Tom Okafor/);
  await press('Reassign');
  expect(screen.getByText('Reassigned to Tom Okafor')).toBeOnTheScreen();
  await setOnline(phone, true);

  expect(server.tables.leads.get(lead.id)?.ownerId).toBe(colleague.id);
});

test.each([
  ['cached', undefined],
  ['outside the cache', 0],
])('reassigning an opportunity warns first when its hidden customer is %s', async (_state, customerLimit) => {
  const { server, admin, rep } = createFakeCompany();
  const opportunity = await createOpportunity(rep);
  server.workingSetLimits.customers = customerLimit;
  await renderApp(server, admin, `/opportunities/${opportunity.id}`);

  await chooseNewOwner(/^Ravi Nair/);

  expect(await screen.findByText(/Ravi Nair can’t see Borealis Logistics/)).toBeOnTheScreen();
});

test('a long press starts a selection, and only the selected records are reassigned', async () => {
  const { server, manager, rep, colleague } = createFakeCompany();
  await createLeads(rep, 'Omar Haddad', 'Lena Fischer', 'Kenji Watanabe');
  await renderApp(server, manager, '/leads');

  fireEvent(screen.getByText('Omar Haddad'), 'longPress');
  await press('Lena Fischer', 'checkbox');
  await reassignSelection(/^Tom Okafor/);

  const { items } = await colleague.api.listRecords('leads');
  expect(items.map(({ name }) => name).sort()).toEqual(['Lena Fischer', 'Omar Haddad']);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a search drops the records that it hides from the selection', async () => {
  const { server, manager, rep } = createFakeCompany();
  await createLeads(rep, 'Omar Haddad', 'Lena Fischer');
  await renderApp(server, manager, '/leads');
  await press('Select records');
  await press(/Select all shown/);

  await fillField('Search leads', 'Omar');
  await advanceTime();

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a rep cannot select records', async () => {
  const { server, rep } = createFakeCompany();
  await createLeads(rep, 'Omar Haddad');

  await renderApp(server, rep, '/leads');

  expect(screen.getByText('Omar Haddad')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Select records' })).toBeNull();
});

test('a handover moves only the checked entities', async () => {
  const { server, manager, rep, colleague } = createFakeCompany();
  await createLeads(rep, 'Omar Haddad', 'Lena Fischer');
  const opportunity = await createOpportunity(rep);
  await renderApp(server, manager, `/handover?userId=${rep.id}`);

  await press('Open opportunities: 1', 'checkbox');
  await press(/^To:/);
  await press(/^Tom Okafor/, 'radio');
  await press('Hand over 3 records');
  await press('Hand over');

  expect(server.tables.customers.get(opportunity.customerId)?.ownerId).toBe(colleague.id);
  expect(server.tables.opportunities.get(opportunity.id)?.ownerId).toBe(rep.id);
});

test('a deactivated user is not offered as the new owner', async () => {
  const { server, admin, manager, rep, colleague } = createFakeCompany();
  await createLeads(rep, 'Omar Haddad');
  await admin.api.updateRecord('users', colleague.id, { version: 1, active: false });
  await renderApp(server, manager, `/handover?userId=${rep.id}`);

  await press(/^To:/);

  expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: /^Dana Kim/ })]);
});
