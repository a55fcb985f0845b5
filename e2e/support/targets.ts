import type { Locator, Page } from '@playwright/test';

import type { TestCompany } from '@/dev/client/companies';
import { getRelativeDate } from '@/dev/seed/dates';
import { findPeriod } from '@/utils/periods';

import { expect, getData } from './fixtures';

/** A target of 100,000. */
export function createQuarterTarget({ manager }: TestCompany, territoryId: string, ownerUserId?: string) {
  const body = { territoryId, ownerUserId, amount: '100000', ...findPeriod('quarter', getRelativeDate(0)) };
  return getData(manager.api.POST('/targets', { body }));
}

export async function createOpportunity({ rep }: TestCompany, amount: string) {
  const { id: customerId } = await getData(
    rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }),
  );
  const body = { customerId, title: 'Fleet tracking', amount, expectedClose: getRelativeDate(0) };
  return getData(rep.api.POST('/opportunities', { body }));
}

export async function markWon(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Mark won' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark won' }).click();
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
}

export function getRing(page: Page, percent: string): Locator {
  return page.getByRole('img', { name: `${percent} of the target`, exact: true });
}
