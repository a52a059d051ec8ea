import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { anyAnimal, forAll, sample } from '../../test/arbitraries';
import { addDays } from '../common/dates';
import { isClockWrong, keepAnswer, keptDays, KeptSkySchema, trueDateOf, trueMoment } from './keptSky';
import { SAMPLE_VISITORS } from './sampleSky';
import { skyToShow } from './shownSky';

const date = (day) => addDays('2027-01-10', day);
const moment = (day) => ({ date: date(day), at: `${date(day)}T10:00:00.000Z` });

/** One animal a day, or null for an empty day. */
function answer(firstDay, animals) {
  const [first, ...coming] = animals.map((animal, i) => {
    const present = animal ? [animal] : [];
    return { date: date(firstDay + i), animals: present, visitors: present.map(sample) };
  });
  const visitorIds = first.visitors.map(({ id }) => id);
  const day = { date: first.date, visitorIds, fetchedAt: moment(firstDay).at, source: 'live' };
  return { day, visitors: first.visitors, coming };
}

function shown(kept, day, isCutOff) {
  const sky = skyToShow({ kept, today: date(day), isCutOff });
  const who = sky?.visitors === SAMPLE_VISITORS ? 'sample' : sky?.visitors[0].animal;
  return sky && [who, sky.isPractice && 'badge', sky.isAwaitingToday && 'awaiting'].filter(Boolean).join(' ');
}

const week = keepAnswer(null, answer(0, ['fox', 'dino', null, 'whale', null]), moment(0));

test('offline, each day has its own visitors, an empty one the sample, and any other the last that were kept', () => {
  assert.deepEqual(
    [-9, 0, 1, 2, 3, 4, 5, 900].map((day) => shown(week, day, true)),
    ['fox', 'fox', 'dino', 'sample', 'whale', 'sample', 'whale', 'whale'].map((who) => `${who} badge`),
  );
});

test('during a refresh a kept day is simply today’s, and any other is marked as awaiting today', () => {
  assert.deepEqual(
    [0, 1, 2, 5].map((day) => shown(week, day, false)),
    ['fox', 'dino', 'sample badge', 'whale awaiting'],
  );
});

test('with nothing kept there is no sky until the app is cut off, and then the sample', () => {
  assert.deepEqual([shown(null, 0, false), shown(null, 0, true)], [null, 'sample badge']);
});

test('only the days after today are coming, on an empty day too', () => {
  const { coming } = skyToShow({ kept: week, today: date(2), isCutOff: true });
  assert.deepEqual(coming, week.coming.slice(2));
});

test('a later day of which only the animals were sent is not taken for an empty one', () => {
  const kept = v.parse(KeptSkySchema, { ...answer(0, ['fox']), coming: [{ date: date(1), animals: ['dino'] }] });
  assert.deepEqual([shown(kept, 1, true), shown(kept, 1, false)], ['fox badge', 'fox awaiting']);
});

test('under a wrong clock the answer is live, and the week follows the device’s calendar', () => {
  for (const daysOut of [-3, 3, -9000]) {
    const kept = keepAnswer(null, answer(0, ['fox', 'dino', 'bear', 'whale']), moment(daysOut));
    assert.equal(shown(kept, daysOut, false), 'fox');
    assert.equal(skyToShow({ kept, today: date(daysOut), isCutOff: false }).coming[0].date, date(daysOut + 1));
    assert.equal(shown(kept, daysOut + 1, true), 'dino badge');
    assert.match(shown(kept, 0, false), /awaiting/);
    assert.equal(keepAnswer(kept, answer(0, ['fox']), moment(0)).wrongClock, undefined);
  }
});

test('a day that was moved to a wrong clock’s calendar still knows its true date', () => {
  for (const daysOut of [0, -3, 3, -9000]) {
    const kept = keepAnswer(null, answer(0, ['fox', 'dino']), moment(daysOut));
    const sky = skyToShow({ kept, today: date(daysOut), isCutOff: false });
    assert.deepEqual([trueDateOf(kept, sky.date), trueDateOf(kept, sky.coming[0].date)], [date(0), date(1)]);
    assert.deepEqual([isClockWrong(kept, date(daysOut)), isClockWrong(kept, date(0))], [daysOut !== 0, false]);
  }
  assert.equal(trueDateOf(null, date(0)), date(0));
});

test('a wrong clock gives the true time, on later days too, and is believed once it is put right', () => {
  for (const daysOut of [0, -3, 3, -9000]) {
    const kept = keepAnswer(null, answer(0, ['fox']), moment(daysOut));
    for (const day of [0, 1, 2]) {
      assert.deepEqual(trueMoment(kept, moment(daysOut + day)), moment(day));
      assert.deepEqual(trueMoment(kept, moment(day)), moment(day));
    }
  }
  assert.deepEqual(trueMoment(null, moment(5)), moment(5));
});

test('a new answer replaces its own days, and keeps later and recent ones', () => {
  const kept = keepAnswer(week, answer(1, ['bear']), moment(1));
  assert.deepEqual(
    [0, 1, 3].map((day) => shown(kept, day, true)),
    ['fox badge', 'bear badge', 'whale badge'],
  );
});

test('over any run of answers the record stays small, and a child who had visitors never has none', () => {
  const season = fc.array(fc.option(anyAnimal, { freq: 2 }), { minLength: 99, maxLength: 99 });
  const step = fc.tuple(fc.nat(9), fc.integer({ min: 1, max: 7 }));
  forAll(season, fc.array(step, { maxLength: 10 }), (later, steps) => {
    let [kept, day] = [keepAnswer(null, answer(0, ['fox']), moment(0)), 0];
    for (const [daysOn, length] of steps) {
      day += daysOn;
      kept = keepAnswer(kept, answer(day, ['fox', ...later].slice(day, day + length)), moment(day));
    }
    const dates = keptDays(kept).map((held) => held.date);
    assert.deepEqual(dates, [...new Set(dates)].sort());
    assert.ok(dates.length <= 10);
    assert.notEqual(shown(kept, day + 30, true), 'sample badge');
  });
});
