import { expect } from '@playwright/test';
import { openRadar, readToTheEnd, tap, test, unlock } from './app';
import * as audits from './audits';
import { cardLabels, leastFirst } from './player';
import { seed } from './seeds';
import { ROUTES, STATES, takeTour } from './tour';
import { giveVoice } from './voices';

async function auditEveryScreen(page, stack, locale, checks) {
  test.setTimeout(480_000);
  await Promise.all([audits.prepareAudits(page), giveVoice(page, locale)]);
  await page.goto(stack.url);
  const faults = [];
  await takeTour(page, [...ROUTES, ...STATES], async (stop) => {
    await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
    await page.evaluate(() => document.fonts.ready);
    for (const check of checks) faults.push(...(await check(page)).map((fault) => `${stop}: ${fault}`));
  });
  expect(faults).toEqual([]);
}

for (const [width, height, locale] of [
  [360, 640, 'ja'],
  [1180, 820, 'ko'],
]) {
  test.describe(() => {
    test.use({ viewport: { width, height }, locale, contextOptions: { reducedMotion: 'reduce' } });

    test(`at ${width}×${height} in ${locale}, every screen passes axe, is labelled, can be touched and keeps still`, ({
      page,
      stack,
    }) =>
      auditEveryScreen(page, stack, locale, [
        audits.runningAnimations,
        audits.axeFindings,
        audits.faintTexts,
        audits.untranslatedLabels,
        audits.smallTargets,
        audits.unreachableControls,
      ]));
  });
}

