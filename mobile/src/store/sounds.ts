import { startSound, type SoundName } from '@/services/sound';
import { useSettings } from './settings';

export function playSound(name: SoundName): void {
  if (useSettings.getState().soundOn) startSound(name);
}
