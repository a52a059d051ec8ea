import { daysBetween, isCloserThanMoon, weekdayOf, type IsoDate, type Visit } from '@space-visitors/domain';
import type { TFunction } from 'i18next';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

function weekdayKey(date: IsoDate): (typeof WEEKDAYS)[number] {
  return WEEKDAYS[weekdayOf(date)]!;
}

/** "44.8 Moons away", or "Closer than the Moon". */
export function moonsAwayText(t: TFunction, lunarDist: number): string {
  return isCloserThanMoon(lunarDist) ? t('distance.closer') : t('distance.moonsAway', { count: lunarDist });
}

/** "44.8 Moons", or "Closer than the Moon". */
export function moonsText(t: TFunction, lunarDist: number): string {
  return isCloserThanMoon(lunarDist) ? t('distance.closer') : t('distance.moons', { count: lunarDist });
}

/** "Whale comes on Friday!" */
export function visitText(t: TFunction, { animal, date }: Visit, today: IsoDate): string {
  const when = daysBetween(today, date) === 1 ? t('when.tomorrow') : t(`when.${weekdayKey(date)}`);
  return t('radar.comes', { animal: t(`animals.${animal}`), when });
}
