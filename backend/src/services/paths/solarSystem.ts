import { AU_KM, type SpacePoint } from '@space-visitors/domain';
import earthSeries from 'astronomia/data/vsop87Bearth';
import { Planet } from 'astronomia/planetposition';
import {
  AstroTime,
  Body,
  GeoMoon,
  HelioState,
  HelioVector,
  MassProduct,
  RotateState,
  RotateVector,
  Rotation_EQJ_ECL,
} from 'astronomy-engine';
import { fromAngles, length, plus, type Motion } from './vectors';

/** `gm` is the gravitational constant times the mass, in au³ a day². */
export interface Mass {
  gm: number;
  place: SpacePoint;
}

export const SUN_GM = MassProduct(Body.Sun);
export const EARTH_GM = MassProduct(Body.Earth);
/** Times this, kilometres an hour become au a day. */
export const KMH_AS_AU_A_DAY = 24 / AU_KM;

const J2000_DAY = 2_451_545;
const TO_ECLIPTIC = Rotation_EQJ_ECL();
const PLANETS = [Body.Mercury, Body.Venus, Body.Mars, Body.Jupiter, Body.Saturn];
const CLOSE_TO_EARTH_AU = 0.01;
const EARTH = new Planet(earthSeries);

function timeOf(julianDay: number): AstroTime {
  return AstroTime.FromTerrestrialTime(julianDay - J2000_DAY);
}

/** astronomy-engine's Earth can be 1,500 km out, which spoils a close pass. The whole series is 70 times slower. */
function exactEarth(julianDay: number): SpacePoint {
  const { lon, lat, range } = EARTH.position2000(julianDay);
  return fromAngles(lon, lat, range);
}

export function earthMotion(julianDay: number): Motion {
  const { vx, vy, vz } = RotateState(TO_ECLIPTIC, HelioState(Body.Earth, timeOf(julianDay)));
  return { place: exactEarth(julianDay), velocity: { x: vx, y: vy, z: vz } };
}

/** All that pulls on a rock near `rock`, besides the Sun, which is the origin. */
export function massesAt(julianDay: number, rock: SpacePoint): Mass[] {
  const time = timeOf(julianDay);
  const placeOf = (body: Body): SpacePoint => RotateVector(TO_ECLIPTIC, HelioVector(body, time));
  const roughEarth = placeOf(Body.Earth);
  const earth = length(plus(rock, roughEarth, -1)) < CLOSE_TO_EARTH_AU ? exactEarth(julianDay) : roughEarth;
  return [
    { gm: EARTH_GM, place: earth },
    { gm: MassProduct(Body.Moon), place: plus(earth, RotateVector(TO_ECLIPTIC, GeoMoon(time))) },
    ...PLANETS.map((body) => ({ gm: MassProduct(body), place: placeOf(body) })),
  ];
}
