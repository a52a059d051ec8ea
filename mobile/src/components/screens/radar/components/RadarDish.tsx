import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Moving } from '@/components/common/Moving';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { TURN } from '@/constants/keyframes';
import type { RadarLayout } from '../layout/radarLayout';
import { MOST_ZOOM } from '../layout/radarView';
import { dishSvg, SWEEP } from '../radarArt';
import type { RadarMotion } from '../useRadarMotion';

/** A phone keeps a drawing as a bitmap. This is 17 MB, where a large tablet's zoomed Radar would be 60. */
const MOST_PIXELS_WIDE = 2048;

interface RadarDishProps {
  layout: RadarLayout;
  motion: RadarMotion;
  /** The beam goes round while today's visitors are looked for, and those who stand in leave no trails. */
  isSearching: boolean;
}

/** What the visitors ride over. Like them, it is drawn large and shrunk. */
export function RadarDish({ layout, motion: { spin }, isSearching }: RadarDishProps): ReactElement {
  const drawn = Math.min(layout.side * MOST_ZOOM, MOST_PIXELS_WIDE / PixelRatio.get());
  const shrunk = layout.side / drawn;
  const turned = (): Place => {
    'worklet';
    return { x: 0, y: 0, scale: shrunk, turn: spin.get() };
  };
  return (
    <Placed place={turned} style={[styles.dish, { width: drawn, height: drawn, margin: -drawn / 2 }]}>
      <Drawing svg={dishSvg(isSearching ? { ...layout, tokens: [] } : layout)} size={drawn} />
      {isSearching && (
        <Moving keyframes={TURN} ms={2400} steady style={StyleSheet.absoluteFill}>
          <Drawing svg={SWEEP} size={drawn} />
        </Moving>
      )}
    </Placed>
  );
}

const styles = StyleSheet.create({
  dish: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
