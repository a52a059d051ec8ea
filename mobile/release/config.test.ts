import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { EXPO_ENV } from '../../scripts/run';

const app = join(__dirname, '..');
const jsonFrom = (command) => JSON.parse(execSync(`npx ${command} --json`, { cwd: app, env: EXPO_ENV }).toString());
const { ios, android } = jsonFrom('expo config --type introspect')._internal.modResults;
const { manifest } = android.manifest;

// Every library that a build links, those that only another library depends on included.
const expoModules = jsonFrom('expo-modules-autolinking resolve --platform android').modules;
const otherModules = jsonFrom('expo-modules-autolinking react-native-config --platform android').dependencies;
const libraryFolders = [
  ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
  ...Object.values(otherModules).map(({ platforms }) => platforms.android.sourceDir),
];

function foundInLibraries(file, pattern) {
  const paths = libraryFolders.map((folder) => join(folder, file)).filter(existsSync);
  return paths.flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]));
}

// Gradle fetches these, so their manifests are not in node_modules. This is one permission of each that is not needed.
const FETCHED_BY_GRADLE = {
  'com.android.installreferrer': 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.firebase': 'com.google.android.c2dm.permission.RECEIVE',
  'me.leolin': 'com.sec.android.provider.badge.permission.WRITE',
};

const listed = manifest['uses-permission'].map(({ $ }) => ({ name: $['android:name'], blocked: $['tools:node'] }));
const blocked = listed.filter((entry) => entry.blocked === 'remove').map((entry) => entry.name);

test('Android asks for nothing beyond the allow-list, the libraries’ own manifests included', () => {
  const asked = [
    ...listed.map((entry) => entry.name),
    ...foundInLibraries('src/main/AndroidManifest.xml', /<uses-permission[^>]*?android:name="([^"]+)"/g),
    ...Object.values(FETCHED_BY_GRADLE),
  ];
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
});

test('Gradle fetches no library from a maker whose permissions have not been looked at', () => {
  const makers = ['build.gradle', 'build.gradle.kts'].flatMap((file) =>
    foundInLibraries(file, /^\s*(?:implementation|api)[\s(]+['"]([\w.-]+):/gm),
  );
  const plainCode =
    /^(androidx\.|org\.(jetbrains|brotli)|com\.(facebook|squareup|google\.(android\.material|code\.gson))|commons-|io\.github\.lukmccall\.pika)/;
  assert.deepEqual(
    [...new Set(makers)].filter((maker) => !plainCode.test(maker)).sort(),
    Object.keys(FETCHED_BY_GRADLE),
  );
});

test('Firebase has no project, and may not fetch a push token by itself', () => {
  assert.doesNotMatch(readFileSync(join(app, 'app.json'), 'utf8'), /googleServicesFile/);
  const settings = manifest.application[0]['meta-data'].map(({ $ }) => `${$['android:name']}=${$['android:value']}`);
  assert.ok(settings.includes('firebase_messaging_auto_init_enabled=false'));
});

test('a phone set to a right-to-left language does not mirror the Reader’s pages or the shield’s lanes', () => {
  const setting = android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');
  assert.equal(setting._, 'false');
  assert.equal(ios.infoPlist.ExpoLocalization_supportsRTL, false);
});

test('Android allows no plain HTTP and runs no service of its own', () => {
  const [application] = manifest.application;
  assert.equal(application.$['android:usesCleartextTraffic'], undefined);
  assert.deepEqual(application.service ?? [], []);
  assert.deepEqual(
    foundInLibraries('src/main/AndroidManifest.xml', /(usesCleartextTraffic|foregroundServiceType)/g),
    [],
  );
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

test('iOS uses the scene life cycle, without which it stops at launch from iOS 27', () => {
  const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = join(dirname(require.resolve('expo/package.json')), 'ios/AppDelegates/ExpoAppSceneDelegate.swift');
  assert.ok(readFileSync(delegate, 'utf8').includes(`@objc(${scene.UISceneDelegateClassName})`));
});

test('an iPhone’s backup holds the save', () => {
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});

test('Android keeps the Activity, and so its voice, through a change of font or display size', () => {
  const handled = manifest.application[0].activity[0].$['android:configChanges'].split('|');
  for (const change of ['fontScale', 'density', 'locale', 'orientation']) assert.ok(handled.includes(change), change);
});

test('Android may not darken the app', () => {
  const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  assert.equal(theme.item.find(({ $ }) => $.name === 'android:forceDarkAllowed')._, 'false');
});

test('Reanimated has the fixes of 4.5.5, and `expo install --fix` leaves it there', () => {
  const { version } = require('react-native-reanimated/package.json');
  assert.ok(version.localeCompare('4.5.5', 'en', { numeric: true }) >= 0, version);
  assert.ok(require('../package.json').expo.install.exclude.includes('react-native-reanimated'));
});
