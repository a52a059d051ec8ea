/** Open eyes, marked so that a living page can shut them for a moment. The marks are comments, which draw nothing. */
export function blinking(openEyes: string, shutEyes: string): string {
  return `<!--blink ${shutEyes}-->${openEyes}<!--end-->`;
}
