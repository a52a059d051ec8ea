import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '@space-visitors/domain';
import { openSync } from 'fontkit';
import { FONTS } from '../src/constants/fonts';
import { charactersFor } from './fontCharacters';

for (const language of LANGUAGES) {
  for (const [role, family] of Object.entries(FONTS[language])) {
    test(`${family} has every ${role} character of ${language}`, () => {
      const font = openSync(join(__dirname, '../generated/font-files', `${family}.ttf`));
      const missing = charactersFor(language, role).filter((c) => !font.hasGlyphForCodePoint(c.codePointAt(0)));
      assert.deepEqual(missing, []);
    });
  }
}
