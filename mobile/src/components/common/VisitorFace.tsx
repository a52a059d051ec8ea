import { visitorFace, type Mood, type Someone } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Drawing } from './Drawing';

interface VisitorFaceProps {
  visitor: Someone;
  size: number;
  mood?: Mood;
  style?: StyleProp<ViewStyle>;
}

export function VisitorFace({ visitor, size, mood, style }: VisitorFaceProps): ReactElement {
  return <Drawing svg={visitorFace(visitor, mood)} size={size} style={style} />;
}
