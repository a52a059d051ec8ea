import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chapterKey, LANGUAGES, SMALLEST_PAGE } from '@space-visitors/domain';
import { PACKED_CHAPTERS } from '../../../../test/packedChapters';
import { fits, layOutCover, layOutPages } from './pageLayout';
import { wordAt, wordSpokenAt } from './wordAt';

const NO_BARS = { top: 0, right: 0, bottom: 0, left: 0 };
const roomOf = (width, height, insets = {}, textScale = 1) => ({
  width,
  height,
  textScale,
  isTablet: Math.min(width, height) >= 600,
  insets: { ...NO_BARS, ...insets },
});

const PHONES = [
  [320, 568],
  [360, 640],
  [375, 667],
  [390, 844],
  [412, 732],
];
const TABLETS = [
  [600, 960],
  [768, 1024],
  [800, 1280],
  [820, 1180],
  [1024, 1366],
];
const ANDROID_BARS = { top: 24, bottom: 48 };
const ROOMS = [
  ...[...PHONES, ...TABLETS].flatMap(([short, long]) => [
    roomOf(short, long),
    roomOf(long, short),
    roomOf(short, long, ANDROID_BARS),
  ]),
  ...PHONES.map(([short, long]) => roomOf(long, short, { top: 24, right: 48 })),
  ...TABLETS.map(([short, long]) => roomOf(long, short, ANDROID_BARS)),
  roomOf(390, 844, { top: 47, bottom: 34 }),
  roomOf(844, 390, { left: 47, right: 47, bottom: 21 }),
  roomOf(700, 700),
];

const wordsOf = (text, pinyin, language) => ({
  text: text[language],
  language,
  pinyin: language === 'zh-Hans' ? pinyin : undefined,
});

for (const language of LANGUAGES) {
  test(`every page and title in ${language} fits every screen, beside most of its picture`, () => {
    for (const chapter of PACKED_CHAPTERS) {
      const pages = chapter.pages.map(({ text, pinyin }) => wordsOf(text, pinyin, language));
      for (const room of ROOMS) {
        const where = `${chapterKey(chapter)} in ${JSON.stringify(room)}`;
        const sheets = layOutPages(room, pages);
        const cover = layOutCover(room, wordsOf(chapter.title, chapter.titlePinyin, language), 125, sheets[0].paperAt);
        assert.ok(fits(cover, 125), `The cover of ${where}`);
        for (const sheet of sheets) {
          const { width, height } = sheet.picture;
          assert.ok(fits(sheet) && sheet.size >= SMALLEST_PAGE.size, where);
          assert.ok(Math.min(width, height) >= 0.75 * Math.max(width, height), where);
        }
      }
    }
  });
}

const SHORT = [{ text: 'Up went Pip.', language: 'en' }];

test('the picture is whole, and clear of the status bar, where there is room', () => {
  const [{ picture }] = layOutPages(roomOf(390, 844, { top: 47, bottom: 34 }), SHORT);
  assert.deepEqual(picture, { left: 0, top: 47, width: 390, height: 390 });
});

test('double text doubles the words, but never breaks one', () => {
  const room = roomOf(360, 640, {}, 2);
  assert.equal(layOutPages(room, SHORT)[0].size, 40);
  const [{ size, text, words }] = layOutPages(room, [{ text: 'Ein Sonnenuntergangsbild', language: 'de' }]);
  assert.ok(size < 40 && text.width * size <= words.width);
});

test('a tap finds the nearest word of a line as it was drawn, and the voice the word that it has reached', () => {
  const text = 'I am a mouse.\n“Hello!”';
  const [{ text: set }] = layOutPages(roomOf(390, 844), [{ text, language: 'en' }]);
  const said = (word) => word && text.slice(word.start, word.end);
  const drawn = new Map([[0, { left: 2, width: set.lines[0].width / 2 }]]);
  const a = set.lines[0].words[2];
  assert.equal(said(wordAt(set, drawn, 2 + (a.left + a.width / 2) / 2, 0.5)), 'a');
  assert.equal(said(wordAt(set, drawn, 1, 2)), '“Hello!”');
  assert.equal(said(wordAt(set, drawn, 12, 2)), undefined);
  assert.deepEqual(
    [0, 1, 9, 15].map((charIndex) => said(wordSpokenAt(set, charIndex))),
    ['I', 'am', 'mouse.', '“Hello!”'],
  );
});
