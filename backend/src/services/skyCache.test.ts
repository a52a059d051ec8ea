import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MAX_VISITORS_A_DAY, MINUTE_MS } from '@space-visitors/domain';
import { RETRY_AFTER_SECONDS } from '../../standin/faults';
import { KEY, NOON, startBackend, TODAY, until } from '../../test/harness';

const rocks = (count) => Array.from({ length: count }, (_, id) => ({ id, metres: 30, moons: id + 1, hasOrbit: false }));

test('a crowd at start-up causes one call, for UTC yesterday to six days ahead', async (t) => {
  const backend = await startBackend(t);
  const replies = await Promise.all(Array.from({ length: 100 }, () => backend.ask()));
  assert.ok(replies.every(({ status }) => status === 200));
  assert.deepEqual(
    backend.standIn.calls.map(({ pathname, search }) => pathname + search),
    [`/neo/rest/v1/feed?start_date=2027-03-09&end_date=2027-03-16&detailed=true&api_key=${KEY}`],
  );
});

test('a healthy day costs 24 calls, restarts included', async (t) => {
  const backend = await startBackend(t);
  await backend.advance();
  for (let step = 1; step < 72; step++) {
    await backend.advance(20 * MINUTE_MS);
    if (step % 14 === 0) await backend.restart();
  }
  assert.equal(backend.standIn.calls.length, 24);
});

test('a restart serves the same sky and ETag without calling NASA', async (t) => {
  const backend = await startBackend(t);
  await backend.advance();
  const before = await backend.ask();
  await backend.restart();
  const after = await backend.ask();
  assert.deepEqual([after.body, after.headers.etag], [before.body, before.headers.etag]);
  assert.equal(backend.standIn.calls.length, 1);
});

test('a saved sky is served while a NASA call hangs', async (t) => {
  const backend = await startBackend(t, { skyWaitMs: DAY_MS });
  await backend.advance();
  const saved = await backend.sky();
  backend.standIn.setFault('stall');
  backend.moveClock(HOUR_MS);
  assert.deepEqual(await backend.sky(), saved);
  await until(() => backend.standIn.calls.length === 2);
  assert.deepEqual(await backend.sky(), saved);
});

for (const fault of ['unavailable', 'rate-limit', 'empty-200', 'forbidden', 'oversized', 'cut-off', 'redirect']) {
  test(`after ${fault}, the saved sky keeps its true time, calls stay hourly, and the cause is logged`, async (t) => {
    const backend = await startBackend(t);
    await backend.advance();
    const saved = await backend.sky();
    backend.standIn.setFault(fault);
    await backend.advance(HOUR_MS);
    await backend.advance(59 * MINUTE_MS);
    assert.deepEqual(await backend.sky(), saved);
    assert.equal(saved.day.fetchedAt, new Date(NOON).toISOString());
    assert.equal(backend.standIn.calls.length, 2);
    assert.match(backend.logs.at(-1), /^The NeoWs call failed: .+\. Next call in 60 min\.$/);
    const everything = [...backend.logs, JSON.stringify(saved), await readFile(backend.skyFile, 'utf8')];
    assert.ok(!everything.join().includes(KEY));
  });
}

test('with nothing saved, a stalled call gives 503 after the wait, and a restart does not repeat it', async (t) => {
  const backend = await startBackend(t, { fault: 'stall', skyWaitMs: 20 });
  const { status, headers } = await backend.ask();
  assert.deepEqual([status, headers['retry-after'], headers['cache-control']], [503, '5', 'no-store']);
  await until(() => backend.standIn.calls.length === 1);
  await backend.restart();
  assert.equal((await backend.ask()).headers['retry-after'], '60');
  assert.equal(backend.standIn.calls.length, 1);
});

test('with nothing saved, retries double up to an hour across restarts, and recovery resets them', async (t) => {
  const backend = await startBackend(t, { fault: 'unavailable' });
  for (const [earlierCalls, minutes] of [1, 2, 4, 8, 16, 32, 60, 60].entries()) {
    assert.equal((await backend.ask()).headers['retry-after'], String(minutes * 60));
    await backend.restart();
    await backend.advance(minutes * MINUTE_MS - 1);
    assert.equal(
      backend.standIn.calls.length,
      earlierCalls + 2,
      'only the first failure is followed by a plain call at once',
    );
    backend.moveClock(1);
  }
  backend.standIn.setFault(null);
  await backend.advance();
  assert.equal((await backend.ask()).status, 200);
  assert.equal((await backend.json('/health')).sky.failedCalls, 0);
});

