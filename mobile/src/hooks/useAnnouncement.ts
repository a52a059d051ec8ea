import { useEffect } from 'react';
import { announce } from '@/services/announce';

/** Has a screen reader say the text when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
