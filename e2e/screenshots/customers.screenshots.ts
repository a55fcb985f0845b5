import { press } from '../support/controls';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

const LONG_NAME =
  'Internationale Vereinigung für Kühlkettenlogistik und Lebensmittelsicherheit Gesellschaft mit beschränkter Haftung & Co';

test('customer list, filters and form', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/customers');
  await expect(page.getByText('Borealis Logistics')).toBeVisible();
  await capture(page, 'customers-list');
  await press(page, 'Filters');
  await capture(page, 'customers-filters');
  await press(page, 'Show results');
  await page.getByRole('searchbox').fill('zzz');
  await capture(page, 'customers-no-results');
  await press(page, 'New customer');
  await press(page, 'Save');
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
  await press(page, 'Add a document');
  await capture(page, 'customer-document-link');
  await press(page, 'Cancel');
  await press(page, 'Add');
  await capture(page, 'customer-add');
  await press(page, 'Contact');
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
  await press(page, 'More actions');
  await capture(page, 'customer-menu');
  await press(page, 'History');
  await expect(page.getByText('Created')).toBeVisible();
  await capture(page, 'customer-history');
  await page.goto(`${page.url()}/merge`);
  await expect(page.getByText('Possible duplicates')).toBeVisible();
  await capture(page, 'customer-merge-suggestions');
  await press(page, /^IVK GmbH/, 'radio');
  await capture(page, 'customer-merge');
  await press(page, 'Merge');
  await capture(page, 'customer-merge-confirm');
});

test('empty customer tabs', async ({ company, openApp }) => {
  const { id } = await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  const page = await openApp(company.manager, `/customers/${id}`);
  for (const name of ['Summary', 'Contacts', 'Opportunities', 'Documents']) {
    await press(page, name, 'tab');
    await capture(page, `customer-${name.toLowerCase()}-empty`);
  }
  await press(page, 'More actions');
  await press(page, 'Delete');
  await capture(page, 'customer-delete');
});

test('contact and document sheets', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, `/customers/${demo.customers['Borealis Logistics'].id}?tab=documents`);
  await press(page, /^Remove/);
  await capture(page, 'customer-document-remove');
  await press(page, 'Cancel');
  await press(page, 'Call');
  await capture(page, 'customer-call');
  await page.reload();
  await press(page, 'Contacts', 'tab');
  await press(page, /^Ines Duarte/);
  await capture(page, 'contact-edit');
});

test('customers with long values on a narrow phone', async ({ company, openApp }) => {
  const { api } = company.rep;
  const body = { name: LONG_NAME, industry: LONG_NAME, phone: '202 555 0101' };
  const { id: customerId } = await getData(api.POST('/customers', { body }));
  await getData(api.POST('/customers', { body: { name: 'IVK GmbH', phone: body.phone } }));
  const email = 'einkauf.und.beschaffung@internationale-vereinigung.example.com';
  await getData(api.POST('/contacts', { body: { customerId, name: LONG_NAME, phone: body.phone, email } }));
  await getData(
    api.POST('/opportunities', { body: { customerId, title: LONG_NAME, amount: '987654321.50' } }),
  );
  const page = await openApp(company.manager, '/customers', NARROW_SPANISH);
  await expect(page.getByText('IVK GmbH')).toBeVisible();
  await capture(page, 'customers-list', ['es-320']);
  await press(page, /^Internationale/);
  await capture(page, 'customer-long-values', ['es-320']);
  await press(page, 'Contactos', 'tab');
  await capture(page, 'customer-contacts', ['es-320']);
  await page.goto(`/customers/${customerId}/merge`);
  await press(page, /^IVK GmbH/, 'radio');
  await capture(page, 'customer-merge', ['es-320']);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('inter');
  await page.getByText(/987/).scrollIntoViewIfNeeded();
  await capture(page, 'search-long-values', ['es-320']);
});
