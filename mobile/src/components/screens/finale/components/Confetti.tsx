import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { Moving } from '@/components/common/Moving';
import { ACCENTS } from '@/constants/theme';

const PIECES = Array.from({ length: 24 }, (_, piece) => piece);
const FALL: CSSAnimationKeyframes = {
  from: { transform: [{ translateY: '-100%' }] },
  to: { transform: [{ translateY: '100%' }] },
};

/** Each piece rides a strip as tall as the screen, so that where nothing moves they still lie scattered. */
export function Confetti(): ReactElement {
  return (
    <View aria-hidden style={styles.sky}>
      {PIECES.map((piece) => (
        <Moving key={piece} keyframes={FALL} ms={11_000 + (piece % 4) * 1500} phase={(piece * 0.29) % 1} steady>
          <View
            style={[
              styles.piece,
              {
                top: `${((piece * 0.618) % 1) * 95}%`,
                backgroundColor: ACCENTS[piece % ACCENTS.length],
                transform: [{ rotate: `${piece * 47}deg` }],
              },
            ]}
          />
        </Moving>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, flexDirection: 'row', justifyContent: 'space-around', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 9, height: 15, borderRadius: 3 },
});
