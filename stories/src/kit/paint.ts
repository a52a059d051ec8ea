import { createHash } from 'node:crypto';
import { polar } from '../svg/geometry';
import { join, tag, type Fragment } from './svg';

/** A colour, or a colour with its position (0 to 1) and opacity. Plain colours are spread evenly. */
export type Stop = string | readonly [offset: number, colour: string, opacity?: number];

// An id is a hash of its content, so the order in which pictures are drawn cannot change one.
const definitions = new Map<string, string>();

function define(name: string, attributes: Record<string, number>, content: string): string {
  const digest = createHash('sha256')
    .update(tag(name, attributes, content))
    .digest('hex');
  const id = `k${digest.slice(0, 10)}`;
  definitions.set(id, tag(name, { id, ...attributes }, content));
  return `url(#${id})`;
}

export function definitionOf(id: string): string | undefined {
  return definitions.get(id);
}

function stopTags(stops: readonly Stop[]): string {
  return join(
    stops.map((stop, index) => {
      const [offset, colour, opacity] = typeof stop === 'string' ? [index / (stops.length - 1), stop] : stop;
      return tag('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity });
    }),
  );
}

/** A gradient to use as any fill. The default 90 degrees runs top to bottom, and 0 runs left to right. */
export function linear(stops: readonly Stop[], degrees = 90): string {
  const [x1, y1] = polar(degrees, -0.5, [0.5, 0.5]);
  const [x2, y2] = polar(degrees, 0.5, [0.5, 0.5]);
  return define('linearGradient', { x1, y1, x2, y2 }, stopTags(stops));
}

/** A gradient fill from the centre outwards. `cx`, `cy` and `r` are fractions of the shape's box. */
export function radial(stops: readonly Stop[], { cx = 0.5, cy = 0.5, r = 0.5 } = {}): string {
  return define('radialGradient', { cx, cy, r }, stopTags(stops));
}

/** A fill that is `colour` in the middle and fades to nothing at the rim. */
export function haze(colour: string, strength = 0.6): string {
  return radial([
    [0, colour, strength],
    [0.5, colour, strength * 0.4],
    [1, colour, 0],
  ]);
}

/** A fill that runs from `colour` to nothing, in the direction of `linear`. */
export function fade(colour: string, strength = 1, degrees = 90): string {
  return linear(
    [
      [0, colour, strength],
      [1, colour, 0],
    ],
    degrees,
  );
}

/** A soft pool of light. */
export function glow(x: number, y: number, r: number, colour: string, strength?: number): string {
  return tag('circle', { cx: x, cy: y, r, fill: haze(colour, strength) });
}

/** Shows the content only inside one shape, such as `flat.circle(0, 0, 50)`. Phones clip wrongly to groups. */
export function clip(shape: string, ...content: Fragment[]): string {
  return tag('g', { 'clip-path': define('clipPath', {}, shape) }, content);
}
