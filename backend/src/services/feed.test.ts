import assert from 'node:assert/strict';
import { test } from 'node:test';
import { visitorFromFlyby, VisitorSchema } from '@space-visitors/domain';
import fc from 'fast-check';
import * as v from 'valibot';
import { neowsObject } from '../../standin/neowsShape';
import { KEY } from '../../test/harness';
import { parseFeed } from './feed';

const DATE = '2015-09-08';
const SEEDED = { seed: 20150908, numRuns: 100 };

const APPROACH = {
  close_approach_date: DATE,
  close_approach_date_full: '2015-Sep-08 20:28',
  epoch_date_close_approach: 1441744080000,
  relative_velocity: { kilometers_per_hour: '65260.5699103704' },
  miss_distance: { lunar: '117.7685618773', kilometers: '45290298.225725659' },
};

const record = (changes = {}, approachChanges = {}) => ({
  links: { self: `http://api.nasa.gov/neo/rest/v1/neo/2465633?api_key=${KEY}` },
  sentry_data: `http://api.nasa.gov/neo/rest/v1/neo/sentry/2465633?api_key=${KEY}`,
  id: '2465633',
  name: '465633 (2009 JR5)',
  estimated_diameter: { meters: { estimated_diameter_min: 230.1, estimated_diameter_max: 514.5 } },
  is_potentially_hazardous_asteroid: true,
  close_approach_data: [{ ...APPROACH, ...approachChanges }],
  ...changes,
});

const feedOf = (...objects) => parseFeed({ near_earth_objects: { [DATE]: objects } });
const read = (object) => feedOf(object).days.get(DATE)[0];

test('only the named fields are copied, with strings as unrounded numbers', () => {
  assert.deepEqual(read(record()), {
    id: '2465633',
    designation: '465633 (2009 JR5)',
    diameterMinM: 230.1,
    diameterMaxM: 514.5,
    approachAt: '2015-09-08T20:28:00Z',
    missKm: 45290298.225725659,
    speedKmh: 65260.5699103704,
    hazardous: true,
    source: 'live',
  });
});

test("Moons come from the kilometres, not from NASA's lunar figure", () => {
  const object = record({}, { miss_distance: { lunar: '194.5', kilometers: '74798935' } });
  assert.equal(visitorFromFlyby(read(object)).lunarDist, 194.6);
});

test('the approach time is UTC in any server zone, with or without the epoch', (t) => {
  const zone = process.env.TZ ?? 'UTC';
  t.after(() => (process.env.TZ = zone));
  for (process.env.TZ of ['Asia/Tokyo', 'America/Los_Angeles']) {
    assert.equal(read(record()).approachAt, '2015-09-08T20:28:00Z');
    assert.equal(read(record({}, { epoch_date_close_approach: undefined })).approachAt, '2015-09-08T20:28:00Z');
  }
});

test("of several approaches, the one on the day's date is used", () => {
  const earlier = { ...APPROACH, close_approach_date: '1990-01-01', miss_distance: { kilometers: '5' } };
  assert.deepEqual(read(record({ close_approach_data: [earlier, APPROACH] })), read(record()));
});

test('the shape used up to 2018 is read', () => {
  const old = record({ id: undefined, neo_reference_id: '2465633' }, { close_approach_date_full: undefined });
  assert.deepEqual(read(old), read(record()));
});

test('the link is https on nasa.gov, whatever the feed gives', () => {
  for (const nasa_jpl_url of ['http://ssd.jpl.nasa.gov/sbdb.cgi?sstr=2465633', 'https://example.com/', undefined]) {
    assert.match(
      visitorFromFlyby(read(record({ nasa_jpl_url }))).infoUrl,
      /^https:\/\/ssd\.jpl\.nasa\.gov\/.*2465633$/,
    );
  }
});

test('unusual names are kept unchanged', () => {
  for (const name of ['469219 Kamo`oalewa (2016 HO3)', '(6344 P-L)']) {
    assert.equal(read(record({ name })).designation, name);
  }
});

const ORBITAL_DATA = {
  first_observation_date: '2009-05-15',
  epoch_osculation: '2457200.5',
  semi_major_axis: '1.47',
  eccentricity: '.5075',
  inclination: '2.15029E-5',
  ascending_node_longitude: '136.5',
  perihelion_argument: '94',
  mean_anomaly: '0',
  orbital_period: '650.9781',
};

function orbitFacts(orbital_data) {
  const { firstObservedOn, periodDays, nasaOrbit } = read(record({ orbital_data }));
  return [firstObservedOn, periodDays, nasaOrbit];
}

