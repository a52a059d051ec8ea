import * as v from 'valibot';
import { AnimalSchema } from '../visitors/animals';
import { HOUR_MS, IsoDateSchema, IsoTimeSchema, type IsoDate, type IsoTime, type Moment } from '../common/dates';
import { SourceSchema, VisitorIdSchema, VisitorSchema } from '../visitors/visitor';

export const MAX_VISITORS_A_DAY = 500;
/** The most that a device reads of a reply. A real week is about 60,000. */
export const MAX_SKY_BYTES = 500_000;
const SKY_FRESH_MS = 6 * HOUR_MS;

const SkyDaySchema = v.object({
  date: IsoDateSchema,
  visitorIds: v.pipe(v.array(VisitorIdSchema), v.maxLength(MAX_VISITORS_A_DAY)),
  fetchedAt: IsoTimeSchema,
  source: SourceSchema,
});

const VisitorsSchema = v.pipe(v.array(VisitorSchema), v.maxLength(MAX_VISITORS_A_DAY));

export const ComingDaySchema = v.object({
  date: IsoDateSchema,
  animals: v.array(AnimalSchema),
  // Version 1.0 sent only the animals, and so does a week too large for one reply.
  visitors: v.optional(VisitorsSchema, []),
});
export type ComingDay = v.InferOutput<typeof ComingDaySchema>;

/** The body of `GET /sky`. */
export const SkySchema = v.object({
  day: SkyDaySchema,
  visitors: VisitorsSchema,
  coming: v.pipe(v.array(ComingDaySchema), v.maxLength(31)),
});
export type Sky = v.InferOutput<typeof SkySchema>;

/** An answer dated in the future came from a clock that has since been corrected, so it is stale. */
export function isFresh(answer: { date: IsoDate; fetchedAt: IsoTime } | undefined, now: Moment): boolean {
  if (answer?.date !== now.date) return false;
  const age = Date.parse(now.at) - Date.parse(answer.fetchedAt);
  return age >= 0 && age <= SKY_FRESH_MS;
}
