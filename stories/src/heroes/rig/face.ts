import { join, line, oval, ovalPair, patch, place, shape, type Point } from '../../svg';
import { blinking } from './blinking';
import { BROWS, CLOSED_EYES, FEATURE_LINE, MOUTHS, OPEN_EYES, SIDE_MOUTHS, SPLIT_SMILE, pair } from './features';
import type { Expression } from './moods';
import type { Coat, FaceLayout, Look } from './types';

const BLUSH = '#FF7F9C';
const DEEP_BLUSH = '#FF5C7F';
const WATER = '#8FE3FF';

/** How far a look slides a face that is seen from the front. */
export const SHIFTS: Record<Look, Point> = { ahead: [0, 0], left: [-7, 0], right: [7, 0], up: [0, -7], down: [0, 4] };

export interface FaceExtras {
  shift?: Point;
  /** Where the pupils point, at most 1 long. */
  gaze?: Point;
  blinks?: boolean;
  marking?: Coat['marking'];
}

function drawMouth(layout: FaceLayout, { mouth }: Expression): string {
  const { turn, mouth: at, mouthScale, splitLip, smile, teeth = '' } = layout;
  const mouths = turn === 'side' ? SIDE_MOUTHS : MOUTHS;
  const ownSmile = smile ?? (splitLip ? SPLIT_SMILE : mouths.smile);
  const lips = mouth === 'smile' ? ownSmile : mouths[mouth] + (mouth === 'laugh' ? teeth : '');
  return place((splitLip ? line('M0-4v4', FEATURE_LINE) : '') + lips, { x: at[0], y: at[1], scale: mouthScale });
}

function drawCheeks({ turn, cheeks: [x, y] }: FaceLayout, { cheeks }: Expression): string {
  const spots = (rx: number, ry: number): string => (turn ? oval : ovalPair)(x, y, rx, ry);
  if (cheeks === 'none') return '';
  if (cheeks === 'flushed') return patch(spots(8.5, 6), BLUSH, 0.95);
  if (cheeks !== 'burning') return patch(spots(6, 4), BLUSH, 0.65);
  const hatching = (turn ? [x] : [-x, x]).map((at) => `M${at - 6} ${y + 3}l2-6m3 6l2-6m3 6l2-6`).join('');
  return patch(spots(11, 7.5), DEEP_BLUSH, 0.9) + line(hatching, 1.4, '#FFE3EA');
}

/** Drawn around the point between the eyes. */
const WATERS = {
  tear: (gap: number) => shape(`M${-gap - 5} 8c-9 12 9 12 0 0z`, WATER, 1.5),
  sweat: (gap: number) => shape(`M${-gap - 16} -20c-12 17 12 17 0 0z`, WATER, 1.5),
  streams: (gap: number) =>
    shape(
      pair(gap, (x, out) => `M${x} 4l${6 * out} -2q${5 * out} 9 ${5 * out} 19c0 6 ${-9 * out} 6 ${-9 * out} 0z`),
      WATER,
      1.5,
    ),
};

function areOpen(eyes: Expression['eyes']): eyes is keyof typeof OPEN_EYES {
  return eyes in OPEN_EYES;
}

function drawEyes(gap: number, { eyes }: Expression, { gaze, blinks }: FaceExtras): string {
  if (!areOpen(eyes)) return CLOSED_EYES[eyes](gap);
  const open = OPEN_EYES[eyes](gap, gaze);
  return blinks ? blinking(open, CLOSED_EYES.shut(gap)) : open;
}

/** The eyes come apart from the other features so that the app can squash them. */
export function drawFace(
  layout: FaceLayout,
  expression: Expression,
  extras: FaceExtras,
): { features: string; eyes: string } {
  const { brows, water } = expression;
  const { middle = 0 } = layout;
  const [gap, eyeLine] = layout.eyes;
  const [dx, dy] = extras.shift ?? SHIFTS.ahead;
  const atEyes = { x: middle, y: eyeLine };
  const features = join(
    extras.marking && place(extras.marking(gap), atEyes),
    layout.muzzle,
    drawCheeks(layout, expression),
    (brows || water) &&
      place([brows && line(pair(gap, BROWS[brows]), FEATURE_LINE), water && WATERS[water](gap)], atEyes),
    drawMouth(layout, expression),
    layout.nose,
  );
  return {
    features: place(features, { x: dx, y: dy }),
    eyes: place(drawEyes(gap, expression, extras), { x: middle + dx, y: eyeLine + dy }),
  };
}
