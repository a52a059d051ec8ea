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
  assert.deepEqual(heights.edgesOf(rows), [0, 120, 240, 360]);
  assert.equal(heights.note(rows[0], 40), true);
  assert.deepEqual(heights.edgesOf(rows), [0, 40, 160, 200]);
  assert.equal(heights.note(rows[2], 70), false);
  assert.deepEqual(heights.edgesOf(rows), [0, 40, 160, 230]);
  assert.deepEqual(heights.edgesOf(rows.slice(1)), [0, 120, 190]);
});

test('a row that is as high as was guessed has no heights added up again', () => {
  const heights = rowHeights();
  heights.note(rows[0], 40);
  const before = heights.edgesOf(rows);
  heights.note(rows[2], 40);
  assert.equal(heights.edgesOf(rows), before);
});
