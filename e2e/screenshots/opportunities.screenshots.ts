import type { Page } from '@playwright/test';

import { press } from '../support/controls';
import { addLongestSale } from '../support/longestSale';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';
import { createOpportunity } from '../support/targets';

async function openOpportunity(page: Page, title: string): Promise<void> {
  await page.getByRole('searchbox').fill(title);
  await page.getByText(title).first().click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('open opportunity', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/pipeline');
  await openOpportunity(page, 'Fleet tracking rollout');
  await capture(page, 'opportunity');
  await press(page, /^Probability/);
  await capture(page, 'opportunity-probability');
  await press(page, 'Cancel');
  await press(page, 'Mark won');
  await capture(page, 'opportunity-mark-won');
  await press(page, 'Cancel');
  await press(page, 'Mark lost');
  await capture(page, 'opportunity-mark-lost');
  await press(page, 'Cancel');
  await page.getByText('Documents', { exact: true }).scrollIntoViewIfNeeded();
  await capture(page, 'opportunity-timeline');
  await press(page, 'More actions');
  await capture(page, 'opportunity-menu');
  await press(page, /Edit/);
  await capture(page, 'opportunity-form');
  await press(page, 'Add a product');
  await capture(page, 'opportunity-product-picker');
});

test('locked, lost, overdue and read-only opportunities', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/pipeline');
  await openOpportunity(page, 'Trailer trackers');
  await capture(page, 'opportunity-locked');
  await press(page, 'Back');
  await openOpportunity(page, 'Bus tracking');
  await capture(page, 'opportunity-lost');
  const query = { query: 'Warehouse gates' };
  const { items } = await getData(demo.rep.api.GET('/opportunities', { params: { query } }));
  await page.goto(`/opportunities/${items[0].id}`);
  await expect(page.getByText(/^Only Tom Okafor/)).toBeVisible();
  await capture(page, 'opportunity-read-only');
});

test('new opportunity', async ({ company, openApp }) => {
  const page = await openApp(company.manager, '/opportunities/new');
  await expect(page.getByText(/Add one first/)).toBeVisible();
  await capture(page, 'opportunity-new');
  await press(page, 'Save');
  await capture(page, 'opportunity-form-invalid');
});

test('win', async ({ company, openApp }) => {
  const { id } = await createOpportunity(company, '40000');
  const page = await openApp(company.manager, `/opportunities/${id}`);
  await page.clock.install();
  await press(page, 'Mark won');
  await capture(page, 'opportunity-mark-won-manager');
  await press(page, 'Mark won');
  await expect(page.getByText('Deal won!')).toBeVisible();
  // The celebration would otherwise end between the two pictures.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500);
  await capture(page, 'opportunity-celebration');
  await page.clock.resume();
  await expect(page.getByText('Deal won!')).toBeHidden();
  await capture(page, 'opportunity-won');
});

test('narrow opportunity in Spanish', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/pipeline', NARROW_SPANISH);
  await openOpportunity(page, 'Dock cameras');
  await capture(page, 'opportunity', ['es-320']);
  await press(page, 'Marcar ganada');
  await capture(page, 'opportunity-mark-won', ['es-320']);
  await press(page, 'Cancelar');
  await press(page, 'Marcar perdida');
  await capture(page, 'opportunity-mark-lost', ['es-320']);
});

test('longest names and amounts', async ({ company, openApp }) => {
  const { opportunityId, productId } = await addLongestSale(company);
  const page = await openApp(company.rep, `/opportunities/${opportunityId}`, NARROW_SPANISH);
  await expect(page.getByRole('heading', { name: /^Fleet tracking/ })).toBeVisible();
  await capture(page, 'opportunity-long', ['es-320']);
  await press(page, 'Marcar ganada');
  await capture(page, 'opportunity-mark-won-long', ['es-320']);
  await page.goto(`/opportunities/${opportunityId}/edit`);
  await page.getByLabel('Cantidad').scrollIntoViewIfNeeded();
  await capture(page, 'opportunity-form-long', ['es-320']);
  await page.goto('/products');
  await expect(page.getByText(/^Tracker/)).toBeVisible();
  await capture(page, 'products-long', ['es-320']);
  await page.goto(`/products/${productId}`);
  await expect(page.getByRole('heading', { name: /^Tracker/ })).toBeVisible();
  await capture(page, 'product-long', ['es-320']);
});

test('products', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/products');
  await expect(page.getByText('Dock camera')).toBeVisible();
  await capture(page, 'products');
  await page.getByText('Dock camera').click();
  await capture(page, 'product');
  await press(page, 'Edit');
  await capture(page, 'product-form');
  const repPage = await openApp(demo.rep, '/products');
  await repPage.getByText('GPS tracker, 3G').click();
  await capture(repPage, 'product-inactive');
});

test('empty catalogue', async ({ company, openApp }) => {
  const page = await openApp(company.manager, '/products');
  await expect(page.getByText('No products yet')).toBeVisible();
  await capture(page, 'products-empty');
});
