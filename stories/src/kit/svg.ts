/** SVG markup. Lists are joined and `false` is skipped, so `awake && eyes` and `items.map(draw)` both work. */
export type Fragment = string | false | undefined | readonly Fragment[];

/** The side of every picture. */
export const SIZE = 600;
/** Phones crop up to this much from each edge. */
export const SAFE_MARGIN = 75;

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
}

/** Flips, scales and turns a fragment about its own 0,0, then moves that point to x,y. */
export function place(fragment: Fragment, { x = 0, y = 0, scale = 1, rotate, flip, opacity }: Placement): string {
  const transform = [
    (x !== 0 || y !== 0) && `translate(${x} ${y})`,
    rotate && `rotate(${rotate})`,
    flip ? `scale(${-scale} ${scale})` : scale !== 1 && `scale(${scale})`,
  ]
    .filter(Boolean)
    .join(' ');
  const content = join(fragment);
  // Android gives each see-through group a bitmap as large as the picture, so a lone shape fades by itself.
  if (opacity !== undefined && /^<[^<]*\/>$/.test(content) && !content.includes(' opacity=')) {
    return place(content.replace(/\/>$/, ` opacity="${opacity}"/>`), { x, y, scale, rotate, flip });
  }
  if (!transform && opacity === undefined) return content;
  return tag('g', { transform: transform || undefined, opacity }, content);
}

/** Moves the camera: the point x,y of a scene comes to the middle of the picture, `scale` times as large. */
export function zoom(scene: Fragment, { x, y, scale }: { x: number; y: number; scale: number }): string {
  return place(scene, { x: SIZE / 2 - x * scale, y: SIZE / 2 - y * scale, scale });
}
