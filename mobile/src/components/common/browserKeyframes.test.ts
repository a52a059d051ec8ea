import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browserKeyframes } from './browserKeyframes';

test('keyframes come out one to an offset, in order, with points as pixels', () => {
  const keyframes = {
    'from, to': { transform: [{ translateX: -3 }, { translateY: '5%' }, { scale: 2 }, { rotate: '4deg' }] },
    '12.5%': { opacity: 0 },
  };
  const transform = 'translateX(-3px) translateY(5%) scale(2) rotate(4deg)';
  assert.deepEqual(browserKeyframes({ keyframes, easing: 'ease-in-out' }), [
    { offset: 0, easing: 'ease-in-out', transform },
    { offset: 0.125, easing: 'ease-in-out', opacity: 0 },
    { offset: 1, easing: 'ease-in-out', transform },
  ]);
});
