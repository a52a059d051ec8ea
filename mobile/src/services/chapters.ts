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
import { readChapterFile, writeChapterFile } from './chapterFiles';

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
  language: Language;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Checks the package before any of it is written. */
export async function downloadChapter(
  ref: ChapterRef,
  { language, ...options }: DownloadOptions,
): Promise<{ chapter: ChapterPackage; bytes: number }> {
  const path = `/chapters/${ref.animal}/${ref.index}?lang=${language}`;
  const text = await fetchText(path, { maxBytes: MAX_CHAPTER_BYTES, totalMs: LONGEST_DOWNLOAD_MS, ...options });
  const chapter = parseChapter(text, ref);
  return { chapter, bytes: await writeChapterFile(chapterFileName(ref), text) };
}
