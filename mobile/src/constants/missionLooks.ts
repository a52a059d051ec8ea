import type { AnimalType, MissionId, MissionState, MissionTheme } from '@space-visitors/domain';
import type { GameArt } from './art/games';
import type { IconName } from './art/icons';

export const THEME_HOSTS: Record<MissionTheme, AnimalType> = { size: 'elephant', distance: 'fox', speed: 'tiger' };

export const MISSION_ART: Record<MissionId, GameArt> = {
  'size-1': 'big',
  'size-2': 'small',
  'size-3': 'twins',
  'size-4': 'tower',
  'distance-1': 'near',
  'distance-2': 'far',
  'distance-3': 'inside',
  'distance-4': 'map',
  'speed-1': 'fast',
  'speed-2': 'slow',
  'speed-3': 'race',
  'speed-4': 'podium',
};

export const STATE_ICONS: Record<MissionState, IconName> = {
  done: 'star',
  available: 'play',
  tomorrow: 'moon',
  locked: 'lock',
};
