import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { ANIMALS, DAY_MS, HOUR_MS, seededRandom } from '@space-visitors/domain';
import fixture from '../../test/fixtures/saveFormat1.json';
import { Phone, PLUS } from '../../test/headless/phone';
import { familyPossessions, sample } from '../../test/headless/possessions';
import { openBackup } from './save/backupFile';

const LIVES = 1000;
const DAYS = 90;
const ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin'];
const CALENDARS = new Map(ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })]));
const CLOCK_ERRORS = [0, 0, 0, -HOUR_MS, -DAY_MS, -7 * DAY_MS, DAY_MS, 365 * DAY_MS];

// The model: the rules said again without the app's code. A child is a value, and each act gives the next one.
const NEWBORN = { gifts: [], heroes: [], follows: [], journal: [] };
const OF_FORMAT_1 = {
  gifts: [
    { animal: 'fox', index: 2, date: '2026-11-30' },
    { animal: 'tiger', index: 2, date: '2026-12-01' },
  ],
  heroes: ['fox', 'tiger', 'whale'],
  follows: ['2'],
  journal: ['1', '2', '3'],
};
const adding = (list, item) => (list.includes(item) ? list : [...list, item].sort());

function afterCatch(child, { id, animal }, date, plus) {
  const caught = { ...child, heroes: adding(child.heroes, animal), journal: adding(child.journal, id) };
  const index = 1 + Math.max(1, ...child.gifts.filter((gift) => gift.animal === animal).map((gift) => gift.index));
  if (index > 5) return [caught, 'book-complete'];
  if (child.gifts.some((gift) => gift.date === date && (!plus || gift.animal === animal))) return [caught, 'tomorrow'];
  return [{ ...caught, gifts: [...child.gifts, { animal, index, date }] }, 'unlocked'];
}

function afterFollow(child, { id }) {
  if (child.follows.includes(id)) return { ...child, follows: child.follows.filter((other) => other !== id) };
  return { ...child, follows: adding(child.follows, id), journal: adding(child.journal, id) };
}

function afterRestore(family, backup) {
  const joined = Object.entries(backup).map(([number, saved]) => {
    const child = family[number] ?? NEWBORN;
    const lists = ['heroes', 'follows', 'journal'].map((list) => [list, saved[list].reduce(adding, child[list])]);
    return [number, { gifts: [...new Set([...child.gifts, ...saved.gifts])], ...Object.fromEntries(lists) }];
  });
  return { ...family, ...Object.fromEntries(joined) };
}

const ownedBy = ({ gifts, ...rest }) => ({
  chapters: gifts.map((gift) => `${gift.animal}-${gift.index}`).reduce(adding, []),
  ...rest,
});
const owns = (family) => Object.fromEntries(Object.entries(family).map(([number, child]) => [number, ownedBy(child)]));

