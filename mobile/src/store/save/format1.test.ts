import assert from 'node:assert/strict';
import { test } from 'node:test';
import fixture from '../../../test/fixtures/saveFormat1.json';
import { Phone } from '../../../test/headless/phone';
import { possessions, sample } from '../../../test/headless/possessions';

// The fixture is the storage of the first release after two days of play. Families hold such saves: never edit it.
function phoneWithFixture() {
  const phone = new Phone();
  phone.disk = new Map(Object.entries(fixture));
  phone.time = Date.parse('2026-12-01T10:30:00Z');
  return phone;
}

/** `value` without the fields that `shape` lacks, which later versions add. */
function cutTo(value, shape) {
  if (typeof shape !== 'object' || shape === null || Array.isArray(shape)) return value;
  return Object.fromEntries(Object.keys(shape).map((key) => [key, cutTo(value?.[key], shape[key])]));
}

const PARTS = {
  progress: ['progress', 'progressPart'],
  settings: ['settings', 'settingsPart'],
  sky: ['sky', 'savedSkyPart'],
  downloads: ['books', 'downloadsPart'],
  bookmarks: ['books', 'bookmarksPart'],
};

for (const [name, [store, exported]] of Object.entries(PARTS)) {
  test(`every field of a format 1 ${name} record is read`, async () => {
    const part = phoneWithFixture().start()(`@/store/${store}`)[exported];
    await part.load();
    const { data } = JSON.parse(fixture[`space-visitors/${name}`]);
    assert.deepEqual(cutTo(part.useValue.getState(), data), data);
  });
}

test('a child with a format 1 save plays on: the day’s story is spent, and the next day’s is added to the rest', async () => {
  process.env.TZ = 'UTC';
  const phone = phoneWithFixture();
  const app = await phone.launch();
  const before = { chapters: ['fox-2', 'tiger-2'], heroes: ['fox', 'tiger', 'whale'], follows: ['2'] };
  assert.deepEqual(await possessions(app), { ...before, journal: ['1', '2', '3'] });
  const { visitor } = app.useJournal.getState().find((entry) => entry.refId === '2');
  assert.deepEqual([visitor.childName, visitor.lunarDist], ['Bongo the Fox', 0.5]);

  const fox = sample('fox');
  await app.greet(fox);
  assert.equal(app.useCatch.getState().outcome.kind, 'tomorrow');
  await phone.wait(24 * 3_600_000);
  await app.greet(fox);
  assert.deepEqual(await possessions(await phone.launch()), {
    ...before,
    chapters: ['fox-2', 'fox-3', 'tiger-2'],
    journal: ['1', '2', '3', fox.id].sort(),
  });
});
