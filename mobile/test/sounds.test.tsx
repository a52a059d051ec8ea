import { prepareSounds, startSound } from '@/services/sound';
import { audio } from './nativeModules';

const { phone } = audio;

async function tap() {
  startSound('tap');
  await new Promise((done) => setImmediate(done));
}

beforeEach(async () => {
  Object.assign(phone, { isSilenced: false, isInCall: false, heard: 0 });
  await prepareSounds();
});

test('each tap is heard once, in one lasting session that leaves music playing', async () => {
  await tap();
  await tap();
  expect(phone).toMatchObject({ heard: 2, sessionsEnded: 0, hasStoppedMusic: false });
});

test('a sound that has played once stays quiet after the phone is silenced', async () => {
  await tap();
  phone.isSilenced = true;
  await tap();
  expect(phone.heard).toBe(1);
});

test('sounds come back after a call', async () => {
  phone.isInCall = true;
  await tap();
  Object.assign(phone, { isInCall: false, heard: 0 });
  await tap();
  expect(phone.heard).toBe(1);
});
