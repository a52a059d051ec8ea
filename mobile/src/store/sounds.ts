import { startSound, type SoundName } from '@/services/sound';
import { useSettings } from './index';

export function playSound(name: SoundName): void {
  if (useSettings.getState().soundOn) startSound(name);
}
