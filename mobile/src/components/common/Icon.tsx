import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { iconSvg, type IconName } from '@/constants/art/icons';
import { Drawing } from './Drawing';

export function Icon({
  name,
  size = 28,
  style,
}: {
  name: IconName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return <Drawing svg={iconSvg(name)} size={size} style={style} />;
}
