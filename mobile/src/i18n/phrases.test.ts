import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_VISITORS } from '@space-visitors/domain';
import { i18n } from '.';
import { recordText } from './phrases';

test('the nearest visitor is said to have passed only from the day after its pass', () => {
  const visitor = { ...SAMPLE_VISITORS[0], lunarDist: 41, approachAt: '2027-09-23T18:00:00Z' };
  const on = (date) => recordText(i18n.t, visitor, 'nearest', date && { date, at: `${date}T10:00:00Z` });
  assert.deepEqual([undefined, '2027-09-23', '2027-09-24'].map(on), [
    '41 Moons away',
    '41 Moons away',
    'Passed by 41 Moons away',
  ]);
});
