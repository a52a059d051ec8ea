import type { BROWS, CLOSED_EYES, MOUTHS, OPEN_EYES } from './features';
import type { Mood } from './types';

export interface Expression {
  eyes: keyof typeof OPEN_EYES | keyof typeof CLOSED_EYES;
  brows?: keyof typeof BROWS;
  mouth: keyof typeof MOUTHS;
  cheeks?: 'none' | 'flushed' | 'burning';
  water?: 'tear' | 'streams' | 'sweat';
}

export const EXPRESSIONS: Record<Mood, Expression> = {
  happy: { eyes: 'open', mouth: 'smile' },
  laughing: { eyes: 'smiling', mouth: 'laugh' },
  surprised: { eyes: 'wide', brows: 'raised', mouth: 'gasp' },
  curious: { eyes: 'open', brows: 'quizzical', mouth: 'ooh' },
  worried: { eyes: 'open', brows: 'troubled', mouth: 'wobble' },
  determined: { eyes: 'open', brows: 'firm', mouth: 'grin' },
  sleepy: { eyes: 'heavy', mouth: 'gasp' },
  asleep: { eyes: 'shut', mouth: 'small' },
  proud: { eyes: 'shut', brows: 'raised', mouth: 'smirk' },
  singing: { eyes: 'smiling', brows: 'raised', mouth: 'song' },
  shy: { eyes: 'open', brows: 'soft', mouth: 'small', cheeks: 'flushed' },
  wonder: { eyes: 'starry', brows: 'raised', mouth: 'awe' },
  sad: { eyes: 'open', brows: 'troubled', mouth: 'frown', water: 'tear' },
  talking: { eyes: 'open', mouth: 'talk' },
  calling: { eyes: 'open', brows: 'raised', mouth: 'yell' },
  excited: { eyes: 'big', mouth: 'laugh' },
  giggling: { eyes: 'squeezed', brows: 'raised', mouth: 'talk', cheeks: 'flushed' },
  calm: { eyes: 'shut', mouth: 'smile' },
  thinking: { eyes: 'open', brows: 'quizzical', mouth: 'slant' },
  grumpy: { eyes: 'open', brows: 'firm', mouth: 'frown' },
  cross: { eyes: 'glaring', mouth: 'scowl', cheeks: 'flushed' },
  shouting: { eyes: 'glaring', mouth: 'yell', cheeks: 'flushed' },
  sulking: { eyes: 'sidelong', mouth: 'pout' },
  embarrassed: { eyes: 'open', brows: 'troubled', mouth: 'wobble', cheeks: 'burning', water: 'sweat' },
  scared: { eyes: 'staring', brows: 'troubled', mouth: 'grit' },
  crying: { eyes: 'shut', brows: 'troubled', mouth: 'wail', water: 'streams' },
  straining: { eyes: 'squeezed', brows: 'lowered', mouth: 'grit', cheeks: 'flushed', water: 'sweat' },
  dizzy: { eyes: 'spinning', mouth: 'wobble' },
};
