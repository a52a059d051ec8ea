import { expect } from '@playwright/test';
import { breakFigures, readToTheEnd, tap, test } from './app';
import { answerGate } from './gate';
import { grant } from './plans';
import { cardLabels } from './player';
import { everyChapterRead, journalRecords, seed } from './seeds';

/** One walk through the app. Each stop is a route, the testID that shows it is open, and the steps that lead there. */
export const ROUTES = [
  ['/', 'start'],
  ['/radar', 'guide', 'start'],
  ['/radar', 'radar-screen', 'guide-skip'],
  ['/visitor/[id]', 'catch-moment', 'row-2'],
  ['/visitor/[id]', 'visitor-name', 'say-hello', 'follow'],
  ['/gate', 'gate-question', 'visitor-grown-up'],
  ['/grown-ups/facts/[id]', 'facts-screen', answerGate],
  ['/grown-ups/postcard/[id]', 'postcard-card', 'to-postcard'],
  ['/journal', 'entry-2', 'back', 'back', 'back', 'tab-journal'],
  ['/grown-ups', 'grown-ups-screen', 'gear', answerGate],
  ['/explorers', 'explorers-screen', 'explorer-add', 'back', 'switch-explorer'],
  ['/play', 'shield-map', 'explorer-1', 'tab-play'],
  ['/shield', 'flyer-coming', 'shield-play'],
  ['/game/[id]', 'game-screen', 'back', 'free-game-1'],
  ['/missions', 'missions-screen', 'back', 'open-missions'],
  ['/mission/[id]', 'instruction', 'mission-size-1'],
  ['/library', 'library-screen', 'back', 'back', 'tab-library'],
  ['/book/[animal]', 'book-screen', 'hero-fox'],
  ['/read/[animal]/[index]', 'reader-text', 'chapter-fox-1'],
];

const loseTheBackend = (page) => page.route(/\/(sky|chapters)\b/, (route) => route.abort());
const stallDownloads = (page) => page.route(/\/chapters\//, () => {});
const missTheGate = (page) => answerGate(page, 1);

/** In any language, a size card's label differs from its neighbours' by one figure. */
async function tapBySize(page, ...places) {
  await page.getByTestId('card-0').waitFor();
  const sizes = (await cardLabels(page)).map((label) => Number(label.replace(/\D/g, '')));
  const smallestFirst = [...sizes.keys()].sort((a, b) => sizes[a] - sizes[b]);
  await tap(page, ...places.map((place) => `card-${smallestFirst[place]}`));
}

/** Starts again as a family with Plus, a full Journal, every book read, no sky and one visitor to go in Earth Shield. */
async function comeBackWithPlus(page) {
  await page.evaluate(() => localStorage.clear());
  await grant(page, { plus: true });
  await seed(page, {
    ...journalRecords(4, [
      ['fact', 'distance-3'],
      ['sticker', 'book-elephant'],
    ]),
    progress: everyChapterRead(),
    preferences: { guideSeen: true },
    shield: { nudged: { 1: 7 } },
  });
  await page.goto(new URL('/radar', page.url()).href);
}

async function winTheLevel(page) {
  await expect(async () => {
    const ring = await page.evaluate(() =>
      document.querySelector('[data-testid=shield-target]')?.getBoundingClientRect().toJSON(),
    );
    if (ring) await page.mouse.click(ring.x + ring.width / 2, ring.y + ring.height / 2);
    expect(await page.getByTestId('shield-won').count()).toBe(1);
  }).toPass({ intervals: [500] });
}

async function openBrokenScreen(page) {
  await page.goto(new URL('/library', page.url()).href);
  await page.getByTestId('hero-fox').waitFor();
  await breakFigures(page);
  await tap(page, 'tab-journal');
}

/** Only a small screen folds the week away. */
async function showTheWeek(page) {
  await page.getByTestId(/^week(-open)?$/).waitFor();
  if (await page.getByTestId('week-open').count()) await tap(page, 'week-open');
}

async function peekAtTomorrow(page) {
  await page
    .getByTestId(/^week-day-/)
    .nth(1)
    .click();
}

async function chooseOwnBackup(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'backup-save')]);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'backup-restore')]);
  await chooser.setFiles(await download.path());
}

/** Goes on from the end of `ROUTES`, to what the routes show only at times. */
export const STATES = [
  ['/read/[animal]/[index]', 'reader-previous', 'reader-next'],
  ['/read/[animal]/[index]', 'read-on', readToTheEnd],
  ['/read/[animal]/[index]', 'reader-downloading', stallDownloads, 'read-on'],
  ['/read/[animal]/[index]', 'reader-offline', 'reader-leave', loseTheBackend, 'chapter-fox-2'],
  ['/visitor/[id]', 'story-tomorrow', 'reader-leave', 'back', 'tab-radar', 'row-1'],
  ['/visitor/[id]', 'stage', 'say-hello', 'stage-distance'],
  ['/visitor/[id]', 'race-start', 'stage-speed'],
  ['/visitor/[id]', 'time-shown', 'stage-path'],
  ['/radar', 'day-report', 'back'],
  ['/radar', 'week', 'report-close', showTheWeek],
  ['/radar', 'back-to-today', peekAtTomorrow],
  ['/journal', 'journal-empty', 'back-to-today', 'tab-journal', 'journal-facts'],
  ['/grown-ups', 'explorer-warning', 'gear', answerGate, 'explorer-remove-2'],
  ['/grown-ups', 'backup-contents', 'explorer-keep', chooseOwnBackup],
  ['/grown-ups', 'backup-note', 'backup-confirm'],
  ['/gate', 'gate-locked', 'back', 'gear', missTheGate, missTheGate, missTheGate],
  ['/game/[id]', 'ask-grown-up', 'back', 'tab-play', 'plus-game-1'],
  ['/game/[id]', 'hint', 'pick-game', 'free-game-4', (page) => tapBySize(page, 0)],
  ['/game/[id]', 'next-round', (page) => tapBySize(page, 2, 1, 0)],
  ['/radar', 'practice-badge', comeBackWithPlus],
  ['/library', 'library-finale', 'tab-library'],
  ['/finale', 'finale', 'library-finale'],
  ['/journal', 'record-biggest', 'finale-done', 'tab-journal'],
  ['/journal', 'entry-distance-3', 'journal-facts'],
  ['/journal', 'decoration-tray', 'journal-stickers', 'decorate'],
  ['/game/[id]', 'clue', 'tab-play', 'free-game-2'],
  ['/game/[id]', 'card-5', 'back', 'free-game-3'],
  ['/game/[id]', 'card-2', 'back', 'plus-game-1'],
  ['/game/[id]', 'hop-goal', 'back', 'plus-game-2'],
  ['/shield', 'shield-won', 'back', 'shield-play', winTheLevel],
  ['/journal', 'error-screen', openBrokenScreen],
];

export async function takeTour(page, stops, lookAround = async (_stop) => {}) {
  for (const [route, shown, ...steps] of stops) {
    await test.step(`${route} ${shown}`, async () => {
      for (const step of steps) await (typeof step === 'string' ? tap(page, step) : step(page));
      await expect(page.getByTestId(shown).last()).toBeVisible();
      await expect(page).toHaveURL(new RegExp(`${route.replace(/\[\w+]/g, '[^/]+')}(\\?|$)`));
      await lookAround(`${route} ${shown}`);
    });
  }
}
