import type { Locator, Page } from '@playwright/test';

export function getRing(page: Page, percent: string): Locator {
  return page.getByRole('img', { name: `${percent} of the target`, exact: true });
}
