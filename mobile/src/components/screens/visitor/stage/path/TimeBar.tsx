import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Icon } from '@/components/common/Icon';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { COLOURS } from '@/constants/theme';
import { useTranslate } from '@/store/language';
import { clamp } from '../cues';
import { StageText } from '../StageText';
import { ORBIT_COLOUR } from './orbitArt';
import type { Timeline } from './timeline';
import type { Bar } from './useTimeTravel';

export const BAR_HEIGHT = 50;
const KNOB = 26;
const LINE = 32;
const WAVE = 20;

interface TimeBarProps {
  bar: Bar;
  timeline: Timeline;
  day: SharedValue<number>;
}

/** Time as a line, with a wave at the pass, a mark at today and a knob at the day shown. */
export function TimeBar({ bar, timeline: { first, last, today }, day }: TimeBarProps): ReactElement {
  const t = useTranslate();
  const { width } = bar;
  const along = (at: number): number => {
    'worklet';
    return ((at - first) / (last - first)) * width;
  };
  const knob = (): Place => {
    'worklet';
    return { x: along(day.get()), y: 0, scale: 1 };
  };
  const todayLeft = clamp(Math.max(along(today) - 20, along(0) + WAVE / 2), 0, width);
  return (
    <View style={[styles.bar, bar]}>
      <View style={styles.line} />
      <View style={[styles.line, { left: along(0), width: along(today) - along(0), backgroundColor: ORBIT_COLOUR }]} />
      {[...new Set([0, today])].map((mark) => (
        <View key={mark} style={[styles.mark, { left: along(mark) - 2 }]} />
      ))}
      <Icon name="hand" size={WAVE} style={{ position: 'absolute', left: along(0) - WAVE / 2 }} />
      <View style={[styles.today, todayLeft > width - 60 ? { right: -10 } : { left: todayLeft }]}>
        <StageText size={13}>{t('visitor.stage.today')}</StageText>
      </View>
      <Placed testID="time-knob" place={knob} style={styles.knob} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: BAR_HEIGHT },
  line: {
    position: 'absolute',
    top: LINE - 4,
    width: '100%',
    height: 8,
    borderRadius: 4,
    backgroundColor: COLOURS.softInk,
  },
  mark: { position: 'absolute', top: LINE - 9, width: 4, height: 18, borderRadius: 2, backgroundColor: COLOURS.gold },
  today: { position: 'absolute', top: 2 },
  knob: {
    position: 'absolute',
    top: LINE - KNOB / 2,
    left: -KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 3,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.gold,
  },
});
