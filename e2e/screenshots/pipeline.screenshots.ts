import type { Page } from '@playwright/test';

import { dragCardToRightEdge } from '../support/board';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function openOpportunity(page: Page, title: string): Promise<void> {
  await page.getByText(title).first().click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('board', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/pipeline');
  await dragCardToRightEdge(page, 'Dock cameras');
  await capture(page, 'pipeline-drag');
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'pipeline-checklist');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Move Dock cameras');
  await capture(page, 'pipeline-move-menu');
  await pressButton(page, /Negotiation/);
  await capture(page, 'pipeline-skip-refused');
  await pressButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Proposal' }).click();
  await capture(page, 'pipeline-board');
});

test('list and filters of a manager', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/pipeline');
  await expect(page.getByText('Dock cameras')).toBeVisible();
  await capture(page, 'pipeline-board-manager');
  await pressButton(page, 'Show as a list');
  await capture(page, 'pipeline-list');
  await pressButton(page, 'Filters');
  await capture(page, 'pipeline-filters');
});

test('opportunity', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/pipeline');
  await openOpportunity(page, 'Fleet tracking rollout');
  await capture(page, 'opportunity');
  await pressButton(page, 'Mark won');
  await capture(page, 'opportunity-mark-won');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark lost');
  await capture(page, 'opportunity-mark-lost');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, /Edit/);
  await capture(page, 'opportunity-form');
});

test('closed opportunities', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/pipeline?closedFrom=2000-01-01');
  await expect(page.getByText('Trailer trackers')).toBeInViewport();
  await capture(page, 'pipeline-won');
  await openOpportunity(page, 'Trailer trackers');
  await capture(page, 'opportunity-locked');
});

test('first opportunity', async ({ company, openApp }) => {
  await company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } });
  const page = await openApp(company.manager, '/pipeline');
  await expect(page.getByText('No opportunities yet')).toBeVisible();
  await capture(page, 'pipeline-empty');
  await pressButton(page, 'New opportunity');
  await pressButton(page, 'Save');
  await capture(page, 'opportunity-form-invalid');
  await page.getByLabel('Title', { exact: true }).fill('Fleet tracking rollout');
  await page.getByLabel('Amount').fill('40000');
  await pressButton(page, 'Customer: Select');
  await page.getByRole('radio', { name: 'Borealis Logistics' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark won');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark won' }).click();
  await capture(page, 'opportunity-won', ['light']);
});

test('narrow Spanish', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/pipeline', NARROW_SPANISH);
  await expect(page.getByText('Dock cameras')).toBeVisible();
  await capture(page, 'pipeline-board', ['es-320']);
  await openOpportunity(page, 'Dock cameras');
  await capture(page, 'opportunity', ['es-320']);
  await pressButton(page, 'Marcar ganada');
  await capture(page, 'opportunity-mark-won', ['es-320']);
});

test('products', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/products');
  await expect(page.getByText('Dock camera')).toBeVisible();
  await capture(page, 'products');
  await page.getByText('Dock camera').click();
  await capture(page, 'product');
  await pressButton(page, 'Edit');
  await capture(page, 'product-form');
});

test('stages', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin/stages');
  await expect(page.getByText('Proposal')).toBeVisible();
  await capture(page, 'stages');
  await page.getByText('Proposal').click();
  await capture(page, 'stage-form');
  await pressButton(page, 'Delete stage');
  await expect(page.getByText('Move them to')).toBeVisible();
  await capture(page, 'stage-delete');
});
