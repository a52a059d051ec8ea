// First, because Hermes has no Intl.PluralRules and i18next looks for it as it starts.
import 'intl-pluralrules';
import type { IsoDate, Language } from '@space-visitors/domain';
import { createInstance } from 'i18next';
import { formatDayAndMonth } from './dates';
import { en } from './locales/en/en';
import { formatNumber } from './numbers';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// On the web each is a script of its own, named after its file. English is always there to fall back on.
const STRINGS: Record<Language, () => Promise<Translation<typeof en>>> = {
  en: async () => en,
  tr: async () => (await import('./locales/tr/tr')).tr,
  ja: async () => (await import('./locales/ja/ja')).ja,
  ko: async () => (await import('./locales/ko/ko')).ko,
  'zh-Hans': async () => (await import('./locales/zh-Hans/zh-Hans')).zhHans,
  fr: async () => (await import('./locales/fr/fr')).fr,
  de: async () => (await import('./locales/de/de')).de,
  es: async () => (await import('./locales/es/es')).es,
};

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React never treats text as markup, and a value is never read again as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

i18n.services.formatter?.add('number', (value: number, language) => formatNumber(value, language ?? 'en'));
i18n.services.formatter?.add('dayAndMonth', (date: IsoDate, language) => formatDayAndMonth(date, language ?? 'en'));

/** Fails in a browser that cannot reach the server. */
export async function loadStrings(language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', await STRINGS[language]());
}
