import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isMoonLitOnRight, moonAt, moonPhaseName } from '../index';

test('the Moon is new at a solar eclipse, full at a lunar one, and waxes and wanes between', () => {
  const nameOn = (date) => moonPhaseName(moonAt(Date.parse(`${date}T18:00Z`)).phase);
  assert.deepEqual(
    [
      '2026-08-12',
      '2026-08-16',
      '2026-08-20',
      '2026-08-24',
      '2026-08-28',
      '2026-09-01',
      '2026-09-04',
      '2026-09-08',
    ].map(nameOn),
    ['new', 'evening', 'half', 'nearlyFull', 'full', 'late', 'morningHalf', 'morning'],
  );
});

test('a waxing Moon is lit on the right in Spain, and on the left in Chile', () => {
  assert.deepEqual(
    [isMoonLitOnRight(0.2, 'ES'), isMoonLitOnRight(0.2, 'CL'), isMoonLitOnRight(0.8, null)],
    [true, false, false],
  );
});
