import { MAX_SKY_BYTES, SkySchema, type IsoDate, type Sky } from '@space-visitors/domain';
import * as v from 'valibot';
import { PATIENCE_MS, type FetchText } from './backend';

export async function fetchSky(fetchText: FetchText, date: IsoDate): Promise<Sky> {
  const text = await fetchText(`/sky?date=${date}`, { maxBytes: MAX_SKY_BYTES, totalMs: PATIENCE_MS });
  const sky = v.parse(SkySchema, JSON.parse(text));
  // A cache in between that ignores the query would pass off one day's sky as every day's.
  if (sky.day.date !== date) throw new Error(`Expected the sky of ${date}, got ${sky.day.date}`);
  if (new Set(sky.visitors.map(({ id }) => id)).size < sky.visitors.length) throw new Error('A visitor came twice');
  return sky;
}
