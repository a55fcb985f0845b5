import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { press, renderApp } from '@/dev/testing/renderApp';

test('a new company currency warns that nothing is converted, and saves', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, '/admin/company');

  await press(/^Currency:/);
  await press('EUR · Euro', 'radio');
  expect(screen.getByText(/Existing amounts stay in USD/)).toBeOnTheScreen();
  await press('Save');

  expect([...server.tables.companies.values()]).toMatchObject([{ currency: 'EUR', name: 'Acme' }]);
});
