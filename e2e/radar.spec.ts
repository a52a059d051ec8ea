import { expect } from '@playwright/test';
import { openRadar, tap, test } from './app';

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
  await page.clock.setFixedTime(Date.now() + 24 * 3_600_000);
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
