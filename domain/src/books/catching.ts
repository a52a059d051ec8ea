import type { AnimalType } from '../visitors/animals';
import { chapterKey, chaptersOf, type ChapterRef } from './chapters';
import type { IsoDate } from '../common/dates';
import { caughtOn, noteCaught } from '../explorer/dailyCatches';
import {
  chapterState,
  hasCaught,
  keepVisitor,
  quotaOn,
  spendQuota,
  type Progress,
  type Stamp,
} from '../explorer/progress';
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

export interface CatchResult {
  outcome: CatchOutcome;
  /** This visitor was already caught today. */
  isRepeat: boolean;
  isFirstOfKind: boolean;
  /** A new chapter gets a card of its own, and so does the day's first "New story tomorrow". */
  hasCard: boolean;
}

export function catchVisitor(
  before: Progress,
  visitor: Visitor,
  stamp: Stamp,
  plus: boolean,
): CatchResult & { progress: Progress } {
  const { animal } = visitor;
  const outcome = catchOutcome(before, animal, stamp.date, plus);
  const isRepeat = caughtOn(before, stamp.date).includes(visitor.id);
  const noted = noteCaught(before, [visitor.id], stamp.date);
  const caught = keepVisitor(
    { ...noted, heroCaughtAt: { [animal]: stamp.at, ...before.heroCaughtAt } },
    visitor,
    stamp,
  );
  const result = { outcome, isRepeat, isFirstOfKind: !hasCaught(before, animal) };
  if (outcome.kind !== 'unlocked') {
    const hasCard = outcome.kind === 'tomorrow' && !isRepeat && before.toldTomorrowOn !== stamp.date;
    return { ...result, hasCard, progress: hasCard ? { ...caught, toldTomorrowOn: stamp.date } : caught };
  }

  const unlocked = { ...caught, unlockedAt: { ...caught.unlockedAt, [chapterKey(outcome.chapter)]: stamp.at } };
  const storyHeroes = [...quotaOn(before, stamp.date).storyHeroes, animal];
  return { ...result, hasCard: true, progress: spendQuota(unlocked, stamp.date, { storyHeroes }) };
}
