import type { TestCompany } from '@/dev/client/companies';
import type { Schemas } from '@/services/api/types';

import { dragCardToRightEdge, getColumn } from './support/board';
import { expect, getData, test } from './support/fixtures';

async function createOpportunity({ rep }: TestCompany, fields: Partial<Schemas['OpportunityCreate']> = {}) {
  const { id: customerId } = await getData(rep.api.POST('/customers', { body: { name: 'Norrland Timber' } }));
  const body = { customerId, title: 'Dock cameras', expectedClose: '2040-03-05', ...fields };
  const { id } = await getData(rep.api.POST('/opportunities', { body }));
  return { id, read: () => getData(rep.api.GET('/opportunities/{id}', { params: { path: { id } } })) };
}

test('acceptance check 5: dragging a card without an amount into Proposal highlights the amount', async ({
  company,
  openApp,
}) => {
  const opportunity = await createOpportunity(company);
  const page = await openApp(company.rep, '/pipeline');

  await dragCardToRightEdge(page, 'Dock cameras');
  await page.mouse.up();
  const checklist = page.getByRole('dialog', { name: 'Move to Proposal' });
  await checklist.getByRole('button', { name: 'Move', exact: true }).click();

  await expect(checklist.getByRole('alert')).toHaveText('Enter an amount to move to Proposal.');
  await expect(getColumn(page, 'Discovery').getByText('Dock cameras')).toBeAttached();
  expect((await opportunity.read()).version).toBe(1);

  await checklist.getByLabel('Amount').fill('18,000');
  await checklist.getByRole('button', { name: 'Move', exact: true }).click();

  await expect(getColumn(page, 'Proposal').getByText('Dock cameras')).toBeAttached();
  await expect.poll(opportunity.read).toMatchObject({ amount: '18000.00', probability: 50 });
});

test('holding a card at the edge scrolls the board to the last column', async ({ company, openApp }) => {
  await createOpportunity(company);
  const page = await openApp(company.rep, '/pipeline');

  await dragCardToRightEdge(page, 'Dock cameras');
  await page.mouse.move(380, 360, { steps: 5 });
  await expect(getColumn(page, 'Lost')).toBeInViewport({ ratio: 0.95 });
  await page.mouse.up();

  await expect(page.getByRole('dialog', { name: 'Mark lost' })).toBeVisible();
});

test('a rep wins offline, and the server records every stage', async ({ company, openApp }) => {
  const opportunity = await createOpportunity(company, { amount: '40000' });
  const page = await openApp(company.rep, `/opportunities/${opportunity.id}`);
  await expect(page.getByRole('tab', { name: 'Discovery' })).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Mark won' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark won' }).click();
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(opportunity.read).toMatchObject({ probability: 100 });
  const changes = await getData(
    company.rep.api.GET('/stage-changes', { params: { query: { sort: 'createdAt' } } }),
  );
  expect(changes.items.map(({ toStageName }) => toStageName)).toEqual(['Proposal', 'Negotiation', 'Won']);
});
