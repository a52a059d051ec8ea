import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moonAt, SAMPLE_VISITORS, sunBearing } from '@space-visitors/domain';
import fc from 'fast-check';
import { arrange } from './arrangement';
import { distanceBetween } from './orbit';
import { layOutRadar } from './radarLayout';
import { focusNear, placeOnScreen, targetAt } from './radarView';
import { targetsOf } from './targets';

const AT = Date.parse('2027-01-10T12:00Z');
const squareOf = (side) => ({ top: 0, width: side, height: side, side, clearRadius: side });
const PHONE = squareOf(360);
const AT_REST = { spin: 0, zoom: 1, focus: { x: 0, y: 0 } };

/** Each visitor is `[moons, bearing]`, or `[moons]` if it has no path. */
const skyOf = (places) =>
  places.map(([lunarDist, bearing], i) => ({
    ...SAMPLE_VISITORS[i % 12],
    id: `${i}`,
    lunarDist,
    missKm: lunarDist * 384_400,
    path: bearing === undefined ? undefined : { bearing, clockwise: i % 2 === 0 },
  }));
const USUAL_DISTANCES = [5.9, 6.7, 7.1, 10.6, 24, 39, 52, 66, 81, 97, 120, 143, 164, 173, 190];

/** What a place's bearing reads as, anticlockwise from the Sun's. */
const bearingOf = ({ angle }, { sun }) =>
  (((sunBearing(AT) + ((sun.angle - angle) * 180) / Math.PI) % 360) + 360) % 360;
const near = (a, b) => assert.ok(Math.abs(a - b) < 0.01, `${a} is not ${b}`);

const anySky = fc
  .tuple(fc.constantFrom(9, 40, 1950), fc.constantFrom(0, 60, 359), fc.nat(359))
  .chain(([farthest, spread, from]) => {
    const bearing = fc.option(
      fc.nat(spread).map((by) => (from + by) % 360),
      { nil: undefined },
    );
    const moons = fc.nat(farthest).map((tenths) => tenths / 10);
    return fc.array(fc.tuple(moons, bearing), { minLength: 1, maxLength: 40, size: 'max' });
  })
  .map(skyOf);
const forAnySky = (holds) => fc.assert(fc.property(anySky, fc.nat(20), holds), { seed: 1, numRuns: 200 });

test('visitors with room, and the Moon, are at their true bearings, and trail the way they go round', () => {
  const places = [
    [12, 10],
    [45, 100],
    [90, 215],
    [180, 300],
  ];
  const layout = layOutRadar(skyOf(places), PHONE, AT);
  layout.tokens.forEach((token, i) => near(bearingOf(token, layout), places[i][1]));
  near(bearingOf(layout.moon, layout), moonAt(AT).bearing);
  assert.deepEqual(
    layout.tokens.map(({ way }) => way),
    [1, -1, 1, -1],
  );
});

test('two visitors in one place step apart equally, no farther than they must, and move nobody else', () => {
  const layout = layOutRadar(skyOf([[150, 359], [150, 359], [160, 120], [170]]), PHONE, AT);
  const [a, b, other] = layout.tokens;
  near(distanceBetween(a, b), a.size * 1.02);
  near((bearingOf(a, layout) + bearingOf(b, layout) + 360) / 2, 359);
  near(bearingOf(other, layout), 120);
});

test('the sample sky has no Sun and no trails, and thumb-sized targets', () => {
  const { sun, tokens, rings } = layOutRadar(SAMPLE_VISITORS, PHONE);
  assert.equal(sun, undefined);
  assert.ok(tokens.every(({ way, size }) => way === 0 && size === 56));
  assert.equal(rings.length, 3);
});

test('a usual day has thumb-sized targets, and no visitor is under a ring’s label', () => {
  for (const bearing of [() => undefined, (i) => (i * 137) % 360]) {
    const { tokens, rings } = layOutRadar(skyOf(USUAL_DISTANCES.map((moons, i) => [moons, bearing(i)])), PHONE, AT);
    assert.equal(tokens[0].size, 56);
    assert.equal(rings.length, 3);
    for (const ring of rings) assert.ok(tokens.every((token) => distanceBetween(token, ring) > token.size * 0.7));
  }
});

test('turning the device keeps each visitor’s place', () => {
  const sky = skyOf(USUAL_DISTANCES.map((moons) => [moons]));
  const angles = (side) => layOutRadar(sky, squareOf(side), AT).tokens.map(({ angle }) => angle);
  assert.deepEqual(angles(300), angles(820));
});

