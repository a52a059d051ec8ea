import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HeroFace } from '@/components/common/HeroFace';
import { PAPER } from '@/components/common/PaperCard';
import { RoundButton } from '@/components/common/RoundButton';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, OUTLINE, TOUCH } from '@/constants/theme';
import { visitText } from '@/i18n/phrases';
import { useTranslate } from '@/store/language';
import type { RadarDay } from '../useRadarDay';
import { useWantedVisit } from '../useWantedVisit';

interface WeekButtonProps {
  day: RadarDay;
  isOpen: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** The folded week: a calendar leaf with who comes next on it. While the week is open, it is the way back. */
export function WeekButton({ day, isOpen, onPress, style }: WeekButtonProps): ReactElement | null {
  const t = useTranslate();
  const visit = useWantedVisit(day);
  const animal = visit?.animal ?? day.sky?.coming.find(({ date }) => date > day.today)?.visitors[0]?.animal;
  if (isOpen) {
    return (
      <RoundButton
        testID="back-to-today"
        icon="back"
        label={t('week.back')}
        onPress={onPress}
        style={[styles.back, style]}
      />
    );
  }
  if (!animal || day.kind === 'awaited') return null;
  return (
    <Squashy
      testID="week-open"
      label={visit ? `${t('week.title')}: ${visitText(t, visit, day.today)}` : t('week.title')}
      onPress={onPress}
      style={[styles.leaf, style]}
    >
      <View style={styles.binding}>
        <View style={styles.hole} />
        <View style={styles.hole} />
      </View>
      <HeroFace animal={animal} size={35} />
    </Squashy>
  );
}

const styles = StyleSheet.create({
  back: { backgroundColor: COLOURS.land },
  leaf: {
    ...PAPER,
    width: TOUCH,
    height: TOUCH + 2,
    alignItems: 'center',
    borderRadius: 18,
    borderBottomWidth: 6,
    overflow: 'hidden',
  },
  binding: {
    alignSelf: 'stretch',
    height: 13,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    backgroundColor: COLOURS.coral,
    borderBottomWidth: OUTLINE - 1,
    borderColor: COLOURS.ink,
  },
  hole: { width: 4, height: 7, borderBottomLeftRadius: 2, borderBottomRightRadius: 2, backgroundColor: COLOURS.ink },
});
