import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '@space-visitors/domain';
import { openSync } from 'fontkit';
import { FONTS, lineHeightFor } from '../src/constants/fonts';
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
