import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterCatching, anyAnimal, forAll, sample } from '../../test/arbitraries';
import { addDays } from '../common/dates';
import { nextVisit, nextWantedVisit, weekAhead } from './nextVisit';
import { NEW_PROGRESS, spendQuota } from '../explorer/progress';

const TODAY = '2027-01-29';
const skyOf = (here, coming) => ({
  visitors: here.map(sample),
  coming: coming.map(([days, ...animals]) => ({ date: addDays(TODAY, days), animals, visitors: animals.map(sample) })),
});

test('the next visit is the first from tomorrow to six days ahead, however old or jumbled the list', () => {
  const anyComing = fc.array(fc.tuple(fc.integer({ min: -3, max: 9 }), anyAnimal, anyAnimal));
  forAll(anyComing, anyAnimal, (coming, animal) => {
    const first = [1, 2, 3, 4, 5, 6].find((n) => coming.some(([days, ...who]) => days === n && who.includes(animal)));
    assert.deepEqual(nextVisit(skyOf([], coming), animal, TODAY), first && { animal, date: addDays(TODAY, first) });
  });
});

test('the hero to look forward to has a chapter to give, is not here today, and is the rarer on a tie', () => {
  const coming = [
    [1, 'mouse'],
    [2, 'fox', 'whale'],
  ];
  const wanted = (here, progress) => nextWantedVisit(skyOf(here, coming), progress, TODAY, false)?.animal;
  assert.equal(wanted([], NEW_PROGRESS), 'mouse');
  assert.equal(wanted(['mouse'], NEW_PROGRESS), 'whale');
  assert.equal(wanted(['mouse'], afterCatching(Array(4).fill('whale'))), 'fox');
  assert.equal(wanted(['mouse'], afterCatching(Array(4).fill(['mouse', 'fox', 'whale']).flat())), 'whale');
});

test('a fox with a story today is not said to come tomorrow, until the day’s story is caught', () => {
  const sky = skyOf(['fox', 'bear'], [[1, 'fox']]);
  const spent = spendQuota(NEW_PROGRESS, TODAY, { storyHeroes: ['bear'] });
  assert.equal(nextWantedVisit(sky, NEW_PROGRESS, TODAY, false), undefined);
  assert.equal(nextWantedVisit(sky, spent, TODAY, true), undefined);
  assert.equal(nextWantedVisit(sky, spent, TODAY, false).animal, 'fox');
});

test('the week is today and each known day of the next six, with its most wanted animal', () => {
  const coming = [[3, 'rabbit', 'whale'], [1, 'mouse', 'bear'], [2], [7, 'dino'], [-1, 'dino']];
  const week = weekAhead(skyOf(['fox', 'bear'], coming), afterCatching(Array(4).fill('whale')), TODAY);
  assert.deepEqual(
    week.map(({ date, mostWanted }) => [date, mostWanted.animal]),
    [
      [TODAY, 'bear'],
      [addDays(TODAY, 1), 'mouse'],
      [addDays(TODAY, 3), 'rabbit'],
    ],
  );
});
