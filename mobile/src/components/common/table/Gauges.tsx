import { ANIMALS } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOURS } from '@/constants/theme';

/** A staircase with a step for each animal, gold as far as this one's. */
export function SizeSteps({ step, height }: { step: number; height: number }): ReactElement {
  return (
    <View style={[styles.stairs, { height }]}>
      {ANIMALS.map((animal, i) => (
        <View key={animal} style={[styles.step, { height: `${30 + i * 10}%` }, i < step && styles.reached]} />
      ))}
    </View>
  );
}

/** Lets a child compare figures that are too big to read yet. `share`, from 0 to 1, is added to a stub. */
export function FigureBar({ share, height }: { share: number; height: number }): ReactElement {
  return (
    <View style={[styles.track, { height }]}>
      <View style={[styles.bar, styles.reached, { width: height / 2, flexGrow: share }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stairs: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  step: { flex: 1, borderRadius: 2, backgroundColor: COLOURS.mist },
  reached: { backgroundColor: COLOURS.gold, borderWidth: 1.5, borderColor: COLOURS.ink },
  track: { alignSelf: 'stretch', flexDirection: 'row', borderRadius: 6, backgroundColor: COLOURS.mist },
  bar: { borderRadius: 6 },
});
