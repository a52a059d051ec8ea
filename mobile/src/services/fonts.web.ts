import type { Language } from '@space-visitors/domain';
import { FONTS } from '@/constants/fonts';
import { fontAddress, type FontFamily } from './fontAddress';

const loaded = new Set<string>();

// expo-font writes a style sheet, whose requests name the open screen whatever the page's referrer policy.
async function loadFont(family: FontFamily): Promise<void> {
  if (loaded.has(family)) return;
  document.fonts.add(await new FontFace(family, `url("${fontAddress(family)}")`).load());
  loaded.add(family);
}

/** Never fails: with a font missing, text shows in the system's. */
export async function loadFonts(language: Language): Promise<void> {
  await Promise.allSettled(Object.values(FONTS[language]).map(loadFont));
}
