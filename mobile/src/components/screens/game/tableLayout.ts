import type { GameRound } from '@space-visitors/domain';
import { GAP } from '@/constants/theme';
import type { ScreenShape } from '@/hooks/useScreenShape';

/** A board is drawn at this size on a small phone. Every length on the table is multiplied by `unit`. */
export const BOARD = { width: 336, height: 204 };
export const CARD_GAP = 8;

/** The height that a table needs at `unit` 1, with its board above its cards or beside them. */
const TABLE_HEIGHT = { stacked: 640, sideBySide: 520 };
const LARGEST_UNIT = 1.9;

export function tableUnit({ width, height, isWide }: ScreenShape): number {
  const room = isWide ? (width - 5 * GAP) / 2 : width - 2 * GAP;
  const needed = isWide ? TABLE_HEIGHT.sideBySide : TABLE_HEIGHT.stacked;
  return Math.min(room / BOARD.width, Math.max(1, height / needed), LARGEST_UNIT);
}

/** Three or four to a row. Two cards keep the width of three. */
export function cardWidth(cardCount: number, unit: number): number {
  const columns = cardCount % 4 === 0 ? 4 : 3;
  return Math.floor(((BOARD.width - CARD_GAP * (columns - 1)) * unit) / columns);
}

/** The figure that fills a bar in this round. */
export function fullBar(round: GameRound): number {
  const cards = [...round.cards, ...('clues' in round ? round.clues : [])];
  return Math.max(1, ...cards.map((card) => ('figure' in card ? card.figure : 0)));
}
