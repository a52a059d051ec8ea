import type { IsoDate } from '../common/dates';
import { chapterState, hasCaught, type Progress } from '../explorer/progress';
import { ANIMALS, type AnimalType } from '../visitors/animals';
import { catchOutcome } from './catching';
import { isBundled, type ChapterRef } from './chapters';
import { chapterToRead } from './reading';

export type Offer =
  { kind: 'radar' } | { kind: 'read'; chapter: ChapterRef } | { kind: 'library' } | { kind: 'finale' };

/** A waiting chapter: this hero's if there is one, then one that was caught, then a known hero's, then any. */
export function unreadChapter(progress: Progress, animal?: AnimalType): ChapterRef | undefined {
  const appeal = (chapter: ChapterRef): number =>
    chapter.animal === animal ? 3 : !isBundled(chapter) ? 2 : hasCaught(progress, chapter.animal) ? 1 : 0;
  return ANIMALS.map((hero) => chapterToRead(progress, hero))
    .filter((chapter) => chapterState(progress, chapter) === 'unlocked')
    .sort((a, b) => appeal(b) - appeal(a))[0];
}

/** What a child whose next chapter of `animal`'s book is locked can do now. `onRadar` are today's animals. */
export function offerInstead(
  progress: Progress,
  animal: AnimalType,
  onRadar: readonly AnimalType[],
  today: IsoDate,
  plus: boolean,
): Offer {
  const bringsChapter = (hero: AnimalType): boolean => catchOutcome(progress, hero, today, plus).kind === 'unlocked';
  if (bringsChapter(animal) && onRadar.some(bringsChapter)) return { kind: 'radar' };
  const chapter = unreadChapter(progress, animal);
  if (chapter) return { kind: 'read', chapter };
  return { kind: onRadar.some(bringsChapter) ? 'radar' : 'library' };
}
