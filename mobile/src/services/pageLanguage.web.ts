import type { Language } from '@space-visitors/domain';

export function labelPage(language: Language, title: string): void {
  document.documentElement.lang = language;
  document.title = title;
}
