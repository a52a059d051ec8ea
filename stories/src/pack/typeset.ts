import type { Language } from '@space-visitors/domain';
import { withoutPins } from './pinyin';

/** Turns the ordinary spaces that a writer types into the ones that French, German and Chinese lines need. */
export function typeset(text: string, language: Language): string {
  if (language === 'fr') return text.replace(/ (?=[!?:;»…])|(?<=«) /g, '\u00A0');
  if (language === 'de') return text.replaceAll(' …', '\u00A0…');
  if (language === 'zh-Hans') return withoutPins(text).replaceAll(' ', '\u200B');
  return text;
}
