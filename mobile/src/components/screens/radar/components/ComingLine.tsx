import { nextWantedVisit, type ShownSky } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroFace } from '@/components/common/HeroFace';
import { Pill } from '@/components/common/Pill';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { visitText } from '@/i18n/phrases';
import { usePlus, useProgress, useToday } from '@/store';

export function ComingLine({ sky }: { sky: ShownSky }): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet, isShort } = useScreenShape();
  const today = useToday();
  const visit = nextWantedVisit(sky, useProgress(), today, usePlus());
  if (!visit) return null;
  return (
    <Pill
      testID="coming-line"
      picture={<HeroFace animal={visit.animal} size={isTablet ? 40 : 28} />}
      text={visitText(t, visit, today)}
      size={isTablet ? 21 : 16}
      maxScale={1.2}
      style={[styles.line, { marginTop: isShort ? 8 : 14 }]}
    />
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', marginHorizontal: GAP, maxWidth: '94%' },
});
