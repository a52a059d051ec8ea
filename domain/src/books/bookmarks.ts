import * as v from 'valibot';

/** The page that a child stopped at, by `chapterKey`. It is 0 on the cover, and again once the ending is reached. */
export const BookmarksSchema = v.record(v.string(), v.pipe(v.number(), v.integer(), v.minValue(0)));
export type Bookmarks = v.InferOutput<typeof BookmarksSchema>;
