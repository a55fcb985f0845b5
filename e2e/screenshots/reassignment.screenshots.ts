import { captureWhenVisible } from '../support/captureWhenVisible';
import { press } from '../support/controls';
import { addLongNamedRep } from '../support/longNames';
import { capture, getData, NARROW_SPANISH, test } from '../support/screenshots';

test('handover', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/handover');
  await captureWhenVisible(page, 'Who is leaving or moving?', 'handover-empty');
  await press(page, /^From:/);
  await press(page, /^Maya Chen/, 'radio');
  await press(page, /^Customers:/, 'checkbox');
  await press(page, /^To:/);
  await press(page, /^Ravi Nair/, 'radio');
  await capture(page, 'handover');
  await press(page, /^Hand over/);
  await capture(page, 'handover-confirmation');
});

test('handover while loading, failed and with nothing to move', async ({ company, openApp }) => {
  const page = await openApp(company.manager, '/handover');
  let failRequest = () => {};
  await page.route('**/users/*/handover', (route) => void (failRequest = () => void route.abort()));
  await press(page, /^From:/);
  await press(page, /^Maya Chen/, 'radio');
  await capture(page, 'handover-loading');
  failRequest();
  await captureWhenVisible(page, 'Retry', 'handover-error');
  await page.unrouteAll();
  await press(page, 'Retry');
  await captureWhenVisible(page, 'Nothing to hand over', 'handover-nothing');
});

test('handover with long names in Spanish', async ({ company, openApp }) => {
  const { rep } = await addLongNamedRep(company);
  await getData(rep.api.POST('/customers', { body: { name: 'Ibérica Packaging' } }));
  await getData(rep.api.POST('/leads', { body: { name: 'Omar Haddad' } }));
  const page = await openApp(company.admin, `/handover?userId=${rep.id}`, NARROW_SPANISH);
  await captureWhenVisible(page, 'Leads abiertos', 'handover', ['es-320']);
});

test('reassigning one record', async ({ company, openApp }) => {
  const { api } = company.rep;
  const { id: customerId } = await getData(api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  const body = { customerId, title: 'Fleet tracking rollout' };
  const { id } = await getData(api.POST('/opportunities', { body }));
  const page = await openApp(company.admin, `/opportunities/${id}`);
  await press(page, 'More actions');
  await press(page, 'Reassign');
  await capture(page, 'reassign-owner');
  await press(page, /^Ravi Nair/, 'radio');
  await captureWhenVisible(page, /can’t see/, 'reassign-confirmation');
});

test('reassigning a selection', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/leads');
  await press(page, 'Select records');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture(page, 'selection');
  await press(page, 'Reassign');
  await capture(page, 'selection-reassign');
  const narrowPage = await openApp(demo.manager, '/customers', NARROW_SPANISH);
  await press(narrowPage, 'Seleccionar registros');
  await narrowPage.getByRole('checkbox').first().click();
  await capture(narrowPage, 'selection', ['es-320']);
  await press(narrowPage, 'Reasignar');
  await capture(narrowPage, 'selection-reassign', ['es-320']);
});
