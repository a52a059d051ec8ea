import {
  childTime,
  daysBetween,
  distanceNow,
  gentleFacts,
  hasPassed,
  nickname,
  orbitOf,
  spottedFact,
  tripFact,
  type Language,
  type Moment,
  type Visitor,
} from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import type { IconName } from '@/constants/art/icons';
import { formatDay } from '@/i18n/dates';
import { closestText, lengthText, moonsAwayText, speedText, whereNowText } from '@/i18n/phrases';
import { momentOf } from '@/services/clock';

export const TOPICS = ['size', 'distance', 'speed', 'path'] as const;
export type Topic = (typeof TOPICS)[number];

export interface Line {
  text: string;
  testID?: string;
}

export interface TopicWords {
  headline: Line;
  note?: Line;
  /** Only spoken: how to play with the scene. */
  invitation?: string;
}

interface GentleFact {
  icon: IconName;
  text: string;
}

export interface VisitorWords {
  topics: Record<Topic, TopicWords>;
  /** The first always says that the visitor is passing, or passed, safely. */
  gentle: GentleFact[];
  /** How far away it is, or else how close it came. */
  whereabouts: string;
  /** Whether its distance today is known. */
  isTracked: boolean;
}

function whenClosest(t: TFunction, language: Language, { approachAt }: Visitor, now: Moment, name: string): string {
  const closest = new Date(approachAt);
  const isOver = closest.getTime() <= Date.parse(now.at);
  const time = childTime(daysBetween(now.date, momentOf(closest).date), closest.getHours(), isOver);
  const when = time ? t(`visitor.time.${time}`) : t('visitor.time.date', { date: formatDay(approachAt, language) });
  return t(isOver ? 'visitor.closest.over' : 'visitor.closest.ahead', { name, when });
}

export function visitorWords(
  t: TFunction,
  language: Language,
  visitor: Visitor,
  isOnRadar: boolean,
  now: Moment,
): VisitorWords {
  const name = nickname(visitor.id, language);
  // The practice sky acts out past flybys as if they were today's, and so gives no time for them.
  const isActedOut = isOnRadar && visitor.source === 'sample';
  const isGone = hasPassed(visitor, now) && !isActedOut;
  const isHeldByEarth = visitor.path !== undefined && !visitor.path.orbit;
  const isTracked = distanceNow(visitor, now) !== undefined;

  const { safe, speed } = gentleFacts(visitor);
  const spotted = spottedFact(visitor, now.date);
  const trip = visitor.periodDays && tripFact(visitor.periodDays);
  const circlesSun = t('visitor.circlesSun', { name });
  const tripText = trip ? t(`visitor.trip.${trip.kind}`, { name, amount: trip.amount }) : undefined;
  const closest = isActedOut ? moonsAwayText(t, visitor.lunarDist) : closestText(t, visitor, now);
  const whereabouts = isTracked ? whereNowText(t, visitor, now) : closest;
  const passed = t(isHeldByEarth ? 'visitor.passed' : 'visitor.flownOn', { name });
  const hasOrbit = orbitOf(visitor) !== undefined;

  const gentle: [IconName, string | false | undefined][] = [
    ['globe', isGone ? passed : t(`visitor.safe.${safe}`, { name })],
    ['clock', !isActedOut && whenClosest(t, language, visitor, now, name)],
    ['telescope', spotted && t(`visitor.spotted.${spotted.kind}`, { name, amount: spotted.amount })],
    ['sun', !isHeldByEarth && (tripText ?? (!isGone && circlesSun))],
  ];
  return {
    topics: {
      size: {
        headline: { text: t('visitor.realRock', { length: lengthText(t, visitor) }), testID: 'visitor-rock' },
        note: { text: t(`visitor.size.${visitor.animal}`), testID: 'visitor-size' },
      },
      distance: { headline: { text: closest, testID: 'visitor-distance' }, note: { text: t('visitor.oneMoon') } },
      speed: {
        headline: { text: speedText(t, visitor), testID: 'visitor-speed' },
        note: speed && { text: t(`visitor.journey.${speed.kind}`, { name, amount: speed.amount }) },
        invitation: t('visitor.race'),
      },
      path: hasOrbit
        ? {
            headline: isTracked ? { text: whereabouts, testID: 'visitor-now' } : { text: circlesSun },
            note: isTracked ? { text: circlesSun } : undefined,
            invitation: t('visitor.timeTravel'),
          }
        : { headline: { text: t('visitor.flyby', { name }) }, note: { text: t('visitor.pathUnknown') } },
    },
    gentle: gentle.flatMap(([icon, text]) => (text ? [{ icon, text }] : [])),
    whereabouts,
    isTracked,
  };
}

function factOfScene({ gentle }: VisitorWords, topic: Topic): GentleFact | undefined {
  const told = { size: 'telescope', distance: 'clock', speed: undefined, path: 'sun' }[topic];
  return gentle.find(({ icon }) => icon === told);
}

/** For a screen with no room for them all: that the visitor is safe, and the scene's own fact if it has one. */
export function twoGentleFacts(words: VisitorWords, topic: Topic): GentleFact[] {
  const own = factOfScene(words, topic);
  return own ? [words.gentle[0]!, own] : words.gentle.slice(0, 2);
}

/** What a scene says when it is picked. Each also tells one of the gentle facts, for a child who cannot read them. */
export function sceneLine(words: VisitorWords, topic: Topic): string[] {
  const { headline, note, invitation } = words.topics[topic];
  const fact = factOfScene(words, topic)?.text;
  return [...new Set([headline.text, note?.text, fact, invitation])].filter((line) => line !== undefined);
}

/** What is said on arrival: who it is, how far, any news, what the stage shows, and that all is well. */
export function arrivalLine(
  fullName: string,
  news: string | undefined,
  { topics, gentle, whereabouts }: VisitorWords,
  topic: Topic,
): string[] {
  return [...new Set([fullName, whereabouts, news, topics[topic].headline.text, gentle[0]!.text])].filter(
    (line) => line !== undefined,
  );
}
