import type { Language } from '@space-visitors/domain';
import { FONTS } from '@/constants/fonts';
import { fontAddress, type FontFamily } from './fontAddress';

// The font is written into the rule, since a style sheet's own request would name the open screen.
async function fontRule(family: FontFamily): Promise<string> {
  const font = await (await fetch(fontAddress(family))).blob();
  const reader = new FileReader();
  await new Promise((resolve) => {
    reader.onloadend = resolve;
    reader.readAsDataURL(font);
  });
  return `@font-face{font-family:"${family}";src:url("${String(reader.result)}")}`;
}

/** A language's fonts as a browser's style sheet, which a copy of the page inherits. Any that cannot be had is left out. */
export async function fontSheet(language: Language): Promise<HTMLStyleElement> {
  const families = [...new Set(Object.values(FONTS[language]))];
  const rules = await Promise.all(families.map((family) => fontRule(family).catch(() => '')));
  return Object.assign(document.createElement('style'), { textContent: rules.join('') });
}
