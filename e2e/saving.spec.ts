import { expect } from '@playwright/test';
import played from '../mobile/test/fixtures/playedFormat1.json';
import fixture from '../mobile/test/fixtures/saveFormat1.json';
import { openRadar, saved, tap, test, unlock } from './app';
import { answerGate } from './gate';

const PROGRESS = 'space-visitors/progress';
const FOX_AS_SAVED = 'Juno the Fox, 2 of 5 chapters open, 1 finished';

async function storeTexts(page, records) {
  await page.addInitScript((records) => localStorage.length === 0 && Object.assign(localStorage, records), records);
}

/** Makes a method of a browser class throw until `repair` is called. */
async function breakStorage(page, className, method) {
  await page.addInitScript(
    ([className, method]) => {
      const { prototype } = window[className];
      const working = prototype[method];
      prototype[method] = () => {
        throw new DOMException('Storage failed', 'QuotaExceededError');
      };
      window.repair = () => void (prototype[method] = working);
    },
    [className, method],
  );
}
const repair = (page) => page.evaluate(() => window.repair());
const storage = (page) => page.evaluate(() => ({ ...localStorage }));

test('a save made by playing the first release opens whole, with no backend', async ({ page, stack }) => {
  await page.clock.setFixedTime(played.playedAt);
  await page.goto(`${stack.url}/health`);
  await page.evaluate(async ({ localStorage: records, chapters }) => {
    Object.assign(localStorage, records);
    const opening = indexedDB.open('space-visitors');
    opening.onupgradeneeded = () => {
      const files = opening.result.createObjectStore('chapters');
      for (const [name, text] of Object.entries(chapters)) files.put(new TextEncoder().encode(text), name);
    };
    await new Promise((opened) => (opening.onsuccess = opened));
  }, played);
  stack.failSky('drop');
  stack.failChapters('drop');

  await page.goto(stack.url);
  await tap(page, 'start');
  for (const id of [1, 2, 3]) await expect(page.getByTestId(`visitor-${id}`)).toBeVisible();
  await expect(page.getByTestId('guide-skip')).toHaveCount(0);
  await expect(page.getByTestId('switch-explorer')).toHaveCount(0);
  await expect.poll(async () => Object.keys(await storage(page)).filter((key) => key.includes('journal'))).toEqual([]);

  await page.goto(`${stack.url}/read/fox/2`);
  // The bookmark counts the cover.
  const bookmarked = JSON.parse(played.chapters['fox-2.json']).pages[1].text.de;
  await expect(page.getByTestId('reader-text').filter({ hasText: bookmarked })).toBeInViewport();

  await page.goto(`${stack.url}/journal`);
  await tap(page, 'journal-visitors');
  await expect(page.getByTestId(/^entry-/)).toHaveCount(2);
  await expect(page.getByTestId('entry-2').getByTestId('placed-crown')).toBeVisible();
  await tap(page, 'journal-facts');
  await expect(page.getByTestId('entry-size-1')).toBeVisible();
  await tap(page, 'journal-stickers');
  await expect(page.getByTestId('entry-shield-1')).toBeVisible();

  await tap(page, 'gear');
  await answerGate(page);
  await expect(page.getByTestId('calm-switch')).toBeChecked();
  await expect(page.getByTestId('sound-switch')).not.toBeChecked();
  await expect(page.getByTestId('plan-manage')).toBeVisible();
  await expect(page.getByTestId('download-fox-2')).toBeVisible();
  await expect(page.getByTestId('save-damaged')).toHaveCount(0);

  await tap(page, 'language-en');
  await page.goto(`${stack.url}/library`);
  await expect(page.getByLabel(FOX_AS_SAVED)).toBeVisible();
  await expect(page.getByLabel(/the Tiger, 2 of 5 chapters open/)).toBeVisible();
  await page.goto(`${stack.url}/visitor/2`);
  await expect(page.getByTestId('follow')).toHaveText('Unfollow');
  await page.goto(`${stack.url}/shield?level=2`);
  await expect(page.getByText('Level 2').first()).toBeVisible();
});

test('a format 1 save opens with its chapters, heroes and follows, even with a damaged field', async ({
  page,
  stack,
}) => {
  const { data } = JSON.parse(fixture[PROGRESS]);
  await storeTexts(page, { ...fixture, [PROGRESS]: JSON.stringify({ format: 1, data: { ...data, unlockedAt: 7 } }) });
  await page.goto(`${stack.url}/library`);
  await expect(page.getByLabel(FOX_AS_SAVED)).toBeVisible();
  await expect(page.getByLabel('Oona the Whale, 1 of 5 chapters open')).toBeVisible();
  await page.goto(`${stack.url}/visitor/2`);
  await expect(page.getByTestId('follow')).toHaveText('Unfollow');
  expect((await saved(page, 'progress')).unlockedAt).toEqual(data.unlockedAt);
});

test('while the save cannot be read, the app says so and writes nothing; then it opens by itself', async ({
  page,
  stack,
}) => {
  await storeTexts(page, fixture);
  await breakStorage(page, 'Storage', 'getItem');
  await page.goto(`${stack.url}/library`);
  await expect(page.getByTestId('save-trouble')).toContainText('Your stories are safe');
  expect(await storage(page)).toEqual(fixture);
  await repair(page);
  await expect(page.getByLabel(FOX_AS_SAVED)).toBeVisible();
});

