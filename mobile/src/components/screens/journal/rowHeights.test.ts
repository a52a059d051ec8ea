import assert from 'node:assert/strict';
import test from 'node:test';
import { rowHeights } from './rowHeights';

const rows = [
  { type: 'day', key: 'monday' },
  { type: 'visitor', key: 'monday/0' },
  { type: 'day', key: 'sunday' },
];

test('a row has its own height once measured, and until then that of the first of its type', () => {
  const heights = rowHeights();
  assert.deepEqual(heights.of(rows), [120, 120, 120]);
  assert.equal(heights.note(rows[0], 40), true);
  assert.deepEqual(heights.of(rows), [40, 120, 40]);
  assert.equal(heights.note(rows[2], 70), false);
  assert.deepEqual(heights.of(rows), [40, 120, 70]);
  assert.deepEqual(heights.of(rows.slice(1)), [120, 70]);
});

test('a row that is as high as was guessed has no height looked up again', () => {
  const heights = rowHeights();
  heights.note(rows[0], 40);
  const before = heights.of(rows);
  heights.note(rows[2], 40);
  assert.equal(heights.of(rows), before);
});
