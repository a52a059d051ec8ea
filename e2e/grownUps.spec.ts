import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { DAY_MS, DEFAULT_SETTINGS } from '@space-visitors/domain';
import { openRadar, tap, test, unlock } from './app';
import { answerGate } from './gate';
import { grant, PURCHASES_KEY } from './plans';
import { seed } from './seeds';

const GROWN_UP_SCREENS = /^(grown-ups|facts|postcard)-screen$/;

async function openBehindGate(page, stack, path = '/grown-ups') {
  await page.goto(stack.url + path);
  await answerGate(page);
}

async function expectGate(page) {
  await expect(page.getByTestId('gate-question')).toBeVisible();
  await expect(page.getByTestId(GROWN_UP_SCREENS)).toHaveCount(0);
}

function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('5. Chapters persist', async ({ page, stack }) => {
  const expiresAt = Date.now() + DAY_MS;
  await grant(page, { plus: true, expiresAt });
  await openRadar(page, stack);
  // The second catch of a day is one that only Plus allows.
  for (const row of ['row-1', 'row-2']) {
    await tap(page, row);
    await expect(page.getByTestId('catch-moment')).toContainText('You caught a hero!');
    await tap(page, 'say-hello', 'back');
  }
  await page.clock.setSystemTime(expiresAt + 1000);
  await page.reload();
  await tap(page, 'gear');
  await answerGate(page);
  await expect(page.getByTestId('plan-status')).toHaveText('Free');
  await expect(page.getByTestId('plan-ended')).toBeVisible();
  await tap(page, 'back', 'tab-library', 'hero-fox');
  await expect(page.getByTestId('chapter-fox-2')).toHaveAccessibleName(/Ready to read$/);
  await tap(page, 'chapter-fox-2');
  await expect(page.getByTestId('reader-text')).toHaveText(/\w/);
});

test('7. Parent gate lockout', async ({ page, stack }) => {
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await openRadar(page, stack);
  await tap(page, 'gear');
  const first = await page.getByTestId('gate-question').innerText();
  await answerGate(page, 1);
  await expect(page.getByTestId('gate-question')).not.toHaveText(first);
  await answerGate(page, 1);
  await page.reload();
  await expect(page.getByTestId('gate-prompt')).toContainText('1 try left');
  await answerGate(page, 1);
  await expect(page.getByTestId('gate-locked')).toContainText('60 seconds');

  await page.clock.setFixedTime(start + 59_000);
  await page.goto(`${stack.url}/grown-ups`);
  await expect(page.getByTestId('gate-locked')).toContainText('1 second.');
  await expect(page.getByTestId('gate-submit')).toHaveCount(0);
  await page.clock.setFixedTime(start + 60_000);
  await answerGate(page);
  await expect(page.getByTestId('grown-ups-screen')).toBeVisible();
});

test('8. Postcard', async ({ page, stack }) => {
  await openRadar(page, stack);
  await tap(page, 'row-1', 'say-hello', 'visitor-grown-up');
  await answerGate(page);
  await tap(page, 'to-postcard');
  const words = '<b>Hi Gran</b> {{name}} ';
  await page.getByTestId('postcard-message').fill(words + '👨‍👩‍👧'.repeat(70));
  await expect(page.getByTestId('postcard-count')).toHaveText('80 of 80');
  await expect(page.getByTestId('postcard-card')).toContainText(words + '👨‍👩‍👧'.repeat(80 - words.length));

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'postcard-send')]);
  expect(download.suggestedFilename()).toBe('space-postcard.png');
  const png = await readFile(await download.path());
  const card = await page.getByTestId('postcard-card').boundingBox();
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16)]).toEqual(['PNG', card.width]);
  await expect(page.getByTestId('postcard-note')).toContainText('attach it to an email');
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain('Hi Gran');
});

test('the words of a saved postcard keep their spaces', async ({ page, stack }) => {
  await page.addInitScript(() => {
    window.words = [];
    const { fillText } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
      if (/\w/.test(text)) window.words.push({ y, left: x, right: x + this.measureText(text).width });
      fillText.call(this, text, x, y);
    };
  });
  await openRadar(page, stack);
  await tap(page, 'row-1', 'say-hello', 'visitor-grown-up');
  await answerGate(page);
  await tap(page, 'to-postcard');
  await Promise.all([page.waitForEvent('download'), tap(page, 'postcard-send')]);
  const words = await page.evaluate(() => window.words);
  const gaps = words.slice(1).flatMap(({ y, left }, i) => (y === words[i].y ? left - words[i].right : []));
  expect(gaps.length).toBeGreaterThan(4);
  expect(Math.min(...gaps)).toBeGreaterThan(1.5);
});

