import type { Language } from '@space-visitors/domain';

export type FontRole = 'title' | 'button' | 'body';

/** Each is a file of an `@expo-google-fonts` package. The build cuts it down to the characters that ship. */
export type FontFamily =
  | 'LilitaOne_400Regular'
  | 'Fredoka_600SemiBold'
  | 'Nunito_700Bold'
  | 'Nunito_900Black'
  | 'MPLUSRounded1c_700Bold'
  | 'MPLUSRounded1c_800ExtraBold'
  | 'Jua_400Regular'
  | 'ZCOOLKuaiLe_400Regular'
  | 'NotoSansSC_500Medium';

const LATIN = { title: 'LilitaOne_400Regular', button: 'Fredoka_600SemiBold', body: 'Nunito_700Bold' } as const;

export const FONTS: Record<Language, Record<FontRole, FontFamily>> = {
  en: LATIN,
  fr: LATIN,
  de: LATIN,
  es: LATIN,
  // Lilita One and Fredoka lack ğ, ş and İ.
  tr: { title: 'Nunito_900Black', button: 'Nunito_900Black', body: 'Nunito_700Bold' },
  ja: { title: 'MPLUSRounded1c_800ExtraBold', button: 'MPLUSRounded1c_800ExtraBold', body: 'MPLUSRounded1c_700Bold' },
  ko: { title: 'Jua_400Regular', button: 'Jua_400Regular', body: 'Jua_400Regular' },
  'zh-Hans': { title: 'ZCOOLKuaiLe_400Regular', button: 'ZCOOLKuaiLe_400Regular', body: 'NotoSansSC_500Medium' },
};

/** ZCOOL KuaiLe's 5 has a tail that reads as a decimal point, so Chinese figures are set in the reading font. */
export function fontFor(text: string, language: Language, role: FontRole): FontFamily {
  return FONTS[language][language === 'zh-Hans' && /\d/.test(text) ? 'body' : role];
}

/** In ems. iOS takes what a line lacks off the top of its letters, and Nunito's İ, Ö and Ü stand tall. */
export function lineHeightFor(language: Language, role: FontRole): number {
  return role === 'body' || FONTS[language][role] === 'Nunito_900Black' ? 1.32 : 1.2;
}
