import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { press } from './support/controls';
import { expect, getData, test } from './support/fixtures';
import { pickFile } from './support/imports';

const QUARTER_STARTS = ['2025-01-01', '2025-04-01', '2025-07-01', '2025-10-01'];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const FILE_STAGE_NAMES = ['Closed Won', 'Lost', 'Engaging', 'Won', 'Discovery'];

function buildCsv(header: string, rowCount: number, buildLine: (index: number) => string): string {
  return [header, ...Array.from({ length: rowCount }, (_, index) => buildLine(index))].join('\r\n');
}

function buildDeal(index: number) {
  return {
    monthIndex: index % 12,
    cents: 10_000 + ((index * 7919) % 9_000_000),
    stageName: FILE_STAGE_NAMES[index % FILE_STAGE_NAMES.length],
  };
}

function buildDealLine(index: number): string {
  const { monthIndex, cents, stageName } = buildDeal(index);
  const account = index % 13 === 0 ? '' : `Account ${index % 100}`;
  const product = index % 7 === 0 ? 'GTXPro' : 'GTX Pro';
  const amount = (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
  const closeDate = `${1 + (index % 28)} ${MONTH_NAMES[monthIndex]} 2025`;
  return `D${index},Rep ${index % 40},${account},${product},${stageName},"${amount}",${closeDate}`;
}

function sumWins(dealCount: number, quarterIndex: number): string {
  const wins = Array.from({ length: dealCount }, (_, index) => buildDeal(index)).filter(
    ({ stageName, monthIndex }) => stageName.endsWith('Won') && Math.floor(monthIndex / 3) === quarterIndex,
  );
  return (wins.reduce((total, { cents }) => total + cents, 0) / 100).toFixed(2);
}

async function openImport(page: Page, title: string, content: string | Buffer): Promise<void> {
  await press(page, new RegExp(`^\\d\\. ${title}`));
  await pickFile(page, `${title}.csv`, content);
}

async function confirmImport(page: Page, recordsText: string): Promise<void> {
  await press(page, `Import ${recordsText}`);
  await expect(page.getByText(`${recordsText} imported`)).toBeVisible({ timeout: 60_000 });
  await press(page, 'Back');
}

test('a rep imports a file of leads, and a second import has nothing new', async ({ company, openApp }) => {
  const content = await readFile('server/tests/fixtures/imports/errors-and-duplicates.csv');
  const page = await openApp(company.rep, '/leads');
  await press(page, 'Add leads');
  await press(page, /^Import file/);

  await pickFile(page, 'fair.csv', content);
  await expect(page.getByText('“lena@alder” is not an email address')).toBeVisible();
  await press(page, 'Import 3 leads');
  await press(page, 'See leads');
  await expect(page.getByText('Sara Lindqvist')).toBeVisible();

  await page.goto('/imports/leads');
  await pickFile(page, 'fair.csv', content);
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test("a company moves in, and each quarter's actual equals the file's sum", async ({
  emptyCompany,
  openApp,
}) => {
  test.slow();
  const dealCount = 10_000;
  const { admin } = emptyCompany;
  const page = await openApp(admin, '/imports');

  const buildUserLine = (index: number) => `Rep ${index},rep${index}@example.com,Central/Team ${index % 4}`;
  await openImport(page, 'Users', buildCsv('Name,Email,Territory', 40, buildUserLine));
  await confirmImport(page, '40 users');
  await openImport(page, 'Products', 'Product,Sales price\nGTX Pro,4821');
  await confirmImport(page, '1 product');
  await openImport(
    page,
    'Customers',
    buildCsv('Account,Owner', 100, (index) => `Account ${index},Rep ${index % 40}`),
  );
  await confirmImport(page, '100 customers');

  const header = 'Opportunity ID,Sales agent,Account,Product,Deal stage,Close value,Close date';
  await openImport(page, 'Opportunities', buildCsv(header, dealCount, buildDealLine));
  await press(page, /^Blank cells/);
  await press(page, /Create “Unknown customer”/);
  await press(page, /^Closed Won/);
  await press(page, /Use Won/);
  await press(page, /^Engaging/);
  await press(page, /Choose a stage/);
  await page.getByRole('radio', { name: 'Proposal' }).click();
  await press(page, /^GTXPro/);
  await press(page, /Use GTX Pro/);
  await confirmImport(page, '10,000 opportunities');

  const territories = await getData(
    admin.api.GET('/territories', { params: { query: { query: 'Central' } } }),
  );
  for (const [quarterIndex, periodStart] of QUARTER_STARTS.entries()) {
    const body = {
      territoryId: territories.items[0].id,
      periodType: 'quarter' as const,
      periodStart,
      amount: '1',
    };
    const { id } = await getData(admin.api.POST('/targets', { body }));
    const progress = await getData(admin.api.GET('/targets/{id}/progress', { params: { path: { id } } }));
    expect(progress.actual).toBe(sumWins(dealCount, quarterIndex));
  }
});

test("a manager's export holds the list's matches", async ({ company, openApp }) => {
  for (const name of ['Ibérica', 'Borealis']) {
    await getData(company.rep.api.POST('/customers', { body: { name, phone: '+34 600 555 019' } }));
  }
  const page = await openApp(company.manager, '/customers');
  await page.getByLabel('Search customers').fill('iber');

  const download = page.waitForEvent('download');
  await press(page, 'Export customers');
  await press(page, 'Export');

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringMatching(/^"Ibérica".*"'\+34 600 555 019"/)]);
});
