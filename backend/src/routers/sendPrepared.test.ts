import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { chapterFixture, folderWith, startBackend, TODAY } from '../../test/harness';

const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync, undefined: (bytes) => bytes };
const ENCODINGS = [
  ['gzip, deflate, br, zstd', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip;q=0.5', 'gzip'],
  ['*', 'br'],
  ['identity', undefined],
  ['zstd', undefined],
];

async function start(t) {
  const chaptersDir = await folderWith(t, { 'fox-2.json': JSON.stringify(chapterFixture('fox', 2)) });
  const backend = await startBackend(t, { chaptersDir });
  await backend.advance();
  return backend;
}

for (const [route, seconds] of [
  [`/sky?date=${TODAY}`, 300],
  ['/chapters/fox/2?lang=ja', 3600],
]) {
  test(`${route} decodes to the same bytes in each accepted encoding, and says how many`, async (t) => {
    const backend = await start(t);
    const plain = await backend.get(route);
    assert.equal(plain.headers['content-encoding'], undefined);
    for (const [accepted, encoding] of ENCODINGS) {
      const { headers, body } = await backend.get(route, { 'accept-encoding': accepted });
      assert.equal(headers['content-encoding'], encoding, accepted);
      assert.deepEqual(DECODERS[encoding](body), plain.body);
      assert.equal(headers['content-length'], String(body.length));
      assert.equal(headers['x-uncompressed-length'], String(plain.body.length));
      assert.equal(headers['content-type'], 'application/json; charset=utf-8');
    }
  });

  test(`${route} gives a cache what it needs on 200, 304 and HEAD`, async (t) => {
    const backend = await start(t);
    const gzip = { 'accept-encoding': 'gzip' };
    const full = await backend.get(route, gzip);
    const { etag } = full.headers;
    const cacheHeaders = ({ headers }) => [headers.etag, headers['cache-control'], headers.vary];
    assert.deepEqual(cacheHeaders(full), [etag, `public, max-age=0, s-maxage=${seconds}`, 'Accept-Encoding']);

    for (const held of [etag, etag.replace('W/', ''), `"other", ${etag}`, '*']) {
      for (const method of ['GET', 'HEAD']) {
        const reply = await backend.get(route, { 'if-none-match': held }, method);
        assert.deepEqual([reply.status, reply.body.length, cacheHeaders(reply)], [304, 0, cacheHeaders(full)]);
        assert.equal(reply.headers['content-length'], undefined);
      }
    }
    assert.equal((await backend.get(route, { 'if-none-match': '"other"' })).status, 200);

    const head = await backend.get(route, gzip, 'HEAD');
    assert.deepEqual([head.body.length, { ...head.headers, date: 0 }], [0, { ...full.headers, date: 0 }]);
  });

  test(`${route} can be read from any origin, its size too`, async (t) => {
    const { headers } = await (await start(t)).get(route, { origin: 'http://localhost:8081' });
    assert.equal(headers['access-control-allow-origin'], '*');
    assert.match(headers['access-control-expose-headers'], /X-Uncompressed-Length/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
  });
}
