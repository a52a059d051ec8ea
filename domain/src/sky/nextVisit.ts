import { ANIMALS, type AnimalType } from '../visitors/animals';
import { nextLockedChapter } from '../books/catching';
import { daysBetween, type IsoDate } from '../common/dates';
import type { Progress } from '../explorer/progress';
import type { ShownSky } from './shownSky';

/** Past six days, a weekday's name no longer says which week is meant. */
const NAMEABLE_DAYS = 6;

export interface Visit {
  animal: AnimalType;
  date: IsoDate;
}

export function isOnRadar(sky: ShownSky, animal: AnimalType): boolean {
  return sky.visitors.some((visitor) => visitor.animal === animal);
}

/** The first known visit after today. */
export function nextVisit(sky: ShownSky, animal: AnimalType, today: IsoDate): Visit | undefined {
  const [date] = sky.coming
    .filter((day) => day.animals.includes(animal) && day.date > today && daysBetween(today, day.date) <= NAMEABLE_DAYS)
    .map((day) => day.date)
    .sort();
  return date === undefined ? undefined : { animal, date };
}

/**
 * The next hero who still has a chapter to give. One who is not here today comes first, and on the same day the larger
 * animal does, because those are the rare ones.
 */
export function nextWantedVisit(sky: ShownSky, progress: Progress, today: IsoDate): Visit | undefined {
  const visits = [...ANIMALS]
    .reverse()
    .filter((animal) => nextLockedChapter(progress, animal))
    .flatMap((animal) => nextVisit(sky, animal, today) ?? [])
    .sort((a, b) => daysBetween(b.date, a.date));
  return visits.find(({ animal }) => !isOnRadar(sky, animal)) ?? visits[0];
}
