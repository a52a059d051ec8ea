import { COLOURS, INK } from './colours';
import { clip, radial } from './paint';
import { flat, ink, OUTLINE_WIDTH, stroke } from './shapes';
import { join, place, type Fragment } from './svg';

export interface Globe {
  x?: number;
  y?: number;
  r?: number;
  /** Turns the surface. The light stays at the top left. */
  rotate?: number;
  /** False for something soft and far away. */
  outline?: boolean;
  /** Drawn on top, about 0,0 as if the radius were 100: `simpleFace({ scale: 1.5 })`. */
  face?: Fragment;
  /** 0 is new, 0.25 lit on the right, 0.5 full and 0.75 lit on the left. */
  phase?: number;
  /** How dark the unlit part is, from 0 to 1. */
  darkness?: number;
  opacity?: number;
}

/** Path data for the unlit part of a globe of radius 100. The day's edge is half an ellipse, as on the real Moon. */
export function nightSidePath(phase: number): string {
  const waxing = phase < 0.5;
  const bulge = Math.cos(phase * 2 * Math.PI) * (waxing ? 100 : -100);
  return `M0-100A100 100 0 0 ${waxing ? 0 : 1} 0 100A${Math.abs(bulge).toFixed(1)} 100 0 0 ${bulge > 0 ? 0 : 1} 0-100Z`;
}

/** A shaded ball. `surface` is drawn about 0,0 as if the radius were 100, and is cut off at the rim. */
export function sphere({
  r = 100,
  colour = COLOURS.stone,
  surface,
  rotate,
  outline = true,
  face,
  phase,
  darkness = 0.82,
  ...at
}: Globe & { colour?: string; surface?: Fragment } = {}): string {
  const scale = r / 100;
  const roundness = radial(
    [
      [0, COLOURS.white, 0.24],
      [0.55, COLOURS.white, 0],
      [0.56, INK, 0],
      [1, INK, 0.2],
    ],
    { cx: 0.36, cy: 0.32, r: 0.75 },
  );
  const light =
    phase === undefined
      ? join(
          flat.path('M71-71A100 100 0 1 1-71 71A103 103 0 0 0 71-71Z', INK, { opacity: 0.14 }),
          r < 220 && stroke('M-78-36A86 86 0 0 1-42-75', COLOURS.white, 6, { opacity: 0.5 }),
        )
      : flat.path(nightSidePath(phase), '#1E1859', { opacity: darkness });
  const ball = [
    flat.circle(0, 0, 100, colour),
    surface && clip(flat.circle(0, 0, 100), place(surface, { rotate })),
    flat.circle(0, 0, 100, roundness),
    light,
    outline && ink.circle(0, 0, 100, 'none', { width: Math.min(OUTLINE_WIDTH, 1.5 + r / 14) / scale }),
    face,
  ];
  return place(ball, { ...at, scale });
}
