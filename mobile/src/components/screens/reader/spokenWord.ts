const BREAK = /[\s\u200B]/;

/** The word or phrase, between two break points, that a voice is reading when it reports `charIndex`. */
export function spokenWord(text: string, charIndex: number): [start: number, end: number] | undefined {
  let start = charIndex;
  while (start < text.length && BREAK.test(text[start]!)) start++;
  if (start >= text.length) return undefined;
  let end = start;
  while (start > 0 && !BREAK.test(text[start - 1]!)) start--;
  while (end < text.length && !BREAK.test(text[end]!)) end++;
  return [start, end];
}
