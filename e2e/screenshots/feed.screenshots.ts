import { capture, expect, getData, NARROW_SPANISH, test } from '../support/screenshots';

test('feed', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/feed');
  await expect(page.getByRole('button', { name: /^Comment on/ }).first()).toBeVisible();
  await capture(page, 'feed');
  await page.getByRole('radio', { name: 'Stages' }).click();
  await capture(page, 'feed-stages');
  await page.getByRole('radio', { name: 'Mentions' }).click();
  await capture(page, 'feed-mentions');
  await page.getByRole('radio', { name: 'Visits' }).click();
  await page.context().setOffline(true);
  await capture(page, 'feed-offline');
  await page.getByRole('button', { name: 'Comment on Depot inspection' }).click();
  await expect(page.getByRole('textbox', { name: 'Your comment' })).toBeFocused();
  await page.keyboard.type('Good progress. @');
  await capture(page, 'comment-mention-picker');
  await page.getByRole('button', { name: 'Mention Tom Okafor' }).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('button', { name: 'Filter by person' }).click();
  await capture(page, 'feed-person-filter');
});

test('comment thread and inbox', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/notifications');
  await expect(page.getByText('Dana Kim mentioned you')).toBeVisible();
  // Offline, so that reading a notification does not change the shared company.
  await page.context().setOffline(true);
  await capture(page, 'notifications');
  await page.getByRole('button', { name: /Tom Okafor mentioned you/ }).click();
  await page.getByRole('button', { name: 'Add a comment' }).scrollIntoViewIfNeeded();
  await capture(page, 'comment-thread');
  await page.getByRole('button', { name: 'Edit or delete your comment' }).click();
  await capture(page, 'comment-menu');
});

test('feed and inbox, narrow and in Spanish', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/notifications', NARROW_SPANISH);
  await expect(page.getByText('Dana Kim te mencionó')).toBeVisible();
  await capture(page, 'notifications', ['es-320']);
  await page.goto('/feed?filter=visits');
  await expect(page.getByText('Depot inspection')).toBeVisible();
  await capture(page, 'feed', ['es-320']);
  await page.getByRole('button', { name: 'Comentar en Depot inspection' }).click();
  await page.getByRole('button', { name: 'Enviar' }).click();
  await capture(page, 'comment-invalid', ['es-320']);
});

test('empty feed and inbox', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/feed');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await capture(page, 'feed-empty');
  await page.goto('/notifications');
  await page.getByRole('button', { name: 'Turn on alerts' }).click();
  await capture(page, 'notifications-empty');

  await getData(
    company.manager.api.POST('/leads', { body: { name: 'Omar Haddad', ownerId: company.rep.id } }),
  );
  // The preview forgets its permission on a reload, which is how a denial looks to the app.
  await page.reload();
  await expect(page.getByText('Dana Kim assigned you a lead')).toBeVisible();
  await capture(page, 'notifications-denied');
});
