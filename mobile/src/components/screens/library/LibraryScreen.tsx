import { ANIMALS } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NightSky } from '@/components/common/NightSky';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { TabHeader } from '@/components/common/TabHeader';
import { useScreenShape } from '@/hooks/useScreenShape';
import { HeroTile } from './components/HeroTile';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { height, isWide, isTablet } = useScreenShape();
  const columns = isWide ? 4 : 2;
  const rows = Array.from({ length: ANIMALS.length / columns }, (_, row) =>
    ANIMALS.slice(row * columns, (row + 1) * columns),
  );
  const faceSize = Math.max(64, Math.round(height * (isWide ? 0.21 : isTablet ? 0.11 : 0.092)));
  const gap = isTablet ? 18 : 10;

  return (
    <NightSky testID="library-screen">
      <TabHeader title={t('tabs.library')} />
      <ScrollingColumn centred={isTablet} clears="none" maxWidth={isWide ? 1100 : 720} style={{ gap }}>
        {rows.map((row) => (
          <View key={row[0]} style={[styles.row, { gap }]}>
            {row.map((animal) => (
              <HeroTile key={animal} animal={animal} faceSize={faceSize} large={isTablet} />
            ))}
          </View>
        ))}
      </ScrollingColumn>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
