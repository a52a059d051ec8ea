import type { AnimalType } from '../../visitors/animals';
import type { Visitor } from '../../visitors/visitor';
import { candidates, differInAnimal, firstApart, risingCards, shuffled, visitorCard, type Deck } from './casting';
import { shownFigure, type GameCard, type GameRound, type PickTask, type RoundOf, type VisitorCard } from './round';

const HOPS = [1, 10, 100];
/** NASA lists flybys out to about 195 Moons. Anything much farther would take too many taps. */
const FARTHEST_HOP_GOAL = 299;
const LOOKALIKE_SHADOWS: AnimalType[] = ['tiger', 'bear'];

/** Shuffles the choices, of which the first is the right one. */
function choices<T>({ random }: Deck, rightFirst: T[]): { cards: T[]; answer: [number] } {
  const cards = shuffled(rightFirst, random);
  return { cards, answer: [cards.indexOf(rightFirst[0]!)] };
}

function pickRound(deck: Deck, task: PickTask, clues: GameCard[], rightFirst: GameCard[]): GameRound {
  return { mechanic: 'pick', task, clues, ...choices(deck, rightFirst) };
}

const EXTREMES = {
  biggest: ['size', 'most'],
  smallest: ['size', 'least'],
  nearest: ['distance', 'least'],
  farthest: ['distance', 'most'],
  fastest: ['speed', 'most'],
  slowest: ['speed', 'least'],
} as const;

type Extreme = keyof typeof EXTREMES;

function cardsFrom(deck: Deck, extreme: Extreme, count?: number): VisitorCard[] {
  const [measure, end] = EXTREMES[extreme];
  const cards = risingCards(deck, measure, count);
  return end === 'most' ? cards.reverse() : cards;
}

export function extremeRound(deck: Deck, task: Extreme): GameRound {
  return pickRound(deck, task, [], cardsFrom(deck, task));
}

export function raceRound(deck: Deck): GameRound {
  return { mechanic: 'pick', task: 'race', ...choices(deck, cardsFrom(deck, 'fastest')) };
}

const ORDER_STARTS = { stack: 'biggest', map: 'nearest', podium: 'fastest' } as const;

export function orderRound(deck: Deck, task: RoundOf<'order'>['task'], count?: number): GameRound {
  const inOrder = cardsFrom(deck, ORDER_STARTS[task], count);
  const mixed = shuffled(inOrder, deck.random);
  const cards = mixed.every((card, i) => card === inOrder[i]) ? mixed.reverse() : mixed;
  return { mechanic: 'order', task, cards, answer: inOrder.map((card) => cards.indexOf(card)) };
}

/** The middle one of three is the clue, so one choice is faster and the other slower. */
export function fasterOrSlowerRound(deck: Deck, task: 'faster' | 'slower'): GameRound {
  const cards = cardsFrom(deck, task === 'faster' ? 'fastest' : 'slowest');
  const clues = cards.splice(1, 1);
  return pickRound(deck, task, clues, cards);
}

export function snapRound(deck: Deck): GameRound {
  const flyers = shuffled(risingCards(deck, 'speed'), deck.random);
  const speedCards = flyers.map(({ figure }): GameCard => ({ kind: 'cars', figure }));
  return pickRound(deck, 'snap', flyers.slice(0, 1), speedCards);
}

export function sameSizeRounds(deck: Deck, count: number): GameRound[] {
  const pool = candidates(deck);
  const twinOf = (visitor: Visitor): Visitor | undefined =>
    pool.find((other) => other.animal === visitor.animal && other.id !== visitor.id);
  return firstApart(pool.filter(twinOf), count, differInAnimal).map((clue) => {
    const visitors = firstApart([twinOf(clue)!, ...candidates(deck)], 3, differInAnimal);
    const cards = visitors.map((visitor) => visitorCard(visitor, 'size'));
    return pickRound(deck, 'sameSize', [visitorCard(clue, 'size')], cards);
  });
}

