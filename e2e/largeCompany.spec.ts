import type { SignedInUser } from '@/dev/client/signIn';

import { getColumn } from './support/board';
import { expect, getData, test } from './support/fixtures';

// More than the 2,000 own records of a working set.
const CUSTOMER_COUNT = 2050;
// A working set holds this many opportunities of other users, and the open ones come first.
const OPEN_OPPORTUNITY_COUNT = 1000;
// More than one page of a list.
const WON_OPPORTUNITY_COUNT = 120;

async function importCsv(apiUrl: string, user: SignedInUser, entity: string, lines: string[]): Promise<void> {
  const body = new FormData();
  body.append('file', new File([lines.join('\n')], `${entity}.csv`));
  const headers = { Authorization: `Bearer ${user.token}` };
  const response = await fetch(`${apiUrl}/imports/${entity}`, { method: 'POST', headers, body });
  expect(await response.json()).toMatchObject({ createdCount: lines.length - 1 });
}

test('an admin finds a customer that is outside the working set', async ({ emptyCompany, openApp }) => {
  const { admin, apiUrl } = emptyCompany;
  await getData(admin.api.POST('/customers', { body: { name: 'Zenith Quarry' } }));
  const names = Array.from({ length: CUSTOMER_COUNT }, (_, index) => `Account ${index}`);
  await importCsv(apiUrl, admin, 'customers', ['Name', ...names]);
  const { changedRecords } = await getData(admin.api.GET('/sync'));
  expect(changedRecords.customers.map(({ name }) => name)).not.toContain('Zenith Quarry');
  const page = await openApp(admin, '/customers');

  await page.getByRole('searchbox').fill('zenith');
  await page.getByText('Zenith Quarry').click();

  await expect(page.getByRole('button', { name: 'Lifetime won: $0' })).toBeVisible();
});

test('a board column pages through the server to its last opportunity', async ({ company, openApp }) => {
  await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis' } }));
  await importCsv(company.apiUrl, company.admin, 'opportunities', [
    'Title,Customer,Stage,Amount,Close date',
    ...Array<string>(OPEN_OPPORTUNITY_COUNT).fill('Renewal,Borealis,Discovery,1,2040-03-05'),
    ...Array<string>(WON_OPPORTUNITY_COUNT).fill('Reorder,Borealis,Won,1,2024-03-05'),
    'First sale,Borealis,Won,1,2020-01-06',
  ]);
  const page = await openApp(company.manager, '/pipeline');
  await page.getByRole('tab', { name: 'Won, 121 · $121' }).click();
  const column = getColumn(page, 'Won');
  await expect(column).toBeInViewport({ ratio: 0.95 });
  await column.hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(column.getByText('First sale')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
