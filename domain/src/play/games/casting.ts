import type { Random } from '../../common/hash';
import { SAMPLE_VISITORS } from '../../sky/sampleSky';
import type { Visitor } from '../../visitors/visitor';
import { shownFigure, type GameCard, type Measure, type VisitorCard } from './round';

/** What rounds are dealt from. */
export interface Deck {
  today: readonly Visitor[];
  random: Random;
  /** The card that each earlier round turned on, oldest first. */
  answers?: readonly GameCard[];
}

/** The least gap between two distances or speeds, as a share of the round's longest bar. */
const CLEAR_GAP = 0.15;

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  return items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

/** A card that shows a distance or a speed stands for one visitor, and any other for a whole kind of animal. */
function standsFor(card: GameCard, visitor: Visitor): boolean {
  if (!('visitor' in card)) return false;
  const showsFigure = card.kind === 'visitor' && card.measure !== 'size';
  return showsFigure ? card.visitor.id === visitor.id : card.visitor.animal === visitor.animal;
}

/** Today's visitors in a new order, then the sample sky's to top them up, and last whoever has been an answer. */
export function candidates({ today, random, answers = [] }: Deck): Visitor[] {
  const lastAnswered = (visitor: Visitor): number => answers.findLastIndex((card) => standsFor(card, visitor));
  const pool = [...shuffled(today, random), ...shuffled(SAMPLE_VISITORS, random)];
  return pool.sort((a, b) => lastAnswered(a) - lastAnswered(b));
}

/** The first `count` of the pool that are each apart from all taken before. */
export function firstApart(pool: Visitor[], count: number, areApart: (a: Visitor, b: Visitor) => boolean): Visitor[] {
  const taken: Visitor[] = [];
  for (const visitor of pool) {
    if (taken.length < count && taken.every((other) => areApart(visitor, other))) taken.push(visitor);
  }
  return taken;
}

export function differInAnimal(a: Visitor, b: Visitor): boolean {
  return a.animal !== b.animal;
}

export function visitorCard(visitor: Visitor, measure: Measure): VisitorCard {
  return { kind: 'visitor', visitor, measure, figure: shownFigure(visitor, measure) };
}

const byFigure = (a: VisitorCard, b: VisitorCard): number => a.figure - b.figure;

/** Takes cards that are in rising order. */
function areEasyToCompare(cards: VisitorCard[]): boolean {
  const { measure, figure: most } = cards.at(-1)!;
  const leastGap = measure === 'size' ? 1 : Math.max(1, most * CLEAR_GAP);
  const animals = new Set(cards.map(({ visitor }) => visitor.animal));
  return animals.size === cards.length && cards.slice(1).every((card, i) => card.figure - cards[i]!.figure >= leastGap);
}

/** Cards of different animals with clearly different figures, least first, from as early in the pool as can be. */
export function risingCards(deck: Deck, measure: Measure, count = 3): VisitorCard[] {
  // One far visitor can shrink two bars that were clear without it, so every hand so far stays in the running.
  const hands: VisitorCard[][] = [[]];
  for (const visitor of candidates(deck)) {
    const card = visitorCard(visitor, measure);
    const grown = hands.map((hand) => [...hand, card].sort(byFigure)).filter(areEasyToCompare);
    const full = grown.find((hand) => hand.length === count);
    if (full) return full;
    hands.push(...grown);
  }
  throw new Error(`The sample sky has no ${count} visitors of clearly different ${measure}`);
}
