import { createHash } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { injectManifest } from 'workbox-build';
import app from '../../app.json';
import { bundle, DIST } from './dist';

const ICONS = [
  { src: '/icons/web-192.png', sizes: '192x192', purpose: 'any' },
  { src: '/icons/web-512.png', sizes: '512x512', purpose: 'any' },
  { src: '/icons/web-maskable.png', sizes: '512x512', purpose: 'maskable' },
];

export function writeManifest(): void {
  for (const { src } of ICONS) cpSync(join(__dirname, '../../generated', src), join(DIST, src));
  const { name, backgroundColor } = app.expo;
  const manifest = {
    name,
    id: '/',
    start_url: '/',
    display: 'standalone',
    background_color: backgroundColor,
    theme_color: backgroundColor,
    icons: ICONS.map((icon) => ({ ...icon, type: 'image/png' })),
  };
  writeFileSync(join(DIST, 'manifest.webmanifest'), JSON.stringify(manifest));
}

function integrityOf(file: string): string {
  return `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;
}

/** Last, since it lists every other file. */
export async function writeServiceWorker(dist: string): Promise<void> {
  const worker = join(dist, 'sw.js');
  writeFileSync(worker, bundle('serviceWorker.ts'));
  const { warnings } = await injectManifest({
    swSrc: worker,
    swDest: worker,
    globDirectory: dist,
    globPatterns: ['{index.html,favicon.ico,manifest.webmanifest}', '{_expo,assets/generated}/**/*.*'],
    // These have a hash in their names, so the worker may take them from the browser's cache.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // A release that is deployed while the worker installs would otherwise lend it the wrong page.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(join(dist, entry.url)) })),
      }),
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
