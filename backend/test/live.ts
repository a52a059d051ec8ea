// Calls the NeoWs service that the settings name, once. Run it with `npm run test:live`; it is no part of `npm test`.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceAt, orbitOf, SkySchema } from '@space-visitors/domain';
import * as v from 'valibot';
import { loadEnvironment, readConfig } from '../src/core/config';
import { startServer } from '../src/core/server';
import { folderWith } from './harness';

test('NeoWs gives a week of visitors, and at least 97% of them get a path', async (t) => {
  const config = readConfig(loadEnvironment());
  const dataDir = await folderWith(t);
  const backend = await startServer({
    ...config,
    host: '127.0.0.1',
    port: 0,
    dataDir,
    log: (line) => t.diagnostic(line),
  });
  t.after(backend.close);
  await backend.whenIdle();
  const json = async (route) => (await fetch(backend.url + route)).json();

  const { status, paths } = await json('/health');
  assert.equal(status, 'ok', 'The call failed. The lines below give the cause.');
  assert.ok(paths.visitors > 0, 'The week is empty.');
  assert.ok(paths.withPath >= 0.97 * paths.visitors, `Only ${paths.withPath} of ${paths.visitors} have a path.`);

  const sky = v.parse(SkySchema, await json('/sky'));
  for (const visitor of [sky, ...sky.coming].flatMap(({ visitors }) => visitors).filter(orbitOf)) {
    const { moons } = distanceAt(orbitOf(visitor), Date.parse(visitor.approachAt));
    const message = `${visitor.designation} passes at ${visitor.lunarDist} Moons, and a device would work out ${moons}.`;
    assert.ok(Math.abs(moons - visitor.lunarDist) <= Math.max(2, 0.05 * visitor.lunarDist), message);
  }
});
