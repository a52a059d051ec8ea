import { seededRandom } from '../../common/hash';
import type { Visitor } from '../../visitors/visitor';
import type { Deck } from './casting';
import type { MissionId } from './missions';
import type { GameCard, GameRound } from './round';
import * as deal from './rounds';

export const FREE_GAMES = ['distance-map', 'flyby-snap', 'space-memory', 'size-stack'] as const;
export const PLUS_GAMES = ['speed-race', 'moon-hops', 'shadow-match', 'star-patterns'] as const;
export type GameId = (typeof FREE_GAMES | typeof PLUS_GAMES)[number];

export function isGameId(id: unknown): id is GameId {
  return [...FREE_GAMES, ...PLUS_GAMES].some((game) => game === id);
}

export function isGameOpen(id: GameId, plus: boolean): boolean {
  return plus || FREE_GAMES.some((game) => game === id);
}

type Dealer = (deck: Deck) => GameRound[];

const GAME_ROUNDS = 5;
const MISSION_ROUNDS = 3;

/** The card that a round turns on: the first to tap, or the clue where that is no visitor. */
function keyCard(round: GameRound): GameCard {
  const first = round.cards['answer' in round ? round.answer[0]! : 0]!;
  return 'visitor' in first || !('clues' in round) ? first : round.clues[0]!;
}

/** A round for each step. Whoever decided one sits out the rest, so even a small sky brings new cards and answers. */
function eachOf<Step>(steps: readonly Step[], dealRound: (deck: Deck, step: Step) => GameRound): Dealer {
  return (deck) =>
    steps.reduce<GameRound[]>(
      (rounds, step) => [...rounds, dealRound({ ...deck, answers: rounds.map(keyCard) }, step)],
      [],
    );
}

function times(count: number, dealRound: (deck: Deck) => GameRound): Dealer {
  return eachOf(Array.from({ length: count }), dealRound);
}

const DEALERS: Record<GameId | MissionId, Dealer> = {
  'distance-map': times(GAME_ROUNDS, (deck) => deal.orderRound(deck, 'map')),
  'flyby-snap': times(GAME_ROUNDS, deal.snapRound),
  'space-memory': eachOf([3, 4, 6], deal.memoryRound),
  'size-stack': eachOf([3, 3, 4, 4, 4], (deck, count) => deal.orderRound(deck, 'stack', count)),

  'speed-race': times(GAME_ROUNDS, deal.raceRound),
  'moon-hops': (deck) => deal.hopRounds(deck, GAME_ROUNDS),
  'shadow-match': eachOf([3, 3, 4, 4, 4], deal.shadowRound),
  'star-patterns': (deck) => [
    deal.repeatingRound(deck, 2),
    deal.starRound(deck, 1),
    deal.starRound(deck, -1),
    deal.repeatingRound(deck, 3),
    deal.starRound(deck, 2),
  ],

  'size-1': times(MISSION_ROUNDS, (deck) => deal.extremeRound(deck, 'biggest')),
  'size-2': times(MISSION_ROUNDS, (deck) => deal.extremeRound(deck, 'smallest')),
  'size-3': (deck) => deal.sameSizeRounds(deck, MISSION_ROUNDS),
  'size-4': times(MISSION_ROUNDS, (deck) => deal.orderRound(deck, 'stack')),

  'distance-1': times(MISSION_ROUNDS, (deck) => deal.extremeRound(deck, 'nearest')),
  'distance-2': times(MISSION_ROUNDS, (deck) => deal.extremeRound(deck, 'farthest')),
  'distance-3': deal.ringRounds,
  'distance-4': times(MISSION_ROUNDS, (deck) => deal.orderRound(deck, 'map')),

  'speed-1': times(MISSION_ROUNDS, (deck) => deal.extremeRound(deck, 'fastest')),
  'speed-2': times(MISSION_ROUNDS, (deck) => deal.extremeRound(deck, 'slowest')),
  'speed-3': eachOf(['faster', 'slower', 'faster'] as const, deal.fasterOrSlowerRound),
  'speed-4': times(MISSION_ROUNDS, (deck) => deal.orderRound(deck, 'podium')),
};

/** Every round of one game or mission, from today's visitors and then the sample sky. */
export function dealRounds(id: GameId | MissionId, today: readonly Visitor[], seed: string): GameRound[] {
  return DEALERS[id]({ today, random: seededRandom(seed) });
}
