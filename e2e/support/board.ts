import { expect, type Locator, type Page } from '@playwright/test';

export function getColumn(page: Page, stageName: string): Locator {
  return page.getByRole('group', { name: stageName, exact: true });
}

/** Long-presses the card and carries it to the right edge, where the next column shows. */
export async function dragCardToRightEdge(page: Page, title: string): Promise<void> {
  await page.getByText(title).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-card')).toBeVisible();
  await page.mouse.move((page.viewportSize()?.width ?? 0) - 45, 360, { steps: 20 });
}
