import type { Page } from '@playwright/test';

import { createOpportunity, createQuarterTarget, markWon } from '../support/targets';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';

const TALL_PHONE = { viewport: { width: 390, height: 1500 } };
const CHART_ANIMATION_MS = 700;

async function waitForRing(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: /target|objetivo/ }).last()).toBeVisible();
  await page.waitForTimeout(CHART_ANIMATION_MS);
}

test('rep home', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/', TALL_PHONE);
  await waitForRing(page);
  await capture(page, 'home-rep');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.context().setOffline(true);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await capture(page, 'home-offline');
});

test('manager home and what it opens', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/', TALL_PHONE);
  await waitForRing(page);
  await capture(page, 'home-manager');
  await page.getByRole('button', { name: /^Maya Chen:/ }).click();
  await expect(page.getByText('Recent activity', { exact: true })).toBeVisible();
  await waitForRing(page);
  await capture(page, 'home-person');
  await page.setViewportSize({ width: 390, height: 844 });
  await page
    .getByRole('button', { name: /^Deals won/ })
    .last()
    .click();
  await expect(page.getByRole('heading', { name: 'Deals won' })).toBeVisible();
  await capture(page, 'home-won-list');
  await page.goto('/dashboard/visits');
  await expect(page.getByRole('button', { name: /Comment/ }).first()).toBeVisible();
  await capture(page, 'home-coaching-visits');
  await page.goto('/dashboard/team');
  await expect(page.getByText('Maya Chen').last()).toBeVisible();
  await capture(page, 'home-team');
});

test('home of a new company', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin, '/');
  await waitForRing(page);
  await capture(page, 'home-admin-setup');
  await page.getByRole('button', { name: 'Targets', exact: true }).first().click();
  await expect(page.getByText('No territories yet')).toBeVisible();
  await capture(page, 'targets-no-territories');
});

test('target split', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/targets');
  await expect(page.getByText(/% won/)).toBeVisible();
  await capture(page, 'targets-split');
  await page.getByRole('button', { name: 'Next period' }).click();
  await capture(page, 'targets-empty');
  await page.getByRole('button', { name: 'Previous period' }).click();
  await page.getByLabel('Share of North-B').fill('260,000');
  await capture(page, 'targets-over-split');
});

test('setting a target', async ({ company, openApp }) => {
  await createQuarterTarget(company, company.northAId);
  const page = await openApp(company.manager, '/targets');
  await page.getByRole('button', { name: 'Set a target' }).last().click();
  await page.getByLabel('Target amount').fill('400,000');
  await capture(page, 'targets-set');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add a territory or rep' }).click();
  await capture(page, 'targets-add-share');
});

test('a queued win, then a reached target', async ({ company, openApp }) => {
  const { id } = await createQuarterTarget(company, company.northAId, company.rep.id);
  await createOpportunity(company, '112500');
  const page = await openApp(company.rep);
  await waitForRing(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Fleet tracking/ }).click();
  await markWon(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await capture(page, 'home-queued-win');
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await capture(page, 'home-offline-without-figure');
  await page.context().setOffline(false);
  await page.goto(`/targets/${id}`);
  await expect(page.getByText('Target reached').last()).toBeVisible();
  await capture(page, 'target-reached');
});

test('narrow phone in Spanish', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/', { ...NARROW_SPANISH, viewport: { width: 320, height: 1500 } });
  await waitForRing(page);
  await capture(page, 'home-admin', ['es-320']);
  await page.setViewportSize({ width: 320, height: 700 });
  await page.goto('/targets');
  await expect(page.getByText(/% ganado/)).toBeVisible();
  await capture(page, 'targets-split', ['es-320']);
});
