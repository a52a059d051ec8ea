import type { Language } from '../family/languages';
import { textWidth } from './letterWidths';

/** In ems. */
export const TYPE = { lineHeight: 1.32, speakerGap: 0.22, pinyinSize: 0.56, pinyinRow: 0.56 } as const;
const LEAST_CELL = 1.08;
const PINYIN_MARGIN = 0.2;

/** The size that a page's words have on the smallest phone, and the paper that they must fit there, in dp. */
export const SMALLEST_PAGE = { size: 18, width: 288, height: 216 } as const;

export interface PageText {
  text: string;
  language: Language;
  /** A syllable for each Chinese character, with spaces between. */
  pinyin?: string;
}

/** One character with room for its pinyin. */
export interface Cell {
  character: string;
  syllable?: string;
  width: number;
}

/** A word or phrase that no line breaks in. `start` and `end` are places in the text, and the rest is in ems. */
export interface Word {
  start: number;
  end: number;
  width: number;
  /** From its line's left edge. */
  left: number;
  cells?: Cell[];
}

export interface Line {
  words: Word[];
  top: number;
  width: number;
  /** Begins a new speaker's words, and so has a gap above it. */
  isNewSpeaker: boolean;
}

export interface SetText {
  lines: Line[];
  lineHeight: number;
  width: number;
  height: number;
}

export function isChineseCharacter(character: string): boolean {
  return character >= '\u3400' && character <= '\u9FFF';
}

function cellOf(character: string, syllable?: string): Cell {
  if (syllable === undefined) return { character, width: 1 };
  const width = Math.max(LEAST_CELL, textWidth(syllable, 'en') * TYPE.pinyinSize + PINYIN_MARGIN);
  return { character, syllable, width };
}

/** A non-breaking space stays inside its word. */
export function wordsOf({ text, language, pinyin }: PageText): Word[] {
  const syllables = pinyin?.split(' ');
  return [...text.matchAll(/[^ \n\u200B]+/g)].map(({ 0: word, index: start }) => {
    const cells =
      syllables && [...word].map((one) => cellOf(one, isChineseCharacter(one) ? syllables.shift() : undefined));
    const width = cells ? cells.reduce((sum, cell) => sum + cell.width, 0) : textWidth(word, language);
    return { start, end: start + word.length, width, left: 0, cells };
  });
}

/** Breaks a text into lines of at most `measure` ems. A word wider than that has a line to itself. */
export function setText(page: PageText, measure: number, words: readonly Word[] = wordsOf(page)): SetText {
  const lineHeight = TYPE.lineHeight + (page.pinyin === undefined ? 0 : TYPE.pinyinRow);
  const space = textWidth(' ', page.language);
  const lines: Line[] = [];
  let height = 0;
  for (const word of words) {
    const before = page.text[word.start - 1];
    const line = lines[lines.length - 1];
    const isNewSpeaker = before === '\n';
    const left = (line?.width ?? 0) + (before === ' ' ? space : 0);
    if (line && !isNewSpeaker && left + word.width <= measure) {
      line.words.push({ ...word, left });
      line.width = left + word.width;
    } else {
      const top = height + (isNewSpeaker ? TYPE.speakerGap : 0);
      lines.push({ words: [word], top, width: word.width, isNewSpeaker });
      height = top + lineHeight;
    }
  }
  return { lines, lineHeight, width: Math.max(0, ...lines.map((line) => line.width)), height };
}
