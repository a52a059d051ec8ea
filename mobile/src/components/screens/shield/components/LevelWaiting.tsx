import { nudgedSoFar, type ShieldLevel } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { HeroCard } from '@/components/common/HeroCard';
import { NightSky } from '@/components/common/NightSky';
import { PickGameButton } from '@/components/common/PickGameButton';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { lookOf } from '@/constants/levelLooks';
import { useShield } from '@/store';
import { useTranslate } from '@/store/language';
import { LevelProgress } from './LevelProgress';

interface LevelWaitingProps {
  level: ShieldLevel;
  isPaused: boolean;
  onPlay: () => void;
}

/** Before a level, and while it is paused. */
export function LevelWaiting({ level, isPaused, onPlay }: LevelWaitingProps): ReactElement {
  const t = useTranslate();
  const nudged = useShield((record) => nudgedSoFar(record, level));
  const message = `${t('shield.instruction')}\n${t('shield.real')}`;
  return (
    <NightSky testID="shield-waiting">
      <HeroCard
        animal={lookOf(level).host}
        title={t('shield.level', { number: level.number })}
        message={message}
        corner={<SpeakerButton text={message} />}
      >
        <LevelProgress level={level} nudged={nudged} />
        <ChunkyButton
          testID="shield-play"
          icon="play"
          label={t(isPaused || nudged > 0 ? 'shield.keepGoing' : 'shield.play')}
          onPress={onPlay}
        />
        <PickGameButton tone="white" />
      </HeroCard>
    </NightSky>
  );
}
