import { expect } from '@playwright/test';
import { openRadar, readToTheEnd, tap, test } from './app';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Taps only what a child can see without scrolling. */
async function tapInView(page, ...testIDs) {
  for (const testID of testIDs) {
    await expect(page.getByTestId(testID).last(), testID).toBeInViewport({ ratio: 0.99 });
    await tap(page, testID);
  }
}

for (const [width, height, leastRadar] of [
  [360, 640, 360],
  [844, 390, 310],
]) {
  test.describe(() => {
    test.use({ viewport: { width, height }, locale: 'de' });

    test(`at ${width}×${height} the way from Start to a finished chapter needs no scrolling`, async ({
      page,
      stack,
    }) => {
      await page.goto(stack.url);
      await tapInView(page, 'start', 'guide-next', 'guide-skip');
      const radar = await page.getByTestId('radar').boundingBox();
      expect(Math.min(radar.width, radar.height)).toBeGreaterThanOrEqual(leastRadar);
      await tapInView(page, 'row-1', 'say-hello', 'visitor-read');
      await readToTheEnd(page, tapInView);
      await expect(page.getByTestId('read-on')).toBeInViewport({ ratio: 0.99 });
    });
  });
}

test('a tall phone shows all eight heroes at once', async ({ page, stack }) => {
  await page.setViewportSize({ width: 390, height: 780 });
  await openRadar(page, stack);
  await tap(page, 'tab-library');
  await expect(page.getByTestId('hero-whale')).toBeInViewport({ ratio: 0.99 });
});
