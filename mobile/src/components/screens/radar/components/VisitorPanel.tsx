import type { IsoDate, Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Covered } from '@/components/common/Covered';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import type { RadarDay } from '../useRadarDay';
import { ComingLine } from './ComingLine';
import { DayButton } from './DayButton';
import { VisitorRow } from './VisitorRow';
import { WeekStrip } from './WeekStrip';

interface VisitorPanelProps {
  day: RadarDay;
  /** The folded week is open, and takes the visitors' place. */
  isWeekOpen: boolean;
  onVisitor: (visitor: Visitor) => void;
  onPeek: (date: IsoDate) => void;
  onTicks: () => void;
}

/** What is under the Radar, or beside it. A wide tablet has room here for the week and the ticks too. */
export function VisitorPanel({ day, isWeekOpen, onVisitor, onPeek, onTicks }: VisitorPanelProps): ReactElement {
  const { isWide, isTablet } = useScreenShape();
  const hasRoomForAll = isWide && isTablet;
  const week = (
    <>
      <WeekStrip day={day} onPeek={onPeek} />
      {isWide && day.kind === 'today' && <ComingLine day={day} />}
    </>
  );
  return (
    <View style={isWide && styles.fill}>
      {hasRoomForAll && <View style={styles.week}>{week}</View>}
      {/* The row keeps its height while it is hidden, so that the Radar stays where it is. */}
      <Covered isCovered={isWeekOpen} style={[!isWide && styles.ownHeight, isWeekOpen && styles.hidden]}>
        <VisitorRow day={day} onVisitor={onVisitor} />
      </Covered>
      {isWeekOpen && <View style={styles.over}>{week}</View>}
      {hasRoomForAll && (
        <View style={styles.ticks}>
          <DayButton day={day} onTicks={onTicks} onBack={() => onPeek(day.today)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ownHeight: { flex: 0, flexBasis: 'auto' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  over: { position: 'absolute', inset: 0, justifyContent: 'center', gap: 2 },
  week: { paddingTop: GAP + 2, paddingBottom: 4, gap: 4 },
  ticks: { paddingHorizontal: GAP, paddingVertical: 6 },
});
