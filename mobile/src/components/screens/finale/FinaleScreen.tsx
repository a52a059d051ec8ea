import { ANIMALS, isEveryBookFinished } from '@space-visitors/domain';
import { Redirect, router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { CuedColumn } from '@/components/common/CuedColumn';
import { HeroRing } from '@/components/common/HeroRing';
import { Moving } from '@/components/common/Moving';
import { NightSky } from '@/components/common/NightSky';
import { PaperCard } from '@/components/common/PaperCard';
import { PlayfulHero } from '@/components/common/PlayfulHero';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { TurningRays } from '@/components/common/TurningRays';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useProgress } from '@/store';
import { useTranslate } from '@/store/language';
import { playSound } from '@/store/sounds';
import { Confetti } from './components/Confetti';

const ARRIVALS_MS = 2600;
/** One after another, from the smallest to the largest. */
const ARRIVALS = ANIMALS.map((_, place): CSSAnimationKeyframes => ({
  [`0%, ${1 + place * 10}%`]: { transform: [{ scale: 0 }] },
  [`${16 + place * 10}%`]: { transform: [{ scale: 1.2 }] },
  [`${24 + place * 10}%, 100%`]: { transform: [{ scale: 1 }] },
}));

/** No link shows it before it is earned. */
export function FinaleScreen(): ReactElement {
  return useProgress(isEveryBookFinished) ? <Finale /> : <Redirect href="/library" />;
}

function Finale(): ReactElement {
  const t = useTranslate();
  const { width, height, isWide, isTablet, isShort } = useScreenShape();
  useEffect(() => playSound('cheer'), []);
  const ring = isWide
    ? {
        width: Math.min(width * (isTablet ? 0.5 : 0.45), height * 1.1, 760),
        height: Math.min(height - 56, width * 0.55, 760),
      }
    : { width: Math.min(width - 2 * GAP, 720), height: Math.min(height - (isTablet ? 400 : 290), width * 1.15) };

  return (
    <NightSky testID="finale">
      <TurningRays x={isWide ? 0.27 : 0.5} y={isWide ? 0.5 : 0.36} />
      <Confetti />
      <CuedColumn centred clears="both" maxWidth={isWide ? 1240 : 720} style={[styles.column, isWide && styles.row]}>
        <HeroRing
          {...ring}
          drawHero={(animal, size, place) => (
            <Moving keyframes={ARRIVALS[place]} ms={ARRIVALS_MS} once style={styles.arrival}>
              <PlayfulHero animal={animal} size={size} />
            </Moving>
          )}
        />
        <PaperCard style={[styles.card, isWide && styles.beside]}>
          <View style={styles.row}>
            <AppText
              role="heading"
              font="title"
              size={isTablet ? 36 : isShort ? 20 : 24}
              maxScale={1.4}
              style={styles.title}
            >
              {t('finale.title')}
            </AppText>
            <SpeakerButton text={`${t('finale.title')}\n${t('finale.message')}`} />
          </View>
          <AppText size={isTablet ? 22 : isShort ? 16 : 18}>{t('finale.message')}</AppText>
          <ChunkyButton
            testID="finale-done"
            icon="book"
            textSize={isTablet ? 24 : 20}
            label={t('reader.toLibrary')}
            onPress={() => router.dismissTo('/library')}
          />
        </PaperCard>
      </CuedColumn>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  arrival: { pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: 520, paddingHorizontal: 16, borderRadius: 24 },
  beside: { flex: 1 },
  title: { flex: 1 },
});
