import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, utcDate } from '../common/dates';
import { SAMPLE_VISITORS } from '../sky/sampleSky';
import { albumOf } from './album';

const caught = (id, addedAt, figures = {}) => ({
  id: `entry-${id}`,
  kind: 'visitor',
  refId: id,
  addedAt,
  decorationId: null,
  visitor: { ...SAMPLE_VISITORS[0], id, ...figures },
});
const inZone = (hours) => (at) => utcDate(Date.parse(at) + hours * HOUR_MS);
const ids = (entries) => entries.map(({ refId }) => refId);
const daysOf = (entries, hours) =>
  albumOf(entries, {}, inZone(hours)).days.map(({ date, entries }) => [date, ...ids(entries)]);

const ENTRIES = [
  caught('a', '2027-01-01T10:00:00Z'),
  caught('constructor', '2027-01-06T10:00:00Z', { missKm: 1 }),
  { id: 'fact', kind: 'fact', refId: 'a', addedAt: '2027-01-06T11:00:00Z', decorationId: null },
  caught('c', '2027-01-06T16:00:00Z', { speedKmh: 1e6 }),
];

test('days are the child’s own, newest first, with nothing for a missed one', () => {
  assert.deepEqual(daysOf(ENTRIES, 0), [
    ['2027-01-06', 'c', 'constructor'],
    ['2027-01-01', 'a'],
  ]);
  assert.deepEqual(daysOf(ENTRIES, 9), [
    ['2027-01-07', 'c'],
    ['2027-01-06', 'constructor'],
    ['2027-01-01', 'a'],
  ]);
});

test('a clock set back adds to the day that is there', () => {
  assert.deepEqual(daysOf([...ENTRIES, caught('d', '2027-01-01T09:00:00Z')], 0).at(-1), ['2027-01-01', 'd', 'a']);
});

test('each record has its holder, the earlier of equals, and a lone visitor holds none', () => {
  const records = (entries) => albumOf(entries, {}, inZone(0)).records.map(({ kind, entry }) => [kind, entry.refId]);
  assert.deepEqual(Object.fromEntries(records(ENTRIES)), { biggest: 'a', nearest: 'constructor', fastest: 'c' });
  assert.deepEqual(records(ENTRIES.slice(2)), []);
});

test('the last to be followed comes first', () => {
  const followedAt = { c: '2027-01-06T16:00:00Z', a: '2027-01-08T10:00:00Z', unknown: '2027-01-09T10:00:00Z' };
  assert.deepEqual(ids(albumOf(ENTRIES, followedAt, inZone(0)).followed), ['a', 'c']);
});
