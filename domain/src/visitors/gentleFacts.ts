import { daysBetween, utcDate, YEAR_DAYS, type IsoDate } from '../common/dates';
import { seededRandom } from '../common/hash';
import { MOON_DISTANCE_KM } from './measures';
import type { Visitor } from './visitor';

const ROUND_EARTH_KM = 40_075;
const MONTH_DAYS = YEAR_DAYS / 12;
const NEWLY_SPOTTED_DAYS = 30;

const SAFE_FACTS = ['flyingPast', 'wavingHello', 'plentyOfRoom'] as const;
export type SafeFact = (typeof SAFE_FACTS)[number];

/** A fact's sentence and its number, which is two or more wherever the sentence shows it. */
export interface CountedFact<Kind> {
  kind: Kind;
  amount?: number;
}

type SpeedFact = CountedFact<'hoursToMoon' | 'minutesRoundEarth'>;

/** Every journey that this visitor would make in a time that a child can picture. */
export function speedFacts({ speedKmh }: Visitor): SpeedFact[] {
  const journeys = [
    { kind: 'hoursToMoon', amount: Math.round(MOON_DISTANCE_KM / speedKmh) },
    { kind: 'minutesRoundEarth', amount: Math.round((ROUND_EARTH_KM / speedKmh) * 60) },
  ] as const;
  return journeys.filter(({ amount }) => amount >= 2 && amount <= 99);
}

/** The same for a visitor every time. `speed` is missing only where no journey fits. */
export function gentleFacts(visitor: Visitor): { safe: SafeFact; speed?: SpeedFact } {
  const random = seededRandom(visitor.id);
  const facts = speedFacts(visitor);
  return {
    safe: SAFE_FACTS[Math.floor(random() * SAFE_FACTS.length)]!,
    speed: facts[Math.floor(random() * facts.length)],
  };
}

/** First seen in the month before its pass, or after it. */
export function isJustSpotted({ firstObservedOn, approachAt }: Visitor): boolean {
  return !!firstObservedOn && daysBetween(firstObservedOn, utcDate(Date.parse(approachAt))) <= NEWLY_SPOTTED_DAYS;
}

/** How long ago people first saw it. */
export function spottedFact(
  visitor: Visitor,
  today: IsoDate,
): CountedFact<'just' | 'weeks' | 'months' | 'years'> | undefined {
  if (!visitor.firstObservedOn) return undefined;
  const days = daysBetween(visitor.firstObservedOn, today);
  if (days <= NEWLY_SPOTTED_DAYS * (isJustSpotted(visitor) ? 2 : 1)) return { kind: 'just' };
  if (days < 2 * MONTH_DAYS) return { kind: 'weeks', amount: Math.floor(days / 7) };
  if (days < 2 * YEAR_DAYS) return { kind: 'months', amount: Math.floor(days / MONTH_DAYS) };
  return { kind: 'years', amount: Math.floor(days / YEAR_DAYS) };
}

/** How long one trip round the Sun takes. */
export function tripFact(periodDays: number): CountedFact<'months' | 'likeEarth' | 'years'> {
  const months = Math.round(periodDays / MONTH_DAYS);
  if (months === 12) return { kind: 'likeEarth' };
  if (months < 22) return { kind: 'months', amount: Math.max(2, months) };
  return { kind: 'years', amount: Math.round(periodDays / YEAR_DAYS) };
}

/** Each part of a day, by the hour at which it ends. */
const DAY_PARTS = [
  [9, 'breakfast'],
  [12, 'morning'],
  [14, 'lunch'],
  [17, 'afternoon'],
  [20, 'dinner'],
] as const;
const NIGHT_ENDS = 5;

export type ChildTime = (typeof DAY_PARTS)[number][1] | 'tonight' | 'lastNight' | 'yesterday' | 'tomorrow';

/** A local time as a child would put it. Beyond yesterday and tomorrow there is no such word. */
export function childTime(daysFromToday: number, hour: number, isOver: boolean): ChildTime | undefined {
  const part = hour < NIGHT_ENDS ? undefined : DAY_PARTS.find(([ends]) => hour < ends)?.[1];
  if (daysFromToday === 0) return part ?? (hour < NIGHT_ENDS && isOver ? 'lastNight' : 'tonight');
  if (daysFromToday === 1) return hour < NIGHT_ENDS ? 'tonight' : 'tomorrow';
  if (daysFromToday === -1) return part || hour < NIGHT_ENDS ? 'yesterday' : 'lastNight';
  return undefined;
}
