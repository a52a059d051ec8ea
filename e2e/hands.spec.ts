import { expect } from '@playwright/test';
import { openRadar, saved, tap, test } from './app';
import { answerGate } from './gate';
import { handOn, middleOf } from './hand';
import { grant } from './plans';
import { seed } from './seeds';

test.use({ hasTouch: true });

test('buttons work beside a resting thumb, and lifting it does nothing', async ({ page, stack }) => {
  await openRadar(page, stack);
  const hand = await handOn(page);

  const atTheEdge = await hand.hold();
  await hand.tap('tab-library');
  await expect(page).toHaveURL(/library/);
  await atTheEdge.lift();

  const onAButton = await hand.hold('tab-journal');
  await hand.tap('tab-play');
  await onAButton.lift();
  await expect(page).toHaveURL(/play/);

  const finger = await hand.hold('tab-radar');
  const putDownLater = await hand.hold('tab-journal');
  await finger.lift();
  await putDownLater.lift();
  await expect(page).toHaveURL(/radar/);

  await hand.tap('tab-library');
  await expect(page).toHaveURL(/library/);
});

test('a finger that slides off a button lets it go, and does not press it by coming back', async ({ page, stack }) => {
  await openRadar(page, stack);
  const hand = await handOn(page);
  const tab = page.getByTestId('tab-library');
  const middle = await middleOf(tab);
  const finger = await hand.hold('tab-library');
  await expect(tab).toHaveCSS('scale', '0.96');
  await finger.slideTo({ x: middle.x, y: middle.y - 60 });
  await expect(tab).toHaveCSS('scale', 'none');
  await finger.slideTo(middle);
  await finger.lift();
  await expect(tab).toHaveAttribute('aria-selected', 'false');
});

test('a button springs back once a finger or the mouse has let it go', async ({ page, stack }) => {
  await openRadar(page, stack);
  const button = page.getByTestId('zoom-out');
  const finger = await (await handOn(page)).hold('zoom-out');
  await expect(button).toHaveCSS('scale', '0.96');
  await finger.lift();
  await expect(button).toHaveCSS('scale', 'none');
  await button.hover();
  await page.mouse.down();
  await expect(button).toHaveCSS('scale', '0.96');
  await page.mouse.up();
  await expect(button).toHaveCSS('scale', 'none');
});

test('a button answers the keyboard and a bare click', async ({ page, stack }) => {
  await openRadar(page, stack);
  await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
  await page.getByTestId('tab-library').evaluate((tab) => tab.click());
  await expect(page).toHaveURL(/library/);
  await page.getByTestId('tab-play').press('Enter');
  await expect(page).toHaveURL(/play/);
});

async function pointToTap(page, testID) {
  await page.getByTestId(testID).last().click({ trial: true });
  return middleOf(page.getByTestId(testID).last());
}

/** Stops the page's clock, so that the gap between taps is exact however busy the computer is. */
async function tapEvery(page, ms, points) {
  await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (const { x, y } of points) {
    await page.mouse.click(x, y);
    await page.clock.runFor(ms);
  }
  await page.clock.resume();
}

test('a list scrolls with the finger beside a resting thumb, and the page does not zoom', async ({ page, stack }) => {
  await page.goto(`${stack.url}/grown-ups`);
  await answerGate(page);
  const hand = await handOn(page);
  const top = async () => (await page.getByTestId('language-en').boundingBox()).y;
  await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
  const before = await top();
  const thumb = await hand.hold();
  const finger = await hand.hold({ x: 200, y: 500 });
  await finger.slideTo({ x: 200, y: 300 });
  await expect.poll(top).toBeCloseTo(before - 200, -1);
  await finger.lift();
  await thumb.lift();
  expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
});

test('quick taps on two switches both count, and a double tap on one counts once', async ({ page, stack }) => {
  await page.clock.install();
  await page.goto(`${stack.url}/grown-ups`);
  await answerGate(page);
  await pointToTap(page, 'calm-switch');
  const [sounds, calm] = [await pointToTap(page, 'sound-switch'), await pointToTap(page, 'calm-switch')];
  await tapEvery(page, 200, [sounds, calm, calm]);
  await expect.poll(() => saved(page, 'settings')).toMatchObject({ soundOn: false, calmMotion: true });
});

test('taps on +1, 0.3 s apart, all hop', async ({ page, stack }) => {
  await page.clock.install();
  await grant(page, { plus: true });
  await page.goto(`${stack.url}/game/moon-hops`);
  const toGo = async () => parseInt(await page.getByTestId('hops-to-go').innerText());
  const goal = await toGo();
  const hops = Math.min(8, goal - 1);
  await tapEvery(page, 300, Array(hops).fill(await pointToTap(page, 'card-0')));
  await expect.poll(toGo).toBe(goal - hops);
});

test('a second tap turns no second page, and lands nowhere on the next screen', async ({ page, stack }) => {
  await page.clock.install();
  await page.goto(`${stack.url}/book/fox`);
  const [chapter, back] = [await pointToTap(page, 'chapter-fox-1'), await pointToTap(page, 'back')];
  await tapEvery(page, 200, [chapter, back]);
  const next = await pointToTap(page, 'reader-next');
  await tapEvery(page, 200, [next, next]);
  await expect(page.getByTestId('page-dots')).toHaveAccessibleName(/^Page 1 /);
});

test('“Come back tomorrow” outlasts the taps that were steering the shield', async ({ page, stack }) => {
  await page.clock.install({ time: '2027-01-06T12:00:00Z' });
  await seed(page, { shield: { secondsUsed: { '2027-01-06': 45 } } });
  await page.goto(`${stack.url}/shield?level=1`);
  await page.getByTestId('shield-field').waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const news = page.getByTestId('shield-tomorrow');
  while (!(await news.count())) await page.clock.fastForward(500);
  await page.clock.runFor(500);
  const { x, y, width, height } = await page.getByTestId('shield-other-game').boundingBox();
  for (let taps = 0; taps < 6; taps++) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(600);
  }
  await expect(news).toBeVisible();
  await page.clock.resume();
  await tap(page, 'shield-other-game');
  await expect(page).toHaveURL(/space-memory/);
});