test('on a small phone any sky has big enough targets, clear of each other and of Earth, the farther never nearer', () => {
  forAnySky((sky, days) => {
    const { tokens, earth } = layOutRadar(sky, PHONE, AT + days * 86_400_000);
    assert.equal(tokens.length, Math.min(31, sky.length));
    tokens.forEach((token, i) => {
      assert.ok(token.size >= (sky.length <= 12 ? 56 : sky.length <= 23 ? 40 : 28));
      assert.ok(token.radius > (token.size + earth.size) / 2 && token.radius + token.size / 2 <= 180);
      for (const other of tokens.slice(i + 1)) {
        assert.ok(distanceBetween(token, other) >= token.size && other.radius >= token.radius);
      }
    });
  });
});

test('a tap picks the visitor that it lands on, and one anywhere on Earth or in empty sky picks nobody', () => {
  forAnySky((sky, spin) => {
    const layout = layOutRadar(sky, PHONE, AT);
    const targets = targetsOf(layout);
    const view = { spin, zoom: 1 + spin / 20, focus: { x: 40, y: -90 } };
    const tapAt = (orbit) => targets[targetAt(targets, placeOnScreen(orbit, view), view)];
    for (const token of layout.tokens) assert.equal(tapAt(token).visitor, token.visitor);
    for (let angle = 0; angle < 6.3; angle += 0.3) {
      assert.equal(tapAt({ radius: layout.earth.size / 2, angle })?.visitor, undefined);
      assert.equal(tapAt({ radius: 190, angle })?.visitor, undefined);
    }
  });
});

test('a visitor at the Moon’s own place makes way, so that a tap on the Moon is the Moon’s', () => {
  const layout = layOutRadar(skyOf([[1.1, moonAt(AT).bearing]]), PHONE, AT);
  const { x, y } = placeOnScreen(layout.moon, AT_REST);
  const targets = targetsOf(layout);
  for (const [right, down] of [
    [0, 0],
    [9, 0],
    [-9, 0],
    [0, 9],
    [0, -9],
  ]) {
    assert.equal(targets[targetAt(targets, { x: x + right, y: y + down }, AT_REST)].body, 'moon');
  }
});

test('zooming in keeps a whole visitor in view at every step', () => {
  forAnySky((sky, spin) => {
    const { tokens } = layOutRadar(sky, PHONE, AT);
    let view = { ...AT_REST, spin };
    for (const zoom of [1.5, 2]) {
      view = { spin, zoom, focus: focusNear(tokens, { x: 0, y: 0 }, view) };
      const isInView = (token) => {
        const { x, y } = placeOnScreen(token, view);
        return Math.max(Math.abs(x), Math.abs(y)) + (token.size * zoom) / 2 <= 180;
      };
      assert.ok(tokens.some(isInView));
    }
  });
});

test('an upright phone’s Radar keeps the full width, and a small sideways one shrinks clear of the zoom buttons', () => {
  const upright = (width, height) => arrange({ width, height }, { isWide: false, isTablet: false });
  const sizes = [
    [320, 373],
    [360, 445],
    [412, 480],
    [390, 590],
  ];
  assert.deepEqual(
    sizes.map((size) => upright(...size)).map(({ kind, sky }) => [kind, sky.side]),
    [
      ['folded', 320],
      ['folded', 360],
      ['folded', 412],
      ['stacked', 390],
    ],
  );
  const { sky, inset } = arrange({ width: 238, height: 253 }, { isWide: true, isTablet: false });
  const buttonMiddle = Math.hypot(238 / 2 - inset - 28, 253 / 2 - inset / 2 - 28);
  assert.ok(buttonMiddle - 28 >= sky.side / 2);
});

test('all of the Sun is on the screen however the sky is turned, and it stands farther out where there is room', () => {
  const sky = skyOf([[150, sunBearing(AT)]]);
  for (const [width, height] of [
    [320, 373],
    [390, 590],
    [630, 460],
  ]) {
    const frame = arrange({ width, height }, { isWide: width > height, isTablet: width > 600 }).sky;
    const { sun } = layOutRadar(sky, frame, AT);
    const places = Array.from({ length: 63 }, (_, i) => placeOnScreen(sun, { ...AT_REST, spin: i / 10 }));
    for (const { x, y } of places) {
      assert.ok(2 * Math.abs(x) + sun.size < frame.width + 0.01 && 2 * Math.abs(y) + sun.size < frame.height + 0.01);
    }
    assert.ok(places.some(({ x, y }) => Math.hypot(x, y) > sun.radius + sun.size / 4));
  }
});
