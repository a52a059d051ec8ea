import { INK, WHITE, line, oval, ovalPair, patch, place, shape, type Point } from '../../svg';
import type { Coat, FaceLayout, Look, Mood } from './types';

const THROAT = '#8A2F55';
const TONGUE = '#FF8FA8';
const BLUSH = '#FF7F9C';
const FEATURE_LINE = 3;

/** Draws one eye at x; `out` is -1 for the left eye and 1 for the right. */
type Eye = (x: number, out: number) => string;

function pair(gap: number, draw: Eye): string {
  return draw(-gap, -1) + draw(gap, 1);
}

function glossyEyes(gap: number, rx: number, ry: number, glint: Eye): string {
  return patch(ovalPair(gap, 0, rx, ry), INK) + patch(pair(gap, glint), WHITE);
}

const EYES = {
  open: (gap) => glossyEyes(gap, 6, 7.5, (x) => oval(x + 2, -3, 2.4)),
  wide: (gap) => shape(ovalPair(gap, 0, 8.5, 9.5), WHITE, 2) + glossyEyes(gap, 5, 6, (x) => oval(x + 1.5, -2.5, 1.8)),
  starry: (gap) =>
    glossyEyes(gap, 8, 9, (x) => `M${x + 1} -7q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5z${oval(x - 3, 4.5, 1.5)}`),
  heavy: (gap) =>
    patch(
      pair(gap, (x) => `M${x - 6} 0a6 7 0 0 0 12 0z`),
      INK,
    ) +
    line(
      pair(gap, (x, out) => `M${x - 6 * out} -1q${7 * out} -1 ${14 * out} 3`),
      2.5,
    ),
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
} satisfies Record<string, (gap: number) => string>;

const archedBrow = (x: number, y: number): string => `M${x - 5} ${y}q5-4 10 0`;

const BROWS = {
  soft: (x, out) => `M${x - 3 * out} -15l${8 * out} 2`,
  raised: (x) => archedBrow(x, -15),
  quizzical: (x, out) => (out > 0 ? archedBrow(x, -16) : `M${x - 5} -12q5-2 10 0`),
  troubled: (x, out) => `M${x - 5 * out} -16q${4 * out} 5 ${12 * out} 5`,
  firm: (x, out) => `M${x - 6 * out} -11l${12 * out} -3`,
} satisfies Record<string, Eye>;

export const SPLIT_SMILE = line('M-10 1q5 7 10 0q5 7 10 0', FEATURE_LINE);

const MOUTHS = {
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
};

interface Expression {
  eyes: keyof typeof EYES;
  brows?: keyof typeof BROWS;
  mouth: keyof typeof MOUTHS;
  flushed?: boolean;
  tear?: boolean;
}

const EXPRESSIONS: Record<Mood, Expression> = {
  happy: { eyes: 'open', mouth: 'smile' },
  laughing: { eyes: 'smiling', mouth: 'laugh' },
  surprised: { eyes: 'wide', brows: 'raised', mouth: 'gasp' },
  curious: { eyes: 'open', brows: 'quizzical', mouth: 'ooh' },
  worried: { eyes: 'open', brows: 'troubled', mouth: 'wobble' },
  determined: { eyes: 'open', brows: 'firm', mouth: 'grin' },
  sleepy: { eyes: 'heavy', mouth: 'gasp' },
  asleep: { eyes: 'shut', mouth: 'small' },
  proud: { eyes: 'shut', brows: 'raised', mouth: 'smirk' },
  singing: { eyes: 'smiling', brows: 'raised', mouth: 'song' },
  shy: { eyes: 'open', brows: 'soft', mouth: 'small', flushed: true },
  wonder: { eyes: 'starry', brows: 'raised', mouth: 'awe' },
  sad: { eyes: 'open', brows: 'troubled', mouth: 'frown', tear: true },
};

const GAZE: Record<Look, Point> = { ahead: [0, 0], left: [-7, 0], right: [7, 0], up: [0, -7], down: [0, 4] };

function drawMouth({ mouth: at, mouthScale, splitLip, smile, teeth = '' }: FaceLayout, { mouth }: Expression): string {
  const ownSmile = smile ?? (splitLip ? SPLIT_SMILE : MOUTHS.smile);
  const lips = mouth === 'smile' ? ownSmile : MOUTHS[mouth] + (mouth === 'laugh' ? teeth : '');
  return place((splitLip ? line('M0-4v4', FEATURE_LINE) : '') + lips, { x: at[0], y: at[1], scale: mouthScale });
}

/** The eyes come apart from the other features so that they can blink. */
export function drawFace(
  layout: FaceLayout,
  mood: Mood,
  look: Look,
  marking?: Coat['marking'],
): { features: string; eyes: string } {
  const expression = EXPRESSIONS[mood];
  const { eyes, brows, flushed, tear } = expression;
  const [gap, eyeLine] = layout.eyes;
  const [dx, dy] = GAZE[look];
  const features = [
    place(marking?.(gap), { y: eyeLine }),
    layout.muzzle,
    flushed
      ? patch(ovalPair(...layout.cheeks, 8.5, 6), BLUSH, 0.95)
      : patch(ovalPair(...layout.cheeks, 6, 4), BLUSH, 0.65),
    brows && place(line(pair(gap, BROWS[brows]), FEATURE_LINE), { y: eyeLine }),
    tear && shape(`M${-gap - 5} ${eyeLine + 8}c-9 12 9 12 0 0z`, '#8FE3FF', 1.5),
    drawMouth(layout, expression),
    layout.nose,
  ];
  return {
    features: place(features.filter(Boolean).join(''), { x: dx, y: dy }),
    eyes: place(EYES[eyes](gap), { x: dx, y: eyeLine + dy }),
  };
}

export function buttonNose(y: number, halfWidth: number, colour: string): string {
  return patch(
    `M${-halfWidth} ${y}q${halfWidth} -4 ${2 * halfWidth} 0q0 5 ${-halfWidth} 7q${-halfWidth} -2 ${-halfWidth} -7z`,
    colour,
  );
}
