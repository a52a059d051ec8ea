import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOURS, OUTLINE } from '@/constants/theme';

export function ProgressBar({
  fraction,
  label,
  testID,
}: {
  fraction: number;
  label: string;
  testID?: string;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      testID={testID}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent > 0 && <View style={[styles.filled, { width: `${percent}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 28,
    borderRadius: 14,
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.paperShade,
    overflow: 'hidden',
  },
  filled: { flex: 1, minWidth: 22, borderRadius: 11, backgroundColor: COLOURS.green },
});
