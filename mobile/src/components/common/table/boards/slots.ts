import type { RoundOf } from '@space-visitors/domain';
import type { Box } from '@/constants/box';
import { BOARD } from '../tableLayout';

/** A place on the board, in the units of `BOARD`. */
export interface Slot extends Box {
  borderRadius: number;
}

function towerSlot(place: number, count: number): Slot {
  const height = BOARD.height / count;
  const width = 270 - (place * 180) / (count - 1);
  return { left: (BOARD.width - width) / 2, top: BOARD.height - height * (place + 1), width, height, borderRadius: 18 };
}

function podiumSlot(place: number): Slot {
  const height = 170 - place * 42;
  return { left: 18 + place * 100, top: 170 - height, width: 100, height, borderRadius: 14 };
}

export const EARTH_ON_MAP = { x: 36, y: BOARD.height / 2, size: 56 };
export const MAP_ORBITS = [80, 169, 258];
const ORBIT_SLOT = 66;

function orbitSlot(place: number): Slot {
  const [left, top] = [EARTH_ON_MAP.x + MAP_ORBITS[place]! - ORBIT_SLOT / 2, EARTH_ON_MAP.y - ORBIT_SLOT / 2];
  return { left, top, width: ORBIT_SLOT, height: ORBIT_SLOT, borderRadius: ORBIT_SLOT / 2 };
}

/** In the order that they are filled. */
export function slotsFor({ task, cards }: RoundOf<'order'>): Slot[] {
  const slotAt = { stack: towerSlot, podium: podiumSlot, map: orbitSlot }[task];
  return cards.map((_, place) => slotAt(place, cards.length));
}

export function scaled<Lengths extends object>(lengths: Lengths, unit: number): Lengths {
  return Object.fromEntries(Object.entries(lengths).map(([name, length]) => [name, length * unit])) as Lengths;
}
