import type { TestCompany } from '@/dev/client/companies';

import { expect, getData, test } from './support/fixtures';
import { choosePhotos, WITH_LOCATION } from './support/visits';

async function planVisit({ rep }: TestCompany): Promise<string> {
  const customer = await getData(rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  const body = { type: 'visit' as const, subject: 'Site survey', customerId: customer.id };
  return (await getData(rep.api.POST('/activities', { body }))).id;
}

function fetchActivity({ rep }: TestCompany, id: string) {
  return getData(rep.api.GET('/activities/{id}', { params: { path: { id } } }));
}

test('acceptance check 7: a check-in without location permission is saved as not captured', async ({
  company,
  openApp,
}) => {
  const visitId = await planVisit(company);
  const page = await openApp(company.rep, `/activities/${visitId}`, { permissions: [] });

  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(page.getByText('Location not captured')).toBeVisible();
  await expect(page.getByText(/isn’t allowed to use your location/)).toBeVisible();
  await expect
    .poll(() => fetchActivity(company, visitId))
    .toMatchObject({ checkInAt: expect.any(String), checkInLat: null });
});

test('a visit with three photos made offline arrives intact after a restart', async ({
  company,
  openApp,
}) => {
  const visitId = await planVisit(company);
  const page = await openApp(company.rep, '/activities?section=upcoming', WITH_LOCATION);
  await expect(page.getByRole('button', { name: 'Check in: Site survey' })).toBeVisible();
  // Only the API is cut off, so that the page itself can be reloaded.
  await page.route(`${company.apiUrl}/**`, (route) => route.abort());

  await page.getByRole('button', { name: 'Check in: Site survey' }).click();
  await expect(page.getByText('Location captured')).toBeVisible();
  await page.getByRole('textbox', { name: 'Result' }).fill('Both depots are ready.');
  await choosePhotos(page, 3);
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Result' })).toHaveValue('Both depots are ready.');
  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('button', { name: 'Save visit' }).click();
  await expect(page.getByRole('textbox', { name: 'Result' })).toBeHidden();
  await page.goto('/sync');
  await expect(page.getByText('6 pending', { exact: true }).last()).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await fetchActivity(company, visitId)).toMatchObject({
    done: true,
    result: 'Both depots are ready.',
    checkInLat: WITH_LOCATION.geolocation.latitude,
    photoUrls: [expect.any(String), expect.any(String), expect.any(String)],
  });
  const managerPage = await openApp(company.manager, `/activities/${visitId}`);
  await managerPage.getByRole('button', { name: 'Photo 3 of 3' }).click();
  await expect(managerPage.locator('[aria-modal] img')).toHaveJSProperty('naturalWidth', 1600);
});

test('a swipe to the right completes a task', async ({ company, openApp }) => {
  const body = { type: 'task' as const, subject: 'Send the report' };
  const task = await getData(company.rep.api.POST('/activities', { body }));
  const page = await openApp(company.rep, '/activities?section=upcoming');

  await page.getByText('Send the report').hover({ position: { x: 5, y: 5 } });
  const top = (await page.getByText('Send the report').boundingBox())?.y ?? 0;
  await page.mouse.down();
  await page.mouse.move(300, top + 5, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByText('Marked as done')).toBeVisible();
  await expect.poll(() => fetchActivity(company, task.id)).toMatchObject({ done: true });
});
