import { press } from '../support/controls';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';

test('global search', async ({ demo, openApp }) => {
  const page = await openApp(demo.rep, '/search');
  await expect(page.getByText('Find anything')).toBeVisible();
  await capture(page, 'search-empty');
  await page.getByRole('searchbox').fill('co');
  await capture(page, 'search-results');
  await press(page, 'Customers', 'radio');
  await capture(page, 'search-customers');
  await page.getByRole('searchbox').fill('zzz');
  await capture(page, 'search-no-results');

  const narrowPage = await openApp(demo.rep, '/search', NARROW_SPANISH);
  await expect(narrowPage.getByText('Encuentra lo que buscas')).toBeVisible();
  await capture(narrowPage, 'search-empty', ['es-320']);
});
