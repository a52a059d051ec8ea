import type { ViewProps } from 'react-native';
import type { Fingers } from '@/services/touch/fingers';

export interface FingerAreaProps extends ViewProps {
  /** From `useFingers`. */
  fingers: Fingers;
  /** A browser may still scroll up and down from here. A phone always may. */
  scrolls?: boolean;
}
