import type { Page } from '@playwright/test';

import { press } from '../support/controls';
import { addLongestSale } from '../support/longestSale';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';
import { createOpportunity, createQuarterTarget, markWon } from '../support/targets';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const TALL_PHONE = { viewport: { width: 390, height: 1500 } };
const TALL_NARROW_SPANISH = { ...NARROW_SPANISH, viewport: { width: 320, height: 1500 } };
const CHART_ANIMATION_MS = 700;

async function waitForRing(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: /target|objetivo/ }).last()).toBeVisible();
  await page.waitForTimeout(CHART_ANIMATION_MS);
}

test('Home of a rep', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/', TALL_PHONE);
  await waitForRing(page);
  await capture(page, 'home-rep');
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.context().setOffline(true);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await capture(page, 'home-offline');
});

test('Home of a manager and what it opens', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/', TALL_PHONE);
  await waitForRing(page);
  await capture(page, 'home-manager');
  await press(page, 'Month', 'radio');
  await expect(page.getByRole('img', { name: 'No target' })).toBeVisible();
  await waitForRing(page);
  await capture(page, 'home-manager-no-target');
  await press(page, 'Quarter', 'radio');
  await press(page, /^Maya Chen:/);
  await expect(page.getByText('Recent activity', { exact: true })).toBeVisible();
  await waitForRing(page);
  await capture(page, 'home-person');
  await page.setViewportSize(PHONE_VIEWPORT);
  await press(page, /^Deals won/);
  await expect(page.getByRole('heading', { name: 'Deals won' })).toBeVisible();
  await capture(page, 'home-won-list');
  await page.goto('/dashboard/visits');
  await expect(page.getByRole('button', { name: /Comment/ }).first()).toBeVisible();
  await capture(page, 'home-coaching-visits');
  await page.goto('/dashboard/customers');
  await expect(page.getByText('Juniper Hotels').last()).toBeVisible();
  await capture(page, 'home-at-risk-customers');
  await page.goto('/dashboard/team');
  await expect(page.getByText('Maya Chen').last()).toBeVisible();
  await capture(page, 'home-team');
});

test('Home of a new company', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin, '/', TALL_PHONE);
  await waitForRing(page);
  await capture(page, 'home-admin-setup');
});

test('Home of a new rep, loading, failed and empty', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/more');
  let failRequest = () => {};
  await page.route('**/dashboard*', (route) => void (failRequest = () => void route.abort()));
  await page.goto('/');
  await expect(page.getByText('Leads due today')).toBeVisible();
  await capture(page, 'home-loading');
  failRequest();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await capture(page, 'home-failure');
  await page.unrouteAll();
  await press(page, 'Retry');
  await waitForRing(page);
  await capture(page, 'home-rep-empty');
  await page.goto(`/dashboard/people/${company.colleague.id}`);
  await expect(page.getByText('No access')).toBeVisible();
  await capture(page, 'home-person-no-access');
});

test('a queued win, then a reached target', async ({ company, openApp }) => {
  const { id } = await createQuarterTarget(company, company.northAId, company.rep.id);
  await createOpportunity(company, '112500');
  const page = await openApp(company.rep);
  await waitForRing(page);
  await page.context().setOffline(true);
  await press(page, /^Fleet tracking/);
  await markWon(page);
  await press(page, 'Back');
  await capture(page, 'home-queued-win');
  await page.context().setOffline(false);
  await page.goto(`/targets/${id}`);
  await expect(page.getByText('Target reached').last()).toBeVisible();
  await waitForRing(page);
  await capture(page, 'target-reached');
});

test('narrow Home in Spanish', async ({ demo, openApp }) => {
  for (const role of ['rep', 'admin'] as const) {
    const page = await openApp(demo[role], '/', TALL_NARROW_SPANISH);
    await waitForRing(page);
    await capture(page, `home-${role}`, ['es-320']);
  }
});

test('Home with the longest names and amounts', async ({ company, openApp }) => {
  await addLongestSale(company);
  for (const role of ['rep', 'manager'] as const) {
    const page = await openApp(company[role], '/', TALL_NARROW_SPANISH);
    await waitForRing(page);
    await capture(page, `home-${role}-long`, ['es-320']);
  }
});
