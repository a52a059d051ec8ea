import type { GameRound, RoundOf } from './round';

const SLIPS_BEFORE_POINTING = 2;
// Turning over the wrong card is how Memory is played, so its help waits longer.
const MEMORY_SLIPS_BEFORE_POINTING = 4;

/** How far a child has got in one round. */
export interface Attempt {
  /** The cards tapped rightly, in order. */
  found: number[];
  /** The first card of a pair, waiting for its partner. */
  held: number | null;
  /** The cards of the last tap, if it was a slip. */
  missed: number[];
  /** Slips since the last right answer. */
  slips: number;
}

export const NEW_ATTEMPT: Attempt = { found: [], held: null, missed: [], slips: 0 };

export function moonsHopped(round: RoundOf<'hops'>, { found }: Attempt): number {
  return found.reduce((sum, card) => sum + round.cards[card]!.figure, 0);
}

export function isSolved(round: GameRound, attempt: Attempt): boolean {
  if (round.mechanic === 'hops') return moonsHopped(round, attempt) === round.goal.figure;
  return attempt.found.length === (round.mechanic === 'pairs' ? round.cards : round.answer).length;
}

/** A hop can be taken again and again; any other card is used once. */
export function isUsedUp(round: GameRound, attempt: Attempt, card: number): boolean {
  return round.mechanic !== 'hops' && attempt.found.includes(card);
}

/** The taps that are right just now, best first. None while a pair has yet to be begun. */
function rightCards(round: GameRound, attempt: Attempt): number[] {
  if (round.mechanic === 'pairs') return attempt.held === null ? [] : [round.partners[attempt.held]!];
  if (round.mechanic !== 'hops') return round.answer.slice(attempt.found.length, attempt.found.length + 1);
  const moonsLeft = round.goal.figure - moonsHopped(round, attempt);
  return round.cards.flatMap(({ figure }, card) => (figure <= moonsLeft ? [card] : [])).reverse();
}

/** In Shadow Match, a second face or a second shadow is a change of mind and no slip. */
function beginsPair(round: RoundOf<'pairs'>, held: number | null, card: number): boolean {
  return held === null || (round.task === 'shadows' && round.cards[held]!.kind === round.cards[card]!.kind);
}

/** A slip takes nothing away. A tap that means nothing gives back the same attempt. */
export function tapCard(round: GameRound, attempt: Attempt, card: number): Attempt {
  const { found, held, slips } = attempt;
  if (isSolved(round, attempt) || isUsedUp(round, attempt, card) || card === held) return attempt;
  if (round.mechanic === 'pairs' && beginsPair(round, held, card)) return { ...attempt, held: card, missed: [] };

  const tapped = held === null ? [card] : [held, card];
  return rightCards(round, attempt).includes(card)
    ? { ...NEW_ATTEMPT, found: [...found, ...tapped] }
    : { found, held: null, missed: tapped, slips: slips + 1 };
}

/** The card that a hand points at once hints have not been enough, so that nobody is ever stuck. */
export function pointedCard(round: GameRound, attempt: Attempt): number | undefined {
  const patience = round.task === 'memory' ? MEMORY_SLIPS_BEFORE_POINTING : SLIPS_BEFORE_POINTING;
  return attempt.slips >= patience ? rightCards(round, attempt)[0] : undefined;
}
