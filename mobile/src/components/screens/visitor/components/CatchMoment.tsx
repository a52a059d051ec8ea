import {
  chapterKey,
  chapterToRead,
  heroName,
  nickname,
  type CatchOutcome,
  type ChapterRef,
  type Visitor,
} from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Celebration } from '@/components/common/Celebration';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { Drawing } from '@/components/common/Drawing';
import { HeroFace } from '@/components/common/HeroFace';
import { CHUNKY, COLOURS } from '@/constants/theme';
import { chapterHref } from '@/hooks/navigation';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useCatalogue, usePlus, useProgress } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { SpecialRibbon } from './CatchNews';

function Cover({ chapter }: { chapter: ChapterRef }): ReactElement {
  const { isTablet, height } = useScreenShape();
  const size = isTablet ? 120 : height < 600 ? 64 : 88;
  const cover = useCatalogue((catalogue) => catalogue[chapterKey(chapter)]?.cover);
  return cover ? (
    <Drawing svg={cover} size={size} crop style={styles.cover} />
  ) : (
    <HeroFace animal={chapter.animal} size={size} style={styles.cover} />
  );
}

interface CatchMomentProps {
  visitor: Visitor;
  outcome: CatchOutcome;
  special?: string;
  onClose: () => void;
}

/** The card for a catch that brought a chapter, or that must wait until tomorrow for one. */
export function CatchMoment({ visitor, outcome, special, onClose }: CatchMomentProps): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const plus = usePlus();
  const { animal } = visitor;
  const toRead = chapterToRead(useProgress(), animal);
  const card = { animal, visitor, opening: special, ribbon: special && <SpecialRibbon text={special} /> };
  const sayHello = <ChunkyButton testID="say-hello" icon="hand" label={t('catch.sayHello')} onPress={onClose} />;

  if (outcome.kind !== 'unlocked') {
    const message = t(plus ? 'catch.tomorrowPlusNote' : 'catch.tomorrowNote');
    return (
      <Celebration {...card} testID="story-tomorrow" quiet={!special} title={t('catch.tomorrow')} message={message}>
        {sayHello}
      </Celebration>
    );
  }

  function read(): void {
    router.push(chapterHref(toRead));
    onClose();
  }

  const brought = t('gift.brought', { name: nickname(visitor.id, language), hero: heroName(animal, language) });
  const start = toRead.index === 1 ? t('gift.startsAtOne') : t('gift.readFirst', { index: toRead.index });
  return (
    <Celebration
      {...card}
      testID="catch-moment"
      title={t('catch.caught')}
      message={toRead.index < outcome.chapter.index ? `${brought} ${start}` : brought}
      picture={<Cover chapter={outcome.chapter} />}
    >
      {sayHello}
      <ChunkyButton testID="catch-read" icon="book" tone="white" label={t('common.read')} onPress={read} />
    </Celebration>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...CHUNKY,
    borderLeftWidth: 7,
    borderBottomWidth: 4,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: COLOURS.header,
    transform: [{ rotate: '-5deg' }],
  },
});
