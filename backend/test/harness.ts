import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { perLanguage, SkySchema } from '@space-visitors/domain';
import * as v from 'valibot';
import { startServer } from '../src/core/server';
import { startStandIn } from '../standin';
import { rawRequest } from '../standin/rawRequest';

export const KEY = 'secret0key0for0tests';
export const TODAY = '2027-03-10';
export const NOON = Date.parse(`${TODAY}T12:00:00Z`);

/** A temporary folder holding `files`, removed when the test ends. */
export async function folderWith(t, files = {}) {
  const dir = await mkdtemp(path.join(tmpdir(), 'space-visitors-test-'));
  t.after(() => rm(dir, { recursive: true, force: true, maxRetries: 3 }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(dir, name)), { recursive: true });
    await writeFile(path.join(dir, name), content);
  }
  return dir;
}

export function chapterFixture(animal, index) {
  const page = (number) => ({
    picture: `<svg>${'<circle r="4"/>'.repeat(50)}</svg>`,
    text: perLanguage((language) => `${language} ページ ${number}`),
  });
  const title = perLanguage((language) => `${animal} ${index} ${language}`);
  return { format: 1, animal, index, lang: 'en', title, pages: [page(1), page(2)] };
}

export async function until(condition) {
  // The limit only turns a hang into a failure.
  const signal = AbortSignal.timeout(60_000);
  while (!(await condition())) await sleep(2, undefined, { signal });
}

/** The real server on the stand-in, with a clock that the test moves. */
export async function startBackend(t, { days, fault = null, faultScope, ...serverOptions } = {}) {
  let nowMs = NOON;
  let server;
  const now = () => nowMs;
  const logs = [];
  const standIn = await startStandIn({ days, now });
  standIn.setFault(fault, faultScope);
  t.after(() => Promise.all([server?.close(), standIn.close()]));
  const dataDir = serverOptions.dataDir ?? (await folderWith(t));
  const settings = { host: '127.0.0.1', port: 0, nasaApiKey: KEY, neowsBaseUrl: standIn.url, dataDir };
  const start = () =>
    startServer({
      ...settings,
      webDir: path.join(__dirname, 'no-app'),
      now,
      log: (line) => logs.push(line),
      ...serverOptions,
    });
  server = await start();

  const backend = {
    standIn,
    logs,
    skyFile: path.join(dataDir, 'sky.json'),
    url: () => server.url,
    get: (route, headers = {}, method = 'GET') => rawRequest(server.url, { path: route, headers, method }),
    json: async (route) => JSON.parse((await backend.get(route)).body),
    ask: (date = TODAY) => backend.get(`/sky?date=${date}`),
    sky: async (date = TODAY) => v.parse(SkySchema, await backend.json(`/sky?date=${date}`)),
    moveClock: (ms) => void (nowMs += ms),
    /** Moves the clock, has a device ask, and waits for any NASA call that this starts, and for its paths. */
    async advance(ms = 0) {
      nowMs += ms;
      await backend.ask(new Date(nowMs).toISOString().slice(0, 10));
      await server.whenIdle();
    },
    async restart(whileDown = async () => {}, changedSettings = {}) {
      await server.close();
      await whileDown();
      Object.assign(settings, changedSettings);
      server = await start();
    },
  };
  return backend;
}
