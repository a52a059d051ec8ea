import { expect } from '@playwright/test';
import { addDays, utcDate } from '@space-visitors/domain';
import { openRadar, saved, tap, test } from './app';
import { handOn, middleOf } from './hand';
import { giveVoice } from './voices';

test('a drag spins the Radar and never catches, and a tap still finds its visitor when zoomed', async ({
  page,
  stack,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openRadar(page, stack);
  const token = page.getByTestId('visitor-2');
  await token.hover();
  const before = await token.boundingBox();
  await page.mouse.down();
  // At a right angle to the line from Earth, wherever the visitor starts.
  const radar = await page.getByTestId('radar').boundingBox();
  const [x, y] = [before.x + before.width / 2, before.y + before.height / 2];
  const [outX, outY] = [x - radar.x - radar.width / 2, y - radar.y - radar.height / 2];
  await page.mouse.move(x - 2 * outY, y + 2 * outX, { steps: 10 });
  await page.mouse.up();
  const moved = (after) => Math.hypot(after.x - before.x, after.y - before.y);
  await expect.poll(async () => moved(await token.boundingBox())).toBeGreaterThan(20);
  await expect(page).toHaveURL(/radar$/);
  await tap(page, 'zoom-in');
  await expect.poll(async () => (await token.boundingBox()).width).toBeCloseTo(before.width * 1.5, 0);
  await tap(page, 'visitor-2');
  await expect(page.getByTestId('catch-moment')).toContainText('Juno’s book');
});

test('a drag ends wherever the mouse is let go, and only its main button catches', async ({ page, stack }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openRadar(page, stack);
  const token = page.getByTestId('visitor-2');
  await token.click({ button: 'right' });
  await page.mouse.down();
  const outside = await middleOf(page.getByTestId('tab-journal'));
  await page.mouse.move(outside.x, outside.y, { steps: 10 });
  await page.mouse.up();
  const nextFrames = () =>
    page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  await nextFrames();
  const letGo = await token.boundingBox();
  await page.mouse.move(40, 250, { steps: 10 });
  await nextFrames();
  expect(await token.boundingBox()).toEqual(letGo);
  await expect(page).toHaveURL(/radar$/);
  await expect(page.getByTestId('greeted-2')).toHaveCount(0);
});

test('two fingers pinch to zoom', async ({ page, context, stack }) => {
  await openRadar(page, stack);
  const token = page.getByTestId('visitor-2');
  await token.hover();
  const { width } = await token.boundingBox();
  const device = await context.newCDPSession(page);
  const touch = (type, apart) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 180 + side * apart, y: 300 })),
    });
  await touch('touchStart', 30);
  for (let apart = 36; apart < 150; apart += 8) await touch('touchMove', apart);
  await expect.poll(async () => (await token.boundingBox()).width).toBeGreaterThan(width * 1.3);
});

test('a hotel’s page in place of the sky leaves the saved sky alone', async ({ page, stack }) => {
  await openRadar(page, stack);
  await expect(page.getByTestId('row-1')).toBeVisible();
  stack.failSky('html-200');
  // The day after the last one that was kept.
  await page.clock.setFixedTime(Date.now() + 7 * 24 * 3_600_000);
  await page.reload();
  await expect(page.getByTestId('practice-badge')).toContainText('from yesterday');
  await expect(page.getByTestId('row-1')).toHaveText('44.8 Moons');
});

test('once the day’s story is found, the book of a hero on the practice sky says to wait', async ({ page, stack }) => {
  stack.failSky('unavailable');
  await openRadar(page, stack);
  await page.getByTestId(/^row-/).first().click();
  await tap(page, 'say-hello', 'back', 'tab-library', 'hero-whale');
  await expect(page.getByTestId('whereabouts')).toHaveText('New story tomorrow');
});

test('the day’s catch takes the book off every visitor, and midnight puts it back', async ({ page, stack }) => {
  await page.clock.install();
  await openRadar(page, stack);
  const withStory = page.getByTestId(/^(visitor|row)-[12]$/).and(page.getByLabel('Has a new story'));
  await expect(withStory).toHaveCount(4);
  await tap(page, 'row-1', 'say-hello', 'back');
  await expect(page.getByTestId('row-2')).toBeVisible();
  await expect(withStory).toHaveCount(0);
  await page.clock.fastForward('24:00:00');
  await expect(withStory).toHaveCount(4);
});

const caughtIds = async (page) => (await saved(page, 'progress'))?.caught?.visitorIds ?? [];

test('a visitor dozes until it is caught, flies to the child, and keeps its tick until midnight', async ({
  page,
  stack,
}) => {
  await page.clock.install();
  await openRadar(page, stack);
  await expect(page.getByTestId('visitor-1')).toHaveAccessibleName(/Asleep/);
  await expect(page.getByTestId('day-ticks')).toHaveAccessibleName(/0 of 2/);
  await Promise.all([page.getByTestId('catch-flight').waitFor(), tap(page, 'row-1')]);
  await tap(page, 'say-hello', 'back');
  await page.reload();
  await expect(page.getByTestId(/^greeted-/)).toHaveAttribute('data-testid', 'greeted-1');
  await expect(page.getByTestId('day-ticks')).toHaveAccessibleName(/1 of 2/);
  await page.clock.fastForward('24:00:00');
  await expect(page.getByTestId('day-ticks')).toHaveAccessibleName(/0 of 2/);
});

