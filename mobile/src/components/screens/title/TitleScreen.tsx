import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { NightSky } from '@/components/common/NightSky';
import { COLOURS } from '@/constants/theme';
import { useIsShared } from '@/hooks/useIsShared';
import { useNarrator } from '@/hooks/useNarrator';
import { useScreenShape } from '@/hooks/useScreenShape';
import { onTwoLines } from '@/i18n/onTwoLines';
import { wasStartTapped } from '@/services/splash';
import { useTranslate } from '@/store/language';
import { TitlePicture } from './components/TitlePicture';
import { START_BUTTON, TITLE_MARGIN } from './titleLayout';

export function TitleScreen(): ReactElement {
  const next = useIsShared() ? '/explorers' : '/radar';
  const [hasStarted] = useState(wasStartTapped);
  return hasStarted ? <Redirect href={next} /> : <Title onStart={() => router.replace(next)} />;
}

function Title({ onStart }: { onStart: () => void }): ReactElement {
  const t = useTranslate();
  useNarrator(`${t('title.name')}\n${t('title.line')}`);
  const insets = useSafeAreaInsets();
  const { width, height, isWide, isTablet } = useScreenShape();
  const { textSize, ...startSize } = START_BUTTON[isTablet ? 'tablet' : 'phone'];
  const margin = height * TITLE_MARGIN;
  const nameSize = Math.round(Math.min(width * 0.15, height * (isWide ? 0.11 : 0.082)));
  const edges = { paddingTop: Math.max(insets.top + 8, margin), paddingBottom: insets.bottom + margin };

  return (
    <NightSky style={[styles.screen, edges]}>
      <TitlePicture />
      <AppText
        role="heading"
        font="title"
        size={nameSize}
        colour={COLOURS.gold}
        shadow
        centred
        maxScale={1}
        style={[styles.name, { maxWidth: nameSize * 6.1 }]}
      >
        {isWide ? t('title.name') : onTwoLines(t('title.name'))}
      </AppText>
      <ChunkyButton
        testID="start"
        icon="rocket"
        label={t('title.start')}
        textSize={textSize}
        onPress={onStart}
        style={startSize}
      />
    </NightSky>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'space-between' },
  name: { transform: [{ rotate: '-3deg' }] },
});
