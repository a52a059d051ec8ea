import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { albumOf, type Decoration, type JournalEntry, type JournalKind } from '@space-visitors/domain';
import { useRef, useState, type ReactElement } from 'react';
import { GAP, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { localDateOf } from '@/services/clock';
import { useProgress } from '@/store';
import { albumRows, cardRows, type Row } from '../pageRows';
import { useCanMeasure } from '../useCanMeasure';
import { CARD_GAP, PageRow } from './PageRow';

const LEAST_MARGIN = GAP - CARD_GAP / 2;
const WIDEST = 900;
// A new follow or record belongs in view, where the list would otherwise hold the rows below it still.
const FROM_THE_TOP = { disabled: true };

interface PageListProps {
  kind: JournalKind;
  /** Of that kind, oldest first. */
  entries: JournalEntry[];
  width: number;
  /** While the child is decorating: what a tap on a card places. */
  decoration: Decoration | undefined;
}

/** Draws only the rows near the screen, and uses them again as it scrolls. */
export function PageList({ kind, entries, width, decoration }: PageListProps): ReactElement | null {
  const { isTablet } = useScreenShape();
  const textScale = useTextScale();
  const followedAt = useProgress((progress) => progress.followedAt);
  const [showsAllFollowed, setShowsAllFollowed] = useState(false);
  const list = useRef<FlashListRef<Row>>(null);
  const place = useRef({ index: 0, viewOffset: 0 });
  const canMeasure = useCanMeasure();
  const room = { width: Math.min(WIDEST, width - 2 * LEAST_MARGIN), textScale, isTablet };
  const rows: Row[] =
    kind === 'visitor'
      ? albumRows(albumOf(entries, followedAt, localDateOf), room, showsAllFollowed)
      : cardRows(kind, kind, [...entries].reverse(), room);

  function keepPlace(offset: number): void {
    const index = Math.max(0, list.current?.getFirstVisibleIndex() ?? 0);
    place.current = { index, viewOffset: offset - (list.current?.getLayout(index)?.y ?? 0) };
  }

  if (!canMeasure) return null;
  return (
    <FlashList
      ref={list}
      onScroll={({ nativeEvent }) => keepPlace(nativeEvent.contentOffset.y)}
      onLoad={() => {
        if (place.current.index > 0) void list.current?.scrollToIndex({ ...place.current, animated: false });
      }}
      testID="journal-list"
      // A browser's keyboard can then scroll a page that has no buttons.
      focusable
      data={rows}
      keyExtractor={(row) => row.key}
      // A row is used again only for one with as many cards, so that none has to be made.
      getItemType={(row) => ('cards' in row ? `${row.type}/${row.cards.length}` : row.type)}
      renderItem={({ item }) => (
        <PageRow
          row={item}
          width={room.width}
          decoration={decoration}
          onMore={() => setShowsAllFollowed(!showsAllFollowed)}
        />
      )}
      maintainVisibleContentPosition={FROM_THE_TOP}
      // The last row scrolls clear of the Decorate button.
      contentContainerStyle={{ paddingHorizontal: (width - room.width) / 2, paddingBottom: TOUCH + 2 * GAP }}
    />
  );
}
