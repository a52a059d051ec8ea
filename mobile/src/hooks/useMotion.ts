import { useSettings } from '@/store';
import { useDeviceReducesMotion } from '@/store/motion';

export interface Motion {
  /** No inertia. */
  isCalm: boolean;
  /** Nothing moves by itself. */
  isStill: boolean;
  /** Multiplies every duration. */
  slowdown: 1 | 2;
}

/** The one source for how anything may move. */
export function useMotion(): Motion {
  const isStill = useDeviceReducesMotion();
  const isCalm = useSettings((settings) => settings.calmMotion) || isStill;
  return { isCalm, isStill, slowdown: isCalm ? 2 : 1 };
}
