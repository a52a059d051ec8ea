import { chapterKey, type Bookmarks, type ChapterRef } from '@space-visitors/domain';
import type { SavedRecord, Store } from '../save/record';

export interface BookmarksStore {
  useBookmarks: Store<Bookmarks>;
  bookmarkOf: (chapter: ChapterRef) => number;
  setBookmark: (chapter: ChapterRef, page: number) => void;
}

export function createBookmarks(bookmarks: SavedRecord<Bookmarks>): BookmarksStore {
  const bookmarkOf = (chapter: ChapterRef): number => bookmarks.get()[chapterKey(chapter)] ?? 0;
  return {
    useBookmarks: bookmarks.useValue,
    bookmarkOf,
    setBookmark(chapter, page) {
      if (page !== bookmarkOf(chapter)) void bookmarks.update((before) => ({ ...before, [chapterKey(chapter)]: page }));
    },
  };
}
