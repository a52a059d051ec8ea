import { expect } from '@playwright/test';
import { addCounters } from '../bench/app/counters';
import { spinAndPinch } from '../bench/app/fingers';
import { FONTS } from '../mobile/src/constants/fonts';
import { LOCALES } from '../mobile/src/i18n/locales';
import { openRadar, tap, test } from './app';
import { seed } from './seeds';

test('the Title’s picture shows before any JavaScript has arrived', async ({ page, stack }) => {
  await page.route('**/*.js', () => {});
  await page.goto(stack.url, { waitUntil: 'commit' });
  await expect(page.locator('#splash .fox svg')).toBeInViewport();
  await expect.poll(() => page.evaluate(() => performance.getEntriesByName('first-contentful-paint').length)).toBe(1);
});

test('the visitors are drawn on at most 550 kB of compressed JavaScript, and without the books', async ({
  page,
  stack,
}) => {
  await page.route(/\/(?!entry-|page-)[^/]*\.(js|txt)$/, () => {});
  await openRadar(page, stack);
  await expect(page.getByTestId('visitor-1')).toBeVisible();
  const sizes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap((entry) => (/\.js$/.test(entry.name) ? entry.encodedBodySize : [])),
  );
  expect(sizes).toHaveLength(2);
  expect(sizes[0] + sizes[1]).toBeLessThanOrEqual(550_000);
});

/** Opens the page without the app's script. Gives the way to let it through. */
async function openSlowly(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/entry-/, (route) => released.then(() => route.continue()));
  await page.goto(url, { waitUntil: 'commit' });
  return release;
}

test('a tap on Start counts while the script loads, which waits for no other language', async ({ page, stack }) => {
  await seed(page, { settings: { language: 'ja' } });
  const release = await openSlowly(page, stack.url);
  await expect(page.getByTestId('early-start')).toHaveText(LOCALES.ja.title.start);
  await tap(page, 'early-start');
  const names = () => stack.requests.flatMap(({ url }) => /\/(\w+)[.-]\w+\.(js|woff2)$/.exec(url)?.[1] ?? []);
  await expect.poll(() => new Set(names())).toEqual(new Set(['page', 'ja', ...Object.values(FONTS.ja)]));
  release();
  await expect(page.getByTestId('guide')).toBeVisible();
  await expect(page.getByTestId('tab-radar')).toContainText(LOCALES.ja.tabs.radar);
  await expect(page.locator('#splash')).toHaveCount(0);
});

test('the Title’s Start takes the place of the early one', async ({ page, stack }) => {
  const release = await openSlowly(page, stack.url);
  await page.getByTestId('early-start').waitFor();
  const early = await page.getByTestId('early-start').boundingBox();
  release();
  const late = await page.getByTestId('start').boundingBox();
  for (const side of ['x', 'y', 'width', 'height']) expect(Math.abs(early[side] - late[side]), side).toBeLessThan(2);
});

test('screens and strings that failed to arrive say so, and come with the network', async ({
  page,
  context,
  stack,
}) => {
  await seed(page, { settings: { language: 'de' } });
  await page.route(/laterScreens|\/de-/, (route) => route.abort());
  await openRadar(page, stack);
  await tap(page, 'tab-library');
  await expect(page.getByTestId('screens-missing')).toContainText('Needs internet');
  await context.setOffline(true);
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByTestId('library-screen')).toBeVisible();
  await expect(page.getByTestId('tab-library')).toContainText(LOCALES.de.tabs.library);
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
