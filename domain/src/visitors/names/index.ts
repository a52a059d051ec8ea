import type { AnimalType } from '../animals';
import { hashText } from '../../common/hash';
import type { Language } from '../../family/languages';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import type { NameList } from './nameList';
import { tr } from './tr';
import { zhHans } from './zh-Hans';

export const NAME_LISTS: Record<Language, NameList> = { en, tr, ja, ko, 'zh-Hans': zhHans, fr, de, es };
const NICKNAME_COUNT = 96;

/** "Pebble". */
export function nickname(visitorId: string, language: Language): string {
  return NAME_LISTS[language].nicknames[hashText(visitorId) % NICKNAME_COUNT]!;
}

/** "Pebble the Fox". */
export function childName(visitor: { id: string; animal: AnimalType }, language: Language): string {
  const { animals, fullName } = NAME_LISTS[language];
  return fullName(nickname(visitor.id, language), animals[visitor.animal]);
}

/** "Juno". */
export function heroName(animal: AnimalType, language: Language): string {
  return NAME_LISTS[language].heroes[animal];
}

/** "Juno the Fox". */
export function heroFullName(animal: AnimalType, language: Language): string {
  const { animals, heroTitles, fullName } = NAME_LISTS[language];
  return fullName(heroName(animal, language), heroTitles?.[animal] ?? animals[animal]);
}
