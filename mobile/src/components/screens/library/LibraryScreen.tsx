import { ANIMALS } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NightSky } from '@/components/common/NightSky';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { TabHeader } from '@/components/common/TabHeader';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useScreenShape } from '@/hooks/useScreenShape';
import { HeroTile } from './components/HeroTile';

const MARGINS = 30;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide, isTablet } = useScreenShape();
  const [box, measure] = useBoxSize();
  const columns = isWide ? 4 : 2;
  const rows = Array.from({ length: ANIMALS.length / columns }, (_, row) =>
    ANIMALS.slice(row * columns, (row + 1) * columns),
  );
  const gap = isTablet ? 18 : 10;
  // All eight fit without scrolling wherever their faces stay large enough.
  const tileHeight = box ? (box.height - MARGINS + gap) / rows.length - gap : 0;

  return (
    <NightSky testID="library-screen">
      <TabHeader title={t('tabs.library')} line={t('library.pickBook')} />
      <View style={styles.shelves} onLayout={measure}>
        <ScrollingColumn centred={isTablet} clears="none" maxWidth={isWide ? 1100 : 720} style={{ gap }}>
          {rows.map((row) => (
            <View key={row[0]} style={[styles.row, { gap }]}>
              {row.map((animal) => (
                <HeroTile key={animal} animal={animal} height={tileHeight} large={isTablet} />
              ))}
            </View>
          ))}
        </ScrollingColumn>
      </View>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  shelves: { flex: 1 },
  row: { flexDirection: 'row' },
});
