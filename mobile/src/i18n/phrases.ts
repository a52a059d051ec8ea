import {
  countedLength,
  daysBetween,
  distanceNow,
  hasPassed,
  isCloserThanMoon,
  timesFasterThanCar,
  weekdayOf,
  type IsoDate,
  type Moment,
  type RecordKind,
  type Visit,
  type Visitor,
} from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import { formatCalendarDay } from './dates';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

export function weekdayKey(date: IsoDate): (typeof WEEKDAYS)[number] {
  return WEEKDAYS[weekdayOf(date)]!;
}

/** "44.8 Moons away", or "Closer than the Moon". */
export function moonsAwayText(t: TFunction, lunarDist: number): string {
  // Some languages say "N times as far as the Moon", which has no form for one.
  if (lunarDist === 1) return t('distance.oneMoonAway');
  return isCloserThanMoon(lunarDist) ? t('distance.closer') : t('distance.moonsAway', { count: lunarDist });
}

/** "44.8 Moons", or "Closer than the Moon". */
export function moonsText(t: TFunction, lunarDist: number): string {
  if (lunarDist === 1) return t('distance.oneMoon');
  return isCloserThanMoon(lunarDist) ? t('distance.closer') : t('distance.moons', { count: lunarDist });
}

/** "Passed by 44.8 Moons away", or "Came closer than the Moon". */
function passedText(t: TFunction, lunarDist: number): string {
  return isCloserThanMoon(lunarDist) ? t('distance.cameCloser') : t('distance.came', { count: lunarDist });
}

/** How close it comes, or came: "44.8 Moons away" on the day of its pass, and "Passed by 44.8 Moons away" after it. */
export function closestText(t: TFunction, visitor: Visitor, now: Moment): string {
  return (hasPassed(visitor, now) ? passedText : moonsAwayText)(t, visitor.lunarDist);
}

/** "About 340 Moons away now, and flying farther". Where that is not known, how close it came. */
export function whereNowText(t: TFunction, visitor: Visitor, now: Moment): string {
  const found = distanceNow(visitor, now);
  if (!found) return closestText(t, visitor, now);
  const distance = isCloserThanMoon(found.moons) ? t('distance.nowCloser') : t('distance.now', { count: found.moons });
  return t(found.isComing ? 'distance.coming' : 'distance.going', { distance });
}

/** "13 buses long". */
export function lengthText(t: TFunction, visitor: Visitor): string {
  const { unit, count } = countedLength(visitor);
  return t(`length.${unit}`, { count });
}

/** "655 times as fast as a car". */
export function speedText(t: TFunction, { speedKmh }: Visitor): string {
  return t('visitor.speed', { count: timesFasterThanCar(speedKmh) });
}

/** The figure that wins a record. Without `now`, a visitor is taken to be passing, as it is on the Radar. */
export function recordText(t: TFunction, visitor: Visitor, kind: RecordKind, now?: Moment): string {
  if (kind === 'nearest') return now ? closestText(t, visitor, now) : moonsAwayText(t, visitor.lunarDist);
  return (kind === 'biggest' ? lengthText : speedText)(t, visitor);
}

/** "tomorrow", or "on Friday". */
export function whenText(t: TFunction, date: IsoDate, today: IsoDate): string {
  return daysBetween(today, date) === 1 ? t('when.tomorrow') : t(`when.${weekdayKey(date)}`);
}

/** "Today", "Yesterday", "Monday" within the week, and then the date. */
export function pastDayText(t: TFunction, date: IsoDate, today: IsoDate, language: string): string {
  const daysAgo = daysBetween(date, today);
  if (daysAgo < 0 || daysAgo >= WEEKDAYS.length) return formatCalendarDay(date, today, language);
  return t(`journal.days.${daysAgo === 0 ? 'today' : daysAgo === 1 ? 'yesterday' : weekdayKey(date)}`);
}

/** "Whale comes on Friday!" */
export function visitText(t: TFunction, { animal, date }: Visit, today: IsoDate): string {
  return t('radar.comes', { animal: t(`animals.${animal}`), when: whenText(t, date, today) });
}
