import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fingerGesture } from '@/services/touch/fingerGesture';
import type { FingerAreaProps } from './fingerAreaProps';

/** Must lie round every `FingerArea` and button. */
export { GestureHandlerRootView as FingerRoot } from 'react-native-gesture-handler';

/** A view that follows the fingers that land on it. */
export function FingerArea({ fingers, scrolls: _scrolls, ...props }: FingerAreaProps): ReactElement {
  return (
    <GestureDetector gesture={fingerGesture(fingers)}>
      <View {...props} collapsable={false} />
    </GestureDetector>
  );
}
