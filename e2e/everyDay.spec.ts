import { expect } from '@playwright/test';
import { addDays, ANIMALS, chapterKey, chaptersOf, daysBetween, seededRandom } from '@space-visitors/domain';
import tigerOne from '@space-visitors/stories/packed/chapters/tiger-1.json';
import { openRadar, tap, test } from './app';
import { seed } from './seeds';
import { expectSpoken, finishSpeaking, installVoices, voice } from './voices';

const FIRST_DAY = '2027-03-01';
const morning = (day) => Date.parse(`${addDays(FIRST_DAY, day)}T09:00:00Z`);
const TAP_PAUSE_MS = 900;

/** Four to six rocks a day, most of them small, as in NASA's feed. */
function rocksOn(date) {
  const random = seededRandom(date);
  return Array.from({ length: 4 + Math.floor(random() * 3) }, (_, i) => ({
    id: 1000 + daysBetween(FIRST_DAY, date) * 10 + i,
    metres: 10 * 130 ** (random() ** 1.6),
    moons: 0.5 + 180 * random() ** 2,
    kmh: 15_000 + 70_000 * random(),
    hasOrbit: false,
  }));
}

/** Taps, and winds the clock past the pause that guards against a second tap. */
async function tapBriskly(page, testID) {
  await page.getByTestId(testID).last().waitFor();
  await page.clock.fastForward(TAP_PAUSE_MS);
  await page.getByTestId(testID).last().dispatchEvent('click');
}

/** Catches everyone on the day's Radar, and gives what the child was shown. */
async function liveDay(page, date) {
  const rocks = rocksOn(date);
  await expect(page.getByTestId(`row-${rocks[0].id}`)).toBeAttached();
  await expect(page.getByTestId(/^greeted-/)).toHaveCount(0);
  const shown = { chapters: 0, tomorrowCards: 0, specials: [] };
  for (const { id } of rocks) {
    await expect(page.getByTestId('day-report')).toHaveCount(0);
    await tapBriskly(page, `row-${id}`);
    await page.getByTestId('visitor-name').waitFor({ state: 'attached' });
    shown.specials.push(...(await page.getByTestId('catch-special').allTextContents()));
    if (await page.getByTestId('say-hello').count()) {
      shown[(await page.getByTestId('catch-moment').count()) ? 'chapters' : 'tomorrowCards']++;
      await tapBriskly(page, 'say-hello');
    }
    await tapBriskly(page, 'back');
    await expect(page.getByTestId('visitor-screen')).toHaveCount(0);
  }
  await expect(page.getByTestId('day-report')).toContainText('You met everyone!');
  await expect(page.getByTestId('report-next')).toBeVisible();
  await expect(page.getByTestId(/^greeted-/)).toHaveCount(rocks.length);
  return { ...shown, report: await page.getByTestId('day-report').textContent() };
}

test.describe('day after day', () => {
  let now;
  test.use({ reducedMotion: 'reduce', stackOptions: { now: () => now ?? morning(0), days: rocksOn } });
  test.beforeEach(({ page }) => page.clock.install({ time: morning(0) }));
  test.afterEach(() => (now = undefined));

  test('each of 30 days has new visitors, at most one "tomorrow" card, and a report of its own', async ({
    page,
    stack,
  }) => {
    test.setTimeout(900_000);
    await openRadar(page, stack);
    const days = [];
    for (let day = 0; day < 30; day++) {
      now = morning(day);
      await page.clock.setSystemTime(now);
      days.push(await liveDay(page, addDays(FIRST_DAY, day)));
    }
    expect(new Set(days.map(({ report }) => report)).size).toBe(30);
    expect(days.filter(({ chapters, tomorrowCards }) => chapters > 1 || tomorrowCards > 1)).toEqual([]);
    const specials = days.flatMap((day) => day.specials);
    expect(specials.filter((text) => text.startsWith('Your first'))).toHaveLength(ANIMALS.length);
    expect(specials).toEqual(expect.arrayContaining(['A rare giant!', 'Closer than the Moon!', 'Your fastest yet!']));
  });

  test('a day with every book finished still has its ticks, its news and its report', async ({ page, stack }) => {
    const keys = ANIMALS.flatMap(chaptersOf).map(chapterKey);
    const all = Object.fromEntries(keys.map((key) => [key, '2027-01-01T00:00:00Z']));
    await seed(page, { progress: { unlockedAt: all, readAt: all } });
    await openRadar(page, stack);
    const { chapters, tomorrowCards, specials, report } = await liveDay(page, FIRST_DAY);
    expect([chapters, tomorrowCards]).toEqual([0, 0]);
    expect(specials).not.toEqual([]);
    expect(report).toMatch(/Biggest: .*Nearest: .*Fastest: .*Tonight’s Moon/);
  });
});

test('with every word blurred, pictures and the voice lead from Start to the end of a chapter', async ({
  page,
  stack,
}) => {
  await installVoices(page, [voice('en-US')]);
  await page.goto(stack.url);
  await page.addStyleTag({ content: '[dir="auto"] { filter: blur(8px) }' });

  async function tapPicture(testID) {
    await expect(page.getByTestId(testID).last().locator('img, svg').first()).toBeVisible();
    await tap(page, testID);
  }
  const expectToHear = (words) => expectSpoken(page).toEqual(expect.arrayContaining([expect.stringMatching(words)]));

  await tapPicture('start');
  await tapPicture('speaker');
  for (const words of [/Real space rocks/, /Drag the sky/, /Tap a visitor/]) {
    await expectToHear(words);
    await tapPicture('guide-next');
  }
  await expectToHear(/Tap one to wake it up/);
  await tapPicture('row-1');
  await expectToHear(/You caught a hero!.*brought you a chapter/s);
  await tapPicture('say-hello');
  await expectToHear(/the Tiger.*44.8 Moons away/s);
  await tapPicture('visitor-read');
  for (const text of [tigerOne.title.en, ...tigerOne.pages.map((sheet) => sheet.text.en)]) {
    await expectSpoken(page).toEqual([text]);
    await finishSpeaking(page);
    await expect(page.getByTestId('turn-invitation')).toBeVisible();
    await tapPicture('reader-next');
  }
  await expectToHear(/You finished the chapter!/);
});
