import { pathBehindGate } from '@space-visitors/domain';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { BackButton } from '@/components/common/BackButton';
import { NightSky } from '@/components/common/NightSky';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useSettings } from '@/store';
import { useTranslate } from '@/store/language';
import { GateLocked } from './components/GateLocked';
import { GateQuiz } from './components/GateQuiz';

export function GateScreen(): ReactElement {
  const t = useTranslate();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const hasLock = useSettings((settings) => settings.gateFailUntil !== null);
  return (
    <NightSky testID="gate-screen">
      <ScreenHeader title={t('gate.title')} left={<BackButton />} />
      {hasLock ? <GateLocked /> : <GateQuiz onPass={() => router.replace(pathBehindGate(next) as Href)} />}
    </NightSky>
  );
}
