import type { IsoDate } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/common/RoundButton';
import { iconSvg } from '@/constants/art/icons';
import { GAP, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { useTranslate } from '@/store/language';
import type { Arrangement } from '../layout/arrangement';
import type { Note } from '../useNote';
import type { RadarDay } from '../useRadarDay';
import { ComingLine } from './ComingLine';
import { DayButton } from './DayButton';
import { DayTicks } from './DayTicks';
import { SkyNote } from './SkyNote';
import { WeekButton } from './WeekButton';
import { WeekStrip } from './WeekStrip';

interface SkyFurnitureProps {
  day: RadarDay;
  arrangement: Arrangement;
  note: Note | null;
  isWeekOpen: boolean;
  onToggleWeek: () => void;
  onPeek: (date: IsoDate) => void;
  onTicks: () => void;
  onZoomIn: () => void;
  onZoomOut: () => void;
}

/** The buttons and lines round the Radar. */
export function SkyFurniture({ day, arrangement, note, isWeekOpen, ...on }: SkyFurnitureProps): ReactElement {
  const t = useTranslate();
  const { isWide } = useScreenShape();
  const hasLargeText = useLargeText();
  const { kind, hasLine, inset } = arrangement;
  const edge = inset / 2;
  const foot = kind === 'stacked' ? -edge : edge;
  // The note takes the ticks' place, but never hides the way back or a zoom button.
  const isNoteRaised = hasLargeText || (kind === 'stacked' && day.kind === 'later');
  const between = { left: inset + TOUCH + 4, right: inset + TOUCH + 4 };
  return (
    <>
      {kind === 'stacked' && (
        <View style={styles.week}>
          <WeekStrip day={day} onPeek={on.onPeek} />
          {hasLine && day.kind === 'today' && <ComingLine day={day} />}
        </View>
      )}
      {kind === 'folded' && (
        <>
          <WeekButton
            day={day}
            isOpen={isWeekOpen}
            onPress={on.onToggleWeek}
            style={[styles.corner, { left: inset, top: edge + 2 }]}
          />
          {day.kind === 'today' && (
            <DayTicks
              visitors={day.visitors}
              isFolded
              onPress={on.onTicks}
              style={[styles.corner, { right: inset, top: edge + 2 }]}
            />
          )}
          {isWeekOpen && !isWide && day.kind === 'today' && (
            <View style={[styles.words, between, { top: edge + 2 }]}>
              <ComingLine day={day} />
            </View>
          )}
        </>
      )}
      <RoundButton
        testID="zoom-out"
        icon="minus"
        label={t('radar.zoomOut')}
        repeatable
        onPress={on.onZoomOut}
        style={[styles.corner, { left: inset, bottom: foot }]}
      />
      {kind === 'stacked' && (
        <View style={[styles.middle, between, { bottom: foot }]}>
          <DayButton day={day} onTicks={on.onTicks} onBack={() => on.onPeek(day.today)} />
        </View>
      )}
      <RoundButton
        testID="zoom-in"
        icon="plus"
        label={t('radar.zoomIn')}
        repeatable
        onPress={on.onZoomIn}
        style={[styles.corner, { right: inset, bottom: foot }]}
      />
      {day.kind === 'awaited' && day.sky && (
        <View style={[styles.words, styles.wide, { top: GAP }]}>
          <SkyNote testID="on-their-way" svg={iconSvg('radar')} text={t('radar.onTheirWay')} />
        </View>
      )}
      {note && (
        <View
          style={[styles.words, hasLargeText ? styles.wide : between, { bottom: isNoteRaised ? TOUCH + GAP : foot }]}
        >
          <SkyNote key={note.text} testID="radar-note" {...note} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: { paddingTop: 10, gap: 4, pointerEvents: 'box-none' },
  corner: { position: 'absolute' },
  middle: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  words: { position: 'absolute', pointerEvents: 'none' },
  wide: { left: GAP, right: GAP },
});
