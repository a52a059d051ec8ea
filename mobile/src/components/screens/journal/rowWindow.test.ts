import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { nextWindow, NO_ROWS } from './rowWindow';

const SCREEN = 800;
const sum = (heights) => heights.reduce((total, height) => total + height, 0);
const edgesOf = (heights) => [0, ...heights.map((_, row) => sum(heights.slice(0, row + 1)))];

test('however the list is scrolled or changed, the screen is covered and the list keeps its height', () => {
  const lists = fc.array(fc.integer({ min: 30, max: 300 }), { minLength: 1, maxLength: 80, size: 'max' });
  const steps = fc.array(
    fc.record({ list: fc.nat(1), top: fc.integer({ min: -200, max: 9000 }), isResting: fc.boolean() }),
  );
  fc.assert(
    fc.property(fc.tuple(lists, lists), steps, (both, moves) => {
      let drawn = NO_ROWS;
      for (const { list, top, isResting } of moves) {
        const heights = both[list];
        drawn = nextWindow(edgesOf(heights), drawn, { top, height: SCREEN, isResting });
        const { first, end, above, below } = drawn;
        assert.ok(first < end && end <= heights.length);
        assert.equal(above + sum(heights.slice(first, end)) + below, sum(heights));
        assert.ok(first === 0 || above <= top);
        assert.ok(below === 0 || sum(heights) - below >= top + SCREEN);
      }
    }),
    { seed: 1 },
  );
});

test('a resting list gains a row at a time and then stops, and a flick over those rows draws nothing', () => {
  const edges = edgesOf(Array(1000).fill(100));
  const at = (drawn, top, isResting) => nextWindow(edges, drawn, { top, height: SCREEN, isResting });
  let drawn = at(NO_ROWS, 50_000, true);
  const counts = Array.from({ length: 25 }, () => (drawn = at(drawn, 50_000, true)).end - drawn.first);
  assert.deepEqual(counts.slice(0, 3), [15, 16, 17]);
  assert.deepEqual(counts.slice(-2), [32, 32]);
  assert.equal(at(drawn, 51_200, false), drawn);
  assert.equal(at(drawn, 0, false).end, 11);
});
