import type { AnimalType } from '../visitors/animals';
import { chapterKey, chaptersOf, type ChapterRef } from './chapters';
import type { IsoDate } from '../common/dates';
import { noteCaught } from '../explorer/dailyCatches';
import { chapterState, keepVisitor, quotaOn, spendQuota, type Progress, type Stamp } from '../explorer/progress';
import type { Visitor } from '../visitors/visitor';

export type CatchOutcome = { kind: 'unlocked'; chapter: ChapterRef } | { kind: 'tomorrow' } | { kind: 'book-complete' };

export function nextLockedChapter(progress: Progress, animal: AnimalType): ChapterRef | undefined {
  return chaptersOf(animal).find((chapter) => chapterState(progress, chapter) === 'locked');
}

/** What catching this kind of animal would bring: one chapter a day when free, one for each hero with Plus. */
export function catchOutcome(progress: Progress, animal: AnimalType, date: IsoDate, plus: boolean): CatchOutcome {
  const chapter = nextLockedChapter(progress, animal);
  if (!chapter) return { kind: 'book-complete' };
  const { storyHeroes } = quotaOn(progress, date);
  const isSpent = plus ? storyHeroes.includes(animal) : storyHeroes.length > 0;
  return isSpent ? { kind: 'tomorrow' } : { kind: 'unlocked', chapter };
}

export function catchVisitor(
  before: Progress,
  visitor: Visitor,
  stamp: Stamp,
  plus: boolean,
): { progress: Progress; outcome: CatchOutcome } {
  const { animal } = visitor;
  const outcome = catchOutcome(before, animal, stamp.date, plus);
  const noted = noteCaught(before, [visitor.id], stamp.date);
  const caught = keepVisitor(
    { ...noted, heroCaughtAt: { [animal]: stamp.at, ...before.heroCaughtAt } },
    visitor,
    stamp,
  );
  if (outcome.kind !== 'unlocked') return { progress: caught, outcome };

  const unlocked = { ...caught, unlockedAt: { ...caught.unlockedAt, [chapterKey(outcome.chapter)]: stamp.at } };
  const storyHeroes = [...quotaOn(before, stamp.date).storyHeroes, animal];
  return { progress: spendQuota(unlocked, stamp.date, { storyHeroes }), outcome };
}
