import { ElementsSchema, IsoDateSchema, msOfJulianDay, VisitorSchema, type IsoDate } from '@space-visitors/domain';
import * as v from 'valibot';

const OrbitSchema = v.object({ elements: ElementsSchema, epochMs: v.pipe(v.number(), v.finite()) });

/** A flyby as the backend keeps it. */
export const ListingSchema = v.object({
  ...v.omit(VisitorSchema, ['childName', 'animal', 'lunarDist', 'infoUrl']).entries,
  nasaOrbit: v.optional(OrbitSchema),
  /** Whether `nasaOrbit` has been traced to this very pass, even if that gave no path. */
  isTraced: v.optional(v.boolean()),
});
export type Listing = v.InferOutput<typeof ListingSchema>;

/** Only the outline is strict, so that one bad object cannot spoil the others. */
export const FeedSchema = v.object({ near_earth_objects: v.record(IsoDateSchema, v.array(v.unknown())) });

export interface Feed {
  /** NeoWs leaves out a date on which nothing passes. */
  days: Map<IsoDate, Listing[]>;
  skipped: number;
}

const Figure = v.pipe(v.union([v.number(), v.pipe(v.string(), v.trim(), v.nonEmpty())]), v.transform(Number));

const ApproachSchema = v.object({
  close_approach_date: v.nullish(v.string()),
  close_approach_date_full: v.nullish(v.string()),
  epoch_date_close_approach: v.nullish(v.number()),
  relative_velocity: v.object({ kilometers_per_hour: Figure }),
  miss_distance: v.object({ kilometers: Figure }),
});

const NasaOrbitSchema = v.pipe(
  v.object({
    epoch_osculation: Figure,
    semi_major_axis: Figure,
    eccentricity: Figure,
    inclination: Figure,
    ascending_node_longitude: Figure,
    perihelion_argument: Figure,
    mean_anomaly: Figure,
  }),
  v.transform((data) => ({
    epochMs: msOfJulianDay(data.epoch_osculation),
    elements: [
      data.semi_major_axis,
      data.eccentricity,
      data.inclination,
      data.ascending_node_longitude,
      data.perihelion_argument,
      data.mean_anomaly,
    ],
  })),
  OrbitSchema,
);

const FirstObservedSchema = v.object({ first_observation_date: IsoDateSchema });
const PeriodSchema = v.object({ orbital_period: v.pipe(Figure, v.finite(), v.minValue(1)) });

/** Each part may be missing or damaged alone, and none of them costs the visitor. */
function readOrbitalData(data: unknown): Pick<Listing, 'nasaOrbit' | 'firstObservedOn' | 'periodDays'> {
  const orbit = v.safeParse(NasaOrbitSchema, data);
  const period = v.safeParse(PeriodSchema, data);
  return {
    ...(v.is(FirstObservedSchema, data) && { firstObservedOn: data.first_observation_date }),
    ...(period.success && { periodDays: Number(period.output.orbital_period.toFixed(1)) }),
    ...(orbit.success && { nasaOrbit: orbit.output }),
  };
}

const ObjectSchema = v.object({
  id: v.optional(v.string()),
  neo_reference_id: v.optional(v.string()),
  name: v.string(),
  estimated_diameter: v.object({
    meters: v.object({ estimated_diameter_min: Figure, estimated_diameter_max: Figure }),
  }),
  is_potentially_hazardous_asteroid: v.boolean(),
  close_approach_data: v.array(ApproachSchema),
  orbital_data: v.optional(v.unknown()),
});

/** `close_approach_date_full` is UTC with no zone, such as `2015-Sep-08 20:28`. */
function approachTime(approach: v.InferOutput<typeof ApproachSchema>): string | undefined {
  const time = new Date(approach.epoch_date_close_approach ?? `${approach.close_approach_date_full} UTC`);
  return Number.isNaN(time.getTime()) ? undefined : time.toISOString().replace('.000Z', 'Z');
}

/** Copies named fields only: NeoWs echoes the API key in others. */
export function readObject(raw: unknown, date: IsoDate): Listing | undefined {
  const { success, output: object } = v.safeParse(ObjectSchema, raw);
  if (!success) return undefined;
  const approaches = object.close_approach_data;
  const approach = approaches.find((entry) => entry.close_approach_date === date) ?? approaches[0];
  if (!approach) return undefined;
  const flyby = {
    id: object.id ?? object.neo_reference_id,
    designation: object.name,
    diameterMinM: object.estimated_diameter.meters.estimated_diameter_min,
    diameterMaxM: object.estimated_diameter.meters.estimated_diameter_max,
    approachAt: approachTime(approach),
    missKm: approach.miss_distance.kilometers,
    speedKmh: approach.relative_velocity.kilometers_per_hour,
    hazardous: object.is_potentially_hazardous_asteroid,
    source: 'live',
    ...readOrbitalData(object.orbital_data),
  };
  return v.is(ListingSchema, flyby) ? flyby : undefined;
}

/** Gives nothing for a reply that is not a feed, or that lists objects of which none can be read. */
export function parseFeed(json: unknown): Feed | undefined {
  if (!v.is(FeedSchema, json)) return undefined;
  const feed: Feed = { days: new Map(), skipped: 0 };
  for (const [date, objects] of Object.entries(json.near_earth_objects)) {
    const flybys = objects.flatMap((object) => readObject(object, date) ?? []);
    feed.skipped += objects.length - flybys.length;
    if (flybys.length > 0) feed.days.set(date, flybys);
  }
  return feed.days.size === 0 && feed.skipped > 0 ? undefined : feed;
}
