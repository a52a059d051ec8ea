/** Follows each finger on one view by itself, so that one that rests takes no part in another's drag or pinch. */

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are measured from the view's corner, the other two from the window's. */
export interface Contact extends Point {
  id: number;
  absoluteX: number;
  absoluteY: number;
}

export interface Drag extends Point {
  translationX: number;
  translationY: number;
  changeX: number;
  changeY: number;
  /** In dp a second. */
  velocityX: number;
  velocityY: number;
}

/** All are worklets. */
export interface MoveListeners {
  /** With `x`, a finger that sets off up or down is left to the list that it scrolls. */
  axis?: 'x';
  onDragStart?: (drag: Drag) => void;
  onDrag?: (drag: Drag) => void;
  /** `isLifted` is false if the system, a pinch or another finger took over. */
  onDragEnd?: (drag: Drag, isLifted: boolean) => void;
  onPinchStart?: () => void;
  /** `scale` is 1 as the pinch starts. It takes two fingers that both move. */
  onPinch?: (scale: number) => void;
}

/** What a view tells of its touches. All are worklets. */
export interface Fingers {
  land: (contact: Contact) => void;
  /** True as a sideways drag begins, which the list around the view must not then take for a scroll. */
  move: (contact: Contact) => boolean;
  leave: (id: number, isLifted: boolean) => void;
}

/** Its points are in the window, since the view may itself move or squash under it. */
export interface Finger {
  landed: Contact;
  inView: Point;
  at: Point;
  seenAt: number;
  velocity: Point;
  /** Where its drag is measured from. */
  from: Point;
  /** A finger strides each time it has gone `SLOP_DP`. A resting one trembles, and never does. */
  stride: Point;
  strodeAt: number | null;
  isScrolling: boolean;
}

export interface Hand {
  fingers: Finger[];
  /** The id of the finger that drags, or of the two that pinch. */
  moving: number[];
  spanAtStart: number;
}

export const SLOP_DP = 14;
const RESTS_AFTER_MS = 300;
const VELOCITY_MS = 60;

export function emptyHand(): Hand {
  return { fingers: [], moving: [], spanAtStart: 1 };
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function inWindow({ absoluteX, absoluteY }: Contact): Point {
  'worklet';
  return { x: absoluteX, y: absoluteY };
}

function fingerOf(hand: Hand, id: number | undefined): Finger | undefined {
  'worklet';
  return hand.fingers.find((finger) => finger.landed.id === id);
}

function dragOf({ inView, at, from, velocity }: Finger, before: Point): Drag {
  'worklet';
  return {
    x: inView.x,
    y: inView.y,
    translationX: at.x - from.x,
    translationY: at.y - from.y,
    changeX: at.x - before.x,
    changeY: at.y - before.y,
    velocityX: velocity.x,
    velocityY: velocity.y,
  };
}

function track(finger: Finger, to: Contact, now: number): void {
  'worklet';
  const { x, y } = inWindow(to);
  const ms = Math.max(1, now - finger.seenAt);
  const weight = Math.min(1, ms / VELOCITY_MS);
  finger.velocity = {
    x: finger.velocity.x * (1 - weight) + ((x - finger.at.x) / ms) * 1000 * weight,
    y: finger.velocity.y * (1 - weight) + ((y - finger.at.y) / ms) * 1000 * weight,
  };
  finger.at = { x, y };
  finger.inView = to;
  finger.seenAt = now;
}

/** A finger that strides starts a drag, takes one over from a finger that has come to rest, or makes it a pinch. */
function join(hand: Hand, finger: Finger, from: Point, now: number, on: MoveListeners): void {
  'worklet';
  const leader = fingerOf(hand, hand.moving[0]);
  const isLeaderMoving = leader !== undefined && now - (leader.strodeAt ?? 0) < RESTS_AFTER_MS;
  if (isLeaderMoving && !on.onPinch) return;
  if (leader) on.onDragEnd?.(dragOf(leader, leader.at), false);
  if (isLeaderMoving) {
    hand.moving = [leader.landed.id, finger.landed.id];
    hand.spanAtStart = Math.max(1, distance(leader.at, finger.at));
    on.onPinchStart?.();
  } else {
    hand.moving = [finger.landed.id];
    finger.from = from;
    on.onDragStart?.(dragOf(finger, from));
  }
}

export function landFinger(hand: Hand, landed: Contact, now: number): void {
  'worklet';
  const at = inWindow(landed);
  hand.fingers = [
    ...hand.fingers.filter((finger) => finger.landed.id !== landed.id),
    {
      landed,
      inView: landed,
      at,
      from: at,
      stride: at,
      seenAt: now,
      strodeAt: null,
      velocity: { x: 0, y: 0 },
      isScrolling: false,
    },
  ];
}

/** Returns the finger if this move is the one after which it can no longer be a tap. */
export function moveFinger(hand: Hand, to: Contact, now: number, on: MoveListeners): Finger | undefined {
  'worklet';
  const finger = fingerOf(hand, to.id);
  if (!finger) return undefined;
  const { at: before, stride, strodeAt } = finger;
  const wasMoving = hand.moving.includes(to.id);
  track(finger, to, now);

  const { at } = finger;
  const strides = distance(stride, at) > SLOP_DP;
  const setsOff = strides && strodeAt === null;
  if (setsOff) finger.isScrolling = on.axis === 'x' && Math.abs(at.y - stride.y) > Math.abs(at.x - stride.x);
  if (strides) {
    finger.stride = at;
    finger.strodeAt = now;
    if (!wasMoving && !finger.isScrolling && hand.moving.length < 2) join(hand, finger, stride, now, on);
  }

  if (hand.moving.includes(to.id)) {
    const partner = fingerOf(hand, hand.moving[0] === to.id ? hand.moving[1] : hand.moving[0]);
    if (partner) on.onPinch?.(distance(finger.at, partner.at) / hand.spanAtStart);
    else on.onDrag?.(dragOf(finger, wasMoving ? before : stride));
  }
  return setsOff ? finger : undefined;
}

/** Returns the finger that has left, if it was being followed. */
export function removeFinger(
  hand: Hand,
  id: number,
  isLifted: boolean,
  now: number,
  on: MoveListeners,
): Finger | undefined {
  'worklet';
  const finger = fingerOf(hand, id);
  if (!finger) return undefined;
  hand.fingers = hand.fingers.filter((other) => other !== finger);
  if (hand.moving.includes(id)) {
    // A finger that stopped before it lifted flicks nothing.
    if (now - finger.seenAt > VELOCITY_MS * 2) finger.velocity = { x: 0, y: 0 };
    if (hand.moving.length === 1) on.onDragEnd?.(dragOf(finger, finger.at), isLifted);
    hand.moving = [];
  }
  return finger;
}
