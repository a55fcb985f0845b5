import type { Page } from '@playwright/test';

import { press } from './support/controls';
import { expect, getData, signIn, test } from './support/fixtures';

async function submitName(page: Page, name: string) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await press(page, 'Create');
}

test('acceptance check 1: the tree shows a new child under its parent', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin, '/admin/territories');

  await press(page, 'New territory');
  await submitName(page, 'North');
  await press(page, 'Actions for North');
  await press(page, 'Add a sub-territory');
  await submitName(page, 'North-A');

  await expect(page.getByRole('button', { name: /^North-A, under North\./ })).toBeVisible();
  const parentBox = await page.getByText('North', { exact: true }).boundingBox();
  const childBox = await page.getByText('North-A', { exact: true }).boundingBox();
  expect(childBox!.y).toBeGreaterThan(parentBox!.y);
  expect(childBox!.x).toBeGreaterThan(parentBox!.x);
});

test('an invited rep can sign in to their territory', async ({ company, openApp }) => {
  const page = await openApp(company.admin, '/admin/users');

  await press(page, 'Invite someone');
  await page.getByLabel('Name', { exact: true }).fill('Lena Fischer');
  await page.getByLabel('Email', { exact: true }).fill('Lena@example.com');
  await press(page, /^Territories:/);
  await press(page, 'South', 'checkbox');
  await press(page, 'Done');
  await press(page, 'Invite');
  await expect(page.getByText('Lena Fischer can now sign in')).toBeVisible();

  const invitedUser = await signIn(company, 'lena@example.com');
  expect(await getData(invitedUser.api.GET('/me'))).toMatchObject({ territoryIds: [company.southId] });
});

test('deactivation ends a session and leads to a handover', async ({ company, openApp }) => {
  await getData(company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  await getData(company.rep.api.POST('/leads', { body: { name: 'Omar Haddad' } }));
  const page = await openApp(company.admin, `/admin/users/${company.rep.id}`);

  await press(page, 'Deactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Hand over' }).click();
  await press(page, /^To:/);
  await press(page, /^Tom Okafor/, 'radio');
  await press(page, 'Hand over 2 records');
  await page.getByRole('dialog').getByRole('button', { name: 'Hand over' }).click();

  await expect(page.getByText('Nothing to hand over')).toBeVisible();
  expect((await getData(company.colleague.api.GET('/leads'))).items).toMatchObject([{ name: 'Omar Haddad' }]);
  expect((await company.rep.api.GET('/me')).error).toMatchObject({ code: 'user_deactivated' });
});

test('a manager reassigns a selection of leads', async ({ company, openApp }) => {
  for (const name of ['Omar Haddad', 'Lena Fischer', 'Kenji Watanabe']) {
    await getData(company.rep.api.POST('/leads', { body: { name } }));
  }
  const page = await openApp(company.manager, '/leads');

  await press(page, 'Select records');
  await press(page, 'Omar Haddad', 'checkbox');
  await press(page, 'Lena Fischer', 'checkbox');
  await press(page, 'Reassign');
  await press(page, /^New owner:/);
  await press(page, /^Tom Okafor/, 'radio');
  await press(page, 'Reassign');

  await expect(page.getByText('Reassigned 2 leads')).toBeVisible();
  expect((await getData(company.rep.api.GET('/leads'))).items).toMatchObject([{ name: 'Kenji Watanabe' }]);
});
