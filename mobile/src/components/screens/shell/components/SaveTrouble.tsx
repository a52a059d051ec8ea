import { useEffect, type ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { HeroCard } from '@/components/common/HeroCard';
import { NightSky } from '@/components/common/NightSky';
import { useTranslate } from '@/store/language';
import { readSave } from '@/store/launch';

const RETRY_MS = 2000;

/** In place of the app while the save cannot be read: playing on would mean losing either it or the new progress. */
export function SaveTrouble({ isNewer }: { isNewer: boolean }): ReactElement {
  const t = useTranslate();
  useEffect(() => {
    if (isNewer) return;
    const retrying = setInterval(readSave, RETRY_MS);
    return () => clearInterval(retrying);
  }, [isNewer]);

  return (
    <NightSky testID="save-trouble">
      <HeroCard animal="bear" title={t(isNewer ? 'save.newer' : 'save.unreadable')}>
        {!isNewer && <ChunkyButton icon="retry" tone="gold" label={t('common.tryAgain')} onPress={readSave} />}
      </HeroCard>
    </NightSky>
  );
}
