import { expect } from '@playwright/test';
import { addDays, ANIMALS, DAY_MS, daysBetween, diameterRange, utcDate } from '@space-visitors/domain';
import { openRadar, tap, test, whenInstalled } from './app';
import { answerGate } from './gate';

const today = utcDate(Date.now());
const idOn = (date) => 100 + daysBetween(today, date);
const metresOn = (date) => (diameterRange(ANIMALS.at(daysBetween(today, date) % ANIMALS.length)).min ?? 0) + 10;

test.use({ timezoneId: 'UTC', stackOptions: { days: (date) => [{ id: idOn(date), metres: metresOn(date) }] } });

test('packed for a trip and with the server gone, each of five days brings its visitors and a new chapter', async ({
  page,
  context,
  stack,
}) => {
  await openRadar(page, stack);
  await tap(page, 'gear');
  await answerGate(page);
  await tap(page, 'download-all');
  await expect(page.getByTestId('download-all-done')).toBeVisible({ timeout: 60_000 });
  await tap(page, 'back');
  await whenInstalled(page);
  await stack.close();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  for (const day of [1, 2, 3, 4, 5]) {
    await page.clock.setSystemTime(`${addDays(today, day)}T12:00:00Z`);
    await page.reload();
    await expect(page.getByTestId(/^visitor-\d+$/)).toHaveCount(1);
    await expect(page.getByTestId(`visitor-${100 + day}`)).toBeVisible();
    await expect(page.getByTestId('practice-badge')).toBeVisible();
    await tap(
      page,
      `row-${100 + day}`,
      'say-hello',
      'back',
      'tab-library',
      `hero-${ANIMALS[day]}`,
      `chapter-${ANIMALS[day]}-2`,
    );
    const { title, pages } = require(`../stories/packed/chapters/${ANIMALS[day]}-2.json`);
    await expect(page.getByTestId('reader-text')).toHaveText(title.en);
    await tap(page, 'reader-next');
    await expect(page.getByTestId('reader-text')).toHaveText(pages[0].text.en, { useInnerText: true });
    await page.goto(`${stack.url}/radar`);
  }
});

test('a device three days out gets the live sky, and the grown-up is told', async ({ page, stack }) => {
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await openRadar(page, stack);
  await expect(page.getByTestId('visitor-100')).toBeVisible();
  await expect(page.getByTestId('practice-badge')).toHaveCount(0);
  await tap(page, 'gear');
  await answerGate(page);
  await expect(page.getByTestId('clock-note')).toContainText('date looks wrong');
  await tap(page, 'back', 'row-100', 'say-hello');
  await expect(page.getByTestId('visitor-distance')).toHaveText(/^[\d.]+ Moons away/);
});
