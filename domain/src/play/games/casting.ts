import type { Random } from '../../common/hash';
import { SAMPLE_VISITORS } from '../../sky/sampleSky';
import type { Visitor } from '../../visitors/visitor';
import { shownFigure, type Measure, type VisitorCard } from './round';

/** What rounds are dealt from. */
export interface Deck {
  today: readonly Visitor[];
  random: Random;
}

/** Two distances or speeds in one round differ by this factor at least, so that their bars differ too. */
const CLEAR_GAP = 1.15;

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  return items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

/** Today's visitors in a new order, then the sample sky's to top them up. */
export function candidates({ today, random }: Deck): Visitor[] {
  return [...shuffled(today, random), ...shuffled(SAMPLE_VISITORS, random)];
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

/**
 * Cards of different animals with clearly different figures, least first. The sample sky has eight sizes. By distance
 * or speed one card rules out five of its twelve at most (two by animal, three by figure), so three are always found.
 */
export function risingCards(deck: Deck, measure: Measure, count = 3): VisitorCard[] {
  const areApart = (a: Visitor, b: Visitor): boolean => {
    const figures = [shownFigure(a, measure), shownFigure(b, measure)];
    return differInAnimal(a, b) && (measure === 'size' || Math.max(...figures) > Math.min(...figures) * CLEAR_GAP);
  };
  return firstApart(candidates(deck), count, areApart)
    .map((visitor) => visitorCard(visitor, measure))
    .sort((a, b) => a.figure - b.figure);
}
