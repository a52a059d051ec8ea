import type { Mission, MissionState } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { PictureRow } from '@/components/common/PictureRow';
import { GAME_ART } from '@/constants/art/games';
import { MISSION_ART, STATE_ICONS } from '@/constants/missionLooks';
import { COLOURS } from '@/constants/theme';
import { useTranslate } from '@/store/language';
import { useMissionState } from '../useMissionState';

const STATE_COLOURS: Record<MissionState, string> = {
  done: COLOURS.paper,
  available: COLOURS.gold,
  tomorrow: COLOURS.mist,
  locked: COLOURS.mist,
};

interface MissionRowProps {
  mission: Mission;
  large: boolean;
  style: StyleProp<ViewStyle>;
}

export function MissionRow({ mission, large, style }: MissionRowProps): ReactElement {
  const t = useTranslate();
  const state = useMissionState(mission);
  return (
    <PictureRow
      testID={`mission-${mission.id}`}
      picture={<Drawing svg={GAME_ART[MISSION_ART[mission.id]]} size={large ? 72 : 52} style={styles.picture} />}
      title={t(`missions.names.${mission.id}`)}
      note={t(`missions.states.${state}`)}
      icon={STATE_ICONS[state]}
      colour={STATE_COLOURS[state]}
      large={large}
      onPress={() => router.push(`/mission/${mission.id}`)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: 12, backgroundColor: COLOURS.paper },
});
