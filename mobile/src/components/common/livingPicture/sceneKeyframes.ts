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
  // A view whose opacity is animated is blended apart from the rest, even while it stays at 1.
  const fades = stances.some(([, { opacity }]) => opacity !== 1);
  const frames = stances.map(([share, { x, y, turn, wide, tall, opacity }]) => [
    `${round(share * 100, PLACES)}%`,
    {
      ...(fades && { opacity: round(opacity, PLACES) }),
      transform: [
        { translateX: round(x * unit, PLACES) },
        { translateY: round(y * unit, PLACES) },
        { rotate: `${round(turn, PLACES)}deg` },
        { scaleX: round(wide, PLACES) },
        { scaleY: round(tall, PLACES) },
      ],
    },
  ]);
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
