import { expect } from '@playwright/test';
import { DEFAULT_SETTINGS } from '@space-visitors/domain';
import whaleOne from '@space-visitors/stories/packed/chapters/whale-1.json';
import whaleTwo from '@space-visitors/stories/packed/chapters/whale-2.json';
import { tap, test, unlock } from './app';
import { answerGate } from './gate';
import { expectSpoken, finishSpeaking, installVoices, reachCharacter, voice } from './voices';

const PAGES = whaleOne.pages.map(({ text }) => text.en);

async function startReading(page, stack) {
  await installVoices(page, [voice('en-US', false), voice('en-GB'), voice('de-DE')]);
  await page.goto(`${stack.url}/book/whale`);
  await tap(page, 'chapter-whale-1');
  await page.getByTestId('reader-text').waitFor();
  await tap(page, 'speaker');
  await expectSpoken(page).toEqual([whaleOne.title.en]);
}

const USELESS_VOICES = {
  'no voices': [],
  'only another language’s voice': [voice('de-DE')],
  'only a network voice': [voice('en-US', false)],
};

for (const [what, voices] of Object.entries(USELESS_VOICES)) {
  test(`with ${what} there is no speaker button, and all else works`, async ({ page, stack }) => {
    await installVoices(page, voices);
    await page.goto(stack.url);
    for (const taps of [['start'], ['guide-skip', 'row-1'], ['say-hello'], ['visitor-read', 'reader-next']]) {
      await tap(page, ...taps);
      await expect(page.getByTestId('tap-pause')).toHaveCount(0);
      await expect(page.getByTestId('speaker')).toHaveCount(0);
    }
    await expect(page.getByTestId('reader-text')).toHaveText(/\w/);
  });
}

test('with no voice Grown-ups says how to get one, until a late one arrives', async ({ page, stack }) => {
  await installVoices(page, [voice('en-US', false)]);
  await page.goto(`${stack.url}/gate`);
  await answerGate(page);
  await expect(page.getByTestId('no-voice')).toContainText('Settings');
  await page.evaluate((late) => {
    window.voices.push(late);
    speechSynthesis.dispatchEvent(new Event('voiceschanged'));
  }, voice('en-GB'));
  await expect(page.getByTestId('no-voice')).toHaveCount(0);
});

test('once Read to me is on, each screen says its line on arrival, until a tap stops the speaker', async ({
  page,
  stack,
}) => {
  await installVoices(page, [voice('en-GB')]);
  await page.goto(stack.url);
  await tap(page, 'start', 'guide-skip', 'row-1');
  await page.getByTestId('say-hello').waitFor();
  await expectSpoken(page).toEqual([]);
  await tap(page, 'speaker');
  await expectSpoken(page).toEqual([expect.stringContaining('You caught a hero!')]);
  await tap(page, 'say-hello');
  await expectSpoken(page).toEqual([expect.stringContaining('44.8 Moons away')]);
  await page.goto(`${stack.url}/library`);
  await expectSpoken(page).toEqual(['Tap a hero to open their book.']);
  await tap(page, 'speaker', 'hero-whale');
  await page.getByTestId('book-screen').waitFor();
  await expectSpoken(page).toEqual([]);
});

test('the Reader uses a voice on the device, invites each turn, and reads on', async ({ page, stack }) => {
  await startReading(page, stack);
  expect(await page.evaluate(() => window.queue[0].voice)).toEqual(voice('en-GB'));
  for (const text of PAGES.slice(0, 2)) {
    await expect(page.getByTestId('turn-invitation')).toHaveCount(0);
    await finishSpeaking(page);
    await expect(page.getByTestId('turn-invitation')).toBeVisible();
    await expect(page.getByTestId('speaker').last()).toHaveAccessibleName('Read to me');
    await tap(page, 'reader-next');
    await expectSpoken(page).toEqual([text]);
  }
  await tap(page, 'back');
  await expectSpoken(page).toEqual([expect.stringContaining('Oona the Whale')]);
});

test('a book turns its own pages, with the screen awake, and goes on so in the next chapter', async ({
  page,
  stack,
}) => {
  await page.addInitScript(() => {
    window.locks = 0;
    const request = async () => (window.locks++, { release: () => window.locks-- });
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
  });
  const expectLocks = () => expect.poll(() => page.evaluate(() => window.locks));
  async function hear(texts) {
    for (const text of texts) {
      await expectSpoken(page).toEqual([text]);
      await expectLocks().toBe(1);
      await finishSpeaking(page);
    }
  }
  await unlock(page, ['whale-2']);
  await installVoices(page, [voice('en-GB')]);
  await page.goto(`${stack.url}/read/whale/1`);
  await tap(page, 'reader-self-turn');
  await hear([whaleOne.title.en, ...PAGES, expect.stringContaining('Tap the green button')]);
  await expect(page.getByTestId('speaker').last()).toHaveAccessibleName('Read to me');
  await expectLocks().toBe(0);
  await tap(page, 'read-on');
  await hear([whaleTwo.title.en]);
  await expectSpoken(page).toEqual([whaleTwo.pages[0].text.en]);
});

test('a tapped word is said and marked, and the reading then goes on from where it was', async ({ page, stack }) => {
  await startReading(page, stack);
  await tap(page, 'reader-next');
  await expectSpoken(page).toEqual([PAGES[0]]);
  const [first, second] = PAGES[0].split(/\s/);
  await reachCharacter(page, first.length + 1);
  await expect(page.getByTestId('spoken-word')).toHaveText(second);
  await page.getByTestId('reader-text').click({ position: { x: 5, y: 10 } });
  await expect(page.getByTestId('spoken-word')).toHaveText(first);
  await expectSpoken(page).toEqual([first.replace(/\W/g, '')]);
  await finishSpeaking(page);
  await expectSpoken(page).toEqual([PAGES[0].slice(first.length + 1)]);
  await reachCharacter(page, 0);
  await expect(page.getByTestId('spoken-word')).toHaveText(second);
});

test('speech stops when the app goes to the background', async ({ page, stack }) => {
  await startReading(page, stack);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expectSpoken(page).toEqual([]);
});

test('a change of language changes the words and the voice', async ({ page, stack }) => {
  await startReading(page, stack);
  await page.evaluate(
    ([key, settings]) => {
      localStorage[key] = JSON.stringify({ format: 2, data: { ...settings, language: 'de' } });
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    ['space-visitors/settings', DEFAULT_SETTINGS],
  );
  await expectSpoken(page).toEqual([whaleOne.title.de]);
  expect(await page.evaluate(() => window.queue[0].voice)).toEqual(voice('de-DE'));
});
