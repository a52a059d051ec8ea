import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const NOTE_MS = 4500;

/** The answer to a tap that catches nobody. */
export interface Note {
  svg: string;
  text: string;
}

/** A note that goes by itself, or on leaving the Radar. */
export function useNote(): [Note | null, (note: Note | null) => void] {
  const [note, setNote] = useState<Note | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!note) return undefined;
      const clear = (): void => setNote((shown) => (shown === note ? null : shown));
      const timer = setTimeout(clear, NOTE_MS);
      return () => {
        clearTimeout(timer);
        clear();
      };
    }, [note]),
  );
  return [note, setNote];
}
