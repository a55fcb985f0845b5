import type { Page } from '@playwright/test';

import { capture, expect } from './screenshots';

/** Waits for the last element with `text`, then captures the page. */
export async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
  variants?: Parameters<typeof capture>[2],
): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await capture(page, name, variants);
}
