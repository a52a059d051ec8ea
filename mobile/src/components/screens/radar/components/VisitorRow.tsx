import { nearestFirst, type Visitor } from '@space-visitors/domain';
import { useEffect, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { stores } from '@/store';
import { useTranslate } from '@/store/language';
import type { RadarDay } from '../useRadarDay';
import { VisitorChip, type ChipShape } from './VisitorChip';

interface VisitorRowProps {
  day: RadarDay;
  onVisitor: (visitor: Visitor) => void;
}

function release(): void {
  stores.holdSky('row', false);
}

/** Every visitor, nearest first: under the Radar, or beside it on a wide screen. */
export function VisitorRow({ day, onVisitor }: VisitorRowProps): ReactElement {
  const t = useTranslate();
  const { isWide, isTablet, isShort } = useScreenShape();
  const shape: ChipShape = isWide || isTablet ? 'named' : isShort ? 'slim' : 'tile';
  // Turning the device replaces the list under the finger, which then never reports that it has lifted.
  useEffect(() => release, [isWide, day.date]);
  return (
    <FlatList
      key={`${isWide} ${day.date}`}
      testID="visitor-row"
      role="group"
      aria-label={t('radar.list')}
      data={nearestFirst(day.visitors)}
      keyExtractor={(visitor) => visitor.id}
      renderItem={({ item }) => <VisitorChip visitor={item} kind={day.kind} shape={shape} onPress={onVisitor} />}
      horizontal={!isWide}
      initialNumToRender={isWide ? 10 : 5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      onTouchStart={() => stores.holdSky('row', true)}
      onTouchEnd={release}
      onTouchCancel={release}
      style={!isWide && styles.under}
      contentContainerStyle={[
        styles.chips,
        !isWide && [styles.centred, { paddingTop: isShort ? 4 : 12, paddingBottom: isShort ? 4 : 8 }],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  under: { flexGrow: 0, flexShrink: 0 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  chips: { gap: 8, padding: GAP },
});
