import type { Page } from '@playwright/test';

import type { TestCompany } from '@/dev/client/companies';
import type { Schemas, SignedInUser } from '@/dev/client/signIn';

import { getData } from './fixtures';

export async function createCustomer({ rep }: TestCompany, name: string): Promise<string> {
  return (await getData(rep.api.POST('/customers', { body: { name } }))).id;
}

export function updateCustomer({ api }: SignedInUser, id: string, body: Schemas['CustomerUpdate']) {
  return getData(api.PATCH('/customers/{id}', { params: { path: { id } }, body }));
}

/** The phone stays online, and the preview still loads. `page.unrouteAll` ends the outage. */
export async function disconnectServer(page: Page, { apiUrl }: TestCompany): Promise<void> {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
}