test("NASA's Retry-After is honoured across a restart, and passed on to devices", async (t) => {
  const backend = await startBackend(t, { fault: 'rate-limit' });
  assert.equal((await backend.ask()).headers['retry-after'], String(RETRY_AFTER_SECONDS));
  await backend.restart();
  await backend.advance(RETRY_AFTER_SECONDS * 1000 - 1);
  assert.equal(backend.standIn.calls.length, 1);
  await backend.advance(1);
  assert.equal(backend.standIn.calls.length, 2);
});

test('after a rate limit, a restart says how long it waits, and a new key calls at once', async (t) => {
  const backend = await startBackend(t, { fault: 'rate-limit' });
  await backend.advance();
  backend.standIn.setFault(null);
  await backend.restart();
  assert.equal(backend.logs.at(-1), 'The last NeoWs call failed. Next call in 48 min.');
  await backend.restart(undefined, { nasaApiKey: 'another0key' });
  assert.equal((await backend.ask()).status, 200);
  await backend.restart();
  await backend.advance();
  assert.deepEqual(
    backend.standIn.calls.map((url) => url.searchParams.get('api_key')),
    [KEY, 'another0key'],
  );
});

test('at UTC midnight the dates move on at once, with no extra call', async (t) => {
  const backend = await startBackend(t);
  await backend.advance();
  await backend.advance(12 * HOUR_MS - MINUTE_MS);
  const statuses = () =>
    Promise.all(['2027-03-09', '2027-03-12'].map(async (date) => (await backend.ask(date)).status));
  assert.deepEqual(await statuses(), [200, 400]);
  await backend.advance(MINUTE_MS);
  assert.deepEqual(await statuses(), [400, 200]);
  assert.equal(backend.standIn.calls.length, 2);
  await backend.advance(HOUR_MS);
  assert.equal((await backend.sky('2027-03-11')).coming.at(-1).date, '2027-03-17');
  assert.ok(!(await readFile(backend.skyFile, 'utf8')).includes('2027-03-09'));
});

test('in a long outage the saved days last, and a date never fetched is 503, not an empty day', async (t) => {
  const backend = await startBackend(t);
  await backend.advance();
  backend.standIn.setFault('unavailable');
  await backend.advance(6 * DAY_MS);
  assert.ok((await backend.sky('2027-03-16')).visitors.length > 0);
  assert.equal((await backend.ask('2027-03-17')).status, 503);
});

test('a clock set a year ahead and corrected does not stop the calls', async (t) => {
  const backend = await startBackend(t);
  await backend.advance();
  await backend.advance(365 * DAY_MS);
  await backend.advance(-365 * DAY_MS);
  assert.equal((await backend.sky()).day.fetchedAt, new Date(NOON).toISOString());
});

test('19 objects, then 1, then none: newer figures win and known visitors stay', async (t) => {
  const backend = await startBackend(t, { days: rocks(19) });
  await backend.advance();
  const { visitorIds } = (await backend.sky()).day;
  for (const days of [[{ id: 0, metres: 150, moons: 1 }], []]) {
    backend.standIn.setDays(days);
    await backend.restart();
    await backend.advance(HOUR_MS);
    const { day, visitors } = await backend.sky();
    assert.deepEqual([day.visitorIds, visitors[0].animal], [visitorIds, 'tiger']);
  }
});

test('a twin that turns up after a restart does not rename the visitor', async (t) => {
  const provisional = { id: 3766360, name: '(2017 AE5)', metres: 120 };
  const numbered = { id: 2755140, name: '755140 (2017 AE5)', metres: 120 };
  const backend = await startBackend(t, { days: [provisional] });
  await backend.advance();
  const identities = async () => (await backend.sky()).visitors.map(({ id, childName }) => [id, childName]);
  const first = await identities();
  for (const days of [[numbered, provisional], [numbered]]) {
    backend.standIn.setDays(days);
    await backend.restart();
    await backend.advance(HOUR_MS);
    assert.deepEqual(await identities(), first);
  }
});

test('a day of 300 objects is served whole, and a larger one keeps its nearest up to the cap', async (t) => {
  const days = { [TODAY]: rocks(300), '2027-03-11': rocks(MAX_VISITORS_A_DAY + 50).reverse() };
  const backend = await startBackend(t, { days });
  assert.equal((await backend.sky()).visitors.length, 300);
  const { visitors } = await backend.sky('2027-03-11');
  assert.deepEqual([visitors.length, visitors.at(-1).lunarDist], [MAX_VISITORS_A_DAY, MAX_VISITORS_A_DAY]);
});
