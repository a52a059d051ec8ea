import { chapterStates, chapterToRead, heroFullName, type AnimalType, type CatchOutcome } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Celebration } from '@/components/common/Celebration';
import { ChapterSlots } from '@/components/common/ChapterSlots';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { chapterHref } from '@/hooks/navigation';
import { explorer, usePlus, useProgress } from '@/store';
import { useLanguage } from '@/store/language';

export function CatchMoment({ animal, outcome }: { animal: AnimalType; outcome: CatchOutcome }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const progress = useProgress();
  const plus = usePlus();
  const isNew = outcome.kind === 'unlocked';

  function read(): void {
    router.push(chapterHref(chapterToRead(progress, animal)));
    explorer().endCatch();
  }

  return (
    <Celebration
      testID={isNew ? 'catch-moment' : 'story-tomorrow'}
      animal={animal}
      quiet={!isNew}
      title={t(isNew ? 'catch.caught' : 'catch.tomorrow')}
      message={
        isNew
          ? t('catch.newChapter', { hero: heroFullName(animal, language) })
          : t(plus ? 'catch.tomorrowPlusNote' : 'catch.tomorrowNote')
      }
    >
      <ChapterSlots states={chapterStates(progress, animal)} size={38} />
      {isNew && <ChunkyButton testID="catch-read" icon="book" label={t('common.read')} onPress={read} />}
      <ChunkyButton
        testID="say-hello"
        icon="hand"
        tone={isNew ? 'white' : 'green'}
        label={t('catch.sayHello')}
        onPress={explorer().endCatch}
      />
    </Celebration>
  );
}
