import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { folderWith } from '../../test/harness';
import { describeKey, loadEnvironment, readConfig } from './config';

const ROOT = path.resolve(__dirname, '../../..');

test('missing and empty settings take their defaults', () => {
  const defaults = {
    port: 8000,
    host: '127.0.0.1',
    nasaApiKey: 'DEMO_KEY',
    neowsBaseUrl: 'https://api.nasa.gov',
    dataDir: path.join(ROOT, 'data'),
  };
  assert.deepEqual(readConfig({}), defaults);
  assert.deepEqual(readConfig({ PORT: '', HOST: ' ', NASA_API_KEY: '', NEOWS_BASE_URL: '', DATA_DIR: '' }), defaults);
});

test('settings are read without stray spaces or a closing slash', () => {
  const env = {
    PORT: '0',
    HOST: '::1',
    NASA_API_KEY: ' abc\r',
    NEOWS_BASE_URL: 'http://localhost:9/n/',
    DATA_DIR: 'x',
  };
  assert.deepEqual(readConfig(env), {
    port: 0,
    host: '::1',
    nasaApiKey: 'abc',
    neowsBaseUrl: 'http://localhost:9/n',
    dataDir: path.join(ROOT, 'x'),
  });
});

const BAD_VALUES = {
  PORT: ['eighty', '-1', '65536', '80.5', '8e3'],
  HOST: ['http://localhost', 'localhost:8000', '127.0.0.300'],
  NASA_API_KEY: ['two words', '"quoted"', 'api_key=abc'],
  NEOWS_BASE_URL: ['localhost', 'ftp://localhost', 'http://localhost?api_key=abc', 'http://me:pw@localhost'],
  DATA_DIR: [__filename],
};

for (const [name, values] of Object.entries(BAD_VALUES)) {
  test(`a bad ${name} is refused by name, and its value is not shown`, () => {
    for (const value of values) {
      assert.throws(
        () => readConfig({ [name]: value }),
        ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value),
        value,
      );
    }
  });
}

test('several bad settings are named together', () => {
  assert.throws(() => readConfig({ PORT: 'x', HOST: '?' }), /PORT must be.*\nHOST must be/);
});

async function settingsIn(t, content) {
  return loadEnvironment(path.join(await folderWith(t, { '.env': content }), '.env'));
}

test('a .env gives its setting as editors and people really write it', async (t) => {
  const lines = [
    '\uFEFFA_KEY=abc',
    'B=1\n   \nA_KEY=abc',
    'A_KEY\t=\tabc\t',
    '# note\r\nexport A_KEY = "abc" # mine\r\n',
  ];
  for (const content of lines) assert.equal((await settingsIn(t, content)).A_KEY, 'abc', content);
});

test('the real environment wins over .env', async (t) => {
  assert.equal((await settingsIn(t, 'PATH=elsewhere')).PATH, process.env.PATH);
});

test('a .env saved as UTF-16 is refused with the cause', async (t) => {
  await assert.rejects(settingsIn(t, Buffer.from('\uFEFFNASA_API_KEY=abc', 'utf16le')), /Save it as UTF-8/);
});

test('the kind of key is told, and never a personal key itself', () => {
  assert.match(describeKey(readConfig({})), /shared DEMO_KEY/);
  assert.equal(describeKey(readConfig({ NASA_API_KEY: 'abc' })), 'Using a personal NASA key.');
});
