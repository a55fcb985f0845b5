import { press } from './support/controls';
import { expect, getData, test } from './support/fixtures';
import { createCustomer, disconnectServer, updateCustomer, waitForStoredCache } from './support/sync';

test('a colleague’s edit reaches an open list through a recent pull', async ({ company, openApp }) => {
  const id = await createCustomer(company, 'Borealis');
  const page = await openApp(company.colleague, '/customers');
  await expect(page.getByText('Borealis')).toBeVisible();
  // This edit shows only once the socket is open.
  await updateCustomer(company.rep, id, { version: 1, name: 'Cobalt' });
  await expect(page.getByText('Cobalt')).toBeVisible();
  const recentPull = page.waitForResponse(/\/sync\?.*mode=recent/);

  await updateCustomer(company.rep, id, { version: 2, name: 'Aurora' });

  await recentPull;
  await expect(page.getByText('Aurora')).toBeVisible();
});

test('a customer that leaves the territory leaves an open list', async ({ company, openApp }) => {
  const id = await createCustomer(company, 'Borealis');
  const page = await openApp(company.colleague, '/customers');
  await expect(page.getByText('Borealis')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await updateCustomer(company.admin, id, { version: 1, territoryId: company.southId });

  await expect(page.getByText('No customers yet')).toBeVisible();
});

test('edits made while the server is unreachable survive restarts and arrive in order', async ({
  company,
  openApp,
}) => {
  const id = await createCustomer(company, 'Borealis');
  const page = await openApp(company.rep, '/customers');
  await expect(page.getByText('Borealis')).toBeVisible();
  await waitForStoredCache(page);
  await disconnectServer(page, company);
  for (const industry of ['Food', 'Transport']) {
    await page.goto(`/customers/${id}/edit`);
    await page.getByLabel('Industry').fill(industry);
    await press(page, 'Save');
    await expect(page.getByLabel('Industry')).toBeHidden();
  }
  await page.goto('/sync');
  await expect(page.getByText('2 pending').first()).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByText('Everything is synced')).toBeVisible({ timeout: 20_000 });
  const customer = await getData(company.rep.api.GET('/customers/{id}', { params: { path: { id } } }));
  expect(customer).toMatchObject({ industry: 'Transport', version: 3 });
});
