import type { TextStyle } from 'react-native';

const WORD_JOINER = '\u2060';

/** The device's own text size scales these. */
export function textSize(size: number, lineHeight: number, _maxScale: number): TextStyle {
  return { fontSize: size, lineHeight };
}

export const WHOLE_WORDS_STYLE: TextStyle = {};

/** Phones break Japanese, Korean and Chinese between any two characters unless they are joined. */
export function joinWords(text: string): string {
  return text.replace(/([^\s\u200B])(?=[^\s\u200B])/gu, `$1${WORD_JOINER}`);
}
