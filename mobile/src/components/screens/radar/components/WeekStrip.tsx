import { weekAhead, type IsoDate, type WeekDay } from '@space-visitors/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { VisitorFace } from '@/components/common/VisitorFace';
import { COLOURS, GAP, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { visitText, weekdayKey } from '@/i18n/phrases';
import { useProgress } from '@/store';
import { useTranslate } from '@/store/language';
import type { RadarDay } from '../useRadarDay';

interface WeekStripProps {
  day: RadarDay;
  onPeek: (date: IsoDate) => void;
}

function DayTile({ day, onPeek, date, mostWanted }: WeekStripProps & Omit<WeekDay, 'visitors'>): ReactElement {
  const t = useTranslate();
  const { isTablet, isWide } = useScreenShape();
  const isToday = date === day.today;
  const isShown = day.kind === 'later' ? date === day.date : isToday;
  const isWayBack = isToday && !isShown;
  const isRoomy = isTablet && !isWide;
  const name = isToday ? t('week.today') : t(`week.${weekdayKey(date)}`);
  const news = isToday ? isWayBack && t('week.back') : visitText(t, { animal: mostWanted.animal, date }, day.today);
  return (
    <Squashy
      testID={`week-day-${date}`}
      label={news ? `${name}: ${news}` : name}
      aria-current={isShown ? 'date' : undefined}
      onPress={() => onPeek(date)}
      style={[
        styles.tile,
        isWide && styles.inGrid,
        isRoomy && styles.roomy,
        isShown && styles.shown,
        isWayBack && styles.wayBack,
      ]}
    >
      {isWayBack ? (
        <Icon name="back" size={30} />
      ) : (
        <VisitorFace visitor={mostWanted} size={isRoomy ? 46 : 36} style={!isRoomy && styles.face} />
      )}
      <AppText font="title" size={isRoomy ? 16 : 13} maxScale={1.1}>
        {name}
      </AppText>
    </Squashy>
  );
}

/** Today and the days ahead, each with its most wanted animal: in a row, or in two beside the Radar. */
export function WeekStrip({ day, onPeek }: WeekStripProps): ReactElement | null {
  const t = useTranslate();
  const { isWide } = useScreenShape();
  // A catch can change who is wanted, and its flight should not wait for that.
  const progress = useDeferredValue(useProgress());
  const week = day.sky && day.kind !== 'awaited' ? weekAhead(day.sky, progress, day.today) : [];
  if (week.length < 2) return null;

  const tiles = week.map(({ date, mostWanted }) => <DayTile key={date} {...{ day, onPeek, date, mostWanted }} />);
  const group = { testID: 'week', role: 'group', 'aria-label': t('week.title') } as const;
  return isWide ? (
    <View {...group} style={[styles.tiles, styles.grid]}>
      {tiles}
    </View>
  ) : (
    <ScrollView
      {...group}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.tiles}
    >
      {tiles}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  tiles: { flexGrow: 1, justifyContent: 'center', gap: 5, paddingHorizontal: 8, paddingBottom: 6 },
  grid: {
    flexGrow: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 7,
    justifyContent: 'flex-start',
    paddingHorizontal: GAP,
  },
  tile: {
    ...PAPER,
    minWidth: TOUCH,
    height: TOUCH + 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 3,
    borderRadius: 14,
    borderBottomWidth: 5,
    backgroundColor: COLOURS.mist,
  },
  inGrid: { width: '23.4%', paddingHorizontal: 0 },
  roomy: { minWidth: 100, flexDirection: 'row', justifyContent: 'center', gap: 2 },
  shown: { backgroundColor: COLOURS.gold },
  wayBack: { backgroundColor: COLOURS.land },
  face: { marginBottom: -1 },
});
