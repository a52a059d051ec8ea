import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { ANIMALS, DAY_MS, HOUR_MS, NO_ENTITLEMENT, seededRandom, toggleFollow } from '@space-visitors/domain';
import { Phone } from '../../test/headless/phone';
import { possessions, sample } from '../../test/headless/possessions';

const LIVES = 1000;
const DAYS = 90;
const ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin'];
const CALENDARS = new Map(ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })]));
const CLOCK_ERRORS = [0, 0, 0, -HOUR_MS, -DAY_MS, -7 * DAY_MS, DAY_MS, 365 * DAY_MS];
const PROGRESS = 'space-visitors/progress';

// The model: the rules said again without the app's code. A child is a value, and each step gives the next one.
const NEWBORN = { gifts: [], heroes: [], follows: [], journal: [] };
const adding = (list, item) => (list.includes(item) ? list : [...list, item].sort());

function afterCatch(child, { id, animal }, date, plus) {
  const met = { ...child, heroes: adding(child.heroes, animal), journal: adding(child.journal, id) };
  const index = 2 + child.gifts.filter((gift) => gift.animal === animal).length;
  if (index > 5) return [met, 'book-complete'];
  if (child.gifts.some((gift) => gift.date === date && (!plus || gift.animal === animal))) return [met, 'tomorrow'];
  return [{ ...met, gifts: [...child.gifts, { animal, index, date }] }, 'unlocked'];
}

function afterFollow(child, { id }) {
  if (child.follows.includes(id)) return { ...child, follows: child.follows.filter((other) => other !== id) };
  return { ...child, follows: adding(child.follows, id), journal: adding(child.journal, id) };
}

const owns = ({ gifts, ...rest }) => ({
  chapters: gifts.map((gift) => `${gift.animal}-${gift.index}`).sort(),
  ...rest,
});

async function live(seed, tally) {
  const random = seededRandom(`life ${seed}`);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const visitors = ANIMALS.map(sample);
  const phone = new Phone();
  const born = Date.parse('2027-01-01T00:00:00Z') + Math.floor(random() * 365) * DAY_MS;
  let zone = (process.env.TZ = pick(ZONES));
  let clockError = 0;
  let plusUntil = 0;
  let failureRate = 0;
  phone.failsToWrite = () => random() < failureRate;
  /** From the last state that the app called saved, to the one on screen. A kill may leave any of them, whole. */
  let unsure = [NEWBORN];

  function notePlan() {
    const plan = { plus: true, plan: 'monthly', expiresAt: new Date(plusUntil).toISOString() };
    void phone.app.entitlementPart.update(() => ({ ...NO_ENTITLEMENT, ...plan }));
  }

  async function relaunch() {
    const found = await possessions(await phone.launch());
    const survivor = unsure.findLast((child) => isDeepStrictEqual(owns(child), found));
    if (!survivor) assert.deepEqual(found, owns(unsure[0]));
    if (survivor !== unsure.at(-1)) tally.unsavedStepsLost++;
    unsure = [survivor];
    notePlan();
    await phone.wait();
  }

  function catchOne() {
    const visitor = pick(visitors);
    const date = CALENDARS.get(zone).format(phone.time);
    const [child, kind] = afterCatch(unsure.at(-1), visitor, date, phone.time < plusUntil);
    unsure.push(child);
    void phone.app.greet(visitor);
    return kind;
  }

  function follow() {
    const visitor = pick(visitors);
    unsure.push(afterFollow(unsure.at(-1), visitor));
    void phone.app.takeStep((progress, stamp) => toggleFollow(progress, visitor, stamp));
  }

  async function play() {
    if (random() < (failureRate > 0 ? 0.4 : 0.04)) phone.writesLeft = 1 + Math.floor(random() * 6);
    const expected = catchOne();
    if (random() < 0.15) follow();
    await phone.wait(2000);
    if (!phone.isRunning) {
      tally.killedMidStep++;
      return relaunch();
    }
    assert.equal(phone.app.useCatch.getState().outcome.kind, expected);
    tally[expected]++;
    if (phone.app.useUnsavedParts.getState().length === 0) unsure = unsure.slice(-1);
  }

  function damageOneCopy() {
    const key = pick([PROGRESS, `${PROGRESS}#copy`]);
    const text = phone.disk.get(key);
    if (!text || phone.app.useUnsavedParts.getState().length > 0) return;
    const { format, data } = JSON.parse(text);
    const spoilt = { ...data, [pick(Object.keys(data))]: pick([undefined, null, 7, 'x', [7]]) };
    phone.disk.set(key, pick([text.slice(0, text.length / 2), JSON.stringify({ format, data: spoilt })]));
    tally.damaged++;
  }

  await relaunch();
  for (let day = 0; day < DAYS; day++) {
    if (random() < 0.02) zone = process.env.TZ = pick(ZONES);
    if (random() < 0.1) clockError = pick(CLOCK_ERRORS);
    failureRate = random() < 0.15 ? pick([0.3, 1]) : 0;
    phone.time = born + Math.floor((day + random()) * DAY_MS) + clockError;
    if (random() < 0.03) {
      plusUntil = pick([0, phone.time + 30 * DAY_MS]);
      notePlan();
      await phone.wait();
    }
    while (random() < 0.3) await play();
    if (random() < 0.02) {
      if (random() < 0.7) damageOneCopy();
      await relaunch();
    }
  }
  await relaunch();
}

test(`in ${LIVES} lives of ${DAYS} days, no saved chapter relocks, no quota is passed and no step is half saved`, async (t) => {
  const tally = { unlocked: 0, tomorrow: 0, 'book-complete': 0, killedMidStep: 0, unsavedStepsLost: 0, damaged: 0 };
  for (let seed = 0; seed < LIVES; seed++) {
    await live(seed, tally).catch((error) => {
      t.diagnostic(`In life ${seed}`);
      throw error;
    });
  }
  t.diagnostic(JSON.stringify(tally));
  for (const [event, count] of Object.entries(tally)) assert.ok(count > 100, `${event} came only ${count} times`);
});
