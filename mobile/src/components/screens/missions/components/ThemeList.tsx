import { MISSIONS, type MissionTheme } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HeroFace } from '@/components/common/HeroFace';
import { SkyHeading } from '@/components/common/SkyHeading';
import { THEME_HOSTS } from '@/constants/missionLooks';
import { useTranslate } from '@/store/language';
import { MissionRow } from './MissionRow';

interface ThemeListProps {
  theme: MissionTheme;
  columns: 1 | 2;
  large: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ThemeList({ theme, columns, large, style }: ThemeListProps): ReactElement {
  const t = useTranslate();
  return (
    <View style={[styles.theme, style]}>
      <SkyHeading
        text={t(`missions.themes.${theme}`)}
        picture={<HeroFace animal={THEME_HOSTS[theme]} size={large ? 68 : 42} />}
      />
      <View style={styles.rows}>
        {MISSIONS.filter((mission) => mission.theme === theme).map((mission) => (
          <MissionRow
            key={mission.id}
            mission={mission}
            large={large}
            style={columns === 2 ? styles.half : styles.whole}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  theme: { gap: 6 },
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  whole: { width: '100%' },
  half: { width: '45%', flexGrow: 1 },
});
