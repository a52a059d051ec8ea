import { character, shadow, type CharacterDirections, type Fragment } from '../../../kit';

export interface Footing {
  /** Between the feet. */
  x: number;
  y: number;
  /** Everyone at one distance from the reader has the same scale, so that their sizes hold from page to page. */
  scale: number;
  /** Off the ground, with no shadow underfoot. */
  aloft?: boolean;
}

/** Makes a drawing into a character with a shadow, which comes along on a walk and stays behind in a hop. */
export function onStage<Options extends Footing>(
  name: string,
  draw: (options: Options) => Fragment,
  shadowWidth: number,
): (options: Options, cues?: CharacterDirections<Options>) => string {
  return (options, cues = {}) => {
    const patch = options.aloft ? '' : shadow(options.x, options.y, shadowWidth * options.scale);
    const walks = typeof cues.opens === 'object' && cues.opens.motion === 'walk';
    return walks
      ? character(name, (acting: Options) => [patch, draw(acting)], options, cues)
      : patch + character(name, draw, options, cues);
  };
}
