import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { EXPO_ENV } from '../../scripts/run';
import { dependencies } from '../package.json';

const app = join(__dirname, '..');
const config = JSON.parse(execSync('npx expo config --type introspect --json', { cwd: app, env: EXPO_ENV }).toString());
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function permissionsOfLibrary(name) {
  const folder = require.resolve.paths(name).find((modules) => existsSync(join(modules, name)));
  const file = join(folder, name, 'android/src/main/AndroidManifest.xml');
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...text.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map((match) => match[1]);
}

test('Android asks for nothing beyond the allow-list, the libraries’ own manifests included', () => {
  const listed = manifest['uses-permission'].map(({ $ }) => ({ name: $['android:name'], blocked: $['tools:node'] }));
  const blocked = listed.filter((entry) => entry.blocked === 'remove').map((entry) => entry.name);
  const asked = [...listed.map((entry) => entry.name), ...Object.keys(dependencies).flatMap(permissionsOfLibrary)];
  assert.deepEqual(
    [...new Set(asked)].filter((name) => !blocked.includes(name)).sort(),
    [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  );
  assert.ok(blocked.includes('com.google.android.c2dm.permission.RECEIVE'), 'push is blocked');
});

test('Android allows no plain HTTP and runs no service of its own', () => {
  const [application] = manifest.application;
  assert.equal(application.$['android:usesCleartextTraffic'], undefined);
  assert.deepEqual(application.service ?? [], []);
});

test('iOS asks for no permission, entitlement or background mode, and allows plain HTTP only nearby', () => {
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes|FileSharing/.test(key)),
    [],
  );
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the icon, the splash and every other picture that the config names is built', () => {
  const pictures = new Set(readFileSync(join(app, 'app.json'), 'utf8').match(/generated\/icons\/\w+\.png/g));
  assert.ok(pictures.has('generated/icons/icon.png') && pictures.has('generated/icons/splash.png'));
  for (const picture of pictures) assert.equal(readFileSync(join(app, picture), 'latin1').slice(1, 4), 'PNG', picture);
});
