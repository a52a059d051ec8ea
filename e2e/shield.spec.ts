import { expect } from '@playwright/test';
import { NEW_SHIELD_RECORD } from '@space-visitors/domain';
import { saved, tap, test } from './app';
import { handOn, middleOf } from './hand';
import { grant } from './plans';
import { seed } from './seeds';

const NOON = new Date(new Date().setUTCHours(12, 0, 0, 0));
const TODAY = NOON.toISOString().slice(0, 10);

/** Opens the game, then stops the clock, so that only `pass` moves it. */
async function openShield(page, stack) {
  await page.clock.install({ time: NOON });
  await page.goto(`${stack.url}/shield`);
  await page.getByTestId('shield-play').waitFor();
  await page.clock.pauseAt(NOON.getTime() + 600_000);
}

async function reopenShield(page) {
  await page.clock.resume();
  await page.reload();
  await page.getByTestId('shield-play').waitFor();
  await page.clock.pauseAt(NOON.getTime() + 1_200_000);
}

async function startLevel(page) {
  await page.clock.runFor(1000);
  await tap(page, 'shield-play');
  // The field is measured in a timer.
  while (!(await page.getByTestId('shield').isVisible())) await page.clock.runFor(1);
}

async function pass(page, seconds) {
  for (let half = 0; half < seconds * 2; half++) await page.clock.fastForward(500);
}

/** Taps the ring where the next visitor will arrive, until `isDone`. */
async function followTheRing(page, isDone) {
  while (!(await isDone())) {
    const box = await page.evaluate(() =>
      document.querySelector('[data-testid=shield-target]')?.getBoundingClientRect().toJSON(),
    );
    if (box) await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
    await pass(page, 0.5);
  }
}

test('6. Earth Shield limit', async ({ page, stack }) => {
  await openShield(page, stack);
  await startLevel(page);
  await pass(page, 59.5);
  await expect(page.getByTestId('shield-field')).toBeVisible();
  await pass(page, 1);
  await expect(page.getByTestId('shield-tomorrow')).toContainText('Come back tomorrow');
  await expect(page.getByTestId('shield-field')).toHaveCount(0);

  await page.evaluate(() => localStorage.clear());
  await grant(page, { legacyShield: true });
  await reopenShield(page);
  await startLevel(page);
  await pass(page, 65);
  await expect(page.getByTestId('shield-field')).toBeVisible();
  await expect(page.getByTestId('shield-tomorrow')).toHaveCount(0);
});

test('once the minute is spent, neither a link nor the map starts a level until the next day', async ({
  page,
  stack,
}) => {
  await seed(page, { shield: { secondsUsed: { [TODAY]: 60 } } });
  await page.clock.setFixedTime(NOON);
  await page.goto(`${stack.url}/shield?level=1`);
  await tap(page, 'shield-other-game');
  await expect(page.getByTestId('game-screen')).toContainText('Space Memory');
  await tap(page, 'back', 'tab-play');
  await expect(page.getByTestId('shield-map').getByTestId('shield-tomorrow')).toContainText('Come back tomorrow');
  await expect(page.getByTestId('shield-play')).toHaveCount(0);

  await page.clock.setFixedTime(NOON.getTime() + 24 * 3_600_000);
  await tap(page, 'shield-play');
  await expect(page.getByTestId('shield-field')).toBeVisible();
});

test('with Plus, play goes on past the minute', async ({ page, stack }) => {
  await seed(page, { shield: { secondsUsed: { [TODAY]: 58 } } });
  await grant(page, { plus: true });
  await openShield(page, stack);
  await startLevel(page);
  await pass(page, 5);
  await expect(page.getByTestId('shield-field')).toBeVisible();
  expect((await saved(page, 'shield')).secondsUsed).toEqual({ [TODAY]: 60 });
});

test('a restart gives no extra time, and the level carries on the next day', async ({ page, stack }) => {
  await seed(page, { shield: { secondsUsed: { [TODAY]: 40 } } });
  await openShield(page, stack);
  await startLevel(page);
  await followTheRing(page, async () => (await saved(page, 'shield')).nudged?.[1] === 2);
  const used = (await saved(page, 'shield')).secondsUsed[TODAY];
  expect(used).toBeGreaterThanOrEqual(49);

  await reopenShield(page);
  await expect(page.getByTestId('shield-progress')).toHaveAccessibleName('2 of 8 safely past');
  await startLevel(page);
  await pass(page, 60.5 - used);
  await expect(page.getByTestId('shield-tomorrow')).toBeVisible();

  await page.clock.fastForward(24 * 3_600_000);
  await expect(page.getByTestId('shield-play')).toHaveText('Keep going');
  await expect(page.getByTestId('shield-progress')).toHaveAccessibleName('2 of 8 safely past');
});

test('the minute waits while the game is paused or in the background', async ({ page, stack }) => {
  const hide = (isHidden) =>
    page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isHidden ? 'hidden' : 'visible',
    );
  await openShield(page, stack);
  for (const [stop, used] of [
    [() => tap(page, 'shield-pause'), 3],
    [() => hide(true), 5],
  ]) {
    await startLevel(page);
    await page.clock.runFor(2300);
    await stop();
    await expect(page.getByTestId('shield-waiting')).toBeVisible();
    await page.clock.fastForward(300_000);
    await hide(false);
    expect((await saved(page, 'shield')).secondsUsed).toEqual({ [TODAY]: used });
  }
});

