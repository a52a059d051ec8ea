import {
  chapterKey,
  ChapterPackageSchema,
  MAX_CHAPTER_BYTES,
  type ChapterPackage,
  type ChapterRef,
  type Language,
} from '@space-visitors/domain';
import * as v from 'valibot';
import { fetchText } from './backend';
import { readChapterFile } from './chapterFiles';

const LONGEST_DOWNLOAD_MS = 90_000;

export function chapterFileName(ref: ChapterRef): string {
  return `${chapterKey(ref)}.json`;
}

function parseChapter(text: string, ref: ChapterRef): ChapterPackage {
  const chapter = v.parse(ChapterPackageSchema, JSON.parse(text));
  if (chapterKey(chapter) !== chapterKey(ref))
    throw new Error(`Expected ${chapterKey(ref)}, got ${chapterKey(chapter)}`);
  return chapter;
}

/** A missing or damaged file gives nothing, so that the chapter is downloaded again. */
export async function readDownloadedChapter(ref: ChapterRef): Promise<ChapterPackage | undefined> {
  try {
    const text = await readChapterFile(chapterFileName(ref));
    return text === undefined ? undefined : parseChapter(text, ref);
  } catch {
    return undefined;
  }
}

export interface DownloadOptions {
  language?: Language;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Gives the checked package, and the text to keep. It has every language, whichever is asked for. */
export async function fetchChapter(
  ref: ChapterRef,
  { language = 'en', ...options }: DownloadOptions = {},
): Promise<{ chapter: ChapterPackage; text: string }> {
  const path = `/chapters/${ref.animal}/${ref.index}?lang=${language}`;
  const text = await fetchText(path, { maxBytes: MAX_CHAPTER_BYTES, totalMs: LONGEST_DOWNLOAD_MS, ...options });
  return { chapter: parseChapter(text, ref), text };
}
