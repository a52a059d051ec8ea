import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run';

/** Every file under these folders, as a path from the root. */
export function filesIn(...folders: string[]): string[] {
  return folders
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
    )
    .filter((path) => /\.(tsx?|html)$/.test(path))
    .sort();
}
