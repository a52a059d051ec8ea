import { MAX_SKY_BYTES, SkySchema, type IsoDate, type Sky } from '@space-visitors/domain';
import * as v from 'valibot';
import { BackendRefusal, PATIENCE_MS, type FetchText } from './backend';

const DATE_REFUSED = 400;

async function ask(fetchText: FetchText, date?: IsoDate): Promise<Sky> {
  const text = await fetchText(date ? `/sky?date=${date}` : '/sky', { maxBytes: MAX_SKY_BYTES, totalMs: PATIENCE_MS });
  const sky = v.parse(SkySchema, JSON.parse(text));
  // A cache in between that ignores the query would pass off one day's sky as every day's.
  if (date && sky.day.date !== date) throw new Error(`Expected the sky of ${date}, got ${sky.day.date}`);
  for (const { visitors } of [sky, ...sky.coming]) {
    if (new Set(visitors.map(({ id }) => id)).size < visitors.length) throw new Error('A visitor came twice');
  }
  return sky;
}

/** The sky of `date`, or of the backend's own today if it refuses that date. */
export function fetchSky(fetchText: FetchText, date: IsoDate): Promise<Sky> {
  return ask(fetchText, date).catch((error: unknown) => {
    if (error instanceof BackendRefusal && error.status === DATE_REFUSED) return ask(fetchText);
    throw error;
  });
}
