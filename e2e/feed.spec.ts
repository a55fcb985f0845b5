import type { Page } from '@playwright/test';

import type { TestCompany } from '@/dev/client/companies';

import { expect, getData, test } from './support/fixtures';

const RESULT = 'Both depots are ready.';

async function createVisit({ rep }: TestCompany) {
  const customer = await getData(rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } }));
  const instant = new Date().toISOString();
  const times = { checkInAt: instant, checkOutAt: instant };
  const body = {
    type: 'visit' as const,
    subject: 'Site survey',
    customerId: customer.id,
    result: RESULT,
    ...times,
  };
  return getData(rep.api.POST('/activities', { body }));
}

async function sendMention(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Comment on Site survey' }).click();
  await page.getByRole('textbox', { name: 'Your comment' }).pressSequentially('@ma');
  await page.getByRole('button', { name: 'Mention Maya Chen' }).click();
  await page.keyboard.type('bring the payback sheet');
  await page.getByRole('button', { name: 'Send' }).click();
}

test('acceptance check 8: a manager mentions the rep, who sees a notification and the comment', async ({
  company,
  openApp,
}) => {
  const visit = await createVisit(company);
  const [repPage, managerPage] = await Promise.all([openApp(company.rep), openApp(company.manager, '/feed')]);
  await expect(repPage.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(managerPage.getByText(RESULT)).toBeVisible();

  await sendMention(managerPage);

  await repPage.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await repPage.getByRole('button', { name: /Dana Kim mentioned you/ }).click();
  await expect(repPage).toHaveURL(new RegExp(`/activities/${visit.id}`));
  await expect(
    repPage.getByText('@Maya Chen bring the payback sheet').filter({ visible: true }),
  ).toBeVisible();
});

test('a mention’s notification scrolls to its comment in a long thread', async ({ company, openApp }) => {
  const visit = await createVisit(company);
  for (let index = 0; index < 30; index++) {
    const mentions = index === 15 ? [company.colleague.id] : [];
    const body = { activityId: visit.id, text: `Comment ${index}`, mentions };
    await getData(company.manager.api.POST('/comments', { body }));
  }
  const page = await openApp(company.colleague, '/notifications');

  await page.getByRole('button', { name: /Dana Kim mentioned you/ }).click();

  await expect(page.getByText('Comment 15').last()).toBeInViewport();
  await expect(page.getByText('Comment 0')).not.toBeInViewport();
});

test('a comment written offline reaches the rep’s open visit after reconnection', async ({
  company,
  openApp,
}) => {
  const visit = await createVisit(company);
  const [repPage, managerPage] = await Promise.all([
    openApp(company.rep, `/activities/${visit.id}`),
    openApp(company.manager, '/feed'),
  ]);
  await expect(managerPage.getByText(RESULT)).toBeVisible();
  await managerPage.context().setOffline(true);
  await sendMention(managerPage);
  await expect(managerPage.getByText('Pending', { exact: true })).toBeVisible();

  await managerPage.context().setOffline(false);

  await expect(repPage.getByText('@Maya Chen bring the payback sheet')).toBeVisible();
});

test('a deactivated user’s open app returns to sign-in', async ({ company, openApp }) => {
  const { admin, rep } = company;
  const page = await openApp(rep, '/feed');
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  const params = { path: { id: rep.id } };
  const { version } = await getData(admin.api.GET('/users/{id}', { params }));
  await getData(admin.api.PATCH('/users/{id}', { params, body: { version, active: false } }));

  await expect(page).toHaveURL('/sign-in');
});
