import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, toggleFollow } from '@space-visitors/domain';
import { Phone } from '../../../test/headless/phone';
import { possessions, sample } from '../../../test/headless/possessions';

const PROGRESS = 'space-visitors/progress';
const [fox, tiger] = ['fox', 'tiger'].map(sample);
const follow = (app, visitor) => app.takeStep((progress, stamp) => toggleFollow(progress, visitor, stamp));

const YESTERDAY = { chapters: ['fox-2'], heroes: ['fox'], follows: [fox.id], journal: [fox.id] };
const WITH_TIGER = {
  chapters: ['fox-2', 'tiger-2'],
  heroes: ['fox', 'tiger'],
  follows: [fox.id],
  journal: [fox.id, tiger.id].sort(),
};

/** A child caught and followed a fox yesterday. */
async function usedPhone() {
  const phone = new Phone();
  const app = await phone.launch();
  await app.greet(fox);
  await follow(app, fox);
  await phone.wait(DAY_MS);
  return phone;
}

const afterRestart = async (phone) => possessions(await phone.launch());

test('killed after any single write of a catch, the app has all of it or none, and the story is given once', async () => {
  let kills = 0;
  for (let writes = 1; ; writes++) {
    const phone = await usedPhone();
    phone.writesLeft = writes;
    void phone.app.greet(tiger);
    await phone.wait();
    if (phone.isRunning) break;
    kills++;
    const found = await afterRestart(phone);
    assert.ok([YESTERDAY, WITH_TIGER].some((whole) => isDeepStrictEqual(found, whole)));
    await phone.app.greet(tiger);
    assert.deepEqual(await afterRestart(phone), WITH_TIGER);
  }
  assert.ok(kills >= 2);
});

