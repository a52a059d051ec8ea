import { COLOURS, flat, ink, INK, place, star, stroke, tube, type Fragment, type Point } from '../../../kit';
import { captainHead, type HeadOptions } from './captainHead';

const SUIT = '#3F7BE8';
const TRIM = COLOURS.coral;

/** A limb's bend and end, on his right-hand side; a leg adds the turn of its boot. */
type Limb = readonly [bendX: number, bendY: number, x: number, y: number, turn?: number];

const HANG: Limb = [104, -140, 100, -92];
const HIP: Limb = [146, -130, 80, -96];
const UP: Limb = [124, -166, 140, -226];
const OUT: Limb = [110, -136, 158, -166];
const PLANTED: Limb = [40, -50, 42, -24];
const KICK: Limb = [84, -72, 100, -44, -50];
const SEATED: Limb = [66, -62, 96, -62, -70];

/** Right arm, left arm, right leg, left leg. */
const POSES = {
  stand: [HANG, HANG, PLANTED, PLANTED],
  hips: [HIP, HIP, PLANTED, PLANTED],
  show: [OUT, HIP, PLANTED, PLANTED],
  carry: [HANG, OUT, PLANTED, KICK],
  present: [OUT, OUT, PLANTED, PLANTED],
  peer: [OUT, OUT, KICK, PLANTED],
  dance: [UP, HIP, PLANTED, KICK],
  flail: [UP, UP, KICK, KICK],
  sprawl: [HIP, [84, -150, 84, -214], [60, -40, 104, -34, -60], [50, -40, 56, -8]],
  upended: [OUT, OUT, [50, -40, 70, -8, -20], [44, -40, 40, -6]],
  sit: [[96, -130, 52, -88], [96, -130, 52, -88], SEATED, SEATED],
  offer: [OUT, HANG, SEATED, SEATED],
} satisfies Record<string, readonly [Limb, Limb, Limb, Limb]>;

interface CaptainOptions extends HeadOptions {
  pose?: keyof typeof POSES;
  /** Degrees by which his head tips. */
  nod?: number;
  /** Each is drawn about 0,0, at that hand. */
  inRight?: Fragment;
  inLeft?: Fragment;
}

function leg([bendX, bendY, x, y, turn]: Limb): Fragment {
  const boot = [
    ink.path('M-23-14H23V-4Q46 0 46 20H-23Z', TRIM),
    ink.rect(-26, 14, 75, 10, COLOURS.paper, { radius: 5, width: 4 }),
  ];
  return [tube(`M36-80Q${bendX} ${bendY} ${x} ${y}`, SUIT, 38), place(boot, { x, y, rotate: turn })];
}

function arm([bendX, bendY, x, y]: Limb, held: Fragment): Fragment {
  const hand: Point = [x, y];
  return [
    tube(`M58-162Q${bendX} ${bendY} ${hand}`, SUIT, 28),
    place([held, ink.circle(-12, -14, 8, TRIM, { width: 4 }), ink.circle(0, 0, 20, TRIM)], { x, y }),
  ];
}

/** Captain Moose standing on x,y. His head is 262 above it and his antlers reach 400; seated, he rests 46 above it. */
export function captain(options: CaptainOptions = {}): string {
  const { pose = 'stand', nod, inRight, inLeft, mood, look, helmet, aerial, rider, ...at } = options;
  const [rightArm, leftArm, rightLeg, leftLeg] = POSES[pose];
  const figure = [
    leg(rightLeg),
    place(leg(leftLeg), { flip: true }),
    ink.path('M-52-190C-96-150-104-46 0-46S96-150 52-190Z', SUIT),
    flat.path('M52-186C94-146 96-54 10-49C66-70 72-130 52-186Z', INK, { opacity: 0.14 }),
    ink.path('M-80-108Q0-84 80-108L77-88Q0-64-77-88Z', COLOURS.paper, { width: 4 }),
    ink.rect(-15, -100, 30, 26, COLOURS.gold, { radius: 6, width: 4 }),
    star(-32, -138, 16),
    stroke('M18-146h26M18-132h26', COLOURS.gold, 6),
    arm(rightArm, inRight),
    place(arm(leftArm, inLeft), { flip: true }),
    ink.rect(-58, -196, 116, 30, TRIM, { radius: 15 }),
    captainHead({ y: -262, rotate: nod, mood, look, helmet, aerial, rider }),
  ];
  return place(figure, at);
}

/** The Captain out on the Moon, where he always wears his helmet. */
export function moonCaptain(options: CaptainOptions = {}): string {
  return captain({ helmet: true, ...options });
}
