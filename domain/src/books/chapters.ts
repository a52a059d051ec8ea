import * as v from 'valibot';
import { ANIMALS, AnimalSchema, type AnimalType } from '../visitors/animals';
import { LanguageSchema, TextsSchema, type Texts } from '../family/languages';
import { SceneSchema } from './scene';

export const CHAPTER_INDEXES = [1, 2, 3, 4, 5] as const;
export const ChapterIndexSchema = v.picklist(CHAPTER_INDEXES);
export type ChapterIndex = (typeof CHAPTER_INDEXES)[number];

export interface ChapterRef {
  animal: AnimalType;
  index: ChapterIndex;
}

export function chapterKey({ animal, index }: ChapterRef): string {
  return `${animal}-${index}`;
}

export function chaptersOf(animal: AnimalType): ChapterRef[] {
  return CHAPTER_INDEXES.map((index) => ({ animal, index }));
}

/** Reads the two parts of a link such as `/read/fox/2`. */
export function parseChapterRef(animal: unknown, index: unknown): ChapterRef | undefined {
  return v.is(AnimalSchema, animal) ? chaptersOf(animal).find((ref) => String(ref.index) === index) : undefined;
}

export function isBundled({ index }: ChapterRef): boolean {
  return index === 1;
}

export const ALL_CHAPTERS: readonly ChapterRef[] = ANIMALS.flatMap(chaptersOf);

/** Every chapter that has to be downloaded. */
export const LATER_CHAPTERS: readonly ChapterRef[] = ALL_CHAPTERS.filter((ref) => !isBundled(ref));

/** The most that the app accepts as one chapter, uncompressed. */
export const MAX_CHAPTER_BYTES = 1_000_000;

const PictureSchema = v.pipe(v.string(), v.regex(/^<svg[\s\S]*<\/svg>$/));

/** A syllable for each character of the Chinese text, with spaces between. */
const PinyinSchema = v.optional(v.string());

/** The body of `GET /chapters/{animal}/{index}`, and the file that a device keeps. */
export const ChapterPackageSchema = v.object({
  format: v.literal(1),
  animal: AnimalSchema,
  index: ChapterIndexSchema,
  lang: LanguageSchema,
  /** Changes whenever the words or pictures do. The first release's files have none, and no pinyin. */
  revision: v.optional(v.string()),
  title: TextsSchema,
  titlePinyin: PinyinSchema,
  pages: v.pipe(
    v.array(v.object({ picture: PictureSchema, scene: SceneSchema, text: TextsSchema, pinyin: PinyinSchema })),
    v.minLength(1),
    v.maxLength(16),
  ),
});
export type ChapterPackage = v.InferOutput<typeof ChapterPackageSchema>;

/** Every chapter's title, small cover, revision and size on a device, by `chapterKey`. */
export type Catalogue = Record<string, { title: Texts; cover: string; revision: string; bytes: number }>;
