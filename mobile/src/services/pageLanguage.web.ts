import type { Language } from '@space-visitors/domain';

export function labelPage(language: Language, title: string): void {
  // Setting it restyles the whole page, even to the same language.
  if (document.documentElement.lang !== language) document.documentElement.lang = language;
  document.title = title;
}
