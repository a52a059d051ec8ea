import { place } from '../../svg';
import type { Body } from './body';
import { drawArm, drawLeg, poseArm, poseLeg, shoulderCaps } from './limbs';
import { STANCES } from './poses';
import { drawBackpack, drawCollar, drawTorso, drawTrimmings } from './suit';
import type { Dressed, FrontPose } from './types';

/** How far the centre of a lying figure is above the ground. */
const LYING_HEIGHT = 38;

/** The body square on, from the front or from behind. */
export function frontBody(parts: Dressed, pose: FrontPose, fromBehind: boolean, height: number): Body {
  const { build } = parts;
  const { arms, legs, lean = 0, lift = 0, nod = 0, rest } = STANCES[pose];
  const hip = Math.round(build.belly * 0.48);
  const bothLegs = drawLeg(parts, poseLeg(build, legs[1], -hip, -1)) + drawLeg(parts, poseLeg(build, legs[0], hip, 1));
  const tailX = fromBehind ? 6 : 10 - build.belly;
  const lying = rest === 'lying';
  const tail = place(parts.tail, { x: lying ? -tailX : tailX, y: build.torso - (fromBehind ? 3 : 10), flip: lying });
  return {
    lean,
    nod,
    drop: lying ? height / 2 - LYING_HEIGHT : rest === 'seated' ? build.legs + 1 : -lift,
    arms: [poseArm(arms[0], build.chest, 1), poseArm(arms[1], -build.chest, -1)],
    collar: drawCollar(parts),
    draw(posed) {
      const [leading, trailing] = [drawArm(parts, posed[0]), drawArm(parts, posed[1])];
      const leadingArm = leading.sleeve + leading.glove;
      const trailingArm = trailing.sleeve + trailing.glove;
      const trunk = shoulderCaps(parts, posed) + drawTorso(parts);
      if (fromBehind) {
        const behind = bothLegs + trailingArm + leadingArm + trunk + drawBackpack(parts) + tail;
        return { behind, leadingArm: '', front: '' };
      }
      const behind = tail + bothLegs + trunk + drawTrimmings(parts) + trailingArm;
      // A waving arm stays under the head so that the app can swing it; any other may cross the face.
      if (pose === 'wave') return { behind, leadingArm, front: '' };
      return { behind, leadingArm: leading.sleeve, front: leading.glove + (posed[1].hand ? trailing.glove : '') };
    },
  };
}
