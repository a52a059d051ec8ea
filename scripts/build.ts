import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run';
import { filesIn } from './sourceFiles';

const STAMP = join(ROOT, 'mobile/generated/build-stamp');
const OUTPUTS = ['mobile/dist/index.html', 'stories/packed/catalogue.json'].map((path) => join(ROOT, path));
const sources = filesIn('domain/src', 'stories/src', 'mobile/src', 'mobile/scripts', 'mobile/public');

const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
for (const path of [...sources, 'mobile/app.json', 'mobile/metro.config.js', 'package-lock.json'])
  hash.update(path).update(readFileSync(join(ROOT, path)));
const fingerprint = hash.digest('hex');

if ([STAMP, ...OUTPUTS].every(existsSync) && readFileSync(STAMP, 'utf8') === fingerprint) {
  console.log('The build is up to date.');
} else {
  run('npm run pack', 'stories');
  run('tsx scripts/assets.ts', 'mobile');
  run('expo export --platform web', 'mobile');
  run('tsx scripts/finishWeb.ts', 'mobile');
  writeFileSync(STAMP, fingerprint);
}
