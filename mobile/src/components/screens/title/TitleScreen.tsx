import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { NightSky } from '@/components/common/NightSky';
import { COLOURS } from '@/constants/theme';
import { useNarrator } from '@/hooks/useNarrator';
import { useScreenShape } from '@/hooks/useScreenShape';
import { onTwoLines } from '@/i18n/onTwoLines';
import { useExplorerList } from '@/store';
import { TitlePicture } from './components/TitlePicture';

export function TitleScreen(): ReactElement {
  const { t } = useTranslation();
  useNarrator(`${t('title.name')}\n${t('title.line')}`);
  const insets = useSafeAreaInsets();
  const { width, height, isWide, isTablet } = useScreenShape();
  const hasPicker = useExplorerList((list) => list.numbers.length > 1);
  const nameSize = Math.round(Math.min(width * 0.15, height * (isWide ? 0.11 : 0.082)));
  const edges = { paddingTop: Math.max(insets.top + 8, height * 0.055), paddingBottom: insets.bottom + height * 0.055 };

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
        textSize={isTablet ? 38 : 30}
        onPress={() => router.replace(hasPicker ? '/explorers' : '/radar')}
        style={isTablet ? styles.tabletStart : styles.start}
      />
    </NightSky>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'space-between' },
  name: { transform: [{ rotate: '-3deg' }] },
  start: { minWidth: 240, minHeight: 72 },
  tabletStart: { minWidth: 340, minHeight: 92 },
});
