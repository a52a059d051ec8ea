import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useFingers } from '@/hooks/useFingers';
import { noteStrayTap } from '@/store/tapPause';
import { FingerArea } from './FingerArea';

/** On Android, a view with neither a background nor a gesture lets gestures through. */
export function TapCover({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const fingers = useFingers({ onPressedChange: (isPressed) => isPressed && noteStrayTap() });
  return <FingerArea fingers={fingers} style={style} />;
}
