import type { Fragment, Point } from '../svg';
import type { Look, Mood, Pose, View } from './rig/types';

/** Every point is in the same units as x and y. */
export interface HeroHeadOptions {
  /** The centre. */
  x: number;
  y: number;
  /** The full height, ears included. A helmet adds about a tenth above. */
  size: number;
  /** Happy unless given; asleep in the sleep pose. It changes the face and nothing else. */
  mood?: Mood;
  /**
   * `threeQuarter` and `side` face right. A hero with something to look at or reach is three-quarter unless told, and
   * otherwise faces the reader. The whale's `front` is head on; with no view, she is side on with her face to the reader.
   */
  view?: View;
  /** Turns the hero to the left. Unless given, a hero faces what it reaches for, or else what it looks at. */
  flip?: boolean;
  /** The pupils and the tip of the head go to this point. If it is behind, the head turns over the shoulder. */
  lookAt?: Point;
  /** A glance, without `lookAt`. Left and right are the picture's, flipped or not. */
  look?: Look;
  /** A glass bubble around the head and ears (around all of the whale). */
  helmet?: boolean;
  /** Degrees clockwise about the centre. */
  tilt?: number;
}

export interface HeroOptions extends HeroHeadOptions {
  /**
   * `hold` has both hands in front, `hips` has hands on hips, `sleep` and `lie` are head to the left, `curl` hugs the
   * knees and `arch` leans back to sing or stretch. `float`, `fly`, `dive` and `tumble` are about the centre; the rest
   * keep to the ground. A fall goes `trip`, `tumble`, `fallFlat`, or `slip`, `landOnBottom`.
   */
  pose?: Pose;
  /** The head's view, where it differs from the body's. */
  headView?: View;
  /** The leading hand points at this. The hero looks there too, unless `lookAt` or `look` is given. */
  pointAt?: Point;
  /** An open hand goes towards this, as far as the arm allows. With two points, both hands do. */
  reachFor?: Point | readonly [Point, Point];
  /** A fist closes exactly here, over whatever was drawn first; or two, the leading one first. Too far is an error. */
  grip?: Point | readonly [Point, Point];
  /**
   * A fragment in picture units, drawn around (0, 0). That point goes under the leading hand, or between both hands in
   * the hold pose. It flips and tilts with the hero.
   */
  holding?: string;
  /** Things that follow the pose. They are in the rig's units, in which a hero is about 180 tall and the whale 100. */
  wearing?: {
    /** Drawn from the neck, over the body and under the head. */
    body?: Fragment;
    /** Drawn on a head that fills x -60..60 and y 0..120. The whale's forehead is at 36,43. */
    head?: Fragment;
    /** Drawn from the top of the glass. */
    helmet?: Fragment;
  };
}

/** Where parts of a drawn hero are, for a rope, a speech bubble, or another character's gaze. */
export type HeroPoints = Record<'face' | 'mouth' | 'hand' | 'otherHand', Point>;
