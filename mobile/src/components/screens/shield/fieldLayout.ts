import type { Flight } from '@space-visitors/domain';

export interface FieldLayout {
  width: number;
  height: number;
  /** The lanes' part of the field. On a wide screen it is narrower, so that a drag stays short. */
  stageLeft: number;
  stageWidth: number;
  visitorSize: number;
  /** Where a visitor's middle is as it meets the shield. */
  lineY: number;
  earthSize: number;
  earthTop: number;
}

/** Enough for Earth's smile. */
const EARTH_SHOWING = 0.78;
/** Keeps a face clear on a phone held sideways. */
const LEAST_VISITOR_SIZE = 50;
/** From a visitor's middle to Earth's edge as it passes, in visitors' sizes. */
const BERTH = 0.9;
/** From straight down, in radians: nobody seems to be falling. */
const LEAST_SLANT = 0.45;

export function layOutField(width: number, height: number, bottomInset: number): FieldLayout {
  const stageWidth = Math.min(width, height);
  const visitorSize = Math.round(Math.min(stageWidth * 0.17, Math.max(LEAST_VISITOR_SIZE, height * 0.125)));
  const earthSize = Math.round(Math.min(stageWidth * 0.58, height * 0.3));
  const earthTop = height - bottomInset - earthSize * EARTH_SHOWING;
  const stageLeft = (width - stageWidth) / 2;
  return {
    width,
    height,
    stageLeft,
    stageWidth,
    visitorSize,
    lineY: earthTop - visitorSize * 1.55,
    earthSize,
    earthTop,
  };
}

export function xOfLane(lane: number, { stageLeft, stageWidth }: FieldLayout): number {
  'worklet';
  return stageLeft + lane * stageWidth;
}

function curve(a: number, b: number, c: number, d: number, t: number): number {
  'worklet';
  const u = 1 - t;
  return u * u * u * a + 3 * u * u * t * b + 3 * u * t * t * c + t * t * t * d;
}

/**
 * Where a visitor is, from 0 to 1 of the way along its leg. It crosses the sky on a straight line that goes by Earth
 * on the side of its lane. A nudged one hops off the shield and out by that side, and a missed one just flies on.
 */
export function placeOnLeg(
  { id, lane, leg }: Pick<Flight, 'id' | 'lane' | 'leg'>,
  along: number,
  layout: FieldLayout,
): { x: number; y: number } {
  'worklet';
  const { width, height, visitorSize: size, lineY, earthSize, earthTop } = layout;
  const x = xOfLane(lane, layout);
  const side = Math.sign(lane - 0.5) || (id % 2 === 0 ? 1 : -1);
  const [aside, above] = [Math.abs(x - width / 2), earthTop + earthSize / 2 - lineY];
  // To where a visitor is out of sight, on the side that it leaves by and on the side that it comes from.
  const [ahead, behind] = [(width + size) / 2 - aside + 1, (width + size) / 2 + aside + 1];
  if (leg === 'nudged') {
    return {
      x: x + side * ahead * along,
      y: curve(lineY, lineY - size * 2, lineY - size * 2.4, lineY - size * 1.6, along),
    };
  }
  const grazing = Math.asin((earthSize / 2 + size * BERTH) / Math.hypot(aside, above)) - Math.atan2(aside, above);
  const slope = Math.tan(Math.max(LEAST_SLANT, grazing));
  const drop =
    leg === 'coming'
      ? (along - 1) * Math.min(behind / slope, lineY + size / 2 + 1)
      : along * Math.min(ahead / slope, height - lineY + size / 2 + 1);
  return { x: x + side * drop * slope, y: lineY + drop };
}
