import * as v from 'valibot';
import { AnimalSchema, animalForDiameter } from './animals';
import { IsoDateSchema, IsoTimeSchema } from '../common/dates';
import { meanDiameter, moonsAway } from './measures';
import { childName } from './names';
import { PathSchema } from './path';

const Positive = v.pipe(v.number(), v.finite(), v.gtValue(0));

export const VisitorIdSchema = v.pipe(v.string(), v.regex(/^[0-9A-Za-z-]{1,32}$/));
export const SourceSchema = v.picklist(['live', 'sample']);

export const VisitorSchema = v.object({
  id: VisitorIdSchema,
  designation: v.pipe(v.string(), v.nonEmpty(), v.maxLength(100)),
  childName: v.pipe(v.string(), v.maxLength(100)),
  animal: AnimalSchema,
  diameterMinM: Positive,
  diameterMaxM: Positive,
  approachAt: IsoTimeSchema,
  missKm: Positive,
  lunarDist: v.pipe(v.number(), v.finite(), v.minValue(0)),
  speedKmh: Positive,
  hazardous: v.boolean(),
  infoUrl: v.pipe(v.string(), v.maxLength(300), v.regex(/^https:\/\/([a-z0-9-]+\.)*nasa\.gov\/\S*$/)),
  source: SourceSchema,
  /** NASA's figure. It can be later than the pass. */
  firstObservedOn: v.optional(IsoDateSchema),
  /** NASA's figure for one trip round the Sun. */
  periodDays: v.optional(Positive),
  path: v.optional(PathSchema),
});
export type Visitor = v.InferOutput<typeof VisitorSchema>;

/** What is known about an asteroid. The rest of a Visitor follows from it. */
export type Flyby = Omit<Visitor, 'childName' | 'animal' | 'lunarDist' | 'infoUrl'>;

export function visitorFromFlyby(flyby: Flyby): Visitor {
  const animal = animalForDiameter(meanDiameter(flyby));
  return {
    ...flyby,
    childName: childName({ id: flyby.id, animal }, 'en'),
    animal,
    lunarDist: moonsAway(flyby.missKm),
    // Built from the id, never copied, so that no reply can send a family to another site.
    infoUrl: `https://ssd.jpl.nasa.gov/tools/sbdb_lookup.html#/?sstr=${flyby.id}`,
  };
}

export function nearestFirst(visitors: readonly Visitor[]): Visitor[] {
  return [...visitors].sort((a, b) => a.missKm - b.missKm || (a.id < b.id ? -1 : 1));
}
