import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countedLength, DAY_MS, earthPosition, positionAt, UNIT_METRES } from '@space-visitors/domain';
import fc from 'fast-check';
import { hopLayout, hopNumbers, hopPoint, riderFoot } from './distance/hopLayout';
import { hopping } from './distance/hopping';
import { orbitMap, placeAlong } from './path/orbitMap';
import { timelineOf } from './path/timeline';
import { pullBack } from './size/pullBack';
import { rowNumbers, sizeLayout } from './size/sizeLayout';
import { raceTimes } from './speed/race';

const forAll = (...args) => fc.assert(fc.property(...args), { seed: 1, numRuns: 150 });
const between = (min, max) => fc.integer({ min: 0, max: 1e6 }).map((n) => min + ((max - min) * n) / 1e6);
const anyFrom = (min, max) => between(Math.log(min), Math.log(max)).map(Math.exp);
const near = (actual, expected) => assert.ok(Math.abs(actual / expected - 1) < 1e-6, `${actual} is not ${expected}`);
const inOrder = (cues) =>
  cues.every((cue, i) => Number.isFinite(cue.x + cue.y) && cue.ms >= (cues[i - 1]?.ms ?? 0) - 1e-6);

/** The stage on a small phone both ways up, a tall phone, and a tablet both ways up. */
const STAGES = [
  [298, 190],
  [276, 166],
  [360, 312],
  [782, 510],
  [664, 590],
].map(([width, height]) => ({ width, height }));
const anyStage = fc.constantFrom(...STAGES);

function sizeScene(metres, box) {
  const length = countedLength({ diameterMinM: metres, diameterMaxM: metres });
  const layout = sizeLayout(metres, length, box);
  return { length, layout, ...pullBack(length, layout, box) };
}

test('from 2 m to 30 km, the rock and its row fit the stage, to one scale, and do not touch', () => {
  forAll(anyFrom(2, 30_000), anyStage, (metres, box) => {
    const { length, layout } = sizeScene(metres, box);
    const { rock, row, figure, dpPerMetre, unitHeights } = layout;
    near(rock.width / row.unitWidth, metres / UNIT_METRES[length.unit]);
    assert.ok(Math.min(rock.left, row.left) > 0 && rock.bottom - rock.height - figure * 0.9 > 0);
    assert.ok(rock.bottom < row.bottom - unitHeights[length.unit] * dpPerMetre && row.bottom < box.height);
    assert.equal(rowNumbers(length.count, layout).at(-1), length.count);
  });
});

test('the numbers under the row stand apart, so that 10 and 11 never read as 1011', () => {
  forAll(anyFrom(2, 30_000), anyStage, (metres, box) => {
    const { length, layout } = sizeScene(metres, box);
    const numbers = rowNumbers(length.count, layout);
    numbers.slice(1).forEach((number, i) => {
      const digits = ((number - numbers[i]) * layout.row.unitWidth) / (0.58 * layout.textSize);
      assert.ok(digits >= String(number).length + 1);
    });
  });
});

test('the pull back opens on a large child, keeps one scale all the way, and ends on the whole row', () => {
  forAll(anyFrom(2, 30_000), anyStage, (metres, box) => {
    const { length, layout, rows, opening } = sizeScene(metres, box);
    assert.ok(opening.size >= box.height * 0.4 && opening.size < opening.bottom);
    rows[0].cues.forEach((_, step) => {
      const scales = rows
        .filter(({ cues }) => cues[step].opacity > 0)
        .map(({ unit, count, width, cues }) => (width * cues[step].scale) / (count * UNIT_METRES[unit]));
      assert.ok(scales.length > 0);
      for (const scale of scales) near(scale, scales[0]);
    });
    const { x, opacity } = rows[0].cues.at(-1);
    assert.deepEqual([rows[0].count, opacity], [length.count, 1]);
    near(x, layout.row.left);
  });
});

test('a whale takes longer to come into view than a mouse, and fills more of the stage', () => {
  const [mouse, whale] = [17, 1258].map((metres) => sizeScene(metres, STAGES[2]));
  assert.ok(whale.endMs > 1.5 * mouse.endMs && whale.layout.rock.width > 1.3 * mouse.layout.rock.width);
});

test('from 0.02 to 200 Moons, the hops end at the visitor, on the stage and clear of Earth, within 13 s', () => {
  const anyMoons = fc.oneof(anyFrom(0.02, 200), fc.integer({ min: 1, max: 200 }));
  forAll(anyMoons, anyStage, (moons, box) => {
    const layout = hopLayout(moons, box);
    const { rocket, curtains, endMs } = hopping(hopLayout(1, box), layout, box.width, 1);
    const [landing, foot, { rider, earth, left, baselines }] = [
      hopPoint(layout, moons, 'end'),
      riderFoot(layout),
      layout,
    ];
    near(rocket.at(-1).x, landing.x);
    assert.ok([rocket, ...curtains].every(inOrder) && endMs < 13_000);
    assert.ok(foot.x + rider / 2 <= box.width && foot.y - rider >= 0 && landing.y < box.height);
    assert.ok(foot.x - rider / 2 > left || foot.y - rider > baselines[0] + earth / 2 - 8, 'clear of Earth');
  });
});

