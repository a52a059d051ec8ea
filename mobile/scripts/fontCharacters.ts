import { readFileSync } from 'node:fs';
import {
  ANIMALS,
  chapterKey,
  chaptersOf,
  childName,
  heroName,
  NAME_LISTS,
  type ChapterPackage,
  type Language,
} from '@space-visitors/domain';
import type { FontRole } from '../src/constants/fonts';
import { formatDay, formatDayAndMonth, formatDayAndTime } from '../src/i18n/dates';
import { LANGUAGE_NAMES } from '../src/i18n/languageNames';
import { LOCALES } from '../src/i18n/locales';

// Numbers are formatted as the app runs, and expo-font measures these letters to see that a web font has loaded.
const ALWAYS = '0123456789.,()BESbswy';

// Official designations, such as "465633 (2009 JR5)", and named ones.
const DESIGNATIONS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz-/';
// Locale data differs between Node and devices: some write these halves of the day where others write AM and PM.
const DAY_HALVES: Partial<Record<Language, string>> = {
  ja: '午前午後',
  ko: '오전오후',
  'zh-Hans': '上午下午',
  tr: 'ÖS',
};
const PINYIN = 'abcdefghijklmnopqrstuvwxyzāáǎàēéěèīíǐìōóǒòūúǔùüǖǘǚǜńňǹ';
// What some regions write: 31’200 in Switzerland, 01-06 in Canada, Jänner in Austria.
const REGIONAL: Partial<Record<Language, string>> = { en: "’'-/", de: "’'ä", fr: "’'-/", es: '-/' };
// Every month, each at two hours of the day twelve apart.
const SAMPLE_TIMES = Array.from({ length: 24 }, (_, i) => new Date(2001, i % 12, 15, i).toISOString());

const chapters = ANIMALS.flatMap(chaptersOf).map((ref) => {
  const file = require.resolve(`@space-visitors/stories/packed/chapters/${chapterKey(ref)}.json`);
  return JSON.parse(readFileSync(file, 'utf8')) as ChapterPackage;
});

function stringsIn(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value as object).flatMap(stringsIn);
}

/** Every visible character that a language's font may have to draw, downloadable chapters included. */
export function charactersFor(language: Language, role: FontRole): string[] {
  const texts = [
    ALWAYS,
    REGIONAL[language] ?? '',
    formatDayAndMonth('2001-01-06', language),
    ...(role === 'title' ? SAMPLE_TIMES.map((at) => formatDay(at, language)) : []),
    LANGUAGE_NAMES[language],
    ...stringsIn(role === 'body' ? LOCALES[language] : { ...LOCALES[language], ideas: {} }),
    ...NAME_LISTS[language].nicknames,
    ...ANIMALS.flatMap((animal) => [heroName(animal, language), childName({ id: '', animal }, language)]),
    ...chapters.map((chapter) => chapter.title[language]),
    // The Parent Gate writes its sum in this font in every language.
    language === 'en' && role === 'title' ? '×=?' : '',
    language === 'zh-Hans' && role === 'body' ? PINYIN : '',
    ...(role === 'body'
      ? [DESIGNATIONS, DAY_HALVES[language] ?? '', ...SAMPLE_TIMES.map((at) => formatDayAndTime(at, language))]
      : []),
    ...(role === 'body' ? chapters.flatMap((chapter) => chapter.pages.map((page) => page.text[language])) : []),
  ];
  return [...new Set(texts.join('').replace(/[\s\u200B]/g, ''))];
}
