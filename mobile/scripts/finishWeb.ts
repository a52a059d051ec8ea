import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { DIST, filesInDist } from './web/dist';
import { writeManifest, writeServiceWorker } from './web/installable';
import { finishPage } from './web/page';

/** The backend sends these as they are, and compresses nothing per request. */
function compress(): void {
  for (const name of filesInDist().filter((file) => /\.(js|html|txt)$/.test(file))) {
    const bytes = readFileSync(join(DIST, name));
    writeFileSync(join(DIST, `${name}.br`), brotliCompressSync(bytes));
    writeFileSync(join(DIST, `${name}.gz`), gzipSync(bytes, { level: 9 }));
  }
}

finishPage();
writeManifest();
void writeServiceWorker(DIST).then(compress);
