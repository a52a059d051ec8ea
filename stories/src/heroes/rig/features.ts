import { INK, WHITE, line, oval, patch, round, shape, type Point } from '../../svg';

const THROAT = '#8A2F55';
const TONGUE = '#FF8FA8';
export const FEATURE_LINE = 3;

/** Draws one eye at x; `out` is -1 for the left eye and 1 for the right. */
type Eye = (x: number, out: number) => string;

/** With no gap, there is only the near eye of a profile. */
export function pair(gap: number, draw: Eye): string {
  return gap === 0 ? draw(0, -1) : draw(-gap, -1) + draw(gap, 1);
}

function ovals(gap: number, rx: number, ry: number, [dx, dy]: Point = [0, 0]): string {
  return pair(gap, (x) => oval(x + dx, dy, rx, ry));
}

function pupils(gap: number, rx: number, ry: number, [x, y]: Point): string {
  const glint = round(rx * 0.36);
  return patch(ovals(gap, rx, ry, [x, y]), INK) + patch(ovals(gap, glint, glint, [x + rx * 0.3, y - ry * 0.42]), WHITE);
}

/** Whites show where the eyes are aimed. */
function aimed(gap: number, [rx, ry]: Point, pupil: Point, [x, y]: Point = [0, 0]): string {
  const play: Point = [x * (rx - pupil[0] - 0.2), y * (ry - pupil[1] - 0.2)];
  return shape(ovals(gap, rx, ry), WHITE, 2) + pupils(gap, ...pupil, play);
}

/** Eyes under straight lids, which rise by `slope` towards the ears. */
function lidded(gap: number, slope: number, [x, y]: Point): string {
  const lid = (at: number, out: number, half: number): string =>
    `M${at - half * out} ${slope / 2 - 4}l${2 * half * out} ${-slope}`;
  const white: Eye = (at, out) =>
    `${lid(at, out, 8)}C${at + 12 * out} 13 ${at - 11 * out} 14 ${at - 8 * out} ${slope / 2 - 4}z`;
  return (
    shape(pair(gap, white), WHITE, 2) +
    pupils(gap, 5, 5.6, [x * 2.6, 1.4 + Math.max(y, -0.3) * 1.4]) +
    line(
      pair(gap, (at, out) => lid(at, out, 8.5)),
      3 + slope / 9,
    )
  );
}

function glossy(gap: number, rx: number, ry: number, glint: Eye): string {
  return patch(ovals(gap, rx, ry), INK) + patch(pair(gap, glint), WHITE);
}

/** `gaze` is a direction, at most 1 long. */
export const OPEN_EYES = {
  open: (gap, gaze) =>
    gaze ? aimed(gap, [8, 9.2], [5.3, 6.4], gaze) : glossy(gap, 6, 7.5, (x) => oval(x + 2, -3, 2.4)),
  big: (gap, gaze) =>
    gaze ? aimed(gap, [9, 10.5], [6.2, 7.6], gaze) : glossy(gap, 7.5, 9.5, (x) => oval(x + 2, -3, 2.6)),
  wide: (gap, gaze) => aimed(gap, [8.5, 9.5], [5, 6], gaze),
  staring: (gap, gaze) => aimed(gap, [9, 10.5], [3.4, 4], gaze),
  starry: (gap, [dx, dy] = [0, 0]) =>
    glossy(
      gap,
      8,
      9,
      (x) => `M${round(x + 1 + dx)} ${round(dy - 7)}q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5z${oval(x - 3, 4.5, 1.5)}`,
    ),
  heavy: (gap) =>
    patch(
      pair(gap, (x) => `M${x - 6} 0a6 7 0 0 0 12 0z`),
      INK,
    ) +
    line(
      pair(gap, (x, out) => `M${x - 6 * out} -1q${7 * out} -1 ${14 * out} 3`),
      2.5,
    ),
  glaring: (gap, gaze = [gap ? 0 : 1, 0]) => lidded(gap, 7, gaze),
  sidelong: (gap, gaze = [-1, 0.4]) => lidded(gap, 1, gaze),
} satisfies Record<string, (gap: number, gaze?: Point) => string>;

/** These do not blink. */
export const CLOSED_EYES = {
  smiling: (gap) =>
    line(
      pair(gap, (x) => `M${x - 7} 3q7-12 14 0`),
      3.8,
    ),
  shut: (gap) =>
    line(
      pair(gap, (x) => `M${x - 7} 0q7 8 14 0`),
      3.5,
    ),
  squeezed: (gap) =>
    line(
      pair(gap, (x, out) => `M${x + 6 * out} -5l${-12 * out} 6l${12 * out} 4`),
      3.5,
    ),
  spinning: (gap) =>
    shape(ovals(gap, 9, 9), WHITE, 2) +
    line(
      pair(gap, (x) => `M${x} 0a2 2 0 0 1 3.5 1a4 4 0 0 1-8-1a5.5 5.5 0 0 1 10-3`),
      2,
    ),
} satisfies Record<string, (gap: number) => string>;

const archedBrow = (x: number, y: number): string => `M${x - 5} ${y}q5-4 10 0`;

export const BROWS = {
  soft: (x, out) => `M${x - 3 * out} -15l${8 * out} 2`,
  raised: (x) => archedBrow(x, -15),
  quizzical: (x, out) => (out > 0 ? archedBrow(x, -16) : `M${x - 5} -12q5-2 10 0`),
  troubled: (x, out) => `M${x - 5 * out} -16q${4 * out} 5 ${12 * out} 5`,
  firm: (x, out) => `M${x - 6 * out} -11l${12 * out} -3`,
  lowered: (x, out) => `M${x - 8 * out} -8l${15 * out} -7`,
} satisfies Record<string, Eye>;

