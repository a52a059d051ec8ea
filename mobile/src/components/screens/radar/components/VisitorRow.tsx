import { nearestFirst, type Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { GAP, LIST_WIDTH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { stores } from '@/store';
import { VisitorChip, type ChipShape } from './VisitorChip';

interface VisitorRowProps {
  visitors: readonly Visitor[];
  onGreet: (visitor: Visitor) => void;
}

/** Every visitor, nearest first: under the Radar, or beside it on a wide screen. */
export function VisitorRow({ visitors, onGreet }: VisitorRowProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isTablet, isShort } = useScreenShape();
  const shape: ChipShape = isWide || isTablet ? 'named' : isShort ? 'slim' : 'tile';
  const release = (): void => stores.holdSky('row', false);
  return (
    <FlatList
      key={String(isWide)}
      testID="visitor-row"
      role="group"
      aria-label={t('radar.list')}
      data={nearestFirst(visitors)}
      keyExtractor={(visitor) => visitor.id}
      renderItem={({ item }) => <VisitorChip visitor={item} shape={shape} onGreet={onGreet} />}
      horizontal={!isWide}
      initialNumToRender={isWide ? 10 : 5}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      onTouchStart={() => stores.holdSky('row', true)}
      onTouchEnd={release}
      onTouchCancel={release}
      style={isWide ? styles.beside : styles.under}
      contentContainerStyle={[styles.chips, !isWide && { paddingVertical: isShort ? 4 : 10 }]}
    />
  );
}

const styles = StyleSheet.create({
  under: { flexGrow: 0, flexShrink: 0 },
  beside: { flexGrow: 0, width: LIST_WIDTH },
  chips: { gap: 8, padding: GAP },
});
