import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOURS } from '@/constants/theme';
import { useTranslate } from '@/store/language';

/** `at` counts from 0. Behind is filled, here is large, and ahead is an empty ring. */
export function PageDots({ at, count }: { at: number; count: number }): ReactElement {
  const t = useTranslate();
  const label = t('reader.page', { page: Math.min(count, Math.max(1, at + 1)), pages: count });
  return (
    <View testID="page-dots" accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: count }, (_, i) => (
        <View key={i} style={[styles.dot, i < at && styles.behind, i === at && styles.here, i > at && styles.ahead]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5, minHeight: 20 },
  dot: { width: 13, height: 13, borderRadius: 10, borderWidth: 2, borderColor: COLOURS.ink },
  behind: { backgroundColor: COLOURS.green },
  here: { width: 20, height: 20, backgroundColor: COLOURS.gold },
  ahead: { borderColor: COLOURS.shadowGrey },
});
