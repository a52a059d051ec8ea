import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@space-visitors/domain';
import { startBackend, TODAY } from '../../../test/harness';

const FOX = { id: 1, metres: 70, moons: 5, bearing: 120, clockwise: true, firstObservedOn: '2027-03-12' };
const only = (...rocks) => ({ [TODAY]: rocks });
const tracings = ({ logs }) => logs.flatMap((line) => /^Traced (\d+)/.exec(line)?.[1] ?? []);
const kindsOfCall = ({ standIn }) =>
  standIn.calls.map((url) => (url.searchParams.has('detailed') ? 'detailed' : 'plain'));

test('a visitor with an orbit gets its path and facts, one without still comes, and health counts them', async (t) => {
  const backend = await startBackend(t, { days: only(FOX, { id: 2, metres: 9, moons: 50, hasOrbit: false }) });
  await backend.advance();
  const [fox, mouse] = (await backend.json('/sky')).visitors;
  assert.deepEqual([fox.path.bearing, fox.path.clockwise, fox.firstObservedOn], [120, true, '2027-03-12']);
  assert.deepEqual(
    Object.keys(fox).filter((key) => !(key in mouse)),
    ['firstObservedOn', 'periodDays', 'path'],
  );
  assert.deepEqual((await backend.json('/health')).paths, { visitors: 2, withPath: 1, pending: 0 });
});

test('an orbit is traced once, across calls and restarts, and again only when NASA revises it', async (t) => {
  const backend = await startBackend(t, { days: only(FOX, { id: 2, metres: 9, moons: 50 }) });
  await backend.advance();
  await backend.advance(HOUR_MS);
  await backend.restart();
  await backend.advance(HOUR_MS);
  assert.deepEqual(tracings(backend), ['2']);
  backend.standIn.setDays(only({ ...FOX, bearing: 125 }, { id: 2, metres: 9, moons: 50 }));
  await backend.advance(HOUR_MS);
  assert.deepEqual(tracings(backend), ['2', '1']);
  assert.equal((await backend.sky()).visitors[0].path.bearing, 125);
});

test('the sky is served while orbits are being traced, and a restart takes up the rest', async (t) => {
  const backend = await startBackend(t, { days: only(FOX) });
  await backend.advance();
  const saved = JSON.parse(await readFile(backend.skyFile, 'utf8'));
  const [{ path: _path, isTraced: _isTraced, ...untraced }] = saved.fetched.days[TODAY];
  saved.fetched.days[TODAY] = Array.from({ length: 400 }, (_, id) => ({ ...untraced, id: String(id) }));
  await backend.restart(() => writeFile(backend.skyFile, JSON.stringify(saved)));
  assert.equal((await backend.sky()).visitors.length, 400);
  assert.ok((await backend.json('/health')).paths.pending > 0);

  await backend.restart();
  await backend.advance();
  assert.ok(Number(tracings(backend).at(-1)) < 400);
  assert.ok((await backend.sky()).visitors.every(({ path }) => path));
  assert.equal(backend.standIn.calls.length, 1);
});

test('with no sky, a failed detailed call is followed at once by a plain one', async (t) => {
  const backend = await startBackend(t, { days: only(FOX), fault: 'unavailable', faultScope: 'detailed' });
  assert.deepEqual((await backend.sky()).day.visitorIds, ['1']);
  assert.deepEqual(kindsOfCall(backend), ['detailed', 'plain']);
  backend.standIn.setFault(null);
  await backend.advance();
  await backend.advance(HOUR_MS);
  assert.equal((await backend.sky()).visitors[0].path.bearing, 120);
});

test('with a sky, the plain call takes the next hour’s turn, and known paths stay', async (t) => {
  const backend = await startBackend(t, { days: only(FOX) });
  await backend.advance();
  backend.standIn.setDays(only(FOX, { id: 2, metres: 9, moons: 50 }));
  backend.standIn.setFault('cut-off', 'detailed');
  for (let hour = 0; hour < 3; hour++) await backend.advance(HOUR_MS);
  assert.deepEqual(kindsOfCall(backend), ['detailed', 'detailed', 'plain', 'detailed']);
  assert.deepEqual(
    (await backend.sky()).visitors.map(({ path }) => path?.bearing),
    [120, undefined],
  );
});

test('a refused key or a rate limit is not tried again as a plain call', async (t) => {
  for (const fault of ['forbidden', 'rate-limit']) {
    const backend = await startBackend(t, { fault });
    await backend.advance();
    await backend.advance(50 * MINUTE_MS);
    assert.deepEqual(kindsOfCall(backend), ['detailed', 'detailed']);
  }
});
