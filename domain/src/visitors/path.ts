import * as v from 'valibot';

const Degrees = v.pipe(v.number(), v.minValue(0), v.maxValue(360));

/**
 * Kepler elements on the J2000 ecliptic: semi-major axis in au, eccentricity, inclination, ascending node, argument of
 * perihelion, and mean anomaly at the visitor's `approachAt`. A bare row, because the Journal keeps years of them.
 */
export const ElementsSchema = v.tuple([
  v.pipe(v.number(), v.finite(), v.gtValue(0)),
  v.pipe(v.number(), v.minValue(0), v.ltValue(1)),
  Degrees,
  Degrees,
  Degrees,
  Degrees,
]);
export type Elements = v.InferOutput<typeof ElementsSchema>;

export const PathSchema = v.object({
  /** The visitor's J2000 ecliptic longitude, seen from Earth at its closest. From the north it grows anticlockwise. */
  bearing: Degrees,
  /** The way it goes round Earth at its closest, seen from the north. */
  clockwise: v.boolean(),
  /** Its orbit round the Sun once Earth has bent it. A rock that Earth holds on to has none. */
  orbit: v.optional(ElementsSchema),
});
export type Path = v.InferOutput<typeof PathSchema>;
