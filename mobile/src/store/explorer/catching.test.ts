import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ANIMALS } from '@space-visitors/domain';
import { Phone } from '../../../test/headless/phone';
import { possessions, sample } from '../../../test/headless/possessions';

const TOKYO = 'Asia/Tokyo';
const LOS_ANGELES = 'America/Los_Angeles';
const SANTIAGO = 'America/Santiago';

/** Each line is a tap on another hero: where, what the phone's clock says, and what a free child gets. */
const JOURNEYS = {
  'midnight in Tokyo renews the story, and 09:00, which is midnight in UTC, does not': [
    [TOKYO, '2027-01-06T00:30+09:00', 'unlocked'],
    [TOKYO, '2027-01-06T09:00+09:00', 'tomorrow'],
    [TOKYO, '2027-01-06T23:59:59+09:00', 'tomorrow'],
    [TOKYO, '2027-01-07T00:00+09:00', 'unlocked'],
  ],
  'flying from Tokyo to Los Angeles repeats two dates, and neither gives a second story': [
    [TOKYO, '2027-01-06T18:00+09:00', 'unlocked'],
    [TOKYO, '2027-01-07T00:30+09:00', 'unlocked'],
    [LOS_ANGELES, '2027-01-06T18:00-08:00', 'tomorrow'],
    [LOS_ANGELES, '2027-01-07T18:00-08:00', 'tomorrow'],
    [LOS_ANGELES, '2027-01-08T00:00-08:00', 'unlocked'],
  ],
  'a day of 23 hours and a day of 25 each give one story': [
    [LOS_ANGELES, '2027-03-14T00:00-08:00', 'unlocked'],
    [LOS_ANGELES, '2027-03-14T23:59-07:00', 'tomorrow'],
    [LOS_ANGELES, '2027-03-15T00:00-07:00', 'unlocked'],
    [LOS_ANGELES, '2027-11-07T00:00-07:00', 'unlocked'],
    [LOS_ANGELES, '2027-11-07T23:59-08:00', 'tomorrow'],
  ],
  'where clocks go back at midnight, the repeated hour belongs to the old day': [
    [SANTIAGO, '2024-04-06T23:59-03:00', 'unlocked'],
    [SANTIAGO, '2024-04-06T23:00-04:00', 'tomorrow'],
    [SANTIAGO, '2024-04-07T00:00-04:00', 'unlocked'],
  ],
  'a clock set back gives no date a second story': [
    [TOKYO, '2027-01-06T12:00+09:00', 'unlocked'],
    [TOKYO, '2027-01-07T12:00+09:00', 'unlocked'],
    [TOKYO, '2027-01-06T13:00+09:00', 'tomorrow'],
    [TOKYO, '2027-01-07T13:00+09:00', 'tomorrow'],
  ],
  'a clock set a year ahead and corrected locks nobody out': [
    [TOKYO, '2027-01-06T12:00+09:00', 'unlocked'],
    [TOKYO, '2028-01-06T12:00+09:00', 'unlocked'],
    [TOKYO, '2027-01-06T13:00+09:00', 'tomorrow'],
    [TOKYO, '2027-01-07T12:00+09:00', 'unlocked'],
  ],
};

for (const [name, taps] of Object.entries(JOURNEYS)) {
  for (const restarts of [false, true]) {
    test(`${name} (${restarts ? 'restarting each time' : 'with the app open'})`, async () => {
      const phone = new Phone();
      await phone.launch();
      const chapters = [];
      for (const [i, [zone, time, expected]] of taps.entries()) {
        process.env.TZ = zone;
        phone.time = Date.parse(time);
        if (restarts) await phone.launch();
        await phone.child.catchVisitor(sample(ANIMALS[i]));
        assert.equal(phone.child.useCatch.getState().outcome.kind, expected, time);
        if (expected === 'unlocked') chapters.push(`${ANIMALS[i]}-2`);
        assert.deepEqual((await possessions(phone.child)).chapters, chapters.sort());
      }
    });
  }
}
