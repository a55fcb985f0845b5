import { press } from '../support/controls';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

test('territories', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin/territories');
  await expect(page.getByText(/customers/).first()).toBeVisible();
  await capture(page, 'territories');
  await press(page, 'Actions for North-B');
  await capture(page, 'territories-menu');
  await press(page, 'Delete');
  await capture(page, 'territories-delete');
  await press(page, 'Cancel');
  await press(page, 'Actions for North-B');
  await press(page, /^Members/);
  await capture(page, 'territories-members');
  await press(page, 'Cancel');
  await press(page, 'Actions for North-B');
  await press(page, 'Move');
  await capture(page, 'territories-move');
});

test('territories of a new company', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin, '/admin/territories');
  await expect(page.getByText('No territories yet')).toBeVisible();
  await capture(page, 'territories-empty');
  await press(page, 'New territory');
  await page.context().setOffline(true);
  await press(page, 'Create');
  await capture(page, 'territories-new-offline');
});

test('users', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin/users');
  await expect(page.getByText('Hana Sato')).toBeVisible();
  await capture(page, 'users');
  await press(page, /Hana Sato/);
  await capture(page, 'user-invited');
  await press(page, 'Edit');
  await capture(page, 'user-form');
  await press(page, /^Territories:/);
  await press(page, 'South', 'checkbox');
  await press(page, /^North-A/, 'checkbox');
  await press(page, 'Done');
  await press(page, 'Save');
  await capture(page, 'user-move');
});

test('deactivation', async ({ company, openApp }) => {
  await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  await getData(company.rep.api.POST('/leads', { body: { name: 'Omar Haddad' } }));
  const page = await openApp(company.admin, `/admin/users/${company.rep.id}`);
  await press(page, 'Deactivate');
  await capture(page, 'user-deactivate');
  await press(page, 'Deactivate');
  await expect(page.getByText('Not now')).toBeVisible();
  await capture(page, 'user-handover-offer');
});

test('company settings', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin/company');
  await press(page, /^Currency: USD · /);
  await page.getByRole('textbox', { name: 'Search' }).fill('eur');
  await press(page, 'EUR · Euro', 'radio');
  await capture(page, 'company-settings');
  await press(page, /^Time zone:/);
  await capture(page, 'company-time-zones');
});

test('handover', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/handover');
  await expect(page.getByText('Who is leaving or moving?')).toBeVisible();
  await capture(page, 'handover-empty');
  await press(page, /^From:/);
  await press(page, /^Maya Chen/, 'radio');
  await press(page, /^Customers:/, 'checkbox');
  await press(page, /^To:/);
  await press(page, /^Ravi Nair/, 'radio');
  await capture(page, 'handover');
});

test('administration in Spanish on a narrow phone', async ({ demo, openApp }) => {
  const scenes = [
    ['territories', '/admin/territories', /clientes/],
    ['users', '/admin/users', 'Ben Carter'],
    ['user', `/admin/users/${demo.rep.id}`, 'Leads abiertos'],
    ['handover', `/handover?userId=${demo.rep.id}`, 'Leads abiertos'],
  ] as const;
  for (const [name, route, text] of scenes) {
    const page = await openApp(demo.admin, route, NARROW_SPANISH);
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(page, name, ['es-320']);
    await page.close();
  }
});

test('reassignment', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/leads');
  await press(page, 'Select records');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture(page, 'selection');
  await press(page, 'Reassign');
  await capture(page, 'selection-reassign');
  const narrowPage = await openApp(demo.manager, '/leads', NARROW_SPANISH);
  await press(narrowPage, 'Seleccionar registros');
  await narrowPage.getByRole('checkbox').first().click();
  await capture(narrowPage, 'selection', ['es-320']);
});
