import { hero, heroHead, type HeroOptions, type Look, type Mood } from '../../../heroes';
import { clip, COLOURS, flat, ink, INK, linear, place, shadow, stroke, type Placement } from '../../../kit';

type Acting = Omit<HeroOptions, 'x' | 'y' | 'size'>;

/** Bo with his feet at x,y. */
export function bo(x: number, y: number, size: number, acting: Acting = {}): string {
  return hero('bear', { x, y: y - size / 2, size, ...acting });
}

export function boOnGround(x: number, y: number, size: number, acting: Acting = {}): string {
  return shadow(x, y - 3, size * 0.7) + bo(x, y, size, acting);
}

export function boHead(x: number, y: number, size: number, mood: Mood, look?: Look, tilt?: number): string {
  return heroHead('bear', { x, y, size, mood, look, tilt });
}

/** Asleep on one side of his face, and wide awake on the other. */
export function boPeeking(x: number, y: number, size: number): string {
  const openEye = flat.rect(x + size * 0.04, y - size * 0.2, size * 0.25, size * 0.29);
  return boHead(x, y, size, 'asleep') + clip(openEye, boHead(x, y, size, 'surprised'));
}

/** A gloved paw gripping the edge of something. */
export function paw(x: number, y: number, scale = 1): string {
  return place([ink.ellipse(0, 0, 25, 20, '#5C86F2'), stroke('M-8 6v11M8 6v11', INK, 4)], { x, y, scale });
}

/** The pillow never changes its expression. About 170 wide, centred on x,y. */
export function pillow(at: Placement = {}): string {
  const slip = 'M-86-58Q0-42 86-58Q72 0 86 58Q0 46-86 58Q-72 0-86-58Z';
  const button = (x: number): string =>
    ink.circle(x, -6, 8, COLOURS.teal, { width: 3.5 }) + flat.circle(x, -6, 2.5, INK);
  return place(
    [
      flat.path(slip, linear(['#FFF8E6', '#F6DDB4'])),
      stroke('M-62-49Q-54 0-62 49M62-49Q54 0 62 49', COLOURS.pink, 9),
      ink.path(slip),
      button(-22),
      button(22),
      stroke('M-13 18H13', INK, 3.5, { dash: '4 7' }),
    ],
    at,
  );
}
