import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import {
  type CompanySettings,
  createEmptyCompany,
  createTestCompany,
  type EmptyCompany,
  type TestCompany,
} from '@/dev/client/companies';
import type { SignedInUser } from '@/dev/client/signIn';

const TOKEN_STORAGE_KEY = 'quotaline.token';

/** Opens the app on a new phone: a browser context with its own storage. A null `user` is signed out. */
export type OpenApp = (
  user: Pick<SignedInUser, 'token'> | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface Fixtures {
  company: TestCompany;
  emptyCompany: EmptyCompany;
  openApp: OpenApp;
}

export const test = base.extend<Fixtures, { companySettings: Partial<CompanySettings> }>({
  /** A file changes the currency or the time zone with `test.use({ companySettings })`. */
  companySettings: [{}, { option: true, scope: 'worker' }],
  company: async ({ companySettings }, provide) => provide(await createTestCompany(companySettings)),
  emptyCompany: async ({ companySettings }, provide) => provide(await createEmptyCompany(companySettings)),

  openApp: async ({ browser }, provide) => {
    const origin = process.env.STACK_PREVIEW_URL ?? '';
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, path = '/', options = {}) => {
      const localStorage = user ? [{ name: TOKEN_STORAGE_KEY, value: user.token }] : [];
      const storageState = { cookies: [], origins: [{ origin, localStorage }] };
      const context = await browser.newContext({ baseURL: origin, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (webError) =>
        pageErrors.push(webError.error().stack ?? webError.error().message),
      );
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

export { expect };
export { addUser, createTestCompany } from '@/dev/client/companies';
export { getData, signIn } from '@/dev/client/signIn';
