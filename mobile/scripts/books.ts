import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ANIMALS } from '@space-visitors/domain';

const pathOf = (file: string): string => `@space-visitors/stories/packed/${file}.json`;
const getter = (name: string, file: string): string => `get ${name}() { return require('${pathOf(file)}'); }`;

function packed(file: string): unknown {
  return JSON.parse(readFileSync(require.resolve(pathOf(file)), 'utf8'));
}

/**
 * The catalogue and first chapters. A browser fetches them as one file, which Metro leaves beside the code because it ends
 * in .txt. A phone has them in its bundle, and reads a chapter only when it is opened.
 */
export async function writeBooks(folder: string): Promise<void> {
  const firstChapters = Object.fromEntries(ANIMALS.map((animal) => [animal, packed(`chapters/${animal}-1`)]));
  const getters = ANIMALS.map((animal) => getter(animal, `chapters/${animal}-1`));
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'bundledBooks.txt'), JSON.stringify({ catalogue: packed('catalogue'), firstChapters }));
  await writeFile(
    join(folder, 'phoneBooks.ts'),
    `export const BUNDLED_BOOKS = { ${getter('catalogue', 'catalogue')}, firstChapters: { ${getters.join(', ')} } };\n`,
  );
}
