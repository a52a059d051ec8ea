import { expect } from '@playwright/test';
import { openRadar, test } from './app';
import { handOn } from './hand';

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

test('a button answers the keyboard and a bare click', async ({ page, stack }) => {
  await openRadar(page, stack);
  await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
  await page.getByTestId('tab-library').evaluate((tab) => tab.click());
  await expect(page).toHaveURL(/library/);
  await page.getByTestId('tab-play').press('Enter');
  await expect(page).toHaveURL(/play/);
});
