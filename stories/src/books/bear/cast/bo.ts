import { hero, HERO_COLOURS, heroHead, type HeroOptions, type Look, type Mood } from '../../../heroes';
import { clip, COLOURS, darken, flat, ink, INK, linear, place, shadow, stroke, type Placement } from '../../../kit';

const SUIT = HERO_COLOURS.bear.suit;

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
  return place([ink.ellipse(0, 0, 25, 20, SUIT), stroke('M-8 6v11M8 6v11', INK, 4)], { x, y, scale });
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

/** Bo from the side, facing right, so that it is plain which way his nose points. */
export function boInProfile(mood: 'basking' | 'amazed', at: Placement): string {
  const fur = '#B87945';
  const face =
    mood === 'basking'
      ? stroke('M26-14q11-14 22 0M62 40q12 10 28 4', INK, 5)
      : [
          ink.ellipse(36, -16, 12, 15, COLOURS.white, { width: 4 }),
          flat.circle(39, -16, 6, INK),
          ink.ellipse(76, 44, 7, 8, INK),
          stroke('M24-44q12-8 24 0', INK, 4),
        ];
  return place(
    [
      ink.path('M-40 70Q-70 100-66 185H62Q66 100 36 70Z', COLOURS.white),
      ink.rect(-48, 62, 92, 26, SUIT, { radius: 13 }),
      ink.circle(8, -70, 24, darken(fur)),
      ink.circle(0, 0, 76, fur),
      ink.circle(-30, -66, 26, fur),
      flat.circle(-26, -66, 13, '#F0C795'),
      flat.ellipse(72, 28, 40, 30, '#F6DAB0'),
      stroke('M74-2C124 0 126 58 62 58'),
      flat.ellipse(104, 12, 14, 11, INK),
      flat.ellipse(10, 22, 14, 10, '#FF7E93', { opacity: 0.7 }),
      face,
    ],
    at,
  );
}
