import { angleTo, darken, distanceTo, place, polar, round, tag, toPlaced, type Placement, type Point } from '../../svg';
import type { Body } from './body';
import { FOOT_HEIGHT, drawArm, drawLeg, poseArm, poseLeg, shoulderCaps, type PosedLeg } from './limbs';
import { drawBackpack, drawBackpackEdge, drawCollar, drawTorso, drawTrimmings } from './suit';
import { TURNED_STANCES, type TurnedStance } from './turnedPoses';
import type { Acting, Character, Dressed, Turn } from './types';

/** Shares of the build: the trunk's width, then the x of the leading and trailing joints, and of the chest's middle. */
const TURNS: Record<Turn, { width: number; shoulders: Point; hips: Point; front: number; narrowing: number }> = {
  threeQuarter: { width: 0.94, shoulders: [0.78, -0.74], hips: [0.36, -0.36], front: 0.3, narrowing: 0.82 },
  side: { width: 0.82, shoulders: [0.45, -0.14], hips: [0.06, -0.1], front: 0.6, narrowing: 0.4 },
};

/** A round part that can bear weight. */
type Support = readonly [centre: Point, radius: number];

function headSupport(nod: number, helmet: boolean): Support {
  return [toPlaced([0, helmet ? -50 : -34], { rotate: nod }), helmet ? 62 : 44];
}

function soleSupports({ end: [x, y], dip }: PosedLeg): Support[] {
  return [-7, 15].map((along) => [toPlaced([along, FOOT_HEIGHT - 5], { x, y, rotate: dip }), 5]);
}

function lowestOf(supports: readonly Support[], leaning: Placement): number {
  return Math.max(...supports.map(([centre, radius]) => toPlaced(centre, leaning)[1] + radius));
}

function lowered(leg: PosedLeg, by: number, lean: number): PosedLeg {
  return { ...leg, control: polar(90 - lean, by / 2, leg.control), end: polar(90 - lean, by, leg.end) };
}

/** The lean at which the head and the hips both lie on the ground. A pose may lean less, to hold its head up. */
function lyingLean([head, headRadius]: Support, [hips, hipRadius]: Support, rest: TurnedStance['rest']): number {
  const slope = (Math.asin((headRadius - hipRadius) / distanceTo(hips, head)) * 180) / Math.PI;
  return (rest === 'tummy' ? -slope : slope - 180) - angleTo(hips, head);
}

/** The body facing right, in three-quarter view or from the side. */
export function turnedBody(
  dressed: Dressed,
  { pose, view, helmet }: Acting,
  { top, ground }: Pick<Character, 'top' | 'ground'>,
): Body {
  const stance = TURNED_STANCES[pose];
  const { rest, nod = 0, lift = 0, hugging } = stance;
  const inProfile = view === 'side' || rest === 'tummy';
  const { width, shoulders, hips, front, narrowing } = TURNS[inProfile ? 'side' : 'threeQuarter'];
  const { chest, belly, torso } = dressed.build;
  const build = { ...dressed.build, chest: Math.round(chest * width), belly: Math.round(belly * width) };
  const parts = { ...dressed, build };
  // Legs must go further to clear a round tummy.
  const stride = 1 + (belly - 22) / 32;
  const legs = ([0, 1] as const).map((i) => {
    const [cx, cy, x, y] = stance.legs[i].bend;
    return poseLeg(build, { ...stance.legs[i], bend: [cx * stride, cy, x * stride, y] }, round(belly * hips[i]), 1);
  });

  const head = headSupport(nod, helmet);
  const seat: Support = [[0, torso + 3 - build.belly], build.belly + 2];
  const lean =
    rest === 'back' || rest === 'tummy' ? Math.min(lyingLean(head, seat, rest), stance.lean ?? 0) : (stance.lean ?? 0);
  const leaning = { rotate: lean, pivot: [0, (top + ground) / 2] as const };
  const supports = rest ? [seat] : [head, seat, ...legs.flatMap(soleSupports)];
  const lowest = lowestOf(supports, leaning);
  const grounded = stance.braced
    ? legs.map((leg) => lowered(leg, lowest - lowestOf(soleSupports(leg), leaning), lean))
    : legs;
  // In profile the near leg leads, so that it swings against the near arm.
  const [farLeg, nearLeg] = (inProfile && !rest ? [...grounded].reverse() : grounded) as [PosedLeg, PosedLeg];

  const tail = place(
    parts.tail,
    rest === 'back'
      ? { x: -build.belly / 2, y: torso - 8, rotate: 80, flip: true }
      : { x: 8 - build.belly, y: torso - 12, rotate: stance.tail },
  );
  const trimmings = tag(
    'g',
    { transform: `translate(${round(belly * front)} 0) scale(${narrowing} 1)` },
    drawTrimmings(parts),
  );
  const [far, near] = [round(chest * shoulders[0]), round(chest * shoulders[1])];
  return {
    lean,
    nod,
    drop: rest === 'air' ? 0 : (ground - top) / 2 - lowest - lift,
    arms: [poseArm(stance.arms[0], far, 1), poseArm(stance.arms[1], near, 1, far)],
    collar: drawCollar(parts),
    draw(posed) {
      const [leading, trailing] = posed.map((arm) =>
        drawArm(parts, { ...arm, side: arm.end[0] < arm.control[0] - 6 ? -1 : 1 }),
      ) as [ReturnType<typeof drawArm>, ReturnType<typeof drawArm>];
      const [leadingArm, trailingArm] = [leading.sleeve + leading.glove, trailing.sleeve + trailing.glove];
      const farLimbs = drawLeg(parts, farLeg, darken(parts.coat.suit, inProfile ? 0.2 : 0.08));
      const trunk = shoulderCaps(parts, posed) + drawTorso(parts);
      const nearLimb = drawLeg(parts, nearLeg);
      if (view === 'back') {
        const behind = farLimbs + nearLimb + trailingArm + leadingArm + trunk + drawBackpack(parts) + tail;
        return { behind, leadingArm: '', front: '' };
      }
      const pack = rest === 'back' ? '' : drawBackpackEdge(parts, (inProfile ? 0 : 4) - build.belly);
      // A raised knee comes in front of the tummy, and a hand at the chin in front of the head.
      const isKneeUp = nearLeg.control[1] < nearLeg.root[1] + 5;
      const isHandUp = (i: 0 | 1): boolean => posed[i].end[1] < 24;
      return {
        behind:
          tail +
          farLimbs +
          pack +
          (hugging ? '' : leadingArm) +
          (isKneeUp ? trunk + trimmings + nearLimb : nearLimb + trunk + trimmings),
        leadingArm: (hugging ? leadingArm : '') + trailingArm,
        front: (isHandUp(0) && !rest ? leading.glove : '') + (isHandUp(1) ? trailing.glove : ''),
      };
    },
  };
}
