import { decorationOf, type Decoration, type JournalEntry } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { explorer } from '@/store';
import { useTranslate } from '@/store/language';
import { decorationSvg } from '../decorationArt';

export interface EntryProps<Entry = JournalEntry> {
  entry: Entry;
  width: number;
  /** While the child is decorating: what a tap places. */
  decoration: Decoration | undefined;
}

interface EntryCardProps extends EntryProps {
  label: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The paper under any entry, with the decoration that was placed on it. A visitor's opens it: only the Radar catches. */
export function EntryCard({ entry, width, decoration, label, testID, style, children }: EntryCardProps): ReactElement {
  const t = useTranslate();
  const placed = decorationOf(entry);
  const onOpen = entry.visitor && ((): void => router.push(`/visitor/${entry.refId}`));
  const onPress = decoration ? () => void explorer().decorateEntry(entry, decoration) : onOpen;
  const cardStyle = [styles.card, !placed && BROWSER_LAYOUT.merged, { width }, style];
  const card = { testID: testID ?? `entry-${entry.refId}`, style: cardStyle };
  const placedName = placed && t(`journal.decorations.${placed}`);
  const content = (
    <>
      {children}
      {placed && (
        <View testID={`placed-${placed}`} accessible role="img" aria-label={placedName} style={styles.placed}>
          <Drawing svg={decorationSvg(placed)} size={40} />
        </View>
      )}
    </>
  );
  if (!onPress) return <View {...card}>{content}</View>;
  return (
    <Squashy {...card} isInList label={[label, placedName].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Squashy>
  );
}

const styles = StyleSheet.create({
  card: { ...PAPER, borderRadius: 18, alignItems: 'center' },
  placed: { position: 'absolute', top: -6, left: -6, transform: [{ rotate: '-14deg' }], pointerEvents: 'none' },
});
