import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sample } from '../../test/arbitraries';
import { SAMPLE_VISITORS } from './sampleSky';
import { skyToShow } from './shownSky';

const saved = { day: { date: '2027-01-05' }, visitors: [sample('fox')], coming: [] };
const emptyDay = { day: { date: '2027-01-06' }, visitors: [], coming: [{ date: '2027-01-07', animals: ['whale'] }] };
const practice = { visitors: SAMPLE_VISITORS, coming: [], date: null, isPractice: true };

test('a saved sky is shown, as practice while the app is cut off', () => {
  for (const isCutOff of [false, true]) {
    const shown = { visitors: saved.visitors, coming: [], date: '2027-01-05', isPractice: isCutOff };
    assert.deepEqual(skyToShow({ saved, emptyDay: null, isCutOff }), shown);
  }
});

test('with nothing saved there is no sky until the app is cut off, and then the sample', () => {
  assert.equal(skyToShow({ saved: null, emptyDay: null, isCutOff: false }), null);
  assert.deepEqual(skyToShow({ saved: null, emptyDay: null, isCutOff: true }), practice);
});

test('an empty day shows the sample, with who is really coming', () => {
  assert.deepEqual(skyToShow({ saved, emptyDay, isCutOff: false }), { ...practice, coming: emptyDay.coming });
});
