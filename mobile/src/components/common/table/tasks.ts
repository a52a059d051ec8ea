import type { GameTask } from '@space-visitors/domain';
import type { GameArt } from '@/constants/art/games';
import type { games } from '@/i18n/locales/en/games';

type Words = typeof games.games;

interface TaskLook {
  art: GameArt;
  instruction: keyof Words['tasks'];
  hint: keyof Words['hints'];
}

export const TASKS: Record<GameTask, TaskLook> = {
  biggest: { art: 'big', instruction: 'biggest', hint: 'bigger' },
  smallest: { art: 'small', instruction: 'smallest', hint: 'smaller' },
  sameSize: { art: 'twins', instruction: 'sameSize', hint: 'sameSize' },
  stack: { art: 'tower', instruction: 'stack', hint: 'bigger' },
  nearest: { art: 'near', instruction: 'nearest', hint: 'nearer' },
  farthest: { art: 'far', instruction: 'farthest', hint: 'farther' },
  ring: { art: 'inside', instruction: 'ring', hint: 'ring' },
  map: { art: 'map', instruction: 'map', hint: 'nearer' },
  fastest: { art: 'fast', instruction: 'fastest', hint: 'faster' },
  slowest: { art: 'slow', instruction: 'slowest', hint: 'slower' },
  faster: { art: 'fast', instruction: 'faster', hint: 'faster' },
  slower: { art: 'slow', instruction: 'slower', hint: 'slower' },
  podium: { art: 'podium', instruction: 'podium', hint: 'faster' },
  snap: { art: 'fast', instruction: 'snap', hint: 'snap' },
  race: { art: 'race', instruction: 'race', hint: 'faster' },
  memory: { art: 'cards', instruction: 'memory', hint: 'memory' },
  shadows: { art: 'shadow', instruction: 'shadows', hint: 'shadows' },
  hops: { art: 'hops', instruction: 'hops', hint: 'hops' },
  grows: { art: 'pattern', instruction: 'pattern', hint: 'grows' },
  shrinks: { art: 'pattern', instruction: 'pattern', hint: 'shrinks' },
  repeats: { art: 'pattern', instruction: 'pattern', hint: 'repeats' },
};
