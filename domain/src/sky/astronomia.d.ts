// The package ships no types. Angles are radians, and times are Julian days.

declare module 'astronomia/kepler' {
  /** The eccentric anomaly, by a bisection that converges for every ellipse. */
  export function kepler3(eccentricity: number, meanAnomaly: number): number;
}

declare module 'astronomia/moonposition' {
  /** From the equinox of the date. `range` is in kilometres. */
  export function position(julianDay: number): { lon: number; lat: number; range: number };
}

declare module 'astronomia/planetelements' {
  /** From the equinox of the date. `lon` is the mean longitude, and `peri` the longitude of perihelion. */
  export function mean(planet: 'earth', julianDay: number): { lon: number; axis: number; ecc: number; peri: number };
}
