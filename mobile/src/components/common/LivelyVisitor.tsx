import { ON_ROCK, ROCK_ASPECT, visitorLayers, visitorRock, type Someone } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FLOAT } from '@/constants/keyframes';
import { Drawing } from './Drawing';
import { Moving } from './Moving';
import { WavingFigure } from './WavingFigure';

/** As thick as the figure's, at this size. */
const ROCK_OUTLINE = 4;

interface LivelyVisitorProps {
  visitor: Someone;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A visitor who blinks and waves from its floating rock. */
export function LivelyVisitor({ visitor, size, style }: LivelyVisitorProps): ReactElement {
  const figure = size * ON_ROCK.figure;
  const rock = size * ON_ROCK.rock;
  return (
    <Moving keyframes={FLOAT} ms={4200} style={[styles.portrait, { width: size, height: size }, style]}>
      <Drawing
        svg={visitorRock(visitor, ROCK_OUTLINE)}
        style={[styles.rock, { width: rock, height: rock * ROCK_ASPECT }]}
      />
      <View style={{ width: figure, height: figure }}>
        <WavingFigure layers={visitorLayers(visitor)} size={figure} />
      </View>
    </Moving>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', pointerEvents: 'none' },
  rock: { position: 'absolute', bottom: 0 },
});
