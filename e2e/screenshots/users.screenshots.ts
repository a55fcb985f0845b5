import { captureWhenVisible } from '../support/captureWhenVisible';
import { press } from '../support/controls';
import { addLongNamedRep } from '../support/longNames';
import { capture, getData, NARROW_SPANISH, test } from '../support/screenshots';

test('users', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin/users');
  await captureWhenVisible(page, 'Hana Sato', 'users');
  await press(page, /Hana Sato/);
  await capture(page, 'user-invited');
  await press(page, 'Edit');
  await capture(page, 'user-form');
  await press(page, /^Territories:/);
  await press(page, 'South', 'checkbox');
  await capture(page, 'user-form-territories');
  await press(page, /^North-A/, 'checkbox');
  await press(page, 'Done');
  await press(page, 'Save');
  await capture(page, 'user-move');
});

test('users of a new company', async ({ emptyCompany: { admin }, openApp }) => {
  const page = await openApp(admin, '/admin/users');
  await captureWhenVisible(page, admin.email, 'users-new-company');
  await press(page, /^Deactivated/, 'radio');
  await capture(page, 'users-no-results');
  await press(page, 'Invite someone');
  await page.getByLabel('Email', { exact: true }).fill('lena');
  await press(page, 'Invite');
  await capture(page, 'user-form-invalid');
  await page.goto(`/admin/users/${admin.id}`);
  await press(page, 'Deactivate');
  await press(page, 'Deactivate');
  await captureWhenVisible(page, /needs an active administrator/, 'user-last-admin');
});

test('deactivation', async ({ company, openApp }) => {
  await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  await getData(company.rep.api.POST('/leads', { body: { name: 'Omar Haddad' } }));
  const page = await openApp(company.admin, `/admin/users/${company.rep.id}`);
  await press(page, 'Deactivate');
  await capture(page, 'user-deactivate');
  await press(page, 'Deactivate');
  await captureWhenVisible(page, 'Not now', 'user-handover-offer');
  await press(page, 'Not now');
  await capture(page, 'user-deactivated');
});

test('a user while offline', async ({ company, openApp }) => {
  const page = await openApp(company.admin, '/admin/users');
  await page.getByText('Dana Kim').waitFor();
  await page.context().setOffline(true);
  await press(page, /Dana Kim/);
  await captureWhenVisible(page, 'Retry', 'user-offline');
});

test('a user with long names in Spanish', async ({ company, openApp }) => {
  const { rep } = await addLongNamedRep(company);
  const page = await openApp(company.admin, '/admin/users', NARROW_SPANISH);
  await captureWhenVisible(page, rep.email, 'users', ['es-320']);
  await page.getByText(rep.email).click();
  await captureWhenVisible(page, 'Leads abiertos', 'user', ['es-320']);
  await press(page, 'Dar de baja');
  await capture(page, 'user-deactivate', ['es-320']);
  await press(page, 'Cancelar');
  await press(page, 'Editar');
  await capture(page, 'user-form', ['es-320']);
});

test('company settings', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin/company');
  await press(page, /^Currency: USD · /);
  await page.getByRole('textbox', { name: 'Search' }).fill('eur');
  await press(page, 'EUR · Euro', 'radio');
  await capture(page, 'company-settings');
  await press(page, /^Time zone:/);
  await capture(page, 'company-time-zones');
  const narrowPage = await openApp(demo.admin, '/admin/company', NARROW_SPANISH);
  await captureWhenVisible(narrowPage, /USD · /, 'company-settings', ['es-320']);
});
