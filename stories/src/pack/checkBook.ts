import { gzipSync } from 'node:zlib';
import { CHAPTER_INDEXES, LANGUAGES, type Language } from '@space-visitors/domain';
import type { Book, ChapterPictures } from '../books/book';
import { pictureFaults } from './checkPicture';
import { countFault, textFaults } from './checkText';

const PAGES = { fewest: 6, most: 8 };
const MAX_GZIPPED_CHAPTER_BYTES = 60_000;

function at(where: string, faults: string[]): string[] {
  return faults.map((fault) => `${where}: ${fault}`);
}

function chapterCountFaults(chapters: readonly unknown[] = []): string[] {
  return chapters.length === CHAPTER_INDEXES.length
    ? []
    : [`has ${chapters.length} chapters, not ${CHAPTER_INDEXES.length}`];
}

function pageCountFaults(count: number, englishCount = count): string[] {
  if (count !== englishCount) return [`has ${count} pages, but the English has ${englishCount}`];
  return count < PAGES.fewest || count > PAGES.most ? [`has ${count} pages, not ${PAGES.fewest} to ${PAGES.most}`] : [];
}

function wordFaults({ words }: Book, language: Language): string[] {
  const chapters = (words[language] ?? []).flatMap(({ title, pages }, chapter) => {
    const where = `${language}, chapter ${chapter + 1}`;
    const english = words.en[chapter]?.pages;
    return [
      ...at(where, pageCountFaults(pages.length, english?.length)),
      ...at(`${where}, title`, textFaults(title, language, 'title')),
      ...pages.flatMap((text, page) =>
        at(
          `${where}, page ${page + 1}`,
          language !== 'en' && text === english?.[page] ? ['is the English text'] : textFaults(text, language, 'page'),
        ),
      ),
    ];
  });
  return [...at(language, chapterCountFaults(words[language])), ...chapters];
}

/** The faults in one chapter's pictures. `seen` remembers where each picture of the book first appeared. */
export function chapterPictureFaults(
  { cover, pages }: ChapterPictures,
  index: number,
  seen = new Map<string, string>(),
): string[] {
  return [cover, ...pages].flatMap((svg, page) => {
    const where = `chapter ${index}, ${page === 0 ? 'cover' : `page ${page}`}`;
    const first = seen.get(svg);
    if (!first) seen.set(svg, where);
    return at(
      `pictures, ${where}`,
      first ? [`is the same picture as ${first}`] : pictureFaults(svg, page === 0 ? 'cover' : 'page'),
    );
  });
}

function artFaults({ pictures, words }: Book): string[] {
  const seen = new Map<string, string>();
  const chapters = pictures.flatMap((art, chapter) => {
    const download = gzipSync(JSON.stringify([art.pages, LANGUAGES.map((language) => words[language]?.[chapter])]));
    return [
      ...at(`pictures, chapter ${chapter + 1}`, [
        ...pageCountFaults(art.pages.length, words.en[chapter]?.pages.length),
        ...countFault(download.length, MAX_GZIPPED_CHAPTER_BYTES, 'bytes gzipped'),
      ]),
      ...chapterPictureFaults(art, chapter + 1, seen),
    ];
  });
  return [...at('pictures', chapterCountFaults(pictures)), ...chapters];
}

/** Every way in which a book breaks the limits, each naming its language, chapter and page. */
export function checkBook(book: Book): string[] {
  return [...LANGUAGES.flatMap((language) => wordFaults(book, language)), ...artFaults(book)];
}
