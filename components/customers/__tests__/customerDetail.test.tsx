import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';

async function createCompanyWithCustomer() {
  const team = createFakeCompany();
  const customer = await team.rep.api.createRecord('customers', {
    name: 'Borealis',
    phone: '+1 202 555 0101',
    address: '18 Quay Road',
  });
  return { ...team, customer, path: `/customers/${customer.id}` };
}

test.each([
  { source: 'the cache', limit: undefined },
  { source: 'the server when the cache is truncated', limit: 1 },
])('the summary comes from $source and names an excluded currency', async ({ limit }) => {
  const { server, rep, customer, path } = await createCompanyWithCustomer();
  for (const [amount, currency] of [
    ['100', 'USD'],
    ['250.50', 'USD'],
    ['70', 'EUR'],
  ]) {
    await rep.api.createRecord('opportunities', {
      customerId: customer.id,
      title: 'Fleet',
      amount,
      currency,
    });
  }
  server.workingSetLimits.opportunities = limit;

  await renderApp(server, rep, path);

  expect(await screen.findByLabelText('Open value: $350.50')).toBeOnTheScreen();
  expect(screen.getByText('Leaves out 1 opportunity in EUR.')).toBeOnTheScreen();
});

test('opportunities that the cache lacks are fetched before their tab opens', async () => {
  const { server, rep, customer, path } = await createCompanyWithCustomer();
  for (const title of ['Fleet', 'Depot']) {
    await rep.api.createRecord('opportunities', { customerId: customer.id, title, amount: '10' });
  }
  server.workingSetLimits.opportunities = 1;
  await renderApp(server, rep, path);
  await screen.findByLabelText('Open value: $20');
  server.switches.isOffline = true;

  await press('Opportunities', 'tab');

  expect(screen.getAllByText(/^(Fleet|Depot)$/)).toHaveLength(2);
});

test('the address opens the maps app', async () => {
  const { server, rep, path } = await createCompanyWithCustomer();
  const phone = await renderApp(server, rep, path);

  await press(/Address/);

  expect(phone.openedUrls).toEqual(['maps:18 Quay Road']);
});

test('a contact added offline shows at once', async () => {
  const { server, rep, path } = await createCompanyWithCustomer();
  await setOnline(await renderApp(server, rep, `${path}?tab=contacts`), false);

  await press('New contact');
  await fillField('Name', 'Ines Duarte');
  await press('Save');

  expect(screen.getByText('Ines Duarte')).toBeOnTheScreen();
});

test('deleting an edited contact does not ask to discard the changes', async () => {
  const { server, rep, customer, path } = await createCompanyWithCustomer();
  await rep.api.createRecord('contacts', { customerId: customer.id, name: 'Ines Duarte' });
  await renderApp(server, rep, `${path}?tab=contacts`);
  await press(/^Ines Duarte/);
  await fillField('Job title', 'Buyer');

  await press('Delete');
  await press('Delete');

  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
});

test('a pasted link must be an https address', async () => {
  const { server, rep, path } = await createCompanyWithCustomer();
  await renderApp(server, rep, `${path}?tab=documents`);

  await press('Add a document');
  await fillField('Link', 'javascript:alert(1)');
  await press('Save');

  expect(screen.getByText('Paste an address that starts with https://')).toBeOnTheScreen();
});

test('the form warns of a customer with the same phone', async () => {
  const { server, rep } = await createCompanyWithCustomer();
  await renderApp(server, rep, '/customers/new');

  await fillField('Phone', '(202) 555-0101');

  expect(screen.getByText(/Possible duplicate.*Borealis/)).toBeOnTheScreen();
});

test('a merge fills the survivor’s empty fields from the duplicate', async () => {
  const { server, rep, manager, customer, path } = await createCompanyWithCustomer();
  await rep.api.createRecord('customers', {
    name: 'Borealis Ltd',
    phone: '2025550101',
    industry: 'Transport',
  });
  await renderApp(server, manager, `${path}/merge`);

  await press(/Borealis Ltd/, 'radio');
  await press('Merge');
  await press('Merge');

  expect([...server.tables.customers.values()]).toMatchObject([
    { id: customer.id, name: 'Borealis', industry: 'Transport' },
  ]);
});

test('history names who changed a field from what to what', async () => {
  const { server, rep, colleague, customer, path } = await createCompanyWithCustomer();
  const changes = [{ field: 'lifecycle', oldValue: 'prospect', newValue: 'churned' }];
  server.historyByRecordId.set(customer.id, [
    { id: 'entry', actorId: colleague.id, createdAt: customer.createdAt, changes },
  ]);
  await renderApp(server, rep, path);

  await press('More actions');
  await press('History');

  expect(await screen.findByLabelText('Lifecycle: from Prospect to Churned')).toBeOnTheScreen();
  expect(screen.getByText(/Tom Okafor/)).toBeOnTheScreen();
});
