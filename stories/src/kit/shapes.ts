import { INK } from './colours';
import { outlineOf, type Point } from '../svg/geometry';
import { tag } from './svg';

export interface Style {
  /** Outline colour. */
  stroke?: string;
  /** Outline width. */
  width?: number;
  opacity?: number;
  /** Dash and gap lengths, such as `'10 12'`. */
  dash?: string;
  /** Degrees about the centre of an ellipse or rect. */
  rotate?: number;
  /** Corner radius of a rect. */
  radius?: number;
}

export interface Shapes {
  path(d: string, fill?: string, style?: Style): string;
  circle(x: number, y: number, r: number, fill?: string, style?: Style): string;
  ellipse(x: number, y: number, rx: number, ry: number, fill?: string, style?: Style): string;
  /** x,y is the top left corner. */
  rect(x: number, y: number, width: number, height: number, fill?: string, style?: Style): string;
  polygon(points: readonly Point[], fill?: string, style?: Style): string;
}

export const OUTLINE_WIDTH = 5;

function shapesWith(defaultStroke?: string): Shapes {
  const draw = (name: string, geometry: object, fill?: string, style: Style = {}): string => {
    const { stroke = defaultStroke, width = OUTLINE_WIDTH, opacity, dash } = style;
    const outline = stroke && {
      stroke,
      'stroke-width': width,
      'stroke-dasharray': dash,
      ...(name === 'path' && { 'stroke-linejoin': 'round', 'stroke-linecap': 'round' }),
    };
    return tag(name, { ...geometry, fill: fill ?? (stroke && 'none'), ...outline, opacity });
  };
  const turned = (x: number, y: number, style?: Style): string | undefined =>
    style?.rotate ? `rotate(${style.rotate} ${x} ${y})` : undefined;
  return {
    path: (d, fill, style) => draw('path', { d }, fill, style),
    circle: (cx, cy, r, fill, style) => draw('circle', { cx, cy, r }, fill, style),
    ellipse: (cx, cy, rx, ry, fill, style) =>
      draw('ellipse', { cx, cy, rx, ry, transform: turned(cx, cy, style) }, fill, style),
    rect: (x, y, width, height, fill, style) => {
      const transform = turned(x + width / 2, y + height / 2, style);
      return draw('rect', { x, y, width, height, rx: style?.radius, transform }, fill, style);
    },
    polygon: (points, fill, style) => draw('path', { d: outlineOf(points) }, fill, style),
  };
}

/** Shapes with the ink outline, for characters and props: `ink.circle(300, 300, 40, COLOURS.gold)`. */
export const ink = shapesWith(INK);
/** The same shapes with no outline, for backdrops, shading and markings. */
export const flat = shapesWith();

/** An unfilled path with round ends. */
export function stroke(d: string, colour = INK, width = OUTLINE_WIDTH, style: Style = {}): string {
  return flat.path(d, 'none', { stroke: colour, width, ...style });
}

/** A thick outlined stroke along a path: an arm, a tail, a hose, a pole. */
export function tube(d: string, colour: string, thickness = 14, outline = OUTLINE_WIDTH): string {
  return stroke(d, INK, thickness + outline * 2) + stroke(d, colour, thickness);
}

/** Many round dots as one small path. */
export function dots(points: readonly Point[], colour: string, size: number, opacity?: number): string {
  if (points.length === 0) return '';
  return stroke(points.map(([x, y]) => `M${Math.round(x)} ${Math.round(y)}h.1`).join(''), colour, size, { opacity });
}
