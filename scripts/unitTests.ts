import { relative } from 'node:path';
import { run } from './run';
import { filesIn } from './sourceFiles';

/** Runs the `*.test.ts` files beside the code, except those whose names end in one of `skipped`. */
export function runUnitTests(skipped: readonly string[] = []): void {
  const testsIn = (...folders: string[]): string[] =>
    filesIn(...folders).filter((path) => path.endsWith('.test.ts') && !skipped.some((name) => path.endsWith(name)));
  run(`tsx --test ${testsIn('domain/src', 'stories/src', 'backend/src', 'backend/standin').join(' ')}`);
  // From the app's own folder, whose tsconfig gives `@/` its meaning.
  const appTests = testsIn('mobile/src', 'mobile/scripts').map((path) => relative('mobile', path));
  run(`tsx --test ${appTests.join(' ')}`, 'mobile');
}
