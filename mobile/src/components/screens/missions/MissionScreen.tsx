import { MISSIONS, type Mission } from '@space-visitors/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Celebration } from '@/components/common/Celebration';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { NotYet } from '@/components/common/NotYet';
import { PickGameButton } from '@/components/common/PickGameButton';
import { PlayTable } from '@/components/common/table/PlayTable';
import { WayBack } from '@/components/common/WayBack';
import { THEME_HOSTS } from '@/constants/missionLooks';
import { useOnceGranted } from '@/hooks/useOnceGranted';
import { explorer, usePlus, useToday } from '@/store';
import { useTranslate } from '@/store/language';
import { useMissionState } from './useMissionState';

function MissionsButton({ tone }: { tone?: 'white' }): ReactElement {
  const t = useTranslate();
  return (
    <ChunkyButton
      testID="to-missions"
      icon="rocket"
      tone={tone}
      label={t('missions.toMissions')}
      onPress={() => router.dismissTo('/missions')}
    />
  );
}

function MissionInPlay({ mission }: { mission: Mission }): ReactElement {
  const t = useTranslate();
  const state = useMissionState(mission);
  const today = { date: useToday(), plus: usePlus() };
  const terms = useOnceGranted(state === 'available' || state === 'done' ? today : null);
  const host = THEME_HOSTS[mission.theme];

  if (!terms && state === 'locked') {
    return (
      <NotYet
        testID="mission-locked"
        animal={host}
        icon="lock"
        title={t('missions.locked')}
        message={t('missions.lockedNote')}
      >
        <MissionsButton />
      </NotYet>
    );
  }
  if (!terms) {
    return (
      <NotYet
        testID="mission-tomorrow"
        animal={host}
        icon="moon"
        title={t('missions.tomorrow')}
        message={t('games.othersOpen')}
      >
        <PickGameButton />
        <MissionsButton tone="white" />
      </NotYet>
    );
  }

  const ending = (
    <Celebration
      testID="mission-complete"
      animal={host}
      title={t('missions.complete')}
      message={t(`missions.facts.${mission.id}`)}
    >
      <ChunkyButton
        testID="mission-journal"
        icon="journal"
        label={t('missions.toJournal')}
        onPress={() => router.dismissTo('/journal?page=fact')}
      />
      <MissionsButton tone="white" />
    </Celebration>
  );
  return (
    <PlayTable
      id={mission.id}
      title={t(`missions.names.${mission.id}`)}
      host={host}
      ending={ending}
      onLastSolved={() => void explorer().finishMission(mission, terms)}
    />
  );
}

export function MissionScreen(): ReactElement {
  const t = useTranslate();
  const { id } = useLocalSearchParams();
  const mission = MISSIONS.find((known) => known.id === id);
  return mission ? <MissionInPlay key={mission.id} mission={mission} /> : <WayBack title={t('lost.page')} />;
}
