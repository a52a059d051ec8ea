import type { Decoration, JournalEntry, JournalKind } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GAP, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { FactCard } from './FactCard';
import { StickerCard } from './StickerCard';
import { useVisitorCardHeight, VisitorCard } from './VisitorCard';

const PAGES = {
  visitor: { Card: VisitorCard, leastWidth: 160 },
  fact: { Card: FactCard, leastWidth: 330 },
  sticker: { Card: StickerCard, leastWidth: 160 },
};
/** A card of the least width holds its words up to this text size, and widens beyond it. */
const ROOMY_UP_TO = 1.25;

interface EntryListProps {
  kind: JournalKind;
  entries: JournalEntry[];
  width: number;
  /** While the child is decorating: what a tap on a card places. */
  decoration: Decoration | undefined;
}

/** Mounts only the rows near the screen. Visitors' rows, which have no end, are all one height, so none is measured. */
export function EntryList({ kind, entries, width, decoration }: EntryListProps): ReactElement {
  const { height, isTablet } = useScreenShape();
  const { Card, leastWidth } = PAGES[kind];
  const rowHeight = useVisitorCardHeight() + GAP;
  const growth = Math.max(1, useTextScale() / ROOMY_UP_TO) * (isTablet ? 1.1 : 1);
  const columns = Math.max(1, Math.floor((width - GAP) / (leastWidth * growth + GAP)));
  const cell = { width: `${100 / columns}%` } as const;

  return (
    <FlatList
      // A list cannot change its number of columns.
      key={columns}
      testID="journal-list"
      // A browser's keyboard can then scroll a page that has no buttons.
      focusable
      data={entries}
      numColumns={columns}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <View style={[styles.cell, cell]}>
          <Card entry={item} decoration={decoration} />
        </View>
      )}
      getItemLayout={
        kind === 'visitor' ? (_, index) => ({ length: rowHeight, offset: rowHeight * index, index }) : undefined
      }
      initialNumToRender={kind === 'visitor' ? Math.ceil(height / rowHeight) : entries.length}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the Decorate button.
  content: { paddingHorizontal: GAP / 2, paddingBottom: TOUCH + 2 * GAP },
  cell: { padding: GAP / 2 },
});
