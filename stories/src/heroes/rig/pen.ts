/** The colour of every outline. */
export const INK = '#1B1449';
export const WHITE = '#FFF';
export const CREAM = '#FFF6E6';
export const GOLD = '#FFD66E';
export const PINK = '#FFB8CB';
export const ROSE = '#F2688C';
export const OUTLINE = 4;

export type Point = readonly [x: number, y: number];

export function round(value: number, places = 1): number {
  return Number(value.toFixed(places));
}

/** Sets the outline that everything inside inherits. */
export function inked(content: string, width = OUTLINE): string {
  return `<g fill="none" stroke="${INK}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round">${content}</g>`;
}

/** A filled path with an outline. */
export function shape(path: string, fill: string, width?: number): string {
  return `<path d="${path}" fill="${fill}"${width ? ` stroke-width="${width}"` : ''}/>`;
}

/** A filled path without an outline. */
export function patch(path: string, fill: string, opacity?: number): string {
  return `<path d="${path}" fill="${fill}" stroke="none"${opacity ? ` opacity="${opacity}"` : ''}/>`;
}

export function line(path: string, width: number, colour?: string): string {
  return `<path d="${path}" stroke-width="${width}"${colour ? ` stroke="${colour}"` : ''}/>`;
}

/** An outlined hose, for legs and thin tails. */
export function tube(path: string, width: number, colour: string): string {
  return line(path, width + 2 * OUTLINE) + line(path, width, colour);
}

/** Path data, so that several ovals of one colour can share an element. */
export function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${round(x - rx)} ${round(y)}a${rx} ${ry} 0 0 0 ${2 * rx} 0a${rx} ${ry} 0 0 0 ${-2 * rx} 0z`;
}

export function ovalPair(x: number, y: number, rx: number, ry = rx): string {
  return oval(-x, y, rx, ry) + oval(x, y, rx, ry);
}

export interface Placement {
  at?: Point;
  turn?: number;
  scale?: number;
  flip?: boolean;
  /** The point of the content that lands on `at`. */
  pivot?: Point;
}

export function place(content: string, { at = [0, 0], turn, scale = 1, flip, pivot = [0, 0] }: Placement): string {
  const shift = (x: number, y: number): string => (x || y ? `translate(${round(x)} ${round(y)})` : '');
  const steps = [
    shift(...at),
    turn ? `rotate(${round(turn)})` : '',
    flip || scale !== 1 ? `scale(${round(flip ? -scale : scale, 3)} ${round(scale, 3)})` : '',
    shift(-pivot[0], -pivot[1]),
  ].filter(Boolean);
  return content && steps.length ? `<g transform="${steps.join(' ')}">${content}</g>` : content;
}

export function mirrored(content: string): string {
  return content + place(content, { flip: true });
}

export function squareDocument(side: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${content}</svg>`;
}
