import { decorationOf, type Decoration, type JournalEntry } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { explorer } from '@/store';
import { decorationSvg } from '../decorationArt';

export interface EntryProps {
  entry: JournalEntry;
  /** While the child is decorating: what a tap places. */
  decoration: Decoration | undefined;
}

interface EntryCardProps extends EntryProps {
  label: string;
  onOpen?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The paper under any entry, with the decoration that was placed on it. */
export function EntryCard({ entry, decoration, label, onOpen, style, children }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const placed = decorationOf(entry);
  const onPress = decoration ? () => void explorer().decorateEntry(entry, decoration) : onOpen;
  const card = { testID: `entry-${entry.refId}`, style: [styles.card, style] };
  const placedName = placed && t(`journal.decorations.${placed}`);
  const content = (
    <>
      {children}
      {placed && (
        <View testID={`placed-${placed}`} accessible role="img" aria-label={placedName} style={styles.placed}>
          <Drawing svg={decorationSvg(placed)} size={46} />
        </View>
      )}
    </>
  );
  if (!onPress) return <View {...card}>{content}</View>;
  return (
    <Squashy {...card} label={[label, placedName].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Squashy>
  );
}

const styles = StyleSheet.create({
  card: { ...PAPER, flexGrow: 1, alignItems: 'center', borderRadius: 18 },
  placed: { position: 'absolute', top: -8, left: -6, transform: [{ rotate: '-14deg' }], pointerEvents: 'none' },
});
