import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, distanceAt, MOON_DISTANCE_KM, msOfJulianDay, orbitOf } from '@space-visitors/domain';
import fc from 'fast-check';
import { neowsObject } from '../../../standin/neowsShape';
import { TODAY } from '../../../test/harness';
import { readObject } from '../feed';
import { elementsOf, motionOn } from './elements';
import { tracePath } from './tracePath';
import { length, plus } from './vectors';

// Elements and passes: NASA JPL's NeoWs. The expected figures come from a separate integration. The first three pass
// inside the Moon's distance, and the fourth's elements are nine years old.
const REAL = [
  {
    name: '2020 CW',
    epochDay: 2458880.5,
    elements: [1.2374610942, 0.614635703, 2.1259237408, 132.0147361439, 110.6592448547, 322.2054416014],
    pass: { approachAt: '2020-02-01T12:50:00Z', missKm: 15725, speedKmh: 76707 },
    expected: { bearing: 240, clockwise: false, moonsAfter: { '60': 419.8, '365': 267 } },
  },
  {
    name: '2020 OY4',
    epochDay: 2459000.5,
    elements: [1.1248221664, 0.3889369706, 2.1148380043, 305.5026685678, 98.7029959043, 257.9399511875],
    pass: { approachAt: '2020-07-28T05:30:00Z', missKm: 41498, speedKmh: 44609 },
    expected: { bearing: 45.2, clockwise: false, moonsAfter: { '60': 217.9, '365': 68 } },
  },
  {
    name: '2020 TS1',
    epochDay: 2459000.5,
    elements: [0.8690101891, 0.1782202698, 3.6987439279, 18.9682381441, 153.0588281926, 54.2454055482],
    pass: { approachAt: '2020-10-12T10:57:00Z', missKm: 254911, speedKmh: 15075 },
    expected: { bearing: 346.1, clockwise: true, moonsAfter: { '60': 67.6, '365': 386.2 } },
  },
  {
    name: '2016 VH6',
    epochDay: 2457703.5,
    elements: [1.1828012865, 0.3496775823, 3.3917309919, 236.9802152859, 78.4809793965, 53.6599184106],
    pass: { approachAt: '2025-11-04T21:02:00Z', missKm: 11938668, speedKmh: 46954 },
    expected: { bearing: 312.2, clockwise: false, moonsAfter: { '60': 203.9, '365': 732.8 } },
  },
  {
    name: '2025 UN9',
    epochDay: 2461000.5,
    elements: [1.2514748868, 0.1921282891, 0.7762466794, 36.4668190909, 3.3565955498, 13.0579313106],
    pass: { approachAt: '2025-10-31T16:36:00Z', missKm: 2774043, speedKmh: 8797 },
    expected: { bearing: 27, clockwise: false, moonsAfter: { '60': 43.8, '365': 799.1 } },
  },
];

const orbitFrom = ({ elements, epochDay }) => ({ elements, epochMs: msOfJulianDay(epochDay) });
const degreesApart = (a, b) => Math.abs(((a - b + 540) % 360) - 180);

for (const rock of REAL) {
  test(`${rock.name} passes where it really did, and is as far away later`, async () => {
    const { pass, expected } = rock;
    const path = await tracePath(orbitFrom(rock), pass);
    assert.ok(degreesApart(path.bearing, expected.bearing) < 0.5, `bearing ${path.bearing}`);
    assert.equal(path.clockwise, expected.clockwise);
    const after = (days) => distanceAt(orbitOf({ ...pass, path }), Date.parse(pass.approachAt) + days * DAY_MS);
    assert.equal(after(1).isComing, false);
    for (const [days, moons] of Object.entries(expected.moonsAfter)) {
      assert.ok(Math.abs(after(days).moons / moons - 1) < 0.01, `${after(days).moons} Moons after ${days} days`);
    }
  });
}

test('an orbit that does not give NASA’s distance gives no path', async () => {
  const rock = REAL.at(-1);
  const { pass } = rock;
  assert.equal(await tracePath(orbitFrom(rock), { ...pass, missKm: pass.missKm * 1.03 }), undefined);
  assert.equal(await tracePath(orbitFrom({ ...rock, epochDay: rock.epochDay + 30 }), pass), undefined);
});

test('absurd elements give no path', async () => {
  const { pass, ...rock } = REAL.at(-1);
  const changes = [
    { epochDay: 0 },
    { epochDay: 1e300 },
    { elements: rock.elements.with(0, 1e300) },
    { elements: rock.elements.with(0, 1e-300) },
  ];
  for (const change of changes) assert.equal(await tracePath(orbitFrom({ ...rock, ...change }), pass), undefined);
});

function traceMadeUp(rock) {
  const listing = readObject(neowsObject({ metres: 50, ...rock }, TODAY, 'key'), TODAY);
  return tracePath(listing.nasaOrbit, listing);
}

test('a rock slower than Earth’s escape speed has a bearing, and no orbit round the Sun', async () => {
  const rock = { id: 1, moons: 1_000_000 / MOON_DISTANCE_KM, bearing: 40, clockwise: true };
  assert.deepEqual(await traceMadeUp({ ...rock, kmh: 3100 }), { bearing: 40, clockwise: true });
  assert.ok((await traceMadeUp({ ...rock, kmh: 3300 })).orbit);
});

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('any made-up pass is traced back to the bearing and direction that it was given', async () => {
  const rock = fc.record({
    id: fc.nat(),
    moons: between(0.05, 195),
    kmh: between(25_000, 90_000),
    bearing: fc.nat(359),
    clockwise: fc.boolean(),
  });
  const property = fc.asyncProperty(rock, async (given) => {
    const { bearing, clockwise } = await traceMadeUp(given);
    assert.deepEqual([bearing, clockwise], [given.bearing, given.clockwise]);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('elements made from a place and speed give that place and speed back, for circles and flat orbits too', () => {
  const elements = fc.tuple(between(0.5, 20), between(0, 0.97), between(0, 170), ...Array(3).fill(between(0, 360)));
  const property = fc.property(elements, (given) => {
    const motion = motionOn({ elements: given, epochMs: 0 });
    const again = motionOn({ elements: elementsOf(motion), epochMs: 0 });
    for (const part of ['place', 'velocity']) {
      assert.ok(length(plus(again[part], motion[part], -1)) < 1e-3 * length(motion[part]));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