test('a catch is on the disk before it is celebrated', async () => {
  const phone = await usedPhone();
  phone.app.useCatch.subscribe(() => phone.kill());
  void phone.app.greet(tiger);
  await phone.wait();
  assert.equal(phone.isRunning, false);
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

test('a Journal entry is never stored without the step that earned it', async () => {
  const phone = await usedPhone();
  let progressWrites = 0;
  // The follow is made while the catch is being written, and its own write fails.
  phone.failsToWrite = (key) => {
    if (key === PROGRESS && ++progressWrites === 1) void follow(phone.app, sample('whale'));
    return key === PROGRESS && progressWrites > 1;
  };
  await phone.app.greet(tiger);
  await phone.wait();
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

test('a second catch while the first is being stored does nothing', async () => {
  const phone = await usedPhone();
  assert.deepEqual(await Promise.all([tiger, sample('whale')].map(phone.app.greet)), [true, false]);
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

test('nothing is written over a save that failed to read, and it opens when the disk recovers', async () => {
  const phone = await usedPhone();
  const disk = new Map(phone.disk);
  phone.failsToRead = (key) => key === PROGRESS;
  await assert.rejects(phone.launch(), /cannot be read/);
  await assert.rejects(phone.app.greet(tiger), /has not been read/);
  await phone.app.flushSave();
  assert.deepEqual(phone.disk, disk);

  phone.failsToRead = () => false;
  await phone.app.progressPart.load();
  assert.deepEqual(await possessions(phone.app), YESTERDAY);
});

test('a Journal month that cannot be read is left alone, and its new entry waits', async () => {
  const phone = await usedPhone();
  phone.failsToRead = (key) => key.includes('journal/');
  await (await phone.launch()).greet(tiger);
  await phone.wait();
  phone.failsToRead = () => false;
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

/** The path to every value in a record, the branches too. */
function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((path) => [key, ...path])]);
}

test('damage to any one value of either copy loses nothing', async () => {
  const phone = await usedPhone();
  phone.failsToWrite = (key) => key.includes('journal/');
  await phone.app.greet(tiger);
  await phone.app.takeStep((progress) => ({
    ...progress,
    missionDoneAt: { 'size-1': '2027-01-07T10:00:00.000Z' },
    quotas: { '2027-01-07': { storyHeroes: ['tiger'], missionsDone: { size: 1, distance: 0, speed: 0 } } },
  }));
  await phone.wait();
  const disk = new Map(phone.disk);
  const progress = phone.app.useProgress.getState();

  for (const key of [PROGRESS, `${PROGRESS}#copy`]) {
    for (const path of pathsIn(JSON.parse(disk.get(key)))) {
      for (const rubbish of [undefined, -1, [], [7]]) {
        const record = JSON.parse(disk.get(key));
        const owner = path.slice(0, -1).reduce((value, step) => value[step], record);
        // An emptied list is a valid one, and so is a table that has lost an entry, or an entry with no visitor.
        if (Array.isArray(owner[path.at(-1)]) && rubbish?.length === 0) continue;
        if (rubbish === undefined && (path.length === 3 || path.at(-1) === 'visitor')) continue;
        owner[path.at(-1)] = rubbish;
        phone.disk = new Map(disk).set(key, JSON.stringify(record));
        assert.deepEqual((await phone.launch()).useProgress.getState(), progress, `${key}: ${path} = ${rubbish}`);
      }
    }
  }
});

test('damage to the same entry of both copies loses only that entry', async () => {
  const phone = await usedPhone();
  const record = JSON.parse(phone.disk.get(PROGRESS));
  record.data.unlockedAt['whale-2'] = 7;
  record.data.missionDoneAt = { 'size-1': '2027-01-06T10:00:00.000Z', 'size-2': 7 };
  for (const key of [PROGRESS, `${PROGRESS}#copy`]) phone.disk.set(key, JSON.stringify(record));
  assert.deepEqual(await afterRestart(phone), YESTERDAY);
  assert.deepEqual(Object.keys(phone.app.useProgress.getState().missionDoneAt), ['size-1']);
});

test('launch mends a damaged copy, so that later damage to the other loses nothing', async () => {
  const phone = await usedPhone();
  for (const key of [PROGRESS, `${PROGRESS}#copy`, PROGRESS]) {
    phone.disk.set(key, phone.disk.get(key).slice(0, 40));
    assert.deepEqual(await afterRestart(phone), YESTERDAY);
  }
});

test('a record with no readable copy is set aside before anything replaces it', async () => {
  const phone = await usedPhone();
  const torn = phone.disk.get(PROGRESS).slice(0, -1);
  for (const key of [PROGRESS, `${PROGRESS}#copy`]) phone.disk.set(key, torn);
  await (await phone.launch()).greet(tiger);
  assert.equal(phone.disk.get(`${PROGRESS}#damaged`), torn);
});

test('on a full disk play goes on, the failure shows, retries slow down, and all is stored once there is room', async () => {
  const phone = await usedPhone();
  let tries = 0;
  phone.failsToWrite = () => ++tries;
  await phone.app.greet(tiger);
  assert.deepEqual(await possessions(phone.app), WITH_TIGER);
  assert.deepEqual(phone.app.useUnsavedParts.getState(), ['progress']);
  await phone.wait(600_000);
  assert.ok(tries > 5 && tries < 30, `${tries} tries in ten minutes`);

  phone.failsToWrite = () => false;
  await phone.wait(60_000);
  assert.deepEqual(phone.app.useUnsavedParts.getState(), []);
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

test('closing the app on a full disk loses nothing that was saved before', async () => {
  const phone = await usedPhone();
  phone.failsToWrite = () => true;
  await phone.app.greet(tiger);
  assert.deepEqual(await afterRestart(phone), YESTERDAY);
});

test('a save from a newer format is left untouched, also when another tab writes it mid-visit', async () => {
  const phone = await usedPhone();
  phone.disk.set(PROGRESS, JSON.stringify({ format: 2, data: {} }));
  const disk = new Map(phone.disk);
  assert.equal(await phone.app.rereadKey(PROGRESS), false);
  await assert.rejects(phone.app.greet(tiger), /has not been read/);
  await assert.rejects(phone.launch(), /format 2/);
  await phone.app.flushSave();
  assert.deepEqual(phone.disk, disk);
});

test('a catch in another tab is taken up, and its story is not given again', async () => {
  const [phone, otherTab] = [await usedPhone(), await usedPhone()];
  otherTab.disk = phone.disk;
  await otherTab.app.greet(tiger);
  await otherTab.wait();
  assert.equal(await phone.app.rereadKey(PROGRESS), true);
  await phone.app.greet(tiger);
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});
