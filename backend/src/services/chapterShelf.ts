import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  chapterKey,
  ChapterPackageSchema,
  type ChapterPackage,
  type ChapterRef,
  type Language,
} from '@space-visitors/domain';
import * as v from 'valibot';
import { errorCode } from '../core/log';
import { prepareBody, type PreparedBody } from './preparedBody';

export class MissingChapterError extends Error {}

/** The packed chapters, each read and compressed once, when it is first asked for. */
export class ChapterShelf {
  private readonly bodies = new Map<string, Promise<PreparedBody>>();

  constructor(private readonly dir?: string) {}

  bodyFor(ref: ChapterRef, lang: Language): Promise<PreparedBody> {
    const key = `${chapterKey(ref)}/${lang}`;
    let body = this.bodies.get(key);
    if (!body) {
      body = this.read(`${chapterKey(ref)}.json`).then((chapter) => prepareBody({ ...chapter, lang }));
      this.bodies.set(key, body);
      body.catch(() => this.bodies.delete(key));
    }
    return body;
  }

  private async read(name: string): Promise<ChapterPackage> {
    try {
      const file = this.dir
        ? path.join(this.dir, name)
        : require.resolve(`@space-visitors/stories/packed/chapters/${name}`);
      return v.parse(ChapterPackageSchema, JSON.parse(await readFile(file, 'utf8')));
    } catch (error) {
      const code = errorCode(error);
      if (code === 'ENOENT' || code === 'MODULE_NOT_FOUND') throw new MissingChapterError(name);
      throw new Error(`Cannot read the packed chapter ${name} (${code}).`);
    }
  }
}
