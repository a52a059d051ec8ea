import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { unmarked } from '../kit';
import { packBooks } from './packBooks';
import { smallBook } from './test/smallBook';

let folder;
let book;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'packed-'));
  book = smallBook();
});
afterEach(() => rmSync(folder, { recursive: true }));

const read = (file) => JSON.parse(readFileSync(join(folder, file), 'utf8'));
const packFox = () => packBooks(['fox'], async () => book, folder);

test('writes typeset chapters and their catalogue', async () => {
  assert.deepEqual(await packFox(), []);
  const chapter = read('chapters/fox-2.json');
  assert.deepEqual([chapter.animal, chapter.index, chapter.lang], ['fox', 2, 'en']);
  assert.deepEqual(
    chapter.pages.map((page) => page.picture),
    book.pictures[1].pages.map(unmarked),
  );
  assert.match(chapter.pages[0].text.fr, /^«\u00A0Bonjour/);
  assert.deepEqual(read('catalogue.json')['fox-2'], {
    title: chapter.title,
    cover: unmarked(book.pictures[1].cover),
    revision: chapter.revision,
    bytes: statSync(join(folder, 'chapters/fox-2.json')).size,
  });
  assert.equal(chapter.pages[0].pinyin, 'tā shuō nǐ hǎo yuè liang');
});

test('rewrites only the files that changed, and gives only those a new revision', async () => {
  await packFox();
  const before = read('catalogue.json');
  const files = ['fox-1.json', 'fox-2.json'].map((name) => join(folder, 'chapters', name));
  files.forEach((file) => utimesSync(file, 0, 0));
  book.words.en[1].pages[0] = 'Something new.';
  await packFox();
  assert.deepEqual(
    files.map((file) => statSync(file).mtimeMs > 0),
    [false, true],
  );
  const after = read('catalogue.json');
  assert.deepEqual(
    Object.keys(after).filter((key) => after[key].revision !== before[key].revision),
    ['fox-2'],
  );
});

test('names a missing book and still writes the others', async () => {
  const load = async (animal) => (animal === 'fox' ? book : Promise.reject(new Error('no book')));
  assert.deepEqual(await packBooks(['mouse', 'fox'], load, folder), ['mouse: Error: no book']);
  assert.equal(readdirSync(join(folder, 'chapters')).length, 5);
});

test('leaves out only a chapter that the app would refuse', async () => {
  book.words.ja[2].pages.pop();
  assert.deepEqual(await packFox(), [
    'fox, ja, chapter 3: has 5 pages, but the English has 6',
    'fox, chapter 3: not packed, as pages.5.text.ja is missing or invalid',
  ]);
  assert.deepEqual(Object.keys(read('catalogue.json')), ['fox-1', 'fox-2', 'fox-4', 'fox-5']);
});
