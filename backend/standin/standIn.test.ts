import assert from 'node:assert/strict';
import { test } from 'node:test';
import { meanDiameter } from '@space-visitors/domain';
import { KEY, startBackend, TODAY } from '../test/harness';

test('it answers as NeoWs does: the key echoed, figures as strings, and eight dates at most', async (t) => {
  const { standIn } = await startBackend(t, { days: { [TODAY]: [{ id: 1, metres: 8, moons: 1, kmh: 5 }] } });
  const ask = (end, key) => fetch(`${standIn.url}/neo/rest/v1/feed?start_date=${TODAY}&end_date=${end}&api_key=${key}`);
  const { near_earth_objects: days, element_count: count } = await (await ask('2027-03-17', KEY)).json();
  assert.deepEqual([Object.keys(days), count], [[TODAY], 1]);
  assert.ok(days[TODAY][0].links.self.endsWith(KEY));
  assert.equal(days[TODAY][0].close_approach_data[0].miss_distance.kilometers, '384400.000000000');
  assert.deepEqual([(await ask('2027-03-18', KEY)).status, (await ask(TODAY, '')).status], [400, 403]);
});

test('in any time zone the made-up day has a 150 m tiger, a close visitor, and a whale and a dino to come', async (t) => {
  const backend = await startBackend(t);
  for (const date of ['2027-03-09', TODAY, '2027-03-11']) {
    const { visitors, coming } = await backend.sky(date);
    assert.ok(visitors.some((visitor) => visitor.animal === 'tiger' && meanDiameter(visitor) === 150));
    assert.ok(visitors[0].lunarDist < 1);
    const later = coming.flatMap(({ animals }) => animals);
    assert.ok(later.includes('whale') && later.includes('dino'));
  }
});
