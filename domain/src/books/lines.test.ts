import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { setText, wordsOf } from './lines';

const linesOf = (page, measure) =>
  setText(page, measure).lines.map(({ words }) => page.text.slice(words[0].start, words.at(-1).end));

test('each speaker starts a line, and a French mark stays with its word', () => {
  assert.deepEqual(
    linesOf({ text: '«\u00A0Oui\u00A0!\u00A0»\n«\u00A0Non\u00A0!\u00A0» dit Pip.', language: 'fr' }, 4),
    ['«\u00A0Oui\u00A0!\u00A0»', '«\u00A0Non\u00A0!\u00A0»', 'dit Pip.'],
  );
});

test('pinyin goes over characters, not marks, and a long syllable widens its character', () => {
  const cells = wordsOf({ text: '“床\u200B一！”', language: 'zh-Hans', pinyin: 'chuáng yī' }).flatMap(
    (word) => word.cells,
  );
  assert.deepEqual(
    cells.map(({ syllable }) => syllable),
    [undefined, 'chuáng', 'yī', undefined, undefined],
  );
  assert.ok(cells[1].width > 1.5 * cells[2].width);
});

test('lines keep every word whole and in order, and only a lone word is wider than the measure', () => {
  const text = fc.stringMatching(/^[a-zÖW]{1,12}([ \n][a-zÖW]{1,12}){0,30}$/);
  fc.assert(
    fc.property(text, fc.integer({ min: 3, max: 30 }), (text, measure) => {
      const page = { text, language: 'de' };
      assert.equal(linesOf(page, measure).join('\n').replaceAll('\n', ' '), text.replaceAll('\n', ' '));
      assert.ok(linesOf(page, measure).every((line) => !line.includes('\n')));
      assert.ok(setText(page, measure).lines.every(({ words, width }) => width <= measure || words.length === 1));
    }),
    { seed: 1 },
  );
});
