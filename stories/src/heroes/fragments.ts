import type { AnimalType } from '@space-visitors/domain';
import { distanceTo, inked, join, place, toLocal, toPlaced, type Placement, type Point } from '../svg';
import { CHARACTERS } from './characters';
import type { HeroHeadOptions, HeroOptions, HeroPoints } from './options';
import { isFrontPose, type Aim, type Character, type Figure, type Hand, type Look } from './rig/types';

export const HEAD_SIDE = 120;

const FLIPPED_LOOK: Partial<Record<Look, Look>> = { left: 'right', right: 'left' };
const FACE_MIDDLE: Point = [10, 66];

function aimsOf({ grip, reachFor, pointAt }: HeroOptions): Aim[] {
  const aims = (given: HeroOptions['grip'], hand: Hand): Aim[] =>
    ((typeof given?.[0] === 'number' ? [given] : (given ?? [])) as readonly Point[]).map((at) => ({ at, hand }));
  const all = [...aims(pointAt, 'pointing'), ...aims(reachFor, 'open'), ...aims(grip, 'fist')];
  if (all.length > 2) throw new Error('A hero has two hands, so pointAt, reachFor and grip take two points in all');
  return all;
}

interface Staged {
  drawn: Figure;
  /** The pose's lean, and then the place in the picture. */
  posed: Placement;
  placed: Placement & { scale: number };
  inPicture: (point: Point) => Point;
}

function stage({ top, ground, figure }: Character, options: HeroOptions, blinks: boolean): Staged {
  const { x, y, size, pose = 'stand', look = 'ahead', helmet = false, tilt, headView } = options;
  const aims = aimsOf(options);
  const {
    mood = pose === 'sleep' ? 'asleep' : 'happy',
    lookAt = options.look ? undefined : aims[0]?.at,
    view = lookAt || aims.length > 0 || !isFrontPose(pose) ? 'threeQuarter' : undefined,
    flip = ((aims[0]?.at ?? lookAt)?.[0] ?? x) < x,
  } = options;
  const placed = { x, y, rotate: tilt, scale: size / (ground - top), flip };
  const drawn = figure({
    pose,
    mood,
    view,
    headView,
    helmet,
    blinks,
    look: (flip && FLIPPED_LOOK[look]) || look,
    lookAt: lookAt && toLocal(lookAt, placed),
    aims: aims.map(({ at, hand }) => ({ at: toLocal(at, placed), hand })),
  });
  const posed = { y: drawn.drop, rotate: drawn.lean, pivot: [0, (top + ground) / 2] as const };
  const inPicture = (point: Point): Point => toPlaced(toPlaced(point, posed), placed);
  for (const [i, { at, hand }] of aims.entries()) {
    const short = Math.round(distanceTo(inPicture(drawn.hands[i]!), at));
    if (hand === 'fist' && short > 0) {
      throw new Error(
        `The hero at ${x},${y} is ${short} short of gripping ${at.join()}: move it closer, or use reachFor`,
      );
    }
  }
  return { drawn, posed, placed, inPicture };
}

export function drawCharacter(character: Character, options: HeroOptions, blinks = false): string {
  const { drawn, posed, placed } = stage(character, options, blinks);
  const { holding, wearing = {} } = options;
  const [x, y] = drawn.helmetTop;
  const onHead = join(wearing.head, wearing.helmet && place(wearing.helmet, { x, y }));
  const ink = (...layers: string[]): string => inked(layers.join(''), character.outline);
  // What is worn is drawn with the kit, so it stays outside the outline that the rig's shapes inherit.
  const body = wearing.body
    ? join(ink(drawn.behind, drawn.leadingArm, drawn.collar), wearing.body, ink(drawn.body, drawn.eyes, drawn.front))
    : ink(drawn.behind, drawn.leadingArm, drawn.collar, drawn.body, drawn.eyes, drawn.front);
  const dressed = body + (onHead && place(onHead, drawn.headAt));
  const held = holding
    ? place(holding, { x: drawn.grip[0], y: drawn.grip[1], rotate: -drawn.lean, scale: 1 / placed.scale })
    : '';
  const whole = options.view === 'back' ? held + dressed : dressed + (held && held + ink(drawn.fingers));
  return place(place(whole, posed), placed);
}

export function drawHeadOf({ head }: Character, options: HeroHeadOptions, blinks = false): string {
  const { x, y, size, mood = 'happy', look = 'ahead', helmet = false, tilt, lookAt } = options;
  const { view = lookAt && 'threeQuarter', flip = lookAt && lookAt[0] < x } = options;
  const placed = { x, y, rotate: tilt, flip, scale: size / HEAD_SIDE, pivot: [0, HEAD_SIDE / 2] as const };
  const looking = { look: (flip && FLIPPED_LOOK[look]) || look, lookAt: lookAt && toLocal(lookAt, placed) };
  return place(inked(head({ mood, helmet, view, blinks, ...looking })), placed);
}

/**
 * A whole hero as an SVG fragment. `size` is the standing height, and the ground is at y + size / 2, also when sitting or
 * lying. A hero is about 0.6 of `size` wide, up to 1 with arms and tail out; the whale is 1.3 to 1.6.
 */
export function hero(animal: AnimalType, options: HeroOptions): string {
  return drawCharacter(CHARACTERS[animal], options, true);
}

/** A head alone as an SVG fragment, about as wide as `size`, for close-ups and portholes. The whale comes whole. */
export function heroHead(animal: AnimalType, options: HeroHeadOptions): string {
  return drawHeadOf(CHARACTERS[animal], options, true);
}

/** Where `hero` draws the face, mouth and hands, given the same options. */
export function heroPoints(animal: AnimalType, options: HeroOptions): HeroPoints {
  const { drawn, inPicture } = stage(CHARACTERS[animal], options, false);
  return {
    face: inPicture(toPlaced(FACE_MIDDLE, drawn.headAt)),
    mouth: inPicture(drawn.mouth),
    hand: inPicture(drawn.hands[0]),
    otherHand: inPicture(drawn.hands[1]),
  };
}
