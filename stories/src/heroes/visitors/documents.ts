import { OUTLINE, inkedSvg, ovalPair, place, shape } from '../../svg';
import { characterIn } from '../characters';
import { layersOf, type HeroLayers } from '../documents';
import { drawCharacter } from '../fragments';
import type { Character, FrontPose, Mood } from '../rig/types';
import { coatOf, type Someone } from './look';
import { drawRock } from './rock';

const SIDE = 200;
/** How far the tallest hat rises above a head's own drawing. */
const HAT_ROOM = 10;
const FACE_SIDE = 132;
const RIDER_SIDE = 156;

/** The height of `visitorRock` over its width. */
export const ROCK_ASPECT = 0.62;
/** How far down their square the feet are in `visitorFigure` and `visitorLayers`. */
export const FEET_LINE = 0.96;

interface Posing {
  pose?: FrontPose;
  mood?: Mood;
}

function headOf(visitor: Someone, mood: Mood): string {
  return characterIn(visitor.animal, coatOf(visitor)).head({ mood, look: 'ahead', helmet: false });
}

/** A little smaller in its square than a hero, to leave room for the hat. */
function figureOf(visitor: Someone): Character {
  const character = characterIn(visitor.animal, coatOf(visitor));
  return { ...character, portrait: { ...character.portrait, height: character.portrait.height * 0.93 } };
}

function standing(visitor: Someone, posing: Posing, feetLine: number, scale = 1): string {
  const character = figureOf(visitor);
  const size = character.portrait.height * SIDE * scale;
  const x = (0.5 + (character.portrait.x - 0.5) * scale) * SIDE;
  return drawCharacter(character, { ...posing, x, y: feetLine * SIDE - size / 2, size });
}

/** A square that the head and hat fill. */
export function visitorFace(visitor: Someone, mood: Mood = 'happy'): string {
  return inkedSvg(FACE_SIDE, FACE_SIDE, place(headOf(visitor, mood), { x: FACE_SIDE / 2, y: HAT_ROOM }), OUTLINE);
}

/** A square of the head and paws on the rock. */
export function visitorRider(visitor: Someone, mood: Mood = 'happy'): string {
  const rock = place(drawRock(visitor.id, 140, 66, OUTLINE), { y: 112 });
  const paws = visitor.animal !== 'whale' && shape(ovalPair(33, 106, 11, 8), coatOf(visitor).fur, 3.5);
  return inkedSvg(
    RIDER_SIDE,
    RIDER_SIDE,
    place([rock, headOf(visitor, mood), paws], { x: RIDER_SIDE / 2, y: HAT_ROOM }),
    OUTLINE,
  );
}

/** The rock alone. It touches all four sides, so it can be drawn to scale, and its top is level in the middle. */
export function visitorRock({ id }: Pick<Someone, 'id'>, outline = 2.5): string {
  const height = SIDE * ROCK_ASPECT;
  return inkedSvg(SIDE, height, place(drawRock(id, SIDE, height, outline), { x: SIDE / 2, y: height / 2 }));
}

/** A square of the whole figure, without its rock. */
export function visitorFigure(visitor: Someone, posing: Posing = {}): string {
  return inkedSvg(SIDE, SIDE, standing(visitor, posing, FEET_LINE));
}

/** The waving figure in layers that move. */
export function visitorLayers(visitor: Someone): HeroLayers {
  const character = figureOf(visitor);
  return layersOf(character, FEET_LINE - character.portrait.height / 2);
}

/** How a figure's square and its rock share a portrait, in fractions of the portrait's side. */
export const ON_ROCK = { figure: 0.7, rock: 0.62 };

/** A square of the whole figure standing on its rock. */
export function visitorPortrait(visitor: Someone, posing: Posing = { pose: 'wave' }): string {
  const width = ON_ROCK.rock * SIDE;
  const height = width * ROCK_ASPECT;
  const rock = place(drawRock(visitor.id, width, height, 2.5), { x: SIDE / 2, y: SIDE - height / 2 });
  return inkedSvg(SIDE, SIDE, rock + standing(visitor, posing, FEET_LINE * ON_ROCK.figure, ON_ROCK.figure));
}
