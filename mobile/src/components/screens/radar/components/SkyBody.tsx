import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { EARTH, MOON, SUN } from '@/constants/art/space';
import { useTranslate } from '@/store/language';
import { MOST_ZOOM, type Rider } from '../layout/radarView';
import type { Body } from '../layout/targets';
import { NIGHT_SIDE, SUN_GLOW } from '../radarArt';
import type { RadarMotion } from '../useRadarMotion';
import { Orbiting } from './Orbiting';

export const BODY_PICTURES: Record<Body, string> = { earth: EARTH, moon: MOON, sun: SUN };

function NightSide({ sunAngle, motion: { spin } }: { sunAngle: number; motion: RadarMotion }): ReactElement {
  const fromTheSun = (): Place => {
    'worklet';
    return { x: 0, y: 0, scale: 1, turn: sunAngle + spin.get() };
  };
  return (
    <Placed place={fromTheSun} style={styles.shade}>
      <Drawing svg={NIGHT_SIDE} style={StyleSheet.absoluteFill} />
    </Placed>
  );
}

interface SkyBodyProps {
  body: Body;
  rider: Rider;
  motion: RadarMotion;
  /** Where its daylight comes from. */
  sunAngle?: number;
}

/** Earth, the Moon or the Sun. A screen reader is given the line that a tap would show. */
export function SkyBody({ body, rider, motion, sunAngle }: SkyBodyProps): ReactElement {
  const t = useTranslate();
  const size = rider.size * MOST_ZOOM;
  return (
    <Orbiting
      testID={`radar-${body}`}
      accessible
      role="img"
      aria-label={t(`radar.${body}`)}
      name={body}
      rider={rider}
      motion={motion}
    >
      {body === 'sun' && <Drawing svg={SUN_GLOW} size={size * 2.2} style={styles.glow} />}
      <Drawing svg={BODY_PICTURES[body]} size={size} />
      {sunAngle !== undefined && <NightSide sunAngle={sunAngle} motion={motion} />}
    </Orbiting>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  glow: { position: 'absolute' },
});
