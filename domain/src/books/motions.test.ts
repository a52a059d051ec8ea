import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { ACTION_MOTIONS, actionEndsAt, actionStance, AT_REST, IDLE_MOTIONS, idleStance } from './motions';
import { SceneSchema } from './scene';

function assertAtRest(stance, name) {
  for (const [key, rest] of Object.entries(AT_REST)) {
    const off = key === 'turn' ? stance.turn % 360 : stance[key] - rest;
    assert.ok(Math.abs(off) < 1e-6, `${name} leaves ${key} at ${stance[key]}`);
  }
}

test('every action ends where the still picture has its actor', () => {
  const reach = fc.integer({ min: -600, max: 600 });
  const figures = fc.record({ x: reach, y: reach, turn: reach, scale: fc.nat(4), after: fc.nat(3000) });
  fc.assert(
    fc.property(figures, (given) => {
      for (const [motion, { ms }] of Object.entries(ACTION_MOTIONS)) {
        const action = { motion, ms, sound: null, ...given };
        assertAtRest(actionStance(action, actionEndsAt(action)), motion);
      }
    }),
    { seed: 1 },
  );
});

test('every idle motion loops without a jump', () => {
  for (const motion of Object.keys(IDLE_MOTIONS)) [0, 1].forEach((t) => assertAtRest(idleStance(motion, t), motion));
});

test('a scene from a later release, or one nested without end, leaves its page still', () => {
  const actor = (layers, idle = 'float') => [
    { kind: 'actor', name: 'a', box: [0, 0, 1, 1], pivot: [0, 0], idle, layers },
  ];
  assert.deepEqual(v.parse(SceneSchema, actor([])), actor([]));
  assert.equal(v.parse(SceneSchema, actor([], 'somersault')), undefined);
  assert.equal(
    v.parse(
      SceneSchema,
      Array.from({ length: 5000 }).reduce((inner) => actor(inner), []),
    ),
    undefined,
  );
});