test('11. Language', async ({ page, stack }) => {
  await unlock(page, ['whale-2']);
  await openRadar(page, stack);
  await tap(page, 'tab-library', 'hero-whale', 'chapter-whale-2');
  await expect(page.getByTestId('reader-text')).toHaveText(/[a-z]/);
  await tap(page, 'back', 'back', 'gear');
  await answerGate(page);
  await expect(page.getByTestId('download-whale-2')).toContainText(/Chapter 2\d+\skB/);
  await tap(page, 'language-ja');
  await expect(page.getByTestId('grown-ups-screen')).toContainText('保護者メニュー');

  stack.failChapters('drop');
  await tap(page, 'back');
  await expect(page.getByTestId('tab-library')).toHaveText('ほんだな');
  await tap(page, 'hero-whale', 'chapter-whale-2');
  await expect(page.getByTestId('reader-text')).toHaveText(/^[^a-z]+$/);
  await page.goto(`${stack.url}/read/whale/1`);
  await tap(page, 'reader-next');
  await expect(page.getByTestId('reader-text')).toHaveText(/^ウーナは/);
});

test('in a browser, the reminder stays off and says that it needs the phone app', async ({ page, stack }) => {
  await openBehindGate(page, stack);
  await tap(page, 'reminder-switch');
  await expect(page.getByTestId('reminder-note')).toContainText('Reminders need the phone app');
  await expect(page.getByTestId('reminder-switch')).not.toBeChecked();
});

test('no link, reload, Back or Forward reaches a grown-up screen without the gate', async ({ page, stack }) => {
  for (const path of ['/grown-ups', '/grown-ups/facts/1', '/grown-ups/postcard/1']) {
    await page.goto(stack.url + path);
    await expectGate(page);
    await answerGate(page);
    await expect(page).toHaveURL(stack.url + path);
    await page.reload();
    await expectGate(page);
  }
  await openRadar(page, stack);
  await tap(page, 'gear');
  await answerGate(page);
  await expect(page.getByTestId('grown-ups-screen')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId(GROWN_UP_SCREENS)).toHaveCount(0);
  await page.goForward();
  await expectGate(page);
});

test('leaving the app ends the pass and keeps the draft', async ({ page, stack }) => {
  await openBehindGate(page, stack, '/grown-ups/postcard/1');
  await page.getByTestId('postcard-message').fill('Love from us');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expectGate(page);
  await answerGate(page);
  await expect(page.getByTestId('postcard-message')).toHaveValue('Love from us');
});

test('a full message keeps its caret, and a composition is cut only once it is over', async ({ page, stack }) => {
  await openBehindGate(page, stack, '/grown-ups/postcard/1');
  const field = page.getByTestId('postcard-message');
  const [head, tail] = ['a'.repeat(10), 'z'.repeat(68)];
  await field.fill(head + tail);
  await field.evaluate((input) => input.setSelectionRange(10, 10));
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', { text: 'うちゅうせん', selectionStart: 6, selectionEnd: 6 });
  await expect(field).toHaveValue(`${head}うちゅうせん${tail}`);
  await keyboard.send('Input.insertText', { text: '宇宙船' });
  await page.keyboard.type('xy');
  await expect(field).toHaveValue(`${head}宇宙${tail}`);
  await expect(page.getByTestId('postcard-count')).toHaveText('80 of 80');
  expect(await field.evaluate((input) => input.selectionStart)).toBe(12);
});

test('the Chinese postcard never breaks a line inside 月亮', async ({ page, stack }) => {
  await seed(page, { settings: { ...DEFAULT_SETTINGS, language: 'zh-Hans' } });
  await openBehindGate(page, stack, '/grown-ups/postcard/1');
  const distance = page.getByTestId('postcard-card').getByText('月亮');
  const linesOfMoon = await distance.evaluate((line) => {
    const [range, at] = [new Range(), line.textContent.indexOf('月亮')];
    range.setStart(line.firstChild, at);
    range.setEnd(line.firstChild, at + 2);
    return [70, 80, 95, 110, 125].map((width) => {
      line.style.width = `${width}px`;
      return range.getClientRects().length;
    });
  });
  expect(linesOfMoon).toEqual([1, 1, 1, 1, 1]);
});

test('a browser that can share files shares the postcard', async ({ page, stack }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.shared = files.map(({ name, type }) => [name, type]));
  });
  await openBehindGate(page, stack, '/grown-ups/postcard/1');
  await tap(page, 'postcard-send');
  await expect(page.getByTestId('postcard-note')).toContainText('passed to the other app');
  expect(await page.evaluate(() => window.shared)).toEqual([['space-postcard.png', 'image/png']]);
});

