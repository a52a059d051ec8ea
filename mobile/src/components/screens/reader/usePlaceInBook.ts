import { chapterState, type ChapterPackage } from '@space-visitors/domain';
import { useRef, useState } from 'react';
import { explorer, useProgress } from '@/store';
import { playSound } from '@/store/sounds';

/** The open sheet and the way to turn to another. Sheet 0 is the cover, then come the pages, then the ending. */
export function usePlaceInBook({ animal, index, pages }: ChapterPackage): [at: number, turnTo: (to: number) => void] {
  // A new revision may be shorter than the one that was bookmarked.
  const [at, setAt] = useState(() => Math.min(explorer().bookmarkOf({ animal, index }), pages.length));
  const isMarkedRead = useRef(false);

  function turnTo(to: number): void {
    const isEnding = to > pages.length;
    setAt(to);
    playSound(isEnding ? 'cheer' : 'page');
    explorer().setBookmark({ animal, index }, isEnding ? 0 : to);
    // A chapter that was left on its last page has been counted, unless that page is only now its last.
    const isCounted = isEnding && chapterState(useProgress.getState(), { animal, index }) === 'read';
    if (to < pages.length || isMarkedRead.current || isCounted) return;
    isMarkedRead.current = true;
    void explorer().markRead({ animal, index });
  }
  return [at, turnTo];
}
