import { inRows, type Album, type IsoDate, type JournalEntry, type VisitorEntry } from '@space-visitors/domain';

/** One row of a page. A row of cards has `columns` places, which it may not fill. */
export type Row =
  | { type: 'heading'; key: 'records' | 'following' }
  | { type: 'day'; key: string; date: IsoDate }
  | { type: 'more'; key: string; count: number; isOpen: boolean }
  | { type: 'record'; key: string; columns: number; cards: Album['records'] }
  | { type: 'followed' | 'visitor'; key: string; columns: number; cards: VisitorEntry[] }
  | { type: 'fact' | 'sticker'; key: string; columns: number; cards: JournalEntry[] };

export type CardType = Extract<Row, { cards: unknown }>['type'];

/** With the gap beside it. */
const LEAST_WIDTHS: Record<CardType, number> = { record: 100, followed: 300, visitor: 100, fact: 342, sticker: 172 };
/** A card of the least width holds its words up to this text size, and widens beyond it. */
const ROOMY_UP_TO: Record<CardType, number> = { record: 1, followed: 1.25, visitor: 1.2, fact: 1.25, sticker: 1.25 };
/** So that a child who follows everyone still finds today. */
const FOLLOWED_AT_FIRST = 2;

export interface Room {
  width: number;
  textScale: number;
  isTablet: boolean;
}

function columnsOf(type: CardType, { width, textScale, isTablet }: Room): number {
  const isSmall = type === 'visitor' || type === 'record';
  const growth = Math.max(1, textScale / ROOMY_UP_TO[type]) * (isTablet ? (isSmall ? 1.4 : 1.1) : 1);
  const fitting = Math.max(1, Math.floor(width / (LEAST_WIDTHS[type] * growth)));
  return type === 'record' ? (fitting < 3 ? 1 : 3) : fitting;
}

export function cardRows<Type extends CardType, Card>(
  type: Type,
  group: string,
  cards: readonly Card[],
  room: Room,
): { type: Type; key: string; columns: number; cards: Card[] }[] {
  const columns = columnsOf(type, room);
  return inRows(cards, columns).map((inRow, row) => ({ type, key: `${group}/${row}`, columns, cards: inRow }));
}

export function albumRows({ records, followed, days }: Album, room: Room, showsAllFollowed: boolean): Row[] {
  const rows: Row[] = [];
  if (records.length > 0)
    rows.push({ type: 'heading', key: 'records' }, ...cardRows('record', 'record', records, room));
  if (followed.length > 0) {
    const atFirst = Math.max(FOLLOWED_AT_FIRST, columnsOf('followed', room));
    const shown = showsAllFollowed ? followed : followed.slice(0, atFirst);
    rows.push({ type: 'heading', key: 'following' }, ...cardRows('followed', 'followed', shown, room));
    if (followed.length > atFirst)
      rows.push({ type: 'more', key: 'more', count: followed.length, isOpen: showsAllFollowed });
  }
  for (const { date, entries } of days)
    rows.push({ type: 'day', key: date, date }, ...cardRows('visitor', date, entries, room));
  return rows;
}
