import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES } from '@space-visitors/domain';
import subsetFont from 'subset-font';
import { FONTS, type FontFamily, type FontRole } from '../src/constants/fonts';
import { charactersFor } from './fontCharacters';

const PACKAGES: Record<string, string> = {
  LilitaOne: 'lilita-one',
  Fredoka: 'fredoka',
  Nunito: 'nunito',
  MPLUSRounded1c: 'm-plus-rounded-1c',
  Jua: 'jua',
  ZCOOLKuaiLe: 'zcool-kuaile',
  NotoSansSC: 'noto-sans-sc',
};

const TARGETS = [
  { targetFormat: 'truetype', extension: 'ttf', module: 'fonts.ts' },
  { targetFormat: 'woff2', extension: 'woff2', module: 'fonts.web.ts' },
] as const;

function sourceOf(family: FontFamily): string {
  const [name = '', weight] = family.split('_');
  return require.resolve(`@expo-google-fonts/${PACKAGES[name]}/${weight}/${family}.ttf`);
}

/** Cuts each font down to the characters that ship in it. */
export async function writeFonts(folder: string): Promise<void> {
  const texts = new Map<FontFamily, string>();
  for (const language of LANGUAGES) {
    for (const [role, family] of Object.entries(FONTS[language])) {
      texts.set(family, (texts.get(family) ?? ' \u00A0\u200B') + charactersFor(language, role as FontRole).join(''));
    }
  }
  await mkdir(join(folder, 'font-files'), { recursive: true });
  for (const { targetFormat, extension, module } of TARGETS) {
    const entries: string[] = [];
    for (const [family, text] of texts) {
      const file = `font-files/${family}.${extension}`;
      await writeFile(join(folder, file), await subsetFont(await readFile(sourceOf(family)), text, { targetFormat }));
      entries.push(`${family}: require('./${file}') as number`);
    }
    await writeFile(join(folder, module), `export const FONT_FILES = { ${entries.join(', ')} };\n`);
  }
}
