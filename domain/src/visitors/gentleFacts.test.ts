import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anyDate, anyVisitor, between, forAll, sample } from '../../test/arbitraries';
import { childTime, gentleFacts, speedFacts, spottedFact, tripFact } from './gentleFacts';

const words = (fact) => Object.values(fact).join(' ');
const hasPlural = ({ amount = 2 }) => Number.isInteger(amount) && amount >= 2;
const spottedOn = (firstObservedOn) => ({ ...sample('fox'), approachAt: '2027-01-10T08:00:00Z', firstObservedOn });

test('the journeys of a visitor at 38,440 km/h are true', () => {
  assert.deepEqual(speedFacts({ ...sample('tiger'), speedKmh: 38_440 }).map(words), [
    'hoursToMoon 10',
    'minutesRoundEarth 63',
  ]);
});

test('a visitor always gets the same facts, and a journey whenever one fits', () => {
  forAll(anyVisitor, (visitor) => {
    assert.deepEqual(gentleFacts({ ...visitor }), gentleFacts(visitor));
    assert.equal(gentleFacts(visitor).speed !== undefined, speedFacts(visitor).length > 0);
  });
});

test('every amount is a whole number from 2, because the sentences have no singular', () => {
  forAll(anyVisitor, (visitor) => speedFacts(visitor).every(hasPlural));
  forAll(anyDate, anyDate, (first, today) => hasPlural(spottedFact(spottedOn(first), today)));
  forAll(between(30, 40_000), (days) => hasPlural(tripFact(days)));
});

test('a visitor first seen near its pass, or after it, is just spotted, though not for ever', () => {
  const said = (first, today = '2027-01-10') => words(spottedFact(spottedOn(first), today));
  assert.deepEqual(
    ['2027-01-12', '2026-12-11', '2026-12-01', '2026-03-01', '2001-06-01'].map((first) => said(first)),
    ['just', 'just', 'weeks 5', 'months 10', 'years 25'],
  );
  assert.equal(said('2026-12-11', '2027-01-11'), 'just');
  assert.equal(said('2027-01-12', '2030-06-01'), 'years 3');
  assert.equal(spottedFact(spottedOn(undefined), '2027-01-10'), undefined);
});

test('a trip round the Sun is told truly, from under a year to many', () => {
  assert.deepEqual([146, 340, 362, 548, 700, 1717].map(tripFact).map(words), [
    'months 5',
    'months 11',
    'likeEarth',
    'months 18',
    'years 2',
    'years 5',
  ]);
});

test('the small hours belong to the night before', () => {
  assert.deepEqual(
    [5, 10, 12, 16, 18, 23].map((hour) => childTime(0, hour, true)),
    ['breakfast', 'morning', 'lunch', 'afternoon', 'dinner', 'tonight'],
  );
  assert.deepEqual(
    [childTime(0, 3, true), childTime(-1, 22, true), childTime(-1, 3, true), childTime(-1, 15, true)],
    ['lastNight', 'lastNight', 'yesterday', 'yesterday'],
  );
  assert.deepEqual(
    [childTime(0, 3, false), childTime(1, 3, false), childTime(1, 22, false), childTime(-2, 22, true)],
    ['tonight', 'tonight', 'tomorrow', undefined],
  );
});
