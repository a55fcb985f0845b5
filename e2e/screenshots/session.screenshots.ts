import type { Page } from '@playwright/test';

import { captureWhenVisible } from '../support/captureWhenVisible';
import { press } from '../support/controls';
import { addLongNamedRep } from '../support/longNames';
import { capture, getData, NARROW_SPANISH, test } from '../support/screenshots';

const SIGN_IN = 'Sign in with company account';

async function submitCompany(page: Page, slug: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Company ID' }).fill(slug);
  await press(page, 'Continue');
}

// With two companies on the server, sign-in asks which one.
test('sign-in', async ({ openApp, company, emptyCompany: _emptyCompany }) => {
  const page = await openApp(null);
  await captureWhenVisible(page, 'Quotaline', 'sign-in');
  await press(page, SIGN_IN);
  await captureWhenVisible(page, 'Company ID', 'sign-in-company');
  await submitCompany(page, 'unknown');
  await captureWhenVisible(page, 'No company has this ID.', 'sign-in-unknown-company');
  const popup = page.waitForEvent('popup');
  await submitCompany(page, company.slug);
  await (await popup).getByRole('button', { name: 'Sam Rivera' }).click();
  await captureWhenVisible(page, /invite you/, 'sign-in-no-membership');
  await page.context().setOffline(true);
  await press(page, SIGN_IN);
  await captureWhenVisible(page, /reach the server/, 'sign-in-offline');
});

test('sign-in after a deactivation', async ({ openApp, company: { admin, rep } }) => {
  const params = { path: { id: rep.id } };
  const { version } = await getData(admin.api.GET('/users/{id}', { params }));
  await getData(admin.api.PATCH('/users/{id}', { params, body: { version, active: false } }));
  const page = await openApp(rep, '/', NARROW_SPANISH);
  await captureWhenVisible(page, /administrador/, 'sign-in-deactivated', ['es-320']);
});

test('outdated app', async ({ openApp, company }) => {
  const page = await openApp(company.rep, '/more');
  await page.getByText('Products').waitFor();
  await page.route('**/sync*', (route) =>
    route.fulfill({
      status: 426,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'update_required', detail: '' },
    }),
  );
  await page.reload();
  await captureWhenVisible(page, /can no longer sync/, 'update-required');
});

test('More and Profile', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/more');
  await captureWhenVisible(page, 'Territories', 'more');
  await press(page, /Profile and settings/);
  await capture(page, 'profile');
  await captureWhenVisible(await openApp(demo.manager, '/more'), 'Handover', 'more-manager');
  await captureWhenVisible(await openApp(demo.rep, '/admin/users'), 'No access', 'admin-no-access');
});

test('More and Profile with long names in Spanish', async ({ company, openApp }) => {
  const page = await openApp((await addLongNamedRep(company)).rep, '/more', NARROW_SPANISH);
  await captureWhenVisible(page, 'Productos', 'more', ['es-320']);
  await press(page, /Perfil y ajustes/);
  await capture(page, 'profile', ['es-320']);
});

test('sign-out with an unsent change', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/leads/new');
  await page.route('**/leads', (route) => route.abort());
  await page.getByLabel('Name', { exact: true }).fill('Omar Haddad');
  await press(page, 'Save');
  await page.getByText('Omar Haddad').last().waitFor();
  await page.goto('/profile');
  await press(page, 'Sign out');
  await captureWhenVisible(page, /unsent changes/, 'profile-sign-out');
});
