export const MOON_DISTANCE_KM = 384_400;
export const CAR_KMH = 100;

/** The lengths that a rock is measured in: a child with its arms spread, a city bus and a football field. */
export const UNIT_METRES = { children: 1.2, buses: 12, fields: 105 } as const;
export type LengthUnit = keyof typeof UNIT_METRES;

export interface CountedLength {
  unit: LengthUnit;
  count: number;
}

interface Diameters {
  diameterMinM: number;
  diameterMaxM: number;
}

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

export function meanDiameter(size: Diameters): number {
  return (size.diameterMinM + size.diameterMaxM) / 2;
}

/** A rock's length in the unit that keeps the count small: a mouse in children, up to a tiger in buses, then fields. */
export function countedLength(size: Diameters): CountedLength {
  const metres = meanDiameter(size);
  const unit = metres < 20 ? 'children' : metres < 200 ? 'buses' : 'fields';
  return { unit, count: Math.max(1, Math.round(metres / UNIT_METRES[unit])) };
}
