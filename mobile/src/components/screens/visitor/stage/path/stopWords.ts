import { DAY_MS, roughDistanceAt, type Language, type Orbit, type Visitor } from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import { formatMonth } from '@/i18n/dates';
import { moonsText } from '@/i18n/phrases';

export interface StopWords {
  when: string;
  /** None before the pass, because the orbit is the one that Earth has bent. */
  distance?: string;
}

export function stopWords(
  t: TFunction,
  language: Language,
  visitor: Visitor,
  orbit: Orbit,
  day: number,
  today: number,
): StopWords {
  if (day === 0) return { when: t('visitor.stage.closest'), distance: moonsText(t, visitor.lunarDist) };
  const atMs = orbit.epochMs + day * DAY_MS;
  return {
    when: day === today ? t('visitor.stage.today') : formatMonth(new Date(atMs).toISOString(), language),
    distance: day > 0 ? moonsText(t, roughDistanceAt(orbit, atMs).moons) : undefined,
  };
}
