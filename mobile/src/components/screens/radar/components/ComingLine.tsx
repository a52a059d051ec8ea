import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroFace } from '@/components/common/HeroFace';
import { Pill } from '@/components/common/Pill';
import { visitText } from '@/i18n/phrases';
import { useTranslate } from '@/store/language';
import type { RadarDay } from '../useRadarDay';
import { useWantedVisit } from '../useWantedVisit';

export function ComingLine({ day }: { day: RadarDay }): ReactElement | null {
  const t = useTranslate();
  const visit = useWantedVisit(day);
  if (!visit) return null;
  return (
    <Pill
      testID="coming-line"
      picture={<HeroFace animal={visit.animal} size={24} />}
      text={visitText(t, visit, day.today)}
      size={15}
      maxScale={1.2}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'center' },
});
