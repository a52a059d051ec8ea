import { MINUTE_MS } from '@space-visitors/domain';
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import format1 from '../../test/fixtures/skyFormat1.json';
import { folderWith, startBackend, TODAY } from '../../test/harness';
import { SkyFile } from './skyFile';

const DAMAGE = {
  empty: () => '',
  'cut short': (text) => text.slice(0, text.length / 2),
  'of another format': (text) => text.replace('"format":1', '"format":2'),
  'wrong in one figure': (text) => text.replace('"missKm":', '"missKm":-'),
  'waiting for years': (text) => text.replace('"waitMs":', '"waitMs":99999'),
};

for (const [what, damage] of Object.entries(DAMAGE)) {
  test(`a cache file that is ${what} is reported, and replaced after one call`, async (t) => {
    const backend = await startBackend(t);
    await backend.advance();
    const good = await readFile(backend.skyFile, 'utf8');
    await backend.restart(() => writeFile(backend.skyFile, damage(good)));
    await backend.advance();
    assert.ok(backend.logs.some((line) => line.startsWith(`Cannot read ${backend.skyFile}`)));
    assert.equal(await readFile(backend.skyFile, 'utf8'), good);
    assert.equal(backend.standIn.calls.length, 2);
  });
}

test('a file written by version 1.0 opens whole with no call, and its visitors gain paths at the next', async (t) => {
  const dataDir = await folderWith(t, { 'sky.json': JSON.stringify(format1) });
  assert.deepEqual(await new SkyFile(dataDir, assert.fail).read(), format1);
  const backend = await startBackend(t, { dataDir, days: { [TODAY]: [{ id: 1, metres: 150, moons: 12.3 }] } });
  await backend.advance();
  const { day, coming } = await backend.sky();
  assert.deepEqual([day.visitorIds, day.fetchedAt, coming[1].animals], [['2', '1'], format1.fetched.at, ['whale']]);
  assert.equal(backend.standIn.calls.length, 0);
  await backend.advance(50 * MINUTE_MS);
  assert.deepEqual(
    (await backend.sky()).visitors.map((visitor) => 'path' in visitor),
    [false, true],
  );
});

test('with an unwritable data folder the sky is served from memory, and calls stay hourly', async (t) => {
  const backend = await startBackend(t, { dataDir: path.join(await folderWith(t, { file: '' }), 'file/data') });
  await backend.advance();
  await backend.advance(59 * MINUTE_MS);
  assert.equal((await backend.sky()).visitors.length, 11);
  assert.equal(backend.standIn.calls.length, 1);
  assert.match(backend.logs.join('\n'), /Cannot write .*DATA_DIR/);
});

test('a process killed as it starts to write leaves a whole file', async (t) => {
  const backend = await startBackend(t, {
    days: Array.from({ length: 300 }, (_, id) => ({ id, metres: 9, hasOrbit: false })),
  });
  await backend.advance();
  const dataDir = path.dirname(backend.skyFile);
  const file = new SkyFile(dataDir, assert.fail);
  const saved = await file.read();

  const rewriteForEver = `
    const file = new (require(process.argv[1]).SkyFile)(process.argv[2], console.error);
    file.read().then(async (sky) => { for (;;) await file.write(sky); });`;
  const args = ['--require', 'tsx/cjs', '--eval', rewriteForEver, path.join(__dirname, 'skyFile.ts'), dataDir];
  const writer = spawn(process.execPath, args, { stdio: 'inherit' });
  const watcher = watch(dataDir, () => writer.kill('SIGKILL'));
  const [, signal] = await once(writer, 'exit');
  watcher.close();
  assert.equal(signal, 'SIGKILL');
  assert.deepEqual(await file.read(), saved);
});
