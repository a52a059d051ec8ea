import {
  COLOURS,
  flat,
  ink,
  INK,
  gazeAt,
  place,
  star,
  stroke,
  toLocal,
  toPlaced,
  tube,
  type Placement,
  type Fragment,
  type Point,
} from '../../../kit';
import { captainHead, type HeadOptions } from './captainHead';
import { onStage, type Footing } from './onStage';

const SUIT = '#3F7BE8';
const TRIM = COLOURS.coral;
const POINTING_FINGER = tube('M8-6L34-24', TRIM, 11, 4);

/** A limb's bend and end, measured outwards from his middle; a leg adds the turn of its boot. */
type Limb = readonly [bendX: number, bendY: number, x: number, y: number, turn?: number];

const HANG: Limb = [104, -140, 100, -92];
const HIP: Limb = [146, -130, 80, -96];
const UP: Limb = [124, -166, 140, -226];
const OUT: Limb = [110, -136, 158, -166];
const PLANTED: Limb = [40, -50, 42, -24];
const KICK: Limb = [84, -72, 100, -44, -50];
const SEATED: Limb = [66, -62, 96, -62, -70];
const PALM: Limb = [104, -124, 134, -166];
const LOW: Limb = [100, -146, 140, -118];
const LAP: Limb = [96, -130, 52, -88];
const STRIDE: Limb = [84, -96, 104, -62, -28];
/** The trailing leg, brought round to lie beside the leading one. */
const ALONGSIDE: Limb = [0, -50, -44, -52, 70];

/** Leading arm, trailing arm, leading leg, trailing leg. */
const POSES = {
  stand: [HANG, HANG, PLANTED, PLANTED],
  show: [OUT, HIP, PLANTED, PLANTED],
  palm: [PALM, HANG, PLANTED, PLANTED],
  hail: [UP, HIP, PLANTED, PLANTED],
  stomp: [OUT, HANG, PLANTED, [60, -60, 86, -40, -40]],
  march: [UP, HIP, STRIDE, PLANTED],
  peer: [LOW, OUT, STRIDE, PLANTED],
  dance: [HIP, UP, KICK, PLANTED],
  flail: [UP, UP, KICK, KICK],
  slide: [UP, UP, SEATED, ALONGSIDE],
  sprawl: [[80, -190, 70, -236], OUT, [50, -40, 56, -8], [60, -40, 104, -34, -60]],
  upended: [OUT, OUT, [50, -40, 70, -8, -20], [44, -40, 40, -6]],
  sit: [LAP, LAP, SEATED, ALONGSIDE],
  offer: [OUT, LAP, SEATED, ALONGSIDE],
} satisfies Record<string, readonly [Limb, Limb, Limb, Limb]>;

export interface CaptainOptions extends Footing, Omit<HeadOptions, 'gaze'>, Pick<Placement, 'rotate' | 'flip'> {
  /** He faces this, unless `flip` is given. Then, if it is behind him, only his head turns. */
  lookAt: Point;
  pose?: keyof typeof POSES;
  /** Degrees by which his head tips forwards. */
  nod?: number;
  /** Each is drawn about 0,0, at that hand. */
  inLeading?: Fragment;
  inTrailing?: Fragment;
  /** Drawn about 0,0, a seat on the antler that he faces. */
  rider?: Fragment;
  starless?: boolean;
}

function leg([bendX, bendY, x, y, turn]: Limb, isTrailing = false): Fragment {
  const boot = [
    ink.path('M-23-14H23V-4Q46 0 46 20H-23Z', TRIM),
    ink.rect(-26, 14, 75, 10, COLOURS.paper, { radius: 5, width: 4 }),
  ];
  const limb = [
    tube(`M36-80Q${bendX} ${bendY} ${x} ${y}`, SUIT, 38),
    place(boot, { x, y, rotate: turn, flip: isTrailing }),
  ];
  return place(limb, { flip: isTrailing });
}

function arm([bendX, bendY, x, y]: Limb, held: Fragment): Fragment {
  return [
    tube(`M58-162Q${bendX} ${bendY} ${x} ${y}`, SUIT, 28),
    place([held, ink.ellipse(-15, -16, 9, 13, TRIM, { width: 4, rotate: -42 }), ink.circle(0, 0, 20, TRIM)], { x, y }),
  ];
}

/** Captain Moose standing on x,y. His head is 262 above it and his antlers reach 400; seated, he rests 46 above it. */
export function drawCaptain(options: CaptainOptions): string {
  const { x, y, scale, rotate, lookAt, flip = lookAt[0] < x, pose = 'stand', nod = 0, rider } = options;
  const at = { x, y, scale, rotate, flip };
  const [leadingArm, trailingArm, leadingLeg, trailingLeg] = POSES[pose];
  const target = toLocal(lookAt, at);
  const looksBack = target[0] < 0;
  const headAt = { x: 4, y: -262, rotate: looksBack ? -nod : nod, flip: looksBack };
  const [seatX, seatY] = toPlaced([116, -92], headAt);
  const isSeated = trailingLeg === ALONGSIDE;
  const figure = [
    leg(leadingLeg),
    !isSeated && leg(trailingLeg, true),
    ink.path('M-52-190C-96-150-104-46 0-46S96-150 52-190Z', SUIT),
    flat.path('M-52-186C-94-146-96-54-10-49C-66-70-72-130-52-186Z', INK, { opacity: 0.14 }),
    ink.path('M-80-108Q0-84 80-108L77-88Q0-64-77-88Z', COLOURS.paper, { width: 4 }),
    ink.rect(10, -101, 28, 26, COLOURS.gold, { radius: 6, width: 4 }),
    !options.starless && star(-8, -136, 16),
    stroke('M32-146h20M34-132h20', COLOURS.gold, 6),
    isSeated && leg(trailingLeg, true),
    arm(leadingArm, options.inLeading ?? (pose === 'show' && POINTING_FINGER)),
    place(arm(trailingArm, options.inTrailing), { flip: true }),
    ink.rect(-58, -196, 116, 30, TRIM, { radius: 15 }),
    place(captainHead({ ...options, gaze: gazeAt(target, headAt, [10, -22]) }), headAt),
    place(rider, { x: seatX, y: seatY }),
  ];
  return place(figure, at);
}

export const captain = onStage('captain', drawCaptain, 230);

/** The Captain out on the Moon, where he always wears his helmet. */
export const moonCaptain: typeof captain = (options, cues) => captain({ helmet: true, ...options }, cues);
