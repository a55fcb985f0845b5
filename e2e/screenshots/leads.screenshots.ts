import { startStubServer } from '@/dev/stack/startStubServer';

import { press } from '../support/controls';
import { enableIntegration } from '../support/outsideSystems';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

const LONG_LEAD = {
  name: 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo-Hohenlohe-Langenburg von Schwarzenberg Rodríguez Iturriaga',
  company:
    'Internationale Vereinigung für Kühlkettenlogistik und Lebensmittelsicherheit Gesellschaft mit beschränkter Haftung & Co',
  phone: '+34 600 555 019',
  email: 'maria.de.los.angeles.fernandez.de.cordoba@internationale-vereinigung.example.com',
};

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
  await press(page, 'Cancel');
  await press(page, 'More actions');
  await capture(page, 'leads-menu');
  await press(page, /Delete lead/);
  await capture(page, 'leads-delete');
  await press(page, 'Cancel');
  await press(page, 'Edit');
  await capture(page, 'leads-edit');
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
  await page.goto('/leads/contacts');
  await expect(page.getByText('No access to contacts')).toBeVisible();
  await capture(page, 'leads-contacts-no-access');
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
  await press(page, 'Don’t convert');
  await capture(page, 'leads-undo-conversion');
});

test('a conversion that matches a customer out of reach', async ({ company, openApp }) => {
  await getData(company.southRep.api.POST('/customers', { body: { name: 'Cobalt Foods' } }));
  const body = { name: 'Omar Haddad', company: 'Cobalt Foods' };
  const { id } = await getData(company.rep.api.POST('/leads', { body }));
  const page = await openApp(company.rep, `/leads/${id}`);
  await press(page, 'Qualify');
  await press(page, 'Convert');
  await expect(page.getByText(/Ask a manager/)).toBeVisible();
  await capture(page, 'leads-convert-hidden-match');
});

test('pending routing and a pending change', async ({ company, openApp }) => {
  const engine = await startStubServer();
  engine.reply = () => ({ status: 503, body: '' });
  await enableIntegration(company, 'workflow', { url: engine.url, secret: 'shared' });
  await getData(
    company.rep.api.POST('/leads', { body: { name: 'Sara Lindqvist', company: 'Norrland Timber' } }),
  );
  const page = await openApp(company.rep, '/leads');
  await expect(page.getByText('Routing pending')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Add leads');
  await press(page, /^New form/);
  await page.getByLabel('Name', { exact: true }).fill('José Muñoz');
  await press(page, 'Save and add another');
  await capture(page, 'leads-form-saved');
  await press(page, 'Back');
  await capture(page, 'leads-pending');

  const narrowPage = await openApp(company.manager, '/leads', NARROW_SPANISH);
  await expect(narrowPage.getByText('Por asignar')).toBeVisible();
  await capture(narrowPage, 'leads-pending', ['es-320']);
  await engine.stop();
});

test('a lead with long values on a narrow phone', async ({ company, openApp }) => {
  await getData(company.rep.api.POST('/leads', { body: LONG_LEAD }));
  await getData(company.rep.api.POST('/customers', { body: { name: LONG_LEAD.company } }));
  const page = await openApp(company.manager, '/leads', NARROW_SPANISH);
  await expect(page.getByText(LONG_LEAD.name)).toBeVisible();
  await capture(page, 'leads-list-long-values', ['es-320']);
  await press(page, /^María/);
  await press(page, 'Calificar');
  await capture(page, 'leads-detail-long-values', ['es-320']);
  await press(page, 'Convertir');
  await capture(page, 'leads-convert-long-values', ['es-320']);
  await press(page, 'Atrás');
  await press(page, 'Descartar');
  await capture(page, 'leads-disqualify', ['es-320']);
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
