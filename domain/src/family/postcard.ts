export const POSTCARD_MESSAGE_LIMIT = 80;

/** One line of plain text: line breaks and other control characters become spaces. */
export function plainLine(text: string): string {
  return text.replace(/\r\n|[\p{Cc}\u2028\u2029]/gu, ' ');
}

/**
 * An edit of a postcard's message, within the limit. Both versions are lists of visible characters. What does not fit
 * is cut from the new part, so typing into the middle of a full message never pushes out its end.
 */
export function fitMessage(before: readonly string[], edited: readonly string[]): readonly string[] {
  if (edited.length <= POSTCARD_MESSAGE_LIMIT) return edited;
  let head = 0;
  while (head < before.length && before[head] === edited[head]) head++;
  let tail = 0;
  while (head + tail < before.length && before[before.length - 1 - tail] === edited[edited.length - 1 - tail]) tail++;
  return [...edited.slice(0, POSTCARD_MESSAGE_LIMIT - tail), ...edited.slice(edited.length - tail)];
}
