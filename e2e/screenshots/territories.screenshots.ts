import type { Page } from '@playwright/test';

import { addTerritory } from '@/dev/client/companies';

import { captureWhenVisible } from '../support/captureWhenVisible';
import { press } from '../support/controls';
import { addLongNamedRep } from '../support/longNames';
import { capture, getData, NARROW_SPANISH, test } from '../support/screenshots';

const ROUTE = '/admin/territories';
const MAX_DEPTH = 12;

async function chooseAction(page: Page, territoryName: string, action: string | RegExp): Promise<void> {
  await press(page, `Actions for ${territoryName}`);
  await press(page, action);
}

test('territories', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, ROUTE);
  await captureWhenVisible(page, /customers/, 'territories');
  await press(page, 'Actions for North-B');
  await capture(page, 'territories-menu');
  await press(page, 'Delete');
  await capture(page, 'territories-delete');
  await press(page, 'Cancel');
  for (const action of ['Manager', 'Members', 'Rename', 'Move']) {
    await chooseAction(page, 'North', new RegExp(`^${action}`));
    await capture(page, `territories-${action.toLowerCase()}`);
    await press(page, 'Cancel');
  }
  await chooseAction(page, 'North', 'Delete');
  await capture(page, 'territories-delete-parent');
});

test('territories of a new company', async ({ emptyCompany, openApp }) => {
  const page = await openApp(emptyCompany.admin, ROUTE);
  await captureWhenVisible(page, 'No territories yet', 'territories-empty');
  await press(page, 'New territory');
  await page.context().setOffline(true);
  await press(page, 'Create');
  await capture(page, 'territories-new-offline');
});

test('removing a member and deleting a territory', async ({ company, openApp }) => {
  const { admin, southRep, southId: territoryId } = company;
  await getData(southRep.api.POST('/customers', { body: { name: 'Cobalt Foods' } }));
  await getData(admin.api.POST('/customers', { body: { name: 'Alder Clinics' } }));
  const body = { territoryId, periodType: 'year', periodStart: '2027-01-01', amount: '500000' } as const;
  await getData(admin.api.POST('/targets', { body }));
  const page = await openApp(admin, ROUTE);
  await captureWhenVisible(page, /has no territory/, 'territories-unassigned');
  await chooseAction(page, 'North-A', /^Members/);
  await press(page, /^Tom Okafor/, 'checkbox');
  await press(page, 'Save');
  await captureWhenVisible(page, /^Remove 1 member/, 'territories-remove-member');
  await press(page, 'Remove');
  await chooseAction(page, 'South', 'Delete');
  await press(page, /^Move to/);
  await press(page, /^North-A/, 'radio');
  await press(page, 'Reassign');
  await captureWhenVisible(page, 'Delete South?', 'territories-delete-confirmation');
});

test('a rename that conflicts', async ({ company, openApp }) => {
  const page = await openApp(company.admin, ROUTE);
  await chooseAction(page, 'South', 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Southeast');
  const request = { params: { path: { id: company.southId } }, body: { version: 1, name: 'Gulf Coast' } };
  await getData(company.admin.api.PATCH('/territories/{id}', request));
  await press(page, 'Save');
  await captureWhenVisible(page, 'Keep mine', 'territories-conflict');
});

test('a deep tree with long names in Spanish', async ({ company, openApp }) => {
  const { territory } = await addLongNamedRep(company);
  let parentId = territory.id;
  for (let depth = 2; depth <= MAX_DEPTH; depth++) {
    parentId = await addTerritory(company, { name: `Distrito ${depth}`, parentId });
  }
  const page = await openApp(company.admin, ROUTE, NARROW_SPANISH);
  await captureWhenVisible(page, /clientes/, 'territories', ['es-320']);
  await press(page, 'Acciones de Distrito 12');
  await capture(page, 'territories-menu', ['es-320']);
  await page.reload();
  await press(page, `Acciones de ${territory.name}`);
  await press(page, /^Miembros/);
  await capture(page, 'territories-members', ['es-320']);
});
