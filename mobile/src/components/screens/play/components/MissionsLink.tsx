import { isMissionDone, MISSIONS } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon } from '@/components/common/Icon';
import { PictureRow } from '@/components/common/PictureRow';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useProgress } from '@/store';
import { useTranslate } from '@/store/language';

export function MissionsLink(): ReactElement {
  const t = useTranslate();
  const { isTablet } = useScreenShape();
  const done = useProgress((progress) => MISSIONS.filter((mission) => isMissionDone(progress, mission)).length);
  return (
    <PictureRow
      testID="open-missions"
      picture={<Icon name="rocket" size={isTablet ? 68 : 56} />}
      title={t('missions.title')}
      note={t('missions.count', { done, all: MISSIONS.length })}
      icon="next"
      colour={COLOURS.gold}
      large={isTablet}
      onPress={() => router.push('/missions')}
    />
  );
}
