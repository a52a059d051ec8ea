import type { HeroLayers } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BLINK, WAVE } from '@/constants/keyframes';
import { Drawing } from './Drawing';
import { Moving } from './Moving';

/** How far the eyes reach above and below their line, as a fraction of the square. */
const EYE_REACH = 0.12;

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
  // A moving layer is blended whole in every frame, however little of it is drawn on.
  const eyeBand = { top: Math.round((eyeLine - EYE_REACH) * size), height: Math.round(2 * EYE_REACH * size) };

  return (
    <>
      <Drawing svg={behind} style={styles.layer} />
      <Moving keyframes={WAVE} ms={3000} phase={phase} style={about(shoulder.x, shoulder.y)}>
        <Drawing svg={wavingArm} size={size} />
      </Moving>
      <Drawing svg={body} style={styles.layer} />
      <Moving keyframes={BLINK} ms={4600} phase={phase} style={about(0.5, eyeLine)}>
        <View style={[styles.band, eyeBand]}>
          <Drawing svg={eyes} size={size} style={{ top: -eyeBand.top }} />
        </View>
      </Moving>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  band: { overflow: 'hidden' },
});
