import * as v from 'valibot';

/** Smallest first. */
export const ANIMALS = ['mouse', 'rabbit', 'fox', 'tiger', 'bear', 'elephant', 'dino', 'whale'] as const;
export const AnimalSchema = v.picklist(ANIMALS);
export type AnimalType = (typeof ANIMALS)[number];

const SMALLEST_METRES: Record<AnimalType, number> = {
  mouse: 0,
  rabbit: 20,
  fox: 50,
  tiger: 100,
  bear: 200,
  elephant: 400,
  dino: 700,
  whale: 1000,
};

export function animalForDiameter(meanMetres: number): AnimalType {
  return ANIMALS.filter((animal) => meanMetres >= SMALLEST_METRES[animal]).pop() ?? 'mouse';
}

/** The mean diameters that make this animal, in metres. The mouse has no least, and the whale no most. */
export function diameterRange(animal: AnimalType): { min?: number; max?: number } {
  const [smaller, larger] = [ANIMALS[sizeRank(animal) - 1], ANIMALS[sizeRank(animal) + 1]];
  return { min: smaller && SMALLEST_METRES[animal], max: larger && SMALLEST_METRES[larger] };
}

/** 0 for the mouse, 7 for the whale. */
export function sizeRank(animal: AnimalType): number {
  return ANIMALS.indexOf(animal);
}

/** Each kind once, smallest first. */
export function animalsAmong(visitors: readonly { animal: AnimalType }[]): AnimalType[] {
  return ANIMALS.filter((animal) => visitors.some((visitor) => visitor.animal === animal));
}
