import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@space-visitors/domain';
import { Phone, PLUS } from '../../../test/headless/phone';
import { possessions, sample } from '../../../test/headless/possessions';

const PROGRESS = 'space-visitors/progress';
const [fox, tiger] = ['fox', 'tiger'].map(sample);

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
  await phone.launch();
  await phone.child.catchVisitor(fox);
  await phone.child.toggleFollow(fox);
  await phone.wait(DAY_MS);
  return phone;
}

async function afterRestart(phone) {
  await phone.launch();
  return possessions(phone.child);
}

test('killed after any single write of a catch, the app has all of it or none, and the story is given once', async () => {
  let kills = 0;
  for (let writes = 1; ; writes++) {
    const phone = await usedPhone();
    phone.writesLeft = writes;
    void phone.child.catchVisitor(tiger);
    await phone.wait();
    if (phone.isRunning) break;
    kills++;
    const found = await afterRestart(phone);
    assert.ok([YESTERDAY, WITH_TIGER].some((whole) => isDeepStrictEqual(found, whole)));
    await phone.child.catchVisitor(tiger);
    assert.deepEqual(await afterRestart(phone), WITH_TIGER);
  }
  assert.ok(kills >= 2);
});

test('a catch is on the disk before it is celebrated', async () => {
  const phone = await usedPhone();
  phone.child.useCatch.subscribe(() => phone.kill());
  void phone.child.catchVisitor(tiger);
  await phone.wait();
  assert.equal(phone.isRunning, false);
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

test('a Journal entry is never stored without the catch that earned it', async () => {
  const phone = await usedPhone();
  let progressWrites = 0;
  // The follow is made while the catch is being written, and its own write fails.
  phone.failsToWrite = (key) => {
    if (key === PROGRESS && ++progressWrites === 1) void phone.child.toggleFollow(sample('whale'));
    return key === PROGRESS && progressWrites > 1;
  };
  await phone.child.catchVisitor(tiger);
  await phone.wait();
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

test('a second catch while the first is being stored does nothing', async () => {
  const phone = await usedPhone();
  assert.deepEqual(await Promise.all([tiger, sample('whale')].map(phone.child.catchVisitor)), [true, false]);
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

test('making the stores touches nothing, and nothing is written over a save that failed to read', async () => {
  const phone = await usedPhone();
  const disk = new Map(phone.disk);
  phone.failsToRead = phone.fetch = () => assert.fail('Something was started');
  phone.start();
  await phone.wait(DAY_MS);

  phone.failsToRead = (key) => key === PROGRESS;
  await assert.rejects(phone.launch(), /unreadable/);
  await assert.rejects(phone.child.catchVisitor(tiger), /has not been read/);
  await phone.app.save.flush();
  assert.deepEqual(phone.disk, disk);

  phone.failsToRead = () => false;
  assert.equal(await phone.app.openSave(), 'ready');
  assert.deepEqual(await possessions(phone.child), YESTERDAY);
});

test('a Journal month that cannot be read is left alone, and its new entry waits', async () => {
  const phone = await usedPhone();
  phone.failsToRead = (key) => key.includes('journal/');
  await phone.launch();
  await phone.child.catchVisitor(tiger);
  await phone.wait();
  phone.failsToRead = () => false;
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

/** The path to every value in a record, the branches too. */
function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((path) => [key, ...path])]);
}

test('a bad value anywhere in one copy loses nothing, and that text is kept', async () => {
  const phone = await usedPhone();
  const disk = new Map(phone.disk);
  const progress = phone.child.useProgress.getState();

  for (const key of [PROGRESS, `${PROGRESS}#copy`]) {
    for (const path of pathsIn(JSON.parse(disk.get(key)))) {
      const record = JSON.parse(disk.get(key));
      path.slice(0, -1).reduce((value, step) => value[step], record)[path.at(-1)] = -1;
      phone.disk = new Map(disk).set(key, JSON.stringify(record));
      await phone.launch();
      assert.deepEqual(phone.child.useProgress.getState(), progress, `${key}: ${path}`);
      assert.equal(phone.disk.get(`${PROGRESS}#replaced`), JSON.stringify(record));
      assert.equal(await phone.app.save.hasDamage(), false);
    }
  }
});

test('a Journal month that no longer fits its schema is kept, and the grown-up is told', async () => {
  const phone = await usedPhone();
  const month = 'space-visitors/journal/2027-01';
  const { format, data } = JSON.parse(phone.disk.get(month));
  const text = JSON.stringify({ format, data: [...data, ['another column', ...data[0]]] });
  for (const key of [month, `${month}#copy`]) phone.disk.set(key, text);
  await phone.launch();
  await phone.child.catchVisitor(tiger);
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
  assert.equal(phone.disk.get(`${month}#damaged`), text);
  assert.equal(await phone.app.save.hasDamage(), true);
});

test('damage to the same entry of both copies loses only that entry', async () => {
  const phone = await usedPhone();
  const record = JSON.parse(phone.disk.get(PROGRESS));
  record.data.unlockedAt['whale-2'] = 7;
  record.data.missionDoneAt = { 'size-1': '2027-01-06T10:00:00.000Z', 'size-2': 7 };
  for (const key of [PROGRESS, `${PROGRESS}#copy`]) phone.disk.set(key, JSON.stringify(record));
  assert.deepEqual(await afterRestart(phone), YESTERDAY);
  assert.deepEqual(Object.keys(phone.child.useProgress.getState().missionDoneAt), ['size-1']);
});

test('launch mends a damaged copy, so that later damage to the other loses nothing', async () => {
  const phone = await usedPhone();
  for (const key of [PROGRESS, `${PROGRESS}#copy`, PROGRESS]) {
    phone.disk.set(key, phone.disk.get(key).slice(0, 40));
    assert.deepEqual(await afterRestart(phone), YESTERDAY);
  }
});

test('each text with no readable copy is set aside before anything replaces it', async () => {
  const phone = await usedPhone();
  const torn = [-1, -2].map((end) => phone.disk.get(PROGRESS).slice(0, end));
  for (const text of torn) {
    for (const key of [PROGRESS, `${PROGRESS}#copy`]) phone.disk.set(key, text);
    phone.failsToWrite = (key) => key.includes('#damaged');
    await phone.launch();
    await phone.child.catchVisitor(tiger);
    assert.equal(phone.disk.get(PROGRESS), text);
    phone.failsToWrite = () => false;
    await phone.wait(60_000);
    assert.notEqual(phone.disk.get(PROGRESS), text);
  }
  assert.deepEqual(
    ['#damaged', '#damaged-2'].map((suffix) => phone.disk.get(PROGRESS + suffix)),
    torn,
  );
});

test('with storage full, catches are saved at the cost of spare copies first, then of the old sky', async () => {
  const phone = await usedPhone();
  const SKY = 'space-visitors/sky';
  phone.disk.set(SKY, 'x'.repeat(20_000));
  phone.disk.set('space-visitors/journal/2020-01', ' '.repeat(3000) + '{"format":1,"data":[]}');
  phone.disk.set('space-visitors/journal/2020-01#copy', phone.disk.get('space-visitors/journal/2020-01'));
  phone.room = phone.roomUsed;
  await phone.child.catchVisitor(tiger);
  await phone.wait();
  assert.ok(phone.disk.has(SKY));
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);

  for (let id = 100; id < 140; id++) {
    await phone.child.catchVisitor({ ...tiger, id: String(id) });
    await phone.wait();
    assert.deepEqual(phone.app.save.useUnsavedRecords.getState(), []);
  }
  assert.equal(phone.disk.has(SKY), false);
  assert.equal((await afterRestart(phone)).journal.length, 42);
});

test('setting the clock back loses no decoration', async () => {
  const phone = await usedPhone();
  phone.plan = PLUS;
  await phone.launch();
  const decorate = async (decoration) => {
    await phone.child.loadJournal();
    await phone.child.decorateEntry(phone.child.useJournal.getState()[0], decoration);
  };
  const decorations = async () => {
    await afterRestart(phone);
    return phone.child.useJournal.getState().map(({ decorationId }) => decorationId);
  };
  await decorate('crown');
  phone.time -= 40 * DAY_MS;
  await phone.child.catchVisitor(fox);
  assert.deepEqual(await decorations(), ['crown']);
  await decorate('crown');
  assert.deepEqual(await decorations(), [null]);
});

test('on a full disk play goes on, the failure shows, retries slow down, and all is stored once there is room', async () => {
  const phone = await usedPhone();
  let tries = 0;
  phone.failsToWrite = (key) => (key === PROGRESS ? ++tries : true);
  await phone.child.catchVisitor(tiger);
  assert.deepEqual(await possessions(phone.child), WITH_TIGER);
  assert.deepEqual(phone.app.save.useUnsavedRecords.getState(), ['progress']);
  await phone.wait(600_000);
  assert.ok(tries > 5 && tries < 90, `${tries} tries in ten minutes`);

  phone.failsToWrite = () => false;
  await phone.wait(60_000);
  assert.deepEqual(phone.app.save.useUnsavedRecords.getState(), []);
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

test('closing the app on a full disk loses nothing that was saved before', async () => {
  const phone = await usedPhone();
  phone.failsToWrite = () => true;
  await phone.child.catchVisitor(tiger);
  assert.deepEqual(await afterRestart(phone), YESTERDAY);
});

test('a save from a newer format is left untouched, also when another tab writes it mid-visit', async () => {
  const phone = await usedPhone();
  phone.disk.set(PROGRESS, JSON.stringify({ format: 99, data: {} }));
  const disk = new Map(phone.disk);
  await phone.child.catchVisitor(tiger);
  assert.equal(phone.app.save.useIsNewer.getState(), true);
  await assert.rejects(phone.launch(), /newer-save/);
  await phone.app.save.flush();
  assert.deepEqual(phone.disk, disk);
});

async function twoTabs() {
  const [phone, otherTab] = [await usedPhone(), new Phone()];
  Object.assign(otherTab, { disk: phone.disk, time: phone.time, isBrowser: true });
  await otherTab.launch();
  return [phone, otherTab];
}

test('a catch in another tab is taken up, and its story is not given again', async () => {
  const [phone, otherTab] = await twoTabs();
  await otherTab.child.catchVisitor(tiger);
  await otherTab.wait();
  await phone.app.save.reread(PROGRESS);
  await phone.child.catchVisitor(tiger);
  assert.equal(phone.child.useCatch.getState().outcome.kind, 'tomorrow');
  assert.deepEqual(await afterRestart(phone), WITH_TIGER);
});

for (const seesOther of [true, false]) {
  test(`two tabs catching at once lose nothing, ${seesOther ? 'one' : 'neither'} seeing the other’s write`, async () => {
    const [phone, otherTab] = await twoTabs();
    const whale = sample('whale');
    const before = phone.disk.get(PROGRESS);
    await phone.child.catchVisitor(tiger);
    await phone.wait();
    // Tabs on plain http cannot take turns, and one can be slow to see what another has put in localStorage.
    if (!seesOther) phone.disk.set(PROGRESS, before);
    await otherTab.child.catchVisitor(whale);
    await otherTab.wait();
    if (!seesOther) await phone.app.save.reread(PROGRESS);
    assert.deepEqual(await afterRestart(phone), {
      chapters: [...WITH_TIGER.chapters, ...(seesOther ? [] : ['whale-2'])],
      heroes: [...WITH_TIGER.heroes, 'whale'],
      follows: [fox.id],
      journal: [...WITH_TIGER.journal, whale.id].sort(),
    });
  });
}