export const SPLIT_SMILE = line('M-10 1q5 7 10 0q5 7 10 0', FEATURE_LINE);

export const MOUTHS = {
  smile: line('M-9 1q9 9 18 0', FEATURE_LINE),
  small: line('M-5 2q5 4 10 0', FEATURE_LINE),
  grin: shape('M-9 1q9 2 18-1c-1 12-16 13-18 1z', WHITE, 2.5),
  smirk: line('M-9 1q11 9 20-3', FEATURE_LINE),
  wobble: line('M-8 5q3-4 5-1t6 0t5 1', FEATURE_LINE),
  frown: line('M-7 7q7-8 14 0', FEATURE_LINE),
  laugh: shape('M-11 0q11 3 22 0c0 18-22 18-22 0z', THROAT, 2.5) + patch('M-6 10q6-6 12 0q-6 5-12 0z', TONGUE),
  gasp: shape(oval(0, 7, 5, 6), THROAT, 2.5),
  song: shape(oval(0, 7, 7, 7.5), THROAT, 2.5) + patch(oval(0, 10.5, 4, 2.8), TONGUE),
  ooh: shape(oval(0, 5, 3.5), THROAT, 2.5),
  awe: shape('M-7 2q7-2 14 0c0 13-14 13-14 0z', THROAT, 2.5) + patch(oval(0, 8.5, 3.5, 2), TONGUE),
  talk: shape('M-8 1q8 2 16 0c-1 12-15 12-16 0z', THROAT, 2.5) + patch(oval(0, 7, 3.5, 1.8), TONGUE),
  slant: line('M-5 5l12-2', FEATURE_LINE),
  pout: line('M-6 6q6-7 12 0M-2 9q2 1 4 0', FEATURE_LINE),
  scowl: line('M-10 8q10-11 20 0', 3.5),
  grit: shape('M-8 0h16c6 0 6 11 0 10q-8-2-16 0c-6 1-6-10 0-10z', WHITE, 2.5) + line('M-4 1v8M4 1v8', 1.5),
  yell:
    shape('M-12 13C-13-6 13-6 12 13q0 3-4 3h-16q-4 0-4-3z', THROAT, 2.5) +
    patch('M-7 14.8c2-8 12-8 14 0z', TONGUE) +
    patch('M-7 3.5q7-7 14 0z', WHITE),
  wail: shape('M-12 12C-12-4 12-4 12 12q-1 4-5 2q-7-3-14 0q-4 2-5-2z', THROAT, 2.5) + patch(oval(0, 9, 5, 2.2), TONGUE),
};

const SIDE_SONG = shape(oval(-11, 2, 6.5, 7.5), THROAT, 2.5) + patch(oval(-11.5, 5.5, 3.8, 2.6), TONGUE);
const SIDE_TALK = shape('M0 0q-10 2-20-3c0 9 6 13 11 12q6-4 9-9z', THROAT, 2.5) + patch(oval(-11, 5.5, 3.5, 2), TONGUE);
const SIDE_YELL =
  shape('M0 0C-10-7-26-8-26 8q1 7 11 6Q-5 9 0 0z', THROAT, 2.5) + patch('M-23 11c2-7 10-7 13-2q-5 6-13 2z', TONGUE);
const SIDE_FROWN = line('M0 0q-12-4-19 5', FEATURE_LINE);

/** The same mouths in profile, drawn back from the lip. */
export const SIDE_MOUTHS: typeof MOUTHS = {
  smile: line('M0 0q-13 5-22-4M-25-2l5-4', FEATURE_LINE),
  small: line('M0 0q-8 3-14-1', FEATURE_LINE),
  grin: shape('M0 0q-12 1-22-5c0 11 10 14 17 11z', WHITE, 2.5),
  smirk: line('M0 0q-15 5-23-7', FEATURE_LINE),
  wobble: line('M0 0q-4 3-7 1t-7 0t-6 2', FEATURE_LINE),
  frown: SIDE_FROWN,
  laugh: shape('M0 0q-13 2-25-6c-2 14 5 21 12 19q9-5 13-13z', THROAT, 2.5) + patch(oval(-14, 8, 5, 3.2), TONGUE),
  gasp: shape(oval(-11, 3, 4.5, 6), THROAT, 2.5),
  song: SIDE_SONG,
  ooh: shape(oval(-9, 2, 3.5), THROAT, 2.5),
  awe: SIDE_TALK,
  talk: SIDE_TALK,
  slant: line('M0 0l-15 1', FEATURE_LINE),
  pout: line('M0 0q-8-3-13 4', FEATURE_LINE),
  scowl: SIDE_FROWN,
  grit: shape('M0 0l-19-3c-7 0-7 12 0 11l12-1z', WHITE, 2.5) + line('M-16-2v9M-9-1v8', 1.5),
  yell: SIDE_YELL,
  wail: SIDE_YELL,
};

export function buttonNose(y: number, halfWidth: number, colour: string, x = 0): string {
  return patch(
    `M${x - halfWidth} ${y}q${halfWidth} -4 ${2 * halfWidth} 0q0 5 ${-halfWidth} 7q${-halfWidth} -2 ${-halfWidth} -7z`,
    colour,
  );
}
