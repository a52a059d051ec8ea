import { COLOURS } from '../theme';

/** A document whose shapes have the ink outline unless they say otherwise. */
export function inkedSvg(width: number, height: number, content: string, strokeWidth = 3.5): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
    `<g fill="none" stroke="${COLOURS.ink}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">` +
    `${content}</g></svg>`
  );
}

/** A document of flat shapes. */
export function flatSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

/** The path of a four-pointed twinkle. */
export function twinkle(x: number, y: number, r: number): string {
  return `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`;
}
