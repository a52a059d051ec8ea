import { ANIMALS, sizeRank, type AnimalType } from '../visitors/animals';
import { catchOutcome, nextLockedChapter } from '../books/catching';
import { daysBetween, type IsoDate } from '../common/dates';
import type { Progress } from '../explorer/progress';
import type { Visitor } from '../visitors/visitor';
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

function nameableDays(sky: ShownSky, today: IsoDate): ShownSky['coming'] {
  return sky.coming
    .filter(({ date }) => date > today && daysBetween(today, date) <= NAMEABLE_DAYS)
    .sort((a, b) => daysBetween(b.date, a.date));
}

/** The first known visit after today. */
export function nextVisit(sky: ShownSky, animal: AnimalType, today: IsoDate): Visit | undefined {
  const day = nameableDays(sky, today).find(({ animals }) => animals.includes(animal));
  return day && { animal, date: day.date };
}

/** A chapter to give counts most, and then not being here today. */
function howWanted(sky: ShownSky, progress: Progress, animal: AnimalType): number {
  return (nextLockedChapter(progress, animal) ? 2 : 0) + (isOnRadar(sky, animal) ? 0 : 1);
}

/**
 * The most wanted animal's next visit: the sooner on a tie, and then the larger, because those are the rare ones.
 * It is never one whose chapter can be caught today, since nobody need wait for that.
 */
export function nextWantedVisit(sky: ShownSky, progress: Progress, today: IsoDate, plus: boolean): Visit | undefined {
  const want = ({ animal }: Visit): number => howWanted(sky, progress, animal);
  return ANIMALS.filter(
    (animal) => !isOnRadar(sky, animal) || catchOutcome(progress, animal, today, plus).kind !== 'unlocked',
  )
    .flatMap((animal) => nextVisit(sky, animal, today) ?? [])
    .sort((a, b) => want(b) - want(a) || daysBetween(b.date, a.date) || sizeRank(b.animal) - sizeRank(a.animal))[0];
}

export interface WeekDay {
  date: IsoDate;
  visitors: readonly Visitor[];
  mostWanted: Visitor;
}

/** Today, and then each later day whose visitors are known. */
export function weekAhead(sky: ShownSky, progress: Progress, today: IsoDate): WeekDay[] {
  const wants = new Map(ANIMALS.map((animal) => [animal, howWanted(sky, progress, animal)]));
  const want = ({ animal }: Visitor): number => wants.get(animal)!;
  return [{ date: today, visitors: sky.visitors }, ...nameableDays(sky, today)].flatMap(({ date, visitors }) => {
    const [mostWanted] = [...visitors].sort((a, b) => want(b) - want(a) || sizeRank(b.animal) - sizeRank(a.animal));
    return mostWanted ? { date, visitors, mostWanted } : [];
  });
}
