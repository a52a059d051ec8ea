import type { VisitorCard } from '@space-visitors/domain';
import { visitorColour } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Moving } from '@/components/common/Moving';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { GAME_ART } from '@/constants/art/games';
import { COLOURS } from '@/constants/theme';
import { BOARD } from '../tableLayout';

const RACE_MS = 2200;
const RACER = 52;
const FLAG = 36;

interface RaceBoardProps {
  racers: VisitorCard[];
  hasRun: boolean;
  unit: number;
}

/** All fly for the same time, so each gets as far as its real speed takes it. */
export function RaceBoard({ racers, hasRun, unit }: RaceBoardProps): ReactElement {
  const fastest = Math.max(...racers.map(({ figure }) => figure));
  const course = (BOARD.width - RACER - FLAG - 8) * unit;
  return (
    <View style={{ width: BOARD.width * unit, gap: 5 * unit }}>
      {racers.map(({ visitor, figure }, lane) => {
        const flown = (course * figure) / fastest;
        const racer = <VisitorBadge visitor={visitor} size={RACER * unit} isStarred={hasRun && figure === fastest} />;
        const run = { from: { transform: [{ translateX: -flown }] }, to: { transform: [{ translateX: 0 }] } };
        return (
          <View key={lane} style={styles.lane}>
            <View style={[styles.line, { borderColor: visitorColour(visitor), right: FLAG * unit }]} />
            {hasRun ? (
              <Moving keyframes={run} ms={RACE_MS} steady once style={{ marginLeft: flown }}>
                {racer}
              </Moving>
            ) : (
              racer
            )}
            <Drawing svg={GAME_ART.race} size={FLAG * unit} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 8,
    borderRadius: 60,
    backgroundColor: `${COLOURS.starlight}40`,
  },
  line: { position: 'absolute', left: 30, borderWidth: 1.5, borderRadius: 1, borderStyle: 'dashed' },
});
