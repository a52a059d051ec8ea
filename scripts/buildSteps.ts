import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run';
import { filesIn } from './sourceFiles';

/** Runs `make` unless its outputs are there, and its sources are as they were the last time. */
function whenChanged(name: string, sources: string[], outputs: string[], make: () => void): void {
  const stamp = `mobile/generated/${name}-stamp`;
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const path of [...sources, 'package-lock.json']) hash.update(path).update(readFileSync(join(ROOT, path)));
  const fingerprint = hash.digest('hex');
  const isMade = [stamp, ...outputs].every((path) => existsSync(join(ROOT, path)));
  if (isMade && readFileSync(join(ROOT, stamp), 'utf8') === fingerprint) {
    console.log(`The ${name} step is up to date.`);
    return;
  }
  make();
  writeFileSync(join(ROOT, stamp), fingerprint);
}

/** The packed books, fonts, sounds and icons, which the types and the tests need too. */
export function makeAssets(): void {
  const sources = filesIn('domain/src', 'stories/src', 'mobile/scripts', 'mobile/src/i18n', 'mobile/src/constants');
  whenChanged('assets', sources, ['stories/packed/catalogue.json'], () => {
    run('npm run pack', 'stories');
    run('tsx scripts/assets.ts', 'mobile');
  });
}

export function exportWeb(): void {
  const sources = filesIn('domain/src', 'stories/src', 'mobile/src', 'mobile/scripts', 'mobile/public');
  const settings = ['mobile/app.json', 'mobile/babel.config.js', 'mobile/metro.config.js'];
  whenChanged('build', [...sources, ...settings], ['mobile/dist/index.html'], () => {
    run('expo export --platform web', 'mobile');
    run('tsx scripts/finishWeb.ts', 'mobile');
  });
}
