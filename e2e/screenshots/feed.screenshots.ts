import { press } from '../support/controls';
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
  await expect(page.getByRole('button', { name: 'Add a comment' })).toBeInViewport();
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

test('long names and large amounts', async ({ company, openApp }) => {
  const { admin, manager, rep } = company;
  const buildName = (start: string) =>
    `${start} de la Compañía Transatlántica de Logística y Almacenamiento Frigorífico del Mediterráneo Occidental y Ultramar`.slice(
      0,
      120,
    );
  const displayName = 'María de los Ángeles Fernández de Córdoba y Villaverde';
  const userParams = { path: { id: rep.id } };
  const { version } = await getData(admin.api.GET('/users/{id}', { params: userParams }));
  await getData(admin.api.PATCH('/users/{id}', { params: userParams, body: { version, displayName } }));
  const { id: customerId } = await getData(
    rep.api.POST('/customers', { body: { name: buildName('Delegación norte') } }),
  );
  const opportunityBody = { customerId, title: buildName('Renovación'), amount: '987654321' };
  const { id: opportunityId } = await getData(rep.api.POST('/opportunities', { body: opportunityBody }));
  const stages = await getData(admin.api.GET('/stages'));
  const stageId = stages.items.find(({ kind }) => kind === 'won')?.id;
  await getData(
    manager.api.PATCH('/opportunities/{id}', {
      params: { path: { id: opportunityId } },
      body: { version: 1, stageId },
    }),
  );
  const values = { subject: buildName('Revisión anual'), opportunityId, ownerId: rep.id };
  await getData(
    manager.api.POST('/activities', {
      body: { ...values, type: 'meeting', dueAt: new Date().toISOString() },
    }),
  );
  const { id: activityId } = await getData(
    rep.api.POST('/activities', { body: { ...values, type: 'call', done: true, outcome: 'wrong_number' } }),
  );
  await getData(
    manager.api.POST('/comments', {
      body: { activityId, text: `@${displayName} pide el número a recepción.`, mentions: [rep.id] },
    }),
  );

  const page = await openApp(rep, '/feed', NARROW_SPANISH);
  await expect(page.getByText(/pide el número/)).toBeVisible();
  await capture(page, 'feed-long', ['es-320']);
  await press(page, 'Etapas', 'radio');
  await capture(page, 'feed-stages-long', ['es-320']);
  await page.goto('/notifications');
  await expect(page.getByText(/pide el número/)).toBeVisible();
  await capture(page, 'notifications-long', ['es-320']);
  await press(page, /te mencionó/);
  await capture(page, 'comment-thread-long', ['es-320']);
  await page.goto('/activities');
  await expect(page.getByText(values.subject)).toBeVisible();
  await capture(page, 'activities-long', ['es-320']);
  await press(page, /^Completar: /);
  await capture(page, 'activities-outcome-long', ['es-320']);
});

test('feed and inbox while loading, after a failure, and without results', async ({ company, openApp }) => {
  const page = await openApp(null, '/');
  await page.route('**/sync*', () => undefined);
  await page.evaluate((token) => localStorage.setItem('quotaline.token', token), company.manager.token);
  await page.goto('/feed');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'feed-loading');
  await page.route('**/sync*', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Couldn’t load this' })).toBeVisible();
  await capture(page, 'feed-failure');
  await page.unrouteAll();
  await page.goto(`/feed?ownerId=${company.rep.id}`);
  await expect(page.getByText('No results')).toBeVisible();
  await capture(page, 'feed-no-results');
  await page.goto('/notifications');
  await press(page, 'Unread', 'radio');
  await capture(page, 'notifications-all-read');
});
