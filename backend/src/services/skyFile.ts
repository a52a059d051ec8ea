import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { IsoDateSchema, IsoTimeSchema } from '@space-visitors/domain';
import * as v from 'valibot';
import writeFileAtomic from 'write-file-atomic';
import { errorCode, type Log } from '../core/log';
import { CallRecordSchema } from './callSchedule';
import { ListingSchema } from './feed';

const SavedSkySchema = v.object({
  format: v.literal(1),
  lastCall: v.nullable(CallRecordSchema),
  fetched: v.nullable(v.object({ at: IsoTimeSchema, days: v.record(IsoDateSchema, v.array(ListingSchema)) })),
});
export type SavedSky = v.InferOutput<typeof SavedSkySchema>;

/** The sky on disk. It never throws: without its file the backend carries on from memory. */
export class SkyFile {
  private readonly file: string;

  constructor(
    dataDir: string,
    private readonly log: Log,
  ) {
    this.file = path.join(dataDir, 'sky.json');
  }

  async read(): Promise<SavedSky> {
    try {
      return v.parse(SavedSkySchema, JSON.parse(await readFile(this.file, 'utf8')));
    } catch (error) {
      const code = errorCode(error);
      if (code !== 'ENOENT') this.log(`Cannot read ${this.file} (${code}). Starting with no saved sky.`);
      return { format: 1, lastCall: null, fetched: null };
    }
  }

  async write(sky: SavedSky): Promise<void> {
    try {
      await mkdir(path.dirname(this.file), { recursive: true });
      await writeFileAtomic(this.file, JSON.stringify(sky));
    } catch (error) {
      this.log(`Cannot write ${this.file} (${errorCode(error)}). The sky is in memory only; check DATA_DIR.`);
    }
  }
}
