export const MOON_DISTANCE_KM = 384_400;
const CAR_KMH = 100;

export function moonsAway(missKm: number): number {
  return Math.round(missKm / (MOON_DISTANCE_KM / 10)) / 10;
}

/** Takes the rounded figure, so 0.96 Moons is one Moon away and not closer than it. */
export function isCloserThanMoon(lunarDist: number): boolean {
  return lunarDist < 1;
}

export function timesFasterThanCar(speedKmh: number): number {
  return Math.round(speedKmh / CAR_KMH);
}

export function meanDiameter(size: { diameterMinM: number; diameterMaxM: number }): number {
  return (size.diameterMinM + size.diameterMaxM) / 2;
}
