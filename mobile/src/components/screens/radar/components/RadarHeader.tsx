import { daysBetween, type IsoDate, type ShownSky } from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { TabHeader } from '@/components/common/TabHeader';
import { COLOURS } from '@/constants/theme';
import { useToday } from '@/store';

function savedDayText(t: TFunction, date: IsoDate, today: IsoDate): string {
  if (date === today) return t('radar.savedToday');
  if (daysBetween(date, today) === 1) return t('radar.savedYesterday');
  return t('radar.savedOn', { date });
}

export function RadarHeader({ sky, style }: { sky: ShownSky | null; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  if (!sky) return <TabHeader title={t('radar.looking')} style={style} />;

  const badge = t('radar.practice') + (sky.date === null ? '' : ` (${savedDayText(t, sky.date, today)})`);
  return (
    <TabHeader
      title={t(sky.date === today ? 'radar.today' : 'radar.visitors', { count: sky.visitors.length })}
      style={style}
    >
      {sky.isPractice && (
        <Pill
          testID="practice-badge"
          picture={<Icon name="noInternet" size={20} />}
          text={badge}
          colour={COLOURS.paper}
          size={14}
        />
      )}
    </TabHeader>
  );
}
