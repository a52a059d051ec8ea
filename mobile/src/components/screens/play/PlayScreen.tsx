import { FREE_GAMES, PLUS_GAMES } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NightSky } from '@/components/common/NightSky';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { TabHeader } from '@/components/common/TabHeader';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { ShieldMap } from '../shield/ShieldMap';
import { GameShelf } from './components/GameShelf';
import { MissionsLink } from './components/MissionsLink';

export function PlayScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isWide } = useScreenShape();
  const columns = isTablet ? 4 : 2;
  const isSideBySide = isTablet && isWide;
  return (
    <NightSky testID="play-screen">
      <TabHeader title={t('tabs.play')} />
      <ScrollingColumn
        centred={isTablet}
        clears="none"
        maxWidth={isSideBySide ? 1156 : isTablet ? 760 : undefined}
        style={isSideBySide && styles.sideBySide}
      >
        <View style={isSideBySide && styles.narrowPart}>
          <ShieldMap />
        </View>
        <View style={[styles.part, isSideBySide && styles.widePart]}>
          <GameShelf title={t('games.title')} games={FREE_GAMES} columns={columns} testIDPrefix="free-game" />
          <MissionsLink />
          <GameShelf title={t('games.more')} games={PLUS_GAMES} columns={columns} testIDPrefix="plus-game" />
        </View>
      </ScrollingColumn>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 2 * GAP },
  part: { gap: GAP },
  narrowPart: { flex: 2 },
  widePart: { flex: 3 },
});
