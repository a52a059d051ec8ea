import type { SetText, Word } from '@space-visitors/domain';
import { useEffect, useState } from 'react';
import { sayWord, useNarration } from '@/store/narration';
import { wordSpokenAt } from './wordAt';

const MARKED_MS = 2500;
const MARKS_AROUND = /^[\p{P}\s]+|[\p{P}\s]+$/gu;

/** The word that the voice is reading, else the one that was just tapped; and the way to tap one. */
export function useMarkedWord(
  text: string,
  set: SetText,
  isCurrent: boolean,
): [Word | undefined, (word: Word) => void] {
  const [tapped, setTapped] = useState<{ start: number }>();
  const spokenAt = useNarration((narration) =>
    isCurrent && narration?.text === text && !narration.isPaused ? narration.charIndex : null,
  );
  useEffect(() => {
    if (!tapped) return;
    const fading = setTimeout(() => setTapped(undefined), MARKED_MS);
    return () => clearTimeout(fading);
  }, [tapped]);

  function tap({ start, end }: Word): void {
    setTapped({ start });
    const word = text.slice(start, end).replace(MARKS_AROUND, '');
    if (word) sayWord(word);
  }

  const markedAt = spokenAt ?? (isCurrent ? tapped?.start : undefined);
  return [markedAt === undefined ? undefined : wordSpokenAt(set, markedAt), tap];
}
