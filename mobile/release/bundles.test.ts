import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { EXPO_ENV } from '../../scripts/run';

const app = join(__dirname, '..');
const API_URL = 'https://backend.example';
const NASA_API_KEY = 'a-key-that-must-stay-on-the-server';
// Hermes's compiler ships for no Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

function exportBundles(address) {
  return spawnSync(
    `npx expo export --platform ios --platform android --source-maps --output-dir dist-native ${bytecode}`,
    {
      cwd: app,
      env: { ...EXPO_ENV, NASA_API_KEY, EXPO_PUBLIC_API_URL: address },
      shell: true,
      encoding: 'utf8',
    },
  );
}

for (const address of ['', 'http://backend.example']) {
  test(`a release build with the address "${address}" fails and names the setting`, () => {
    const { status, stderr } = exportBundles(address);
    assert.notEqual(status, 0);
    assert.match(stderr, /A release build needs EXPO_PUBLIC_API_URL/);
  });
}

test('both bundles export, with the backend’s address, no NASA key and no test code', () => {
  const { status, stderr } = exportBundles(API_URL);
  assert.equal(status, 0, stderr);

  for (const platform of ['ios', 'android']) {
    const folder = join(app, 'dist-native/_expo/static/js', platform);
    const [bundle, map] = readdirSync(folder)
      .sort()
      .map((name) => readFileSync(join(folder, name), 'utf8'));
    assert.ok(bundle.includes(API_URL));
    for (const secret of [NASA_API_KEY, 'DEMO_KEY', 'api.nasa.gov']) assert.ok(!bundle.includes(secret), secret);

    const { sources, sourcesContent } = JSON.parse(map);
    const ours = sources
      .map((path, i) => ({ path, code: sourcesContent[i] ?? '' }))
      .filter(({ path }) => /\.tsx?$/.test(path) && !path.includes('node_modules'));
    assert.ok(ours.some(({ path }) => path.endsWith('RadarScreen.tsx')));
    // A way round a quota or the gate would have to come from test code, or hang on one of these.
    const switches = /__DEV__|process\.env\.(?!EXPO_PUBLIC_API_URL)|globalThis|\bglobal\./;
    const suspects = ours.filter(
      ({ path, code }) => /\/(test|e2e|backend)\/|\.test\./.test(path) || switches.test(code),
    );
    assert.deepEqual(
      suspects.map(({ path }) => path),
      [],
    );
  }
});
