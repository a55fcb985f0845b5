import type { Page } from '@playwright/test';

/** Answer the file chooser that the button opens. */
export async function pickFile(
  page: Page,
  name: string,
  content: string | Buffer,
  buttonName = 'Choose file',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).last().click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
