import { levelToPlay, nudgedSoFar, SHIELD_LEVELS, type ShieldLevel } from '@space-visitors/domain';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { Icon } from '@/components/common/Icon';
import { LevelSticker } from '@/components/common/LevelSticker';
import { PaperCard } from '@/components/common/PaperCard';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useShieldIsOpen } from '@/hooks/useShieldIsOpen';
import { useShield } from '@/store';
import { useTranslate } from '@/store/language';
import { ROOMY_FROM } from '../playLayout';
import { LevelTrail } from './LevelTrail';
import { MapNote } from './MapNote';

function play({ number }: ShieldLevel): void {
  router.push(`/shield?level=${number}`);
}

/** Earth Shield's card on the Play tab. */
export function ShieldMap(): ReactElement {
  const t = useTranslate();
  const { isTablet, isSideways, width } = useScreenShape();
  const isOpen = useShieldIsOpen();
  // The tab stays mounted under the game, which has a button and a notice of the same names.
  const isFocused = useIsFocused();
  const levelsWon = useShield((record) => record.levelsWon);
  const level = levelToPlay(levelsWon);
  const isUnderWay = useShield((record) => nudgedSoFar(record, level) > 0);
  const hasAll = levelsWon === SHIELD_LEVELS.length;
  const pictureSize = isTablet ? 68 : 52;
  const note = hasAll ? t('shield.replay') : t('shield.howToEarn', { number: level.number });
  // On a phone held sideways it comes last, or it would push the reward and the button out of view.
  const trail = <LevelTrail levelsWon={levelsWon} onPlay={play} />;

  return (
    <PaperCard testID="shield-map" style={styles.card}>
      <View style={styles.heading}>
        <Icon name="shield" size={isTablet ? 40 : 32} />
        <AppText role="heading" font="title" size={isTablet ? 28 : 22} maxScale={1.3} style={styles.title}>
          {t('shield.name')}
        </AppText>
      </View>
      {!isSideways && trail}
      <MapNote
        testID="shield-reward"
        picture={<LevelSticker level={level} size={pictureSize} />}
        title={t(hasAll ? 'shield.allStickers' : 'shield.nextSticker')}
        note={isSideways && width < ROOMY_FROM ? undefined : note}
      />
      {isOpen ? (
        <ChunkyButton
          testID={isFocused ? 'shield-play' : undefined}
          icon="play"
          label={t(isUnderWay ? 'shield.keepGoing' : 'shield.play')}
          onPress={() => play(level)}
        />
      ) : (
        <MapNote
          testID={isFocused ? 'shield-tomorrow' : undefined}
          picture={<Icon name="moon" size={pictureSize} />}
          title={t('shield.tomorrow')}
          note={t('shield.tomorrowNote')}
          style={styles.tomorrow}
        />
      )}
      {isSideways && trail}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  tomorrow: { borderRadius: 16, backgroundColor: COLOURS.mist },
});