/** Visitors whose distances in whole Moons lie in the range and all differ. */
function visitorsBetween(deck: Deck, [least, most]: [number, number], count: number): Visitor[] {
  const figure = (visitor: Visitor): number => shownFigure(visitor, 'distance');
  const pool = candidates(deck).filter((visitor) => figure(visitor) >= least && figure(visitor) <= most);
  return firstApart(pool, count, (a, b) => figure(a) !== figure(b));
}

/** One visitor inside the Moon's ring and two outside. One who shows "1 Moon" would seem to be on it, so never comes. */
export function ringRounds(deck: Deck): GameRound[] {
  const visitors = [...visitorsBetween(deck, [0, 0], 1), ...visitorsBetween(deck, [2, Infinity], 2)];
  const cards = (['inside', 'outside'] as const).map((side): GameCard => ({ kind: 'ring', side }));
  return shuffled(visitors, deck.random).map((visitor) => {
    const clue = visitorCard(visitor, 'distance');
    return { mechanic: 'pick', task: 'ring', clues: [clue], cards, answer: [clue.figure === 0 ? 0 : 1] };
  });
}

/** Nearest first, so that the sums grow. */
export function hopRounds(deck: Deck, count: number): GameRound[] {
  const cards = HOPS.map((figure) => ({ kind: 'hop' as const, figure }));
  return visitorsBetween(deck, [2, FARTHEST_HOP_GOAL], count)
    .map((visitor) => visitorCard(visitor, 'distance'))
    .sort((a, b) => a.figure - b.figure)
    .map((goal) => ({ mechanic: 'hops', task: 'hops', goal, cards }));
}

type PortraitCard = Extract<GameCard, { kind: 'face' | 'shadow' }>;

function portraits(visitors: Visitor[], kind: PortraitCard['kind'] = 'face'): PortraitCard[] {
  return visitors.map((visitor) => ({ kind, visitor }));
}

function pairsRound(task: RoundOf<'pairs'>['task'], cards: PortraitCard[]): GameRound {
  const partners = cards.map((card) => cards.findIndex((other) => other !== card && other.visitor === card.visitor));
  return { mechanic: 'pairs', task, cards, partners };
}

export function memoryRound(deck: Deck, pairs: number): GameRound {
  const visitors = firstApart(candidates(deck), pairs, differInAnimal);
  return pairsRound('memory', shuffled(portraits([...visitors, ...visitors]), deck.random));
}

/** A row of faces, then a row of their shadows. */
export function shadowRound(deck: Deck, pairs: number): GameRound {
  const differInShadow = (a: Visitor, b: Visitor): boolean =>
    differInAnimal(a, b) && ![a, b].every(({ animal }) => LOOKALIKE_SHADOWS.includes(animal));
  const visitors = firstApart(candidates(deck), pairs, differInShadow);
  return pairsRound('shadows', [...portraits(visitors), ...portraits(shuffled(visitors, deck.random), 'shadow')]);
}

/** Faces in a run of two or three that starts again. */
export function repeatingRound(deck: Deck, run: 2 | 3): GameRound {
  const faces = portraits(firstApart(candidates(deck), 3, differInAnimal));
  const clues = Array.from({ length: run + 2 }, (_, i) => faces[i % run]!);
  const next = faces[clues.length % run]!;
  return pickRound(deck, 'repeats', clues, [next, ...faces.filter((face) => face !== next)]);
}

const MOST_STARS = 9;
const STAR_CLUES = 4;

/** Groups of stars that change by `step`. */
export function starRound(deck: Deck, step: number): GameRound {
  const span = Math.abs(step) * STAR_CLUES;
  const least = 1 + Math.floor(deck.random() * (MOST_STARS - span));
  const first = step > 0 ? least : least + span;
  const next = first + step * STAR_CLUES;
  const stars = (figure: number): GameCard => ({ kind: 'stars', figure });
  const nearMisses = [next - 2, next - 1, next + 1, next + 2].filter((count) => count >= 1 && count <= MOST_STARS);
  return pickRound(
    deck,
    step > 0 ? 'grows' : 'shrinks',
    Array.from({ length: STAR_CLUES }, (_, i) => stars(first + step * i)),
    [next, ...shuffled(nearMisses, deck.random).slice(0, 2)].map(stars),
  );
}
