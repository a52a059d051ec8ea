import {
  actionEndsAt,
  actionStance,
  idleStance,
  type Action,
  type IdleMotion,
  type Stance,
} from '@space-visitors/domain';
import { round } from '@space-visitors/stories/svg';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

const PLACES = 3;
const STEPS = 36;
const SHARES = Array.from({ length: STEPS + 1 }, (_, step) => step / STEPS);

function keyframesOf(stances: [share: number, stance: Stance][], unit: number): CSSAnimationKeyframes {
  // Only what moves is named, since each part costs time to start, and an animated opacity is blended apart even at 1.
  const uses = (part: keyof Stance, atRest: number): boolean => stances.some(([, stance]) => stance[part] !== atRest);
  const [fades, slides, rises] = [uses('opacity', 1), uses('x', 0), uses('y', 0)];
  const [turns, widens, grows] = [uses('turn', 0), uses('wide', 1), uses('tall', 1)];
  const frames = stances.map(([share, { x, y, turn, wide, tall, opacity }]) => {
    const transform = [
      slides && { translateX: round(x * unit, PLACES) },
      rises && { translateY: round(y * unit, PLACES) },
      turns && { rotate: `${round(turn, PLACES)}deg` },
      widens && { scaleX: round(wide, PLACES) },
      grows && { scaleY: round(tall, PLACES) },
    ].filter(Boolean);
    const pose = { ...(fades && { opacity: round(opacity, PLACES) }), ...(transform.length > 0 && { transform }) };
    return [`${round(share * 100, PLACES)}%`, pose];
  });
  return Object.fromEntries(frames) as CSSAnimationKeyframes;
}

/** An action with its wait, for a picture whose units are `unit` points each. */
export function actionKeyframes(action: Action, unit: number): CSSAnimationKeyframes {
  const times = [0, ...SHARES.map((share) => action.after + share * action.ms)];
  return keyframesOf(
    times.map((ms) => [ms / actionEndsAt(action), actionStance(action, ms)]),
    unit,
  );
}

export function idleKeyframes(motion: IdleMotion, unit: number): CSSAnimationKeyframes {
  return keyframesOf(
    SHARES.map((share) => [share, idleStance(motion, share)]),
    unit,
  );
}

export const BLINK_MS = 4300;
export const OPEN_EYES: CSSAnimationKeyframes = { '0%, 96.4%': { opacity: 1 }, '96.5%, 100%': { opacity: 0 } };
export const SHUT_EYES: CSSAnimationKeyframes = { '0%, 96.4%': { opacity: 0 }, '96.5%, 100%': { opacity: 1 } };
export const HIDDEN: CSSAnimationKeyframes = { '0%, 100%': { opacity: 0 } };
export const SHOWN: CSSAnimationKeyframes = { '0%, 100%': { opacity: 1 } };
