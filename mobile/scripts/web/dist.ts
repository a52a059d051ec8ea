import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

export const DIST = join(__dirname, '../../dist');

export function filesInDist(): string[] {
  return readdirSync(DIST, { recursive: true, encoding: 'utf8' }).map((file) => file.replaceAll('\\', '/'));
}

/** One of this folder's scripts, for a browser, with its declared constants filled in. */
export function bundle(script: string, constants: Record<string, unknown> = {}): string {
  const define = Object.fromEntries(Object.entries(constants).map(([name, value]) => [name, JSON.stringify(value)]));
  const entryPoints = [join(__dirname, script)];
  const { outputFiles } = buildSync({
    entryPoints,
    define,
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  });
  return outputFiles[0]!.text;
}
