import type { Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, TOUCH } from '@/constants/theme';
import { useDayGoal } from '@/hooks/useDayGoal';
import { useTranslate } from '@/store/language';
import { tickRingSvg } from '../radarArt';

/** Seven fit between a phone's zoom buttons. */
const ROW_WIDTH = 182;
const LARGEST_TICK = 32;

interface DayTicksProps {
  visitors: readonly Visitor[];
  /** A ring on a round button, in place of the row. */
  isFolded?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A tick for each catch towards the day's goal. It turns gold when that is met. */
export function DayTicks({ visitors, isFolded = false, onPress, style }: DayTicksProps): ReactElement {
  const t = useTranslate();
  const { caught, needed, isMet } = useDayGoal(visitors);
  const done = Math.min(caught.length, needed);
  const size = Math.min(LARGEST_TICK, ROW_WIDTH / needed);
  const slot = { width: size - 6, height: size - 6 };
  return (
    <Squashy
      testID="day-ticks"
      label={t('radar.ticks', { done, needed })}
      onPress={onPress}
      style={[styles.button, !isFolded && styles.row, isMet && styles.met, style]}
    >
      {isFolded ? (
        <Drawing svg={tickRingSvg(done, needed)} size={44} />
      ) : (
        Array.from({ length: needed }, (_, i) =>
          i < done ? <Icon key={i} name="tick" size={size} /> : <View key={i} style={[styles.slot, slot]} />,
        )
      )}
    </Squashy>
  );
}

const styles = StyleSheet.create({
  button: {
    ...PAPER,
    minWidth: TOUCH,
    height: TOUCH + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH / 2,
    borderBottomWidth: 6,
  },
  row: { paddingHorizontal: 10 },
  met: { backgroundColor: COLOURS.gold },
  slot: { margin: 3, borderRadius: LARGEST_TICK, borderWidth: 2, borderStyle: 'dashed', borderColor: COLOURS.softInk },
});
