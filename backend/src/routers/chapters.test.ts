import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '@space-visitors/domain';
import { chapterFixture, folderWith, startBackend } from '../../test/harness';

const FOX = chapterFixture('fox', 2);

async function withChapters(t) {
  const chaptersDir = await folderWith(t, { 'fox-2.json': JSON.stringify(FOX), 'bear-3.json': '{"format":1' });
  return { chaptersDir, ...(await startBackend(t, { chaptersDir })) };
}

test('a chapter holds every language and names the one asked for, English by default', async (t) => {
  const backend = await withChapters(t);
  assert.deepEqual(await backend.json('/chapters/fox/2'), FOX);
  const etags = new Set();
  for (const lang of LANGUAGES) {
    const { body, headers } = await backend.get(`/chapters/fox/2?lang=${lang}`);
    assert.deepEqual(JSON.parse(body), { ...FOX, lang });
    etags.add(headers.etag);
  }
  assert.equal(etags.size, LANGUAGES.length);
});

test('an unknown hero or index is 404, and an unknown language 400', async (t) => {
  const backend = await withChapters(t);
  const refusals = {
    404: ['cat/2', 'Fox/2', 'fox/0', 'fox/6', 'fox/02', 'fox/2.json', 'fox', '..%2Ffox/2', 'cat/2?lang=xx'],
    400: ['fox/2?lang=xx', 'fox/2?lang=', 'fox/2?lang=en&lang=fr'],
  };
  for (const [expected, routes] of Object.entries(refusals)) {
    for (const route of routes) {
      const { status, headers, body } = await backend.get(`/chapters/${route}`);
      const seen = [status, headers['cache-control'], Object.keys(JSON.parse(body))];
      assert.deepEqual(seen, [Number(expected), 'no-store', ['message']], route);
    }
  }
});

test('a missing file is 404 and a damaged one 500, until they are packed again', async (t) => {
  const backend = await withChapters(t);
  assert.equal((await backend.get('/chapters/whale/3')).status, 404);
  assert.deepEqual(await backend.json('/chapters/bear/3'), { message: 'Internal Server Error.' });
  assert.match(backend.logs.join('\n'), /bear-3\.json/);
  for (const animal of ['whale', 'bear']) {
    await writeFile(path.join(backend.chaptersDir, `${animal}-3.json`), JSON.stringify(chapterFixture(animal, 3)));
    assert.deepEqual(await backend.json(`/chapters/${animal}/3`), chapterFixture(animal, 3));
  }
});
