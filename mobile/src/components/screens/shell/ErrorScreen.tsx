import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { FingerRoot } from '@/components/common/FingerArea';
import { HeroCard } from '@/components/common/HeroCard';
import { NightSky } from '@/components/common/NightSky';
import { goToRadar } from '@/hooks/navigation';
import { useTranslate } from '@/store/language';

/** In place of a screen that could not be drawn, or of the whole app, which is why it has a gesture root of its own. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useTranslate();

  function leave(): void {
    // From one tab to another there is nothing to dismiss.
    if (router.canDismiss()) goToRadar();
    else router.replace('/radar');
    void retry();
  }

  return (
    <FingerRoot style={{ flex: 1 }}>
      <NightSky testID="error-screen">
        <HeroCard animal="bear" title={t('lost.error')}>
          <ChunkyButton testID="to-radar" icon="radar" label={t('common.toRadar')} onPress={leave} />
          <ChunkyButton testID="error-retry" icon="retry" tone="white" label={t('common.tryAgain')} onPress={retry} />
        </HeroCard>
      </NightSky>
    </FingerRoot>
  );
}
