import { plainLine } from '@space-visitors/domain';
import { create } from 'zustand';

/**
 * Each visitor's message. It lives only in memory, and here rather than in the screen so that leaving to set up a mail
 * account does not lose it. It may be over the limit: rewriting a field's text would move its caret and end a composition.
 */
export const useDrafts = create<Record<string, string>>(() => ({}));

export function editDraft(visitorId: string, text: string): void {
  useDrafts.setState({ [visitorId]: plainLine(text) });
}
