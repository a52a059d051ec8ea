import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CHAPTER_BYTES } from '@space-visitors/domain';
import { chapterFixture, folderWith, NOON, TODAY } from '../test/harness';
import { startTestStack } from './testStack';

const FOX = chapterFixture('fox', 2);

async function start(t) {
  const chaptersDir = await folderWith(t, { 'fox-2.json': JSON.stringify(FOX) });
  const stack = await startTestStack({ days: [{ id: 1, metres: 150 }], now: () => NOON, chaptersDir });
  t.after(stack.close);
  const chapter = (options) => fetch(`${stack.url}/chapters/fox/2`, options);
  return { stack, chapter, sky: () => fetch(`${stack.url}/sky?date=${TODAY}`, { headers: { 'x-test': 'yes' } }) };
}

test('it passes replies through and records the requests', async (t) => {
  const { stack, sky } = await start(t);
  assert.deepEqual((await (await sky()).json()).day.visitorIds, ['1']);
  assert.deepEqual(
    stack.requests.map(({ method, url, headers }) => [method, url, headers['x-test']]),
    [['GET', `/sky?date=${TODAY}`, 'yes']],
  );
});

test('a fault spoils only its own route, until it is cleared', async (t) => {
  const { stack, sky, chapter } = await start(t);
  const statuses = async () => [(await sky()).status, (await chapter()).status];
  stack.failSky('rate-limit');
  assert.deepEqual(await statuses(), [429, 200]);
  stack.failSky(null);
  stack.failChapters('not-found');
  assert.deepEqual(await statuses(), [200, 404]);
});

test('a download can be cut off, dropped, stalled or oversized', async (t) => {
  const { stack, chapter } = await start(t);
  stack.failChapters('cut-off');
  await assert.rejects((await chapter()).text());
  stack.failChapters('drop');
  await assert.rejects(chapter(), TypeError);
  stack.failChapters('stall');
  await assert.rejects(chapter({ signal: AbortSignal.timeout(50) }), { name: 'TimeoutError' });
  stack.failChapters('oversized');
  const text = await (await chapter()).text();
  assert.ok(text.length > MAX_CHAPTER_BYTES);
  assert.deepEqual(JSON.parse(text), FOX);
});
