import type { BrowserContextOptions, Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createEmptyCompany } from '@/dev/client/companies';
import { type DemoCompany, seedCompany } from '@/dev/seed/seedCompany';
import { ROOT_DIRECTORY } from '@/dev/stack/paths';

import { findViolations } from './audit';
import { expect, test as base } from './fixtures';
import { setFontScale } from './fontScale';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const FRAME_INTERVAL_MS = 250;
const MAX_FRAME_COUNT = 6;
const LARGE_FONT_SCALE = 1.5;

type Variant = 'light' | 'dark' | 'large-text' | 'es-320';

const DEFAULT_VARIANTS: Variant[] = process.env.LARGE_TEXT ? ['light', 'large-text'] : ['light', 'dark'];

/** Options of `openApp` for the `es-320` variant: the longest text on the narrowest phone. */
export const NARROW_SPANISH: BrowserContextOptions = {
  locale: 'es-ES',
  viewport: { width: 320, height: 640 },
};

export const test = base.extend<object, { demo: DemoCompany }>({
  /** Shared by a worker's scenes. A scene that changes data uses `company` instead. */
  demo: [
    async ({ companySettings }, provide) =>
      provide(await seedCompany(await createEmptyCompany(companySettings))),
    { scope: 'worker', timeout: 180_000 },
  ],
});

/** Returns the first frame that equals the one before it, or the last frame of an endless animation. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousFrame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

/** Writes `screenshots/<name>.<variant>.png` for each variant, and fails the scene on a violation. */
export async function capture(page: Page, name: string, variants = DEFAULT_VARIANTS): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const variant of variants) {
    await page.emulateMedia({ colorScheme: variant === 'dark' ? 'dark' : 'light' });
    if (variant === 'large-text') await page.evaluate(setFontScale, LARGE_FONT_SCALE);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`), await takeStableScreenshot(page));
    expect.soft(await page.evaluate(findViolations), `${name}.${variant}`).toEqual([]);
    if (variant === 'large-text') await page.evaluate(setFontScale, 1);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

export { expect, getData } from './fixtures';
