import type { Flight } from '@space-visitors/domain';

export interface FieldLayout {
  width: number;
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

export function layOutField(width: number, height: number, bottomInset: number): FieldLayout {
  const stageWidth = Math.min(width, height);
  const visitorSize = Math.round(Math.min(stageWidth * 0.17, Math.max(LEAST_VISITOR_SIZE, height * 0.125)));
  const earthSize = Math.round(Math.min(stageWidth * 0.58, height * 0.3));
  const earthTop = height - bottomInset - earthSize * EARTH_SHOWING;
  const stageLeft = (width - stageWidth) / 2;
  return { width, stageLeft, stageWidth, visitorSize, lineY: earthTop - visitorSize * 1.55, earthSize, earthTop };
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
 * Where a visitor is, from 0 to 1 of the way along its leg. A nudged one hops off the shield and out by the nearer
 * side. A missed one turns round above Earth, and leaves by the top.
 */
export function placeOnLeg(
  { from, lane, leg }: Pick<Flight, 'from' | 'lane' | 'leg'>,
  sway: number,
  along: number,
  layout: FieldLayout,
): { x: number; y: number } {
  'worklet';
  const { width, visitorSize: size, lineY } = layout;
  if (leg === 'coming') {
    const weave = sway * Math.sin(along * 2 * Math.PI) * (1 - along);
    const across = lane + (from - lane) * (1 - along) ** 2 + weave;
    return { x: xOfLane(across, layout), y: -size / 2 + (lineY + size / 2) * along };
  }
  const x = xOfLane(lane, layout);
  const side = lane < 0.5 ? -1 : 1;
  if (leg === 'nudged') {
    const exit = width / 2 + side * (width / 2 + size);
    return {
      x: x + (exit - x) * along,
      y: curve(lineY, lineY - size * 2, lineY - size * 1.6, lineY + size * 0.6, along),
    };
  }
  const turn = Math.min(1, along * 2.5);
  const climb = Math.max(0, along - 0.4) / 0.6;
  return {
    x: x - side * size * (0.6 * (1 - Math.cos(turn * Math.PI)) + climb),
    y: lineY + size * 0.65 * Math.sin(turn * Math.PI) - (lineY + size) * climb * (0.4 + 0.6 * climb),
  };
}
