import type { GameCard, GameRound } from '@space-visitors/domain';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { GAP } from '@/constants/theme';
import type { ScreenShape } from '@/hooks/useScreenShape';

/** A board is drawn at this size on a small phone. Every length on the table is multiplied by `unit`. */
export const BOARD = { width: 336, height: 204 };
export const CARD_GAP = 8;

/** Memory's three rows, the tallest that cards get. */
const TALLEST_GRID = 286;
/** What an upright table needs at `unit` 1. */
const UPRIGHT_HEIGHT = 640;
/** The heights that do not grow with `unit`. Each counts the header and the margins. */
const FIXED_HEIGHT = { bothTabletLines: 350, onePhoneLine: 178, noLine: 94 };
/** The smallest still leaves a card wider than a touch target. */
const [SMALLEST_UNIT, LARGEST_UNIT] = [0.8, 1.9];
const SMALLEST_BOARD_SHARE = 0.65;
const ROOM_FOR_PICTURES = 700;

function unitForHeight(height: number, { isWide, isTablet }: ScreenShape, hasBoard: boolean): number {
  if (!isWide) return Math.max(1, height / UPRIGHT_HEIGHT);
  if (isTablet) return (height - FIXED_HEIGHT.bothTabletLines) / (hasBoard ? BOARD.height : TALLEST_GRID);
  return Math.min((height - FIXED_HEIGHT.onePhoneLine) / BOARD.height, (height - FIXED_HEIGHT.noLine) / TALLEST_GRID);
}

export function tableUnit(shape: ScreenShape, insets: EdgeInsets, hasBoard: boolean): number {
  const width = shape.width - insets.left - insets.right;
  const room = shape.isWide ? (width - 5 * GAP) / 2 : width - 2 * GAP;
  const byHeight = unitForHeight(shape.height - insets.top - insets.bottom, shape, hasBoard);
  return Math.min(room / BOARD.width, Math.max(SMALLEST_UNIT, byHeight), LARGEST_UNIT);
}

/** On a small phone held sideways, the instruction and the hint give up their pictures to stay short. */
export function hasNarrowLines({ width, isSideways }: ScreenShape): boolean {
  return isSideways && width < ROOM_FOR_PICTURES;
}

/** A phone that is too low shrinks the board alone, so that it stays in view with the cards, the hand and the hint. */
export function boardShare(shape: ScreenShape, insets: EdgeInsets): number {
  const height = shape.height - insets.top - insets.bottom;
  if (shape.isWide && shape.isTablet) return 1;
  const share = shape.isWide
    ? (height - FIXED_HEIGHT.onePhoneLine) / (BOARD.height * tableUnit(shape, insets, true))
    : 1 - (UPRIGHT_HEIGHT - height) / BOARD.height;
  return Math.min(1, Math.max(SMALLEST_BOARD_SHARE, share));
}

function hasWords(card: GameCard): boolean {
  return card.kind === 'visitor' ? card.measure !== 'size' : ['cars', 'hop', 'ring'].includes(card.kind);
}

/** Three or four to a row; two cards keep the width of three. Words grow with their card, so large text has two. */
export function cardWidth({ cards }: GameRound, unit: number, hasLargeText: boolean): number {
  const columns = hasLargeText && cards.some(hasWords) ? 2 : cards.length % 4 === 0 ? 4 : 3;
  return Math.floor(((BOARD.width - CARD_GAP * (columns - 1)) * unit) / columns);
}

/** The figure that fills a bar in this round. A lone figure gets no bar, since it would always be full. */
export function fullBar(round: GameRound): number | undefined {
  const cards = [...round.cards, ...('clues' in round ? round.clues : [])];
  const figures = cards.flatMap((card) => ('figure' in card ? [card.figure] : []));
  return figures.length > 1 ? Math.max(...figures) : undefined;
}
