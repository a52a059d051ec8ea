import assert from 'node:assert/strict';
import test from 'node:test';
import { onSpareFrame } from './spareFrame.web';

/** The number of the frame after which a job runs, when frames take this long to draw. */
async function frameOfJob(t, drawingMs) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const asked = [];
  globalThis.requestAnimationFrame = (callback) => asked.push(callback);
  let [frame, ranAfter] = [0, undefined];
  t.mock.method(performance, 'now', () => frame * 100 + drawingMs);
  onSpareFrame(() => (ranAfter = frame));
  while (asked.length > 0) {
    asked.shift()(++frame * 100);
    t.mock.timers.tick(1);
    await new Promise(setImmediate);
  }
  return ranAfter;
}

test('a job follows the next frame if that left room', async (t) => assert.equal(await frameOfJob(t, 3), 1));

test('a job lets one busy frame pass, and no more', async (t) => assert.equal(await frameOfJob(t, 20), 2));
