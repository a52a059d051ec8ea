import * as v from 'valibot';

/** Downloaded chapters by `chapterKey`. A path is relative, because iOS moves the documents folder on an update. */
export const DownloadsSchema = v.record(
  v.string(),
  v.object({
    localPath: v.string(),
    bytes: v.number(),
    /** The revision that the app's catalogue listed when the backend was last asked for the chapter. */
    checkedFor: v.optional(v.string()),
  }),
);
export type Downloads = v.InferOutput<typeof DownloadsSchema>;
