import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import * as rules from '../..';

const { MISSIONS } = rules;

test('whatever the clock and the plan do, missions come in order, one a theme a day when free, each with its fact', () => {
  const plays = fc.array(fc.tuple(fc.constantFrom(...MISSIONS), fc.nat(3), fc.boolean()), {
    maxLength: 150,
    size: 'max',
  });
  const holds = fc.property(plays, (life) => {
    let progress = rules.NEW_PROGRESS;
    const done = [];
    for (const [mission, day, plus] of life) {
      const date = rules.addDays('2027-01-01', day);
      const inTheme = done.filter(({ theme }) => theme === mission.theme);
      const isNext = mission.order === inTheme.length + 1;
      const mayPlay = plus || !inTheme.some((earlier) => earlier.date === date);
      const waiting = isNext ? (mayPlay ? 'available' : 'tomorrow') : 'locked';
      assert.equal(
        rules.missionState(progress, mission, date, plus),
        mission.order <= inTheme.length ? 'done' : waiting,
      );

      if (isNext && mayPlay) done.push({ ...mission, date });
      progress = rules.finishMission(
        progress,
        mission,
        { date, at: `${date}T10:00:00Z`, entryId: 'a' },
        { date, plus },
      );
      assert.deepEqual(
        progress.pendingEntries.map(({ kind, refId }) => [kind, refId]),
        done.map(({ id }) => ['fact', id]),
      );
    }
    assert.deepEqual(v.parse(rules.ProgressSchema, progress), progress);
  });
  fc.assert(holds, { seed: 1, numRuns: 200 });
});

test('a save from before missions opens whole, and its spent story stays spent after a mission', () => {
  const [date, at] = ['2027-01-01', '2027-01-01T10:00:00Z'];
  const quotas = { [date]: { storyHeroes: ['fox'] } };
  const saved = {
    heroCaughtAt: { fox: at },
    unlockedAt: { 'fox-2': at },
    readAt: {},
    quotas,
    followedAt: {},
    pendingEntries: [],
  };
  const progress = rules.finishMission(
    v.parse(rules.ProgressSchema, saved),
    MISSIONS[0],
    { date, at, entryId: 'a' },
    { date, plus: false },
  );
  assert.deepEqual(progress.unlockedAt, saved.unlockedAt);
  assert.deepEqual(progress.quotas[date], { storyHeroes: ['fox'], missionsDone: { size: 1, distance: 0, speed: 0 } });
});

test('a mission finished after midnight spends the turn of the day that it began on', () => {
  const [begun, date] = ['2027-01-01', '2027-01-02'];
  const stamp = { date, at: `${date}T00:01:00Z`, entryId: 'a' };
  const progress = rules.finishMission(rules.NEW_PROGRESS, MISSIONS[0], stamp, { date: begun, plus: false });
  const states = [begun, date].map((day) => rules.missionState(progress, MISSIONS[1], day, false));
  assert.deepEqual(states, ['tomorrow', 'available']);
});
