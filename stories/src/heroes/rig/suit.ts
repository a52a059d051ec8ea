import { GOLD, line, ovalPair, shape } from '../../svg';
import { JACKET } from './limbs';
import type { Dressed } from './types';

const JACKET_SHADE = '#D9D4F2';

export function drawTorso({ build: { chest, belly, torso }, coat }: Dressed): string {
  const waist = torso - 16;
  const jacket = `M${-belly} ${waist}Q${-belly - 1} 18 ${4 - chest} 4H${chest - 4}Q${belly + 1} 18 ${belly} ${waist}Q0 ${waist + 10} ${-belly} ${waist}z`;
  const seat = `M${-belly} ${waist}c0 26 ${2 * belly} 26 ${2 * belly} 0z`;
  return shape(seat, coat.suit) + shape(jacket, JACKET);
}

export function drawCollar({ build: { chest }, coat }: Dressed): string {
  return shape(`M${-chest} -3q-6 7 0 12q${chest} 9 ${2 * chest} 0q6-5 0-12z`, coat.suit, 3.5);
}

export function drawBackpack({ build: { torso }, coat }: Dressed): string {
  const height = torso - 42;
  return (
    shape(`M-10 14h20q6 0 6 6v${height}q0 6-6 6h-20q-6 0-6-6v${-height}q0-6 6-6z`, JACKET_SHADE, 3) +
    line('M-8 22H8', 4, coat.suit) +
    shape(ovalPair(5, 31, 2.5), GOLD, 1.5)
  );
}

/** The backpack's edge, standing out to the left of a back at `x`. */
export function drawBackpackEdge({ build: { torso }, coat }: Dressed, x: number): string {
  return (
    shape(`M${x + 12} 13h-16q-6 0-6 6v${torso - 42}q0 6 6 6h16z`, JACKET_SHADE, 3) +
    line(`M${x - 6} 22h8`, 4, coat.suit)
  );
}

/** The buckle and whatever is worn on the chest. */
export function drawTrimmings({ build, coat, outfit }: Dressed): string {
  return shape(`M-5 ${build.torso - 14}h10v7h-10z`, GOLD, 2.2) + (coat.emblem ?? outfit);
}
