import { expect, getData, test } from './support/fixtures';

// More than the 2,000 own records of a working set.
const CUSTOMER_COUNT = 2050;

test('an admin finds a customer that is outside the working set', async ({ emptyCompany, openApp }) => {
  const { admin, apiUrl } = emptyCompany;
  await getData(admin.api.POST('/customers', { body: { name: 'Zenith Quarry' } }));
  const body = new FormData();
  const names = Array.from({ length: CUSTOMER_COUNT }, (_, index) => `Account ${index}`);
  body.append('file', new File([['Name', ...names].join('\n')], 'customers.csv'));
  await fetch(`${apiUrl}/imports/customers`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${admin.token}` },
    body,
  });
  const { changedRecords } = await getData(admin.api.GET('/sync'));
  expect(changedRecords.customers.map(({ name }) => name)).not.toContain('Zenith Quarry');
  const page = await openApp(admin, '/customers');

  await page.getByRole('searchbox').fill('zenith');
  await page.getByText('Zenith Quarry').click();

  await expect(page.getByRole('button', { name: 'Lifetime won: $0' })).toBeVisible();
});
