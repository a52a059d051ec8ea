import { gzipSync } from 'node:zlib';
import { CHAPTER_INDEXES, LANGUAGES, type Language } from '@space-visitors/domain';
import type { Book, ChapterPictures } from '../books/book';
import { unmarked } from '../kit';
import { pictureFaults } from './checkPicture';
import { sceneFaults } from './checkScene';
import { countFault, speakerFaults, textFaults } from './checkText';
import { cutScene, type LivingPage } from './cutScene';
import { pinyinOf } from './pinyin';
import { MAX_READER_VIEWS, readerViews } from './readerViews';
import { typeset } from './typeset';

const PAGES = { fewest: 6, most: 8 };
const MAX_GZIPPED_CHAPTER_BYTES = 80_000;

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
          language !== 'en' && text === english?.[page]
            ? ['is the English text']
            : [...textFaults(text, language, 'page'), ...speakerFaults(text, language)],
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
    if (first) return at(`pictures, ${where}`, [`is the same picture as ${first}`]);
    const faults = pictureFaults(unmarked(svg), page === 0 ? 'cover' : 'page');
    return at(`pictures, ${where}`, page === 0 || faults.length > 0 ? faults : sceneFaults(cutScene(svg)));
  });
}

function viewFaults(pages: LivingPage[], index: number, chinese: readonly string[] = []): string[] {
  const worded = pages.map((page, number) => {
    const typed = chinese[number] ?? '';
    return { ...page, text: { 'zh-Hans': typeset(typed, 'zh-Hans') }, pinyin: pinyinOf(typed) };
  });
  return readerViews(worded).flatMap((views, page) =>
    at(
      `pictures, chapter ${index}, page ${page + 1}`,
      countFault(views, MAX_READER_VIEWS, 'native views with the next page'),
    ),
  );
}

function artFaults({ pictures, words }: Book): string[] {
  const seen = new Map<string, string>();
  const chapters = pictures.flatMap((art, chapter) => {
    const faults = chapterPictureFaults(art, chapter + 1, seen);
    // A broken picture cannot be cut.
    const pages = faults.length > 0 ? art.pages.map((svg) => ({ picture: unmarked(svg) })) : art.pages.map(cutScene);
    const download = gzipSync(JSON.stringify([pages, LANGUAGES.map((language) => words[language]?.[chapter])]));
    return [
      ...at(`pictures, chapter ${chapter + 1}`, [
        ...pageCountFaults(art.pages.length, words.en[chapter]?.pages.length),
        ...countFault(download.length, MAX_GZIPPED_CHAPTER_BYTES, 'bytes gzipped'),
      ]),
      ...faults,
      ...viewFaults(pages, chapter + 1, words['zh-Hans']?.[chapter]?.pages),
    ];
  });
  return [...at('pictures', chapterCountFaults(pictures)), ...chapters];
}

/** Every way in which a book breaks the limits, each naming its language, chapter and page. */
export function checkBook(book: Book): string[] {
  return [...LANGUAGES.flatMap((language) => wordFaults(book, language)), ...artFaults(book)];
}
