import { albumOf, type Decoration, type JournalEntry, type JournalKind } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { GAP, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { localDateOf } from '@/services/clock';
import { useProgress } from '@/store';
import { albumRows, cardRows, type Row } from '../pageRows';
import { CARD_GAP, PageRow } from './PageRow';
import { RowList } from './RowList';

const LEAST_MARGIN = GAP - CARD_GAP / 2;
const WIDEST = 900;

interface PageListProps {
  kind: JournalKind;
  /** Of that kind, oldest first. */
  entries: JournalEntry[];
  width: number;
  /** While the child is decorating: what a tap on a card places. */
  decoration: Decoration | undefined;
}

export function PageList({ kind, entries, width, decoration }: PageListProps): ReactElement {
  const { isTablet } = useScreenShape();
  const textScale = useTextScale();
  const followedAt = useProgress((progress) => progress.followedAt);
  const [showsAllFollowed, setShowsAllFollowed] = useState(false);
  const room = { width: Math.min(WIDEST, width - 2 * LEAST_MARGIN), textScale, isTablet };
  const rows: Row[] =
    kind === 'visitor'
      ? albumRows(albumOf(entries, followedAt, localDateOf), room, showsAllFollowed)
      : cardRows(kind, kind, [...entries].reverse(), room);

  return (
    <RowList
      testID="journal-list"
      // A browser's keyboard can then scroll a page that has no buttons.
      focusable
      rows={rows}
      renderRow={(row) => (
        <PageRow
          row={row}
          width={room.width}
          decoration={decoration}
          onMore={() => setShowsAllFollowed(!showsAllFollowed)}
        />
      )}
      // The last row scrolls clear of the Decorate button.
      contentContainerStyle={{ paddingHorizontal: (width - room.width) / 2, paddingBottom: TOUCH + 2 * GAP }}
    />
  );
}
