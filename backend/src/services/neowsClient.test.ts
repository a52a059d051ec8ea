import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import { startStandIn } from '../../standin';
import { serveOnLoopback } from '../../standin/loopback';
import { KEY, NOON, TODAY } from '../../test/harness';
import { MAX_FEED_BYTES, neowsClient } from './neowsClient';

const call = (server, timeoutMs) =>
  neowsClient({ baseUrl: server.url, apiKey: KEY, now: () => NOON, timeoutMs })({
    start: TODAY,
    end: TODAY,
    isDetailed: true,
  });

const CAUSES = {
  unavailable: /status 503/,
  'rate-limit': /status 429/,
  forbidden: /status 403 \(check NASA_API_KEY\)/,
  redirect: /status 302/,
  'empty-200': /not JSON/,
  'html-200': /not JSON/,
  oversized: /more than 8000000 bytes/,
  stall: /no full reply/,
  'stall-in-body': /no full reply/,
  'cut-off': /UND_ERR/,
  drop: /ECONNRESET|UND_ERR_SOCKET/,
};

for (const [fault, cause] of Object.entries(CAUSES)) {
  test(`${fault} is an error that names its cause, holds no key, and leads to no second request`, async (t) => {
    const standIn = await startStandIn();
    t.after(standIn.close);
    standIn.setFault(fault);
    await assert.rejects(call(standIn, fault.startsWith('stall') ? 300 : undefined), (error) => {
      assert.match(error.message, cause);
      return !inspect(error, { depth: null }).includes(KEY);
    });
    assert.ok(standIn.calls.length <= 1);
  });
}

async function answering(t, status, headers, body) {
  const server = await serveOnLoopback((request, response) =>
    response.writeHead(status, headers).end(body ?? request.url),
  );
  t.after(server.close);
  return server;
}

test('Retry-After is read as seconds or as a date, and ignored when it is neither', async (t) => {
  const waits = { 2870: 2_870_000, [new Date(NOON + 90_000).toUTCString()]: 90_000, soon: 0, '-5': 0 };
  for (const [header, retryAfterMs] of Object.entries(waits)) {
    await assert.rejects(call(await answering(t, 429, { 'retry-after': header })), { retryAfterMs });
  }
});

test('a reply that quotes the request does not put the key in the error', async (t) => {
  for (const status of [200, 400]) {
    await assert.rejects(call(await answering(t, status, {})), (error) => !inspect(error).includes(KEY));
  }
});

test('JSON that is not a feed is an error', async (t) => {
  await assert.rejects(call(await answering(t, 200, {}, '{"error":"busy"}')), /not a readable feed/);
});

test('the size limit counts decoded bytes', async (t) => {
  const small = gzipSync(`{"near_earth_objects":{}}${' '.repeat(MAX_FEED_BYTES)}`);
  await assert.rejects(call(await answering(t, 200, { 'content-encoding': 'gzip' }, small)), /more than/);
});
