import { expect } from '@playwright/test';
import { actionEndsAt, actorAt, actorsOf, PICTURE_SIDE } from '@space-visitors/domain';
import foxOne from '@space-visitors/stories/packed/chapters/fox-1.json';
import { tap, test } from './app';
import { seed } from './seeds';

const { scene } = foxOne.pages[0];
const middleOf = ({ box: [x, y, width, height] }) => [x + width / 2, y + height / 2];
const opener = actorsOf(scene).find(({ opens }) => opens);
const answerer = actorsOf(scene).find((actor) => actorAt(scene, ...middleOf(actor)) === actor);

/** Opens the first page, and gives the durations of the motions that have started in it and play once. */
async function openFirstPage(page, stack) {
  await page.addInitScript(() => {
    window.played = [];
    const { animate } = Element.prototype;
    Element.prototype.animate = function (keyframes, timing) {
      if (timing.iterations === 1) window.played.push(timing.duration);
      return animate.call(this, keyframes, timing);
    };
  });
  await page.goto(`${stack.url}/read/fox/1`);
  await tap(page, 'reader-next');
  await expect(page.getByTestId('reader-text')).toContainText(foxOne.pages[0].text.en.slice(0, 4));
  return () => page.evaluate(() => window.played);
}

test('a page plays its opening, and an actor answers each tap', async ({ page, stack }) => {
  const played = await openFirstPage(page, stack);
  await expect.poll(played).toContain(actionEndsAt(opener.opens));
  const { width } = await page.getByTestId('living-page').boundingBox();
  const [x, y] = middleOf(answerer).map((at) => (at * width) / PICTURE_SIDE);
  for (let taps = 0; taps < 2; taps++) {
    await page.evaluate(() => (window.played = []));
    await expect(async () => {
      await page.getByTestId('living-page').click({ position: { x, y } });
      expect(await played()).toContain(actionEndsAt(answerer.tap));
    }).toPass();
  }
});

test('calm motion plays a page at half speed', async ({ page, stack }) => {
  await seed(page, { settings: { calmMotion: true } });
  await expect.poll(await openFirstPage(page, stack)).toContain(2 * actionEndsAt(opener.opens));
});

test('reduce-motion shows the whole still picture', async ({ page, stack }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const played = await openFirstPage(page, stack);
  const outlines = [...foxOne.pages[0].picture.matchAll(/ d="([^"]*)"/g)].map(([, d]) => d);
  const drawn = page.locator('[data-testid=reader-sheet]:not([inert]) svg').first().locator('path');
  await expect.poll(() => drawn.evaluateAll((all) => all.map((path) => path.getAttribute('d')))).toEqual(outlines);
  expect(await played()).toEqual([]);
});
