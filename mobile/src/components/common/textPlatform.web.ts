import type { TextStyle } from 'react-native';

const REM = 16;

/** In rem, so that the browser's text size works as a phone's does. */
export function textSize(size: number, lineHeight: number, maxScale: number): TextStyle {
  const scalable = (length: number): string => `min(${length / REM}rem, ${length * maxScale}px)`;
  return { fontSize: scalable(size), lineHeight: scalable(lineHeight) } as unknown as TextStyle;
}

export const WHOLE_WORDS_STYLE = { wordBreak: 'keep-all' } as TextStyle;

export function joinWords(text: string): string {
  return text;
}
