import assert from 'node:assert/strict';
import { test } from 'node:test';
import { actor, clip, dots, flat, linear, picture, place, scatter, stroke } from '../kit';
import { checkBook } from './checkBook';
import { smallBook } from './test/smallBook';

function faultsAfter(spoil) {
  const book = smallBook();
  spoil(book);
  return checkBook(book);
}

function assertFault(faults, where, fault) {
  assert.ok(
    faults.some((found) => found.startsWith(`${where}: `) && found.includes(fault)),
    `Found: ${faults.join('\n')}`,
  );
}

test('a sound book has no faults', () => {
  assert.deepEqual(checkBook(smallBook()), []);
});

for (const [what, language, text] of [
  [
    'speech with its "said", and a cry',
    'en',
    'Pip jumped up. Boing! “Look! I can fly!” she said. “Wow,” said the Moon. “So high.”',
  ],
  ['a title before a name', 'en', 'Pip met Mrs. Owl at home. They sat down. They had tea.'],
  ['a line for each speaker', 'en', '“Potato!” said Juno.\n“Star!” said Bolt.'],
  ['one speaker who goes on', 'en', '“Aha!” said Juno. “A clue,” added Juno.\n“Beep.”'],
  ['a line break in place of the space after punctuation', 'zh-Hans', '她 笑了。\n“你好！”'],
  ['a pinned reading, which adds no length', 'zh-Hans', '月亮[liang]也 长[zhǎng]大了'],
  ['km inside a word', 'tr', 'Reçel dökmüş.'],
  ['a particle that stays with its quotation', 'ja', '「やあ」と いいました。'],
]) {
  test(`allows ${what}`, () => {
    assert.deepEqual(
      faultsAfter((book) => (book.words[language][0].pages[0] = text)),
      [],
    );
  });
}

for (const [language, text, fault] of [
  ['en', '', 'is empty'],
  ['en', `${'up '.repeat(30)}high.`, '31 words'],
  ['en', 'Pip ran. Pip sat. Pip ate. Pip slept.', '4 sentences'],
  ['en', 'a'.repeat(166), '166 characters'],
  ['de', 'a'.repeat(191), '191 characters'],
  ['ja', `${'あ '.repeat(42)}ああ`, '86 characters'],
  ['ko', '가'.repeat(91), '91 characters'],
  ['zh-Hans', `${'月 '.repeat(70)}月`, '71 characters'],
  ['en', "It's round.", 'straight quote'],
  ['en', 'Up we go 🚀', 'emoji'],
  ['en', 'Up. \nWe go.', 'stray space or line break'],
  ['en', 'Up\twe go.', 'special space'],
  ['en', Array(9).fill('“Up!”').join('\n'), '9 lines'],
  ['zh-Hans', Array(6).fill('“好！”').join('\n'), '6 lines'],
  ['de', 'W'.repeat(16), 'word too wide'],
  ['zh-Hans', '长[dà]大', '长 lacks: dà'],
  ['zh-Hans', '长[zhǎng 大', 'square bracket'],
  ['en', 'Up  we go.', 'stray space'],
  ['en', 'The rocket crashed.', 'frightening word'],
  ['es', 'Son mil kilómetros.', 'kilometres'],
  ['en', '“Hello, said Pip.', 'quotation marks'],
  ['de', '“Hallo”, sagte Pip.', 'quotation marks'],
  ['fr', 'Bonjour!', 'needs a space before'],
  ['ja', '月が でた。', 'kanji'],
  ['ja', 'でた。つきだ。', 'needs a space after'],
  ['ja', 'あ'.repeat(13), '13 characters in the phrase'],
  ['ko', '음… 좋아요.', 'font lacks'],
  ['zh-Hans', '你好, 月亮', 'half-width'],
  ['zh-Hans', '你好，月亮', 'needs a space after'],
  ['zh-Hans', '月'.repeat(9), '9 characters in the phrase'],
  ['zh-Hans', '你好 。', 'start a line with closing'],
  ['es', '«Hola », dijo.', 'start a line with closing'],
  ['tr', '“ Merhaba” dedi.', 'end a line with opening'],
  ['tr', '“Hello, Moon!” said Pip.', 'is the English text'],
]) {
  test(`words in ${language}: ${fault}`, () => {
    const faults = faultsAfter((book) => (book.words[language][1].pages[2] = text));
    assertFault(faults, `${language}, chapter 2, page 3`, fault);
  });
}

