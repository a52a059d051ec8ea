import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CHUNKY, COLOURS, GAP } from '@/constants/theme';

/** The paper surface, for things that are tapped and so cannot be a `PaperCard`. */
export const PAPER = { ...CHUNKY, backgroundColor: COLOURS.paper, borderRadius: 20 } as const;

export function PaperCard({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { ...PAPER, padding: GAP, gap: 8 },
});
