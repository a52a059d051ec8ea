import { chapterKey, chapterState, parseChapterRef } from '@space-visitors/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WayBack } from '@/components/common/WayBack';
import { useProgress } from '@/store';
import { useTranslate } from '@/store/language';
import { ChapterLoader } from './components/ChapterLoader';
import { LockedChapter } from './components/LockedChapter';

export function ReaderScreen(): ReactElement {
  const t = useTranslate();
  const { animal, index } = useLocalSearchParams();
  const chapter = parseChapterRef(animal, index);
  const isLocked = useProgress((progress) => chapter !== undefined && chapterState(progress, chapter) === 'locked');

  if (!chapter) return <WayBack title={t('lost.page')} />;
  return isLocked ? (
    <LockedChapter animal={chapter.animal} />
  ) : (
    <ChapterLoader key={chapterKey(chapter)} chapter={chapter} />
  );
}
