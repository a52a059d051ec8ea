import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decorationOf, toggleDecoration } from './journal';

const entry = (kind, refId) => ({ id: kind + refId, kind, refId, addedAt: '2027-01-06T10:00:00Z', decorationId: null });
const ENTRIES = [
  ...['1', '2', 'constructor', '4'].map((id) => entry('visitor', id)),
  entry('fact', '1'),
  entry('fact', '9'),
];

test('a decoration is placed, swapped and taken off, on that entry alone', () => {
  const after = (...taps) =>
    taps.reduce((entries, decoration) => toggleDecoration(entries, ENTRIES[0], decoration), ENTRIES);
  assert.deepEqual(after('heart').map(decorationOf), ['heart', ...Array(5).fill(undefined)]);
  assert.equal(decorationOf(after('heart', 'bow')[0]), 'bow');
  assert.deepEqual(after('heart', 'heart'), ENTRIES);
});

test('an entry that is still on its way to its month can be decorated', () => {
  assert.deepEqual(toggleDecoration([], ENTRIES[0], 'crown').map(decorationOf), ['crown']);
});
