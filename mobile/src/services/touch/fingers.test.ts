import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { emptyHand, landFinger, moveFinger, removeFinger, SLOP_DP } from './fingers';

function surface(options = {}, followsFinger = false) {
  const hand = emptyHand();
  const calls = [];
  const record = (name) => (value, isLifted) => calls.push({ name, value, isLifted });
  const names = ['onDragStart', 'onDrag', 'onDragEnd', 'onPinchStart', 'onPinch'];
  const on = { ...Object.fromEntries(names.map((name) => [name, record(name)])), ...options };
  const contact = (id, x, y) => ({ id, x: followsFinger ? 10 : x, y, absoluteX: x, absoluteY: y });
  let now = 0;
  return {
    calls,
    of: (name) => calls.filter((call) => call.name === name),
    wait: (ms) => (now += ms),
    land: (id, x, y) => landFinger(hand, contact(id, x, y), now),
    move: (id, x, y) => moveFinger(hand, contact(id, x, y), (now += 16), on),
    lift: (id) => removeFinger(hand, id, true, now, on),
  };
}

test('a trembling thumb, put down and lifted at any moment, changes nothing about a drag', () => {
  const step = fc.nat(9);
  const tremble = fc.integer({ min: -SLOP_DP / 2, max: SLOP_DP / 2 });
  fc.assert(
    fc.property(step, step, fc.array(tremble, { minLength: 20, maxLength: 20 }), (downAt, heldFor, trembles) => {
      const view = surface();
      view.land(1, 300, 200);
      for (let at = 0; at < 10; at++) {
        if (at === downAt) view.land(0, 4, 300);
        view.move(0, 4 + trembles[at], 300 + trembles[at + 10]);
        if (at === downAt + heldFor) view.lift(0);
        view.move(1, 290 - 10 * at, 200);
      }
      view.lift(1);
      view.lift(0);
      const moved = view.of('onDrag').reduce((sum, { value }) => sum + value.changeX, 0);
      const ends = view
        .of('onDragEnd')
        .map(({ value, isLifted }) => [value.translationX, value.translationY, isLifted]);
      assert.deepEqual([moved, ends, view.of('onPinch')], [-100, [[-100, 0, true]], []]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a thumb that slid and then came to rest hands the drag over', () => {
  const view = surface();
  view.land(0, 4, 300);
  view.move(0, 30, 300);
  view.wait(1000);
  view.land(1, 200, 100);
  view.move(1, 250, 100);
  view.lift(0);
  view.lift(1);
  const ends = view.of('onDragEnd').map(({ value, isLifted }) => [value.x, isLifted]);
  assert.deepEqual(ends, [
    [30, false],
    [250, true],
  ]);
});

test('two moving fingers pinch, beside a resting third, and the last one left flicks nothing', () => {
  const view = surface();
  view.land(0, 4, 300);
  view.land(1, 170, 200);
  view.land(2, 230, 200);
  for (const half of [50, 100]) {
    view.move(1, 200 - half, 200);
    view.move(2, 200 + half, 200);
  }
  for (const id of [1, 2, 0]) view.lift(id);
  assert.equal(view.of('onPinch').at(-1).value, 2);
  assert.deepEqual(
    view.of('onDragEnd').map(({ isLifted }) => isLifted),
    [false],
  );
});

test('a sideways drag leaves alone a finger that set off downwards', () => {
  const view = surface({ axis: 'x' });
  view.land(0, 100, 100);
  view.move(0, 105, 130);
  view.move(0, 200, 130);
  assert.deepEqual(view.calls, []);
});

test('a flick has the finger’s speed, and a finger that stopped first has none', () => {
  const speeds = [0, 500].map((pause) => {
    const view = surface();
    view.land(0, 0, 0);
    for (let x = 16; x <= 320; x += 16) view.move(0, x, 0);
    view.wait(pause);
    view.lift(0);
    return Math.round(view.of('onDragEnd')[0].value.velocityX / 10) * 10;
  });
  assert.deepEqual(speeds, [1000, 0]);
});

test('a view that moves with the finger is still dragged the whole way', () => {
  const view = surface({}, true);
  view.land(0, 100, 0);
  view.move(0, 200, 0);
  const { x, translationX } = view.of('onDrag')[0].value;
  assert.deepEqual([x, translationX], [10, 100]);
});
