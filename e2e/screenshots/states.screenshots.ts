import { press } from '../support/controls';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

test('loading, failure, empty, no access and unknown link', async ({ company, openApp }) => {
  const page = await openApp(null, '/');
  const origin = new URL(page.url()).origin;
  let failPull = () => {};
  await page.route('**/sync*', (route) => void (failPull = () => void route.abort()));
  await page.evaluate((token) => localStorage.setItem('quotaline.token', token), company.southRep.token);
  await page.goto(`${origin}/customers`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'state-loading');
  failPull();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await capture(page, 'state-failure');
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('No customers yet')).toBeVisible();
  await capture(page, 'state-empty');
  const { id } = await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis' } }));
  await page.goto(`${origin}/customers/${id}`);
  await expect(page.getByText('No access')).toBeVisible();
  await capture(page, 'state-no-access');
  await page.goto(`${origin}/nowhere`);
  await expect(page.getByText('Not found')).toBeVisible();
  await capture(page, 'state-unknown-link');
});

test('pending and conflicting changes', async ({ company, openApp }) => {
  const { id } = await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  const page = await openApp(company.rep, `/customers/${id}/edit`);
  await page.getByLabel('Industry').fill('Transport');
  await getData(
    company.manager.api.PATCH('/customers/{id}', {
      params: { path: { id } },
      body: { version: 1, industry: 'Shipping' },
    }),
  );
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Customers' }).click();
  await expect(page.getByText('Needs attention')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByLabel('Name').fill('Ibérica Packaging');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Summary' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await capture(page, 'state-pending');
});

test('crash', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/more');
  await expect(page.getByText('Products')).toBeVisible();
  // Formatting a price then throws during a render.
  const descriptors = await page.evaluateHandle(() =>
    Object.getOwnPropertyDescriptors(Intl.NumberFormat.prototype),
  );
  await page.evaluate(
    () => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null }),
  );
  await press(page, /Products/);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture(page, 'state-crash');
  await descriptors.evaluate(
    (original) => void Object.defineProperties(Intl.NumberFormat.prototype, original),
  );
  await press(page, 'Retry');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('invalid form, pickers and discarding', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/pipeline', { viewport: { width: 390, height: 560 } });
  await press(page, 'New opportunity');
  await page.getByLabel('Title', { exact: true }).fill('Dock cameras');
  await press(page, /^Expected close/);
  await capture(page, 'form-date-picker');
  await press(page, 'Done');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toBeInViewport();
  await capture(page, 'form-invalid');
  await press(page, /^Customer:/);
  await page.getByLabel('Search', { exact: true }).last().fill('zzz');
  await capture(page, 'form-picker-no-results');
  await page.getByRole('button', { name: 'Close', exact: true }).click({ position: { x: 20, y: 10 } });
  await press(page, 'Back');
  await capture(page, 'form-discard');
});

test('a banner and stacked buttons under large text', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/leads', NARROW_SPANISH);
  await page.evaluate(() => localStorage.setItem('quotaline.contactsPermission', 'denied'));
  await page.reload();
  await page
    .getByRole('button', { name: /^Añadir/ })
    .first()
    .click();
  await expect(page.getByText('Abrir ajustes')).toBeVisible();
  await capture(page, 'state-permission-denied', ['es-320', 'large-text']);
  await page.goto('/leads/new');
  await expect(page.getByRole('button', { name: 'Guardar', exact: true })).toBeVisible();
  await capture(page, 'form-footer', ['es-320', 'large-text']);
});

test('a snackbar over a sheet', async ({ company, openApp }) => {
  const page = await openApp(company.admin, '/admin/territories');
  await press(page, 'New territory');
  await page.getByLabel('Name').fill('West');
  await page.route('**/territories', (route) => route.abort());
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'state-snackbar-over-sheet');
});
