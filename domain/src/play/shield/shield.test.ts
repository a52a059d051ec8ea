import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SAMPLE_VISITORS } from '../../sky/sampleSky';
import { SHIELD_LEVELS, shieldCast } from './levels';
import {
  freeSecondsLeft,
  hasTimeForVisitor,
  levelToPlay,
  NEW_SHIELD_RECORD,
  nudgedSoFar,
  recordNudges,
  spendSeconds,
} from './record';
import { flownAtStart, nextEventAt, pauseRun, playEvent, startRun } from './run';

const SEEDED = { seed: 6, numRuns: 300 };
const anyLevel = fc.constantFrom(...SHIELD_LEVELS);
const anyPlace = fc.double({ min: 0, max: 1, noNaN: true });

/** Plays for ten minutes at most. `steer` gives the shield's place at each event. */
function play(run, steer) {
  let ms = 0;
  while (nextEventAt(run) !== null && ms < 600_000) {
    const at = nextEventAt(run);
    assert.ok(at >= ms, 'time runs forwards');
    ms = at;
    run = playEvent(run, steer(run, ms));
  }
  return { ...run, ms };
}

/** A child who takes most of a second to follow the ring, and then misses its middle by a finger's width. */
function child() {
  let [place, target, seenAt] = [0.5, undefined, 0];
  let before = 0;
  return (run, ms) => {
    const next = run.flights.find((flight) => flight.leg === 'coming');
    if (next?.id !== target) [target, seenAt] = [next?.id, before];
    if (next && ms - seenAt >= 900) place = next.lane + (next.id % 2 ? 0.1 : -0.1);
    before = ms;
    return place;
  };
}

test('a shield that stays still nudges nobody, wherever it stands and however far the level had got', () => {
  fc.assert(
    fc.property(anyLevel, anyPlace, fc.nat(), fc.constantFrom(1, 2), (level, place, count, slowdown) => {
      const nudged = count % level.visitors;
      const end = play(startRun(level, nudged, slowdown), () => place);
      assert.equal(end.nudged, nudged);
      assert.notEqual(nextEventAt(end), null, 'the missed keep coming round');
    }),
    SEEDED,
  );
});

for (const level of SHIELD_LEVELS) {
  test(`level ${level.number} is won in about 30 s, with calm motion too`, () => {
    for (const slowdown of [1, 2]) {
      const { nudged, ms } = play(startRun(level, 0, slowdown), child());
      assert.equal(nudged, level.visitors);
      assert.ok(ms > 27_000 && ms < 35_000, `${ms} ms`);
    }
  });
}

test('each of the twelve levels is a little harder than the last, and has its own sticker', () => {
  assert.equal(new Set(SHIELD_LEVELS.map((level) => level.stickerId)).size, 12);
  SHIELD_LEVELS.slice(1).forEach((level, i) => {
    const easier = SHIELD_LEVELS[i];
    for (const figure of ['gapMs', 'approachMs', 'reach']) {
      assert.ok(level[figure] < easier[figure] && level[figure] > easier[figure] * 0.85, figure);
    }
  });
});

test('however the shield is waved about, nobody is lost and the level can still be won', () => {
  fc.assert(
    fc.property(anyLevel, fc.array(anyPlace, { maxLength: 120 }), (level, places) => {
      const waved = places.reduce(playEvent, startRun(level, 0, 1));
      const flying = waved.flights.filter((flight) => flight.leg !== 'nudged').map((flight) => flight.guest);
      assert.equal(new Set([...flying, ...waved.waiting]).size, level.visitors - waved.nudged);
      assert.equal(play(waved, child()).nudged, level.visitors);
    }),
    SEEDED,
  );
});

test('a pause at any moment keeps everyone in the sky, and adds no time to the level', () => {
  const steer = (run) => run.flights.find((flight) => flight.leg === 'coming')?.lane ?? 0.5;
  fc.assert(
    fc.property(anyLevel, fc.integer({ min: 0, max: 25_000 }), (level, ms) => {
      let run = startRun(level, 0, 1);
      const unbroken = play(run, steer);
      while (nextEventAt(run) <= ms) run = playEvent(run, steer(run));
      const paused = pauseRun(run, ms);
      assert.deepEqual(
        paused.flights.map((flight) => Math.round(flownAtStart(flight) * flight.legMs)),
        run.flights.map(({ legMs, legEndsAt }) => ms - (legEndsAt - legMs)),
      );
      assert.equal(ms + play(paused, steer).ms, unbroken.ms);
    }),
    SEEDED,
  );
});

test('a level begins only with time for a visitor to arrive, with calm motion too', () => {
  const date = '2027-01-06';
  const begins = (left, slowdown) =>
    hasTimeForVisitor(spendSeconds(NEW_SHIELD_RECORD, date, 60 - left), date, slowdown);
  assert.deepEqual([begins(6, 1), begins(5, 1), begins(10, 2), begins(9, 2)], [true, false, true, false]);
});

test('any sky fills a level, with its own visitors first', () => {
  const today = [{ ...SAMPLE_VISITORS[0], id: 'today' }];
  for (const level of SHIELD_LEVELS) {
    assert.equal(shieldCast(level, []).filter(Boolean).length, level.visitors);
    assert.equal(shieldCast(level, today)[0].id, 'today');
  }
});

test('each date has sixty seconds, in whatever order the dates come', () => {
  const dates = ['2027-01-05', '2027-01-06', '2028-01-06'];
  const anySpell = fc.tuple(fc.constantFrom(...dates), fc.integer({ min: 1, max: 40 }));
  fc.assert(
    fc.property(fc.array(anySpell), (spells) => {
      const record = spells.reduce((before, [date, seconds]) => spendSeconds(before, date, seconds), NEW_SHIELD_RECORD);
      for (const date of dates) {
        const played = spells.reduce((sum, [on, seconds]) => sum + (on === date ? seconds : 0), 0);
        assert.equal(freeSecondsLeft(record, date), Math.max(0, 60 - played));
      }
    }),
    SEEDED,
  );
});

test('a level keeps its count, a win opens the next, and a replay takes nothing away', () => {
  const [first, second] = SHIELD_LEVELS;
  let record = recordNudges(NEW_SHIELD_RECORD, first, 3);
  assert.equal(nudgedSoFar(record, first), 3);
  assert.equal(levelToPlay(record.levelsWon, 2), first);

  record = recordNudges(recordNudges(record, first, first.visitors), second, 5);
  assert.equal(levelToPlay(record.levelsWon, NaN), second);
  assert.equal(levelToPlay(record.levelsWon, 1), first);
  assert.equal(nudgedSoFar(record, first), 0);
  assert.equal(nudgedSoFar(recordNudges(record, first, first.visitors), second), 5);

  record = recordNudges(recordNudges(record, second, second.visitors), first, first.visitors);
  assert.equal(record.levelsWon, 2);
  assert.equal(levelToPlay(12, 13).number, 12);
});
