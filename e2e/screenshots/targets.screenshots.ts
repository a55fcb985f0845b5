import { press } from '../support/controls';
import { addLongestSale } from '../support/longestSale';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';
import { createQuarterTarget } from '../support/targets';

test('target split', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/targets');
  await expect(page.getByText(/% won/)).toBeVisible();
  await capture(page, 'targets-split');
  await press(page, 'Next period');
  await capture(page, 'targets-empty');
  await press(page, 'Previous period');
  await press(page, /^North-A/);
  await expect(page.getByText(/Part of the North target/)).toBeVisible();
  await capture(page, 'targets-split-reps');
  await press(page, 'More actions');
  await capture(page, 'targets-menu');
  await page.goto('/targets');
  await page.getByLabel('Share of North-B').fill('260,000');
  await capture(page, 'targets-over-split');
});

test('setting a target', async ({ company, openApp }) => {
  await createQuarterTarget(company, company.northAId);
  const page = await openApp(company.manager, '/targets');
  await press(page, 'Set a target');
  await page.getByLabel('Target amount').fill('400,000');
  await capture(page, 'targets-set');
  await press(page, 'Save');
  await expect(page.getByText(/% won/)).toBeVisible();
  await capture(page, 'targets-not-split');
  await press(page, 'Add a territory or rep');
  await capture(page, 'targets-add-share');
});

test('company without territories', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin, '/targets');
  await expect(page.getByText('No territories yet')).toBeVisible();
  await capture(page, 'targets-no-territories');
});

test('narrow split in Spanish', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/targets', NARROW_SPANISH);
  await expect(page.getByText(/% ganado/)).toBeVisible();
  await capture(page, 'targets-split', ['es-320']);
  await press(page, 'Periodo siguiente');
  await capture(page, 'targets-empty', ['es-320']);
});

test('split with the longest names and amounts', async ({ company, openApp }) => {
  await addLongestSale(company);
  const page = await openApp(company.manager, '/targets');
  await expect(page.getByText(/% won/)).toBeVisible();
  await capture(page, 'targets-split-long');
});
