import { FONT_FILES } from '@generated/fonts';
import type { Language } from '@space-visitors/domain';
import { Asset } from 'expo-asset';
import { FONTS } from '@/constants/fonts';

const loaded = new Set<string>();

// expo-font writes a style sheet, whose requests name the open screen whatever the page's referrer policy.
async function loadFont(family: keyof typeof FONT_FILES): Promise<void> {
  if (loaded.has(family)) return;
  document.fonts.add(await new FontFace(family, `url("${Asset.fromModule(FONT_FILES[family]).uri}")`).load());
  loaded.add(family);
}

/** Never fails: with a font missing, text shows in the system's. */
export async function loadFonts(language: Language): Promise<void> {
  await Promise.allSettled(Object.values(FONTS[language]).map(loadFont));
}
