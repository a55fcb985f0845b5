import { screen } from 'expo-router/testing-library';

import { createEmptyFakeCompany, createFakeCompany } from '@/dev/testing/fakeCompany';
import { fillField, press, renderApp } from '@/dev/testing/renderApp';

async function inviteUser(email: string) {
  await press('Invite someone');
  await fillField('Name', 'Lena Fischer');
  await fillField('Email', email);
  await press('Invite');
}

async function moveRepToSouth() {
  await press('Edit');
  await press(/^Territories:/);
  await press(/^North-A/, 'checkbox');
  await press('South', 'checkbox');
  await press('Done');
  await press('Save');
}

test('the only user of a new company is prompted to invite the team', async () => {
  const { server, admin } = createEmptyFakeCompany();

  await renderApp(server, admin, '/admin/users');

  expect(screen.getByText('Invite your team so that they can sign in.')).toBeOnTheScreen();
});

test('an invited user is listed as never signed in', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, '/admin/users');

  await inviteUser('lena@example.com');
  await press('Never signed in 1', 'radio');

  expect(screen.getByText('Lena Fischer')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Chen')).toBeNull();
});

test('a taken email is refused under the field', async () => {
  const { server, admin, rep } = createFakeCompany();
  await renderApp(server, admin, '/admin/users');

  await inviteUser(rep.email);

  expect(screen.getByText('Someone in your company already has this address.')).toBeOnTheScreen();
});

test('moving a rep says that their actuals move, and Cancel saves nothing', async () => {
  const { server, admin, rep, northAId } = createFakeCompany();
  await renderApp(server, admin, `/admin/users/${rep.id}`);

  await moveRepToSouth();
  expect(screen.getByText(/stop counting for North-A and count for South/)).toBeOnTheScreen();
  await press('Cancel');

  expect(server.tables.users.get(rep.id)?.territoryIds).toEqual([northAId]);
});

test('a confirmed move offers a handover', async () => {
  const { server, admin, rep, southId } = createFakeCompany();
  await rep.api.createRecord('leads', { name: 'Omar Haddad' });
  await renderApp(server, admin, `/admin/users/${rep.id}`);

  await moveRepToSouth();
  await press('Save');

  expect(await screen.findByText('Maya Chen still owns 1 lead.')).toBeOnTheScreen();
  expect(server.tables.users.get(rep.id)?.territoryIds).toEqual([southId]);
});

test('deactivating a user who owns nothing offers no handover', async () => {
  const { server, admin, rep } = createFakeCompany();
  await renderApp(server, admin, `/admin/users/${rep.id}`);

  await press('Deactivate');
  await press('Deactivate');

  expect(screen.getByText('Deactivated')).toBeOnTheScreen();
  expect(screen.queryByText('Not now')).toBeNull();
});

test('a deactivated user can be reactivated', async () => {
  const { server, admin, rep } = createFakeCompany();
  await admin.api.updateRecord('users', rep.id, { version: 1, active: false });
  await renderApp(server, admin, `/admin/users/${rep.id}`);

  await press('Reactivate');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('the last admin is told why they cannot be deactivated', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, `/admin/users/${admin.id}`);

  await press('Deactivate');
  await press('Deactivate');

  expect(screen.getByText(/The company needs an active administrator/)).toBeOnTheScreen();
});
