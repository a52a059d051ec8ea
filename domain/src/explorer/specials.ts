import { DAY_MS } from '../common/dates';
import { isJustSpotted } from '../visitors/gentleFacts';
import { isCloserThanMoon } from '../visitors/measures';
import { RECORD_KINDS, recordHolder, type RecordKind } from '../visitors/records';
import type { Visitor } from '../visitors/visitor';

/** Beating one or two others is no record. */
const FEWEST_TO_BEAT = 3;
/** NASA's time for one pass can shift as its orbit is measured better. */
const SAME_PASS_MS = 14 * DAY_MS;

export type Special = 'oldFriend' | 'first' | 'rare' | 'closerThanMoon' | RecordKind | 'justSpotted';

/** What is special about a catch, the best first. `known` is the Journal's visitors from before it. */
export function specialsOf(visitor: Visitor, isFirstOfKind: boolean, known: readonly Visitor[]): Special[] {
  const before = known.find(({ id }) => id === visitor.id);
  const isBack = before && Date.parse(visitor.approachAt) - Date.parse(before.approachAt) > SAME_PASS_MS;
  if (before && !isBack) return isFirstOfKind ? ['first'] : [];
  const beats = (kind: RecordKind): boolean => recordHolder([...known, visitor], kind) === visitor;
  const specials: (Special | false | undefined)[] = [
    isBack && 'oldFriend',
    isFirstOfKind && 'first',
    (visitor.animal === 'dino' || visitor.animal === 'whale') && 'rare',
    isCloserThanMoon(visitor.lunarDist) && 'closerThanMoon',
    ...(known.length >= FEWEST_TO_BEAT && !isBack ? RECORD_KINDS.filter(beats) : []),
    !isBack && isJustSpotted(visitor) && 'justSpotted',
  ];
  return specials.filter((special) => !!special) as Special[];
}
