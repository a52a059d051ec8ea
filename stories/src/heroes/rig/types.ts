import type { Placement, Point } from '../../svg';

/** These can be drawn from every side. */
export const FRONT_POSES = [
  'stand',
  'wave',
  'point',
  'cheer',
  'run',
  'jump',
  'float',
  'sit',
  'think',
  'reach',
  'hold',
  'shrug',
  'tiptoe',
  'sleep',
  'walk',
  'hips',
  'fly',
] as const;
export type FrontPose = (typeof FRONT_POSES)[number];

/** The rest need a body that is turned, so they are three-quarter unless seen from the side. */
export const POSES = [
  ...FRONT_POSES,
  'foldArms',
  'stomp',
  'slump',
  'cower',
  'crouch',
  'push',
  'pull',
  'climb',
  'lie',
  'lieOnTummy',
  'curl',
  'arch',
  'dive',
  'trip',
  'slip',
  'tumble',
  'landOnBottom',
  'fallFlat',
] as const;
export type Pose = (typeof POSES)[number];

export function isFrontPose(pose: Pose): pose is FrontPose {
  return (FRONT_POSES as readonly Pose[]).includes(pose);
}

export const MOODS = [
  'happy',
  'laughing',
  'surprised',
  'curious',
  'worried',
  'determined',
  'sleepy',
  'asleep',
  'proud',
  'singing',
  'shy',
  'wonder',
  'sad',
  'talking',
  'calling',
  'excited',
  'giggling',
  'calm',
  'thinking',
  'grumpy',
  'cross',
  'shouting',
  'sulking',
  'embarrassed',
  'scared',
  'crying',
  'straining',
  'dizzy',
] as const;
export type Mood = (typeof MOODS)[number];

export type Look = 'ahead' | 'left' | 'right' | 'up' | 'down';
export const VIEWS = ['front', 'threeQuarter', 'side', 'back'] as const;
export type View = (typeof VIEWS)[number];
/** Both face right. */
export type Turn = Extract<View, 'threeQuarter' | 'side'>;

export interface Feeling {
  mood: Mood;
  look: Look;
  /** Marks the eyes for a living page. */
  blinks?: boolean;
}

export interface HeadActing extends Feeling {
  view?: View;
  helmet: boolean;
  lookAt?: Point;
}

export type Hand = 'open' | 'pointing' | 'fist';

/** A fist closes on its point. Other hands stop at arm's length. */
export interface Aim {
  at: Point;
  hand: Hand;
}

/** Its points are measured from the figure's centre, before the pose leans it. */
export interface Acting extends HeadActing {
  pose: Pose;
  headView?: View;
  /** For the leading hand, then the trailing one. */
  aims?: readonly Aim[];
}

/** A figure from back to front, split where the app animates it and where a held thing goes. */
export interface Figure {
  behind: string;
  leadingArm: string;
  collar: string;
  body: string;
  eyes: string;
  /** Glass and arms that cross the face. */
  front: string;
  /** What is drawn again over a held thing. */
  fingers: string;
  grip: Point;
  /** Leading, then trailing. */
  hands: readonly [Point, Point];
  mouth: Point;
  /** Where the head's own drawing is put. */
  headAt: Placement;
  /** In the head's own drawing. */
  helmetTop: Point;
  shoulder: Point;
  eyeLine: number;
  /** How the pose turns and lowers the whole figure about its centre. */
  lean: number;
  drop: number;
}

/** What tells one animal from another of its kind. */
export interface Coat {
  fur: string;
  /** The muzzle or belly. */
  pale: string;
  /** Spots, flippers and the backs of ears. */
  shade: string;
  /** Inner ears, a tiger's stripes, a dino's crest. */
  trim: string;
  suit: string;
  /** Drawn under the features, around the point between the eyes, which are `gap` to each side. */
  marking?: (gap: number) => string;
  /** Drawn around the middle of its brim. */
  hat?: string;
  /** Worn on the chest in place of the hero's own things. */
  emblem?: string;
}

export interface Character {
  /** The standing figure's extent, in its own units. */
  top: number;
  ground: number;
  outline: number;
  /** The figure's height and its centre's x, as fractions of a portrait that has room for every pose. */
  portrait: { height: number; x: number };
  figure: (acting: Acting) => Figure;
  /** Fills x -60..60 and y 0..120. */
  head: (acting: HeadActing) => string;
}

/** Where a mood is drawn on a head. */
export interface FaceLayout {
  turn?: Turn;
  /** The x of the point between the eyes, on a turned head. */
  middle?: number;
  /** How far each eye is from the middle (0 in profile, which has one), and their y. */
  eyes: Point;
  /** The right one of a pair, or the only one on a turned head. */
  cheeks: Point;
  /** The middle of the upper lip, which in profile is on the head's edge. */
  mouth: Point;
  mouthScale?: number;
  /** A split lip hangs from the nose. */
  splitLip?: boolean;
  /** These follow the look: the muzzle lies under the mouth, the nose over it. */
  muzzle?: string;
  nose?: string;
  /** Drawn from the middle of the upper lip: the hero's own happy mouth, and the teeth that a laugh shows. */
  smile?: string;
  teeth?: string;
}

export interface Build {
  /** Half widths. */
  chest: number;
  belly: number;
  /** Lengths. */
  torso: number;
  legs: number;
  /** Thickness of an arm. */
  limb: number;
}

/** The parts of a hero who wears a space suit. */
export interface SuitedParts {
  /** Head parts fill x -60..60 and y 0..120, with the chin near y 106. */
  crown: number;
  ears: string;
  innerEars: string;
  skull: string;
  /** Markings that only the front of the skull has. */
  mask?: string;
  face: FaceLayout;
  nape?: string;
  turned: Record<Turn, { head: string; face: Omit<FaceLayout, 'turn'> }>;
  hatSeat: Placement;
  build: Build;
  /** Drawn from the neck. */
  outfit: string;
  /** Drawn from the rump, to the left. */
  tail: string;
  /** Drawn from the ankle, toes to the right, sole at y 10. */
  foot: string;
}

export interface Dressed extends SuitedParts {
  coat: Coat;
}
