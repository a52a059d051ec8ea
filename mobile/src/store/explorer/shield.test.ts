import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHIELD_LEVELS } from '@space-visitors/domain';
import { Phone } from '../../../test/headless/phone';

const [FIRST] = SHIELD_LEVELS;

async function launch(phone) {
  await phone.launch();
  return phone.child;
}

async function winnings(phone) {
  const { useShield } = await launch(phone);
  await phone.child.loadJournal();
  return [useShield.getState().levelsWon, phone.child.useJournal.getState().map(({ refId }) => refId)];
}

test('a won level has its sticker exactly once, whichever write the app is killed after', async () => {
  let wasKilled = true;
  for (let writes = 1; wasKilled; writes++) {
    const phone = new Phone();
    const { saveNudges } = await launch(phone);
    phone.writesLeft = writes;
    void saveNudges(FIRST, FIRST.visitors);
    await phone.wait();
    wasKilled = !phone.isRunning;
    assert.deepEqual(await winnings(phone), [1, ['shield-1']], `killed after ${writes} writes`);
  }
});

test('a sticker that could not be written is given at the next launch', async () => {
  const phone = new Phone();
  const { saveNudges } = await launch(phone);
  phone.failsToWrite = (key) => !key.includes('shield');
  await saveNudges(FIRST, FIRST.visitors);
  phone.failsToWrite = () => false;
  assert.deepEqual(await winnings(phone), [1, ['shield-1']]);
});

test('pauses cost none of the free minute', async () => {
  const phone = new Phone();
  const { meterShield } = await launch(phone);
  let isOver = false;
  for (let spell = 0; spell < 46; spell++) {
    const pause = meterShield(() => (isOver = true));
    await phone.wait(1300);
    pause();
    await phone.wait(5000);
    pause();
  }
  meterShield(() => (isOver = true));
  await phone.wait(199);
  assert.equal(isOver, false);
  await phone.wait(1);
  assert.equal(isOver, true);
});
