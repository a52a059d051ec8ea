import { inRows, type GameId } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkyHeading } from '@/components/common/SkyHeading';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { playLayout, TILE_GAP } from '../playLayout';
import { GameTile } from './GameTile';

interface GameShelfProps {
  title: string;
  games: readonly GameId[];
  /** A tile's testID is this and its place, from 1. */
  testIDPrefix: string;
}

export function GameShelf({ title, games, testIDPrefix }: GameShelfProps): ReactElement {
  const { columns, pictureSize } = playLayout(useScreenShape(), useLargeText());
  return (
    <View style={styles.shelf}>
      <SkyHeading text={title} />
      {inRows(games, columns).map((ids, row) => (
        <View key={row} style={styles.row}>
          {ids.map((id) => (
            <GameTile key={id} id={id} size={pictureSize} testID={`${testIDPrefix}-${games.indexOf(id) + 1}`} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: 8 },
  row: { flexDirection: 'row', gap: TILE_GAP },
});
