import type { AnimalType } from '@space-visitors/domain';
import { CHARACTERS } from './characters';
import { HEAD_SIDE, drawCharacter, drawHeadOf } from './fragments';
import { inked, place, flatSvg } from '../svg';
import type { Character, FrontPose, Mood } from './rig/types';

const PORTRAIT_SIDE = 200;
const MIDDLE = PORTRAIT_SIDE / 2;

/** A square SVG document that the head fills. */
export function heroFace(animal: AnimalType, mood?: Mood): string {
  return flatSvg(
    HEAD_SIDE,
    HEAD_SIDE,
    drawHeadOf(CHARACTERS[animal], { x: HEAD_SIDE / 2, y: HEAD_SIDE / 2, size: HEAD_SIDE, mood }),
  );
}

/** The shape of a drawing in one flat colour, which should be opaque. */
export function silhouetteOf(svg: string, colour: string): string {
  return svg.replace(/#[0-9A-F]+/gi, colour);
}

export function heroSilhouette(animal: AnimalType, colour: string): string {
  return silhouetteOf(heroFace(animal), colour);
}

/** A square SVG document of the whole figure. */
export function heroPortrait(animal: AnimalType, acting: { pose?: FrontPose; mood?: Mood } = {}): string {
  const { height, x } = CHARACTERS[animal].portrait;
  return flatSvg(
    PORTRAIT_SIDE,
    PORTRAIT_SIDE,
    drawCharacter(CHARACTERS[animal], { ...acting, x: x * PORTRAIT_SIDE, y: MIDDLE, size: height * PORTRAIT_SIDE }),
  );
}

/** Four documents that stack, in this order, into the waving portrait. Positions are fractions of the square. */
export interface HeroLayers {
  behind: string;
  wavingArm: string;
  body: string;
  eyes: string;
  /** Turn `wavingArm` about this point, by up to 18 degrees either way. */
  shoulder: { x: number; y: number };
  /** Squash `eyes` towards this height to blink. */
  eyeLine: number;
}

export function heroLayers(animal: AnimalType): HeroLayers {
  return layersOf(CHARACTERS[animal]);
}

export function layersOf({ top, ground, outline, portrait, figure }: Character, middle = 0.5): HeroLayers {
  const drawn = figure({ pose: 'wave', mood: 'happy', look: 'ahead', helmet: false });
  const unit = portrait.height / (ground - top);
  const centre = (top + ground) / 2;
  const layer = (content: string): string =>
    flatSvg(
      PORTRAIT_SIDE,
      PORTRAIT_SIDE,
      place(inked(content, outline), {
        x: portrait.x * PORTRAIT_SIDE,
        y: middle * PORTRAIT_SIDE,
        scale: unit * PORTRAIT_SIDE,
        pivot: [0, centre],
      }),
    );
  const fraction = (fromCentre: number): number => middle + fromCentre * unit;
  return {
    behind: layer(drawn.behind),
    wavingArm: layer(drawn.leadingArm),
    body: layer(drawn.collar + drawn.body),
    eyes: layer(drawn.eyes),
    shoulder: { x: portrait.x + drawn.shoulder[0] * unit, y: fraction(drawn.shoulder[1] - centre) },
    eyeLine: fraction(drawn.eyeLine - centre),
  };
}
