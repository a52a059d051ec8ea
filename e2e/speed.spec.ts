import { expect } from '@playwright/test';
import { addCounters } from '../bench/app/counters';
import { spinAndPinch } from '../bench/app/fingers';
import { openRadar, tap, test } from './app';

test('the Title’s picture shows before any JavaScript has arrived', async ({ page, stack }) => {
  await page.route('**/*.js', () => {});
  await page.goto(stack.url, { waitUntil: 'commit' });
  await expect(page.locator('#splash .fox svg')).toBeInViewport();
  await expect.poll(() => page.evaluate(() => performance.getEntriesByName('first-contentful-paint').length)).toBe(1);
});

test('Start works on at most 650 kB of compressed JavaScript, and without the books', async ({ page, stack }) => {
  await page.route(/\/(?!entry-)[^/]*\.(js|txt)$/, () => {});
  await openRadar(page, stack);
  await expect(page.getByTestId('visitor-1')).toBeVisible();
  const sizes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap((entry) => (/\.js$/.test(entry.name) ? entry.encodedBodySize : [])),
  );
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThanOrEqual(650_000);
});

test('first chapters that failed to arrive are fetched again when one is opened', async ({ page, stack }) => {
  await page.route(/bundledBooks/, (route) => route.abort());
  await openRadar(page, stack);
  await page.unroute(/bundledBooks/);
  await tap(page, 'tab-library', 'hero-fox', 'chapter-fox-1');
  await expect(page.getByTestId('reader-text')).toHaveText(/\w/);
});

test.describe(() => {
  test.use({ hasTouch: true });

  test('spinning and pinching the Radar renders nothing', async ({ page, context, stack }) => {
    const count = await addCounters(page);
    await openRadar(page, stack);
    const token = page.getByTestId('visitor-1');
    await token.waitFor();
    await expect.poll(async () => (await count(() => page.waitForTimeout(1000))).renders).toBe(0);
    expect((await count()).renders).toBeGreaterThan(0);

    const [device, radar] = [await context.newCDPSession(page), await page.getByTestId('radar').boundingBox()];
    const before = await token.boundingBox();
    const middle = { x: radar.x + radar.width / 2, y: radar.y + radar.height / 2 };
    const { renders } = await count(() => spinAndPinch(device, middle));
    expect(await token.boundingBox()).not.toEqual(before);
    expect(renders).toBe(0);
  });
});
