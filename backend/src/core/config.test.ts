import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from './config';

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
