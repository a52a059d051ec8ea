import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { rowsBetween } from './rowWindow';

const sum = (heights) => heights.reduce((total, height) => total + height, 0);

test('the drawn rows cover the stretch, with none to spare, and the list keeps its height', () => {
  const lists = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1, maxLength: 60 });
  fc.assert(
    fc.property(
      lists,
      fc.integer({ min: -500, max: 9000 }),
      fc.integer({ min: 501, max: 2000 }),
      (heights, from, span) => {
        const { first, end, above, below } = rowsBetween(heights, from, from + span);
        const bottom = sum(heights.slice(0, end));
        assert.ok(first < end);
        assert.deepEqual([above, below], [sum(heights.slice(0, first)), sum(heights.slice(end))]);
        assert.ok(first === 0 || above <= from);
        assert.ok(first === heights.length - 1 || above + heights[first] > from);
        assert.ok(end === heights.length || bottom >= from + span);
        assert.ok(bottom - heights[end - 1] < from + span);
      },
    ),
    { seed: 1 },
  );
});
