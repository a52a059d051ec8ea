import type { AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { BackButton } from '@/components/common/BackButton';
import { HeroCard } from '@/components/common/HeroCard';
import { HeroWhereabouts } from '@/components/common/HeroWhereabouts';
import { NightSky } from '@/components/common/NightSky';
import { OfferButton } from '@/components/common/OfferButton';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { useLockedChapter } from '@/hooks/useLockedChapter';
import { useTranslate } from '@/store/language';
import { ReaderBar } from './ReaderBar';

export function LockedChapter({ animal }: { animal: AnimalType }): ReactElement {
  const t = useTranslate();
  const { message, offer } = useLockedChapter(animal);
  const title = t('lost.chapter');
  return (
    <NightSky testID="way-back">
      <HeroCard animal={animal} title={title} message={message}>
        <HeroWhereabouts animal={animal} />
        <OfferButton offer={offer} from={animal} />
      </HeroCard>
      <ReaderBar>
        <BackButton />
        <SpeakerButton text={`${title}\n${message}`} />
      </ReaderBar>
    </NightSky>
  );
}
