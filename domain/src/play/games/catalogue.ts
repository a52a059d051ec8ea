import { seededRandom } from '../../common/hash';
import type { Visitor } from '../../visitors/visitor';
import type { Deck } from './casting';
import type { MissionId } from './missions';
import type { GameRound } from './round';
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

function times(count: number, round: (deck: Deck) => GameRound): Dealer {
  return (deck) => Array.from({ length: count }, () => round(deck));
}

const DEALERS: Record<GameId | MissionId, Dealer> = {
  'distance-map': times(GAME_ROUNDS, (deck) => deal.orderRound(deck, 'map')),
  'flyby-snap': times(GAME_ROUNDS, deal.snapRound),
  'space-memory': (deck) => [3, 4, 6].map((pairs) => deal.memoryRound(deck, pairs)),
  'size-stack': (deck) => [3, 3, 4, 4, 4].map((count) => deal.orderRound(deck, 'stack', count)),

  'speed-race': times(GAME_ROUNDS, deal.raceRound),
  'moon-hops': (deck) => deal.hopRounds(deck, GAME_ROUNDS),
  'shadow-match': (deck) => [3, 3, 4, 4, 4].map((pairs) => deal.shadowRound(deck, pairs)),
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
  'speed-3': (deck) => (['faster', 'slower', 'faster'] as const).map((task) => deal.fasterOrSlowerRound(deck, task)),
  'speed-4': times(MISSION_ROUNDS, (deck) => deal.orderRound(deck, 'podium')),
};

/** Every round of one game or mission, from today's visitors and then the sample sky. */
export function dealRounds(id: GameId | MissionId, today: readonly Visitor[], seed: string): GameRound[] {
  return DEALERS[id]({ today, random: seededRandom(seed) });
}
