import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { MOST_ZOOM, placeInSky, type Rider } from '../layout/radarView';
import type { RadarMotion } from '../useRadarMotion';

interface OrbitingProps extends ViewProps {
  rider: Rider;
  motion: RadarMotion;
  /** What `wiggle` calls it. */
  name?: string;
}

/** Rides the Radar, upright. Its children are drawn `MOST_ZOOM` times their size, so that zooming in keeps them sharp. */
export function Orbiting({
  rider: { radius, angle, size, room },
  motion: { spin, wiggler, wiggled },
  name,
  style,
  ...props
}: OrbitingProps): ReactElement {
  const ride = (): Place => {
    'worklet';
    const { x, y } = placeInSky({ radius, angle, room }, spin.get());
    const scale = 1 / MOST_ZOOM;
    const done = wiggled.get();
    if (done === 1 || wiggler.get() !== name) return { x, y, scale, turn: 0 };
    const strength = Math.sin(Math.PI * done);
    return { x, y, scale: scale * (1 + 0.25 * strength), turn: 0.3 * strength * Math.sin(6 * Math.PI * done) };
  };
  const drawn = size * MOST_ZOOM;
  return (
    <Placed place={ride} style={[styles.rider, { width: drawn, height: drawn, margin: -drawn / 2 }]}>
      <View {...props} style={[styles.content, BROWSER_LAYOUT.merged, { borderRadius: drawn / 2 }, style]} />
    </Placed>
  );
}

const styles = StyleSheet.create({
  rider: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'box-none' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'auto' },
});
