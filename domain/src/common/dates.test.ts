import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { anyDate, forAll } from '../../test/arbitraries';
import { addDays, daysBetween, IsoDateSchema, weekdayOf } from './dates';

test('days add up and weekdays follow them, in any time zone', () => {
  const anyZone = fc.constantFrom('America/Los_Angeles', 'Pacific/Kiritimati', 'Australia/Lord_Howe');
  forAll(anyDate, fc.integer({ min: -800, max: 800 }), anyZone, (date, days, zone) => {
    process.env.TZ = zone;
    const later = addDays(date, days);
    assert.equal(daysBetween(date, later), days);
    assert.equal(weekdayOf(later), (weekdayOf(date) + days + 7000) % 7);
    assert.equal(weekdayOf('2027-01-03'), 0);
  });
});

test('only a day in the calendar is a date', () => {
  const dates = ['2028-02-29', '2027-02-29', '2027-04-31', '2027-1-6', '2027-01-06T00:00:00Z', ''];
  assert.deepEqual(
    dates.filter((date) => v.is(IsoDateSchema, date)),
    ['2028-02-29'],
  );
});
