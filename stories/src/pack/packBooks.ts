import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  chapterKey,
  ChapterPackageSchema,
  chaptersOf,
  perLanguage,
  type AnimalType,
  type Catalogue,
  type ChapterPackage,
  type ChapterRef,
  type Texts,
} from '@space-visitors/domain';
import * as v from 'valibot';
import type { Book, ChapterWords } from '../books/book';
import { unmarked } from '../kit';
import { checkBook } from './checkBook';
import { cutScene } from './cutScene';
import { pinyinOf } from './pinyin';
import { typeset } from './typeset';

// An untouched file keeps bundlers' caches warm.
function writeIfChanged(path: string, value: unknown): void {
  const json = JSON.stringify(value);
  if (existsSync(path) && readFileSync(path, 'utf8') === json) return;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, json);
}

function toPackage(book: Book, ref: ChapterRef, pictures: string[]): ChapterPackage & { revision: string } {
  const texts = (pick: (chapter: ChapterWords) => string | undefined): Texts =>
    perLanguage((language) => {
      const chapter = book.words[language]?.[ref.index - 1];
      return typeset((chapter && pick(chapter)) ?? '', language);
    });
  const chinese = book.words['zh-Hans']?.[ref.index - 1];
  const pages = pictures.map((drawing, page) => ({
    ...cutScene(drawing),
    text: texts((chapter) => chapter.pages[page]),
    pinyin: pinyinOf(chinese?.pages[page] ?? ''),
  }));
  const content = { title: texts((chapter) => chapter.title), titlePinyin: pinyinOf(chinese?.title ?? ''), pages };
  const revision = createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 12);
  return { format: 1, ...ref, lang: 'en', revision, ...content };
}

/** Writes every chapter that the app would accept, and the catalogue of them, into `folder`. Returns the faults. */
export async function packBooks(
  animals: readonly AnimalType[],
  load: (animal: AnimalType) => Promise<Book>,
  folder: string,
): Promise<string[]> {
  const catalogue: Catalogue = {};
  const faults: string[] = [];
  for (const animal of animals) {
    try {
      const book = await load(animal);
      faults.push(...checkBook(book).map((fault) => `${animal}, ${fault}`));
      for (const ref of chaptersOf(animal)) {
        const { cover = '', pages = [] } = book.pictures[ref.index - 1] ?? {};
        const chapter = toPackage(book, ref, pages);
        const { success, output, issues } = v.safeParse(ChapterPackageSchema, chapter);
        if (success) {
          writeIfChanged(join(folder, 'chapters', `${chapterKey(ref)}.json`), output);
          const bytes = Buffer.byteLength(JSON.stringify(output));
          catalogue[chapterKey(ref)] = {
            title: output.title,
            cover: unmarked(cover),
            revision: chapter.revision,
            bytes,
          };
        } else {
          faults.push(
            `${animal}, chapter ${ref.index}: not packed, as ${v.getDotPath(issues[0])} is missing or invalid`,
          );
        }
      }
    } catch (error) {
      faults.push(`${animal}: ${String(error)}`);
    }
  }
  writeIfChanged(join(folder, 'catalogue.json'), catalogue);
  return faults;
}
