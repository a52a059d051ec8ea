import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../../test/harness';
import { MAX_HEADER_BYTES } from './guards';

test('a request with a body is refused before the body is sent', async (t) => {
  const backend = await startBackend(t);
  for (const headers of [{ 'content-length': '50000000' }, { 'transfer-encoding': 'chunked' }]) {
    for (const method of ['GET', 'POST']) {
      const reply = await backend.get('/sky', headers, method);
      assert.deepEqual([reply.status, reply.headers.connection], [413, 'close']);
    }
  }
});

test('an overlong address or header is refused, and the server carries on', async (t) => {
  const backend = await startBackend(t);
  const long = 'a'.repeat(MAX_HEADER_BYTES + 1);
  for (const { status, body } of [await backend.get(`/sky?date=${long}`), await backend.get('/sky', { long })]) {
    assert.deepEqual([status, JSON.parse(body)], [431, { message: 'Request Header Fields Too Large.' }]);
  }
  assert.equal((await backend.ask()).status, 200);
});

test('a malformed address gets a plain JSON error that is not cached', async (t) => {
  const { status, headers, body } = await (await startBackend(t)).get('/%zz');
  assert.deepEqual(
    [status, headers['cache-control'], JSON.parse(body)],
    [400, 'no-store', { message: 'Bad Request.' }],
  );
});

test('other origins are offered only GET and HEAD, and other methods find nothing', async (t) => {
  const backend = await startBackend(t);
  const preflight = { origin: 'http://localhost:8081', 'access-control-request-method': 'GET' };
  const { status, headers } = await backend.get('/sky', preflight, 'OPTIONS');
  assert.deepEqual([status, headers['access-control-allow-methods']], [204, 'GET, HEAD']);
  const refusal = await backend.get('/sky', {}, 'DELETE');
  assert.deepEqual([refusal.status, refusal.headers['access-control-allow-origin']], [404, '*']);
});
