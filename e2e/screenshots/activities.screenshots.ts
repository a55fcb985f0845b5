import type { Page } from '@playwright/test';

import type { TestCompany } from '@/dev/client/companies';

import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';
import { choosePhotos, WITH_LOCATION } from '../support/visits';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function planVisit({ rep }: TestCompany, checkInAt?: string) {
  const customerBody = { name: 'Borealis Logistics', address: '18 Quay Road, Boston, MA' };
  const customer = await getData(rep.api.POST('/customers', { body: customerBody }));
  const dueAt = new Date().toISOString();
  const body = { type: 'visit' as const, subject: 'Site survey', customerId: customer.id, dueAt, checkInAt };
  return getData(rep.api.POST('/activities', { body }));
}

test('agenda', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/activities');
  await expect(page.getByRole('button', { name: 'Check in: Site survey' })).toBeVisible();
  await capture(page, 'activities-today');
  await clickButton(page, 'Complete: Confirm the sensor count');
  await capture(page, 'activities-outcome');
  await clickButton(page, 'Cancel');
  await page.getByRole('tab', { name: /^Done/ }).click();
  await capture(page, 'activities-done');
  await page.getByRole('tab', { name: /^Overdue/ }).click();
  await capture(page, 'activities-overdue');
  await page.getByRole('button', { name: /^Send the pilot report/ }).click();
  await capture(page, 'activities-detail');
  await clickButton(page, 'Reschedule');
  await capture(page, 'activities-reschedule');
});

test('team agenda', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/activities?ownerId=team&section=upcoming', NARROW_SPANISH);
  await expect(page.getByText('Tanker inspection')).toBeVisible();
  await capture(page, 'activities-team', ['es-320']);
  await clickButton(page, /^Filtros/);
  await capture(page, 'activities-filters', ['es-320']);
  await page.goto('/activities/new');
  await page.getByRole('switch').click();
  await capture(page, 'activities-form', ['es-320']);
});

test('activity form and timelines', async ({ demo, openApp }) => {
  const customerId = demo.customers['Borealis Logistics'].id;
  const page = await openApp(demo.rep, `/customers/${customerId}?tab=visits`);
  await expect(page.getByText('Depot inspection')).toBeVisible();
  await capture(page, 'visits-tab');
  await page.getByRole('tab', { name: 'Activities' }).click();
  await capture(page, 'activities-timeline');
  await page.goto(`/activities/new?customerId=${customerId}`);
  await expect(page.getByRole('button', { name: 'Opportunity: Fleet tracking rollout' })).toBeVisible();
  await capture(page, 'activities-form');
});

test('empty agenda', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/activities');
  await expect(page.getByText('Nothing is due today')).toBeVisible();
  await capture(page, 'activities-empty');
});

test('visit', async ({ company, openApp }) => {
  const visit = await planVisit(company);
  const page = await openApp(company.rep, `/activities/${visit.id}`, WITH_LOCATION);
  await expect(page.getByText('18 Quay Road')).toBeVisible();
  await capture(page, 'visit-planned');
  await clickButton(page, 'Check in');
  await page
    .getByRole('textbox', { name: 'Result' })
    .fill('Both depots are ready. Ines needs finance sign-off by the 12th.');
  await capture(page, 'visit-running');
  await page.context().setOffline(true);
  await choosePhotos(page, 3);
  await capture(page, 'visit-photos-pending');
  await clickButton(page, 'Photo 2 of 3');
  await capture(page, 'visit-viewer');
  await clickButton(page, 'Close');
  await clickButton(page, 'Check out');
  await capture(page, 'visit-check-out');
  await clickButton(page, 'Save visit');
  await expect(page.getByText('Visit saved')).toBeVisible();
  await expect(page.getByText('Visit saved')).toBeHidden();
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Photo 3 of 3', exact: true })).toBeVisible();
  await capture(page, 'visit-done');
});

test('visit without a location, and refused photos', async ({ company, openApp }) => {
  const visit = await planVisit(company, new Date(Date.now() - 42 * 60_000).toISOString());
  const narrowPage = await openApp(company.rep, `/activities/${visit.id}`, NARROW_SPANISH);
  await clickButton(narrowPage, 'Finalizar');
  await capture(narrowPage, 'visit-no-location', ['es-320']);

  const page = await openApp(company.rep, `/activities/${visit.id}`);
  const refusal = { status: 422, json: { code: 'not_an_image', detail: 'file is not an image' } };
  await page.route('**/photos', (route) => route.fulfill(refusal));
  await choosePhotos(page, 2);
  await expect(page.getByText(/isn’t a JPEG/)).toBeVisible();
  await capture(page, 'visit-no-location');
  await page.goto('/sync');
  await expect(page.getByRole('button', { name: /Needs attention/ }).last()).toBeVisible();
  await capture(page, 'visit-photos-sync');
  await clickButton(page, /Site survey/);
  await capture(page, 'visit-photo-refused');
});
