import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { Moving } from '@/components/common/Moving';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { FLIGHT_MS, useFlight, type Flight } from '../useCatching';

const SPREAD: CSSAnimationKeyframes = {
  from: { transform: [{ scale: 0.03 }] },
  '18%': { transform: [{ scale: 0.09 }] },
  '70%, 100%': { transform: [{ scale: 1 }] },
};

/**
 * A visitor wakes with a hop, and comes from its place to the child. A disc spreads over the Radar ahead of it, so
 * that it is never seen to fly at Earth.
 */
function Flying({ visitor, from }: Flight): ReactElement {
  const { width, height } = useScreenShape();
  const size = Math.min(width, height) * 0.56;
  const to = { x: width / 2, y: Math.max(height * 0.35, size * 0.6) };
  const [x, y, scale] = [Math.round(from.x - to.x), Math.round(from.y - to.y), from.size / size];
  const path: CSSAnimationKeyframes = {
    from: { transform: [{ translateX: x }, { translateY: y }, { scale }, { rotate: '0deg' }] },
    '30%': { transform: [{ translateX: x }, { translateY: y - 14 }, { scale: scale * 1.45 }, { rotate: '-10deg' }] },
    to: { transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }, { rotate: '0deg' }] },
  };
  const reach = Math.hypot(Math.max(from.x, width - from.x), Math.max(from.y, height - from.y)) * 1.05;
  const disc = { width: 2 * reach, height: 2 * reach, borderRadius: reach, borderWidth: reach * 0.04 };

  return (
    <View testID="catch-flight" aria-hidden style={styles.cover}>
      <Moving
        keyframes={SPREAD}
        ms={FLIGHT_MS}
        once
        style={[styles.part, { left: from.x - reach, top: from.y - reach }]}
      >
        <View style={[styles.disc, disc]} />
      </Moving>
      <Moving
        keyframes={path}
        ms={FLIGHT_MS}
        once
        style={[styles.part, { left: to.x - size / 2, top: to.y - size / 2 }]}
      >
        <VisitorBadge visitor={visitor} size={size} mood="laughing" />
      </Moving>
    </View>
  );
}

export function CatchFlight(): ReactElement | null {
  const flight = useFlight();
  return flight && <Flying {...flight} />;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, zIndex: 10, overflow: 'hidden' },
  part: { position: 'absolute' },
  disc: { backgroundColor: '#3B2A80', borderColor: COLOURS.gold },
});
