import * as v from 'valibot';

export const LANGUAGES = ['en', 'tr', 'ja', 'ko', 'zh-Hans', 'fr', 'de', 'es'] as const;
export const LanguageSchema = v.picklist(LANGUAGES);
export type Language = (typeof LANGUAGES)[number];

export const TextsSchema = v.object(v.entriesFromList(LANGUAGES, v.pipe(v.string(), v.nonEmpty())));
/** One piece of text in every language. */
export type Texts = Record<Language, string>;

export function perLanguage<T>(make: (language: Language) => T): Record<Language, T> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, make(language)])) as Record<Language, T>;
}

/** The app's language for a tag such as `fr-CA` or `zh_CN`. Every kind of Chinese gets the one the app has. */
export function languageOfTag(tag: string): Language | undefined {
  const base = tag.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language.split('-')[0] === base);
}

export function firstSupportedLanguage(deviceTags: readonly string[]): Language {
  return deviceTags.map(languageOfTag).find((language) => language !== undefined) ?? 'en';
}
