import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ANIMALS } from '@space-visitors/domain';

function packed(file: string): unknown {
  return JSON.parse(readFileSync(require.resolve(`@space-visitors/stories/packed/${file}.json`), 'utf8'));
}

/** The catalogue and first chapters. Metro builds a .json file into the code, and leaves a .txt file beside it. */
export async function writeBooks(folder: string): Promise<void> {
  const firstChapters = Object.fromEntries(ANIMALS.map((animal) => [animal, packed(`chapters/${animal}-1`)]));
  const json = JSON.stringify({ catalogue: packed('catalogue'), firstChapters });
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'bundledBooks.json'), json);
  await writeFile(join(folder, 'bundledBooks.txt'), json);
}
