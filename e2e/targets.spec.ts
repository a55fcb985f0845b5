import { addTerritory } from '@/dev/client/companies';

import { expect, getData, test } from './support/fixtures';
import { createOpportunity, createQuarterTarget, getRing, markWon } from './support/targets';

test('acceptance check 2: children of 60,000 and 50,000 disable Save and leave −10,000', async ({
  company,
  openApp,
}) => {
  await addTerritory(company, { name: 'North-B', parentId: company.northId });
  const { id } = await createQuarterTarget(company, company.northId);
  const page = await openApp(company.manager, '/targets');
  const saveButton = page.getByRole('button', { name: 'Save' });

  await page.getByLabel('Share of North-A').fill('60,000');
  await page.getByLabel('Share of North-B').fill('50,000');
  await expect(page.getByText('−10,000')).toBeVisible();
  await expect(saveButton).toBeDisabled();

  await page.getByLabel('Share of North-B').fill('40,000');
  await saveButton.click();
  await expect(page.getByText('Split saved')).toBeVisible();
  const { children } = await getData(
    company.manager.api.GET('/targets/{id}/progress', { params: { path: { id } } }),
  );
  expect(children.map(({ amount }) => amount).sort()).toEqual(['40000.00', '60000.00']);
});

test('acceptance check 6: winning 40,000 of a 100,000 target shows 40.0% on the ring', async ({
  company,
  openApp,
}) => {
  await createQuarterTarget(company, company.northAId, company.rep.id);
  await createOpportunity(company, '40000');
  const page = await openApp(company.rep);
  await expect(getRing(page, '0.0%')).toBeVisible();

  await page.getByRole('button', { name: /^Fleet tracking/ }).click();
  await markWon(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getRing(page, '40.0%')).toBeVisible();
});

test('a rep’s win moves the manager’s open ring without a poll, and notifies at 100%', async ({
  company,
  openApp,
}) => {
  await createQuarterTarget(company, company.northId);
  const { id } = await createOpportunity(company, '100000');
  const repPage = await openApp(company.rep, `/opportunities/${id}`);
  const managerPage = await openApp(company.manager);
  await expect(getRing(managerPage, '0.0%')).toBeVisible();

  await markWon(repPage);

  // The assertion's timeout is shorter than the poll interval.
  await expect(getRing(managerPage, '100.0%')).toBeVisible();
  await expect
    .poll(async () => (await getData(company.manager.api.GET('/notifications'))).items)
    .toMatchObject([{ kind: 'target_reached', subject: 'North' }]);
});
