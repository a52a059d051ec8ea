import type { ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { HeroCard } from '@/components/common/HeroCard';
import { NightSky } from '@/components/common/NightSky';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { goBack } from '@/hooks/navigation';
import { useTranslate } from '@/store/language';

/** For a browser that lost the network in the first moments of its first visit. */
export function ScreensMissing({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useTranslate();
  const title = t('reader.offline');
  return (
    <NightSky testID="screens-missing">
      <HeroCard animal="bear" title={title} corner={<SpeakerButton text={title} />}>
        <ChunkyButton testID="screens-retry" icon="retry" tone="gold" label={t('common.tryAgain')} onPress={onRetry} />
        <ChunkyButton testID="screens-leave" icon="back" tone="white" label={t('common.back')} onPress={goBack} />
      </HeroCard>
    </NightSky>
  );
}
