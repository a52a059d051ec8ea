import { MISSION_THEMES } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from '@/components/common/BackButton';
import { NightSky } from '@/components/common/NightSky';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';
import { ThemeList } from './components/ThemeList';

export function MissionsScreen(): ReactElement {
  const t = useTranslate();
  const { isTablet, isWide } = useScreenShape();
  const isSideBySide = isTablet && isWide;
  return (
    <NightSky testID="missions-screen">
      <ScreenHeader
        title={t('missions.title')}
        left={<BackButton />}
        right={<SpeakerButton text={t('missions.line')} />}
      />
      <ScrollingColumn
        centred={isTablet}
        maxWidth={isSideBySide ? 1120 : 740}
        style={[styles.themes, isSideBySide && styles.sideBySide]}
      >
        {MISSION_THEMES.map((theme) => (
          <ThemeList
            key={theme}
            theme={theme}
            columns={(isTablet || isWide) && !isSideBySide ? 2 : 1}
            large={isTablet}
            style={isSideBySide && styles.third}
          />
        ))}
      </ScrollingColumn>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  themes: { gap: 1.5 * GAP },
  sideBySide: { flexDirection: 'row' },
  third: { flex: 1 },
});