test.describe(() => {
  test.use({ locale: 'de', contextOptions: { reducedMotion: 'reduce' } });

  /** Labels with no room to double. docs/look.md says where each is given in full. */
  const REPEATED = ['tab-', 'row-', 'week-day-', 'coming-line', 'postcard-card']
    .map((id) => `[data-testid^=${id}]`)
    .join();

  test('at 200% text in German, every screen can be read and used on a small phone', async ({ page, stack }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await auditEveryScreen(page, stack, 'de', [
      audits.axeFindings,
      audits.spoiltTexts,
      audits.unreachableControls,
      () => audits.cappedTexts(page, REPEATED),
    ]);
  });

  test('at 320 wide with large text, a shared device’s titles stay whole, and an arrow leads to hidden words', async ({
    page,
    stack,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
    await Promise.all([audits.prepareAudits(page), giveVoice(page, 'de')]);
    await seed(page, { explorers: { numbers: [1, 2], lastPicked: 1, removed: [] } });
    const arrow = page.getByTestId('more-below');
    const followTheArrow = () =>
      expect(async () => {
        if (await arrow.count()) await arrow.click({ timeout: 2000 });
        expect(await arrow.count()).toBe(0);
      }).toPass({ intervals: [100] });

    await page.goto(`${stack.url}/radar`);
    await expect(arrow).toBeVisible();
    await followTheArrow();
    await tap(page, 'guide-skip');
    for (const tab of ['journal', 'library', 'play', 'radar']) {
      await tap(page, `tab-${tab}`);
      await page.getByTestId(`${tab}-screen`).waitFor();
      await page.evaluate(() => document.fonts.ready);
      expect((await audits.spoiltTexts(page)).filter((fault) => fault.endsWith('is broken'))).toEqual([]);
    }
    await tap(page, 'row-1', 'say-hello');
    await expect(arrow).toBeVisible();
    await followTheArrow();
    await expect(page.getByTestId('visitor-grown-up')).toBeInViewport();
  });
});

test('the Radar drifts and the heroes move, until the device asks for less motion', async ({ page, stack }) => {
  const placesOver30Frames = () =>
    page.getByTestId('visitor-1').evaluate(async (token) => {
      const places = new Set();
      for (let frame = 0; frame < 30; frame++) {
        await new Promise(requestAnimationFrame);
        places.add(JSON.stringify(token.getBoundingClientRect()));
      }
      return places.size;
    });
  const animations = () => page.evaluate(() => document.getAnimations().length);
  await openRadar(page, stack);
  await expect.poll(placesOver30Frames).toBeGreaterThan(1);
  expect(await animations()).toBeGreaterThan(0);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(animations).toBe(0);
  await expect.poll(placesOver30Frames).toBe(1);
});

test('a keyboard does the core job, shows where it is and never strays under a dialog or onto another tab', async ({
  page,
  stack,
}) => {
  const focused = () => page.evaluate(() => document.activeElement.dataset.testid);
  /** Every stop of one round of the Tab key. */
  async function tabStops() {
    const stops = new Set();
    for (let press = 0; press < 20; press++) {
      await page.keyboard.press('Tab');
      stops.add(await focused());
    }
    return [...stops].filter(Boolean).sort();
  }
  async function press(...testIDs) {
    for (const testID of testIDs) {
      const control = page.getByTestId(testID).last();
      await control.waitFor();
      await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
      for (let press = 0; press < 20 && (await focused()) !== testID; press++) await page.keyboard.press('Tab');
      await expect(control).toBeFocused();
      await expect(control).toBeInViewport();
      await expect(control).toHaveCSS('outline', /solid 3px/);
      await page.keyboard.press('Enter');
    }
  }
  const TABS = ['tab-journal', 'tab-library', 'tab-play', 'tab-radar'];

  await page.goto(stack.url);
  await press('start');
  await page.getByTestId('guide').waitFor();
  expect(await tabStops()).toEqual(['guide-next', 'guide-skip', ...TABS]);
  await press('guide-skip', 'tab-library', 'tab-radar');
  expect(await tabStops()).toEqual([
    'day-ticks',
    'gear',
    'row-1',
    'row-2',
    ...TABS,
    'week-open',
    'zoom-in',
    'zoom-out',
  ]);

  await press('row-1');
  await page.getByTestId('catch-moment').waitFor();
  await expect(page.locator('[inert]').getByTestId('follow')).toBeAttached();
  expect(await tabStops()).toEqual(['catch-read', 'say-hello']);
  await press('say-hello', 'follow', 'visitor-read');
  await readToTheEnd(page, (_, testID) => press(testID));
  await press('back', 'back', 'tab-library');
  await expect(page.getByTestId('hero-tiger')).toHaveAccessibleName(/2 of 5 chapters open, 1 finished/);
});

test('a catch, a hint and each turn of a download reach the live region', async ({ page, stack }) => {
  const heard = [];
  await page.exposeFunction('hear', (line) => heard.push(line));
  await unlock(page, ['whale-2']);
  await openRadar(page, stack);
  await page.locator('[aria-live=polite]').evaluate((region) => {
    const tell = (changes) => changes.forEach(({ addedNodes: [line] }) => line && window.hear(line.textContent));
    new MutationObserver(tell).observe(region, { childList: true });
  });
  const hears = (...lines) => expect.poll(() => heard).toEqual(expect.arrayContaining(lines));

  await tap(page, 'row-1');
  await hears(expect.stringMatching(/^You caught a hero! \w+ brought you a chapter of Tavi’s book/));

  await tap(page, 'say-hello', 'back', 'tab-play', 'free-game-4');
  await page.getByTestId('card-0').waitFor();
  await tap(page, `card-${leastFirst(await cardLabels(page))[0]}`);
  await hears('Good try! Bigger visitors have more gold steps.');

  const request = page.waitForRequest(/\/chapters\//);
  const held = [];
  await page.route(/\/chapters\//, (route) => held.push(route), { times: 1 });
  await tap(page, 'back', 'tab-library', 'hero-whale', 'chapter-whale-2');
  await request;
  await hears('Your story is on its way');
  await expect(page.getByRole('progressbar').locator('div'), 'an empty bar').toHaveCount(0);
  await held[0].abort();
  await hears('Needs internet — try later');
  await tap(page, 'reader-retry');
  await hears('Your story is ready', 'The Rolling Planet');
});
