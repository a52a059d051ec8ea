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

test('a small tablet on its side shows the grown-up button, all five chapters and Earth Shield’s button', async ({
  page,
  stack,
}) => {
  await page.setViewportSize({ width: 960, height: 600 });
  await openRadar(page, stack);
  await tapInView(page, 'row-1', 'say-hello');
  await expect(page.getByTestId('visitor-grown-up')).toBeInViewport({ ratio: 0.99 });
  await tapInView(page, 'back', 'tab-library', 'hero-tiger');
  await expect(page.getByTestId('chapter-tiger-5')).toBeInViewport({ ratio: 0.99 });
  await tapInView(page, 'back', 'tab-play', 'shield-play');
});

test.describe(() => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de' });

  test('at 200% text on the smallest phone, a catch’s card shows the way on', async ({ page, stack }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await openRadar(page, stack);
    await tapInView(page, 'row-2', 'say-hello', 'back');
    await tap(page, 'row-1');
    await tapInView(page, 'say-hello');
  });

  test('with large text on the smallest phone, an arrow leads to a game’s last card', async ({ page, stack }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
    await page.goto(`${stack.url}/game/flyby-snap`);
    const arrow = page.getByTestId('more-below');
    await expect(arrow).toBeVisible();
    await expect(async () => {
      if (await arrow.count()) await arrow.click({ timeout: 2000 });
      await expect(page.getByTestId(/^card-\d/).last()).toBeInViewport({ ratio: 0.99, timeout: 500 });
    }).toPass();
  });
});

test('a Visitor’s arrow shows while its last button is cut off, and not for the margin below', async ({
  page,
  stack,
}) => {
  await page.setViewportSize({ width: 844, height: 340 });
  await page.goto(`${stack.url}/visitor/1`);
  const arrow = page.getByTestId('more-below');
  await expect(arrow).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  const cutOff = await page.getByTestId('visitor-grown-up').evaluate((button) => {
    const list = button.parentElement.parentElement;
    return button.getBoundingClientRect().bottom - list.getBoundingClientRect().bottom;
  });
  await page.setViewportSize({ width: 844, height: 340 + Math.ceil(cutOff) });
  await expect(page.getByTestId('visitor-grown-up')).toBeInViewport({ ratio: 0.99 });
  await expect(arrow).toBeHidden();
});

test('a tall phone shows all eight heroes at once', async ({ page, stack }) => {
  await page.setViewportSize({ width: 390, height: 780 });
  await openRadar(page, stack);
  await tap(page, 'tab-library');
  await expect(page.getByTestId('hero-whale')).toBeInViewport({ ratio: 0.99 });
});

test('every picture in a button lies exactly in its own box', async ({ page, stack }) => {
  await openRadar(page, stack);
  for (const [tab, button] of [
    ['tab-play', 'shield-play'],
    ['tab-radar', 'zoom-in'],
  ]) {
    await tap(page, tab);
    await page.getByTestId(button).click({ trial: true });
    const offsets = await page.locator('button div > :is(svg, img)').evaluateAll((pictures) =>
      pictures
        // A tab that is covered is not laid out.
        .filter((picture) => picture.checkVisibility() && picture.parentElement.clientLeft === 0)
        .map((picture) => picture.getBoundingClientRect().x - picture.parentElement.getBoundingClientRect().x),
    );
    expect(new Set(offsets.map((offset) => Math.round(Math.abs(offset)))), tab).toEqual(new Set([0]));
  }
});
