import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { earthOnScreen } from '../layout/radarView';
import type { RadarMotion } from '../useRadarMotion';

interface ZoomingProps {
  motion: RadarMotion;
  children: ReactNode;
}

/** Zooms all of the sky as one, so that a pinch moves one view and not forty. */
export function Zooming({ motion: { zoom, focus }, children }: ZoomingProps): ReactElement {
  const zoomed = (): Place => {
    'worklet';
    const now = { zoom: zoom.get(), focus: focus.get() };
    return { ...earthOnScreen(now), scale: now.zoom };
  };
  return (
    <Placed place={zoomed} style={styles.sky}>
      {children}
    </Placed>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
