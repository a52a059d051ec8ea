import type { SpacePoint } from '@space-visitors/domain';

/** A place in au and a velocity in au a day, on the J2000 ecliptic's axes. */
export interface Motion {
  place: SpacePoint;
  velocity: SpacePoint;
}

export const ORIGIN: SpacePoint = { x: 0, y: 0, z: 0 };

/** `a + b × times`. */
export function plus(a: SpacePoint, b: SpacePoint, times = 1): SpacePoint {
  return { x: a.x + b.x * times, y: a.y + b.y * times, z: a.z + b.z * times };
}

export function dot(a: SpacePoint, b: SpacePoint): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: SpacePoint, b: SpacePoint): SpacePoint {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function length(a: SpacePoint): number {
  return Math.sqrt(dot(a, a));
}

export function withLength(a: SpacePoint, wanted: number): SpacePoint {
  return plus(ORIGIN, a, wanted / length(a));
}

/** Takes radians. */
export function fromAngles(longitude: number, latitude: number, range = 1): SpacePoint {
  const flat = range * Math.cos(latitude);
  return { x: flat * Math.cos(longitude), y: flat * Math.sin(longitude), z: range * Math.sin(latitude) };
}

export function plusMotion(a: Motion, b: Motion, times = 1): Motion {
  return { place: plus(a.place, b.place, times), velocity: plus(a.velocity, b.velocity, times) };
}
