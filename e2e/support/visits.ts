import type { Page } from '@playwright/test';

const SKY_COLORS = ['#93C5FD', '#FDBA74', '#C4B5FD'];

/** A drawing of a warehouse, as a JPEG of a phone camera's proportions. */
async function drawPhoto(page: Page, index: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    ({ skyColor, doorCount }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      const doors = Array.from(
        { length: doorCount },
        (_, door) => ['#1E3A8A', 380 + door * 430, 950, 330, 400] as const,
      );
      const rectangles = [
        [skyColor, 0, 0, 2400, 1350],
        ['#64748B', 0, 1350, 2400, 450],
        ['#F1F5F9', 280, 660, 1840, 690],
        ['#334155', 230, 580, 1940, 100],
        ...doors,
      ] as const;
      for (const [color, left, top, width, height] of rectangles) {
        context.fillStyle = color;
        context.fillRect(left, top, width, height);
      }
      return canvas.toDataURL('image/jpeg');
    },
    { skyColor: SKY_COLORS[index % SKY_COLORS.length], doorCount: 4 - (index % 3) },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Adds drawn photos to the open visit, and waits for their thumbnails. */
export async function choosePhotos(page: Page, photoCount: number): Promise<void> {
  const files = await Promise.all(
    Array.from({ length: photoCount }, async (_, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await drawPhoto(page, index),
    })),
  );
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await chooser).setFiles(files);
  await page.getByRole('button', { name: `Photo ${photoCount} of ${photoCount}` }).waitFor();
}

/** Options of `openApp` for a phone that may use its location. */
export const WITH_LOCATION = {
  permissions: ['geolocation'],
  geolocation: { latitude: 42.3512, longitude: -71.0443, accuracy: 12 },
};