test('an orbit’s figures are read as NeoWs writes them, and each missing part costs only itself', () => {
  const orbit = { elements: [1.47, 0.5075, 0.0000215029, 136.5, 94, 0], epochMs: Date.parse('2015-06-27') };
  assert.deepEqual(orbitFacts(ORBITAL_DATA), ['2009-05-15', 651, orbit]);
  for (const bad of [null, undefined, '', ' ', '2009-??-??', '-1']) {
    assert.deepEqual(orbitFacts({ ...ORBITAL_DATA, first_observation_date: bad }), [undefined, 651, orbit]);
    assert.deepEqual(orbitFacts({ ...ORBITAL_DATA, orbital_period: bad }), ['2009-05-15', undefined, orbit]);
    assert.deepEqual(orbitFacts({ ...ORBITAL_DATA, inclination: bad }), ['2009-05-15', 651, undefined]);
    assert.deepEqual(read(record({ orbital_data: bad })), read(record()));
  }
});

const UNREADABLE = {
  'no diameter': record({ estimated_diameter: undefined }),
  'an empty miss_distance': record({}, { miss_distance: {} }),
  'an empty distance': record({}, { miss_distance: { kilometers: '' } }),
  'a null speed': record({}, { relative_velocity: { kilometers_per_hour: null } }),
  'a speed in words': record({}, { relative_velocity: { kilometers_per_hour: 'fast' } }),
  'no approach': record({ close_approach_data: [] }),
  'no time': record({}, { epoch_date_close_approach: null, close_approach_date_full: null }),
  'no hazard flag': record({ is_potentially_hazardous_asteroid: undefined }),
  'an id that cannot be part of a link': record({ id: '1/2' }),
};

for (const [what, object] of Object.entries(UNREADABLE)) {
  test(`an object with ${what} is skipped and the rest are kept`, () => {
    const { days, skipped } = feedOf(object, record({ id: '2' }));
    assert.deepEqual([days.get(DATE).map(({ id }) => id), skipped], [['2'], 1]);
  });
}

test('a feed with no dates is empty, but a reply with nothing readable is not a feed', () => {
  assert.deepEqual(parseFeed({ near_earth_objects: {} }), { days: new Map(), skipped: 0 });
  for (const json of [null, 'text', {}, { error: {} }, { near_earth_objects: { soon: [] } }]) {
    assert.equal(parseFeed(json), undefined);
  }
  assert.equal(feedOf({ renamed: 'fields' }), undefined);
});

const rock = fc.record({
  id: fc.nat(),
  metres: fc.double({ min: 0.5, max: 40_000, noNaN: true }),
  moons: fc.double({ min: 0.01, max: 200, noNaN: true }),
  kmh: fc.integer({ min: 1, max: 200_000 }),
});

test('any good objects come through whole, whatever rubbish lies between them', () => {
  const property = fc.property(fc.array(fc.tuple(rock, fc.jsonValue()), { minLength: 1 }), (pairs) => {
    const { days, skipped } = feedOf(...pairs.flatMap(([good, rubbish]) => [neowsObject(good, DATE, KEY), rubbish]));
    assert.equal(skipped, pairs.length);
    pairs.forEach(([{ id, metres, moons, kmh }], place) => {
      const flyby = days.get(DATE)[place];
      assert.deepEqual([flyby.id, flyby.speedKmh, flyby.approachAt.slice(0, 10)], [String(id), kmh, DATE]);
      assert.ok(Math.abs((flyby.diameterMinM + flyby.diameterMaxM) / 2 - metres) < 1e-6);
      assert.ok(Math.abs(flyby.missKm / 384_400 - moons) < 1e-6);
    });
  });
  fc.assert(property, SEEDED);
});

function pathsIn(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((rest) => [key, ...rest])]);
}

test('damage to any one field gives a valid visitor or none, and never the key', () => {
  const detailed = record({ orbital_data: ORBITAL_DATA });
  const damage = fc.oneof(fc.jsonValue(), fc.double(), fc.constantFrom(undefined, '', '1e999', '-5', 8.64e15));
  const property = fc.property(fc.constantFrom(...pathsIn(detailed)), damage, (keys, value) => {
    const object = structuredClone(detailed);
    keys.slice(0, -1).reduce((inner, key) => inner[key], object)[keys.at(-1)] = value;
    const flybys = feedOf(object, record({ id: '2' })).days.get(DATE);
    assert.equal(flybys.at(-1).id, '2');
    flybys.forEach((flyby) => v.parse(VisitorSchema, visitorFromFlyby(flyby)));
    assert.ok(!JSON.stringify(flybys).includes(KEY));
  });
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});
