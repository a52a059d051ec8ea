import { fitMessage, plainLine } from '@space-visitors/domain';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { create } from 'zustand';

/**
 * Each visitor's message, as visible characters. It lives only in memory, and here rather than in the screen so that
 * leaving to set up a mail account does not lose it.
 */
export const useDrafts = create<Record<string, readonly string[]>>(() => ({}));

export function editDraft(visitorId: string, text: string): void {
  const edited = [...splitGraphemes(plainLine(text))];
  useDrafts.setState((drafts) => ({ [visitorId]: fitMessage(drafts[visitorId] ?? [], edited) }));
}
