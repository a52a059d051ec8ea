import { chapterKey, TYPE, type ChapterPackage, type PageText } from '@space-visitors/domain';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasVoice } from '@/hooks/useNarrator';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { useCatalogue, useSettings } from '@/store';
import { useLanguage } from '@/store/language';
import { layOutCover, layOutPages, type SheetLayout } from './pageLayout';

export const BYLINE_SIZE = { phone: 17, tablet: 26 };
const COVER_BUTTON_HEIGHT = 76;

export interface SheetContent {
  page: Pick<ChapterPackage['pages'][number], 'picture' | 'scene'>;
  words: PageText;
  layout: SheetLayout;
}

/** The cover and then each page, fitted to the screen. */
export function useSheets(chapter: ChapterPackage): SheetContent[] {
  const { width, height, isTablet } = useScreenShape();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const textScale = useTextScale();
  const language = useLanguage();
  const hasPinyin = useSettings((settings) => settings.pinyinOn) && language === 'zh-Hans';
  const hasVoice = useHasVoice();
  const cover = useCatalogue((catalogue) => catalogue[chapterKey(chapter)]?.cover);

  return useMemo(() => {
    const room = { width, height, isTablet, textScale, insets: { top, right, bottom, left } };
    const wordsOf = (text: string, pinyin?: string): PageText => ({
      text,
      language,
      pinyin: hasPinyin ? pinyin : undefined,
    });
    const texts = chapter.pages.map((page) => wordsOf(page.text[language], page.pinyin));
    const layouts = layOutPages(room, texts);
    const title = wordsOf(chapter.title[language], chapter.titlePinyin);
    const bylineHeight = 2 * TYPE.lineHeight * BYLINE_SIZE[isTablet ? 'tablet' : 'phone'];
    const otherHeight = (bylineHeight + (hasVoice ? COVER_BUTTON_HEIGHT : 0)) * Math.max(1, textScale) + 4;
    return [
      {
        page: { picture: cover ?? chapter.pages[0]!.picture },
        words: title,
        layout: layOutCover(room, title, otherHeight, layouts[0]!.paperAt),
      },
      ...chapter.pages.map((page, number) => ({ page, words: texts[number]!, layout: layouts[number]! })),
    ];
  }, [chapter, cover, language, hasPinyin, hasVoice, width, height, isTablet, textScale, top, right, bottom, left]);
}
