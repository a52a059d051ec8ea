import { sizeRank, type AnimalType } from '@space-visitors/domain';
import { heroLayers } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BLINK, FLOAT, WAVE } from '@/constants/keyframes';
import { Drawing } from './Drawing';
import { Moving } from './Moving';

interface LivelyHeroProps {
  animal: AnimalType;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A hero who floats, blinks and waves. */
export function LivelyHero({ animal, size, style }: LivelyHeroProps): ReactElement {
  const { behind, wavingArm, body, eyes, shoulder, eyeLine } = heroLayers(animal);
  const phase = (sizeRank(animal) * 0.382) % 1;
  const about = (x: number, y: number): StyleProp<ViewStyle> => [
    styles.layer,
    { transformOrigin: [x * size, y * size, 0] },
  ];

  return (
    <Moving keyframes={FLOAT} ms={4200} phase={phase} style={[styles.figure, { width: size, height: size }, style]}>
      <Drawing svg={behind} style={styles.layer} />
      <Moving keyframes={WAVE} ms={3000} phase={phase} style={about(shoulder.x, shoulder.y)}>
        <Drawing svg={wavingArm} size={size} />
      </Moving>
      <Drawing svg={body} style={styles.layer} />
      <Moving keyframes={BLINK} ms={4600} phase={phase} style={about(0.5, eyeLine)}>
        <Drawing svg={eyes} size={size} />
      </Moving>
    </Moving>
  );
}

const styles = StyleSheet.create({
  figure: { pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0 },
});
