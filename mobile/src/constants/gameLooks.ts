import type { AnimalType, GameId } from '@space-visitors/domain';
import type { GameArt } from './art/games';

/** Each game has a picture, and a hero who hosts it. */
export const GAME_LOOKS: Record<GameId, { art: GameArt; host: AnimalType }> = {
  'distance-map': { art: 'map', host: 'fox' },
  'flyby-snap': { art: 'fast', host: 'tiger' },
  'space-memory': { art: 'cards', host: 'elephant' },
  'size-stack': { art: 'tower', host: 'whale' },
  'speed-race': { art: 'race', host: 'dino' },
  'moon-hops': { art: 'hops', host: 'rabbit' },
  'shadow-match': { art: 'shadow', host: 'mouse' },
  'star-patterns': { art: 'pattern', host: 'bear' },
};
