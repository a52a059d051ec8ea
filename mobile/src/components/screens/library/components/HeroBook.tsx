import {
  chapterKey,
  chapterMark,
  chaptersOf,
  hasCaught,
  heroFullName,
  heroName,
  type AnimalType,
} from '@space-visitors/domain';
import { HERO_COLOURS } from '@space-visitors/stories/heroes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChapterSlots } from '@/components/common/ChapterSlots';
import { Drawing } from '@/components/common/Drawing';
import { HeroFace } from '@/components/common/HeroFace';
import { Icon } from '@/components/common/Icon';
import { COLOURS } from '@/constants/theme';
import { useBookmarks, useCatalogue, useProgress } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { captionSizes } from '../shelfLayout';
import { ShelfBook } from './ShelfBook';

/** It wears its first chapter's cover once its hero has been caught, and a silhouette until then. */
export function HeroBook({ animal, width }: { animal: AnimalType; width: number }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const progress = useProgress();
  const bookmarks = useBookmarks();
  const cover = useCatalogue((catalogue) => catalogue[chapterKey({ animal, index: 1 })]?.cover);
  const isCaught = hasCaught(progress, animal);
  const marks = chaptersOf(animal).map((chapter) => chapterMark(progress, bookmarks, chapter));
  const isHalfRead = marks.includes('halfRead');
  const summary = t('library.summary', {
    unlocked: marks.filter((mark) => mark !== 'locked').length,
    read: marks.filter((mark) => mark === 'read').length,
  });
  const label = [
    heroFullName(animal, language),
    !isCaught && t('library.notCaught'),
    summary,
    isHalfRead && t('library.state.halfRead'),
  ];

  return (
    <ShelfBook
      testID={`hero-${animal}`}
      label={label.filter(Boolean).join(', ')}
      onPress={() => router.push(`/book/${animal}`)}
      width={width}
      name={heroName(animal, language)}
      colour={isCaught ? COLOURS.paper : COLOURS.mist}
      spineColour={isCaught ? HERO_COLOURS[animal].suit : COLOURS.shadowGrey}
      cover={
        <>
          {isCaught && cover ? (
            <Drawing svg={cover} crop style={StyleSheet.absoluteFill} />
          ) : (
            <HeroFace animal={animal} size={width * 0.72} silhouette={!isCaught} style={{ marginLeft: width * 0.07 }} />
          )}
          {isHalfRead && <Icon name="bookmark" size={width * 0.34} style={[styles.ribbon, { top: -width * 0.04 }]} />}
        </>
      }
    >
      <ChapterSlots states={marks} size={captionSizes(width).slot} />
    </ShelfBook>
  );
}

const styles = StyleSheet.create({
  ribbon: { position: 'absolute', right: 2 },
});
