import type { Language } from '@space-visitors/domain';

/** A phone has no page to label: each text carries its own language. */
export function labelPage(_language: Language, _title: string): void {}