async function live(seed, tally) {
  const random = seededRandom(`life ${seed}`);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const visitors = ANIMALS.map(sample);
  const phone = new Phone();
  phone.isBrowser = seed % 2 === 1;
  const born = Date.parse('2027-01-01T00:00:00Z') + Math.floor(random() * 365) * DAY_MS;
  const isMigrated = random() < 0.3;
  const isShared = random() < 0.5;
  let zone = (process.env.TZ = pick(ZONES));
  let clockError = 0;
  let plusUntil = 0;
  let failureRate = 0;
  let backup;
  phone.failsToWrite = () => random() < failureRate;
  /** Families, from the last that the app called saved to the one on screen. A kill may leave any of them, whole. */
  let unsure = [{ 1: isMigrated ? OF_FORMAT_1 : NEWBORN }];
  const isSaved = () => phone.app.save.useUnsavedRecords.getState().length === 0;
  const mayBeKilled = (chance, writes) =>
    (phone.writesLeft = random() < chance ? 1 + Math.floor(random() * writes) : Infinity);

  async function relaunch() {
    await phone.launch();
    const found = await familyPossessions(phone);
    const survivor = unsure.findLast((family) => isDeepStrictEqual(owns(family), found));
    if (!survivor) assert.deepEqual(found, owns(unsure[0]));
    if (survivor !== unsure.at(-1)) tally.unsavedLost++;
    unsure = [survivor];
    await phone.wait();
  }

  /** Gives false if the app was killed. */
  async function settle() {
    await phone.wait(2000);
    if (!phone.isRunning) {
      tally.killed++;
      await relaunch();
      return false;
    }
    phone.writesLeft = Infinity;
    if (isSaved()) unsure = unsure.slice(-1);
    return true;
  }

  const playing = () => unsure.at(-1)[phone.child.number];
  const becomes = (child) => unsure.push({ ...unsure.at(-1), [phone.child.number]: child });

  async function play() {
    mayBeKilled(failureRate > 0 ? 0.4 : 0.04, 6);
    const [caught, followed] = [pick(visitors), pick(visitors)];
    const date = CALENDARS.get(zone).format(phone.time);
    if (random() < 0.15) {
      becomes(afterFollow(playing(), followed));
      void phone.child.toggleFollow(followed);
    }
    const [child, expected] = afterCatch(playing(), caught, date, phone.time < plusUntil);
    becomes(child);
    void phone.child.catchVisitor(caught);
    if (!(await settle())) return;
    assert.equal(phone.child.useCatch.getState().outcome.kind, expected);
    tally[expected]++;
  }

  async function changeFamily() {
    const family = unsure.at(-1);
    const numbers = Object.keys(family).map(Number);
    const [number, free] = [pick(numbers), [1, 2, 3, 4].find((other) => !(other in family))];
    const roll = random();
    if (roll < 0.7) return phone.app.pickExplorer(number).then(() => phone.wait());
    mayBeKilled(0.3, 8);
    if (roll < 0.93 && free) {
      unsure.push({ ...family, [free]: NEWBORN });
      void phone.app.addExplorer();
      tally.added++;
    } else if (numbers.length > 1) {
      const { [number]: _removed, ...others } = family;
      unsure.push(others);
      void phone.app.removeExplorer(number);
      tally.removed++;
    }
    await settle();
  }

  async function backUpOrRestore() {
    if (!backup) return (backup = { file: openBackup(await phone.app.makeBackup()), family: unsure.at(-1) });
    if (random() < 0.5) {
      phone.disk.clear();
      unsure = [{ 1: NEWBORN }];
      await relaunch();
    }
    mayBeKilled(0.5, 12);
    unsure.push(afterRestore(unsure.at(-1), backup.family));
    void phone.app.restoreBackup(backup.file);
    backup = undefined;
    tally.restored++;
    await settle();
  }

  function damageOneCopy() {
    const progress = `space-visitors/${phone.child.number === 1 ? '' : `explorer-${phone.child.number}/`}progress`;
    const text = phone.disk.get(progress);
    if (!text || !isSaved() || text !== phone.disk.get(`${progress}#copy`)) return;
    const { format, data } = JSON.parse(text);
    const spoilt = { ...data, [pick(Object.keys(data))]: pick([null, 7, 'x', [7]]) };
    const damaged = pick([text.slice(0, text.length / 2), JSON.stringify({ format, data: spoilt })]);
    phone.disk.set(pick([progress, `${progress}#copy`]), damaged);
    tally.damaged++;
  }

  if (isMigrated) {
    phone.disk = new Map(Object.entries(fixture));
    const app = phone.start();
    mayBeKilled(0.7, 8);
    void app.openSave().then(app.catchUp);
    await phone.wait();
    tally.migrated++;
  }
  await relaunch();
  for (let day = 0; day < DAYS; day++) {
    if (random() < 0.02) zone = process.env.TZ = pick(ZONES);
    if (random() < 0.1) clockError = pick(CLOCK_ERRORS);
    phone.time = born + Math.floor((day + random()) * DAY_MS) + clockError;
    failureRate = 0;
    if (random() < 0.03) {
      plusUntil = pick([0, phone.time + 30 * DAY_MS]);
      phone.plan = { ...PLUS, expiresAt: new Date(plusUntil).toISOString() };
      await phone.app.checkEntitlement();
    }
    if (unsure.length === 1 && isShared && random() < 0.15) await changeFamily();
    if (unsure.length === 1 && random() < 0.02) await backUpOrRestore();
    failureRate = random() < 0.15 ? pick([0.3, 1]) : 0;
    while (random() < 0.3) await play();
    if (random() < 0.02) {
      if (random() < 0.7) damageOneCopy();
      await relaunch();
    }
  }
  await relaunch();
}

test(`in ${LIVES} lives of ${DAYS} days, no saved chapter relocks, no quota is passed and nothing is half saved`, async (t) => {
  const events = ['unlocked', 'tomorrow', 'book-complete', 'killed', 'unsavedLost', 'damaged'];
  const tally = Object.fromEntries([...events, 'migrated', 'added', 'removed', 'restored'].map((event) => [event, 0]));
  for (let seed = 0; seed < LIVES; seed++) {
    await live(seed, tally).catch((error) => {
      t.diagnostic(`In life ${seed}`);
      throw error;
    });
  }
  t.diagnostic(JSON.stringify(tally));
  for (const [event, count] of Object.entries(tally)) assert.ok(count > 100, `${event} came only ${count} times`);
});
