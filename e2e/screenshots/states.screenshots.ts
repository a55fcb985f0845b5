import { getData } from '../support/fixtures';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';

// With two companies on the server, sign-in asks which one.
test('sign-in', async ({ openApp, demo: _demo, company: _company }) => {
  const page = await openApp(null, '/');
  await expect(page.getByText('Quotaline')).toBeVisible();
  await capture(page, 'sign-in');
  await page.getByRole('button', { name: 'Sign in with company account' }).click();
  await expect(page.getByLabel('Company ID')).toBeVisible();
  await capture(page, 'sign-in-company');
});

test('More and Profile', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/more');
  await expect(page.getByText('Territories')).toBeVisible();
  await capture(page, 'more');
  await page.getByRole('button', { name: /Profile and settings/ }).click();
  await capture(page, 'profile');
  const narrowPage = await openApp(demo.rep, '/more', NARROW_SPANISH);
  await expect(narrowPage.getByText('Productos')).toBeVisible();
  await capture(narrowPage, 'more', ['es-320']);
});

test('loading, failure, empty, no access and unknown link', async ({ company, openApp }) => {
  const page = await openApp(null, '/');
  const origin = new URL(page.url()).origin;
  let failPull = () => {};
  await page.route('**/sync*', (route) => void (failPull = () => void route.abort()));
  await page.evaluate((token) => localStorage.setItem('quotaline.token', token), company.southRep.token);
  await page.goto(`${origin}/customers`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'state-loading');
  failPull();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await capture(page, 'state-failure');
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('No customers yet')).toBeVisible();
  await capture(page, 'state-empty');
  const { id } = await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis' } }));
  await page.goto(`${origin}/customers/${id}`);
  await expect(page.getByText('No access')).toBeVisible();
  await capture(page, 'state-no-access');
  await page.goto(`${origin}/nowhere`);
  await expect(page.getByText('Not found')).toBeVisible();
  await capture(page, 'state-unknown-link');
});

test('pending and conflicting changes', async ({ company, openApp }) => {
  const { id } = await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  const page = await openApp(company.rep, `/customers/${id}/edit`);
  await page.getByLabel('Industry').fill('Transport');
  await getData(
    company.manager.api.PATCH('/customers/{id}', {
      params: { path: { id } },
      body: { version: 1, industry: 'Shipping' },
    }),
  );
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Customers' }).click();
  await expect(page.getByText('Needs attention')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByLabel('Name').fill('Ibérica Packaging');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Summary' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await capture(page, 'state-pending');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /Sync/ }).click();
  await capture(page, 'sync-list');
  await page.getByRole('button', { name: /Changed by someone else/ }).click();
  await capture(page, 'sync-conflict');
});
