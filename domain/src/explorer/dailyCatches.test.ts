import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sample, stampOn } from '../../test/arbitraries';
import { catchVisitor } from '../books/catching';
import { caughtInJournal, caughtOn, dayGoal } from './dailyCatches';
import { NEW_PROGRESS, toggleFollow } from './progress';

const caughtOnDay = (progress, animal, day) => catchVisitor(progress, sample(animal), stampOn(day), false).progress;
const skyOf = (count) => Array.from({ length: count }, (_, i) => ({ ...sample('fox'), id: `${i}` }));

test('each catch is noted once, with or without a chapter, and the next day starts empty', () => {
  const progress = ['fox', 'bear', 'fox'].reduce((before, animal) => caughtOnDay(before, animal, 0), NEW_PROGRESS);
  assert.deepEqual(caughtOn(progress, stampOn(0).date), [sample('fox').id, sample('bear').id]);
  assert.deepEqual(caughtOn(progress, stampOn(1).date), []);
  assert.deepEqual(caughtOn(caughtOnDay(progress, 'bear', 1), stampOn(1).date), [sample('bear').id]);
});

test('the goal is everyone up to seven visitors, and five on a busier day', () => {
  assert.deepEqual(
    [1, 5, 7, 8, 31].map((count) => dayGoal(skyOf(count), []).needed),
    [1, 5, 7, 5, 5],
  );
  const flags = ({ isMet, isEveryoneCaught }) => [isMet, isEveryoneCaught];
  assert.deepEqual(flags(dayGoal(skyOf(1), ['0'])), [true, true]);
  assert.deepEqual(flags(dayGoal(skyOf(31), ['0', '1', '2', '3', '4'])), [true, false]);
  assert.deepEqual(flags(dayGoal(skyOf(31), ['0', '1', '2', '3', 'from-another-sky'])), [false, false]);
  assert.deepEqual(flags(dayGoal([], [])), [false, false]);
});

test('the Journal gives today’s catches, and neither yesterday’s nor a visitor who was only followed', () => {
  const caught = caughtOnDay(caughtOnDay(NEW_PROGRESS, 'fox', 0), 'bear', 1);
  const progress = toggleFollow(caught, sample('whale'), stampOn(1));
  assert.deepEqual(
    caughtInJournal(progress, progress.pendingEntries, (at) => at === stampOn(1).at),
    [sample('bear').id],
  );
});
