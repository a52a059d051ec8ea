import { join } from 'node:path';
import { ANIMALS, CHAPTER_INDEXES, parseChapterRef, type AnimalType } from '@space-visitors/domain';
import { chapterPictureFaults, checkBook } from './checkBook';
import type { DrawnChapter } from './contactSheet';
import { loadBook, loadEnglishWords, loadPictures, STORIES_ROOT } from './load';
import { packBooks } from './packBooks';
import { withVaryingReadings } from './pinyin';

/** Does its work and returns the faults that it found. */
type Command = (animal?: string, chapter?: string) => Promise<string[]>;

function animalNamed(name?: string): AnimalType {
  const animal = ANIMALS.find((known) => known === name);
  if (!animal) throw new Error(`Name one of these books: ${ANIMALS.join(', ')}`);
  return animal;
}

function sheetPath(name: string): string {
  return join(STORIES_ROOT, 'sheets', `${name}.png`);
}

const sheet: Command = async (name, chapter) => {
  const animal = animalNamed(name);
  const only = parseChapterRef(animal, chapter);
  if (chapter && !only) throw new Error(`Name one of these chapters: ${CHAPTER_INDEXES.join(', ')}`);
  // Imported here so that checking and packing never wait for Playwright to load.
  const { chapterSheet, motionSheet, overviewSheet, saveSheets } = await import('./contactSheet');
  const sheets = new Map<string, string>();
  const words = await loadEnglishWords(animal);
  const drawn: DrawnChapter[] = [];
  const faults: string[] = [];
  for (const index of only ? [only.index] : CHAPTER_INDEXES) {
    const pictures = await loadPictures(animal, index);
    if (!pictures) continue;
    const found = { pictures, words: words?.[index - 1] };
    drawn.push(found);
    faults.push(...chapterPictureFaults(pictures, index));
    sheets.set(sheetPath(`${animal}-${index}`), chapterSheet(found));
    sheets.set(sheetPath(`${animal}-${index}-motion`), motionSheet(found));
  }
  if (drawn.length === 0) return [`src/books/${animal}/pictures has no chapter${chapter ?? ''} file`];
  if (!only) sheets.set(sheetPath(animal), overviewSheet(drawn));
  await saveSheets(sheets);
  console.log([...sheets.keys()].join('\n'));
  return faults;
};

const check: Command = async (name) => {
  const faults = checkBook(await loadBook(animalNamed(name)));
  if (faults.length === 0) console.log(`The ${name} book is within every limit.`);
  return faults;
};

const readings: Command = async (name) => {
  const { words } = await loadBook(animalNamed(name));
  const lines = words['zh-Hans'].flatMap(({ title, pages }, chapter) =>
    [title, ...pages].map(
      (text, page) => `${chapter + 1}.${page} ${withVaryingReadings(text).replaceAll('\n', ' / ')}`,
    ),
  );
  console.log(lines.join('\n'));
  return [];
};

const pack: Command = () => packBooks(ANIMALS, loadBook, join(STORIES_ROOT, 'packed'));

async function run([name = '', ...rest]: string[]): Promise<string[]> {
  const commands: Record<string, Command> = { sheet, check, readings, pack };
  return commands[name]?.(...rest) ?? [`Name one of these commands: ${Object.keys(commands).join(', ')}`];
}

function fail(reason: unknown): void {
  console.error(reason);
  process.exitCode = 1;
}

run(process.argv.slice(2)).then((faults) => faults.forEach(fail), fail);
