import { daysBetween, type IsoDate } from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { TabHeader } from '@/components/common/TabHeader';
import { COLOURS } from '@/constants/theme';
import { whenText } from '@/i18n/phrases';
import type { RadarDay } from '../useRadarDay';

function savedDayText(t: TFunction, date: IsoDate, today: IsoDate): string {
  if (date === today) return t('radar.savedToday');
  if (daysBetween(date, today) === 1) return t('radar.savedYesterday');
  return t('radar.savedOn', { date });
}

function titleOf(t: TFunction, { kind, date, today, visitors }: RadarDay): string {
  const count = visitors.length;
  if (kind === 'awaited') return t('radar.looking');
  if (kind === 'later' && date) return t('radar.later', { count, when: whenText(t, date, today) });
  return t(date === today ? 'radar.today' : 'radar.visitors', { count });
}

interface RadarHeaderProps {
  day: RadarDay;
  /** What Read to me says. */
  line?: string;
  style?: StyleProp<ViewStyle>;
}

export function RadarHeader({ day, line, style }: RadarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { sky, today } = day;
  return (
    <TabHeader title={titleOf(t, day)} line={line} style={[styles.header, style]}>
      {sky?.isPractice && (
        <Pill
          testID="practice-badge"
          picture={<Icon name="noInternet" size={20} />}
          text={t('radar.practice') + (sky.date === null ? '' : ` (${savedDayText(t, sky.date, today)})`)}
          colour={COLOURS.paper}
          size={14}
        />
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
});
