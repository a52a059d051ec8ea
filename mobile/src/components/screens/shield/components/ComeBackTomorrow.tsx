import type { GameId, ShieldLevel } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { NotYet } from '@/components/common/NotYet';
import { PickGameButton } from '@/components/common/PickGameButton';
import { lookOf } from '@/constants/levelLooks';
import { useTranslate } from '@/store/language';

/** Free, and needs no reading. It is one tap away because on a phone the Play tab's games lie under the level map. */
const OFFERED_GAME: GameId = 'space-memory';

export function ComeBackTomorrow({ level }: { level: ShieldLevel }): ReactElement {
  const t = useTranslate();
  return (
    <NotYet
      testID="shield-tomorrow"
      animal={lookOf(level).host}
      icon="moon"
      title={t('shield.tomorrow')}
      message={t('shield.tomorrowNote')}
    >
      <ChunkyButton
        testID="shield-other-game"
        icon="play"
        label={t(`games.names.${OFFERED_GAME}`)}
        onPress={() => router.replace(`/game/${OFFERED_GAME}`)}
      />
      <PickGameButton tone="white" />
    </NotYet>
  );
}
