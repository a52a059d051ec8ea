import { polar, round, type Point } from './geometry';

/** SVG markup. Lists are joined and `false` is skipped, so `awake && eyes` and `items.map(draw)` both work. */
export type Fragment = string | false | undefined | readonly Fragment[];

export function join(...fragments: Fragment[]): string {
  return fragments.map((part) => (typeof part === 'object' ? join(...part) : part || '')).join('');
}

/** One element. Attributes that are `undefined` are left out. */
export function tag(name: string, attributes: Record<string, string | number | undefined>, content?: Fragment): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return content === undefined ? `<${name}${written}/>` : `<${name}${written}>${join(content)}</${name}>`;
}

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees, clockwise. */
  rotate?: number;
  /** Mirrors left and right. */
  flip?: boolean;
  opacity?: number;
  /** The point of the fragment that lands on x,y. */
  pivot?: Point;
}

/** Flips, scales and turns a fragment about its pivot (0,0 unless given), then moves that point to x,y. */
export function place(
  fragment: Fragment,
  { x = 0, y = 0, scale = 1, rotate, flip, opacity, pivot }: Placement,
): string {
  const factor = round(scale, 3);
  const transform = [
    (x !== 0 || y !== 0) && `translate(${round(x, 2)} ${round(y, 2)})`,
    rotate && `rotate(${round(rotate, 2)})`,
    flip ? `scale(${-factor} ${factor})` : factor !== 1 && `scale(${factor})`,
    pivot && `translate(${round(-pivot[0], 2)} ${round(-pivot[1], 2)})`,
  ]
    .filter(Boolean)
    .join(' ');
  const content = join(fragment);
  // Android gives each see-through group a bitmap as large as the picture, so a lone shape fades by itself.
  if (opacity !== undefined && /^<[^<]*\/>$/.test(content) && !content.includes(' opacity=')) {
    return place(content.replace(/\/>$/, ` opacity="${opacity}"/>`), { x, y, scale, rotate, flip, pivot });
  }
  if (!transform && opacity === undefined) return content;
  return tag('g', { transform: transform || undefined, opacity }, content);
}

function turned([x, y]: Point, degrees: number): Point {
  const [cos, sin] = polar(degrees, 1);
  return [x * cos - y * sin, x * sin + y * cos];
}

/** Where `place` puts a point of its fragment. */
export function toPlaced(
  point: Point,
  { x = 0, y = 0, scale = 1, rotate = 0, flip, pivot = [0, 0] }: Placement,
): Point {
  const [dx, dy] = turned([(point[0] - pivot[0]) * (flip ? -scale : scale), (point[1] - pivot[1]) * scale], rotate);
  return [x + dx, y + dy];
}

/** The point of a fragment that `place` puts on `point`. */
export function toLocal(point: Point, { x = 0, y = 0, scale = 1, rotate = 0, flip, pivot = [0, 0] }: Placement): Point {
  const [dx, dy] = turned([point[0] - x, point[1] - y], -rotate);
  return [pivot[0] + dx / (flip ? -scale : scale), pivot[1] + dy / scale];
}

export function mirrored(fragment: string): string {
  return fragment + place(fragment, { flip: true });
}

/** A whole document. */
export function flatSvg(width: number, height: number, content: Fragment): string {
  return tag('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` }, join(content));
}
