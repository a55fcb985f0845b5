import type { TestCompany } from '@/dev/client/companies';

import { press } from '../support/controls';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';
import { choosePhotos, WITH_LOCATION } from '../support/visits';

async function planVisit({ rep }: TestCompany, checkInAt?: string) {
  const customerBody = { name: 'Borealis Logistics', address: '18 Quay Road, Boston, MA' };
  const customer = await getData(rep.api.POST('/customers', { body: customerBody }));
  const dueAt = new Date().toISOString();
  const body = { type: 'visit' as const, subject: 'Site survey', customerId: customer.id, dueAt, checkInAt };
  return getData(rep.api.POST('/activities', { body }));
}

test('visit', async ({ company, openApp }) => {
  const visit = await planVisit(company);
  const page = await openApp(company.rep, `/activities/${visit.id}`, WITH_LOCATION);
  await expect(page.getByText('18 Quay Road')).toBeVisible();
  await capture(page, 'visit-planned');
  await press(page, 'Check in');
  await page
    .getByRole('textbox', { name: 'Result' })
    .fill('Both depots are ready. Ines needs finance sign-off by the 12th.');
  await capture(page, 'visit-running');
  await page.context().setOffline(true);
  await choosePhotos(page, 5);
  await capture(page, 'visit-photos-pending');
  await press(page, /^Photo 2 of 5/);
  await capture(page, 'visit-viewer');
  await press(page, 'Close');
  await press(page, 'Check out');
  await capture(page, 'visit-check-out');
  await press(page, 'Save visit');
  await expect(page.getByText('Visit saved')).toBeVisible();
  await expect(page.getByText('Visit saved')).toBeHidden();
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Photo 5 of 5', exact: true })).toBeVisible();
  await capture(page, 'visit-done');
  await page.goto('/feed');
  await expect(page.getByText('+2')).toBeVisible();
  await capture(page, 'feed-photos');
});

test('visit without a location, and refused photos', async ({ company, openApp }) => {
  const visit = await planVisit(company, new Date(Date.now() - 42 * 60_000).toISOString());
  const narrowPage = await openApp(company.rep, `/activities/${visit.id}`, NARROW_SPANISH);
  await press(narrowPage, 'Finalizar');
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
  await press(page, /Site survey/);
  await capture(page, 'visit-photo-refused');
});

test('a manager reads a running visit, and one without a check-in', async ({ company, openApp }) => {
  const runningVisit = await planVisit(company, new Date(Date.now() - 95 * 60_000).toISOString());
  const page = await openApp(company.manager, `/activities/${runningVisit.id}`);
  await expect(page.getByText('Location not captured')).toBeVisible();
  await capture(page, 'visit-running-manager');
  await press(page, 'More actions');
  await press(page, 'Cancel check-in');
  await capture(page, 'visit-cancel-check-in');
  await press(page, 'Cancel check-in');
  await press(page, 'Complete');
  await page.getByRole('textbox', { name: 'Note' }).fill('Maya reported by phone. Both depots are ready.');
  await press(page, 'Complete');
  await expect(page.getByText('No check-in')).toBeVisible();
  await capture(page, 'visit-no-check-in');
});

test('visit, narrow and in Spanish', async ({ company, openApp }) => {
  const visit = await planVisit(company);
  const page = await openApp(company.rep, `/activities/${visit.id}`, { ...NARROW_SPANISH, ...WITH_LOCATION });
  await expect(page.getByText('18 Quay Road')).toBeVisible();
  await capture(page, 'visit-planned', ['es-320']);
  await press(page, 'Aplazar');
  await capture(page, 'activities-reschedule', ['es-320']);
  await page.reload();
  await press(page, 'Iniciar');
  await page.getByRole('textbox', { name: 'Resultado' }).fill('Los dos almacenes están listos.');
  await capture(page, 'visit-running', ['es-320']);
  await press(page, 'Finalizar');
  await capture(page, 'visit-check-out', ['es-320']);
  await press(page, 'Guardar visita');
  await capture(page, 'visit-done', ['es-320']);
});
