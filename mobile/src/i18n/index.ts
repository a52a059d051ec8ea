// First, because Hermes has no Intl.PluralRules and i18next looks for it as it starts.
import 'intl-pluralrules';
import { perLanguage, type IsoDate } from '@space-visitors/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatDayAndMonth } from './dates';
import { LOCALES } from './locales';
import type { en } from './locales/en';
import { formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: perLanguage((language) => ({ translation: LOCALES[language] })),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React never treats text as markup, and a value is never read again as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

i18n.services.formatter?.add('number', (value: number, language) => formatNumber(value, language ?? 'en'));
i18n.services.formatter?.add('dayAndMonth', (date: IsoDate, language) => formatDayAndMonth(date, language ?? 'en'));