for (const [language, text] of [
  ['en', '“Potato!” said Juno. “Star!” cried Bolt.'],
  ['de', '„Halt!“ „Geht nicht.“'],
  ['ja', '「いも！」 「ほし！」'],
]) {
  test(`two speakers on one line in ${language}`, () => {
    const faults = faultsAfter(({ words }) => {
      words.en[0].pages[0] = '“Hello!”\n“Goodbye!”';
      words[language][1].pages[2] = text;
    });
    assertFault(faults, `${language}, chapter 2, page 3`, 'two speakers');
  });
}

const dot = flat.circle(9, 9, 9);
const dust = (count, seed = 1) => picture(dots(scatter({ count, seed }), '#FFFFFF', 2));

for (const [svg, fault] of [
  [dot, 'is not a 600 by 600'],
  [dust(5000), 'over the limit of 45000'],
  [picture('<g opacity="0.5"/>'.repeat(5)), '5 groups with opacity'],
  [picture('<text/>'), 'element <text>'],
  [picture('<g style="fill:red"/>'), 'attribute style'],
  [picture(flat.circle(NaN, 0, 9)), 'NaN'],
  [picture(`<g fill="${undefined}"/>`), 'undefined'],
  [picture(`${[dot, dot]}`), 'loose text'],
  [picture(flat.circle(0, 0, -9)), 'negative size'],
  [picture(flat.circle(0, 0, 9, 'url(#lost)')), '#lost'],
  [picture(flat.circle(0, 0, 9, 'url(other.svg#a)')), 'outside itself'],
  [picture('<g id="a"/><g id="a"/>'), '#a twice'],
  [picture(flat.circle(0, 0, 9, linear(['#FFFFFF', '#FFFFFF00']))), 'stop-opacity'],
  [picture(clip(place(dot, { x: 1 }), dot)), 'clips to a group'],
  [picture(stroke('M0 0Q5 5 9')), 'wrong count of numbers'],
  [picture(stroke('L5 5')), 'does not start with M'],
  [picture('<g>'), 'not well-formed'],
  [smallBook().pictures[0].pages[0], 'same picture as chapter 1, page 1'],
]) {
  test(`a picture: ${fault}`, () => {
    assertFault(
      faultsAfter((book) => (book.pictures[1].pages[2] = svg)),
      'pictures, chapter 2, page 3',
      fault,
    );
  });
}

test('two pages that are each light enough may be too many views side by side', () => {
  const crowd = (x) => picture(dot.repeat(330), actor('ball', flat.circle(x, 300, 20), { opens: 'hop', tap: 'hop' }));
  const faultsWithCrowdsAt = (...pages) =>
    faultsAfter(({ pictures }) => pages.forEach((page) => (pictures[1].pages[page] = crowd(300 + page))));
  assert.deepEqual(faultsWithCrowdsAt(1, 3), []);
  assertFault(faultsWithCrowdsAt(1, 2), 'pictures, chapter 2, page 2', 'native views');
});

for (const [where, fault, spoil] of [
  ['ko', '0 chapters', (book) => delete book.words.ko],
  ['pictures', '4 chapters', (book) => book.pictures.pop()],
  ['en, chapter 1', 'not 6 to 8', (book) => book.words.en[0].pages.pop()],
  ['en, chapter 1', '9 pages', (book) => book.words.en[0].pages.push('Up.', 'Up.', 'Up.')],
  ['fr, chapter 1', 'the English has 6', (book) => book.words.fr[0].pages.push('Fin.')],
  ['pictures, chapter 1', 'the English has 6', (book) => book.pictures[0].pages.pop()],
  ['es, chapter 1, title', 'limit of 32', (book) => (book.words.es[0].title = 'a'.repeat(33))],
  ['ko, chapter 1, title', 'limit of 14', (book) => (book.words.ko[0].title = '가'.repeat(15))],
  ['pictures, chapter 1, cover', 'limit of 12000', (book) => (book.pictures[0].cover = dust(1500))],
  ['pictures, chapter 1', 'gzipped', ({ pictures: [art] }) => (art.pages = art.pages.map((_, i) => dust(3900, i)))],
]) {
  test(`${where}: ${fault}`, () => assertFault(faultsAfter(spoil), where, fault));
}
