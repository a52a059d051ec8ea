import { firstSupportedLanguage, type Language } from '@space-visitors/domain';
import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { create } from 'zustand';
import { i18n, loadStrings } from '@/i18n';
import { setDeviceLocales } from '@/i18n/region';
import { loadFonts } from '@/services/fonts';
import { labelPage } from '@/services/pageLanguage';
import { useSettings } from './index';

/** The language on screen. It changes only once that language's strings and fonts are ready. */
export const useLanguage = create<Language>(() => 'en');

export function useTranslate(): TFunction {
  const language = useLanguage();
  return useMemo(() => i18n.getFixedT(language), [language]);
}

function wantedLanguage(): Language {
  return useSettings.getState().language ?? firstSupportedLanguage(getLocales().map((locale) => locale.languageTag));
}

async function loadLanguage(language: Language): Promise<Language> {
  await Promise.all([loadStrings(language), loadFonts(language)]);
  return language;
}

export async function applyLanguage(): Promise<void> {
  const wanted = wantedLanguage();
  setDeviceLocales(getLocales());
  // If its strings cannot be fetched, the language on screen stays until the network is back.
  const language = await loadLanguage(wanted).catch(() => loadLanguage(useLanguage.getState()));
  if (wanted !== wantedLanguage()) return;
  if (language !== i18n.language) void i18n.changeLanguage(language);
  useLanguage.setState(language, true);
  labelPage(language, i18n.t('title.name'));
}
