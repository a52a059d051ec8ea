import type { AnimalType } from '@space-visitors/domain';
import { heroFace, heroSilhouette } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { COLOURS } from '@/constants/theme';
import { Drawing } from './Drawing';

interface HeroFaceProps {
  animal: AnimalType;
  size: number;
  silhouette?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function HeroFace({ animal, size, silhouette = false, style }: HeroFaceProps): ReactElement {
  return (
    <Drawing
      svg={silhouette ? heroSilhouette(animal, COLOURS.shadowGrey) : heroFace(animal)}
      size={size}
      style={style}
    />
  );
}
