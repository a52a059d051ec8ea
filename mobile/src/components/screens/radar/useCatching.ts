import type { Visitor } from '@space-visitors/domain';
import { router } from 'expo-router';
import { create } from 'zustand';
import { useMotion } from '@/hooks/useMotion';
import type { Point } from '@/services/touch/fingers';
import { explorer } from '@/store';
import { claimTap, pauseTaps } from '@/store/tapPause';

export const FLIGHT_MS = 440;
/** The Visitor screen fades in over the flight's last picture. */
const FADE_MS = 450;
/** Once its first frame is drawn, the flight runs on whatever JavaScript is busy with. */
const HEAD_START_MS = 50;

/** A picture's middle in the window, and its width. */
export interface Spot extends Point {
  size: number;
}

export interface Flight {
  visitor: Visitor;
  from: Spot;
}

/** A store of its own, so that the answer to a tap renders nothing else. */
export const useFlight = create<Flight | null>(() => null);

function wait(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Catches a visitor, who flies to the child while the catch is stored, and then opens its screen. */
export function useCatching(): (visitor: Visitor, from?: Spot) => Promise<void> {
  const { isStill, slowdown } = useMotion();

  return async (visitor, from) => {
    if (!claimTap()) return;
    const flies = from !== undefined && !isStill;
    if (flies) {
      useFlight.setState({ visitor, from }, true);
      pauseTaps(FLIGHT_MS * slowdown + FADE_MS);
      await wait(HEAD_START_MS);
    }
    const [isCaught] = await Promise.all([
      explorer().catchVisitor(visitor),
      flies && wait(FLIGHT_MS * slowdown - HEAD_START_MS),
    ]);
    if (isCaught) {
      // On a slow disk the first pause is over by now, and the Radar takes taps until the Visitor has covered it.
      pauseTaps();
      router.push(`/visitor/${visitor.id}`);
    }
    if (flies) await wait(FADE_MS).then(() => useFlight.setState(null, true));
  };
}
