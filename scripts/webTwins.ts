import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run';
import { filesIn } from './sourceFiles';

const TWIN = /\.web\.tsx?$/;

/** Callers are checked against the phone's module only. This file makes `tsc` hold each web twin to its partner. */
export function writeTwinChecks(): void {
  const checks = filesIn('mobile/src')
    .filter((path) => TWIN.test(path))
    .map((path) => path.replaceAll('\\', '/').replace('mobile/src', '@').replace(TWIN, ''))
    .map((name, i) => `export type Twin${i} = Fits<typeof import('${name}'), typeof import('${name}.web')>;`);
  const lines = ['type Fits<Partner, Twin extends Partner> = Twin;', ...checks];
  writeFileSync(join(ROOT, 'mobile/generated/webTwins.ts'), `${lines.join('\n')}\n`);
}
