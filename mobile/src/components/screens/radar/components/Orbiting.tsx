import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { MOST_ZOOM, placeOnScreen } from '../radarView';
import type { Orbit } from '../spreadAngles';
import type { RadarMotion } from '../useRadarMotion';

interface OrbitingProps extends ViewProps {
  orbit: Orbit;
  side: number;
  size: number;
  motion: RadarMotion;
}

/** Rides the Radar, upright. Its children are drawn `MOST_ZOOM` times their size, so that zooming in keeps them sharp. */
export function Orbiting({
  orbit: { radius, angle },
  side,
  size,
  motion: { spin, zoom },
  children,
  ...props
}: OrbitingProps): ReactElement {
  const ride = (): Place => {
    'worklet';
    const { x, y } = placeOnScreen({ radius, angle }, { spin: spin.get(), zoom: zoom.get(), side });
    return { x, y, scale: zoom.get() / MOST_ZOOM };
  };
  const drawn = size * MOST_ZOOM;
  return (
    <Placed place={ride} style={[styles.rider, { width: drawn, height: drawn, margin: -drawn / 2 }]}>
      <View {...props} style={[styles.content, { borderRadius: drawn / 2 }]}>
        {children}
      </View>
    </Placed>
  );
}

const styles = StyleSheet.create({
  rider: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'box-none' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'auto' },
});
