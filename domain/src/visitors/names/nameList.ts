import type { AnimalType } from '../animals';

export interface NameList {
  /** Nouns, so that nothing has to agree with the animal's gender. A position means the same thing in every list. */
  nicknames: string[];
  /** Each animal as `fullName` needs it, with its article where the language has one. */
  animals: Record<AnimalType, string>;
  heroes: Record<AnimalType, string>;
  /** Replaces the animal in a hero's full name where the plain word misgenders her or reads badly. */
  heroTitles?: Partial<Record<AnimalType, string>>;
  fullName: (name: string, animal: string) => string;
}

export const LATIN_HERO_NAMES: Record<AnimalType, string> = {
  mouse: 'Pip',
  rabbit: 'Kiko',
  fox: 'Juno',
  tiger: 'Tavi',
  bear: 'Bo',
  elephant: 'Ela',
  dino: 'Rumi',
  whale: 'Oona',
};
