import type { ReactElement } from 'react';
import { goToRadar } from '@/hooks/navigation';
import { useTranslate } from '@/store/language';
import { ChunkyButton } from './ChunkyButton';
import { HeroCard } from './HeroCard';
import { NightSky } from './NightSky';
import { SpeakerButton } from './SpeakerButton';

/** Where a link leads nowhere: a hero shows the way to the Radar. */
export function WayBack({ title }: { title: string }): ReactElement {
  const t = useTranslate();
  return (
    <NightSky testID="way-back">
      <HeroCard animal="mouse" title={title} corner={<SpeakerButton text={title} />}>
        <ChunkyButton testID="to-radar" icon="radar" label={t('common.toRadar')} onPress={goToRadar} />
      </HeroCard>
    </NightSky>
  );
}
