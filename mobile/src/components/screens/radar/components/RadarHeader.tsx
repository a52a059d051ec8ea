import { daysBetween, type IsoDate } from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { TabHeader } from '@/components/common/TabHeader';
import { COLOURS, GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { whenText } from '@/i18n/phrases';
import { useTranslate } from '@/store/language';
import { useArrivalLine } from '../useArrivalLine';
import { useHeaderRoom } from '../useHeaderRoom';
import type { RadarDay } from '../useRadarDay';

/** The least width for a title that names its day, and for the badge to lie under it. */
const ROOM_FOR = { day: 135, badge: 190 };

function savedDayText(t: TFunction, date: IsoDate, today: IsoDate): string {
  if (date === today) return t('radar.savedToday');
  if (daysBetween(date, today) === 1) return t('radar.savedYesterday');
  return t('radar.savedOn', { date });
}

function titleOf(t: TFunction, { kind, date, today, visitors }: RadarDay, hasRoom: boolean): string {
  const count = visitors.length;
  if (kind === 'awaited') return t('radar.looking');
  if (kind === 'later' && date && hasRoom) return t('radar.later', { count, when: whenText(t, date, today) });
  return t(date === today && hasRoom ? 'radar.today' : 'radar.visitors', { count });
}

export function RadarHeader({ day, isCovered }: { day: RadarDay; isCovered: boolean }): ReactElement {
  const t = useTranslate();
  const { isSideways } = useScreenShape();
  const { titleWidth } = useHeaderRoom();
  const line = useArrivalLine(day);
  const { sky, today } = day;
  const isTight = titleWidth < ROOM_FOR.day;
  const holdsBadge = titleWidth >= ROOM_FOR.badge * useTextScale();
  const badge = sky?.isPractice && (
    <Pill
      testID="practice-badge"
      picture={<Icon name="noInternet" size={20} />}
      text={t('radar.practice') + (sky.date === null ? '' : ` (${savedDayText(t, sky.date, today)})`)}
      colour={COLOURS.paper}
      size={14}
      style={!holdsBadge && styles.hanging}
    />
  );
  return (
    <>
      <TabHeader
        title={titleOf(t, day, !isTight)}
        isTight={isTight}
        line={isCovered ? undefined : line}
        style={isSideways && styles.overList}
      >
        {holdsBadge && badge}
      </TabHeader>
      {!holdsBadge && badge}
    </>
  );
}

const styles = StyleSheet.create({
  overList: { paddingLeft: GAP / 2, borderBottomRightRadius: 0 },
  hanging: { alignSelf: 'center', marginTop: -4, zIndex: 2 },
});
