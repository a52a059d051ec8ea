import {
  COLOURS,
  glow,
  ink,
  place,
  rocket,
  shadow,
  stroke,
  times,
  tube,
  type Fragment,
  type Placement,
} from '../../../kit';

export const ROPE = '#F1C987';

/** The landed rocket with its door open, standing on x,y. The doorstep is 94 up, with the winch at its left. */
export function lander(at: Placement = {}): string {
  const parts = [
    shadow(0, 0, 230),
    rocket({ y: -120 }),
    ink.rect(-47, -190, 94, 98, COLOURS.gold, { radius: 30, width: 4 }),
    ink.rect(-37, -180, 74, 86, '#6A4FB8', { radius: 22, width: 3 }),
    stroke('M-22-150h20M-22-140h12', '#9C86E0', 3),
    glow(0, -168, 34, COLOURS.gold),
    ink.circle(0, -170, 5, COLOURS.gold, { width: 2 }),
    ink.rect(-76, -96, 136, 9, COLOURS.steel, { radius: 4, width: 3 }),
    ink.rect(-72, -118, 22, 20, ROPE, { radius: 4, width: 2 }),
    stroke('M-66-117l-2 18M-61-117l-2 18M-56-117l-2 18', COLOURS.wood, 1.5),
    tube('M-74-120V-99M-48-120V-99', COLOURS.teal, 2.5, 2),
    tube('M-68-100q-14 4-12 18', ROPE, 3, 1.5),
    ink.rect(-44, -111, 9, 15, COLOURS.steel, { radius: 2, width: 1.2 }),
    ink.circle(-38, -106, 3.4, COLOURS.green, { width: 1 }),
  ];
  return place(parts, at);
}

/** Stands on x,y and is 200 long. */
export function ladder(at: Placement = {}): string {
  return place(
    tube(`M-20 0V-200M20 0V-200${times(5, (i) => `M-20 ${-24 - i * 38}h40`).join('')}`, COLOURS.gold, 6, 4),
    at,
  );
}

function wheel(x: number, r: number): Fragment {
  return [
    ink.circle(x, -r, r, '#4B4386'),
    ink.circle(x, -r, r * 0.76, 'none', { dash: '5 9', stroke: COLOURS.stone }),
    ink.circle(x, -r, r * 0.38, COLOURS.gold),
  ];
}

/** Stands on x,y and drives to the right, 340 long. `crew` is drawn behind its side, which is 120 high. */
export function buggy({ crew, ...at }: Placement & { crew?: Fragment } = {}): string {
  const parts = [
    crew,
    ink.path('M-160-130H-110Q-100-104-70-104H50Q76-104 84-130H130Q172-122 172-76V-50H-160Z', COLOURS.teal),
    stroke('M-140-84H140', COLOURS.paper, 8),
    ink.ellipse(168, -96, 10, 16, COLOURS.gold),
    wheel(-98, 42),
    wheel(104, 42),
  ];
  return place(parts, at);
}

/** Stands on x,y, 400 long, with its flat bed 96 up and its tow bar to the right. */
export function wagon({ load, ...at }: Placement & { load?: Fragment } = {}): string {
  const parts = [
    tube('M190-70H290', COLOURS.steel, 8),
    tube('M-188-90V-190M188-90V-190', COLOURS.gold, 10),
    ink.rect(-200, -96, 400, 44, '#E8544B', { radius: 10 }),
    stroke('M-180-80H180', '#FF9C8F', 5),
    [-130, 0, 130].map((x) => wheel(x, 34)),
    place(load, { y: -98 }),
  ];
  return place(parts, at);
}
