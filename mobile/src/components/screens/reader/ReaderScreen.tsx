import { chapterKey, chapterState, parseChapterRef } from '@space-visitors/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '@/components/common/BackButton';
import { HeroWhereabouts } from '@/components/common/HeroWhereabouts';
import { WayBack } from '@/components/common/WayBack';
import { useProgress } from '@/store';
import { ChapterLoader } from './components/ChapterLoader';
import { ReaderBar } from './components/ReaderBar';

export function ReaderScreen(): ReactElement {
  const { t } = useTranslation();
  const { animal, index } = useLocalSearchParams();
  const chapter = parseChapterRef(animal, index);
  const isLocked = useProgress((progress) => chapter !== undefined && chapterState(progress, chapter) === 'locked');

  if (!chapter) return <WayBack title={t('lost.page')} />;
  if (!isLocked) return <ChapterLoader key={chapterKey(chapter)} chapter={chapter} />;
  return (
    <>
      <WayBack animal={chapter.animal} title={t('lost.chapter')} message={t(`library.lookFor.${chapter.animal}`)}>
        <HeroWhereabouts animal={chapter.animal} />
      </WayBack>
      <ReaderBar>
        <BackButton />
      </ReaderBar>
    </>
  );
}
