export const POSTCARD_MESSAGE_LIMIT = 80;

/** One line of plain text: line breaks and other control characters become spaces. */
export function plainLine(text: string): string {
  return text.replace(/\r\n|[\p{Cc}\u2028\u2029]/gu, ' ');
}

/**
 * What may stay before the caret of a message that is over the limit. Both sides are lists of visible characters. The
 * cut is made where the writer is, so typing into the middle of a full message never pushes out its end.
 */
export function fitBeforeCaret(before: readonly string[], after: readonly string[]): string {
  return before.slice(0, Math.max(0, POSTCARD_MESSAGE_LIMIT - after.length)).join('');
}
