import type { IsoTime } from '../common/dates';
import { ANIMALS, type AnimalType } from '../visitors/animals';
import { ALL_CHAPTERS, chapterKey, chaptersOf, type ChapterRef } from './chapters';
import {
  addToJournal,
  chapterState,
  chapterStates,
  type ChapterState,
  type Progress,
  type Stamp,
} from '../explorer/progress';
import type { Bookmarks } from './bookmarks';

/** The lowest unread chapter that is unlocked, else the newest. */
export function chapterToRead(progress: Progress, animal: AnimalType): ChapterRef {
  const open = chaptersOf(animal).filter((chapter) => chapterState(progress, chapter) !== 'locked');
  return open.find((chapter) => chapterState(progress, chapter) === 'unlocked') ?? open[open.length - 1]!;
}

export function isBookFinished(progress: Progress, animal: AnimalType): boolean {
  return chapterStates(progress, animal).every((state) => state === 'read');
}

export function isEveryBookFinished(progress: Progress): boolean {
  return ANIMALS.every((animal) => isBookFinished(progress, animal));
}

export type ChapterMark = ChapterState | 'halfRead';

/** A chapter that has been read keeps its tick while it is read again. */
export function chapterMark(progress: Progress, bookmarks: Bookmarks, chapter: ChapterRef): ChapterMark {
  const state = chapterState(progress, chapter);
  return state === 'unlocked' && bookmarks[chapterKey(chapter)] ? 'halfRead' : state;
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

const LATELY = 3;

/** The last few chapters that were read to the end, the latest first. */
export function latelyRead(progress: Progress): { chapter: ChapterRef; at: IsoTime }[] {
  return ALL_CHAPTERS.flatMap((chapter) => {
    const at = lastReadAt(progress, chapter);
    return at ? { chapter, at } : [];
  })
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
    .slice(0, LATELY);
}

/** True of the chapter that was read last of them all, until it is read again. */
function hasJustFinished(progress: Progress, chapter: ChapterRef, all: readonly ChapterRef[]): boolean {
  const timeOf = (ref: ChapterRef): number => Date.parse(progress.readAt[chapterKey(ref)] ?? '');
  const isReadOnce = progress.rereadAt?.[chapterKey(chapter)] === undefined;
  return isReadOnce && all.every((other) => timeOf(other) <= timeOf(chapter));
}

export function opensFinale(progress: Progress, chapter: ChapterRef): boolean {
  return hasJustFinished(progress, chapter, ALL_CHAPTERS);
}

export type AfterChapter = { kind: 'read-on'; chapter: ChapterRef } | { kind: 'find-hero' } | { kind: 'book-finished' };

/** Where a chapter's last page leads. */
export function afterChapter(progress: Progress, chapter: ChapterRef): AfterChapter {
  const { animal, index } = chapter;
  if (hasJustFinished(progress, chapter, chaptersOf(animal))) return { kind: 'book-finished' };
  const next = chaptersOf(animal)[index];
  if (next)
    return chapterState(progress, next) === 'locked' ? { kind: 'find-hero' } : { kind: 'read-on', chapter: next };
  if (isBookFinished(progress, animal)) return { kind: 'book-finished' };
  return { kind: 'read-on', chapter: chapterToRead(progress, animal) };
}
