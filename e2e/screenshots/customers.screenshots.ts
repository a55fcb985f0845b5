import { getData } from '../support/fixtures';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';

const LONG_NAME =
  'Internationale Vereinigung für Kühlkettenlogistik und Lebensmittelsicherheit Gesellschaft mit beschränkter Haftung & Co';

test('customer list, filters and form', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/customers');
  await expect(page.getByText('Borealis Logistics')).toBeVisible();
  await capture(page, 'customers-list');
  await page.getByRole('button', { name: 'Filters' }).click();
  await capture(page, 'customers-filters');
  await page.getByRole('button', { name: 'Show results' }).click();
  await page.getByRole('searchbox').fill('zzz');
  await capture(page, 'customers-no-results');
  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture(page, 'customers-form-invalid');
  await page.getByLabel('Name').fill('Cobalt Foods');
  await capture(page, 'customers-form-duplicate');
});

test('customer tabs', async ({ demo, openApp }) => {
  const path = `/customers/${demo.customers['Borealis Logistics'].id}`;
  const page = await openApp(demo.rep, path);
  for (const name of ['Summary', 'Contacts', 'Opportunities', 'Activities', 'Visits', 'Documents']) {
    await page.getByRole('tab', { name }).click();
    await capture(page, `customer-${name.toLowerCase()}`);
  }
  await page.getByRole('button', { name: 'Add a document' }).click();
  await capture(page, 'customer-document-link');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await capture(page, 'customer-add');
  await page.getByRole('button', { name: 'Contact', exact: true }).click();
  await capture(page, 'contact-form');
  const narrowPage = await openApp(demo.rep, path, NARROW_SPANISH);
  await expect(narrowPage.getByText('Total ganado')).toBeVisible();
  await capture(narrowPage, 'customer-summary', ['es-320']);
});

test('customer menu, history, merge and long values', async ({ company, openApp }) => {
  const { api } = company.rep;
  const body = { name: LONG_NAME, phone: '202 555 0101', address: '18 Quay Road' };
  const { id } = await getData(api.POST('/customers', { body }));
  await getData(
    api.POST('/customers', { body: { name: 'IVK GmbH', phone: '2025550101', industry: 'Logistics' } }),
  );
  await getData(
    api.POST('/opportunities', { body: { customerId: id, title: LONG_NAME, amount: '987654321.50' } }),
  );
  await getData(
    api.PATCH('/customers/{id}', {
      params: { path: { id } },
      body: { version: 1, lifecycle: 'at_risk', address: '2 Mill Lane' },
    }),
  );
  const page = await openApp(company.manager, `/customers/${id}`);
  await expect(page.getByText('Lifetime won')).toBeVisible();
  await capture(page, 'customer-long-values');
  await page.getByRole('button', { name: 'More actions' }).click();
  await capture(page, 'customer-menu');
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('Created')).toBeVisible();
  await capture(page, 'customer-history');
  await page.goto(`${page.url()}/merge`);
  await page.getByRole('radio', { name: 'IVK GmbH' }).click();
  await capture(page, 'customer-merge');
});

test('global search', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/search');
  await expect(page.getByText('Find anything')).toBeVisible();
  await capture(page, 'search-empty');
  await page.getByRole('searchbox').fill('co');
  await capture(page, 'search-results');
});
