import type { Page } from '@playwright/test';

import type { TestCompany } from '@/dev/client/companies';
import { en } from '@/locales/en';
import { es } from '@/locales/es';

import { press } from '../support/controls';
import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';
import { createCustomer, disconnectServer, updateCustomer, waitForStoredCache } from '../support/sync';

const LONG_NAME =
  'Compañía Internacional de Transportes Refrigerados y Almacenamiento del Norte de la Península Ibérica, Sociedad Anónima';

const PHONES = [
  { name: 'English', text: en, options: {}, variants: undefined },
  { name: 'Spanish at 320', text: es, options: NARROW_SPANISH, variants: ['es-320' as const] },
];

/** Queues two conflicts, a refusal and a held change. Returns the id of the conflicting customer. */
async function arrangeQueue(page: Page, company: TestCompany, text: typeof en): Promise<string> {
  const { manager, admin, rep } = company;
  const customerId = await createCustomer(company, LONG_NAME);
  const opportunityBody = { customerId, title: 'Fleet tracking rollout', amount: '40000' };
  const { id } = await getData(rep.api.POST('/opportunities', { body: opportunityBody }));
  const movedCustomerId = await createCustomer(company, 'Borealis Logistics');

  async function saveForm(path: string, valueByLabel: Record<string, string>): Promise<void> {
    await page.goto(path);
    for (const [label, value] of Object.entries(valueByLabel)) await page.getByLabel(label).fill(value);
    await press(page, text.common.save);
    await expect(page.getByRole('button', { name: text.common.save, exact: true })).toBeHidden();
  }

  await page.goto('/customers');
  await expect(page.getByText('Borealis Logistics')).toBeVisible();
  await waitForStoredCache(page);
  await disconnectServer(page, company);
  await saveForm(`/opportunities/${id}/edit`, { [text.fields.amount]: '480000000' });
  await saveForm(`/customers/${customerId}/edit`, {
    [text.fields.industry]: 'Transport',
    [text.fields.address]: '18 Quay Road, Building C, behind the customs warehouse, Boston',
  });
  await saveForm(`/customers/${movedCustomerId}/edit`, { [text.fields.address]: '4 Harbor Street' });
  await saveForm(`/contacts/new?customerId=${customerId}`, { [text.fields.name]: 'Inés Duarte' });

  const amountChange = { params: { path: { id } }, body: { version: 1, amount: '455000000' } };
  await getData(manager.api.PATCH('/opportunities/{id}', amountChange));
  await updateCustomer(manager, customerId, { version: 1, industry: 'Shipping' });
  const reassignment = { ownerId: company.southRep.id, territoryId: company.southId };
  await updateCustomer(admin, movedCustomerId, { version: 1, ...reassignment });
  return customerId;
}

for (const { name, text, options, variants } of PHONES) {
  test(`the queue and its sheets, ${name}`, async ({ company, openApp }) => {
    test.slow();
    const page = await openApp(company.rep, '/sync', options);
    await expect(page.getByText(text.sync.emptyTitle)).toBeVisible();
    await capture(page, 'sync-empty', variants);

    async function captureSheet(rowName: RegExp, sceneName: string): Promise<void> {
      await page.goto('/sync');
      await page.getByRole('button', { name: rowName }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await capture(page, sceneName, variants);
    }

    const customerId = await arrangeQueue(page, company, text);
    await page.goto('/sync');
    await expect(page.getByText(text.sync.unreachable).first()).toBeVisible();
    await capture(page, 'sync-unreachable', variants);
    await captureSheet(/Borealis Logistics/, 'sync-pending-change');

    await page.unrouteAll();
    await page.goto('/sync');
    await expect(page.getByText(text.errors.errorCodes.forbidden)).toBeVisible();
    await capture(page, 'sync-blocked', variants);
    await captureSheet(/Fleet tracking rollout/, 'sync-conflict-amount');
    await captureSheet(/Compañía/, 'sync-conflict-text');
    await captureSheet(/Inés Duarte/, 'sync-held-change');
    await captureSheet(/Borealis Logistics/, 'sync-refusal');
    await press(page, text.common.discard);
    await expect(page.getByText(text.sync.discardTitle)).toBeVisible();
    await capture(page, 'sync-discard', variants);

    await page.goto(`/customers/${customerId}`);
    await expect(page.getByRole('button', { name: text.sync.review })).toBeVisible();
    await capture(page, 'sync-record-banner', variants);
  });
}
