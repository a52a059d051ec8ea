import type { ChapterMark } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { numeralSvg } from '@/constants/art/numerals';
import { COLOURS } from '@/constants/theme';
import { Drawing } from './Drawing';
import { Icon } from './Icon';

/** A tick when read, a bookmark when half read, its number when ready, and an empty dashed ring when locked. */
export function ChapterSlot({ index, state, size }: { index: number; state: ChapterMark; size: number }): ReactElement {
  return (
    <View style={[styles.slot, styles[state], { width: size, height: size, borderRadius: size / 2 }]}>
      {state === 'read' && <Icon name="check" size={size * 0.62} />}
      {state === 'halfRead' && <Icon name="bookmark" size={size * 0.72} />}
      {state === 'unlocked' && <Drawing svg={numeralSvg(index)} size={size * 0.84} />}
    </View>
  );
}

export function ChapterSlots({ states, size }: { states: ChapterMark[]; size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.row, { gap: size * 0.2 }]}>
      {states.map((state, i) => (
        <ChapterSlot key={i} index={i + 1} state={state} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  slot: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderColor: COLOURS.ink },
  read: { backgroundColor: COLOURS.green },
  unlocked: { backgroundColor: COLOURS.gold },
  halfRead: { backgroundColor: COLOURS.white },
  locked: { borderStyle: 'dashed', borderColor: COLOURS.shadowGrey },
});
