import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';

const SEARCH_LABEL = 'Name, company or phone';

test('a search finds records of several entities offline', async () => {
  const { server, rep } = createFakeCompany();
  const customer = await rep.api.createRecord('customers', { name: 'Borealis' });
  await rep.api.createRecord('leads', { name: 'Omar Haddad', company: 'Bóreal Foods' });
  await rep.api.createRecord('opportunities', { customerId: customer.id, title: 'Fleet' });
  await setOnline(await renderApp(server, rep, '/search'), false);

  await fillField(SEARCH_LABEL, 'BOREAL');

  for (const name of ['Borealis', 'Omar Haddad', 'Fleet']) expect(screen.getByText(name)).toBeOnTheScreen();
});

test('matches at the start of a name or a word precede matches within a word', async () => {
  const { server, rep } = createFakeCompany();
  for (const name of ['Colin Ray', 'Ben Cole', 'Marco Bianchi'])
    await rep.api.createRecord('leads', { name });
  await renderApp(server, rep, '/search');

  await fillField(SEARCH_LABEL, 'co');
  await press('Leads', 'radio');

  const names = screen.getAllByText(/Colin|Cole|Marco/).map(({ props }) => props.children);
  expect(names).toEqual(['Colin Ray', 'Ben Cole', 'Marco Bianchi']);
});

test.each([
  ['quay', '18 Quay Road'],
  ['555.01', '(202) 555-0101'],
  ['boreal', 'Transport'],
])('a result for "%s" shows the detail "%s"', async (query, expectedDetail) => {
  const { server, rep } = createFakeCompany();
  await rep.api.createRecord('customers', {
    name: 'Borealis',
    industry: 'Transport',
    address: '18 Quay Road',
    phone: '(202) 555-0101',
  });
  await renderApp(server, rep, '/search');

  await fillField(SEARCH_LABEL, query);

  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});
