import { expect } from '@playwright/test';
import { tap, test } from './app';

const voice = (lang, localService = true) => ({ voiceURI: `${lang} ${localService}`, lang, localService });

/** Gives the browser these voices. They talk until they are cancelled or `window.finish` is called. */
async function installVoices(page, voices) {
  await page.addInitScript((voices) => {
    window.SpeechSynthesisUtterance = class {};
    window.queue = [];
    window.finish = () => window.queue.shift().onend({});
    const synthesis = {
      getVoices: () => voices,
      speak: (utterance) => window.queue.push(utterance),
      cancel: () => window.queue.splice(0).forEach((utterance) => setTimeout(() => utterance.onerror({}))),
    };
    Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
  }, voices);
}

const expectSpoken = (page) => expect.poll(() => page.evaluate(() => window.queue.map(({ text }) => text)));

async function startReading(page, stack) {
  await installVoices(page, [voice('en-US', false), voice('en-GB'), voice('de-DE')]);
  await page.goto(`${stack.url}/book/whale`);
  await tap(page, 'chapter-whale-1', 'speaker');
  await expectSpoken(page).toEqual([await page.getByTestId('reader-text').textContent()]);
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

test('the guide, the catch and the Visitor are read aloud, and each falls silent when it is left', async ({
  page,
  stack,
}) => {
  await installVoices(page, [voice('en-GB')]);
  await page.goto(stack.url);
  await tap(page, 'start');
  for (const [words, ...leave] of [
    ['Real space rocks', 'guide-skip', 'row-1'],
    ['You caught a hero!', 'say-hello'],
    ['44.8 Moons away', 'visitor-read'],
  ]) {
    await tap(page, 'speaker');
    await expectSpoken(page).toEqual([expect.stringContaining(words)]);
    await tap(page, ...leave);
    await expectSpoken(page).toEqual([]);
  }
});

test('the Reader uses a voice on the device, reads on as pages turn, and stops on leaving', async ({ page, stack }) => {
  await startReading(page, stack);
  expect(await page.evaluate(() => window.queue[0].voice)).toEqual(voice('en-GB'));
  await page.evaluate(() => window.finish());
  for (let turns = 0; turns < 2; turns++) {
    await tap(page, 'reader-next');
    await expectSpoken(page).toEqual([await page.getByTestId('reader-text').textContent()]);
  }
  await tap(page, 'back');
  await expectSpoken(page).toEqual([]);
});

const INTERRUPTIONS = {
  'the app goes to the background': (page) =>
    page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    }),
  'the language changes': async (page) => {
    await page.evaluate((key) => {
      localStorage[key] = JSON.stringify({ format: 1, data: { language: 'de' } });
      window.dispatchEvent(new StorageEvent('storage', { key }));
    }, 'space-visitors/settings');
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  },
};

for (const [what, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`speech stops when ${what}, and the next page does not restart it`, async ({ page, stack }) => {
    await startReading(page, stack);
    await interrupt(page);
    await expectSpoken(page).toEqual([]);
    await tap(page, 'reader-next');
    await expect(page.getByTestId('speaker')).toHaveAccessibleName(/^(Read to me|Vorlesen)$/);
    await expectSpoken(page).toEqual([]);
  });
}
