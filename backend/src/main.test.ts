import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { utcDate } from '@space-visitors/domain';
import { startStandIn } from '../standin';
import { neowsObject } from '../standin/neowsShape';
import { folderWith, KEY, until } from '../test/harness';

function run(t, entry, env, args = []) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', path.join(__dirname, entry), ...args], {
    env: { ...process.env, NODE_TEST_CONTEXT: undefined, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  t.after(() => child.kill('SIGKILL'));
  const program = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    async url() {
      await until(() => / is at \S+\n/.test(program.output) || child.exitCode !== null);
      return / is at (\S+)/.exec(program.output)?.[1] ?? assert.fail(program.output);
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (program.output += text));
  return program;
}

async function settings(t) {
  const standIn = await startStandIn();
  t.after(standIn.close);
  return { standIn, env: { NEOWS_BASE_URL: standIn.url, NASA_API_KEY: KEY, DATA_DIR: await folderWith(t) } };
}

const todaysSky = async (url, headers) => (await fetch(`${url}/sky?date=${utcDate(Date.now())}`, { headers })).json();

test('it serves the sky, prints nothing about the device or the key, and ends cleanly on SIGTERM', async (t) => {
  const program = run(t, 'main.ts', (await settings(t)).env);
  const url = await program.url();
  const device = { 'user-agent': 'marker-phone', 'x-forwarded-for': '203.0.113.7', cookie: 'id=marker' };
  assert.equal((await todaysSky(url, device)).day.source, 'live');
  for (const route of ['/marker', '/sky?date=marker', '/%marker']) await fetch(url + route, { headers: device });
  program.child.kill('SIGTERM');
  assert.equal(await program.exitCode, 0);
  assert.match(program.output, /Using a personal NASA key/);
  assert.doesNotMatch(program.output.replace(url, ''), new RegExp(`marker|203\\.0|127\\.0|${KEY}`));
});

test('SIGINT ends it cleanly while NASA is stalling', async (t) => {
  const { standIn, env } = await settings(t);
  standIn.setFault('stall');
  const program = run(t, 'main.ts', env);
  await program.url();
  await until(() => standIn.calls.length === 1);
  program.child.kill('SIGINT');
  assert.equal(await program.exitCode, 0);
});

test('a bad setting or a port in use stops start-up with its name, before NASA is called', async (t) => {
  const { standIn, env } = await settings(t);
  for (const PORT of ['eighty', new URL(standIn.url).port]) {
    const program = run(t, 'main.ts', { ...env, PORT });
    assert.equal(await program.exitCode, 1);
    assert.match(program.output, /^.*PORT.*\n$/);
  }
  assert.equal(standIn.calls.length, 0);
});

test('the demo says what it is, replays a relative folder, and leaves the live settings and cache alone', async (t) => {
  const { standIn, env } = await settings(t);
  const feed = { near_earth_objects: { '2020-02-02': [neowsObject({ id: 7, metres: 150 }, '2020-02-02', 'x')] } };
  const INIT_CWD = await folderWith(t, { 'feeds/one.json': JSON.stringify(feed) });
  const program = run(t, '../standin/demo.ts', { ...env, INIT_CWD }, ['--replay', 'feeds']);
  assert.deepEqual((await todaysSky(await program.url())).day.visitorIds, ['7']);
  program.child.kill('SIGTERM');
  assert.equal(await program.exitCode, 0);
  assert.match(program.output, /Demo: a local NeoWs stand-in/);
  assert.deepEqual([await readdir(env.DATA_DIR), standIn.calls], [[], []]);
});

test('the live test, pointed at the stand-in, passes in one call, and fails if the orbits are missing', async (t) => {
  const { standIn, env } = await settings(t);
  const passing = run(t, '../test/live.ts', env);
  assert.deepEqual([await passing.exitCode, standIn.calls.length], [0, 1], passing.output);
  standIn.setDays([{ id: 1, metres: 50, hasOrbit: false }]);
  const failing = run(t, '../test/live.ts', env);
  assert.equal(await failing.exitCode, 1);
  assert.match(failing.output, /Only 0 of 8 have a path/);
});
