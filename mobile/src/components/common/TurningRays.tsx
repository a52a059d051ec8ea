import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RAYS } from '@/constants/art/space';
import { TURN } from '@/constants/keyframes';
import { useScreenShape } from '@/hooks/useScreenShape';
import { Drawing } from './Drawing';
import { Moving } from './Moving';

// Drawn small and enlarged: a picture as wide as a tablet's diagonal costs tens of megabytes.
const DRAWN_SIZE = 600;

/** They fill the screen from a point, which is given in fractions of its width and height. */
export function TurningRays({ x, y }: { x: number; y: number }): ReactElement {
  const { width, height } = useScreenShape();
  const toFarthestCorner = Math.hypot(width * Math.max(x, 1 - x), height * Math.max(y, 1 - y));
  const scale = (2.1 * toFarthestCorner) / DRAWN_SIZE;
  return (
    <Moving keyframes={TURN} ms={60_000} steady style={[styles.rays, { left: x * width, top: y * height }]}>
      <Drawing svg={RAYS} size={DRAWN_SIZE} style={{ transform: [{ scale }] }} />
    </Moving>
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute', margin: -DRAWN_SIZE / 2, pointerEvents: 'none' },
});
