import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { AnimalType } from '@space-visitors/domain';
import type { Book, BookWords, ChapterPictures } from '../books/book';

export const STORIES_ROOT = fileURLToPath(new URL('../..', import.meta.url));

async function loadPart<Module>(animal: AnimalType, file: string): Promise<Module | undefined> {
  const path = join(STORIES_ROOT, 'src/books', animal, file);
  return existsSync(path) ? import(pathToFileURL(path).href) : undefined;
}

export async function loadBook(animal: AnimalType): Promise<Book> {
  const book = (await loadPart<{ book?: Book }>(animal, 'index.ts'))?.book;
  if (!book) throw new Error(`no book is exported from src/books/${animal}/index.ts`);
  return book;
}

export async function loadEnglishWords(animal: AnimalType): Promise<BookWords | undefined> {
  return (await loadPart<{ words: BookWords }>(animal, 'words/en.ts'))?.words;
}

export async function loadPictures(animal: AnimalType, chapter: number): Promise<ChapterPictures | undefined> {
  return (await loadPart<{ pictures: ChapterPictures }>(animal, `pictures/chapter${chapter}.ts`))?.pictures;
}
