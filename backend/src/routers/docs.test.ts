import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ANIMALS } from '@space-visitors/domain';
import { startBackend } from '../../test/harness';

test('the docs page takes every file from the backend itself', async (t) => {
  const backend = await startBackend(t);
  const { body, headers } = await backend.get('/docs');
  assert.match(headers['content-security-policy'], /default-src 'self'/);
  const links = [...String(body).matchAll(/(?:src|href)="([^"]+)"/g)].map(([, link]) => link);
  assert.ok(links.length > 0);
  for (const link of links) {
    assert.match(link, /^\/docs\//);
    assert.equal((await backend.get(link)).status, 200, link);
  }
});

test('the OpenAPI document describes what the routes really send', async (t) => {
  const backend = await startBackend(t);
  const { paths } = await backend.json('/docs/json');
  assert.deepEqual(Object.keys(paths), ['/sky', '/chapters/{animal}/{index}', '/health']);
  assert.deepEqual(paths['/chapters/{animal}/{index}'].get.parameters[0].schema.enum, ANIMALS);
  const { visitors } = paths['/sky'].get.responses[200].content['application/json'].schema.properties;
  await backend.advance();
  const sent = Object.keys((await backend.json('/sky')).visitors[0]);
  assert.deepEqual(Object.keys(visitors.items.properties).sort(), sent.sort());
});
