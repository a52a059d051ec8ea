const PHASE_NAMES = ['new', 'evening', 'half', 'nearlyFull', 'full', 'late', 'morningHalf', 'morning'] as const;
export type MoonPhaseName = (typeof PHASE_NAMES)[number];
/** Where each name gives way to the next. New, half and full each hold for two or three nights. */
const PHASE_ENDS = [0.055, 0.21, 0.29, 0.455, 0.545, 0.71, 0.79, 0.945];

/** Countries whose people mostly live well south of the equator, and see the Moon the other way up. */
const SOUTHERN_REGIONS = 'AO AR AU BO BR BW CL FJ LS MG MU MW MZ NA NC NZ PE PF PG PY RE SZ TZ UY ZA ZM ZW'.split(' ');

/** From a phase that runs from 0 at new, through 0.5 at full, to 1. */
export function moonPhaseName(phase: number): MoonPhaseName {
  return PHASE_NAMES[PHASE_ENDS.findIndex((end) => phase < end)] ?? 'new';
}

export function isMoonLitOnRight(phase: number, region: string | null | undefined): boolean {
  return phase < 0.5 !== SOUTHERN_REGIONS.includes(region ?? '');
}
