import { expect } from '@playwright/test';

export const voice = (lang, localService = true) => ({ voiceURI: `${lang} ${localService}`, lang, localService });

/** Gives the browser these voices. They talk until they are cancelled or `finishSpeaking` is called. */
export async function installVoices(page, voices, reportsFirstWord = false) {
  await page.addInitScript(
    ({ voices, reportsFirstWord }) => {
      window.SpeechSynthesisUtterance = class {};
      window.queue = [];
      window.voices = voices;
      const synthesis = Object.assign(new EventTarget(), {
        getVoices: () => window.voices,
        speak(utterance) {
          window.queue.push(utterance);
          if (reportsFirstWord) utterance.onboundary({ charIndex: 0 });
        },
        cancel: () => window.queue.splice(0).forEach((utterance) => setTimeout(() => utterance.onerror({}))),
      });
      Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
    },
    { voices, reportsFirstWord },
  );
}

/** A voice that gets as far as the first word. Without one, the app shows no speaker buttons. */
export const giveVoice = (page, lang) => installVoices(page, [voice(lang)], true);

export const expectSpoken = (page) => expect.poll(() => page.evaluate(() => window.queue.map(({ text }) => text)));

export async function finishSpeaking(page) {
  await expectSpoken(page).toHaveLength(1);
  await page.evaluate(() => window.queue.shift().onend({}));
}

export const reachCharacter = (page, charIndex) =>
  page.evaluate((charIndex) => window.queue[0].onboundary({ charIndex }), charIndex);
