import { expect } from '@playwright/test';
import { openRadar, tap, test } from './app';
import * as audits from './audits';
import { answerGate } from './gate';
import { handOn } from './hand';

const SCENES = ['stage-size', 'stage-distance', 'stage-speed', 'stage-path'];

test.use({ hasTouch: true });

test('no scene plays under the catch card, and each starts when it is picked', async ({ page, stack }) => {
  const playing = () => page.getByTestId('stage').evaluate((stage) => stage.getAnimations({ subtree: true }).length);
  await openRadar(page, stack);
  await tap(page, 'row-1');
  await expect(page.getByTestId('catch-moment')).toBeVisible();
  expect(await playing()).toBe(0);
  await tap(page, 'say-hello');
  await expect.poll(playing).toBeGreaterThan(5);
  await expect(page.getByTestId('stage').getByRole('img')).toHaveAccessibleName('A real space rock, 13 buses long!');

  await tap(page, 'stage-speed');
  await expect(page.getByTestId('stage')).not.toContainText('312');
  await tap(page, 'race-start');
  await expect(page.getByTestId('stage')).toContainText('312');
});

test.describe(() => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a step or a drag moves through time, with a thumb resting on the stage', async ({ page, stack }) => {
    await page.goto(`${stack.url}/visitor/1`);
    await tap(page, 'stage-path');
    const shown = page.getByTestId('time-shown');
    await expect(shown).toHaveText(/^Closest44.8 Moons$/);
    const stage = await page.getByTestId('stage').boundingBox();
    const hand = await handOn(page);
    await hand.hold({ x: stage.x + 20, y: stage.y + 60 });
    await hand.tap('time-later');
    await expect(shown).toHaveText(/^\w+ \d{4}\d+ Moons$/);
    const y = stage.y + stage.height / 2;
    await hand.drag({ x: stage.x + stage.width - 40, y }, { x: stage.x + 80, y });
    await expect(shown).toHaveText(/^\w+ \d{4}$/);
  });

  test('a year on and offline, a visitor says where it is now', async ({ page, stack }) => {
    await openRadar(page, stack);
    await tap(page, 'row-1', 'say-hello');
    await expect(page.getByTestId('visitor-distance')).toHaveText('44.8 Moons away');
    await expect(page.getByTestId('visitor-now')).toHaveCount(0);
    await page.route('**/sky*', (route) => route.abort());
    await page.clock.setFixedTime(Date.now() + 365 * 86_400_000);
    await page.reload();
    await expect(page.getByTestId('visitor-now')).toHaveText(/^About [\d,]+0 Moons away now, and (coming|flying)/);
    await expect(page.getByTestId('visitor-distance')).toHaveText('Passed by 44.8 Moons away');
  });

  test('Grown-up Facts gives the orbit’s figures and the key to the animals', async ({ page, stack }) => {
    await page.goto(`${stack.url}/visitor/1`);
    await tap(page, 'visitor-grown-up');
    await answerGate(page);
    await expect(page.getByTestId('fact-period')).toHaveText(/^[\d,]+ days \([\d.]+ years?\)$/);
    await expect(page.getByTestId('fact-firstObserved')).toHaveText(/^\w+ \d+, \d{4}$/);
    await expect(page.getByTestId('size-key')).toContainText(/Under 20\sm.*100 to 200\sm.*From 1,000\sm/);
  });
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  test.describe(() => {
    test.use({ viewport: { width, height }, locale: 'de', contextOptions: { reducedMotion: 'reduce' } });

    test(`at ${width}×${height} each scene is still and labelled, with Read and Follow in view`, async ({
      page,
      stack,
    }) => {
      await audits.prepareAudits(page);
      await page.goto(`${stack.url}/visitor/1`);
      for (const scene of SCENES) {
        await tap(page, scene);
        await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
        for (const testID of [...SCENES, 'stage', 'follow', 'visitor-read']) {
          await expect(page.getByTestId(testID)).toBeInViewport({ ratio: 0.99 });
        }
        for (const audit of [audits.axeFindings, audits.smallTargets, audits.spoiltTexts, audits.runningAnimations]) {
          expect(await audit(page), scene).toEqual([]);
        }
      }
    });
  });
}
