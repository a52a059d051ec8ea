import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { addDays, sunBearing } from '@space-visitors/domain';
import { readObject } from '../src/services/feed';
import { tracePath } from '../src/services/paths/tracePath';
import { folderWith, TODAY } from '../test/harness';
import { neowsObject } from './neowsShape';
import { replayedDays } from './replay';

const objects = (date, ids) => ids.map((id) => neowsObject({ id, metres: 50, hasOrbit: false }, date, 'REDACTED'));
const recording = (idsByDate) =>
  JSON.stringify({
    near_earth_objects: Object.fromEntries(Object.entries(idsByDate).map(([date, ids]) => [date, objects(date, ids)])),
  });

test('the fullest recent day becomes today, the others go round it, and every date in them moves', async (t) => {
  const dir = await folderWith(t, {
    'a.json': recording({ '2020-05-01': [1], '2020-05-02': [2, 3, 4], '2020-05-03': [5, 6] }),
    'partial.json': recording({ '2020-05-02': [2] }),
  });
  const objectsOn = await replayedDays(dir, TODAY, () => {});
  for (const [place, ids] of [[5, 6], [2, 3, 4], [1], [5, 6], [2, 3, 4]].entries()) {
    const date = addDays(TODAY, place - 1);
    assert.deepEqual(objectsOn(date), objects(date, ids));
  }
});

test('a recorded orbit is remade to give the same pass today, on the same side of the Sun', async (t) => {
  const rock = { id: 1, metres: 50, moons: 0.4, bearing: 100, clockwise: true, firstObservedOn: '2020-04-29' };
  const recorded = neowsObject(rock, '2020-05-01', 'REDACTED');
  const dir = await folderWith(t, { 'a.json': JSON.stringify({ near_earth_objects: { '2020-05-01': [recorded] } }) });
  const moved = readObject((await replayedDays(dir, TODAY, () => {}))(TODAY)[0], TODAY);
  const { bearing, clockwise } = await tracePath(moved.nasaOrbit, moved);
  const fromSun = (degrees, { approachAt }) => (degrees - sunBearing(Date.parse(approachAt)) + 360) % 360;
  assert.ok(Math.abs(fromSun(bearing, moved) - fromSun(100, readObject(recorded, '2020-05-01'))) < 0.1);
  assert.deepEqual([clockwise, moved.firstObservedOn], [true, addDays(TODAY, -2)]);
});

test('a BOM is read, other files are passed over, and a bad file is named', async (t) => {
  const dir = await folderWith(t, {
    'good.JSON': `\uFEFF${recording({ '2020-05-01': [1] })}`,
    'README.md': 'Notes',
    'cut.json': '{"near_earth',
    'error.json': '{"error":{}}',
  });
  const logs = [];
  const objectsOn = await replayedDays(dir, TODAY, (line) => logs.push(line));
  assert.deepEqual(objectsOn(TODAY), objects(TODAY, [1]));
  assert.deepEqual(logs.slice(0, -1), [
    `Skipped ${path.join(dir, 'cut.json')}: it is not valid UTF-8 JSON.`,
    `Skipped ${path.join(dir, 'error.json')}: it is not a NeoWs feed.`,
  ]);
});

test('a missing folder, or one with no feed, is an error that names it', async (t) => {
  const dir = await folderWith(t, { 'notes.txt': '' });
  for (const folder of [dir, path.join(dir, 'gone')]) {
    await assert.rejects(replayedDays(folder, TODAY, assert.fail), ({ message }) => message.includes(folder));
  }
});
