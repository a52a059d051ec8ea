// The package ships no types.

declare module 'astronomia/data/vsop87Bearth' {
  const series: object;
  export default series;
}

declare module 'astronomia/planetposition' {
  export class Planet {
    constructor(series: object);
    /** Radians and au from the Sun, on the J2000 ecliptic. */
    position2000(julianDay: number): { lon: number; lat: number; range: number };
  }
}
