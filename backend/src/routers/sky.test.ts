import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MAX_SKY_BYTES } from '@space-visitors/domain';
import { startBackend, TODAY } from '../../test/harness';

test('a day lists its visitors nearest first, and those of each later day', async (t) => {
  const days = {
    [TODAY]: [
      { id: 1, metres: 150, moons: 12.34, kmh: 40_000 },
      { id: 2, metres: 100, moons: 0.94 },
      { id: 3, metres: 99.99, moons: 50 },
    ],
    '2027-03-12': [1200, 10, 12].map((metres) => ({ id: metres, metres })),
  };
  const { day, visitors, coming } = await (await startBackend(t, { days })).sky();
  assert.deepEqual(day, {
    date: TODAY,
    visitorIds: ['2', '1', '3'],
    fetchedAt: `${TODAY}T12:00:00.000Z`,
    source: 'live',
  });
  assert.deepEqual(
    visitors.map(({ animal, lunarDist }) => `${animal} ${lunarDist}`),
    ['tiger 0.9', 'tiger 12.3', 'fox 50'],
  );
  assert.match(visitors[1].childName, /Tiger$/);
  assert.equal(coming.length, 6);
  assert.deepEqual(
    coming.slice(0, 2).map((later) => ({ ...later, visitors: later.visitors.map(({ id }) => id).sort() })),
    [
      { date: '2027-03-11', animals: [], visitors: [] },
      { date: '2027-03-12', animals: ['mouse', 'whale'], visitors: ['10', '12', '1200'] },
    ],
  );
});

test('a date that NASA leaves out is 200 with no visitors', async (t) => {
  const backend = await startBackend(t, { days: { '2027-03-09': [{ id: 1, metres: 5 }] } });
  assert.deepEqual((await backend.sky()).visitors, []);
});

test('only UTC yesterday, today and tomorrow can be asked for', async (t) => {
  const backend = await startBackend(t);
  for (const date of ['2027-03-09', TODAY, '2027-03-11']) assert.equal((await backend.sky(date)).day.date, date);
  for (const date of ['2027-03-08', '2027-03-12', '', 'today', '2027-3-10', `${TODAY}&date=${TODAY}`]) {
    const { status, headers, body } = await backend.ask(date);
    assert.deepEqual([status, headers['cache-control']], [400, 'no-store'], date);
    assert.deepEqual(JSON.parse(body), { message: 'date must be one of 2027-03-09, 2027-03-10, 2027-03-11.' });
  }
});

test("with no date, the sky is UTC today's", async (t) => {
  const backend = await startBackend(t);
  await backend.advance();
  assert.deepEqual(await backend.json('/sky'), await backend.sky(TODAY));
  backend.moveClock(12 * HOUR_MS);
  assert.equal((await backend.json('/sky')).day.date, '2027-03-11');
});

test('in a week too large for a device, the last days list only their animals', async (t) => {
  const days = Array.from({ length: 400 }, (_, id) => ({ id, metres: 30, hasOrbit: false }));
  const { body } = await (await startBackend(t, { days })).ask();
  assert.ok(body.length <= MAX_SKY_BYTES);
  assert.deepEqual(
    JSON.parse(body).coming.map(({ animals, visitors }) => `${animals} ${visitors.length}`),
    [400, 400, 0, 0, 0, 0].map((count) => `rabbit ${count}`),
  );
});

test('a refresh changes the ETag, so an old one gets the new sky', async (t) => {
  const backend = await startBackend(t);
  const { etag } = (await backend.ask()).headers;
  await backend.advance(HOUR_MS);
  assert.equal((await backend.get(`/sky?date=${TODAY}`, { 'if-none-match': etag })).status, 200);
});
