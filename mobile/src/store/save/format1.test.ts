import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caughtOn, DAY_MS, rowOfEntry } from '@space-visitors/domain';
import played from '../../../test/fixtures/playedFormat1.json';
import fixture from '../../../test/fixtures/saveFormat1.json';
import { Phone } from '../../../test/headless/phone';
import { possessions, sample } from '../../../test/headless/possessions';

// Both fixtures are the first release's storage after real play. Families hold such saves: never edit them.
process.env.TZ = 'UTC';
const phoneWith = (disk, at) =>
  Object.assign(new Phone(), { disk: new Map(Object.entries(disk)), time: Date.parse(at) });
const stored = (name) => JSON.parse(played.localStorage[`space-visitors/${name}`]).data;

/** `value` without the fields that `shape` lacks, which later versions add. */
function cutTo(value, shape) {
  if (typeof shape !== 'object' || shape === null || Array.isArray(shape)) return value;
  return Object.fromEntries(Object.keys(shape).map((key) => [key, cutTo(value?.[key], shape[key])]));
}

test('every field of every format 1 record opens, whichever write of the first launch the app is killed after', async () => {
  const { metAt, unfiled, ...progress } = stored('progress');
  const { guideSeen, ...settings } = stored('settings');
  const expected = {
    progress: { ...progress, heroCaughtAt: metAt, pendingEntries: unfiled },
    settings,
    preferences: { guideSeen },
    shield: stored('shield'),
    entitlement: stored('entitlement'),
    downloads: stored('downloads'),
    bookmark: stored('bookmarks')['fox-2'],
    journal: stored('journal/2027-01'),
    sky: stored('sky').visitors,
  };
  for (let writes = 1, wasKilled = true; wasKilled; writes++) {
    const phone = Object.assign(phoneWith(played.localStorage, played.playedAt), { plan: stored('entitlement') });
    const first = phone.start();
    phone.writesLeft = writes;
    void first.openSave().then(first.catchUp);
    await phone.wait();
    wasKilled = !phone.isRunning;

    const app = await phone.launch();
    const { child } = phone;
    await child.loadJournal();
    const found = {
      progress: child.useProgress.getState(),
      settings: app.useSettings.getState(),
      preferences: child.usePreferences.getState(),
      shield: child.useShield.getState(),
      entitlement: app.useEntitlement.getState(),
      downloads: app.useDownloads.getState(),
      bookmark: child.bookmarkOf({ animal: 'fox', index: 2 }),
      journal: child.useJournal.getState().map(rowOfEntry),
      sky: app.useSky.getState().visitors,
    };
    assert.deepEqual(cutTo(found, expected), expected);
    assert.deepEqual(caughtOn(found.progress, '2027-01-10'), ['2', '1']);
    assert.equal(await app.save.hasDamage(), false);
  }
});

test('a child with a format 1 save plays on: the day’s story is spent, and the next day’s is added to the rest', async () => {
  const phone = phoneWith(fixture, '2026-12-01T10:30:00Z');
  await phone.launch();
  const before = { chapters: ['fox-2', 'tiger-2'], heroes: ['fox', 'tiger', 'whale'], follows: ['2'] };
  assert.deepEqual(await possessions(phone.child), { ...before, journal: ['1', '2', '3'] });
  assert.equal(phone.child.useJournal.getState().find((entry) => entry.refId === '2').visitor.lunarDist, 0.5);

  const fox = sample('fox');
  await phone.child.catchVisitor(fox);
  assert.equal(phone.child.useCatch.getState().outcome.kind, 'tomorrow');
  await phone.wait(DAY_MS);
  await phone.child.catchVisitor(fox);
  await phone.launch();
  assert.deepEqual(await possessions(phone.child), {
    ...before,
    chapters: ['fox-2', 'fox-3', 'tiger-2'],
    journal: ['1', '2', '3', fox.id].sort(),
  });
});
