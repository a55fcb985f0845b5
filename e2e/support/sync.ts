import type { Page } from '@playwright/test';

import type { TestCompany } from '@/dev/client/companies';
import type { Schemas, SignedInUser } from '@/dev/client/signIn';

import { expect, getData } from './fixtures';

export async function createCustomer({ rep }: TestCompany, name: string): Promise<string> {
  return (await getData(rep.api.POST('/customers', { body: { name } }))).id;
}

export function updateCustomer({ api }: SignedInUser, id: string, body: Schemas['CustomerUpdate']) {
  return getData(api.PATCH('/customers/{id}', { params: { path: { id } }, body }));
}

/** A pull is on screen before it is stored. Its cursor is written last, to idb-keyval's default store. */
export async function waitForStoredCache(page: Page): Promise<void> {
  const listKeys = () =>
    new Promise<string[]>((resolve) => {
      const opening = indexedDB.open('keyval-store');
      opening.onsuccess = () => {
        const request = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
        request.onsuccess = () => resolve(request.result.map(String));
      };
    });
  await expect.poll(() => page.evaluate(listKeys)).toContainEqual(expect.stringContaining('cursor'));
}

/** The phone stays online, and the preview still loads. `page.unrouteAll` ends the outage. */
export async function disconnectServer(page: Page, { apiUrl }: TestCompany): Promise<void> {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
}
