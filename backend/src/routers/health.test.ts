import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@space-visitors/domain';
import { startBackend, TODAY } from '../../test/harness';

test("health gives the sky's age, and turns degraded when a call fails", async (t) => {
  const backend = await startBackend(t);
  await backend.advance();
  await backend.advance(10 * MINUTE_MS);
  const sky = { fetchedAt: `${TODAY}T12:00:00.000Z`, ageSeconds: 600, failedCalls: 0, nextCallInSeconds: 3000 };
  const paths = { visitors: 72, withPath: 72, pending: 0 };
  assert.deepEqual(await backend.json('/health'), { status: 'ok', sky, paths });
  backend.standIn.setFault('forbidden');
  await backend.advance(HOUR_MS);
  assert.deepEqual(await backend.json('/health'), {
    status: 'degraded',
    sky: { ...sky, ageSeconds: 4200, failedCalls: 1, nextCallInSeconds: 3600 },
    paths,
  });
});

test('with no sky, health is still 200, and is not cached', async (t) => {
  const { status, headers, body } = await (await startBackend(t, { fault: 'stall' })).get('/health');
  assert.deepEqual([status, headers['cache-control']], [200, 'no-store']);
  assert.deepEqual(JSON.parse(body), {
    status: 'degraded',
    sky: { fetchedAt: null, ageSeconds: null, failedCalls: 0, nextCallInSeconds: 0 },
    paths: { visitors: 0, withPath: 0, pending: 0 },
  });
});
