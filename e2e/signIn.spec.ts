import type { Page } from '@playwright/test';

import { createEmptyCompany } from '@/dev/client/companies';

import { expect, test } from './support/fixtures';

const NO_MEMBERSHIP_MESSAGE = 'Ask your administrator to invite you.';

// The app asks for the company only when the server has several.
test.beforeAll(() => createEmptyCompany());

function getSignInButton(page: Page) {
  return page.getByRole('button', { name: 'Sign in with company account' });
}

/** Returns the provider's page. */
async function startSignIn(page: Page, slug: string): Promise<Page> {
  await getSignInButton(page).click();
  await page.getByRole('textbox', { name: 'Company ID' }).fill(slug);
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue' }).click();
  return popup;
}

async function expectSignedInAs(page: Page, email: string): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByText(email)).toBeVisible();
}

test('an admin signs in on the provider’s page and stays signed in', async ({ emptyCompany, openApp }) => {
  const page = await openApp(null);
  const providerPage = await startSignIn(page, emptyCompany.slug);
  await providerPage.getByRole('button', { name: 'Alex Silva' }).click();
  await expectSignedInAs(page, 'alex@example.com');
});

test('an account without membership is refused, and another can follow', async ({
  emptyCompany,
  openApp,
}) => {
  const page = await openApp(null);
  const providerPage = await startSignIn(page, emptyCompany.slug);
  await providerPage.getByRole('button', { name: 'Sam Rivera' }).click();
  await expect(page.getByText(NO_MEMBERSHIP_MESSAGE)).toBeVisible();

  const secondProviderPage = await startSignIn(page, emptyCompany.slug);
  await secondProviderPage.getByRole('button', { name: 'Alex Silva' }).click();
  await expectSignedInAs(page, 'alex@example.com');
});

test('signing out ends the session on the server', async ({ emptyCompany: { admin }, openApp }) => {
  const page = await openApp(admin, '/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(getSignInButton(page)).toBeVisible();
  await expect.poll(async () => (await admin.api.GET('/me')).response.status).toBe(401);
});

test('a session that ended on the server returns to sign-in', async ({
  emptyCompany: { admin },
  openApp,
}) => {
  await admin.api.DELETE('/auth/session');
  await expect(getSignInButton(await openApp(admin))).toBeVisible();
});
