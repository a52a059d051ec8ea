import type { HeroLayers } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BLINK, WAVE } from '@/constants/keyframes';
import { Drawing } from './Drawing';
import { Moving } from './Moving';

interface WavingFigureProps {
  layers: HeroLayers;
  size: number;
  phase?: number;
}

/** Fills its square parent with a figure that waves and blinks. */
export function WavingFigure({ layers, size, phase }: WavingFigureProps): ReactElement {
  const { behind, wavingArm, body, eyes, shoulder, eyeLine } = layers;
  const about = (x: number, y: number): StyleProp<ViewStyle> => [
    styles.layer,
    { transformOrigin: [x * size, y * size, 0] },
  ];

  return (
    <>
      <Drawing svg={behind} style={styles.layer} />
      <Moving keyframes={WAVE} ms={3000} phase={phase} style={about(shoulder.x, shoulder.y)}>
        <Drawing svg={wavingArm} size={size} />
      </Moving>
      <Drawing svg={body} style={styles.layer} />
      <Moving keyframes={BLINK} ms={4600} phase={phase} style={about(0.5, eyeLine)}>
        <Drawing svg={eyes} size={size} />
      </Moving>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
});
