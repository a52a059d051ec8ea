import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFingers } from '@/hooks/useFingers';
import { noteStrayTap } from '@/store/tapPause';

/** On Android, a view with neither a background nor a gesture lets gestures through. */
export function TapCover({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const fingers = useFingers({ onPressedChange: (isPressed) => isPressed && noteStrayTap() });
  return (
    <GestureDetector gesture={fingers}>
      <View collapsable={false} style={style} />
    </GestureDetector>
  );
}
