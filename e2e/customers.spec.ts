import { press } from './support/controls';
import { expect, getData, test } from './support/fixtures';

test('acceptance check 9: a customer created offline is pending, then syncs', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.rep, '/customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'New customer' }).first().click();
  await page.getByLabel('Name').fill('Borealis Logistics');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Summary' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Borealis Logistics.*Pending/ })).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('0 pending')).toBeVisible();
  expect((await getData(company.rep.api.GET('/customers'))).items).toMatchObject([
    { name: 'Borealis Logistics' },
  ]);
});

test('acceptance check 11: a rep in South finds no North customer', async ({ company, openApp }) => {
  await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis North' } }));
  await getData(company.southRep.api.POST('/customers', { body: { name: 'Cobalt South' } }));
  const page = await openApp(company.southRep, '/customers');
  await expect(page.getByText('Cobalt South')).toBeVisible();

  await page.getByRole('searchbox').fill('Borealis');

  await expect(page.getByText('No results')).toBeVisible();
});

test('Keep mine saves an offline edit over a colleague’s', async ({ company, openApp }) => {
  const { id } = await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis' } }));
  const params = { path: { id } };
  const page = await openApp(company.rep, `/customers/${id}`);
  await press(page, 'Edit');
  await page.getByLabel('Industry').fill('Transport');
  await getData(
    company.colleague.api.PATCH('/customers/{id}', { params, body: { version: 1, industry: 'Food' } }),
  );

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('dialog', { name: 'Changed by someone else' })).toContainText('Food');
  await page.getByRole('button', { name: 'Keep mine' }).click();

  await expect
    .poll(async () => (await getData(company.rep.api.GET('/customers/{id}', { params }))).industry)
    .toBe('Transport');
});

test('a link to a customer outside the scope shows the access message', async ({ company, openApp }) => {
  const { id } = await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis' } }));

  const page = await openApp(company.southRep, `/customers/${id}`);

  await expect(page.getByText("You don't have access to this record.")).toBeVisible();
});

test('a merge opens the survivor, whose history records it', async ({ company, openApp }) => {
  const { id } = await getData(
    company.rep.api.POST('/customers', { body: { name: 'Borealis', phone: '202 555 0101' } }),
  );
  await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis Ltd', phone: '2025550101' } }));
  const page = await openApp(company.manager, `/customers/${id}/merge`);

  await page.getByRole('radio', { name: 'Borealis Ltd' }).click();
  await page.getByRole('button', { name: 'Merge' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'History' }).click();

  await expect(page.getByText('Merged with Borealis Ltd')).toBeVisible();
});

test('a rep adds a contact, a link and a deal with a product, all offline', async ({ company, openApp }) => {
  const { api } = company.rep;
  await getData(
    company.manager.api.POST('/products', { body: { code: 'GPS', name: 'GPS tracker', unitPrice: '240' } }),
  );
  await getData(api.POST('/customers', { body: { name: 'Borealis' } }));
  const page = await openApp(company.rep, '/customers');
  await expect(page.getByText('Borealis')).toBeVisible();
  await page.context().setOffline(true);

  await press(page, /Borealis/);
  await press(page, 'Contacts', 'tab');
  await press(page, 'New contact');
  await page.getByLabel('Name').fill('Ines Duarte');
  await press(page, 'Save');
  await press(page, 'Documents', 'tab');
  await press(page, 'Add a document');
  await page.getByLabel('Link', { exact: true }).fill('https://files.example.com/quote.pdf');
  await page.getByLabel('Title').fill('Quote');
  await press(page, 'Save');
  await press(page, 'Opportunities', 'tab');
  await press(page, 'New opportunity');
  await page.getByLabel('Title').fill('Fleet');
  await press(page, 'Add a product');
  await press(page, /GPS tracker/, 'radio');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Mark won' })).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await getData(api.GET('/opportunities'))).items)
    .toMatchObject([{ amount: '240.00' }]);
  expect((await getData(api.GET('/contacts'))).items).toHaveLength(1);
  expect((await getData(api.GET('/documents'))).items).toHaveLength(1);
});
