import type { Language } from '../family/languages';

/** Nunito Bold's advances in ems, rounded up. An accent adds no width. */
const LATIN_WIDTHS: readonly (readonly [letters: string, ems: number])[] = [
  ['ijı.,!:;’‘‚¡', 0.26],
  [' \u00A0I', 0.3],
  ['lJ()', 0.34],
  ['frt', 0.4],
  ['-?¿“”„', 0.46],
  ['csz–«»', 0.5],
  ['aekvxy', 0.56],
  ['ouFL', 0.58],
  ['bdhnpqE0123456789', 0.6],
  ['gSTYZ', 0.64],
  ['CKPXß', 0.68],
  ['BRV', 0.72],
  ['AGNU…', 0.76],
  ['DHOQ', 0.8],
  ['mwM', 0.88],
];
const LATIN = new Map(LATIN_WIDTHS.flatMap(([letters, ems]) => [...letters].map((letter) => [letter, ems] as const)));
const WIDEST_LATIN = 1.12;
const WIDEST_HANGUL = 0.88;

function letterWidth(letter: string, language: Language): number {
  if (letter !== ' ' && (language === 'ja' || language === 'zh-Hans')) return 1;
  if (letter >= '가' && letter <= '힣') return WIDEST_HANGUL;
  return LATIN.get(letter) ?? LATIN.get(letter.normalize('NFD')[0]!) ?? WIDEST_LATIN;
}

/** How wide a text is in its language's reading font, in ems: a little over, so that what fits here fits on screen. */
export function textWidth(text: string, language: Language): number {
  let width = 0;
  for (const letter of text) width += letterWidth(letter, language);
  return width;
}
