import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goToRadar } from '@/hooks/navigation';
import { ChunkyButton } from './ChunkyButton';
import { HeroCard } from './HeroCard';
import { NightSky } from './NightSky';
import { SpeakerButton } from './SpeakerButton';

/** Where a link leads nowhere: a hero shows the way to the Radar. */
export function WayBack({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <NightSky testID="way-back">
      <HeroCard animal="mouse" title={title} corner={<SpeakerButton text={title} />}>
        <ChunkyButton testID="to-radar" icon="radar" label={t('common.toRadar')} onPress={goToRadar} />
      </HeroCard>
    </NightSky>
  );
}
