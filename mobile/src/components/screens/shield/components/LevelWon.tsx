import type { ShieldLevel } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Celebration } from '@/components/common/Celebration';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { LevelSticker } from '@/components/common/LevelSticker';
import { PickGameButton } from '@/components/common/PickGameButton';
import { lookOf } from '@/constants/levelLooks';
import { useTranslate } from '@/store/language';

interface LevelWonProps {
  level: ShieldLevel;
  isFirstWin: boolean;
  isLast: boolean;
  onPlayOn: () => void;
}

export function LevelWon({ level, isFirstWin, isLast, onPlayOn }: LevelWonProps): ReactElement {
  const t = useTranslate();
  return (
    <Celebration
      testID="shield-won"
      animal={lookOf(level).host}
      title={t('shield.won', { number: level.number })}
      message={t(isFirstWin ? 'reader.sticker' : 'shield.wonAgain')}
    >
      <View style={styles.sticker}>
        <LevelSticker level={level} size={84} />
      </View>
      <ChunkyButton
        testID="shield-play"
        icon="play"
        label={t(isLast ? 'games.playAgain' : 'shield.nextLevel')}
        onPress={onPlayOn}
      />
      <PickGameButton tone="white" />
    </Celebration>
  );
}

const styles = StyleSheet.create({
  sticker: { alignItems: 'center', paddingBottom: 6 },
});