test('a few hops are counted one by one, and many in tens', () => {
  const counted = (moons) => hopNumbers(hopLayout(moons, STAGES[2])).map(({ hops }) => hops);
  assert.deepEqual([0.5, 5.6, 44.8].map(counted), [[], [1, 2, 3, 4, 5], [10, 20, 30, 40]]);
});

test('the race keeps the true speeds, and a visitor’s run is neither a flash nor a wait', () => {
  forAll(anyFrom(500, 250_000), (kmh) => {
    const { visitor, plane, car } = raceTimes(kmh);
    near(car / visitor, kmh / 100);
    near(car / plane, 9);
    assert.ok(visitor >= 350 && visitor <= 4000);
  });
  assert.ok(raceTimes(80_000).visitor < raceTimes(30_000).visitor);
});

/** Earth is at longitude 0 on this day, so an orbit whose node lies there at 1 au meets it. */
const PASS_MS = Date.parse('2027-09-23T12:00:00Z');
const anyMeetingOrbit = fc
  .tuple(anyFrom(0.6, 20), between(0, 0.999), between(0, 75), fc.constantFrom(1, -1))
  .map(([axis, stretch, inclination, way]) => {
    const least = Math.abs(1 - 1 / axis) + 0.005;
    const e = least + stretch * (0.98 - least);
    const trueAnomaly = way * Math.acos((axis * (1 - e * e) - 1) / e);
    const eccentric = 2 * Math.atan(Math.sqrt((1 - e) / (1 + e)) * Math.tan(trueAnomaly / 2));
    const degrees = (radians) => ((radians * 180) / Math.PI + 360) % 360;
    const elements = [axis, e, inclination, 0, degrees(-trueAnomaly), degrees(eccentric - e * Math.sin(eccentric))];
    return { elements, epochMs: PASS_MS };
  });
const anyDaysLater = fc.oneof(fc.constant(undefined), fc.integer({ min: 1, max: 4000 }));
const timelineAfter = (orbit, days) => timelineOf(orbit, days && PASS_MS + days * DAY_MS);

test('the steps through time stop at the pass and at today, however many years on', () => {
  forAll(anyMeetingOrbit, anyDaysLater, (orbit, days) => {
    const { first, last, stops } = timelineAfter(orbit, days);
    assert.ok(stops.includes(0) && stops.includes(days ?? 0) && stops.length <= 48);
    assert.deepEqual([stops[0], stops.at(-1), new Set(stops).size], [first, last, stops.length]);
  });
});

test('on any orbit, at any time, the visitor’s picture never touches Earth’s', () => {
  forAll(anyMeetingOrbit, anyDaysLater, anyStage, (orbit, days, box) => {
    const { earthPlaces, visitorPlaces, earthSize, visitorSize } = orbitMap(orbit, timelineAfter(orbit, days), box);
    for (let step = 0; step <= 2 * earthPlaces.length; step++) {
      const [earth, visitor] = [earthPlaces, visitorPlaces].map((all) =>
        placeAlong(all, step / (2 * earthPlaces.length)),
      );
      assert.ok(Math.hypot(earth.x - visitor.x, earth.y - visitor.y) > (earthSize + visitorSize) / 2);
    }
  });
});

test('away from the meeting both are drawn where they are, to scale, and go round anticlockwise', () => {
  const orbit = { elements: [1.6, 0.5, 5, 0, 60, 340], epochMs: PASS_MS };
  const timeline = timelineOf(orbit, undefined);
  const { sun, dpPerAu, earthPlaces, visitorPlaces } = orbitMap(orbit, timeline, STAGES[2]);
  const step = Math.round(earthPlaces.length * 0.6);
  const day = timeline.first + ((timeline.last - timeline.first) * step) / (earthPlaces.length - 1);
  const [earth, rock] = [earthPosition, (ms) => positionAt(orbit, ms)].map((at) => at(PASS_MS + day * DAY_MS));
  const apart = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]) / dpPerAu;
  near(apart(visitorPlaces[step], sun), Math.hypot(rock.x, rock.y));
  assert.ok(
    Math.abs(apart(visitorPlaces[step], earthPlaces[step]) - Math.hypot(rock.x - earth.x, rock.y - earth.y)) < 0.01,
  );
  const [[x0, y0], [x1, y1]] = earthPlaces.map(([x, y]) => [x - sun[0], sun[1] - y]);
  assert.ok(x0 * y1 - y0 * x1 > 0);
});

test('the visitor’s line passes over Earth’s where it is north of it, and under where it is south', () => {
  const overAt = (perihelion) => {
    const orbit = { elements: [1.6, 0.6, 10, 0, perihelion, 0], epochMs: PASS_MS };
    return orbitMap(orbit, timelineOf(orbit, undefined), STAGES[2]).crossings.map(({ isOver }) => isOver);
  };
  assert.deepEqual(overAt(0), [true, false]);
  assert.deepEqual(overAt(180), [false, true]);
});
