import { press } from '../support/controls';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

test('agenda', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/activities');
  await expect(page.getByRole('button', { name: 'Check in: Site survey' })).toBeVisible();
  await capture(page, 'activities-today');
  await press(page, 'Complete: Confirm the sensor count');
  await capture(page, 'activities-outcome');
  await press(page, 'Cancel');
  await page.getByRole('tab', { name: /^Done/ }).click();
  await capture(page, 'activities-done');
  await page.getByRole('tab', { name: /^Overdue/ }).click();
  await capture(page, 'activities-overdue');
  await page.getByRole('button', { name: /^Send the pilot report/ }).click();
  await capture(page, 'activities-detail');
  await press(page, 'Reschedule');
  await capture(page, 'activities-reschedule');
});

test('team agenda', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/activities?ownerId=team&section=upcoming', NARROW_SPANISH);
  await expect(page.getByText('Tanker inspection')).toBeVisible();
  await capture(page, 'activities-team', ['es-320']);
  await press(page, /^Filtros/);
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

test('activity states', async ({ company, openApp }) => {
  const customerBody = { name: 'Cobalt Foods', phone: '(617) 555-0142' };
  const { id: customerId } = await getData(company.rep.api.POST('/customers', { body: customerBody }));
  const body = {
    type: 'call' as const,
    subject: 'Pricing call',
    notes: 'Ask who signs the order.',
    customerId,
  };
  const { id } = await getData(company.rep.api.POST('/activities', { body }));
  const page = await openApp(company.rep, '/activities/new');
  await page.getByRole('switch').click();
  await press(page, 'Save');
  await capture(page, 'activities-form-invalid');
  await page.goto(`/activities/${id}`);
  await expect(page.getByText('555-0142')).toBeVisible();
  await capture(page, 'activities-call');
  await press(page, 'More actions');
  await capture(page, 'activities-menu');
  await press(page, 'Delete');
  await capture(page, 'activities-delete');
  await page.goto('/activities?section=upcoming');
  await expect(page.getByText('Pricing call').last()).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Complete: Pricing call');
  await press(page, 'Left voicemail', 'radio');
  await press(page, 'Tomorrow', 'radio');
  await press(page, 'Complete');
  await capture(page, 'activities-pending');
  await page.getByRole('searchbox').fill('zebra');
  await capture(page, 'activities-no-results');

  const southPage = await openApp(company.southRep, `/activities/${id}`);
  await expect(southPage.getByText('No access')).toBeVisible();
  await capture(southPage, 'activities-no-access');
});
