import type { AnimalType } from '../visitors/animals';
import { chapterKey, chaptersOf, type ChapterRef } from './chapters';
import { addToJournal, chapterState, chapterStates, type Progress, type Stamp } from '../explorer/progress';

/** The lowest unread chapter that is unlocked, else the newest. */
export function chapterToRead(progress: Progress, animal: AnimalType): ChapterRef {
  const open = chaptersOf(animal).filter((chapter) => chapterState(progress, chapter) !== 'locked');
  return open.find((chapter) => chapterState(progress, chapter) === 'unlocked') ?? open[open.length - 1]!;
}

export function isBookFinished(progress: Progress, animal: AnimalType): boolean {
  return chapterStates(progress, animal).every((state) => state === 'read');
}

export function bookStickerId(animal: AnimalType): string {
  return `book-${animal}`;
}

export function markRead(before: Progress, chapter: ChapterRef, stamp: Stamp): Progress {
  const state = chapterState(before, chapter);
  if (state === 'locked') return before;
  if (state === 'read') return { ...before, rereadAt: { ...before.rereadAt, [chapterKey(chapter)]: stamp.at } };
  const progress = { ...before, readAt: { ...before.readAt, [chapterKey(chapter)]: stamp.at } };
  if (!isBookFinished(progress, chapter.animal)) return progress;
  return addToJournal(progress, { kind: 'sticker', refId: bookStickerId(chapter.animal) }, stamp);
}

/** When a chapter was last read to its end. */
export function lastReadAt(progress: Progress, chapter: ChapterRef): string | undefined {
  return progress.rereadAt?.[chapterKey(chapter)] ?? progress.readAt[chapterKey(chapter)];
}

/** True of the chapter that was read last of the five, until it is read again. */
function hasJustFinishedBook(progress: Progress, chapter: ChapterRef): boolean {
  const timeOf = (ref: ChapterRef): number => Date.parse(progress.readAt[chapterKey(ref)] ?? '');
  const isReadOnce = progress.rereadAt?.[chapterKey(chapter)] === undefined;
  return isReadOnce && chaptersOf(chapter.animal).every((other) => timeOf(other) <= timeOf(chapter));
}

export type AfterChapter = { kind: 'read-on'; chapter: ChapterRef } | { kind: 'find-hero' } | { kind: 'book-finished' };

/** Where a chapter's last page leads. */
export function afterChapter(progress: Progress, chapter: ChapterRef): AfterChapter {
  const { animal, index } = chapter;
  if (hasJustFinishedBook(progress, chapter)) return { kind: 'book-finished' };
  const next = chaptersOf(animal)[index];
  if (next)
    return chapterState(progress, next) === 'locked' ? { kind: 'find-hero' } : { kind: 'read-on', chapter: next };
  if (isBookFinished(progress, animal)) return { kind: 'book-finished' };
  return { kind: 'read-on', chapter: chapterToRead(progress, animal) };
}
