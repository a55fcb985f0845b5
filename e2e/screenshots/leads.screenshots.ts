import { press } from '../support/controls';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

test('lead list and its sheets', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/leads');
  await expect(page.getByText('Omar Haddad')).toBeVisible();
  await capture(page, 'leads-list');
  await press(page, 'Add leads');
  await capture(page, 'leads-add');
  await press(page, /^New form/);
  await page.getByLabel('Name', { exact: true }).fill('Omar Haddad');
  await expect(page.getByText('Possible duplicate.')).toBeVisible();
  await capture(page, 'leads-form');

  const managerPage = await openApp(demo.manager, '/leads');
  await expect(managerPage.getByText('Felix Baumann')).toBeVisible();
  await press(managerPage, 'Filters');
  await capture(managerPage, 'leads-filters');
});

test('lead detail and its sheets', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/leads');
  await press(page, /^Omar Haddad/);
  await expect(page.getByText('Follow-up history')).toBeVisible();
  await capture(page, 'leads-detail');
  await press(page, 'Call');
  await press(page, 'Connected', 'radio');
  await capture(page, 'leads-call-outcome');
  await press(page, 'Skip');
  await press(page, 'Log follow-up');
  await capture(page, 'leads-log-follow-up');
  await press(page, 'Cancel');
  await press(page, 'Disqualify');
  await expect(page.getByText('Disqualify lead')).toBeVisible();
  await press(page, 'Disqualify');
  await capture(page, 'leads-disqualify');
});

test('closed leads and conversion', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/leads');
  await press(page, /^Lena Fischer/);
  await press(page, 'Convert');
  await page.getByRole('switch').click();
  await capture(page, 'leads-convert');

  for (const [status, name] of [
    ['converted', 'Nora Quinn'],
    ['disqualified', 'Victor Hale'],
  ]) {
    await page.goto(`/leads?status=${status}`);
    await press(page, new RegExp(`^${name}`));
    await expect(page.getByText('Follow-up history')).toBeVisible();
    await capture(page, `leads-${status}`);
  }
});

test('empty list and phone contacts', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/leads');
  await expect(page.getByText('No leads yet')).toBeVisible();
  await capture(page, 'leads-empty');
  await getData(company.rep.api.POST('/leads', { body: { name: 'Aiko Abbott', phone: '301 555 0100' } }));
  await page.goto('/leads/contacts');
  await page.getByRole('checkbox', { name: /Aiko A. Castillo/ }).click();
  await expect(page.getByText('Already a lead')).toBeVisible();
  await capture(page, 'leads-contacts');

  await page.evaluate(() => localStorage.setItem('quotaline.contactsPermission', 'denied'));
  await page.goto('/leads');
  await press(page, 'Add leads');
  await capture(page, 'leads-contacts-denied');
});

test('a queued conversion that meets a duplicate', async ({ company, openApp }) => {
  const { api } = company.rep;
  const { id } = await getData(
    api.POST('/leads', { body: { name: 'Omar Haddad', company: 'Cobalt Foods' } }),
  );
  const page = await openApp(company.rep, `/leads/${id}`);
  await press(page, 'Qualify');
  await page.context().setOffline(true);
  await press(page, 'Convert');
  await expect(page.getByText('Convert lead')).toBeVisible();
  await capture(page, 'leads-convert-new');
  await press(page, 'Convert');
  await getData(
    company.colleague.api.POST('/customers', { body: { name: 'Cobalt Foods', phone: '617 555 0101' } }),
  );
  await page.context().setOffline(false);
  await press(page, 'Review');
  await capture(page, 'leads-duplicate-customer');
});

test('leads on a narrow phone in Spanish', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/leads', NARROW_SPANISH);
  await expect(page.getByText('Lena Fischer')).toBeVisible();
  await capture(page, 'leads-list', ['es-320']);
  await press(page, /^Lena Fischer/);
  await capture(page, 'leads-detail', ['es-320']);
  await press(page, 'Convertir');
  await capture(page, 'leads-convert', ['es-320']);
  await page.goto('/leads/new');
  await expect(page.getByText('Nuevo lead').last()).toBeVisible();
  await capture(page, 'leads-form', ['es-320']);
});