test('on a full disk a catch works, the failure shows, and the catch is stored once there is room', async ({
  page,
  stack,
}) => {
  await breakStorage(page, 'Storage', 'setItem');
  await openRadar(page, stack);
  await tap(page, 'row-1');
  await expect(page.getByTestId('catch-moment')).toBeVisible();
  await expect(page.getByTestId('unsaved-notice')).toContainText('make room');
  await repair(page);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByTestId('unsaved-notice')).toHaveCount(0);
  expect((await saved(page, 'progress')).unlockedAt).toHaveProperty('tiger-2');
});

test('a download onto a full disk is read all the same, and is kept once there is room', async ({ page, stack }) => {
  await unlock(page, ['whale-2']);
  await breakStorage(page, 'IDBObjectStore', 'put');
  await page.goto(`${stack.url}/read/whale/2`);
  await expect(page.getByTestId('reader-no-room')).toBeVisible();
  expect(await saved(page, 'downloads')).toBeUndefined();
  await repair(page);
  await tap(page, 'back', 'guide-skip', 'tab-library', 'hero-whale', 'chapter-whale-2');
  await expect.poll(() => saved(page, 'downloads')).toHaveProperty('whale-2');
});

test('Back cancels a download', async ({ page, stack }) => {
  await unlock(page, ['whale-2']);
  // The app's own time limits are put out of reach, so that only Back can end the request.
  await page.addInitScript(() => {
    const later = window.setTimeout;
    window.setTimeout = (run, ms, ...args) => later(run, ms >= 8000 ? 1e9 : ms, ...args);
  });
  stack.failChapters('stall-in-body');
  await page.goto(`${stack.url}/book/whale`);
  await Promise.all([page.waitForResponse(/\/chapters\//), tap(page, 'chapter-whale-2')]);
  await expect(page.getByTestId('reader-downloading')).toBeVisible();
  const [request] = await Promise.all([page.waitForEvent('requestfailed'), tap(page, 'reader-leave')]);
  expect([request.url(), request.failure().errorText]).toEqual([
    `${stack.url}/chapters/whale/2?lang=en`,
    'net::ERR_ABORTED',
  ]);
  await expect(page).toHaveURL(/book\/whale$/);
  expect(await saved(page, 'downloads')).toBeUndefined();
});

test('launch records a chapter that was stored but not recorded, and reads no other', async ({ page, stack }) => {
  await unlock(page, ['whale-2', 'whale-3']);
  for (const index of [2, 3]) {
    await page.goto(`${stack.url}/read/whale/${index}`);
    await expect(page.getByTestId('reader-text')).toBeVisible();
  }
  const downloads = await saved(page, 'downloads');
  await page.addInitScript(
    (data) => {
      const key = 'space-visitors/downloads';
      localStorage[key] = localStorage[`${key}#copy`] = JSON.stringify({ format: 1, data });
      window.reads = [];
      for (const method of ['get', 'getAll', 'openCursor']) {
        const read = IDBObjectStore.prototype[method];
        IDBObjectStore.prototype[method] = function (name) {
          window.reads.push(name);
          return read.call(this, name);
        };
      }
    },
    { 'whale-2': downloads['whale-2'] },
  );
  stack.failChapters('not-found');
  await page.goto(stack.url);
  const { localPath, bytes } = downloads['whale-3'];
  await expect.poll(() => saved(page, 'downloads')).toEqual({ ...downloads, 'whale-3': { localPath, bytes } });
  expect(await page.evaluate(() => window.reads)).toEqual(['whale-3.json']);
});

test('two tabs share one story a day, and an old tab stops at a newer version’s save', async ({
  page,
  context,
  stack,
}) => {
  await openRadar(page, stack);
  const other = await context.newPage();
  await other.goto(`${stack.url}/radar`);
  await tap(other, 'row-1', 'say-hello');
  await tap(page, 'row-2');
  await expect(page.getByTestId('story-tomorrow')).toBeVisible();
  await other.evaluate((key) => (localStorage[key] = '{"format":99}'), PROGRESS);
  await expect(page.getByTestId('save-trouble')).toContainText('update the app');
});

test('two tabs catching at the same instant both keep their catch, and one gets the story', async ({
  page,
  context,
  stack,
}) => {
  await openRadar(page, stack);
  const other = await context.newPage();
  await other.goto(`${stack.url}/radar`);
  const instant = Date.now() + 3000;
  for (const [i, tab] of [page, other].entries()) {
    await tab.getByTestId(`row-${i + 1}`).evaluate((row, instant) => {
      setTimeout(() => row.click(), instant - Date.now());
    }, instant);
  }
  for (const tab of [page, other]) await expect(tab.getByTestId('say-hello')).toBeVisible();
  await other.close();
  await page.goto(`${stack.url}/journal`);
  await expect(page.getByTestId(/^entry-/)).toHaveCount(2);
  const { heroCaughtAt, quotas } = await saved(page, 'progress');
  expect(Object.keys(heroCaughtAt).sort()).toEqual(['fox', 'tiger']);
  expect(Object.values(quotas).flatMap(({ storyHeroes }) => storyHeroes)).toHaveLength(1);
});
