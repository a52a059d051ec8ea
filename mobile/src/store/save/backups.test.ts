import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { chaptersOf, DAY_MS, freeSecondsLeft, SHIELD_LEVELS } from '@space-visitors/domain';
import { Phone, PLUS } from '../../../test/headless/phone';
import { familyPossessions, sample } from '../../../test/headless/possessions';
import { openBackup } from './backupFile';

process.env.TZ = 'UTC';
const [fox, tiger, whale] = ['fox', 'tiger', 'whale'].map(sample);

/** Two children on a phone with Plus, whose gate has just had a wrong answer. */
async function oldPhone() {
  const phone = Object.assign(new Phone(), { plan: PLUS });
  const app = await phone.launch();
  await phone.child.catchVisitor(fox);
  await phone.child.toggleFollow(fox);
  await phone.child.saveNudges(SHIELD_LEVELS[0], SHIELD_LEVELS[0].visitors);
  phone.child.meterShield(() => {})();
  phone.child.setBookmark({ animal: 'fox', index: 2 }, 3);
  phone.child.setReadToMe(true);
  await phone.child.loadJournal();
  await phone.child.decorateEntry(phone.child.useJournal.getState()[0], 'crown');
  await app.addExplorer();
  await app.pickExplorer(2);
  await phone.child.catchVisitor(tiger);
  await app.changeSettings({ language: 'ko', soundOn: false });
  app.submitGateAnswer([12, 6], 0);
  await phone.wait();
  return phone;
}

async function phoneWithWhale() {
  const phone = new Phone();
  await phone.launch();
  await phone.child.catchVisitor(whale);
  await phone.wait();
  return phone;
}

const backupOf = async (phone) => openBackup(await phone.app.makeBackup());

test('both children arrive whole on an empty device, with the settings but not the plan or the gate', async () => {
  const old = await oldPhone();
  assert.doesNotMatch(await old.app.makeBackup(), /gate|plus|expires/i);
  const backup = await backupOf(old);
  const phone = new Phone();
  assert.equal(await (await phone.launch()).restoreBackup(backup), true);
  const app = await phone.launch();
  assert.deepEqual(await familyPossessions(phone), await familyPossessions(old));
  assert.deepEqual(await backupOf(phone), backup);
  assert.deepEqual([app.useSettings.getState().language, app.useSettings.getState().gateMisses], ['ko', 0]);
  assert.equal(app.isPlusNow(), false);
  assert.ok(![...phone.disk.keys()].some((key) => key.includes('restoring')));

  await phone.child.catchVisitor(whale);
  assert.equal(phone.child.useCatch.getState().outcome.kind, 'tomorrow');
});

test('an old backup relocks no chapter and refunds no quota, and restoring it twice adds nothing', async () => {
  const phone = await oldPhone();
  const backup = await backupOf(phone);
  await phone.wait(DAY_MS);
  await phone.app.pickExplorer(1);
  await phone.child.catchVisitor(fox);
  const stop = phone.child.meterShield(() => {});
  await phone.wait(1500);
  stop();
  const now = await backupOf(phone);
  for (let time = 0; time < 2; time++) {
    await phone.app.restoreBackup(backup);
    await phone.launch();
    await familyPossessions(phone);
    assert.deepEqual((await backupOf(phone)).explorers[0], now.explorers[0]);
  }
  assert.equal(freeSecondsLeft(phone.child.useShield.getState(), '2027-01-07'), 59);
});

test('a book that is finished between two devices earns its sticker', async () => {
  const [here, there] = [new Phone(), new Phone()];
  for (const phone of [here, there]) {
    await phone.launch();
    for (let day = 0; day < 4; day++) await phone.child.catchVisitor(fox).then(() => (phone.time += DAY_MS));
  }
  for (const chapter of chaptersOf('fox')) await (chapter.index < 3 ? here : there).child.markRead(chapter);
  await here.app.restoreBackup(await backupOf(there));
  assert.ok(here.child.useJournal.getState().some(({ refId }) => refId === 'book-fox'));
});

test('killed after any write of a restore, the app opens with all of it or none', async () => {
  const backup = await backupOf(await oldPhone());
  const stateOf = async (phone) => [await familyPossessions(phone), phone.app.useSettings.getState()];
  const whole = await phoneWithWhale();
  const before = await stateOf(whole);
  await whole.app.restoreBackup(backup);
  const after = await stateOf(whole);
  assert.deepEqual(after[0][1].chapters, ['fox-2', 'whale-2']);

  const outcomes = new Set();
  for (let writes = 1, wasKilled = true; wasKilled; writes++) {
    const phone = await phoneWithWhale();
    phone.writesLeft = writes;
    void phone.app.restoreBackup(backup);
    await phone.wait();
    wasKilled = !phone.isRunning;
    await phone.launch();
    const found = await stateOf(phone);
    outcomes.add([before, after].findIndex((state) => isDeepStrictEqual(found, state)));
    assert.ok(![...phone.disk.keys()].some((key) => key.includes('restoring')));
  }
  assert.deepEqual([...outcomes], [0, 1]);
});

test('a device with no room refuses a backup, and is left as it was', async () => {
  const phone = await phoneWithWhale();
  const disk = new Map(phone.disk);
  phone.room = phone.roomUsed + 500;
  assert.equal(await phone.app.restoreBackup(await backupOf(await oldPhone())), false);
  assert.deepEqual(phone.disk, disk);
});

test('no backup is made while a Journal month cannot be read', async () => {
  const phone = await oldPhone();
  await phone.launch();
  phone.failsToRead = (key) => key.includes('journal/');
  await assert.rejects(phone.app.makeBackup());
});

test('a file that is not a whole backup is refused by its cause', async () => {
  const text = await (await oldPhone()).app.makeBackup();
  const edited = (changes) => JSON.stringify({ ...JSON.parse(text), ...changes });
  const [first] = JSON.parse(text).explorers;
  const FILES = {
    notBackup: ['A shopping list', '\u0089PNG', 'null', '[]', '{"format":2}', '{"name":', edited({ app: 'other' })],
    cutOff: Array.from({ length: text.length }, (_, length) => text.slice(0, length)),
    newer: [edited({ format: 99, explorers: 'in a new shape' })],
    damaged: [
      text.replace('"settings":', '"settings"'),
      `${text.slice(0, -1)},}`,
      edited({ format: 'two' }),
      edited({ savedAt: 'yesterday' }),
      edited({ explorers: [] }),
      edited({ explorers: [first, first] }),
      edited({ explorers: [{ ...first, number: 5 }] }),
      edited({ explorers: [{ ...first, journal: [[7]] }] }),
      edited({ explorers: [{ ...first, progress: undefined }] }),
    ],
  };
  for (const [fault, files] of Object.entries(FILES))
    for (const file of files) assert.equal(openBackup(file), fault, file);
});

test('a backup that an editor has laid out and saved again is the same backup', async () => {
  const text = await (await oldPhone()).app.makeBackup();
  const laidOut = `\uFEFF${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n');
  assert.deepEqual(openBackup(laidOut), openBackup(text));
  assert.equal(openBackup(laidOut.slice(0, 500)), 'cutOff');
});