test('while today’s visitors are on their way, yesterday’s cannot be caught', async ({ page, stack }) => {
  await openRadar(page, stack);
  await expect(page.getByTestId('row-1')).toBeVisible();
  await page.evaluate(() => {
    const record = JSON.parse(localStorage['space-visitors/sky']);
    record.data.coming = [];
    localStorage['space-visitors/sky'] = localStorage['space-visitors/sky#copy'] = JSON.stringify(record);
  });
  await page.route('**/sky*', () => {});
  await page.clock.install({ time: Date.now() + 24 * 3_600_000 });
  await page.reload();
  await expect(page.getByTestId('on-their-way')).toBeVisible();
  await tap(page, 'row-1');
  expect(await caughtIds(page)).toEqual([]);
});

for (const [width, height] of [
  [390, 844],
  [412, 732],
  [568, 320],
]) {
  test(`at ${width}×${height} the week shows who comes next, and a peek catches nobody`, async ({ page, stack }) => {
    await page.setViewportSize({ width, height });
    await openRadar(page, stack);
    await tap(page, 'row-1', 'say-hello', 'back');
    if (height < 800) await tap(page, 'week-open');
    await expect(page.getByTestId('coming-line')).toBeInViewport();
    await tap(page, `week-day-${addDays(utcDate(Date.now()), 1)}`);
    await expect(page.getByRole('heading', { name: '2 visitors tomorrow' })).toBeVisible();
    await page.getByTestId('visitor-2').hover();
    await tap(page, 'visitor-2');
    await expect(page.getByTestId('radar-note')).toHaveText('Fox comes tomorrow!');
    await tap(page, 'back-to-today');
    await expect(page.getByTestId('greeted-1')).toBeVisible();
    expect(await caughtIds(page)).toEqual(['1']);
  });
}

test('the guide offers Read to me and fits the smallest phone, and Skip leaves it off', async ({ page, stack }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await giveVoice(page, 'en-US');
  await page.goto(`${stack.url}/radar`);
  await expect(page.getByTestId('speaker')).toHaveText('Read to me');
  await expect(page.getByTestId('guide-skip')).toBeInViewport({ ratio: 1 });
  await tap(page, 'guide-skip');
  await expect(page.getByTestId('speaker')).toHaveAccessibleName('Read to me');
  await tap(page, 'speaker');
  await expect(page.getByTestId('speaker')).toHaveAccessibleName('Stop reading');
});

test.describe('under a child’s hands', () => {
  test.use({ hasTouch: true });

  test('Earth, the Moon and the Sun each answer with a line, and nobody is caught', async ({ page, stack }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openRadar(page, stack);
    const hand = await handOn(page);
    for (const [body, line] of [
      ['moon', '1 Moon'],
      ['sun', 'a star'],
      ['earth', 'You live here'],
    ]) {
      await hand.tap(`radar-${body}`);
      await expect(page.getByTestId('radar-note')).toContainText(line);
    }
    const [earth, fox] = [
      await middleOf(page.getByTestId('radar-earth')),
      await middleOf(page.getByTestId('visitor-2')),
    ];
    await hand.tap({ x: earth.x + (fox.x - earth.x) * 0.33, y: earth.y + (fox.y - earth.y) * 0.33 });
    await hand.tap('visitor-1');
    await expect.poll(() => caughtIds(page)).toEqual(['1']);
  });

  test('with a thumb resting on it, the Radar spins, zooms and catches, and the thumb catches nobody', async ({
    page,
    stack,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openRadar(page, stack);
    const hand = await handOn(page);
    const resting = await hand.hold('visitor-2');
    const token = page.getByTestId('visitor-1');
    const [before, { x, y }] = [await token.boundingBox(), await middleOf(page.getByTestId('radar'))];
    await hand.drag({ x: x + 150, y }, { x: x + 110, y: y + 110 });
    await expect.poll(() => token.boundingBox()).not.toEqual(before);
    expect((await token.boundingBox()).width).toBeCloseTo(before.width, 0);
    await resting.lift();

    await hand.hold();
    const near = await middleOf(page.getByTestId('visitor-1'));
    const [upper, lower] = [await hand.hold({ ...near, y: near.y - 10 }), await hand.hold({ ...near, y: near.y + 10 })];
    await hand.slide([
      [upper, { ...near, y: near.y - 70 }],
      [lower, { ...near, y: near.y + 70 }],
    ]);
    await upper.lift();
    await lower.lift();
    await expect.poll(async () => (await token.boundingBox()).width).toBeCloseTo(before.width * 2, 0);
    await hand.tap('visitor-1');
    await expect.poll(() => caughtIds(page)).toEqual(['1']);
  });

  test('a touch that stops a flick catches nobody, and the next one does', async ({ page, stack }) => {
    await page.clock.install();
    await openRadar(page, stack);
    const hand = await handOn(page);
    await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
    const { x, y } = await middleOf(page.getByTestId('radar'));
    await hand.drag({ x: x + 150, y }, { x: x + 110, y: y + 110 });
    await page.clock.runFor(1200);
    await hand.tap('visitor-2');
    await page.clock.runFor(200);
    expect(await caughtIds(page)).toEqual([]);
    await hand.tap('visitor-1');
    await page.clock.resume();
    await expect.poll(() => caughtIds(page)).toEqual(['1']);
  });

  test('turning the device under a finger on the row does not keep yesterday’s sky', async ({ page, stack }) => {
    await page.clock.install();
    await openRadar(page, stack);
    const finger = await (await handOn(page)).hold('row-1');
    await page.setViewportSize({ width: 640, height: 360 });
    await expect(page.getByTestId('row-1')).toContainText('Tiger');
    await finger.lift();
    await page.clock.fastForward('24:00:00');
    await tap(page, 'week-open');
    await expect(page.getByTestId(`week-day-${addDays(utcDate(Date.now()), 1)}`)).toContainText('Today');
    await expect(page.getByRole('heading', { name: '2 visitors today' })).toBeVisible();
  });
});
