import type { Language } from '@space-visitors/domain';

/** Each in its own words. They are apart from the strings, since the app may have loaded only one language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
};
