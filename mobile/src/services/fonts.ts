import { FONT_FILES } from '@generated/fonts';
import type { Language } from '@space-visitors/domain';
import { loadAsync } from 'expo-font';
import { FONTS } from '@/constants/fonts';

/** Never fails: with a font missing, text shows in the system's. */
export async function loadFonts(language: Language): Promise<void> {
  await Promise.allSettled(Object.values(FONTS[language]).map((family) => loadAsync(family, FONT_FILES[family])));
}
