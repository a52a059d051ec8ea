import { expect } from '@playwright/test';
import { addDays, DAY_MS, daysBetween, utcDate } from '@space-visitors/domain';
import { openRadar, tap, test } from './app';
import { answerGate } from './gate';

const today = utcDate(Date.now());
const idOn = (date) => 100 + daysBetween(today, date);

test.use({ timezoneId: 'UTC', stackOptions: { days: (date) => [{ id: idOn(date), metres: 800 }] } });

test('with the backend gone, a later day brings its own visitors', async ({ page, stack }) => {
  await openRadar(page, stack);
  await expect(page.getByTestId('visitor-100')).toBeVisible();
  stack.failSky('drop');
  await page.clock.setSystemTime(`${addDays(today, 5)}T12:00:00Z`);
  await page.reload();
  await expect(page.getByTestId('visitor-105')).toBeVisible();
  await expect(page.getByTestId('practice-badge')).toBeVisible();
});

test('a device three days out gets the live sky, and the grown-up is told', async ({ page, stack }) => {
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await openRadar(page, stack);
  await expect(page.getByTestId('visitor-100')).toBeVisible();
  await expect(page.getByTestId('practice-badge')).toHaveCount(0);
  await tap(page, 'gear');
  await answerGate(page);
  await expect(page.getByTestId('clock-note')).toContainText('date looks wrong');
});
