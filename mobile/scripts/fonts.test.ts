import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES, setText } from '@space-visitors/domain';
import { openSync } from 'fontkit';
import { FONTS, lineHeightFor } from '../src/constants/fonts';
import { PACKED_CHAPTERS } from '../test/packedChapters';
import { charactersFor } from './fontCharacters';

for (const language of LANGUAGES) {
  for (const [role, family] of Object.entries(FONTS[language])) {
    const font = openSync(join(__dirname, '../generated/font-files', `${family}.ttf`));

    test(`on iOS, a ${role} line in ${language} cuts the top off no letter`, () => {
      const room = lineHeightFor(language, role) * font.unitsPerEm + font.descent;
      const cut = charactersFor(language, role).filter(
        (c) => font.glyphForCodePoint(c.codePointAt(0)).bbox.maxY > room,
      );
      assert.deepEqual(cut, []);
    });

    test(`${family} has every ${role} character of ${language}`, () => {
      const missing = charactersFor(language, role).filter((c) => !font.hasGlyphForCodePoint(c.codePointAt(0)));
      assert.deepEqual(missing, []);
    });
  }
}

for (const language of LANGUAGES) {
  test(`no line of a page in ${language} is wider in its font than the Reader allows for`, () => {
    const font = openSync(join(__dirname, '../generated/font-files', `${FONTS[language].body}.ttf`));
    // From the table itself, as fontkit cannot read the outline of Jua's space.
    const { metrics } = font.hmtx;
    const advanceOf = (c) =>
      metrics.get(Math.min(metrics.length - 1, font.glyphForCodePoint(c.codePointAt(0)).id)).advance;
    const tooWide = PACKED_CHAPTERS.flatMap(({ pages }) => pages.map((page) => page.text[language])).flatMap((text) =>
      setText({ text, language }, 16).lines.flatMap(({ words, width }) => {
        const line = text.slice(words[0].start, words.at(-1).end).replaceAll('\u200B', '');
        const ems = [...line].reduce((sum, c) => sum + advanceOf(c), 0) / font.unitsPerEm;
        return ems > width + 0.2 ? line : [];
      }),
    );
    assert.deepEqual(tooWide, []);
  });
}
