import { SkySchema, type IsoDate, type Sky } from '@space-visitors/domain';
import * as v from 'valibot';
import { fetchText, PATIENCE_MS } from './backend';

const MAX_SKY_BYTES = 500_000;

export async function fetchSky(date: IsoDate): Promise<Sky> {
  const text = await fetchText(`/sky?date=${date}`, { maxBytes: MAX_SKY_BYTES, totalMs: PATIENCE_MS });
  return v.parse(SkySchema, JSON.parse(text));
}
