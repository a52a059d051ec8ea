import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chapterKey, ChapterPackageSchema, type ChapterRef, type Language } from '@space-visitors/domain';
import * as v from 'valibot';
import { errorCode } from '../core/log';
import { prepareBody, type PreparedBody } from './preparedBody';

/** Makes each value once, however many ask at the same time, and forgets one that failed. */
function once<T>(made: Map<string, Promise<T>>, key: string, make: () => Promise<T>): Promise<T> {
  let value = made.get(key);
  if (!value) {
    value = make();
    made.set(key, value);
    value.catch(() => made.delete(key));
  }
  return value;
}

export class MissingChapterError extends Error {}

/**
 * The packed chapters, each read and compressed when it is first asked for. A chapter's eight replies differ only in
 * `lang`, so they share one uncompressed copy of the title and pages.
 */
export class ChapterShelf {
  private readonly contents = new Map<string, Promise<Buffer>>();
  private readonly bodies = new Map<string, Promise<PreparedBody>>();

  constructor(private readonly dir?: string) {}

  bodyFor(ref: ChapterRef, lang: Language): Promise<PreparedBody> {
    const key = chapterKey(ref);
    return once(this.bodies, `${key}/${lang}`, async () => {
      const content = await once(this.contents, key, () => this.readContent(`${key}.json`));
      const opening = JSON.stringify({ format: 1, ...ref, lang }).replace(/}$/, ',');
      return prepareBody([Buffer.from(opening), content]);
    });
  }

  /** The reply's JSON after `lang`. */
  private async readContent(name: string): Promise<Buffer> {
    try {
      const file = this.dir
        ? path.join(this.dir, name)
        : require.resolve(`@space-visitors/stories/packed/chapters/${name}`);
      const { revision, title, titlePinyin, pages } = v.parse(
        ChapterPackageSchema,
        JSON.parse(await readFile(file, 'utf8')),
      );
      return Buffer.from(JSON.stringify({ revision, title, titlePinyin, pages }).slice(1));
    } catch (error) {
      const code = errorCode(error);
      if (code === 'ENOENT' || code === 'MODULE_NOT_FOUND') throw new MissingChapterError(name);
      throw new Error(`Cannot read the packed chapter ${name} (${code}).`);
    }
  }
}
