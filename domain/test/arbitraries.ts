import fc from 'fast-check';
import { addDays, ANIMALS, catchVisitor, NEW_PROGRESS, SAMPLE_VISITORS, visitorFromFlyby } from '../src';

/** Checks a property on the same inputs every run. */
export function forAll(...args) {
  fc.assert(fc.property(...args), { seed: 1, numRuns: 200 });
}

export const between = (min, max) => fc.double({ min, max, noNaN: true });
export const anyAnimal = fc.constantFrom(...ANIMALS);
export const anyDate = fc.nat(36_500).map((days) => addDays('1999-12-25', days));
export const anyId = fc.nat(99_999_999).map(String);

/** From a pebble that skims the Earth to a mountain at the edge of NASA's feed. */
export const anyVisitor = fc
  .tuple(
    anyId,
    fc.integer({ min: 1, max: 3000 }),
    fc.integer({ min: 7000, max: 75e6 }),
    fc.integer({ min: 500, max: 2e5 }),
  )
  .map(([id, metres, missKm, speedKmh]) =>
    visitorFromFlyby({ ...SAMPLE_VISITORS[0], id, diameterMinM: metres / 2, diameterMaxM: metres, missKm, speedKmh }),
  );

export const sample = (animal) => SAMPLE_VISITORS.find((visitor) => visitor.animal === animal);

export function stampOn(day) {
  const date = addDays('2027-01-01', day);
  return { date, at: `${date}T10:00:00Z`, entryId: `entry-${day}` };
}

/** The progress of a child who caught these animals, one a day. */
export const afterCatching = (animals) =>
  animals.reduce(
    (progress, animal, day) => catchVisitor(progress, sample(animal), stampOn(day), false).progress,
    NEW_PROGRESS,
  );
