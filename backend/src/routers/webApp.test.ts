import assert from 'node:assert/strict';
import { existsSync, readdirSync, readlinkSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { folderWith, startBackend, until } from '../../test/harness';

const PAGE = '<!doctype html><title>Space Visitors</title>';
const SCRIPT = '/_expo/static/js/web/[id]-0a1b.js';
const NAVIGATION = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

async function withApp(t) {
  const dir = await folderWith(t, {
    'private.txt': 'private',
    'dist/.env': 'private',
    'dist/index.html': PAGE,
    'dist/index.html.br': brotliCompressSync(PAGE),
    'dist/favicon.ico': 'icon',
    'dist/assets/__node_modules/font.0a1b.ttf': 'font',
    [`dist${SCRIPT}`]: 'start()',
    [`dist${SCRIPT}.br`]: brotliCompressSync('start()'),
    [`dist${SCRIPT}.gz`]: gzipSync('start()'),
  });
  return startBackend(t, { webDir: path.join(dir, 'dist') });
}

test('every page navigation gets the app, to be revalidated, under a policy that allows no other host', async (t) => {
  const backend = await withApp(t);
  for (const route of ['/', '/radar', '/visitor/123', '/read/fox/2?from=a.b', '/skylark', '/no/such/page']) {
    for (const encoding of ['identity', 'br']) {
      const { status, headers, body } = await backend.get(route, { ...NAVIGATION, 'accept-encoding': encoding });
      assert.deepEqual([status, body], [200, encoding === 'br' ? brotliCompressSync(PAGE) : Buffer.from(PAGE)], route);
      assert.deepEqual([headers['cache-control'], headers['referrer-policy']], ['no-cache', 'no-referrer']);
      assert.match(headers['content-type'], /^text\/html/);
      assert.match(headers['content-security-policy'], /connect-src 'self' data: blob:;/);
      assert.equal(
        (await backend.get(route, { ...NAVIGATION, 'accept-encoding': encoding, 'if-none-match': headers.etag }))
          .status,
        304,
      );
    }
  }
});

test('hashed files are immutable and come precompressed; other files are revalidated', async (t) => {
  const backend = await withApp(t);
  for (const encoding of ['br', 'gzip']) {
    const { headers } = await backend.get(encodeURI(SCRIPT), { 'accept-encoding': encoding });
    assert.equal(headers['content-encoding'], encoding);
    assert.match(headers['content-type'], /javascript/);
    assert.match(headers.vary, /accept-encoding/i);
  }
  const cacheControl = async (route) =>
    (await backend.get(route, { 'accept-encoding': 'br' })).headers['cache-control'];
  assert.equal(await cacheControl(SCRIPT), 'public, max-age=31536000, immutable');
  assert.equal(await cacheControl('/assets/__node_modules/font.0a1b.ttf'), 'public, max-age=31536000, immutable');
  assert.equal(await cacheControl('/favicon.ico'), 'no-cache');
});

test('unknown API paths, missing files and requests that are not navigations are JSON 404s', async (t) => {
  const backend = await withApp(t);
  const routes = ['/sky/x', '/chapters', '/docs/x', '/assets/gone', '/_expo/static/gone.js', '/robots.txt', '/.env'];
  const replies = await Promise.all([
    ...routes.map((route) => backend.get(route, NAVIGATION)),
    backend.get('/radar', { accept: 'application/json' }),
    backend.get('/radar', NAVIGATION, 'DELETE'),
  ]);
  for (const { status, headers, body } of replies) {
    assert.deepEqual([status, headers['cache-control'], Object.keys(JSON.parse(body))], [404, 'no-store', ['message']]);
  }
});

test('nothing outside the app folder is served', async (t) => {
  const backend = await withApp(t);
  for (const route of ['/../private.txt', '/assets/../../private.txt', '/%2e%2e/private.txt']) {
    const { status, body } = await backend.get(route);
    assert.deepEqual([status, JSON.parse(body)], [403, { message: 'Forbidden.' }], route);
  }
});

test('with no built app the API works, and a page says what to run', async (t) => {
  const backend = await startBackend(t);
  assert.equal((await backend.ask()).status, 200);
  const { status, body } = await backend.get('/', NAVIGATION);
  assert.equal(status, 404);
  assert.match(JSON.parse(body).message, /npm run build/);
});

const OPEN_FILES = '/proc/self/fd';

function timesOpen(name) {
  return readdirSync(OPEN_FILES).filter((fd) => {
    try {
      return readlinkSync(path.join(OPEN_FILES, fd)).endsWith(name);
    } catch {
      return false;
    }
  }).length;
}

test(
  'a client that stops reading is cut off, and every file that it asked for is closed',
  { skip: !existsSync(OPEN_FILES) },
  async (t) => {
    const webDir = await folderWith(t, { 'large.bin': Buffer.alloc(30_000_000) });
    const backend = await startBackend(t, { webDir, days: [], idleMs: 500 });
    const client = connect(Number(new URL(backend.url()).port), '127.0.0.1')
      .on('error', () => {})
      .pause();
    t.after(() => client.destroy());
    client.write('GET /large.bin HTTP/1.1\r\nhost: localhost\r\n\r\n'.repeat(3));
    await until(() => timesOpen('large.bin') === 3);
    await until(() => timesOpen('large.bin') === 0);
  },
);
