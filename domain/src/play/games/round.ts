import { sizeRank } from '../../visitors/animals';
import { isCloserThanMoon, timesFasterThanCar } from '../../visitors/measures';
import type { Visitor } from '../../visitors/visitor';

export type Measure = 'size' | 'distance' | 'speed';

/**
 * The figure on a visitor's card: its animal's step from 1 to 8, whole Moons (0 is closer than the Moon), or cars.
 * Answers are judged by this and never by NASA's finer figures, which the child cannot see.
 */
export function shownFigure(visitor: Visitor, measure: Measure): number {
  if (measure === 'size') return sizeRank(visitor.animal) + 1;
  if (measure === 'speed') return timesFasterThanCar(visitor.speedKmh);
  return isCloserThanMoon(visitor.lunarDist) ? 0 : Math.round(visitor.lunarDist);
}

export interface VisitorCard {
  kind: 'visitor';
  visitor: Visitor;
  measure: Measure;
  figure: number;
}

export type GameCard =
  | VisitorCard
  | { kind: 'face' | 'shadow'; visitor: Visitor }
  | { kind: 'cars' | 'stars' | 'hop'; figure: number }
  | { kind: 'ring'; side: 'inside' | 'outside' };

export type PickTask =
  | 'biggest'
  | 'smallest'
  | 'sameSize'
  | 'nearest'
  | 'farthest'
  | 'ring'
  | 'fastest'
  | 'slowest'
  | 'faster'
  | 'slower'
  | 'snap'
  | 'grows'
  | 'shrinks'
  | 'repeats';

/** Every move is a tap on one of `cards`, and is named by that card's index. `clues` are only looked at. */
export type GameRound =
  | { mechanic: 'pick'; task: PickTask; clues: GameCard[]; cards: GameCard[]; answer: [number] }
  | { mechanic: 'pick'; task: 'race'; cards: VisitorCard[]; answer: [number] }
  | { mechanic: 'order'; task: 'stack' | 'map' | 'podium'; cards: VisitorCard[]; answer: number[] }
  | { mechanic: 'pairs'; task: 'memory' | 'shadows'; cards: GameCard[]; partners: number[] }
  | { mechanic: 'hops'; task: 'hops'; goal: VisitorCard; cards: { kind: 'hop'; figure: number }[] };

export type GameTask = GameRound['task'];
export type RoundOf<M extends GameRound['mechanic']> = Extract<GameRound, { mechanic: M }>;
