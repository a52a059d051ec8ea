import type { Language } from '@space-visitors/domain';

export interface ChapterWords {
  title: string;
  pages: string[];
}

/** One hero's five chapters in one language. */
export type BookWords = ChapterWords[];

/** Whole SVG documents: a small cover, and one picture a page. */
export interface ChapterPictures {
  cover: string;
  pages: string[];
}

export interface Book {
  pictures: ChapterPictures[];
  words: Record<Language, BookWords>;
}
