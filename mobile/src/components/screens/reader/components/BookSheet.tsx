import { chapterKey, heroFullName, type ChapterPackage } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useCatalogue } from '@/store';
import { useLanguage } from '@/store/language';
import { Sheet } from './Sheet';
import { StoryText } from './StoryText';

interface BookSheetProps {
  chapter: ChapterPackage;
  /** 0 is the cover. */
  number: number;
  isCurrent: boolean;
}

export function BookSheet({ chapter, number, isCurrent }: BookSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isTablet } = useScreenShape();
  const cover = useCatalogue((catalogue) => catalogue[chapterKey(chapter)]?.cover);
  const { animal, index, pages, title } = chapter;
  const page = pages[number - 1];

  if (page) {
    return (
      <Sheet picture={page.picture}>
        <StoryText isCurrent={isCurrent} size={isTablet ? 32 : 22}>
          {page.text[language]}
        </StoryText>
      </Sheet>
    );
  }
  return (
    <Sheet picture={cover ?? pages[0]!.picture}>
      <AppText size={isTablet ? 26 : 18} colour={COLOURS.softInk} centred>
        {`${heroFullName(animal, language)}\n${t('library.chapter', { index })}`}
      </AppText>
      <StoryText isCurrent={isCurrent} role="heading" font="title" size={isTablet ? 50 : 32} centred maxScale={1.4}>
        {title[language]}
      </StoryText>
    </Sheet>
  );
}
