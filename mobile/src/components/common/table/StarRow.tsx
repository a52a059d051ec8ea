import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { useTranslate } from '@/store/language';

/** A star for each round: large and gold once it is won. */
export function StarRow({ done, all, size }: { done: number; all: number; size: number }): ReactElement {
  const t = useTranslate();
  return (
    <View testID="round-stars" accessible role="img" aria-label={t('games.rounds', { done, all })} style={styles.row}>
      {Array.from({ length: all }, (_, i) => (
        <Icon key={i} name={i < done ? 'star' : 'emptyStar'} size={size} style={i >= done && styles.ahead} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  ahead: { opacity: 0.6, transform: [{ scale: 0.75 }] },
});
