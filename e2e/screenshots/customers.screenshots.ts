import { capture, expect, test } from '../support/screenshots';

test('customer list, filters and form', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/customers');
  await expect(page.getByText('Borealis Logistics')).toBeVisible();
  await capture(page, 'customers-list');
  await page.getByRole('button', { name: 'Filters' }).click();
  await capture(page, 'customers-filters');
  await page.getByRole('button', { name: 'Show results' }).click();
  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture(page, 'customers-form');
});

test('sign-in and More', async ({ demo, openApp }) => {
  const signInPage = await openApp(null, '/');
  await expect(signInPage.getByText('Quotaline')).toBeVisible();
  await capture(signInPage, 'sign-in');
  const page = await openApp(demo.admin, '/more');
  await expect(page.getByText('Territories')).toBeVisible();
  await capture(page, 'more');
});