test.describe(() => {
  test.use({ timezoneId: 'Asia/Tokyo' });
  test('Grown-up Facts gives the official figures, in local time, and NASA’s page', async ({ page, stack }) => {
    await page.addInitScript(() => (window.open = (url) => void (window.opened = url)));
    const [answer] = await Promise.all([
      page.waitForResponse(/\/sky\?/),
      openBehindGate(page, stack, '/grown-ups/facts/1'),
    ]);
    const visitor = (await answer.json()).visitors.find(({ id }) => id === '1');
    const tokyoTime = new Date(visitor.approachAt).toLocaleTimeString('en', {
      timeZone: 'Asia/Tokyo',
      timeStyle: 'short',
    });
    await expect(page.getByTestId(/^fact-/)).toHaveText([
      visitor.designation,
      /^[\d.]+ to [\d.]+\sm$/,
      '17,221,120 km',
      '44.8 LD',
      '31,200 km/h',
      new RegExp(`${tokyoTime.replace(/\s/, '\\s')}$`),
      /^[\d,]+ days \([\d.]+ years\)$/,
      new Date(visitor.firstObservedOn).toLocaleDateString('en', { dateStyle: 'long', timeZone: 'UTC' }),
      'No',
    ]);
    await tap(page, 'nasa-link');
    await expect.poll(() => page.evaluate(() => window.opened)).toBe(visitor.infoUrl);
  });
});

test('a plan is chosen, restored, changed and cancelled, with no payment', async ({ page, stack }) => {
  await page.clock.setFixedTime('2027-01-06T12:00:00Z');
  await openBehindGate(page, stack);
  await expect(page.getByTestId('no-payment')).toContainText('This version takes no payment');
  await tap(page, 'plan-restore');
  await expect(page.getByTestId('plan-note')).toContainText('no active purchase');
  await tap(page, 'plan-monthly');
  await expect(page.getByTestId('plan-renews')).toHaveText('February 6, 2027');
  await tap(page, 'plan-restore');
  await expect(page.getByTestId('plan-note')).toContainText('restored');

  await page.clock.setFixedTime('2027-02-07T12:00:00Z');
  await expect(page.getByTestId('plan-renews')).toHaveText('March 6, 2027');
  await tap(page, 'plan-manage', 'plan-yearly');
  await expect(page.getByTestId('plan-status')).toHaveText('Plus, monthly');
  await expect(page.getByTestId('plan-next')).toHaveText('Plus, yearly');
  await expect(page.getByTestId('plan-manage')).toContainText('cancel');
  await tap(page, 'renew-switch');
  await expect(page.getByTestId('plan-note')).toContainText('cancelled');
  await expect(page.getByTestId('plan-ends')).toHaveText('March 6, 2027');
  await page.clock.setFixedTime('2027-03-06T12:00:00Z');
  await expect(page.getByTestId('plan-status')).toHaveText('Free');
});

test('with the store unreachable, Plus holds for three days past its expiry', async ({ page, stack }) => {
  await grant(page, { plus: true, legacyShield: true, expiresAt: '2027-01-06T12:00:00Z' });
  await page.addInitScript((storeKey) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === storeKey) throw new Error('Unreachable');
      return getItem.call(this, key);
    };
  }, PURCHASES_KEY);
  await page.clock.setFixedTime('2027-01-09T11:59:59Z');
  await openBehindGate(page, stack);
  await expect(page.getByTestId('plan-status')).toHaveText('Plus, monthly');
  await expect(page.getByTestId('plan-grace')).toContainText('until January 9, 2027');
  await tap(page, 'plan-restore');
  await expect(page.getByTestId('plan-note')).toContainText('could not be reached');
  await page.clock.setFixedTime('2027-01-09T12:00:00Z');
  await expect(page.getByTestId('plan-status')).toHaveText('Free');
  await expect(page.getByTestId('plan-legacy')).toHaveText('Unlimited Earth Shield');
});

test('the sound and calm motion switches are kept', async ({ page, stack }) => {
  await openBehindGate(page, stack);
  await tap(page, 'sound-switch', 'calm-switch');
  await openBehindGate(page, stack);
  await expect(page.getByTestId('sound-switch')).not.toBeChecked();
  await expect(page.getByTestId('calm-switch')).toBeChecked();
});

test.describe(() => {
  test.use({ locale: 'ja-JP' });
  test('until a grown-up chooses, the language is the device’s', async ({ page, stack }) => {
    await openBehindGate(page, stack);
    await expect(page.getByTestId('language-ja')).toBeChecked();
  });
});
