import type { AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goToRadar } from '@/hooks/navigation';
import { ChunkyButton } from './ChunkyButton';
import { HeroCard, type HeroCardProps } from './HeroCard';
import { NightSky } from './NightSky';

type WayBackProps = Pick<HeroCardProps, 'title' | 'message' | 'children'> & { animal?: AnimalType };

/** Where a link leads nowhere: a hero shows the way to the Radar. */
export function WayBack({ animal = 'mouse', children, ...words }: WayBackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NightSky testID="way-back">
      <HeroCard animal={animal} {...words}>
        {children}
        <ChunkyButton testID="to-radar" icon="radar" label={t('common.toRadar')} onPress={goToRadar} />
      </HeroCard>
    </NightSky>
  );
}
