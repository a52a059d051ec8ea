/** Breaks a short phrase at the space nearest its middle. A no-break space keeps its words together. */
export function onTwoLines(text: string): string {
  const fromMiddle = (index: number): number => Math.abs(index - (text.length - 1) / 2);
  const [at] = [...text.matchAll(/ /g)].map(({ index }) => index).sort((a, b) => fromMiddle(a) - fromMiddle(b));
  return at === undefined ? text : `${text.slice(0, at)}\n${text.slice(at + 1)}`;
}
