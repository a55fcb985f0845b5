import type { Page } from '@playwright/test';

import { createEmptyCompany } from '@/dev/client/companies';

import { press } from './support/controls';
import { expect, signIn, test } from './support/fixtures';
import { getRing } from './support/targets';

// The app asks for the company only when the server has several.
test.beforeAll(() => createEmptyCompany());

function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

async function inviteUser(page: Page, name: string, email: string, role: string, territoryName: string) {
  await press(page, 'Invite someone');
  await fillField(page, 'Name', name);
  await fillField(page, 'Email', email);
  await press(page, role, 'radio');
  await press(page, /^Territories:/);
  await press(page, new RegExp(`^${territoryName}$`), 'checkbox');
  await press(page, 'Done');
  await press(page, 'Invite');
  await expect(page.getByText(`${name} can now sign in`)).toBeVisible();
}

test('an empty company reaches 40.0% of its first target through the screens', async ({
  emptyCompany,
  openApp,
}) => {
  test.slow();

  await test.step('the admin signs in, creates the territories and invites the team', async () => {
    const page = await openApp(null);
    await press(page, 'Sign in with company account');
    await fillField(page, 'Company ID', emptyCompany.slug);
    const providerPage = page.waitForEvent('popup');
    await press(page, 'Continue');
    await (await providerPage).getByRole('button', { name: 'Alex Silva' }).click();

    await press(page, /^Create your territories/);
    await press(page, 'New territory');
    await fillField(page, 'Name', 'North');
    await press(page, 'Create');
    await press(page, 'Actions for North');
    await press(page, 'Add a sub-territory');
    await fillField(page, 'Name', 'North-A');
    await press(page, 'Create');
    await expect(page.getByRole('button', { name: /^North-A, under North/ })).toBeVisible();
    await press(page, 'Back');

    await press(page, /^Invite your team/);
    await inviteUser(page, 'Dana Kim', 'dana@example.com', 'Manager', 'North');
    await inviteUser(page, 'Maya Chen', 'maya@example.com', 'Sales rep', 'North-A.*');
    await page.close();
  });

  const managerPage = await openApp(await signIn(emptyCompany, 'dana@example.com'));
  await test.step('the manager sets 100,000 and passes it to North-A', async () => {
    await press(managerPage, 'Set a target');
    await expect(managerPage.getByText(/^No target for/)).toBeVisible();
    await press(managerPage, 'Set a target');
    await fillField(managerPage, 'Target amount', '100,000');
    await press(managerPage, 'Save');
    await press(managerPage, 'Split evenly');
    await press(managerPage, 'Save');
    await expect(managerPage.getByText('Split saved')).toBeVisible();
    await press(managerPage, 'Back');
  });

  const repPage = await openApp(await signIn(emptyCompany, 'maya@example.com'));
  await test.step('the rep creates a customer and wins 40,000', async () => {
    await press(repPage, 'Customers', 'tab');
    await press(repPage, 'New customer');
    await fillField(repPage, 'Name', 'Borealis Logistics');
    await press(repPage, 'Save');
    await press(repPage, /^Opportunities/, 'tab');
    await press(repPage, 'New opportunity');
    await fillField(repPage, 'Title', 'Fleet tracking');
    await fillField(repPage, 'Amount', '40,000');
    await press(repPage, /^Expected close/);
    await press(repPage, 'Done');
    await press(repPage, 'Save');
    await press(repPage, 'Mark won');
    await repPage.getByRole('dialog').getByRole('button', { name: 'Mark won' }).click();
    await expect(repPage.getByRole('button', { name: 'Reopen' })).toBeVisible();
  });

  await test.step('both Homes show 40.0%, also after a restart', async () => {
    await expect(getRing(managerPage, '40.0%')).toBeVisible();
    await repPage.goto('/');
    await expect(getRing(repPage, '40.0%')).toBeVisible();
    await managerPage.reload();
    await expect(getRing(managerPage, '40.0%')).toBeVisible();
  });
});
