import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { createLead } from '@/dev/testing/leads';
import { advanceTime, fillField, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { returnToApp } from '@/dev/testing/returnToApp';
import { createTestPhone } from '@/dev/testing/testPhone';

const OMAR_ENTRY = { id: '1', name: 'Omar H.', company: '', phones: ['+1 202 555 0101'], emails: [] };
const LENA_ENTRY = { id: '2', name: 'Lena Fischer', company: 'Alder', phones: ['202 555 0102'], emails: [] };

test('the chevrons count and filter offline', async () => {
  const { server, rep } = createFakeCompany();
  await createLead(rep, 'qualified');
  await createLead(rep, 'new', { name: 'Lena Fischer' });
  await createLead(rep, 'disqualified', { name: 'Victor Hale' });
  await setOnline(await renderApp(server, rep, '/leads'), false);

  await press('Qualified, 1', 'tab');

  expect(screen.getByRole('tab', { name: 'Open, 2' })).toBeOnTheScreen();
  expect(screen.getByText('Omar Haddad')).toBeOnTheScreen();
  expect(screen.queryByText('Lena Fischer')).toBeNull();
});

test('a truncated cache shows the counts of the server', async () => {
  const { server, rep, admin } = createFakeCompany();
  await Promise.all([createLead(rep), createLead(rep), createLead(rep)]);
  server.workingSetLimits.leads = 1;

  await renderApp(server, admin, '/leads');

  expect(await screen.findByRole('tab', { name: 'New, 3' })).toBeOnTheScreen();
});

test('a link from Home shows only the leads that are due', async () => {
  const { server, rep } = createFakeCompany();
  await createLead(rep, 'new', { dueAt: '2020-01-01T09:00:00Z' });
  await createLead(rep, 'new', { name: 'Lena Fischer' });

  await renderApp(server, rep, '/leads?due=today');

  expect(screen.getByText(/^Follow-up was due/)).toBeOnTheScreen();
  expect(screen.queryByText('Lena Fischer')).toBeNull();
});

test('Save and add another captures several leads offline', async () => {
  const { server, rep } = createFakeCompany();
  const phone = await renderApp(server, rep, '/leads/new');
  await setOnline(phone, false);

  await fillField('Name', 'Omar Haddad');
  await fillField('Company', 'Cobalt Foods');
  await press('Save and add another');
  await fillField('Name', 'Lena Fischer');
  await press('Save and add another');
  await setOnline(phone, true);

  expect([...server.tables.leads.values()]).toMatchObject([
    { name: 'Omar Haddad', company: 'Cobalt Foods' },
    { name: 'Lena Fischer', company: '' },
  ]);
});

test('the form warns of a lead that was captured a moment ago', async () => {
  const { server, rep } = createFakeCompany();
  await renderApp(server, rep, '/leads/new');
  await fillField('Name', 'Omar Haddad');
  await fillField('Phone', '(202) 555-0101');
  await press('Save and add another');

  await fillField('Phone', '+1 202 555 0101');

  expect(screen.getByText(/Possible duplicate.*Omar Haddad/)).toBeOnTheScreen();
});

test('the form warns of a lead that the truncated cache lacks', async () => {
  const { server, rep, admin } = createFakeCompany();
  await createLead(rep);
  server.workingSetLimits.leads = 0;
  await renderApp(server, admin, '/leads/new');

  await fillField('Phone', '202 555 0101');
  await advanceTime(500);

  expect(await screen.findByText(/Possible duplicate.*Omar Haddad/)).toBeOnTheScreen();
});

test('a manager’s edit keeps the lead’s owner', async () => {
  const { server, rep, manager } = createFakeCompany();
  const { id } = await createLead(rep);
  await renderApp(server, manager, `/leads/${id}/edit`);

  await fillField('Notes', 'Met at the fair');
  await press('Save');

  expect(server.tables.leads.get(id)).toMatchObject({
    notes: 'Met at the fair',
    ownerId: rep.id,
    version: 2,
  });
});

test('importing all phone contacts skips existing leads and repeated entries', async () => {
  const { server, rep } = createFakeCompany();
  await createLead(rep);
  const phone = await renderApp(server, rep, '/leads');
  phone.addressBook.entries = [OMAR_ENTRY, LENA_ENTRY, { ...LENA_ENTRY, id: '3' }];
  await press('Add leads');
  await press(/Import from phone contacts/);

  expect(await screen.findByRole('checkbox', { name: /Already a lead/ })).toBeDisabled();
  await press('Select all');
  await press('Import 2 leads');

  expect([...server.tables.leads.values()]).toMatchObject([
    { name: 'Omar Haddad' },
    { name: 'Lena Fischer', company: 'Alder', source: 'contacts' },
  ]);
});

test('a denied permission hides the contact import, with a hint', async () => {
  const { server, rep } = createFakeCompany();
  const phone = await renderApp(server, rep, '/leads');
  phone.addressBook.permission = 'denied';

  await press('Add leads');

  expect(await screen.findByText(/allow Quotaline to see them/)).toBeOnTheScreen();
  expect(screen.queryByText('Import from phone contacts')).toBeNull();
});

test('contacts appear once a refused permission is granted in the settings', async () => {
  const { server, rep } = createFakeCompany();
  const phone = createTestPhone(server, rep.token);
  phone.addressBook = { entries: [LENA_ENTRY], permission: 'undetermined', permissionAnswer: 'denied' };
  await launchApp(phone, '/leads/contacts');
  await press('Open settings');

  phone.addressBook.permission = 'granted';
  await returnToApp();

  expect(await screen.findByText('Lena Fischer')).toBeOnTheScreen();
});
