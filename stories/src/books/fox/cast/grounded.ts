import type { ActionMotion } from '@space-visitors/domain';
import { character, type CharacterDirections } from '../../../kit';

const ALONG_THE_GROUND: readonly ActionMotion[] = ['walk', 'glide', 'lunge', 'swing'];

/** A character with a shadow, which goes along on a journey and otherwise stays on the ground. */
export function grounded<Options>(
  name: string,
  figure: (options: Options) => string,
  shade: (options: Options) => string,
): (options: Options, acting: CharacterDirections<Options>) => string {
  return (options, acting) => {
    const { opens } = acting;
    const travels = typeof opens === 'object' && ALONG_THE_GROUND.includes(opens.motion) && opens.x;
    return travels
      ? character(name, (look: Options) => shade(look) + figure(look), options, acting)
      : shade(options) + character(name, figure, options, acting);
  };
}
