import type { Schemas } from '@/dev/client/signIn';

import { press } from '../support/controls';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

test('history', async ({ company: { admin, manager, rep, colleague }, openApp }) => {
  const customer = await getData(rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  const body = { customerId: customer.id, title: 'Fleet tracking rollout', amount: '42000' };
  const { id } = await getData(rep.api.POST('/opportunities', { body }));
  const stages = await getData(admin.api.GET('/stages'));
  const stageId = stages.items.find(({ name }) => name === 'Proposal')?.id;
  const edits: [typeof rep, Schemas['OpportunityUpdate']][] = [
    [rep, { version: 1, amount: '48000', expectedClose: '2030-03-15', stageId }],
    [rep, { version: 2, amount: '987654321', currency: 'EUR' }],
    [manager, { version: 3, ownerId: colleague.id }],
  ];
  for (const [user, changes] of edits) {
    await getData(user.api.PATCH('/opportunities/{id}', { params: { path: { id } }, body: changes }));
  }

  const page = await openApp(manager, `/opportunities/${id}`);
  await press(page, 'More actions');
  await press(page, 'History');
  await expect(page.getByText('$42,000')).toBeVisible();
  await capture(page, 'history');
  await page.reload();
  await press(page, 'More actions');
  await page.context().setOffline(true);
  await press(page, 'History');
  await capture(page, 'history-offline');

  const narrowPage = await openApp(manager, `/opportunities/${id}`, NARROW_SPANISH);
  await press(narrowPage, 'Más acciones');
  await press(narrowPage, 'Historial');
  await expect(narrowPage.getByText('Creado')).toBeVisible();
  await capture(narrowPage, 'history', ['es-320']);
});
