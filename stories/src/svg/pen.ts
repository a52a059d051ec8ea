import { INK } from './colours';
import { round } from './geometry';
import { flatSvg } from './markup';

export const OUTLINE = 4;

/** Sets the outline that everything inside inherits. */
export function inked(content: string, width = OUTLINE): string {
  return `<g fill="none" stroke="${INK}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round">${content}</g>`;
}

/** A document whose shapes have the ink outline unless they say otherwise. */
export function inkedSvg(width: number, height: number, content: string, strokeWidth = 3.5): string {
  return flatSvg(width, height, inked(content, strokeWidth));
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

/** The path of a four-pointed twinkle. */
export function twinkle(x: number, y: number, r: number): string {
  return `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`;
}

/** A filled path whose markings lie under its outline. */
export function marked(path: string, fill: string, markings: string, width = OUTLINE): string {
  return patch(path, fill) + markings + line(path, width);
}
