import type { AnimalType } from '@space-visitors/domain';
import { CHARACTERS } from './characters';
import { inked, place } from '../svg';
import type { Character, Look, Mood, Pose, View } from './rig/types';

export const HEAD_SIDE = 120;

export interface HeroHeadOptions {
  /** The centre. */
  x: number;
  y: number;
  /** The full height, ears included. A helmet adds about a tenth above. */
  size: number;
  /** Happy unless given; asleep in the sleep pose. */
  mood?: Mood;
  /** Shifts the face. Left and right are the picture's, flipped or not. */
  look?: Look;
  /** A glass bubble around the head and ears (around all of the whale). */
  helmet?: boolean;
  /** Degrees clockwise about the centre. */
  tilt?: number;
}

export interface HeroOptions extends HeroHeadOptions {
  /** `hold` has both hands in front, `hips` has hands on hips, `fly` dives up and forward, `sleep` lies head to the left. */
  pose?: Pose;
  /** Heroes wave, point, reach and run to the right; flip turns them to the left. */
  flip?: boolean;
  view?: View;
  /**
   * A fragment in picture units, drawn around (0, 0). That point goes under the leading hand, or between both hands in
   * the hold pose. It flips and tilts with the hero.
   */
  holding?: string;
}

const FLIPPED_LOOK: Partial<Record<Look, Look>> = { left: 'right', right: 'left' };

/**
 * A whole hero as an SVG fragment. `size` is the standing height, and the ground is at y + size / 2, also when sitting or
 * sleeping. A hero is about 0.6 of `size` wide, up to 1 with arms and tail out; the whale is about 1.3.
 */
export function hero(animal: AnimalType, options: HeroOptions): string {
  return drawCharacter(CHARACTERS[animal], options);
}

export function drawCharacter({ top, ground, outline, figure }: Character, options: HeroOptions): string {
  const { x, y, size, pose = 'stand', look = 'ahead', view = 'front', helmet = false, flip, tilt, holding } = options;
  const { mood = pose === 'sleep' ? 'asleep' : 'happy' } = options;
  const scale = size / (ground - top);
  const drawn = figure({ pose, mood, view, helmet, look: (flip && FLIPPED_LOOK[look]) || look });
  const body = inked(drawn.behind + drawn.leadingArm + drawn.body + drawn.eyes + drawn.front, outline);
  const held = holding
    ? place(holding, { x: drawn.grip[0], y: drawn.grip[1], rotate: -drawn.lean, scale: 1 / scale })
    : '';
  const whole = view === 'back' ? held + body : body + (held && held + inked(drawn.fingers, outline));
  const posed = place(whole, { y: drawn.drop, rotate: drawn.lean, pivot: [0, (top + ground) / 2] });
  return place(posed, { x: x, y: y, rotate: tilt, scale, flip });
}

/** A head alone as an SVG fragment, about as wide as `size`, for close-ups and portholes. The whale comes whole. */
export function heroHead(animal: AnimalType, options: HeroHeadOptions): string {
  const { x, y, size, mood = 'happy', look = 'ahead', helmet = false, tilt } = options;
  const head = inked(CHARACTERS[animal].head({ mood, look, helmet, view: 'front' }));
  return place(head, { x: x, y: y, rotate: tilt, scale: size / HEAD_SIDE, pivot: [0, HEAD_SIDE / 2] });
}