test('a pause keeps each visitor where it was, and one after the last nudge shows the win', async ({ page, stack }) => {
  await seed(page, { shield: { ...NEW_SHIELD_RECORD, nudged: { 1: 7 } } });
  await openShield(page, stack);
  await startLevel(page);
  await page.clock.runFor(4000);
  const before = await middleOf(page.getByTestId('flyer-coming'));
  await tap(page, 'shield-pause');
  await expect(page.getByTestId('shield-waiting')).toContainText(/pretend.*Real visitors pass safely/s);
  await startLevel(page);
  const after = await middleOf(page.getByTestId('flyer-coming'));
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(15);

  await followTheRing(page, async () => (await saved(page, 'shield')).levelsWon === 1);
  await tap(page, 'shield-pause');
  await expect(page.getByTestId('shield-won')).toContainText('Level 1 done!');
});

test('"Next level" does not start with too little time for one visitor', async ({ page, stack }) => {
  await seed(page, { shield: { ...NEW_SHIELD_RECORD, nudged: { 1: 7 }, secondsUsed: { [TODAY]: 50 } } });
  await openShield(page, stack);
  await startLevel(page);
  await followTheRing(page, () => page.getByTestId('shield-won').isVisible());
  expect((await saved(page, 'shield')).secondsUsed[TODAY]).toBeLessThan(60);
  await page.clock.runFor(1000);
  await tap(page, 'shield-play');
  await expect(page.getByTestId('shield-tomorrow')).toBeVisible();
});

test.describe(() => {
  test.use({ hasTouch: true });
  test('a thumb that holds the device takes no part in steering', async ({ page, stack }) => {
    await grant(page, { legacyShield: true });
    await page.goto(`${stack.url}/shield?level=1`);
    const shieldX = async () => Math.round((await middleOf(page.getByTestId('shield'))).x);
    await expect.poll(shieldX).toBe(180);
    const hand = await handOn(page);
    const thumb = await hand.hold();
    await hand.drag({ x: 180, y: 400 }, { x: 290, y: 400 });
    await expect.poll(shieldX).toBe(290);
    await hand.tap({ x: 120, y: 400 });
    await expect.poll(shieldX).toBe(120);
    await thumb.lift();
    await hand.tap('shield-right');
    await expect.poll(shieldX).toBe(188);
  });
});

test('a missed visitor comes round again, and the won level puts its sticker in the Journal', async ({
  page,
  stack,
}) => {
  await openShield(page, stack);
  await startLevel(page);
  await pass(page, 6);
  await expect(page.getByTestId('hint')).toHaveText('Good try! It will come around again.');
  await followTheRing(page, () => page.getByTestId('shield-won').isVisible());
  await expect(page.getByTestId('shield-won')).toContainText('Level 1 done!');

  await page.clock.resume();
  await tap(page, 'pick-game');
  await expect(page.getByTestId('shield-reward')).toContainText('Win level 2 to get it!');
  await expect(page.getByTestId('shield-level-3')).toBeDisabled();
  await tap(page, 'tab-journal');
  await expect(page.getByTestId('entry-shield-1')).toHaveText('Level 1');
});

test('the shield follows a drag, a tap and the arrow buttons, with reduce-motion too', async ({ page, stack }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await grant(page, { legacyShield: true });
  await page.goto(`${stack.url}/shield?level=9`);
  await expect(page.getByRole('heading', { name: 'Level 1' })).toBeVisible();
  const shieldX = async () => Math.round((await middleOf(page.getByTestId('shield'))).x);
  await expect.poll(shieldX).toBe(180);

  await page.mouse.move(180, 400);
  await page.mouse.down();
  await page.mouse.move(290, 380, { steps: 8 });
  await expect.poll(shieldX).toBe(290);
  await page.mouse.up();
  await page.mouse.click(70, 300);
  await expect.poll(shieldX).toBe(70);
  await tap(page, 'shield-right');
  await expect.poll(shieldX).toBe(138);

  const isOnTheWay = (flyers) => flyers.some((flyer) => Math.abs(flyer.getBoundingClientRect().y - 220) < 60);
  await expect.poll(() => page.getByTestId('flyer-coming').evaluateAll(isOnTheWay), { intervals: [200] }).toBe(true);
});

test('on a phone held sideways, the next reward is in view and the hint leaves the lanes clear', async ({
  page,
  stack,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto(`${stack.url}/play`);
  for (const id of ['shield-reward', 'shield-play']) await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  await tap(page, 'shield-play');
  const hint = await page.getByTestId(/^(instruction|hint)$/).boundingBox();
  const field = await page.getByTestId('shield-field').boundingBox();
  expect(hint.x + hint.width).toBeLessThan((field.width - field.height) / 2);

  await page.setViewportSize({ width: 568, height: 320 });
  await expect(async () => {
    const words = await page.getByTestId(/^(instruction|hint)$/).boundingBox();
    expect(words.y + words.height).toBeLessThan((await page.getByTestId('shield-target').boundingBox()).y);
  }).toPass();
});
