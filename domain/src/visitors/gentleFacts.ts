import { seededRandom } from '../common/hash';
import { MOON_DISTANCE_KM, meanDiameter } from './measures';
import type { Visitor } from './visitor';

const CHILD_M = 1.2;
const BUS_M = 12;
const FOOTBALL_FIELD_M = 105;
const ROUND_EARTH_KM = 40_075;
const LIGHT_KM_A_SECOND = 299_792;

const SAFE_FACTS = ['flyingPast', 'wavingHello', 'plentyOfRoom'] as const;
export type SafeFact = (typeof SAFE_FACTS)[number];

export interface OwnFact {
  kind: 'children' | 'buses' | 'fields' | 'hoursToMoon' | 'minutesRoundEarth' | 'lightSeconds';
  count: number;
}

/** Every comparison that holds for this visitor with a number that a child can picture. */
export function ownFacts(visitor: Visitor): OwnFact[] {
  const metres = meanDiameter(visitor);
  const candidates: [OwnFact['kind'], amount: number, most: number][] = [
    ['children', metres / CHILD_M, 20],
    ['buses', metres / BUS_M, 20],
    ['fields', metres / FOOTBALL_FIELD_M, 999],
    ['hoursToMoon', MOON_DISTANCE_KM / visitor.speedKmh, 99],
    ['minutesRoundEarth', (ROUND_EARTH_KM / visitor.speedKmh) * 60, 99],
    ['lightSeconds', visitor.missKm / LIGHT_KM_A_SECOND, 99],
  ];
  return candidates
    .map(([kind, amount, most]) => ({ kind, count: Math.round(amount), most }))
    .filter(({ count, most }) => count >= 2 && count <= most)
    .map(({ kind, count }) => ({ kind, count }));
}

/** The same two for a visitor every time. `own` is missing only where no comparison fits. */
export function gentleFacts(visitor: Visitor): { safe: SafeFact; own?: OwnFact } {
  const random = seededRandom(visitor.id);
  const facts = ownFacts(visitor);
  return {
    safe: SAFE_FACTS[Math.floor(random() * SAFE_FACTS.length)]!,
    own: facts[Math.floor(random() * facts.length)],
  };
}
