import { FREE_GAMES, PLUS_GAMES } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NightSky } from '@/components/common/NightSky';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { TabHeader } from '@/components/common/TabHeader';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { useTranslate } from '@/store/language';
import { GameShelf } from './components/GameShelf';
import { MissionsLink } from './components/MissionsLink';
import { ShieldMap } from './components/ShieldMap';
import { HALVES_GAP, playLayout } from './playLayout';

export function PlayScreen(): ReactElement {
  const t = useTranslate();
  const shape = useScreenShape();
  const { maxWidth, isSideBySide, gamesShare } = playLayout(shape, useLargeText());
  // A sideways phone stacks its games two abreast, so Missions moves over to even out the halves.
  const hasMissionsFirst = isSideBySide && !shape.isTablet;
  return (
    <NightSky testID="play-screen">
      <TabHeader title={t('tabs.play')} line={t('games.line')} />
      <ScrollingColumn
        centred={shape.isTablet}
        clears="none"
        maxWidth={maxWidth}
        style={isSideBySide && [styles.sideBySide, shape.isTablet && !shape.isShort && styles.level]}
      >
        <View style={[styles.part, isSideBySide && { flex: 1 - gamesShare }]}>
          <ShieldMap />
          {hasMissionsFirst && <MissionsLink />}
        </View>
        <View style={[styles.part, isSideBySide && { flex: gamesShare }]}>
          <GameShelf title={t('games.title')} games={FREE_GAMES} testIDPrefix="free-game" />
          {!hasMissionsFirst && <MissionsLink />}
          <GameShelf title={t('games.more')} games={PLUS_GAMES} testIDPrefix="plus-game" />
        </View>
      </ScrollingColumn>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: HALVES_GAP },
  level: { alignItems: 'center' },
  part: { gap: GAP },
});
