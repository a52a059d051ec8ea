import type { Visitor } from '@space-visitors/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useMotion } from '@/hooks/useMotion';
import type { Point } from '@/services/touch/fingers';
import { explorer } from '@/store';
import { claimTap, pauseTaps } from '@/store/tapPause';

export const FLIGHT_MS = 440;
/** The Visitor screen fades in over the flight's last picture. */
const FADE_MS = 450;

/** A picture's middle in the window, and its width. */
export interface Spot extends Point {
  size: number;
}

export interface Flight {
  visitor: Visitor;
  from: Spot;
}

function wait(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Catches a visitor, who flies to the child while the catch is stored, and then opens its screen. */
export function useCatching(): [Flight | null, (visitor: Visitor, from?: Spot) => Promise<void>] {
  const { isStill, slowdown } = useMotion();
  const [flight, setFlight] = useState<Flight | null>(null);

  async function catchVisitor(visitor: Visitor, from?: Spot): Promise<void> {
    if (!claimTap()) return;
    const flies = from !== undefined && !isStill;
    if (flies) {
      setFlight({ visitor, from });
      pauseTaps(FLIGHT_MS * slowdown + FADE_MS);
    }
    const [isCaught] = await Promise.all([explorer().catchVisitor(visitor), flies && wait(FLIGHT_MS * slowdown)]);
    if (isCaught) {
      // On a slow disk the first pause is over by now, and the Radar takes taps until the Visitor has covered it.
      pauseTaps();
      router.push(`/visitor/${visitor.id}`);
    }
    if (flies) await wait(FADE_MS).then(() => setFlight(null));
  }

  return [flight, catchVisitor];
}
