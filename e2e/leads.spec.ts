import type { Page } from '@playwright/test';

import type { SignedInUser } from '@/dev/client/signIn';
import { startStubServer } from '@/dev/stack/startStubServer';

import { press } from './support/controls';
import { expect, getData, test } from './support/fixtures';
import { enableIntegration } from './support/outsideSystems';

/** Playwright can only tap, and a mouse drag ends in a click, which a finger's swipe does not. */
async function swipeRight(page: Page, text: string): Promise<void> {
  const box = await page.getByText(text).boundingBox();
  if (!box) throw new Error(`the text "${text}" is not visible`);
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= 200; distance += 20) {
    const touchPoints = [{ x: box.x + distance, y: box.y }];
    await session.send('Input.dispatchTouchEvent', {
      type: distance ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function createLead({ api }: SignedInUser, statuses: ('contacted' | 'qualified')[] = []) {
  const body = { name: 'Omar Haddad', company: 'Cobalt Foods', phone: '(202) 555-0101' };
  const { id } = await getData(api.POST('/leads', { body }));
  const params = { path: { id } };
  for (const [index, status] of statuses.entries()) {
    await getData(api.PATCH('/leads/{id}', { params, body: { version: index + 1, status } }));
  }
  return { path: `/leads/${id}`, fetchLead: () => getData(api.GET('/leads/{id}', { params })) };
}

/** Captures a lead, logs a call, qualifies it, and converts it with a double tap. */
async function workLeadOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await press(page, 'New lead');
  await page.getByLabel('Name', { exact: true }).fill('Omar Haddad');
  await page.getByLabel('Phone', { exact: true }).fill('202 555 0101');
  await press(page, 'Save');
  await press(page, 'Call');
  await page.getByRole('radio', { name: 'Connected' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await press(page, 'Save call');
  await press(page, 'Qualify');
  await press(page, 'Convert');
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Convert', exact: true }).last().dblclick();
  await expect(page).toHaveURL(/\/customers\//);
}

async function listCustomers({ api }: SignedInUser) {
  return (await getData(api.GET('/customers'))).items;
}

test('acceptance check 3: Disqualify without a reason shows an error and keeps the status', async ({
  company,
  openApp,
}) => {
  const { path, fetchLead } = await createLead(company.rep);
  const page = await openApp(company.rep, path);

  await press(page, 'Disqualify');
  await page.getByRole('dialog').getByRole('button', { name: 'Disqualify' }).click();

  await expect(page.getByText('Choose or type a reason.')).toBeVisible();
  expect(await fetchLead()).toMatchObject({ status: 'new', version: 1 });
});

test('acceptance check 4: a lead named like a customer is offered the link, and is then converted', async ({
  company,
  openApp,
}) => {
  const customer = await getData(company.colleague.api.POST('/customers', { body: { name: 'Omar Haddad' } }));
  const { path, fetchLead } = await createLead(company.rep, ['contacted', 'qualified']);
  const page = await openApp(company.rep, path);

  await press(page, 'Convert');
  await expect(page.getByRole('radio', { name: /Link to Omar Haddad/ })).toBeChecked();
  await press(page, 'Link and convert');

  await expect(page).toHaveURL(`/customers/${customer.id}`);
  await expect.poll(fetchLead).toMatchObject({ status: 'converted', convertedCustomerId: customer.id });
  expect(await listCustomers(company.rep)).toHaveLength(1);
});

test('a lead is captured, called, qualified and converted with a double tap, all offline', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.rep, '/leads');
  await expect(page.getByText('No leads yet')).toBeVisible();

  await workLeadOffline(page);
  await page.context().setOffline(false);

  await expect
    .poll(() => listCustomers(company.rep))
    .toMatchObject([{ name: 'Omar Haddad', lastContactAt: expect.any(String) }]);
  expect((await getData(company.rep.api.GET('/opportunities'))).items).toHaveLength(1);
});

test('offline work on a lead arrives although routing has moved it', async ({ company, openApp }) => {
  const engine = await startStubServer();
  engine.reply = () => ({ body: { ownerId: company.southRep.id } });
  await enableIntegration(company, 'workflow', { url: engine.url, secret: 'shared' });
  const listRoutedLeads = async () => (await getData(company.southRep.api.GET('/leads'))).items;
  const page = await openApp(company.rep, '/leads');
  await expect(page.getByText('No leads yet')).toBeVisible();
  await workLeadOffline(page);
  // Everything after the create waits until the lead has a new owner.
  await page.route('**/activities', async (route) => {
    await expect.poll(listRoutedLeads).toHaveLength(1);
    await route.continue();
  });

  await page.context().setOffline(false);

  await expect.poll(listRoutedLeads).toMatchObject([{ status: 'converted', routingStatus: 'routed' }]);
  expect(await listCustomers(company.rep)).toMatchObject([{ lastContactAt: expect.any(String) }]);
  await engine.stop();
});

test('a queued conversion that meets a duplicate is linked after reconnecting', async ({
  company,
  openApp,
}) => {
  const { path, fetchLead } = await createLead(company.rep, ['contacted', 'qualified']);
  const page = await openApp(company.rep, path);
  await press(page, 'Convert');
  await expect(page.getByText('Convert lead')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Convert');
  const customer = await getData(
    company.colleague.api.POST('/customers', { body: { name: 'Cobalt Foods' } }),
  );

  await page.context().setOffline(false);
  await press(page, 'Review');
  await press(page, 'Link and convert');

  await expect(page).toHaveURL(`/customers/${customer.id}`);
  await expect.poll(fetchLead).toMatchObject({ convertedCustomerId: customer.id });
});

test('swiping a card to the right calls the lead', async ({ company, openApp }) => {
  await createLead(company.rep);
  const page = await openApp(company.rep, '/leads');

  await swipeRight(page, 'Omar Haddad');

  await expect(page.getByText('How did the call go?')).toBeVisible();
  await expect(page).toHaveURL('/leads');
});

test('one of 5,000 phone contacts is found and imported', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/leads/contacts');
  await expect(page.getByText('5,000 contacts')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search contacts' }).fill('oscar j. zhou');
  await page.getByRole('checkbox', { name: /Óscar J. Zhou/ }).click();
  await press(page, 'Import 1 lead');

  await expect
    .poll(async () => (await getData(company.rep.api.GET('/leads'))).items)
    .toMatchObject([{ name: 'Óscar J. Zhou', source: 'contacts' }]);
});
