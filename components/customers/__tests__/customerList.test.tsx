import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';

test('acceptance check 9: a customer created offline is pending, then syncs', async () => {
  const { server, rep } = createFakeCompany();
  const phone = await renderApp(server, rep, '/customers');
  await setOnline(phone, false);

  await press('New customer');
  await fillField('Name', 'Borealis Logistics');
  await press('Save');
  await press('Back');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await setOnline(phone, true);
  await press('More', 'tab');
  expect(screen.getByText('0 pending')).toBeOnTheScreen();
  expect([...server.tables.customers.values()]).toMatchObject([{ name: 'Borealis Logistics' }]);
});

test('acceptance check 11: a rep in South finds no North customer', async () => {
  const { server, rep, southRep } = createFakeCompany();
  await rep.api.createRecord('customers', { name: 'Borealis Logistics' });
  await renderApp(server, southRep, '/customers');

  await fillField('Search customers', 'Borealis');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('a search finds a customer that the truncated cache lacks', async () => {
  const { server, rep, admin } = createFakeCompany();
  await rep.api.createRecord('customers', { name: 'Alder Clinics' });
  await rep.api.createRecord('customers', { name: 'Borealis Logistics' });
  server.workingSetLimits.customers = 1;
  await renderApp(server, admin, '/customers');

  await fillField('Search customers', 'boreal');
  await advanceTime(300);

  expect(await screen.findByText('Borealis Logistics')).toBeOnTheScreen();
});

test('a form with an empty name shows the error and saves nothing', async () => {
  const { server, rep } = createFakeCompany();
  await renderApp(server, rep, '/customers/new');

  await press('Save');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(server.tables.customers.size).toBe(0);
});

test('leaving an edited form asks first', async () => {
  const { server, rep } = createFakeCompany();
  await renderApp(server, rep, '/customers/new');

  await fillField('Name', 'Borealis');
  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
