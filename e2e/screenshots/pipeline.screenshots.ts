import { dragCardToRightEdge } from '../support/board';
import { press } from '../support/controls';
import { addLongestSale } from '../support/longestSale';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';

test('board of a rep', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/pipeline');
  await dragCardToRightEdge(page, 'Dock cameras');
  await capture(page, 'pipeline-drag');
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'pipeline-checklist');
  await press(page, 'Cancel');
  await press(page, /^Move Dock cameras/);
  await capture(page, 'pipeline-move-menu');
  await press(page, /Negotiation/);
  await capture(page, 'pipeline-skip-refused');
  await press(page, 'Cancel');
  await press(page, /^Proposal/, 'tab');
  await capture(page, 'pipeline-board');
  await press(page, /^Won/, 'tab');
  await capture(page, 'pipeline-won');
  await press(page, /^Lost/, 'tab');
  await capture(page, 'pipeline-lost');
});

test('board, list and filters of a manager', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/pipeline');
  await expect(page.getByText('Dock cameras')).toBeVisible();
  await capture(page, 'pipeline-board-manager');
  await press(page, 'Show as a list');
  await capture(page, 'pipeline-list');
  await press(page, 'Filters');
  await capture(page, 'pipeline-filters');
  await press(page, 'Show results');
  await page.getByRole('searchbox').fill('submarine');
  await capture(page, 'pipeline-no-results');
});

test('empty board', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/pipeline');
  await expect(page.getByText('No opportunities yet')).toBeVisible();
  await capture(page, 'pipeline-empty');
});

test('narrow board in Spanish', async ({ demo, openApp }) => {
  const page = await openApp(demo.manager, '/pipeline', NARROW_SPANISH);
  await expect(page.getByText('Dock cameras')).toBeVisible();
  await capture(page, 'pipeline-board', ['es-320']);
  await press(page, 'Filtros');
  await capture(page, 'pipeline-filters', ['es-320']);
});

test('board with the longest names and amounts', async ({ company, openApp }) => {
  await addLongestSale(company);
  const page = await openApp(company.manager, '/pipeline');
  await expect(page.getByText(/^Fleet tracking/).first()).toBeVisible();
  await capture(page, 'pipeline-board-long');
  await press(page, /^Proposal/, 'tab');
  await capture(page, 'pipeline-empty-column');
  await press(page, /^Won/, 'tab');
  await capture(page, 'pipeline-other-currency');
});

test('stages', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin/stages');
  await expect(page.getByText('Proposal')).toBeVisible();
  await capture(page, 'stages');
  await page.getByText('Proposal').click();
  await capture(page, 'stage-form');
  await press(page, 'Delete stage');
  await expect(page.getByText('Move them to')).toBeVisible();
  await capture(page, 'stage-delete');
  const narrowPage = await openApp(demo.admin, '/admin/stages', NARROW_SPANISH);
  await expect(narrowPage.getByText('Proposal')).toBeVisible();
  await capture(narrowPage, 'stages', ['es-320']);
});
